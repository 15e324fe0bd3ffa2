import { createRoute, z } from '@hono/zod-openapi';

import { describeJson, instantSchema } from '../http/schemas.ts';

export const vanpoolOpeningSchema = z
  .object({
    id: z.string(),
    originArea: z.string(),
    destinationArea: z.string(),
    schedule: z.string(),
    seatsOpen: z.int(),
    contactNote: z.string(),
    postedAt: instantSchema,
    expiresAt: instantSchema,
  })
  .openapi('VanpoolOpening');

export const listVanpoolOpeningsRoute = createRoute({
  method: 'get',
  path: '/vanpools',
  operationId: 'listVanpoolOpenings',
  responses: {
    200: describeJson(z.array(vanpoolOpeningSchema), 'Unexpired openings, newest first.'),
  },
});

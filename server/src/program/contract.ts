import { createRoute, z } from '@hono/zod-openapi';

import { coordinateSchema, describeJson } from '../http/schemas.ts';

const programSchema = z
  .object({
    name: z.string(),
    description: z.string(),
    contact: z.object({
      phone: z.string().nullable(),
      email: z.string().nullable(),
      website: z.string().nullable(),
    }),
    timeZone: z.string(),
    mapCenter: coordinateSchema.nullable().describe('Null until a region or a lot exists.'),
    transitAgencies: z.array(z.string()).describe('Publishers of the schedules in use.'),
  })
  .openapi('Program');

export const getProgramRoute = createRoute({
  method: 'get',
  path: '/program',
  operationId: 'getProgram',
  responses: { 200: describeJson(programSchema, 'The program.') },
});

import { createRoute, z } from '@hono/zod-openapi';

import { createAdminRouter } from '../admin/router.ts';
import { assertCurrentVersion, editErrorResponses, versionSchema } from '../admin/versions.ts';
import { publishEvent } from '../db/events.ts';
import type { AppDependencies } from '../dependencies.ts';
import { createTextSchema, describeJson, describeJsonBody } from '../http/schemas.ts';
import { recordAudit } from '../staff/audit.ts';
import { DEFAULT_DETAILS, getProgramDetails } from './details.ts';
import { programDetails } from './tables.ts';

const detailsEditSchema = z.object({
  name: createTextSchema(1, 100),
  description: createTextSchema(1, 2000),
  phone: createTextSchema(0, 40)
    .regex(/^\+?[\d\s().-]{3,}$/, 'Enter a phone number in digits, such as 804-555-0142')
    .nullable(),
  email: z.email('Enter an email address').max(254).nullable(),
  website: createTextSchema(0, 500)
    .pipe(z.httpUrl('Enter an address that starts with https://'))
    .nullable(),
  version: versionSchema,
});

const detailsResponse = {
  200: describeJson(
    detailsEditSchema.extend({ id: z.string() }).openapi('ProgramDetails'),
    'The details.',
  ),
};

const getDetailsRoute = createRoute({
  method: 'get',
  path: '/program/details',
  responses: detailsResponse,
});

const updateDetailsRoute = createRoute({
  method: 'put',
  path: '/program/details',
  request: { body: describeJsonBody(detailsEditSchema) },
  responses: { ...detailsResponse, ...editErrorResponses },
});

export function createProgramAdminRoutes({ clock, database }: AppDependencies) {
  const router = createAdminRouter();

  router.openapi(getDetailsRoute, async (context) =>
    context.json(await getProgramDetails(database), 200),
  );

  router.openapi(updateDetailsRoute, async (context) => {
    const edit = context.req.valid('json');
    const details = await database.transaction(async (transaction) => {
      await transaction.insert(programDetails).values(DEFAULT_DETAILS).onConflictDoNothing();
      const [current] = await transaction.select().from(programDetails).for('update');
      assertCurrentVersion(current, edit.version);
      const [updated] = await transaction
        .update(programDetails)
        .set({ ...edit, version: current.version + 1 })
        .returning();
      await recordAudit(transaction, clock, context.var.staff, {
        resource: 'program',
        summary: 'Edited the program details',
      });
      await publishEvent(transaction, 'programChanged');
      return updated;
    });
    return context.json(details, 200);
  });

  return router;
}

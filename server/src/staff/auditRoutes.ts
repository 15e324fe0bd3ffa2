import { createRoute, z } from '@hono/zod-openapi';
import { and, eq } from 'drizzle-orm';

import {
  createListQuerySchema,
  describeList,
  matchSearchText,
  searchTextSchema,
  selectPage,
} from '../admin/list.ts';
import { createAdminRouter } from '../admin/router.ts';
import type { AppDependencies } from '../dependencies.ts';
import { createTextSchema, instantSchema } from '../http/schemas.ts';
import { auditEntries } from './tables.ts';

const auditEntrySchema = z
  .object({
    id: z.int(),
    occurredAt: instantSchema,
    staffName: z.string(),
    staffEmail: z.string().nullable(),
    resource: z.string(),
    recordId: z.string().nullable(),
    summary: z.string(),
  })
  .openapi('AuditEntry');

const listAuditEntriesRoute = createRoute({
  method: 'get',
  path: '/audit',
  request: {
    query: createListQuerySchema(
      ['occurredAt', 'staffName'],
      z.object({ q: searchTextSchema, resource: createTextSchema(1, 50).optional() }),
    ),
  },
  responses: describeList(auditEntrySchema),
});

export function createAuditAdminRoutes({ database }: AppDependencies) {
  return createAdminRouter().openapi(listAuditEntriesRoute, async (context) => {
    const query = context.req.valid('query');
    const { q, resource } = query.filter;
    const where = and(
      matchSearchText(q, [auditEntries.summary, auditEntries.staffName]),
      resource ? eq(auditEntries.resource, resource) : undefined,
    );
    const { rows, headers } = await selectPage(query, {
      matches: database.select().from(auditEntries).where(where),
      matchCount: database.$count(auditEntries, where),
      sortColumns: auditEntries,
    });
    return context.json(rows, 200, headers);
  });
}

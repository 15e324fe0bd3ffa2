import { sql } from 'drizzle-orm';

import { selectPage } from '../admin/list.ts';
import { createAdminRouter } from '../admin/router.ts';
import type { AppDependencies } from '../dependencies.ts';
import { getProgramDate } from '../program/getProgramDate.ts';
import {
  createLotRoute,
  deleteLotRoute,
  exportLotsRoute,
  getAdminLotRoute,
  listAdminLotsRoute,
  listLotMarkersRoute,
  updateLotRoute,
} from './adminContract.ts';
import { getAdminLot, matchLotFilter, toAdminLot } from './adminQueries.ts';
import { createClosureAdminRoutes } from './closures/adminRoutes.ts';
import { exportLots } from './exportLots.ts';
import { createLotImportAdminRoutes } from './import/adminRoutes.ts';
import { createLot, deleteLot, updateLot } from './lotEdits.ts';
import { listStoredLots, selectLotsWithClosure } from './queries.ts';
import { lots } from './tables.ts';

const SORT_COLUMNS = {
  id: lots.id,
  name: sql`lower(${lots.name})`,
  spaces: sql`coalesce(${lots.spaces}, -1)`,
  updatedAt: lots.updatedAt,
};

export function createLotAdminRoutes(dependencies: AppDependencies) {
  const { database } = dependencies;
  const router = createAdminRouter();

  router.openapi(listAdminLotsRoute, async (context) => {
    const query = context.req.valid('query');
    const today = getProgramDate(dependencies);
    const condition = matchLotFilter(database, query.filter, today);
    const { rows, headers } = await selectPage(query, {
      matches: selectLotsWithClosure(database, today, condition),
      matchCount: database.$count(lots, condition),
      sortColumns: SORT_COLUMNS,
    });
    const page = rows.map((row) => toAdminLot(row, today));
    return context.json(page, 200, headers);
  });

  router.openapi(listLotMarkersRoute, async (context) => {
    const today = getProgramDate(dependencies);
    const condition = matchLotFilter(database, context.req.valid('query'), today);
    const rows = await selectLotsWithClosure(database, today, condition).orderBy(lots.id);
    const markers = rows
      .map((row) => toAdminLot(row, today))
      .map(({ id, name, lat, lng, status }) => ({ id, name, lat, lng, status }));
    return context.json(markers, 200);
  });

  router.openapi(getAdminLotRoute, async (context) => {
    const { id } = context.req.valid('param');
    return context.json(await getAdminLot(database, id, getProgramDate(dependencies)), 200);
  });

  router.openapi(createLotRoute, async (context) => {
    const values = context.req.valid('json');
    return context.json(await createLot(dependencies, context.var.staff, values), 200);
  });

  router.openapi(updateLotRoute, async (context) => {
    const { id } = context.req.valid('param');
    const edit = context.req.valid('json');
    return context.json(await updateLot(dependencies, context.var.staff, id, edit), 200);
  });

  router.openapi(deleteLotRoute, async (context) => {
    const { id } = context.req.valid('param');
    return context.json(await deleteLot(dependencies, context.var.staff, id), 200);
  });

  router.openapi(exportLotsRoute, async (context) =>
    context.body(exportLots(await listStoredLots(database)), 200, {
      'Content-Type': 'text/csv; charset=utf-8',
      'Content-Disposition': `attachment; filename="lots-${getProgramDate(dependencies)}.csv"`,
    }),
  );

  router.route('/', createClosureAdminRoutes(dependencies));
  router.route('/', createLotImportAdminRoutes(dependencies));
  return router;
}

import { and, asc, eq } from 'drizzle-orm';

import type { AppDependencies } from '../dependencies.ts';
import { createNotFoundError } from '../http/errors.ts';
import { createResponseCache } from '../http/responseCache.ts';
import { createRouter } from '../http/router.ts';
import { getProgramDate } from '../program/getProgramDate.ts';
import { getLotRoute, listLotsRoute, type Lot } from './contract.ts';
import { type LotWithClosure, selectLotsWithClosure } from './queries.ts';
import { lots } from './tables.ts';

function toPublicLot({ version, ...lot }: LotWithClosure, routes: Lot['routes'] = []): Lot {
  return { ...lot, updatedAt: lot.updatedAt.toISOString(), routes };
}

export function createLotRoutes(dependencies: AppDependencies) {
  const { clock, database, region } = dependencies;
  const router = createRouter();
  const cache = createResponseCache(dependencies, ['lotsChanged']);
  region.onChange(cache.clear);

  const isActive = eq(lots.active, true);
  const getToday = () => getProgramDate(dependencies);

  router.openapi(listLotsRoute, (context) =>
    cache.respond(context, async () => {
      const [rows, routesByLotId] = await Promise.all([
        selectLotsWithClosure(database, getToday(), isActive).orderBy(asc(lots.name), asc(lots.id)),
        region.listLotRoutes(clock.now()),
      ]);
      return { value: rows.map((row) => toPublicLot(row, routesByLotId.get(row.id))) };
    }),
  );

  router.openapi(getLotRoute, async (context) => {
    const { id } = context.req.valid('param');
    const [row] = await selectLotsWithClosure(database, getToday(), and(isActive, eq(lots.id, id)));
    if (!row) {
      throw createNotFoundError('active lot', id);
    }
    const [routesByLotId, departures] = await Promise.all([
      region.listLotRoutes(clock.now()),
      region.listLotDepartures(id, clock.now()),
    ]);
    return context.json({ ...toPublicLot(row, routesByLotId.get(id)), departures }, 200);
  });

  return router;
}

import { and, asc, eq, getTableColumns, gte, type SQL, sql } from 'drizzle-orm';

import type { Queryable } from '../db/database.ts';
import type { CalendarDate } from '../lib/calendar.ts';
import { groupBy } from '../lib/collections.ts';
import type { StoredLot } from './lotValues.ts';
import { lotClosures, lots } from './tables.ts';

const closureColumns = {
  startDate: lotClosures.startDate,
  endDate: lotClosures.endDate,
  reason: lotClosures.reason,
};

/** Every lot, active or not, by name. */
export function listStoredLots(database: Queryable): Promise<StoredLot[]> {
  const { version, updatedAt, ...columns } = getTableColumns(lots);
  return database.select(columns).from(lots).orderBy(asc(lots.name), asc(lots.id));
}

/** Every lot, active or not, with all of its closures, for the planner and the geocoder. */
export async function listRegionLots(database: Queryable) {
  const [storedLots, closures] = await Promise.all([
    listStoredLots(database),
    database.select().from(lotClosures).orderBy(asc(lotClosures.startDate)),
  ]);
  const closuresByLotId = groupBy(closures, (closure) => closure.lotId);
  return storedLots.map((lot) => ({ ...lot, closures: closuresByLotId.get(lot.id) ?? [] }));
}

/** Selects lots, each with its current closure, or else its next one, or else null. */
export function selectLotsWithClosure(database: Queryable, today: CalendarDate, condition?: SQL) {
  const closure = database
    .select(closureColumns)
    .from(lotClosures)
    .where(and(eq(lotClosures.lotId, lots.id), gte(lotClosures.endDate, today)))
    .orderBy(asc(lotClosures.startDate))
    .limit(1)
    .as('closure');
  return database
    .select({
      ...getTableColumns(lots),
      closure: { startDate: closure.startDate, endDate: closure.endDate, reason: closure.reason },
    })
    .from(lots)
    .leftJoinLateral(closure, sql`true`)
    .where(condition);
}

export type LotWithClosure = Awaited<ReturnType<typeof selectLotsWithClosure>>[number];

import { and, eq, exists, gte, lte, not, type SQL } from 'drizzle-orm';

import { matchSearchText } from '../admin/list.ts';
import type { Queryable } from '../db/database.ts';
import { createNotFoundError } from '../http/errors.ts';
import type { CalendarDate } from '../lib/calendar.ts';
import type { LotFilter, LotStatus } from './adminContract.ts';
import { type LotWithClosure, selectLotsWithClosure } from './queries.ts';
import { lotClosures, lots } from './tables.ts';

export function toAdminLot(lot: LotWithClosure, today: CalendarDate) {
  return { ...lot, status: getLotStatus(lot, today) };
}

function getLotStatus({ active, closure }: LotWithClosure, today: CalendarDate): LotStatus {
  if (!active) {
    return 'inactive';
  }
  return closure && closure.startDate <= today ? 'closed' : 'open';
}

export function matchLotFilter(
  database: Queryable,
  { q, status }: LotFilter,
  today: CalendarDate,
): SQL | undefined {
  const isClosed = exists(
    database
      .select()
      .from(lotClosures)
      .where(
        and(
          eq(lotClosures.lotId, lots.id),
          lte(lotClosures.startDate, today),
          gte(lotClosures.endDate, today),
        ),
      ),
  );
  const statusConditions = {
    open: and(eq(lots.active, true), not(isClosed)),
    closed: and(eq(lots.active, true), isClosed),
    inactive: eq(lots.active, false),
  };
  return and(
    matchSearchText(q, [lots.name, lots.intersection]),
    status && statusConditions[status],
  );
}

export async function getAdminLot(database: Queryable, id: string, today: CalendarDate) {
  const [lot] = await selectLotsWithClosure(database, today, eq(lots.id, id));
  if (!lot) {
    throw createNotFoundError('lot', id);
  }
  return toAdminLot(lot, today);
}

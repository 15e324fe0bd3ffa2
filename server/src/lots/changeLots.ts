import { sql } from 'drizzle-orm';

import type { Queryable } from '../db/database.ts';
import { publishEvent } from '../db/events.ts';
import type { AppDependencies } from '../dependencies.ts';
import type { Actor } from '../staff/audit.ts';
import { recordAudit } from '../staff/audit.ts';
import { lots } from './tables.ts';

interface LotTransaction {
  transaction: Queryable;
  now: Date;
  /** Adds an audit entry and tells every server process that the lots changed. */
  recordChange(summary: string, lotId?: string): Promise<void>;
}

/**
 * Runs every write to lots and closures, one at a time across all server processes, so that what
 * `change` reads stays true until it commits. Readers are not blocked.
 */
export function changeLots<Result>(
  { database, clock }: Pick<AppDependencies, 'database' | 'clock'>,
  actor: Actor,
  change: (lotTransaction: LotTransaction) => Promise<Result>,
): Promise<Result> {
  return database.transaction(async (transaction) => {
    await transaction.execute(sql`lock table ${lots} in share row exclusive mode`);
    return change({
      transaction,
      now: new Date(clock.now()),
      recordChange: async (summary, recordId) => {
        await recordAudit(transaction, clock, actor, { resource: 'lots', recordId, summary });
        await publishEvent(transaction, 'lotsChanged');
      },
    });
  });
}

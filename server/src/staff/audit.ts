import type { Queryable } from '../db/database.ts';
import type { Clock } from '../lib/clock.ts';
import { auditEntries } from './tables.ts';

export interface Actor {
  name: string;
  email?: string;
}

export const COMMAND_LINE_ACTOR: Actor = { name: 'Command line' };

export interface AuditedChange {
  /** The admin tool's resource name, such as `news`. */
  resource: string;
  recordId?: string;
  /** One sentence for staff, such as `Published "Try Transit Week"`. */
  summary: string;
}

/** Call it in the transaction that makes the change. */
export async function recordAudit(
  transaction: Queryable,
  clock: Clock,
  actor: Actor,
  change: AuditedChange,
): Promise<void> {
  await transaction.insert(auditEntries).values({
    occurredAt: new Date(clock.now()),
    staffName: actor.name,
    staffEmail: actor.email,
    ...change,
  });
}

import type { Queryable } from '../../db/database.ts';
import type { Clock } from '../../lib/clock.ts';
import { type Actor, recordAudit } from '../../staff/audit.ts';
import type { RegionFile } from '../tables.ts';
import type { RegionFileKind } from './regionFile.ts';

const NOUNS: Record<RegionFileKind, string> = {
  schedule: 'schedule',
  streets: 'street file',
  addresses: 'address file',
};

export function auditFileChange(
  transaction: Queryable,
  clock: Clock,
  actor: Actor,
  verb: 'Imported' | 'Activated' | 'Rolled back' | 'Deleted',
  file: RegionFile,
): Promise<void> {
  return recordAudit(transaction, clock, actor, {
    resource: 'region',
    recordId: String(file.id),
    summary: `${verb} the ${NOUNS[file.kind]} "${file.fileName}"`,
  });
}

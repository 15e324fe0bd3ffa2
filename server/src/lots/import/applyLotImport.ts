import { sql } from 'drizzle-orm';
import { toSnakeCase } from 'drizzle-orm/casing';

import type { Queryable } from '../../db/database.ts';
import type { AppDependencies } from '../../dependencies.ts';
import { ApiError } from '../../http/errors.ts';
import { formatQuantity } from '../../lib/formatNumbers.ts';
import { InputFileError } from '../../lib/InputFileError.ts';
import type { Actor } from '../../staff/audit.ts';
import { describeMissingColumns } from '../../tabular/columnNames.ts';
import { changeLots } from '../changeLots.ts';
import { LOT_FIELDS } from '../lotFields.ts';
import type { StoredLot } from '../lotValues.ts';
import { listStoredLots } from '../queries.ts';
import { lots } from '../tables.ts';
import { IMPORT_FIELD_LABELS } from './importFields.ts';
import { planInWorker } from './planInWorker.ts';
import type { LotFile } from './planLotImport.ts';
import type { LotImportPlan, LotImportResult } from './schemas.ts';

/** Keeps a statement within PostgreSQL's 65,535 parameters, and the event loop responsive. */
const UPSERT_BATCH_SIZE = 200;
const MAX_REPORTED_ROW_COUNT = 10;

/**
 * Imports every row of `file` or throws. With `expectedChecksum`, also throws if the import would
 * differ from the preview that gave that checksum.
 */
export function applyLotImport(
  dependencies: Pick<AppDependencies, 'database' | 'clock'>,
  actor: Actor,
  file: LotFile,
  expectedChecksum?: string,
): Promise<LotImportResult> {
  return changeLots(dependencies, actor, async ({ transaction, now, recordChange }) => {
    const plan = await planInWorker(file, await listStoredLots(transaction));
    checkPlan(plan, file.fileName);
    if (expectedChecksum !== undefined && plan.checksum !== expectedChecksum) {
      const message = 'Someone changed the lots after this preview, so nothing was imported.';
      throw new ApiError(409, 'editConflict', message);
    }

    const { added, changed, unchangedCount, warnings } = plan;
    const changedLots = [...added, ...changed].map(({ lot }) => lot);
    for (let start = 0; start < changedLots.length; start += UPSERT_BATCH_SIZE) {
      await upsertLots(transaction, changedLots.slice(start, start + UPSERT_BATCH_SIZE), now);
    }
    if (changedLots.length > 0) {
      const counts = `${added.length} added, ${changed.length} changed`;
      await recordChange(`Imported lots from ${file.fileName}: ${counts}`);
    }
    return { addedCount: added.length, changedCount: changed.length, unchangedCount, warnings };
  });
}

function checkPlan({ missingFields, columns, rejected, rowNoun }: LotImportPlan, fileName: string) {
  if (missingFields.length > 0) {
    const cause = describeMissingColumns(
      missingFields.map((field) => IMPORT_FIELD_LABELS[field].toLowerCase()),
      columns.map((column) => column.name),
    );
    throw new InputFileError(fileName, cause);
  }
  if (rejected.length > 0) {
    const summary = `no lot was imported, because of ${formatQuantity(rejected.length, `invalid ${rowNoun}`)}.`;
    const lines = rejected
      .slice(0, MAX_REPORTED_ROW_COUNT)
      .map(({ rowNumber, causes }) => `\n  ${rowNoun} ${rowNumber}: ${causes.join(' ')}`);
    throw new InputFileError(fileName, summary + lines.join(''));
  }
}

async function upsertLots(transaction: Queryable, batch: StoredLot[], updatedAt: Date) {
  const insertedValues = LOT_FIELDS.map((field) => [
    field,
    sql`excluded.${sql.identifier(toSnakeCase(field))}`,
  ]);
  await transaction
    .insert(lots)
    .values(batch.map((lot) => ({ ...lot, updatedAt })))
    .onConflictDoUpdate({
      target: lots.id,
      set: { ...Object.fromEntries(insertedValues), updatedAt, version: sql`${lots.version} + 1` },
    });
}

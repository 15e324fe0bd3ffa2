import type { AppDependencies } from '../dependencies.ts';
import { applyLotImport } from './import/applyLotImport.ts';
import type { LotImportResult } from './import/schemas.ts';

/** Imports every lot of a file, with its columns matched automatically, or throws InputFileError. */
export function importLotFile(
  { database, clock }: Pick<AppDependencies, 'database' | 'clock'>,
  bytes: Buffer,
  fileName: string,
): Promise<LotImportResult> {
  return database.transaction((transaction) =>
    applyLotImport(transaction, { bytes, fileName }, new Date(clock.now())),
  );
}

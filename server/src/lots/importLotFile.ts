import type { AppDependencies } from '../dependencies.ts';
import { COMMAND_LINE_ACTOR } from '../staff/audit.ts';
import { applyLotImport } from './import/applyLotImport.ts';
import type { LotFile } from './import/planLotImport.ts';
import type { LotImportResult } from './import/schemas.ts';

/** Imports every lot of a file, with its columns matched automatically, or throws InputFileError. */
export function importLotFile(
  dependencies: Pick<AppDependencies, 'database' | 'clock'>,
  bytes: Buffer,
  fileName: string,
  mapCenter?: LotFile['mapCenter'],
): Promise<LotImportResult> {
  return applyLotImport(dependencies, COMMAND_LINE_ACTOR, { bytes, fileName, mapCenter });
}

import { readFile } from 'node:fs/promises';

import { importLotFile } from '../lots/importLotFile.ts';
import { COMMAND_LINE_ACTOR } from '../staff/audit.ts';
import { auditFileChange } from './files/auditFileChange.ts';
import { type ImportDependencies, importRegionFile } from './files/importRegionFile.ts';
import { activateFile, changeFiles } from './files/queries.ts';
import type { RegionDirectoryEntry } from './listRegionDirectory.ts';
import type { RegionFile } from './tables.ts';

export interface RegionImportResult {
  files: { file: RegionFile; isChanged: boolean }[];
  lots?: Awaited<ReturnType<typeof importLotFile>>;
}

/**
 * Imports every entry, then activates the files together. Riders see no change if an entry is
 * invalid, and running it again completes an import that was interrupted.
 */
export async function importRegionDirectory(
  dependencies: ImportDependencies,
  entries: RegionDirectoryEntry[],
  onEntryStart: (entry: RegionDirectoryEntry, entryIndex: number) => void = () => {},
): Promise<RegionImportResult> {
  const files: RegionFile[] = [];
  const result: RegionImportResult = { files: [] };

  for (const [entryIndex, entry] of entries.entries()) {
    onEntryStart(entry, entryIndex);
    const { kind, fileName } = entry;
    const bytes = await readFile(entry.filePath);
    if (kind === 'lots') {
      result.lots = await importLotFile(dependencies, bytes, fileName);
    } else {
      const input = { kind, fileName, bytes };
      files.push((await importRegionFile(dependencies, COMMAND_LINE_ACTOR, input)).file);
    }
  }

  await changeFiles(dependencies.database, async (transaction) => {
    for (const file of files) {
      const isChanged = await activateFile(transaction, file);
      if (isChanged) {
        await auditFileChange(
          transaction,
          dependencies.clock,
          COMMAND_LINE_ACTOR,
          'Activated',
          file,
        );
      }
      result.files.push({ file, isChanged });
    }
  });
  return result;
}

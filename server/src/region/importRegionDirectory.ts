import { readFile } from 'node:fs/promises';

import { importLotFile } from '../lots/importLotFile.ts';
import { COMMAND_LINE_ACTOR } from '../staff/audit.ts';
import { isInOtherArea } from './describeFile.ts';
import { type ImportDependencies, importRegionFile } from './files/importRegionFile.ts';
import { listActiveFiles } from './files/queries.ts';
import { activateFiles } from './files/versions.ts';
import type { RegionDirectoryEntry } from './listRegionDirectory.ts';
import { summarizeFiles } from './selectServedFiles.ts';
import type { RegionFile } from './tables.ts';

export interface RegionImportResult {
  files: { file: RegionFile; isChanged: boolean; isInOtherArea: boolean }[];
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
  const previousFiles = await listActiveFiles(dependencies.database);
  const files: RegionFile[] = [];
  let lots: RegionImportResult['lots'];

  for (const [entryIndex, entry] of entries.entries()) {
    onEntryStart(entry, entryIndex);
    const { kind, fileName } = entry;
    const bytes = await readFile(entry.filePath);
    if (kind === 'lots') {
      const { mapCenter } = summarizeFiles([...previousFiles, ...files]);
      lots = await importLotFile(dependencies, bytes, fileName, mapCenter);
    } else {
      const input = { kind, fileName, bytes };
      files.push((await importRegionFile(dependencies, COMMAND_LINE_ACTOR, input)).file);
    }
  }

  const ids = files.map(({ id }) => id);
  const activatedFiles = await activateFiles(dependencies, COMMAND_LINE_ACTOR, ids);
  const results = files.map((file) => ({
    file,
    isChanged: activatedFiles.some(({ id }) => id === file.id),
    isInOtherArea: isInOtherArea(file, [...previousFiles, ...files]),
  }));
  return { files: results, lots };
}

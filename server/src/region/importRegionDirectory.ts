import { readFile } from 'node:fs/promises';

import { importLotFile } from '../lots/importLotFile.ts';
import { COMMAND_LINE_ACTOR } from '../staff/audit.ts';
import { type ImportDependencies, importRegionFile } from './files/importRegionFile.ts';
import { activateFiles } from './files/versions.ts';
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
  let lots: RegionImportResult['lots'];

  for (const [entryIndex, entry] of entries.entries()) {
    onEntryStart(entry, entryIndex);
    const { kind, fileName } = entry;
    const bytes = await readFile(entry.filePath);
    if (kind === 'lots') {
      lots = await importLotFile(dependencies, bytes, fileName);
    } else {
      const input = { kind, fileName, bytes };
      files.push((await importRegionFile(dependencies, COMMAND_LINE_ACTOR, input)).file);
    }
  }

  const ids = files.map(({ id }) => id);
  const activatedFiles = await activateFiles(dependencies, COMMAND_LINE_ACTOR, ids);
  const isActivated = (file: RegionFile) => activatedFiles.some(({ id }) => id === file.id);
  return { files: files.map((file) => ({ file, isChanged: isActivated(file) })), lots };
}

import { readdir, stat } from 'node:fs/promises';
import { join } from 'node:path';

import { formatMegabytes } from '../lib/formatNumbers.ts';
import { InputFileError } from '../lib/InputFileError.ts';
import { MAX_FILE_BYTES, type RegionFileKind } from './files/regionFile.ts';

const FILE_NAMES_BY_KIND: [kind: RegionFileKind | 'lots', fileNames: string[]][] = [
  ['schedule', ['gtfs.zip']],
  ['streets', ['streets.osm.pbf', 'streets.geojson']],
  ['addresses', ['addresses.csv', 'addresses.geojson']],
  ['lots', ['lots.csv', 'lots.geojson', 'lots.xlsx']],
];

export interface RegionDirectoryEntry {
  kind: RegionFileKind | 'lots';
  fileName: string;
  filePath: string;
  byteCount: number;
  modifiedAtMs: number;
}

function throwUnreadableError(filePath: string, error: NodeJS.ErrnoException): never {
  const causesByCode: Record<string, string> = {
    ENOENT: 'it does not exist.',
    ENOTDIR: 'it is not a directory.',
  };
  throw new InputFileError(filePath, causesByCode[error.code ?? ''] ?? `${error.message}.`);
}

/** Returns the directory's region files, with the lots last. Throws `InputFileError`. */
export async function listRegionDirectory(directory: string): Promise<RegionDirectoryEntry[]> {
  const presentNames = await readdir(directory).catch((error) =>
    throwUnreadableError(directory, error),
  );
  const entries: RegionDirectoryEntry[] = [];
  for (const [kind, fileNames] of FILE_NAMES_BY_KIND) {
    const matches = presentNames.filter((name) => fileNames.includes(name.toLowerCase()));
    if (matches.length > 1) {
      throw new InputFileError(directory, `it holds ${matches.join(' and ')}. Keep only one.`);
    }
    for (const fileName of matches) {
      const filePath = join(directory, fileName);
      const stats = await stat(filePath).catch((error) => throwUnreadableError(filePath, error));
      if (!stats.isFile()) {
        throw new InputFileError(filePath, 'it is not a file.');
      }
      if (stats.size > MAX_FILE_BYTES) {
        const cause = `the file is larger than the limit of ${formatMegabytes(MAX_FILE_BYTES)}.`;
        throw new InputFileError(filePath, cause);
      }
      entries.push({
        kind,
        fileName,
        filePath,
        byteCount: stats.size,
        modifiedAtMs: stats.mtimeMs,
      });
    }
  }
  if (entries.length === 0) {
    const expectedNames = FILE_NAMES_BY_KIND.flatMap(([, fileNames]) => fileNames).join(', ');
    throw new InputFileError(directory, `it holds none of ${expectedNames}.`);
  }
  return entries;
}

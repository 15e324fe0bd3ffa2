import { createHash } from 'node:crypto';
import { setImmediate } from 'node:timers/promises';

import type { AppDependencies } from '../../dependencies.ts';
import { InputFileError } from '../../lib/InputFileError.ts';
import type { Actor } from '../../staff/audit.ts';
import type { RegionFile } from '../tables.ts';
import { auditFileChange } from './auditFileChange.ts';
import { changeFiles, findFileByContent, insertFile, splitIntoChunks } from './queries.ts';
import type { RegionFileInput } from './regionFile.ts';

export type ImportDependencies = Pick<AppDependencies, 'database' | 'clock' | 'fileParser'>;

async function computeSha256(bytes: Uint8Array): Promise<string> {
  const hash = createHash('sha256');
  for (const chunk of splitIntoChunks(bytes)) {
    hash.update(chunk.bytes);
    await setImmediate();
  }
  return hash.digest('hex');
}

/**
 * Validates a file and stores it, whole or not at all, without activating it. A file that is
 * already stored is returned as it is. Throws `InputFileError`.
 */
export async function importRegionFile(
  { database, clock, fileParser }: ImportDependencies,
  actor: Actor,
  { kind, fileName, bytes }: RegionFileInput,
): Promise<{ file: RegionFile; isNew: boolean }> {
  if (bytes.length === 0) {
    throw new InputFileError(fileName, 'the file is empty.');
  }
  const sha256 = await computeSha256(bytes);
  const storedFile = await findFileByContent(database, kind, sha256);
  if (storedFile) {
    return { file: storedFile, isNew: false };
  }
  const { report } = await fileParser.parse({ kind, fileName, sha256 }, async () => bytes);

  return changeFiles(database, async (transaction) => {
    const concurrentlyStoredFile = await findFileByContent(transaction, kind, sha256);
    if (concurrentlyStoredFile) {
      return { file: concurrentlyStoredFile, isNew: false };
    }
    const importedAt = new Date(clock.now());
    const importedBy = actor.name;
    const byteCount = bytes.length;
    const values = { kind, fileName, byteCount, sha256, report, importedAt, importedBy };
    const file = await insertFile(transaction, values, bytes);
    await auditFileChange(transaction, clock, actor, 'Imported', file);
    return { file, isNew: true };
  });
}

import { eq } from 'drizzle-orm';

import { publishEvent } from '../../db/events.ts';
import type { AppDependencies } from '../../dependencies.ts';
import { ApiError } from '../../http/errors.ts';
import type { Actor } from '../../staff/audit.ts';
import { type RegionFile, regionFiles } from '../tables.ts';
import { auditFileChange } from './auditFileChange.ts';
import { changeFiles, findPreviousVersion, getFile, markActive, setStatus } from './queries.ts';

type VersionDependencies = Pick<AppDependencies, 'database' | 'clock'>;

/** Activates the files together, and returns those that were not active already. */
export function activateFiles(
  { database, clock }: VersionDependencies,
  actor: Actor,
  ids: number[],
): Promise<RegionFile[]> {
  return changeFiles(database, async (transaction) => {
    const activatedFiles: RegionFile[] = [];
    for (const id of ids) {
      const file = await getFile(transaction, id);
      if (file.status !== 'active') {
        await markActive(transaction, file);
        await auditFileChange(transaction, clock, actor, 'Activated', file);
        await publishEvent(transaction, 'regionChanged');
        activatedFiles.push(file);
      }
    }
    return activatedFiles;
  });
}

/** Deactivates a file. Streets and addresses return to the version that it replaced, if any. */
export function rollBackFile({ database, clock }: VersionDependencies, actor: Actor, id: number) {
  return changeFiles(database, async (transaction) => {
    const file = await getFile(transaction, id);
    if (file.status !== 'active') {
      throw new ApiError(409, 'notActive', `"${file.fileName}" is no longer in use.`);
    }
    const previousVersion = await findPreviousVersion(transaction, file);
    await setStatus(transaction, file, 'rolledBack');
    await auditFileChange(transaction, clock, actor, 'Rolled back', file);
    if (previousVersion) {
      await markActive(transaction, previousVersion);
    }
    await publishEvent(transaction, 'regionChanged');
  });
}

export function deleteFile({ database, clock }: VersionDependencies, actor: Actor, id: number) {
  return changeFiles(database, async (transaction) => {
    const file = await getFile(transaction, id);
    if (file.status === 'active') {
      throw new ApiError(409, 'active', `"${file.fileName}" is in use. Roll it back first.`);
    }
    await transaction.delete(regionFiles).where(eq(regionFiles.id, id));
    await auditFileChange(transaction, clock, actor, 'Deleted', file);
    return file;
  });
}

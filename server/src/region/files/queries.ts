import { and, asc, desc, eq, sql } from 'drizzle-orm';

import type { Queryable } from '../../db/database.ts';
import { createNotFoundError } from '../../http/errors.ts';
import { type RegionFile, regionFileChunks, regionFiles } from '../tables.ts';
import { allocateSharedBytes } from '../workers/sharedValue.ts';
import type { RegionFileKind } from './regionFile.ts';

const CHUNK_BYTES = 1_000_000;

export function* splitIntoChunks(bytes: Uint8Array) {
  for (let byteOffset = 0; byteOffset < bytes.length; byteOffset += CHUNK_BYTES) {
    yield { byteOffset, bytes: bytes.subarray(byteOffset, byteOffset + CHUNK_BYTES) };
  }
}

/** Returns the active files, the earliest activated first. */
export function listActiveFiles(database: Queryable): Promise<RegionFile[]> {
  return database
    .select()
    .from(regionFiles)
    .where(eq(regionFiles.status, 'active'))
    .orderBy(asc(regionFiles.activationOrder));
}

export function listFiles(database: Queryable): Promise<RegionFile[]> {
  return database.select().from(regionFiles).orderBy(desc(regionFiles.id));
}

export async function getFile(database: Queryable, id: number): Promise<RegionFile> {
  const [file] = await database.select().from(regionFiles).where(eq(regionFiles.id, id));
  if (!file) {
    throw createNotFoundError('file', String(id));
  }
  return file;
}

/** Returns the version that was replaced last. A schedule is never replaced, so it has none. */
export async function findPreviousVersion(database: Queryable, activeFile: RegionFile) {
  const versions = await database
    .select()
    .from(regionFiles)
    .where(and(eq(regionFiles.kind, activeFile.kind), eq(regionFiles.status, 'replaced')))
    .orderBy(desc(regionFiles.activationOrder))
    .limit(1);
  return versions.at(0);
}

export async function findFileByContent(database: Queryable, kind: RegionFileKind, sha256: string) {
  const condition = and(eq(regionFiles.kind, kind), eq(regionFiles.sha256, sha256));
  return (await database.select().from(regionFiles).where(condition)).at(0);
}

export async function insertFile(
  transaction: Queryable,
  values: typeof regionFiles.$inferInsert,
  bytes: Uint8Array,
): Promise<RegionFile> {
  const [file] = await transaction.insert(regionFiles).values(values).returning();
  for (const chunk of splitIntoChunks(bytes)) {
    await transaction.insert(regionFileChunks).values({ fileId: file.id, ...chunk });
  }
  return file;
}

export async function readFileBytes(database: Queryable, file: RegionFile): Promise<Uint8Array> {
  const bytes = allocateSharedBytes(file.byteCount);
  for (let byteOffset = 0; byteOffset < file.byteCount;) {
    const [chunk] = await database
      .select({ bytes: regionFileChunks.bytes })
      .from(regionFileChunks)
      .where(
        and(eq(regionFileChunks.fileId, file.id), eq(regionFileChunks.byteOffset, byteOffset)),
      );
    if (!chunk) {
      throw new Error(`Region file ${file.id} was deleted while it was being read.`);
    }
    bytes.set(chunk.bytes, byteOffset);
    byteOffset += chunk.bytes.length;
  }
  return bytes;
}

/** Runs `change` in a transaction. Changes to region files take turns across all processes. */
export function changeFiles<Result>(
  database: Queryable,
  change: (transaction: Queryable) => Promise<Result>,
): Promise<Result> {
  return database.transaction(async (transaction) => {
    await transaction.execute(sql`select pg_advisory_xact_lock(hashtext('region files'))`);
    return change(transaction);
  });
}

export async function setStatus(
  transaction: Queryable,
  file: RegionFile,
  status: RegionFile['status'],
): Promise<void> {
  await transaction.update(regionFiles).set({ status }).where(eq(regionFiles.id, file.id));
}

/** A schedule joins the active schedules; any other file replaces the active one of its kind. */
export async function markActive(transaction: Queryable, file: RegionFile): Promise<void> {
  if (file.kind !== 'schedule') {
    await transaction
      .update(regionFiles)
      .set({ status: 'replaced' })
      .where(and(eq(regionFiles.kind, file.kind), eq(regionFiles.status, 'active')));
  }
  await transaction
    .update(regionFiles)
    .set({
      status: 'active',
      activationOrder: sql`(select max(activation_order) + 1 from ${regionFiles})`,
    })
    .where(eq(regionFiles.id, file.id));
}

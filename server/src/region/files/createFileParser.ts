import { LRUCache } from 'lru-cache';
import PQueue from 'p-queue';
import { Piscina } from 'piscina';

import { InputFileError } from '../../lib/InputFileError.ts';
import { getThreadOptions, MAX_HEAP_MEGABYTES } from '../workers/getThreadOptions.ts';
import type { ParsedFile, ParserResult } from '../workers/parserWorker.ts';
import { REGION_FILE_KINDS, type RegionFileInput, type RegionFileKind } from './regionFile.ts';

/** Long enough for staff to read the report of an upload and activate it. */
const RETENTION_MS = 30 * 60_000;

interface FileKey {
  kind: RegionFileKind;
  fileName: string;
  sha256: string;
}

/** Each file gets a new thread, whose exit returns the memory that parsing needed. */
async function parseInThread(input: RegionFileInput, signal: AbortSignal): Promise<ParsedFile> {
  signal.throwIfAborted();
  const pool = new Piscina<RegionFileInput, ParserResult>(
    getThreadOptions(new URL('../workers/parserWorker', import.meta.url), 1),
  );
  // A failure also rejects `run`. An `error` event without a listener would end the process.
  pool.on('error', () => {});
  try {
    const result = await pool.run(input, { signal });
    if ('faultMessage' in result) {
      throw Object.assign(new InputFileError(input.fileName, ''), { message: result.faultMessage });
    }
    return result;
  } catch (error) {
    if ((error as NodeJS.ErrnoException).code === 'ERR_WORKER_OUT_OF_MEMORY') {
      const cause = `reading the file needs more than the limit of ${MAX_HEAP_MEGABYTES} MB of memory.`;
      throw new InputFileError(input.fileName, cause);
    }
    throw error;
  } finally {
    await pool.destroy();
  }
}

/**
 * Parses one file at a time and retains the latest results, so that a file that was just validated
 * is not parsed again on activation.
 */
export function createFileParser() {
  const closing = new AbortController();
  const queue = new PQueue({ concurrency: 1 });
  const results = new LRUCache<string, ParsedFile>({
    max: REGION_FILE_KINDS.length,
    ttl: RETENTION_MS,
    ttlAutopurge: true,
  });

  function parse(file: FileKey, readBytes: () => Promise<Uint8Array>): Promise<ParsedFile> {
    const { kind, fileName, sha256 } = file;
    const key = `${kind} ${sha256}`;
    const runTask = async () => {
      const result =
        results.get(key) ??
        (await parseInThread({ kind, fileName, bytes: await readBytes() }, closing.signal));
      results.set(key, result);
      return result;
    };
    return queue.add(runTask, { throwOnTimeout: true });
  }

  return { parse, close: () => closing.abort() };
}

export type FileParser = ReturnType<typeof createFileParser>;

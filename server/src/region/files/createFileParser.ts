import { LRUCache } from 'lru-cache';
import PQueue from 'p-queue';

import { createFileThread } from '../workers/createFileThread.ts';
import { MAX_HEAP_MEGABYTES } from '../workers/getThreadOptions.ts';
import type { ParsedFile } from '../workers/parserWorker.ts';
import { REGION_FILE_KINDS, type RegionFileInput, type RegionFileKind } from './regionFile.ts';

/** Long enough for staff to read the report of an upload and activate it. */
const RETENTION_MS = 30 * 60_000;

const WORKER_URL = new URL('../workers/parserWorker', import.meta.url);
const THREAD_LIMITS = { maxHeapMegabytes: MAX_HEAP_MEGABYTES, timeoutSeconds: 600 };

interface FileKey {
  kind: RegionFileKind;
  fileName: string;
  sha256: string;
}

/** Each file gets a new thread, whose exit returns the memory that parsing needed. */
async function parseInThread(input: RegionFileInput, signal: AbortSignal): Promise<ParsedFile> {
  signal.throwIfAborted();
  const thread = createFileThread<RegionFileInput, ParsedFile>(WORKER_URL, THREAD_LIMITS);
  signal.addEventListener('abort', thread.close);
  try {
    return await thread.run(input);
  } finally {
    signal.removeEventListener('abort', thread.close);
    await thread.close();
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
    // The file name's extension selects the format.
    const key = `${kind} ${sha256} ${fileName}`;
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

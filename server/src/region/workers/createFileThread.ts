import { Piscina } from 'piscina';

import { InputFileError } from '../../lib/InputFileError.ts';
import type { FileOutcome } from './fileOutcome.ts';
import { getThreadOptions } from './getThreadOptions.ts';

/** Keeps the thread between the steps of an import that sends its file more than once. */
const IDLE_TIMEOUT_MS = 30_000;

interface FileThreadLimits {
  maxHeapMegabytes: number;
  timeoutSeconds: number;
}

/**
 * Reads files on a thread that starts on demand, so that a large file stalls no request. The
 * default export of the module at `workerUrl` takes a `Task` and returns a `FileOutcome`.
 */
export function createFileThread<Task extends { fileName: string }, Result>(
  workerUrl: URL,
  { maxHeapMegabytes, timeoutSeconds }: FileThreadLimits,
) {
  const pool = new Piscina<Task, FileOutcome<Result>>({
    ...getThreadOptions(workerUrl, maxHeapMegabytes),
    minThreads: 0,
    maxThreads: 1,
    idleTimeout: IDLE_TIMEOUT_MS,
  });
  // An `error` event without a listener would end the process.
  pool.on('error', () => {});

  async function runWithinLimits(task: Task): Promise<FileOutcome<Result>> {
    const controller = new AbortController();
    const timer = setTimeout(() => controller.abort('timeout'), timeoutSeconds * 1000);
    // A thread that fails to start emits `error` and leaves the task in the queue.
    const abortTask = (error: Error) => controller.abort(error);
    pool.on('error', abortTask);
    try {
      return await pool.run(task, { signal: controller.signal });
    } catch (error) {
      if ((error as NodeJS.ErrnoException).code === 'ERR_WORKER_OUT_OF_MEMORY') {
        const cause = `reading the file needs more than ${maxHeapMegabytes} MB of memory.`;
        return { fault: [task.fileName, cause] };
      }
      if (controller.signal.reason === 'timeout') {
        const cause = `reading the file takes more than ${timeoutSeconds} seconds.`;
        return { fault: [task.fileName, cause] };
      }
      throw error;
    } finally {
      clearTimeout(timer);
      pool.off('error', abortTask);
    }
  }

  return {
    /** Throws `InputFileError` for a fault in the file, and for a file that exceeds a limit. */
    async run(task: Task): Promise<Result> {
      const outcome = await runWithinLimits(task);
      if ('fault' in outcome) {
        throw new InputFileError(...outcome.fault);
      }
      return outcome.result;
    },
    /** Rejects the task in progress. */
    close: () => pool.destroy(),
  };
}

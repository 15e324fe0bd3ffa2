import { Piscina } from 'piscina';

import { InputFileError } from '../../lib/InputFileError.ts';
import { getThreadOptions } from '../../region/workers/getThreadOptions.ts';
import type { StoredLot } from '../lotValues.ts';
import type { LotFile } from './planLotImport.ts';
import type { PlanOutcome, PlanTask } from './planWorker.ts';
import type { LotImportPlan } from './schemas.ts';

const MAX_HEAP_MEGABYTES = 256;
const TASK_TIMEOUT_SECONDS = 30;

/** Keeps the thread between the steps of one import, each of which sends the file again. */
const IDLE_TIMEOUT_MS = 30_000;

const pool = new Piscina<PlanTask, PlanOutcome>({
  ...getThreadOptions(new URL('./planWorker', import.meta.url), 1),
  minThreads: 0,
  idleTimeout: IDLE_TIMEOUT_MS,
  resourceLimits: { maxOldGenerationSizeMb: MAX_HEAP_MEGABYTES },
});
// An `error` event without a listener would end the process.
pool.on('error', () => {});

/** `planLotImport` on a worker thread, so that a large file does not stall other requests. */
export async function planInWorker(file: LotFile, storedLots: StoredLot[]): Promise<LotImportPlan> {
  const outcome = await runTask({ file, storedLots });
  if ('cause' in outcome) {
    throw new InputFileError(file.fileName, outcome.cause);
  }
  return outcome.plan;
}

async function runTask(task: PlanTask): Promise<PlanOutcome> {
  const controller = new AbortController();
  const timer = setTimeout(() => controller.abort('timeout'), TASK_TIMEOUT_SECONDS * 1000);
  // A thread that fails to start emits `error` and leaves the task in the queue.
  const abortTask = (error: Error) => controller.abort(error);
  pool.on('error', abortTask);
  try {
    return await pool.run(task, { signal: controller.signal });
  } catch (error) {
    if ((error as NodeJS.ErrnoException).code === 'ERR_WORKER_OUT_OF_MEMORY') {
      return { cause: `reading the file needs more than ${MAX_HEAP_MEGABYTES} MB of memory.` };
    }
    if (controller.signal.reason === 'timeout') {
      return { cause: `reading the file takes more than ${TASK_TIMEOUT_SECONDS} seconds.` };
    }
    throw error;
  } finally {
    clearTimeout(timer);
    pool.off('error', abortTask);
  }
}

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
// A failure also rejects `run`. An `error` event without a listener would end the process.
pool.on('error', () => {});

/** `planLotImport` on a worker thread, so that a large file does not stall other requests. */
export async function planInWorker(file: LotFile, storedLots: StoredLot[]): Promise<LotImportPlan> {
  const signal = AbortSignal.timeout(TASK_TIMEOUT_SECONDS * 1000);
  const outcome = await pool.run({ file, storedLots }, { signal }).catch(describeExceededLimit);
  if ('cause' in outcome) {
    throw new InputFileError(file.fileName, outcome.cause);
  }
  return outcome.plan;
}

function describeExceededLimit(error: NodeJS.ErrnoException): PlanOutcome {
  if (error.code === 'ERR_WORKER_OUT_OF_MEMORY') {
    return { cause: `reading the file needs more than ${MAX_HEAP_MEGABYTES} MB of memory.` };
  }
  if (error.name === 'AbortError') {
    return { cause: `reading the file takes more than ${TASK_TIMEOUT_SECONDS} seconds.` };
  }
  throw error;
}

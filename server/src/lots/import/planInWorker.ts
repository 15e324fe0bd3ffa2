import { extname } from 'node:path';

import { Piscina } from 'piscina';

import { InputFileError } from '../../lib/InputFileError.ts';
import type { StoredLot } from '../lotValues.ts';
import type { LotFile } from './planLotImport.ts';
import type { PlanOutcome, PlanTask } from './planWorker.ts';
import type { LotImportPlan } from './schemas.ts';

const MAX_HEAP_MEGABYTES = 512;

/** Keeps the thread between the steps of one import, each of which sends the file again. */
const IDLE_TIMEOUT_MS = 60_000;

const extension = extname(import.meta.url);

const pool = new Piscina<PlanTask, PlanOutcome>({
  filename: new URL(`./planWorker${extension}`, import.meta.url).href,
  execArgv: extension === '.ts' ? ['--import', 'tsx'] : [],
  minThreads: 0,
  maxThreads: 1,
  idleTimeout: IDLE_TIMEOUT_MS,
  resourceLimits: { maxOldGenerationSizeMb: MAX_HEAP_MEGABYTES },
});

/** `planLotImport` on a worker thread, so that a large file does not stall other requests. */
export async function planInWorker(file: LotFile, storedLots: StoredLot[]): Promise<LotImportPlan> {
  const outcome = await pool.run({ file, storedLots }).catch((error: NodeJS.ErrnoException) => {
    if (error.code === 'ERR_WORKER_OUT_OF_MEMORY') {
      return { cause: `reading the file takes more than ${MAX_HEAP_MEGABYTES} MB of memory.` };
    }
    throw error;
  });
  if ('cause' in outcome) {
    throw new InputFileError(file.fileName, outcome.cause);
  }
  return outcome.plan;
}

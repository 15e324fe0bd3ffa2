import { createFileThread } from '../../region/workers/createFileThread.ts';
import type { StoredLot } from '../lotValues.ts';
import type { LotFile } from './planLotImport.ts';
import type { PlanTask } from './planWorker.ts';
import type { LotImportPlan } from './schemas.ts';

const thread = createFileThread<PlanTask, LotImportPlan>(new URL('planWorker', import.meta.url), {
  maxHeapMegabytes: 256,
  timeoutSeconds: 30,
});

/** `planLotImport` on a worker thread. */
export function planInWorker(file: LotFile, storedLots: StoredLot[]): Promise<LotImportPlan> {
  return thread.run({ ...file, storedLots });
}

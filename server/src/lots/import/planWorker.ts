import { toFileOutcome } from '../../region/workers/fileOutcome.ts';
import type { StoredLot } from '../lotValues.ts';
import { type LotFile, planLotImport } from './planLotImport.ts';

export interface PlanTask extends LotFile {
  storedLots: StoredLot[];
}

export default function runPlanTask({ storedLots, ...file }: PlanTask) {
  return toFileOutcome(planLotImport(file, storedLots));
}

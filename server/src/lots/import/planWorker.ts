import { InputFileError } from '../../lib/InputFileError.ts';
import type { StoredLot } from '../lotValues.ts';
import { type LotFile, planLotImport } from './planLotImport.ts';
import type { LotImportPlan } from './schemas.ts';

export interface PlanTask {
  file: LotFile;
  storedLots: StoredLot[];
}

/** An error loses its class between threads, so a fault in the file travels as a value. */
export type PlanOutcome = { plan: LotImportPlan } | { cause: string };

export default async function runPlanTask({ file, storedLots }: PlanTask): Promise<PlanOutcome> {
  try {
    return { plan: await planLotImport(file, storedLots) };
  } catch (error) {
    if (error instanceof InputFileError) {
      return { cause: error.message.slice(`${file.fileName}: `.length) };
    }
    throw error;
  }
}

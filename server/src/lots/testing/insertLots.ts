import type { AppDependencies } from '../../dependencies.ts';
import type { StoredLot } from '../lotValues.ts';
import { lots } from '../tables.ts';
import { ASHGROVE_LOT } from './sampleLots.ts';

/** Stores one copy of `ASHGROVE_LOT` for each of `overrides`. */
export async function insertLots(
  dependencies: AppDependencies,
  ...overrides: Partial<StoredLot>[]
) {
  const updatedAt = new Date(dependencies.clock.now());
  await dependencies.database
    .insert(lots)
    .values(overrides.map((values) => ({ ...ASHGROVE_LOT, ...values, updatedAt })));
}

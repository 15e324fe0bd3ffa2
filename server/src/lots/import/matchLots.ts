import { groupBy } from '../../lib/collections.ts';
import { getDistanceMeters } from '../../lib/coordinate.ts';
import type { StoredLot } from '../lotValues.ts';
import type { FileLot } from './parseLotRow.ts';

type Identity = Pick<StoredLot, 'id' | 'name' | 'intersection'>;

interface MatchRule {
  getKey: (lot: Identity) => string;
  maxDistanceMeters: number;
  /** A row with an id of its own is a new lot unless the evidence is exact. */
  appliesToRowsWithId: boolean;
}

const getNameAndIntersection = (lot: Identity) => `${lot.name}\n${lot.intersection}`;

/** Strongest evidence first. Names alone are not unique: a town can have several lots. */
const MATCH_RULES: MatchRule[] = [
  { getKey: (lot) => lot.id, maxDistanceMeters: Infinity, appliesToRowsWithId: true },
  { getKey: getNameAndIntersection, maxDistanceMeters: 0.2, appliesToRowsWithId: true },
  { getKey: getNameAndIntersection, maxDistanceMeters: Infinity, appliesToRowsWithId: false },
  { getKey: (lot) => lot.name, maxDistanceMeters: 200, appliesToRowsWithId: false },
  { getKey: (lot) => lot.intersection, maxDistanceMeters: 20, appliesToRowsWithId: false },
];

/** Pairs each row with the stored lot that it describes, if any. No stored lot is used twice. */
export function matchLots(fileLots: FileLot[], storedLots: StoredLot[]): Map<FileLot, StoredLot> {
  const matches = new Map<FileLot, StoredLot>();
  for (const { getKey, maxDistanceMeters, appliesToRowsWithId } of MATCH_RULES) {
    const matchedLots = new Set(matches.values());
    const candidatesByKey = groupBy(
      storedLots.filter((lot) => !matchedLots.has(lot)),
      (lot) => getKey(lot).toLowerCase(),
    );
    for (const fileLot of fileLots) {
      if (matches.has(fileLot) || (fileLot.id !== '' && !appliesToRowsWithId)) {
        continue;
      }
      const key = getKey({ ...fileLot.values, id: fileLot.id }).toLowerCase();
      const candidates = candidatesByKey.get(key) ?? [];
      const index = candidates.findIndex(
        (lot) => getDistanceMeters(lot, fileLot.values) <= maxDistanceMeters,
      );
      if (index !== -1) {
        matches.set(fileLot, candidates.splice(index, 1)[0]);
      }
    }
  }
  return matches;
}

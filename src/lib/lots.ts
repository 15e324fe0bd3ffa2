import type { Lot } from '../api/generated';
import { type Coordinate, getDistanceMeters } from './coordinate';

const NEARBY_RADIUS_METERS = 40_000;
export const LARGE_LOT_SPACE_COUNT = 50;

const nameCollator = new Intl.Collator('en', { numeric: true });

export function hasBikeParking(lot: Lot): boolean {
  return lot.bikeRacks === true || lot.bikeLockers === true;
}

/** An unknown value never passes a filter. */
const filterPredicates = {
  lit: (lot: Lot) => lot.lighted === true,
  bike: hasBikeParking,
  large: (lot: Lot) => lot.spaces !== null && lot.spaces >= LARGE_LOT_SPACE_COUNT,
};

export type LotFilter = keyof typeof filterPredicates;

export interface RankedLot {
  lot: Lot;
  /** Undefined without an origin. */
  distanceMeters?: number;
}

export interface LotRanking {
  /** `widened`: no lot is within the radius. `byName`: there is no origin. Both list every lot. */
  scope: 'nearby' | 'widened' | 'byName';
  rankedLots: RankedLot[];
}

export function rankLots(lots: Lot[], origin: Coordinate | null): LotRanking {
  const activeLots = lots.filter((lot) => lot.active);
  if (!origin) {
    activeLots.sort((a, b) => nameCollator.compare(a.name, b.name));
    return { scope: 'byName', rankedLots: activeLots.map((lot) => ({ lot })) };
  }

  const byDistance = activeLots
    .map((lot) => ({ lot, distanceMeters: getDistanceMeters(origin, lot) }))
    .sort((a, b) => a.distanceMeters - b.distanceMeters);
  const nearby = byDistance.filter(({ distanceMeters }) => distanceMeters <= NEARBY_RADIUS_METERS);
  return nearby.length > 0
    ? { scope: 'nearby', rankedLots: nearby }
    : { scope: 'widened', rankedLots: byDistance };
}

export function filterLots(rankedLots: RankedLot[], filters: LotFilter[]): RankedLot[] {
  return rankedLots.filter(({ lot }) => filters.every((filter) => filterPredicates[filter](lot)));
}

/** `today` is `yyyy-MM-dd`. A cached lot can carry a closure that has since ended. */
export function getClosureStatus({ closure }: Lot, today: string): 'open' | 'closed' | 'closing' {
  if (!closure || closure.endDate < today) {
    return 'open';
  }
  return closure.startDate <= today ? 'closed' : 'closing';
}

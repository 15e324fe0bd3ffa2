import type { Coordinate } from '../../lib/coordinate.ts';
import type { StreetRouter, TravelCost } from '../../streets/router.ts';
import { getOrInsert, memoize } from '../../lib/collections.ts';
import { MAX_LOT_WALK_METERS } from '../limits.ts';
import type { NodeWalk } from '../network/transfers.ts';
import type { PlannerLot } from '../types.ts';
import type { Walking } from '../walking.ts';

export type Vehicle = 'drive' | 'bike';

export interface ReachableLot extends TravelCost {
  lot: PlannerLot;
}

export interface LotIndex {
  lots: PlannerLot[];
  findLot(id: string): PlannerLot | undefined;
  /** Returns the walks between the lot and the stops that serve it. */
  listWalks(walking: Walking, lot: PlannerLot): NodeWalk[];
  /** Returns the active lots that can take the vehicle, with the travel to each. */
  listReachable(vehicle: Vehicle, from: Coordinate, maxDurationSeconds: number): ReachableLot[];
}

export function hasBikeParking(lot: PlannerLot): boolean {
  return lot.bikeRacks === true || lot.bikeLockers === true;
}

export function createLotIndex(lots: PlannerLot[], streetRouter: StreetRouter): LotIndex {
  const lotsById = new Map(lots.map((lot) => [lot.id, lot]));
  const getWalkCache = memoize<Walking, Map<PlannerLot, NodeWalk[]>>(() => new Map());

  function indexLots(vehicle: Vehicle) {
    const usableLots = lots.filter(
      (lot) => lot.active && (vehicle === 'drive' || hasBikeParking(lot)),
    );
    return { usableLots, targets: streetRouter.createTargetSet(vehicle, usableLots) };
  }
  const indexes = { drive: indexLots('drive'), bike: indexLots('bike') };

  return {
    lots,
    findLot: (id) => lotsById.get(id),
    listWalks: (walking, lot) =>
      getOrInsert(getWalkCache(walking), lot, () =>
        walking.listWalks(lot, 'outbound', MAX_LOT_WALK_METERS),
      ),
    listReachable(vehicle, from, maxDurationSeconds) {
      const { usableLots, targets } = indexes[vehicle];
      if (usableLots.length === 0) return [];
      return targets
        .listReachable(from, { direction: 'outbound', maxDurationSeconds })
        .map(({ targetIndex, ...cost }) => ({ ...cost, lot: usableLots[targetIndex] }));
    },
  };
}

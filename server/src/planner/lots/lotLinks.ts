import type { Coordinate } from '../../lib/coordinate.ts';
import type { RiderContext } from '../context.ts';
import { listStreetLegs, type StreetLeg, toLotPoint } from '../itineraries/itinerary.ts';
import { createEndLinks, type EndLink, toEndPoint } from '../itineraries/tripEnds.ts';
import {
  MAX_CHOSEN_LOT_TRAVEL_SECONDS,
  MAX_LOT_TRAVEL_RATIO,
  MAX_LOT_TRAVEL_SECONDS,
  MIN_LOT_TRAVEL_METERS,
  PARKING_SECONDS,
} from '../limits.ts';
import type { PlannerLot, StepPoint } from '../types.ts';
import { isSamePlace } from '../walking.ts';
import type { LotIndex, Vehicle } from './lotIndex.ts';

export interface LotContext extends RiderContext {
  lotIndex: LotIndex;
}

/** Returns the travel between a lot that the rider chose and an end of the trip, if possible. */
export function findVehicleLegs(
  { streetRouter }: LotContext,
  vehicle: Vehicle,
  from: StepPoint,
  to: StepPoint,
): StreetLeg[] | undefined {
  if (isSamePlace(from, to)) return [];
  const path = streetRouter.findPath(vehicle, from, to, MAX_CHOSEN_LOT_TRAVEL_SECONDS);
  return path && listStreetLegs(vehicle, from, to, path.durationSeconds);
}

function listParkingLinks(context: LotContext, lot: PlannerLot, travelLegs: StreetLeg[]) {
  const point = toLotPoint(lot);
  const legs = [...travelLegs, ...listStreetLegs('park', point, point, PARKING_SECONDS)];
  return createEndLinks(context.lotIndex.listWalks(context.walking, lot), point, legs, lot);
}

export function listChosenLotLinks(
  context: LotContext,
  vehicle: Vehicle,
  from: Coordinate,
  lot: PlannerLot,
): EndLink[] {
  const travelLegs = findVehicleLegs(context, vehicle, toEndPoint(from), toLotPoint(lot));
  return travelLegs ? listParkingLinks(context, lot, travelLegs) : [];
}

/** Links `from` to the lots that are worth driving or cycling to on the way to `to`. */
export function listLotLinks(
  context: LotContext,
  vehicle: Vehicle,
  from: Coordinate,
  to: Coordinate,
): EndLink[] {
  const maxDirectSeconds = MAX_LOT_TRAVEL_SECONDS / MAX_LOT_TRAVEL_RATIO;
  const directPath = context.streetRouter.findPath(vehicle, from, to, maxDirectSeconds);
  const maxSeconds = (directPath?.durationSeconds ?? maxDirectSeconds) * MAX_LOT_TRAVEL_RATIO;
  return context.lotIndex
    .listReachable(vehicle, from, Math.floor(maxSeconds))
    .filter(({ distanceMeters }) => distanceMeters >= MIN_LOT_TRAVEL_METERS)
    .flatMap(({ lot, durationSeconds }) => {
      const legs = listStreetLegs(vehicle, toEndPoint(from), toLotPoint(lot), durationSeconds);
      return listParkingLinks(context, lot, legs);
    });
}

/** Links the stops that serve the lot to the lot, and through `homewardLegs` to the trip's end. */
export function listReturnLinks(context: LotContext, lot: PlannerLot, homewardLegs: StreetLeg[]) {
  const walks = context.lotIndex.listWalks(context.walking, lot);
  return createEndLinks(walks, toLotPoint(lot), homewardLegs);
}

import { getDistanceMeters } from '../../lib/coordinate.ts';
import type { RiderContext } from '../context.ts';
import { TRANSFER_SLACK_SECONDS } from '../limits.ts';
import { findTransferRule } from '../network/transferRules.ts';
import { getAlightNode, getBoardNode } from '../raptor/journey.ts';
import { getWalkSeconds } from '../walking.ts';
import {
  createTransitItinerary,
  getArriveTime,
  isRide,
  type Itinerary,
  type Leg,
  listStreetLegs,
  type RideLeg,
  sumDurations,
} from './itinerary.ts';

function isOneStopRide(legs: Leg[], index: number): boolean {
  const leg = legs[index];
  const staysOnBoard = legs.slice(index, index + 2).some((next) => isRide(next) && next.isInSeat);
  return isRide(leg) && leg.alightPosition - leg.boardPosition === 1 && !staysOnBoard;
}

function hasTransferRule({ network: { nodes } }: RiderContext, from: RideLeg, to: RideLeg) {
  const fromScope = nodes[getAlightNode(from.timetable, from)].scope;
  return findTransferRule(fromScope, nodes[getBoardNode(to.timetable, to)].scope) !== undefined;
}

/** Returns the itinerary with one walk in place of a ride and its adjacent walks, if it fits. */
function findWalkingVariant(context: RiderContext, { legs }: Itinerary, rideIndex: number) {
  const firstIndex = legs[rideIndex - 1]?.mode === 'walk' ? rideIndex - 1 : rideIndex;
  const lastIndex = legs[rideIndex + 1]?.mode === 'walk' ? rideIndex + 1 : rideIndex;
  const [first, last] = [legs[firstIndex], legs[lastIndex]];
  const [earlierLegs, laterLegs] = [legs.slice(0, firstIndex), legs.slice(lastIndex + 1)];

  const previousRide = earlierLegs.findLast(isRide);
  const nextRide = laterLegs.find(isRide);
  if (previousRide && nextRide && hasTransferRule(context, previousRide, nextRide))
    return undefined;

  const startTime = previousRide ? getArriveTime(previousRide) : first.departTime;
  const endTime = nextRide ? nextRide.departTime : getArriveTime(last);
  const maxSeconds = endTime - startTime - (previousRide && nextRide ? TRANSFER_SLACK_SECONDS : 0);
  if (getWalkSeconds(getDistanceMeters(first.from, last.to)) > maxSeconds) return undefined;

  // A long wait may leave time for a walk that is slower than the ride; that walk is no better.
  const movingSeconds = sumDurations(legs.slice(firstIndex, lastIndex + 1));
  const limitSeconds = Math.min(maxSeconds, movingSeconds + 2 * TRANSFER_SLACK_SECONDS);
  const walkSeconds = context.walking.findWalkSeconds(first.from, last.to, limitSeconds);
  if (walkSeconds === undefined) return undefined;

  const walkLegs = listStreetLegs('walk', first.from, last.to, walkSeconds);
  return createTransitItinerary([...earlierLegs, ...walkLegs, ...laterLegs]);
}

/**
 * The search limits the length of a walk, so it may bridge two walks with a one-stop ride. This
 * function replaces such a ride where walking all the way is as quick.
 */
export function replaceShortRides(context: RiderContext, itinerary: Itinerary): Itinerary {
  if (itinerary.boardingCount < 2) return itinerary;

  for (const index of itinerary.legs.keys()) {
    const variant =
      isOneStopRide(itinerary.legs, index) && findWalkingVariant(context, itinerary, index);
    if (variant) return replaceShortRides(context, variant);
  }
  return itinerary;
}

import { getDistanceMeters } from '../../lib/coordinate.ts';
import { MAX_WALK_ONLY_METERS, MINUTE_SECONDS } from '../limits.ts';
import type { StepPoint } from '../types.ts';
import { getWalkSeconds, type Walking } from '../walking.ts';
import {
  createItinerary,
  getEndOffset,
  type Itinerary,
  listStreetLegs,
  type SearchAnchor,
  type StreetLeg,
  sumDurations,
} from './itinerary.ts';

/** A walk is competitive if it ends at most this much later than the best transit itinerary. */
const TOLERANCE_SECONDS = 10 * MINUTE_SECONDS;

export interface WalkOnlyRoute {
  from: StepPoint;
  /** The destination, or the lot from which `laterLegs` lead to it. */
  to: StepPoint;
  laterLegs: StreetLeg[];
}

/** Returns the itinerary without a ride, if it competes with `transitItineraries`. */
export function findWalkOnly(
  walking: Walking,
  { from, to, laterLegs }: WalkOnlyRoute,
  anchor: SearchAnchor,
  transitItineraries: Itinerary[],
): Itinerary | undefined {
  const bestEndOffset = Math.min(...transitItineraries.map((item) => getEndOffset(item, anchor)));
  const maxSeconds = Math.min(
    getWalkSeconds(MAX_WALK_ONLY_METERS),
    bestEndOffset + TOLERANCE_SECONDS - sumDurations(laterLegs),
  );
  if (getWalkSeconds(getDistanceMeters(from, to)) > maxSeconds) return undefined;

  const walkSeconds = walking.findWalkSeconds(from, to, maxSeconds);
  if (walkSeconds === undefined) return undefined;

  const legs = [...listStreetLegs('walk', from, to, walkSeconds), ...laterLegs];
  const departTime = anchor.mode === 'depart' ? anchor.time : anchor.time - sumDurations(legs);
  return createItinerary(legs, departTime);
}

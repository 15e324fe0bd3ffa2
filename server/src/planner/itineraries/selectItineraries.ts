import { findMinimum } from '../../lib/collections.ts';
import { MAX_END_WALK_METERS, MAX_OPTION_COUNT, MINUTE_SECONDS } from '../limits.ts';
import { getWalkSeconds } from '../walking.ts';
import {
  getEndOffset,
  isRide,
  type Itinerary,
  type SearchAnchor,
  sumDurations,
} from './itinerary.ts';

// A cost is in seconds on board. These weights are added to the time that a leg itself takes.
const WALK_WEIGHT = 1;
const VEHICLE_WEIGHT = 0.5;
const TRANSFER_COST = 8 * MINUTE_SECONDS;
/** The extra cost that a rider accepts for an option with an advantage of its own. */
const ADVANTAGE_TOLERANCE = 10 * MINUTE_SECONDS;
const NOTABLE_WALK_SECONDS = 5 * MINUTE_SECONDS;

const ADVANTAGES: ((candidate: Itinerary, other: Itinerary) => boolean)[] = [
  (candidate, other) => candidate.lotId !== other.lotId,
  (candidate, other) => candidate.boardingCount < other.boardingCount,
  (candidate, other) => candidate.walkSeconds <= other.walkSeconds - NOTABLE_WALK_SECONDS,
];

function getEffort({ legs, walkSeconds, boardingCount }: Itinerary): number {
  const vehicleSeconds = sumDurations(
    legs.filter(({ mode }) => mode === 'drive' || mode === 'bike'),
  );
  const transferCount = Math.max(boardingCount - 1, 0);
  return (
    WALK_WEIGHT * walkSeconds + VEHICLE_WEIGHT * vehicleSeconds + TRANSFER_COST * transferCount
  );
}

function getDuration(itinerary: Itinerary): number {
  return itinerary.arriveTime - itinerary.departTime;
}

function getCost(itinerary: Itinerary): number {
  return getDuration(itinerary) + getEffort(itinerary);
}

/** Replacing a one-stop ride joins two walks, which may then be longer than the limit. */
export function hasExcessiveWalk({ legs, boardingCount }: Itinerary): boolean {
  const maxSeconds = getWalkSeconds(MAX_END_WALK_METERS);
  return (
    boardingCount > 0 && legs.some((leg) => leg.mode === 'walk' && leg.durationSeconds > maxSeconds)
  );
}

function haveSameRides(first: Itinerary, second: Itinerary): boolean {
  const [firstRides, secondRides] = [first.legs.filter(isRide), second.legs.filter(isRide)];
  return (
    firstRides.length === secondRides.length &&
    firstRides.every((ride, index) => ride.run === secondRides[index].run)
  );
}

/** True if a rider who suits `candidate`'s times would still take `other`. */
function isOutweighed(candidate: Itinerary, other: Itinerary): boolean {
  if (haveSameRides(candidate, other)) return true;
  if (other.boardingCount === 0) {
    // A walk can start at any time.
    const savesWalking = candidate.walkSeconds <= other.walkSeconds - NOTABLE_WALK_SECONDS;
    const toleranceSeconds = savesWalking ? other.walkSeconds - candidate.walkSeconds : 0;
    const transferCost = TRANSFER_COST * (candidate.boardingCount - 1);
    return getDuration(candidate) + transferCost >= getDuration(other) + toleranceSeconds;
  }

  const shiftSeconds =
    Math.max(candidate.departTime - other.departTime, 0) +
    Math.max(other.arriveTime - candidate.arriveTime, 0);
  const hasAdvantage = ADVANTAGES.some((isBetter) => isBetter(candidate, other));
  const tolerance = hasAdvantage ? ADVANTAGE_TOLERANCE : 0;
  return getCost(other) + shiftSeconds + tolerance <= getCost(candidate);
}

/** Returns the candidate with the lowest end offset, any walk, and those that nothing outweighs. */
export function listWorthwhile(candidates: Itinerary[], anchor: SearchAnchor): Itinerary[] {
  const withinLimits = candidates.filter((candidate) => !hasExcessiveWalk(candidate));
  const byCost = (withinLimits.length > 0 ? withinLimits : candidates).toSorted(
    (first, second) => getCost(first) - getCost(second),
  );
  const best = findMinimum(byCost, (candidate) => getEndOffset(candidate, anchor));
  if (!best) return [];

  const walks = byCost.filter((candidate) => candidate.boardingCount === 0);
  const worthwhile = [...new Set([best, ...walks])];
  for (const candidate of byCost) {
    if (!worthwhile.some((other) => isOutweighed(candidate, other))) worthwhile.push(candidate);
  }
  return worthwhile;
}

/**
 * Chooses the options: the earliest arrival (for `arrive`, the latest departure), then the best
 * with each advantage over it, then the best of the rest. They are ranked by arrival time.
 */
export function selectItineraries(candidates: Itinerary[], anchor: SearchAnchor): Itinerary[] {
  const [best, ...others] = listWorthwhile(candidates, anchor);
  if (!best) return [];

  const getScore = (itinerary: Itinerary) => getEndOffset(itinerary, anchor) + getEffort(itinerary);
  others.sort((first, second) => getScore(first) - getScore(second));
  const alternatives = ADVANTAGES.flatMap(
    (isBetter) =>
      others.slice(0, 2 * MAX_OPTION_COUNT).find((other) => isBetter(other, best)) ?? [],
  );
  const sign = anchor.mode === 'depart' ? 1 : -1;
  return [...new Set([best, ...alternatives, ...others])]
    .slice(0, MAX_OPTION_COUNT)
    .sort((first, second) => sign * (first.arriveTime - second.arriveTime));
}

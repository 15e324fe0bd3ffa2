import type { Feed, Trip } from '../../gtfs/feed.ts';
import { findMinimum, getOrInsert, groupBy, memoize } from '../../lib/collections.ts';
import { MAX_BLOCK_LAYOVER_SECONDS, MAX_TRANSFER_WAIT_SECONDS } from '../limits.ts';
import { canAlight, canBoard } from '../network/patterns.ts';
import { getEndTime, type Run } from './runs.ts';

export interface InSeatTransfer {
  from: Run;
  to: Run;
}

/** Maps a trip to the trips that transfers.txt pairs it with, and whether riders may stay on. */
const getInSeatRules = memoize((feed: Feed) => {
  const rules = new Map<Trip, Map<Trip, boolean>>();
  for (const { type, fromTripIndex, toTripIndex } of feed.transferRules) {
    const isInSeatRule = type === 'inSeat' || type === 'inSeatProhibited';
    if (isInSeatRule && fromTripIndex !== undefined && toTripIndex !== undefined) {
      const nextTrips = getOrInsert(rules, feed.trips[fromTripIndex], () => new Map());
      nextTrips.set(feed.trips[toTripIndex], type === 'inSeat');
    }
  }
  return rules;
});

function findInSeatRules({ patternTrip }: Run): Map<Trip, boolean> | undefined {
  return getInSeatRules(patternTrip.feed).get(patternTrip.trip);
}

function isLayoverWithin(from: Run, to: Run, maxSeconds: number): boolean {
  const layoverSeconds = to.startTime - getEndTime(from);
  return layoverSeconds >= 0 && layoverSeconds <= maxSeconds;
}

/** A stop without drop-off or pickup between two trips is a layover, which is closed to riders. */
function meetAtPassengerStop(from: Run, to: Run): boolean {
  const { stopIndexes } = from.pattern.feed.stopTimes;
  const { firstStopTimeIndex, stopTimeCount } = from.patternTrip.trip;
  const lastStopIndex = stopIndexes[firstStopTimeIndex + stopTimeCount - 1];
  return (
    lastStopIndex === stopIndexes[to.patternTrip.trip.firstStopTimeIndex] &&
    canAlight(from.pattern, stopTimeCount - 1) &&
    canBoard(to.pattern, 0)
  );
}

/** Links the consecutive runs of each block. `runs` belong to one service day. */
export function listBlockTransfers(runs: Run[]): InSeatTransfer[] {
  const blockRuns = runs.filter(({ patternTrip: { trip } }) => trip.blockId && !trip.frequencies);
  const blocks = groupBy(blockRuns, (run) => run.patternTrip.trip.blockId);
  return [...blocks.values()].flatMap((block) => {
    block.sort((first, second) => first.startTime - second.startTime);
    return block
      .slice(1)
      .map((to, index) => ({ from: block[index], to }))
      .filter(
        ({ from, to }) =>
          !findInSeatRules(from)?.has(to.patternTrip.trip) &&
          meetAtPassengerStop(from, to) &&
          isLayoverWithin(from, to, MAX_BLOCK_LAYOVER_SECONDS),
      );
  });
}

/** Links the runs that `transfer_type` 4 pairs, which may belong to consecutive service days. */
export function listDeclaredTransfers(runs: Run[]): InSeatTransfer[] {
  const fromRuns = runs.filter(findInSeatRules);
  if (fromRuns.length === 0) return [];

  const runsByTrip = groupBy(runs, (run) => run.patternTrip.trip);
  return fromRuns.flatMap((from) =>
    [...(findInSeatRules(from) ?? [])].flatMap(([trip, isAllowed]) => {
      const laterRuns = (runsByTrip.get(trip) ?? []).filter((run) =>
        isLayoverWithin(from, run, MAX_TRANSFER_WAIT_SECONDS),
      );
      const to = findMinimum(laterRuns, (run) => run.startTime);
      return isAllowed && to ? [{ from, to }] : [];
    }),
  );
}

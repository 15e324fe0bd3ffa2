import { type Feed, NO_DROP_OFF, NO_PICKUP, type Trip } from '../../gtfs/feed.ts';
import { getOrInsert } from '../../lib/collections.ts';

/**
 * A sequence of nodes, with the distinct timings of the trips that follow it. A timing is
 * `nodes.length` consecutive entries of both offset arrays, in seconds from the trip's start.
 */
export interface StopSequence {
  nodes: Int32Array;
  /** Bit set of `NO_PICKUP` and `NO_DROP_OFF` for each position. */
  restrictions: Uint8Array;
  arrivalOffsets: Int32Array;
  departureOffsets: Int32Array;
}

export interface PatternTrip {
  feed: Feed;
  trip: Trip;
  /** The first departure, in seconds from the start of the service day. */
  startTime: number;
  durationSeconds: number;
  /** The index at which the trip's timing begins in the pattern's offset arrays. */
  timingIndex: number;
}

export interface Pattern extends StopSequence {
  feed: Feed;
  trips: PatternTrip[];
}

/** Returns a map key that is equal for arrays with equal contents. */
function toKey(values: Int32Array, length: number): string {
  return Buffer.from(values.buffer, 0, length * Int32Array.BYTES_PER_ELEMENT).toString('latin1');
}

function buildPattern(feed: Feed, nodes: Int32Array, trips: Trip[]): Pattern {
  const { arrivalTimes, departureTimes } = feed.stopTimes;
  const stopCount = nodes.length;
  const timing = new Int32Array(2 * stopCount);
  const timingIndexes = new Map<string, number>();
  const arrivalOffsets: number[] = [];
  const departureOffsets: number[] = [];

  const patternTrips = trips.map((trip): PatternTrip => {
    const startTime = departureTimes[trip.firstStopTimeIndex];
    for (let position = 0; position < stopCount; position++) {
      const stopTimeIndex = trip.firstStopTimeIndex + position;
      timing[position] = arrivalTimes[stopTimeIndex] - startTime;
      timing[stopCount + position] = departureTimes[stopTimeIndex] - startTime;
    }
    const timingIndex = getOrInsert(timingIndexes, toKey(timing, timing.length), () => {
      for (let position = 0; position < stopCount; position++) {
        arrivalOffsets.push(timing[position]);
        departureOffsets.push(timing[stopCount + position]);
      }
      return arrivalOffsets.length - stopCount;
    });
    return { feed, trip, startTime, durationSeconds: timing[stopCount - 1], timingIndex };
  });

  const { firstStopTimeIndex } = trips[0];
  const restrictions = feed.stopTimes.restrictions.slice(
    firstStopTimeIndex,
    firstStopTimeIndex + stopCount,
  );
  restrictions[0] |= NO_DROP_OFF;
  restrictions[stopCount - 1] |= NO_PICKUP;
  return {
    nodes,
    restrictions,
    arrivalOffsets: Int32Array.from(arrivalOffsets),
    departureOffsets: Int32Array.from(departureOffsets),
    feed,
    trips: patternTrips,
  };
}

/** Groups the feed's trips by their nodes and their pickup and drop-off restrictions. */
export function buildPatterns(
  feed: Feed,
  getNode: (stopIndex: number, tripIndex: number) => number,
): Pattern[] {
  const { stopIndexes, restrictions } = feed.stopTimes;
  const maxStopCount = feed.trips.reduce((max, trip) => Math.max(max, trip.stopTimeCount), 0);
  const signature = new Int32Array(2 * maxStopCount);
  const groups = new Map<string, { nodes: Int32Array; trips: Trip[] }>();

  feed.trips.forEach((trip, tripIndex) => {
    const stopCount = trip.stopTimeCount;
    for (let position = 0; position < stopCount; position++) {
      const stopTimeIndex = trip.firstStopTimeIndex + position;
      signature[position] = getNode(stopIndexes[stopTimeIndex], tripIndex);
      signature[stopCount + position] = restrictions[stopTimeIndex];
    }
    const group = getOrInsert(groups, toKey(signature, 2 * stopCount), () => ({
      nodes: signature.slice(0, stopCount),
      trips: [],
    }));
    group.trips.push(trip);
  });
  return [...groups.values()].map(({ nodes, trips }) => buildPattern(feed, nodes, trips));
}

export function canBoard(sequence: StopSequence, position: number): boolean {
  return (sequence.restrictions[position] & NO_PICKUP) === 0;
}

export function canAlight(sequence: StopSequence, position: number): boolean {
  return (sequence.restrictions[position] & NO_DROP_OFF) === 0;
}

import {
  MAX_BLOCK_LAYOVER_SECONDS,
  MAX_TRANSFER_COUNT,
  MINUTE_SECONDS,
  TRANSFER_SLACK_SECONDS,
} from '../limits.ts';

export interface PlainStopTime {
  stop: string;
  /** All times are in minutes. */
  time: number;
  canBoard: boolean;
  canAlight: boolean;
}

export interface PlainTrip {
  id: string;
  blockId?: string;
  stopTimes: PlainStopTime[];
}

/** Forbids transfers within a stop, or only those from or to one trip. */
export interface PlainProhibition {
  stop: string;
  fromTripId?: string;
  toTripId?: string;
}

export interface PlainTimetable {
  trips: PlainTrip[];
  prohibitions: PlainProhibition[];
  findWalkMinutes(from: string, to: string): number | undefined;
}

export interface Outcome {
  departTime: number;
  arriveTime: number;
  rideCount: number;
}

function findInSeatTrip({ trips }: PlainTimetable, trip: PlainTrip): PlainTrip | undefined {
  const block = trips
    .filter(({ blockId }) => blockId !== undefined && blockId === trip.blockId)
    .sort((first, second) => first.stopTimes[0].time - second.stopTimes[0].time);
  const next = block.at(block.indexOf(trip) + 1);
  if (!next) return undefined;

  const [end, start] = [trip.stopTimes[trip.stopTimes.length - 1], next.stopTimes[0]];
  const layoverSeconds = (start.time - end.time) * MINUTE_SECONDS;
  const isShort = layoverSeconds >= 0 && layoverSeconds <= MAX_BLOCK_LAYOVER_SECONDS;
  return end.stop === start.stop && end.canAlight && start.canBoard && isShort ? next : undefined;
}

/** Tries every sequence of rides between two stops. It shares no logic with the planner. */
export function searchExhaustively(timetable: PlainTimetable, from: string, to: string): Outcome[] {
  const outcomes: Outcome[] = [];
  const boardings = timetable.trips.flatMap((trip) =>
    trip.stopTimes
      .map((stopTime, position) => ({ trip, position, ...stopTime }))
      .filter(({ canBoard, position }) => canBoard && position < trip.stopTimes.length - 1),
  );

  function ride(trip: PlainTrip, position: number, departTime: number, rideCount: number) {
    for (const { stop, time, canAlight } of trip.stopTimes.slice(position + 1)) {
      if (!canAlight) continue;
      if (stop === to) outcomes.push({ departTime, arriveTime: time, rideCount });
      if (rideCount > MAX_TRANSFER_COUNT) continue;

      for (const next of boardings) {
        const walkMinutes = timetable.findWalkMinutes(stop, next.stop) ?? Infinity;
        const isProhibited = timetable.prohibitions.some(
          (rule) =>
            rule.stop === stop &&
            rule.stop === next.stop &&
            (rule.fromTripId ?? trip.id) === trip.id &&
            (rule.toTripId ?? next.trip.id) === next.trip.id,
        );
        const readyTime = time + walkMinutes + TRANSFER_SLACK_SECONDS / MINUTE_SECONDS;
        if (next.time >= readyTime && !isProhibited) {
          ride(next.trip, next.position, departTime, rideCount + 1);
        }
      }
    }
    const inSeatTrip = findInSeatTrip(timetable, trip);
    if (inSeatTrip) ride(inSeatTrip, 0, departTime, rideCount);
  }

  for (const { trip, position, time } of boardings.filter(({ stop }) => stop === from)) {
    ride(trip, position, time, 1);
  }
  return outcomes;
}

/** Returns each outcome that no other beats, once, in a fixed order. */
export function listParetoOptimal(outcomes: Outcome[]): string[] {
  const format = ({ departTime, arriveTime, rideCount }: Outcome) =>
    `${departTime} to ${arriveTime} in ${rideCount}`;
  const distinct = [...new Map(outcomes.map((outcome) => [format(outcome), outcome])).values()];
  const beats = (first: Outcome, second: Outcome) =>
    first !== second &&
    first.departTime >= second.departTime &&
    first.arriveTime <= second.arriveTime &&
    first.rideCount <= second.rideCount;
  return distinct
    .filter((outcome) => !distinct.some((other) => beats(other, outcome)))
    .map(format)
    .sort();
}

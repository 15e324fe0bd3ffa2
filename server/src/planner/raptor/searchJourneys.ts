import { mirrorRun, mirrorTimetable } from '../timetable/mirrorTimetable.ts';
import { type DateTimetable, getLine, type Timetable } from '../timetable/timetable.ts';
import type { TripQuery } from '../types.ts';
import type { Journey } from './journey.ts';
import { type NodeLink, searchRange } from './rangeRaptor.ts';

/**
 * An offset is a distance in seconds from `time`: later for `depart`, earlier for `arrive`. A
 * journey's start is its end that is nearer to `time`, which for `arrive` is its arrival.
 */
export interface JourneyRequest {
  mode: TripQuery['mode'];
  /** In epoch seconds. */
  time: number;
  access: NodeLink[];
  egress: NodeLink[];
  firstStartOffset: number;
  lastStartOffset: number;
  maxEndOffset: number;
}

function mirrorJourney(timetable: Timetable, mirroredJourney: Journey): Journey {
  const rides = mirroredJourney.toReversed();
  return rides.map((ride, index) => {
    const run = mirrorRun(timetable, ride.run);
    const lastPosition = getLine(timetable, run).nodes.length - 1;
    return {
      run,
      boardPosition: lastPosition - ride.alightPosition,
      alightPosition: lastPosition - ride.boardPosition,
      isInSeat: index > 0 && rides[index - 1].isInSeat,
    };
  });
}

/** Searches in either direction. An arrive-by search is a departure search of the mirror. */
export function searchJourneys(timetable: DateTimetable, request: JourneyRequest): Journey[] {
  const { mode, access, egress } = request;
  const time = (request.time - timetable.epochSeconds) * (mode === 'depart' ? 1 : -1);
  const times = {
    firstStartTime: time + request.firstStartOffset,
    lastStartTime: time + request.lastStartOffset,
    maxEndTime: time + request.maxEndOffset,
  };
  if (mode === 'depart') return searchRange(timetable, { access, egress, ...times });

  const mirroredRequest = { access: egress, egress: access, ...times };
  return searchRange(mirrorTimetable(timetable), mirroredRequest).map((journey) =>
    mirrorJourney(timetable, journey),
  );
}

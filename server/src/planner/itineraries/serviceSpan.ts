import { addDays } from '../../lib/calendar.ts';
import { findMinimum } from '../../lib/collections.ts';
import type { RiderContext } from '../context.ts';
import {
  DAY_SECONDS,
  HOUR_SECONDS,
  MINUTE_SECONDS,
  NEXT_DEPARTURE_HORIZON_SECONDS,
} from '../limits.ts';
import { getDate, getTimeAtHour } from '../timetable/serviceDays.ts';
import { getEndOffset, type Itinerary, type SearchAnchor } from './itinerary.ts';
import { isPractical, searchItineraries } from './searchItineraries.ts';
import type { TripEnds } from './tripEnds.ts';

/** Riders count the hours before this one as part of the previous day. */
const DAY_END_HOUR = 3;
const MAX_NEXT_DEPARTURE_SEARCH_COUNT = 12;

/** Returns the earliest arrival, or for `arrive` the latest departure, from a single instant. */
function findBest(
  context: RiderContext,
  ends: TripEnds,
  anchor: SearchAnchor,
  maxEndOffset: number,
): Itinerary | undefined {
  const window = { ...anchor, firstStartOffset: 0, lastStartOffset: 0, maxEndOffset };
  const itineraries = searchItineraries(context, ends, window);
  return findMinimum(itineraries, (itinerary) => getEndOffset(itinerary, anchor));
}

function getTimeOnNextDate(epochSeconds: number, hour: number, timeZone: string): number {
  return getTimeAtHour(addDays(getDate(epochSeconds, timeZone), 1), hour, timeZone);
}

/** Returns when the first practical trip after `startTime` leaves, if it is within three days. */
export function findNextDepartureTime(context: RiderContext, ends: TripEnds, startTime: number) {
  if (ends.access.length === 0 || ends.egress.length === 0) return undefined;

  const { timeZone, maxJourneySeconds } = context.network;
  const endTime = startTime + NEXT_DEPARTURE_HORIZON_SECONDS;
  let time = startTime;
  for (let count = 0; count < MAX_NEXT_DEPARTURE_SEARCH_COUNT && time <= endTime; count++) {
    const nextDateTime = getTimeOnNextDate(time, 0, timeZone);
    const maxEndOffset = nextDateTime - time + maxJourneySeconds;
    const earliest = findBest(context, ends, { mode: 'depart', time }, maxEndOffset);
    if (!earliest) {
      time = nextDateTime;
      continue;
    }

    // The earliest arrival may include a night at a transfer stop, which a later start avoids.
    const arrival = { mode: 'arrive', time: earliest.arriveTime } as const;
    const latest = findBest(context, ends, arrival, arrival.time - earliest.departTime) ?? earliest;
    if (isPractical(context, ends, latest)) {
      return latest.departTime <= endTime ? latest.departTime : undefined;
    }
    time = latest.departTime + MINUTE_SECONDS;
  }
  return undefined;
}

/** Returns when the last trip leaves on the day that contains `time`. */
export function findLastDepartureTime(context: RiderContext, ends: TripEnds, time: number) {
  const { timeZone } = context.network;
  const dayEndTime = getTimeOnNextDate(time - DAY_END_HOUR * HOUR_SECONDS, DAY_END_HOUR, timeZone);
  // The timetable of the day's own date reaches past its end, and back to its start.
  const timetable = context.getTimetable(dayEndTime - DAY_SECONDS / 2);
  const dayContext = { ...context, getTimetable: () => timetable };
  return findBest(dayContext, ends, { mode: 'arrive', time: dayEndTime }, DAY_SECONDS)?.departTime;
}

import { getOrInsert } from '../lib/collections.ts';
import { findCandidates, hasCandidate } from './itineraries/findCandidates.ts';
import type { Itinerary, SearchAnchor } from './itineraries/itinerary.ts';
import { selectItineraries } from './itineraries/selectItineraries.ts';
import { findLastDepartureTime, findNextDepartureTime } from './itineraries/serviceSpan.ts';
import { findWalkOnly } from './itineraries/walkOnly.ts';
import { MAX_LOT_TRAVEL_SECONDS, MAX_WINDOW_SECONDS } from './limits.ts';
import { listLotLinks, listReturnLinks, type LotContext } from './lots/lotLinks.ts';
import { findInvalidFields, type ResolvedQuery, resolveQuery } from './resolveQuery.ts';
import { describeItineraries } from './steps/describeItineraries.ts';
import { toInstant } from './steps/instants.ts';
import { findFeed, getDate, getTimeAtHour } from './timetable/serviceDays.ts';
import type { TripPlan, TripQuery, TripResult } from './types.ts';

interface Search {
  context: LotContext;
  query: TripQuery;
  ends: ResolvedQuery;
  anchor: SearchAnchor;
  now: number;
  maxEndOffset: number;
}

function createSearch(context: LotContext, query: TripQuery): Search {
  const { mode } = query;
  const now = Math.ceil(query.nowMs / 1000);
  const time = (mode === 'depart' ? Math.ceil : Math.floor)(query.timeMs / 1000);
  const horizonSeconds = MAX_WINDOW_SECONDS + context.network.maxJourneySeconds;
  const maxEndOffset = mode === 'depart' ? horizonSeconds : Math.min(horizonSeconds, time - now);
  const ends = resolveQuery(context, query);
  return { context, query, ends, anchor: { mode, time }, now, maxEndOffset };
}

function findScheduleFault({ context, anchor }: Search): TripPlan['reason'] {
  const { feeds, timeZone } = context.network;
  const date = getDate(anchor.time, timeZone);
  if (findFeed(feeds, date)) return null;
  const hasExpired = feeds.length > 0 && feeds.every((feed) => feed.lastServiceDate < date);
  return hasExpired ? 'scheduleExpired' : 'noSchedule';
}

function findItineraries(search: Search): Itinerary[] {
  const { context, ends, anchor, now, maxEndOffset } = search;
  const candidates = findCandidates(context, ends, anchor, maxEndOffset);
  // A lone walk would hide the fact that the schedule is missing.
  if (candidates.length === 0 && findScheduleFault(search)) return [];

  const walk = ends.walkOnly && findWalkOnly(context.walking, ends.walkOnly, anchor, candidates);
  if (walk && walk.departTime >= now) candidates.push(walk);
  return selectItineraries(candidates, anchor);
}

function hasParkAndRideOption({ context, query, ends, anchor, maxEndOffset }: Search): boolean {
  if (ends.egress.length === 0) return false;
  const access = listLotLinks(context, 'drive', query.from, query.to);
  return hasCandidate(context, { access, egress: ends.egress }, anchor, maxEndOffset);
}

/** A rider who has lots within reach, though none on the way, is inside the service area. */
function isOutsideServiceArea({ context, query, ends }: Search): boolean {
  if (ends.egress.length === 0) return true;
  if (ends.access.length > 0) return false;
  if (query.access === 'walk' || query.lotId || query.returnLotId) return true;
  return (
    context.lotIndex.listReachable(query.access, query.from, MAX_LOT_TRAVEL_SECONDS).length === 0
  );
}

function explainNoOptions(search: Search): TripPlan {
  const { context, query, ends, anchor, now } = search;
  const isOutsideArea = isOutsideServiceArea(search);
  const startTime =
    anchor.mode === 'depart' ? anchor.time : Math.max(anchor.time - MAX_WINDOW_SECONDS, now);
  const nextTime = findNextDepartureTime(context, ends, startTime);
  const isTransitOnly = query.access === 'walk' && !query.lotId && !query.returnLotId;
  return {
    options: [],
    reason: findScheduleFault(search) ?? (isOutsideArea ? 'outsideArea' : 'noService'),
    nextDepartAt: nextTime === undefined ? null : toInstant(nextTime),
    isParkAndRideAvailable: isTransitOnly ? hasParkAndRideOption(search) : undefined,
  };
}

/** Returns, for each itinerary that parks before noon, whether a trip back leaves after noon. */
function listAfternoonReturns({ context, ends }: Search, itineraries: Itinerary[]) {
  const { timeZone } = context.network;
  const lastReturnTimes = new Map<string, number>();
  return itineraries.map(({ legs, arriveTime }) => {
    const parking = legs.find((leg) => leg.mode === 'park');
    const lot = parking?.to.lotId && context.lotIndex.findLot(parking.to.lotId);
    if (!lot) return undefined;

    const noon = getTimeAtHour(getDate(parking.departTime, timeZone), 12, timeZone);
    if (parking.departTime >= noon) return undefined;

    const lastReturnTime = getOrInsert(lastReturnTimes, lot.id, () => {
      const returnEnds = { access: ends.egress, egress: listReturnLinks(context, lot, []) };
      return findLastDepartureTime(context, returnEnds, noon) ?? -Infinity;
    });
    return lastReturnTime >= Math.max(noon, arriveTime);
  });
}

function describeOptions(search: Search, itineraries: Itinerary[]): TripPlan {
  const afternoonReturns = listAfternoonReturns(search, itineraries);
  const options = describeItineraries(search.context, itineraries).map((option) => ({
    ...option,
    hasAfternoonReturn: afternoonReturns[option.index],
  }));
  return { options, reason: null, nextDepartAt: null };
}

export function planTrip(context: LotContext, query: TripQuery): TripResult {
  const invalidFields = findInvalidFields(context, query);
  if (invalidFields) return { invalidFields };

  const search = createSearch(context, query);
  const itineraries = findItineraries(search);
  const plan =
    itineraries.length > 0 ? describeOptions(search, itineraries) : explainNoOptions(search);
  if (query.returnLotId === undefined) return { plan };

  const lastTime = findLastDepartureTime(context, search.ends, search.anchor.time);
  return { plan: { ...plan, lastReturnAt: lastTime === undefined ? null : toInstant(lastTime) } };
}

import type { RiderContext } from '../context.ts';
import {
  MAX_DETOUR_SECONDS,
  MAX_OPTION_COUNT,
  MAX_WINDOW_SECONDS,
  MINUTE_SECONDS,
  WINDOW_SECONDS,
} from '../limits.ts';
import { getEndOffset, getStartOffset, type Itinerary, type SearchAnchor } from './itinerary.ts';
import { isPractical, searchItineraries } from './searchItineraries.ts';
import { hasExcessiveWalk, listWorthwhile, selectItineraries } from './selectItineraries.ts';
import type { EndLink, TripEnds } from './tripEnds.ts';

/** A short walk takes at most this much longer than the walk to the nearest stop. */
const SHORT_WALK_MARGIN_SECONDS = 5 * MINUTE_SECONDS;
const MAX_OTHER_LOT_SEARCH_COUNT = 2;

interface Limits {
  lastStartOffset: number;
  maxEndOffset: number;
}

/** Searches one window after another, until there are enough options and the best is among them. */
function searchWindows(
  context: RiderContext,
  ends: TripEnds,
  anchor: SearchAnchor,
  { lastStartOffset, maxEndOffset }: Limits,
): Itinerary[] {
  const getEnd = (itinerary: Itinerary) => getEndOffset(itinerary, anchor);
  const getStart = (itinerary: Itinerary) => getStartOffset(itinerary, anchor);
  const candidates: Itinerary[] = [];
  let firstStartOffset = 0;
  while (firstStartOffset < lastStartOffset) {
    const windowEnd = Math.min(firstStartOffset + WINDOW_SECONDS, lastStartOffset);
    const window = { ...anchor, firstStartOffset, lastStartOffset: windowEnd, maxEndOffset };
    const found = searchItineraries(context, ends, window);
    const later = found.filter((itinerary) => getStart(itinerary) >= windowEnd);
    candidates.push(
      ...found.filter((item) => getStart(item) < windowEnd && isPractical(context, ends, item)),
    );

    const hasBest = Math.min(...candidates.map(getEnd)) <= Math.min(...later.map(getEnd));
    if (hasBest && listWorthwhile(candidates, anchor).length >= MAX_OPTION_COUNT) break;
    // Any journey that starts between the window and these later ones ends no sooner than they do.
    firstStartOffset = Math.min(...later.map(getStart));
  }
  return candidates;
}

export function hasCandidate(
  context: RiderContext,
  ends: TripEnds,
  anchor: SearchAnchor,
  maxEndOffset: number,
): boolean {
  const limits = { lastStartOffset: MAX_WINDOW_SECONDS, maxEndOffset };
  return searchWindows(context, ends, anchor, limits).length > 0;
}

function keepShortWalks(links: EndLink[]): EndLink[] {
  const maxSeconds = Math.min(...links.map((link) => link.walkSeconds)) + SHORT_WALK_MARGIN_SECONDS;
  return links.filter((link) => link.walkSeconds <= maxSeconds);
}

/** Returns the ends without their long walks, if an option starts or ends with such a walk. */
function findShortWalkEnds(ends: TripEnds, options: Itinerary[]): TripEnds | undefined {
  const shortEnds = { access: keepShortWalks(ends.access), egress: keepShortWalks(ends.egress) };
  const isLongWalk = (leg: Itinerary['legs'][number] | undefined, links: EndLink[]) =>
    leg?.mode === 'walk' && links.every((link) => link.walkSeconds < leg.durationSeconds);
  const hasLongWalk = options.some(
    ({ legs }) =>
      isLongWalk(legs.at(0), shortEnds.access) || isLongWalk(legs.at(-1), shortEnds.egress),
  );
  return hasLongWalk ? shortEnds : undefined;
}

/** Returns the ends without the lots that `candidates` use, if another lot remains. */
function findOtherLotEnds(ends: TripEnds, candidates: Itinerary[]): TripEnds | undefined {
  const usedLotIds = new Set(candidates.map((candidate) => candidate.lotId));
  const access = ends.access.filter(({ lot }) => lot && !usedLotIds.has(lot.id));
  return access.length > 0 ? { ...ends, access } : undefined;
}

/**
 * Returns the transit itineraries from which the options are chosen. The search weighs only times
 * and transfers, so it is repeated with shorter walks and with other lots.
 */
export function findCandidates(
  context: RiderContext,
  ends: TripEnds,
  anchor: SearchAnchor,
  maxEndOffset: number,
): Itinerary[] {
  const limits = { lastStartOffset: MAX_WINDOW_SECONDS, maxEndOffset };
  const candidates = searchWindows(context, ends, anchor, limits);
  const options = selectItineraries(candidates, anchor);
  if (options.length === 0) return [];

  const lastStartOffset = Math.max(...options.map((option) => getStartOffset(option, anchor)));
  const lastEndOffset = Math.max(...options.map((option) => getEndOffset(option, anchor)));
  const alternativeLimits = {
    lastStartOffset: Math.min(lastStartOffset + MAX_DETOUR_SECONDS, MAX_WINDOW_SECONDS),
    maxEndOffset: Math.min(lastEndOffset + MAX_DETOUR_SECONDS, maxEndOffset),
  };
  function searchAlternative(otherEnds: TripEnds | undefined): Itinerary[] {
    return otherEnds ? searchWindows(context, otherEnds, anchor, alternativeLimits) : [];
  }

  for (let searchCount = 0; searchCount < MAX_OTHER_LOT_SEARCH_COUNT; searchCount++) {
    candidates.push(...searchAlternative(findOtherLotEnds(ends, candidates)));
  }
  const shortWalkEnds = findShortWalkEnds(ends, [
    ...options,
    ...candidates.filter(hasExcessiveWalk),
  ]);
  return [...candidates, ...searchAlternative(shortWalkEnds)];
}

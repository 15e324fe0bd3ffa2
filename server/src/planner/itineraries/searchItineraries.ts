import type { RiderContext } from '../context.ts';
import { MAX_TRANSFER_WAIT_SECONDS } from '../limits.ts';
import { isClosedAt } from '../lots/closures.ts';
import { type JourneyRequest, searchJourneys } from '../raptor/searchJourneys.ts';
import { buildLegs } from './buildLegs.ts';
import { createTransitItinerary, getArriveTime, type Itinerary } from './itinerary.ts';
import { replaceShortRides } from './replaceShortRides.ts';
import { indexQuickestLinks, type TripEnds } from './tripEnds.ts';

export type SearchWindow = Omit<JourneyRequest, 'access' | 'egress'>;

/** Runs one range search. A lot counts as closed by its state at the window's `time`. */
export function searchItineraries(
  context: RiderContext,
  ends: TripEnds,
  window: SearchWindow,
): Itinerary[] {
  const { nodes, timeZone } = context.network;
  const timetable = context.getTimetable(window.time);
  const accessLinks = indexQuickestLinks(
    ends.access.filter(({ lot }) => !lot || !isClosedAt(lot, window.time, timeZone)),
  );
  const egressLinks = indexQuickestLinks(ends.egress);
  const journeys = searchJourneys(timetable, {
    ...window,
    access: [...accessLinks.values()],
    egress: [...egressLinks.values()],
  });
  return journeys
    .map((journey) => buildLegs({ nodes, timetable, accessLinks, egressLinks }, journey))
    .map((legs) => replaceShortRides(context, createTransitItinerary(legs)));
}

/** False if the rider would wait for hours on the way, or would park on a date of a closure. */
export function isPractical(context: RiderContext, ends: TripEnds, { legs }: Itinerary): boolean {
  return legs.every((leg, index) => {
    if (leg.mode === 'park') {
      const lot = ends.access.find((link) => link.lot?.id === leg.to.lotId)?.lot;
      return !lot || !isClosedAt(lot, leg.departTime, context.network.timeZone);
    }
    const waitSeconds = index === 0 ? 0 : leg.departTime - getArriveTime(legs[index - 1]);
    return waitSeconds <= MAX_TRANSFER_WAIT_SECONDS;
  });
}

import type { Stop } from '../../gtfs/feed.ts';
import type { Ride } from '../raptor/journey.ts';
import type { DateTimetable } from '../timetable/timetable.ts';
import type { PlannerLot, StepPoint, TripQuery } from '../types.ts';

export interface StreetLeg {
  mode: 'walk' | 'bike' | 'drive' | 'park';
  from: StepPoint;
  to: StepPoint;
  durationSeconds: number;
}

export interface RideLeg extends Ride {
  mode: 'ride';
  from: StepPoint;
  to: StepPoint;
  durationSeconds: number;
  departTime: number;
  timetable: DateTimetable;
}

export type Leg = StreetLeg | RideLeg;
export type TimedLeg = Leg & { departTime: number };

/** A door-to-door trip. Times are in epoch seconds. */
export interface Itinerary {
  legs: TimedLeg[];
  departTime: number;
  arriveTime: number;
  boardingCount: number;
  walkSeconds: number;
  /** Where the rider parks, if anywhere. */
  lotId?: string;
}

/** The instant of a query in epoch seconds, and the direction in which the search leaves it. */
export interface SearchAnchor {
  mode: TripQuery['mode'];
  time: number;
}

export function toStopPoint({ name, lat, lng, id }: Stop): StepPoint {
  return { name, lat, lng, stopId: id };
}

export function toLotPoint({ name, lat, lng, id }: PlannerLot): StepPoint {
  return { name, lat, lng, lotId: id };
}

/** Returns no leg for a zero duration, which means that `from` and `to` are the same place. */
export function listStreetLegs(
  mode: StreetLeg['mode'],
  from: StepPoint,
  to: StepPoint,
  durationSeconds: number,
): StreetLeg[] {
  return durationSeconds === 0 ? [] : [{ mode, from, to, durationSeconds }];
}

export function isRide(leg: Leg): leg is RideLeg {
  return leg.mode === 'ride';
}

export function sumDurations(legs: Leg[]): number {
  return legs.reduce((sum, leg) => sum + leg.durationSeconds, 0);
}

export function getArriveTime(leg: TimedLeg): number {
  return leg.departTime + leg.durationSeconds;
}

/** Starts each street leg when the previous leg ends, and the first leg at `departTime`. */
export function createItinerary(legs: Leg[], departTime: number): Itinerary {
  let time = departTime;
  const timedLegs = legs.map((leg) => {
    const timedLeg = isRide(leg) ? leg : { ...leg, departTime: time };
    time = getArriveTime(timedLeg);
    return timedLeg;
  });
  return {
    legs: timedLegs,
    departTime,
    arriveTime: time,
    boardingCount: legs.filter((leg) => isRide(leg) && !leg.isInSeat).length,
    walkSeconds: sumDurations(legs.filter((leg) => leg.mode === 'walk')),
    lotId: legs.find((leg) => leg.mode === 'park')?.to.lotId,
  };
}

/** Leaves the origin as late as the first ride allows. `legs` include a ride. */
export function createTransitItinerary(legs: Leg[]): Itinerary {
  const [firstRide] = legs.filter(isRide);
  const accessSeconds = sumDurations(legs.slice(0, legs.indexOf(firstRide)));
  return createItinerary(legs, firstRide.departTime - accessSeconds);
}

/** Returns the seconds from the anchor to the itinerary's nearer end. */
export function getStartOffset(itinerary: Itinerary, { mode, time }: SearchAnchor): number {
  return mode === 'depart' ? itinerary.departTime - time : time - itinerary.arriveTime;
}

/** Returns the seconds from the anchor to the itinerary's farther end, which a search minimizes. */
export function getEndOffset(itinerary: Itinerary, { mode, time }: SearchAnchor): number {
  return mode === 'depart' ? itinerary.arriveTime - time : time - itinerary.departTime;
}

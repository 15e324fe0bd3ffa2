import polylineCodec from '@googlemaps/polyline-codec';

import { type Coordinate, getDistanceMeters } from '../../lib/coordinate.ts';
import { getOrInsert } from '../../lib/collections.ts';
import type { RiderContext } from '../context.ts';
import {
  getArriveTime,
  isRide,
  type Itinerary,
  type RideLeg,
  type StreetLeg,
} from '../itineraries/itinerary.ts';
import { MINUTE_SECONDS } from '../limits.ts';
import { getArrivalTime, getLine } from '../timetable/timetable.ts';
import type { RouteOption, RouteStep, TransitDetails } from '../types.ts';
import { toInstant } from './instants.ts';
import { getRideInstruction, getStreetInstruction } from './instructions.ts';
import { getRideLine } from './rideLine.ts';

type StepContent = Pick<
  RouteStep,
  'instruction' | 'mode' | 'distanceMeters' | 'estimated' | 'transit'
> & { coordinates: Coordinate[] };

function toMinutes(seconds: number): number {
  return Math.max(Math.round(seconds / MINUTE_SECONDS), 1);
}

function getLengthMeters(coordinates: Coordinate[]): number {
  let meters = 0;
  for (let index = 1; index < coordinates.length; index++) {
    meters += getDistanceMeters(coordinates[index - 1], coordinates[index]);
  }
  return meters;
}

function describeRide({ network }: RiderContext, ride: RideLeg): StepContent {
  const { timetable, run } = ride;
  const line = getLine(timetable, run);
  const { feed, trip } = timetable.runTrips[run];
  const route = feed.routes[trip.routeIndex];
  const headwaySeconds = timetable.runHeadways[run];

  const stops: TransitDetails['stops'] = [];
  for (let position = ride.boardPosition + 1; position < ride.alightPosition; position++) {
    const { name, lat, lng } = network.nodes[line.nodes[position]].stop;
    const arrivalTime = timetable.epochSeconds + getArrivalTime(timetable, line, run, position);
    stops.push({ name, lat, lng, arriveAt: toInstant(arrivalTime) });
  }
  const transit = {
    tripId: trip.id,
    routeName: route.name,
    routeColor: route.color,
    headsign: trip.headsign,
    stops,
    isInSeatTransfer: ride.isInSeat,
    headwayMinutes: headwaySeconds === 0 ? undefined : toMinutes(headwaySeconds),
  };
  const coordinates = getRideLine(network.nodes, ride);
  return {
    instruction: getRideInstruction(route.mode, transit, ride.to),
    mode: route.mode,
    distanceMeters: Math.round(getLengthMeters(coordinates)),
    estimated: false,
    transit,
    coordinates,
  };
}

function describeStreetLeg({ streetRouter, walking }: RiderContext, leg: StreetLeg): StepContent {
  const { mode, from, to, durationSeconds } = leg;
  const instruction = getStreetInstruction(leg);
  if (mode === 'park') {
    return { instruction, mode, distanceMeters: 0, estimated: false, coordinates: [to] };
  }

  const profile = mode === 'walk' ? walking.profile : mode;
  const path = streetRouter.findPath(profile, from, to, durationSeconds + MINUTE_SECONDS);
  if (!path) {
    throw new Error(`The street router has no ${profile} path for a ${durationSeconds} s leg.`);
  }
  const { distanceMeters, estimated, coordinates } = path;
  return { instruction, mode, distanceMeters: Math.round(distanceMeters), estimated, coordinates };
}

export function describeItineraries(
  context: RiderContext,
  itineraries: Itinerary[],
): RouteOption[] {
  // Options often share a street leg, and each costs a path search.
  const streetContents = new Map<string, StepContent>();
  function getStreetContent(leg: StreetLeg): StepContent {
    const key = JSON.stringify([leg.mode, leg.from, leg.to]);
    return getOrInsert(streetContents, key, () => describeStreetLeg(context, leg));
  }

  return itineraries.map(({ legs, departTime, arriveTime, boardingCount }, index) => {
    const contents = legs.map((leg) =>
      isRide(leg) ? describeRide(context, leg) : getStreetContent(leg),
    );
    const steps = legs.map((leg, legIndex): RouteStep => {
      const { coordinates, ...content } = contents[legIndex];
      return {
        ...content,
        durationMin: toMinutes(leg.durationSeconds),
        departAt: toInstant(leg.departTime),
        arriveAt: toInstant(getArriveTime(leg)),
        polyline: polylineCodec.encode(coordinates),
        from: leg.from,
        to: leg.to,
      };
    });
    return {
      index,
      durationMin: toMinutes(arriveTime - departTime),
      departAt: toInstant(departTime),
      arriveAt: toInstant(arriveTime),
      transfers: Math.max(boardingCount - 1, 0),
      modes: [...new Set(steps.map((step) => step.mode))],
      polyline: polylineCodec.encode(contents.flatMap((content) => content.coordinates)),
      steps,
    };
  });
}

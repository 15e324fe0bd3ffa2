import type { StopNode } from '../network/nodes.ts';
import { getAlightNode, getBoardNode, type Journey, type Ride } from '../raptor/journey.ts';
import {
  type DateTimetable,
  getArrivalTime,
  getDepartureTime,
  getLine,
} from '../timetable/timetable.ts';
import { chooseAccess, chooseEgress, chooseTransfer } from './chooseStops.ts';
import { type Leg, listStreetLegs, type RideLeg, toStopPoint } from './itinerary.ts';
import type { EndLink } from './tripEnds.ts';

export interface LegSources {
  nodes: StopNode[];
  timetable: DateTimetable;
  accessLinks: Map<number, EndLink>;
  egressLinks: Map<number, EndLink>;
}

function buildRideLeg({ nodes, timetable }: LegSources, ride: Ride): RideLeg {
  const { run, boardPosition, alightPosition, isInSeat } = ride;
  const line = getLine(timetable, run);
  const departureTime = getDepartureTime(timetable, line, run, boardPosition);
  return {
    mode: 'ride',
    from: toStopPoint(nodes[getBoardNode(timetable, ride)].stop),
    to: toStopPoint(nodes[getAlightNode(timetable, ride)].stop),
    durationSeconds: getArrivalTime(timetable, line, run, alightPosition) - departureTime,
    departTime: timetable.epochSeconds + departureTime,
    timetable,
    run,
    boardPosition,
    alightPosition,
    isInSeat,
  };
}

/** Returns the legs from door to door. */
export function buildLegs(sources: LegSources, journey: Journey): Leg[] {
  const { timetable } = sources;
  const rides = journey.map((ride) => ({ ...ride }));
  const access = chooseAccess(timetable, rides[0], sources.accessLinks);
  const egress = chooseEgress(timetable, rides[rides.length - 1], sources.egressLinks);
  const walkDurations = rides.map((ride, index) => {
    if (index === 0) return access.walkSeconds;
    return ride.isInSeat ? 0 : chooseTransfer(timetable, rides[index - 1], ride);
  });

  const legs: Leg[] = [...access.vehicleLegs];
  let point = access.walkPoint;
  rides.forEach((ride, index) => {
    const rideLeg = buildRideLeg(sources, ride);
    legs.push(...listStreetLegs('walk', point, rideLeg.from, walkDurations[index]), rideLeg);
    point = rideLeg.to;
  });
  legs.push(...listStreetLegs('walk', point, egress.walkPoint, egress.walkSeconds));
  return [...legs, ...egress.vehicleLegs];
}

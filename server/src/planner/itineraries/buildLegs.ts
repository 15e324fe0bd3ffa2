import type { StopNode } from '../network/nodes.ts';
import { getAlightNode, getBoardNode, type Journey, type Ride } from '../raptor/journey.ts';
import {
  type DateTimetable,
  getArrivalTime,
  getDepartureTime,
  getLine,
} from '../timetable/timetable.ts';
import { chooseAccess, chooseEgress } from './chooseEnds.ts';
import { chooseTransfer } from './chooseTransfer.ts';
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

/** Returns copies of the rides, in one group for each vehicle that the rider boards. */
function groupByBoarding(journey: Journey): Ride[][] {
  const boardings: Ride[][] = [];
  for (const ride of journey) {
    if (!ride.isInSeat) boardings.push([]);
    boardings[boardings.length - 1].push({ ...ride });
  }
  return boardings;
}

/** Returns the legs from door to door. */
export function buildLegs(sources: LegSources, journey: Journey): Leg[] {
  const { timetable } = sources;
  const boardings = groupByBoarding(journey);
  const access = chooseAccess(timetable, boardings[0][0], sources.accessLinks);
  const egress = chooseEgress(timetable, boardings.flat().at(-1)!, sources.egressLinks);
  const walkDurations = boardings.map((rides, index) =>
    index === 0 ? access.walkSeconds : chooseTransfer(timetable, boardings[index - 1], rides),
  );

  const legs: Leg[] = [...access.vehicleLegs];
  let point = access.walkPoint;
  boardings.forEach((rides, index) => {
    const rideLegs = rides.map((ride) => buildRideLeg(sources, ride));
    legs.push(
      ...listStreetLegs('walk', point, rideLegs[0].from, walkDurations[index]),
      ...rideLegs,
    );
    point = rideLegs[rideLegs.length - 1].to;
  });
  legs.push(...listStreetLegs('walk', point, egress.walkPoint, egress.walkSeconds));
  return [...legs, ...egress.vehicleLegs];
}

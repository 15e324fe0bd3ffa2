import { canAlight, canBoard } from '../network/patterns.ts';
import type { Ride } from '../raptor/journey.ts';
import {
  getArrivalTime,
  getDepartureTime,
  getLine,
  type Timetable,
} from '../timetable/timetable.ts';

/** The seconds of walking that a second less on board is worth at a transfer. */
const RIDE_WEIGHT = 0.2;
/** The seconds of walking that one "Stay on board" step less is worth. */
const IN_SEAT_COST = 120;

interface Visit {
  ride: Ride;
  position: number;
  time: number;
  /** The in-seat transfers that remain on this vehicle if the rider transfers here. */
  inSeatCount: number;
}

function listAlightings(timetable: Timetable, rides: Ride[]): (Visit & { node: number })[] {
  return rides.flatMap((ride, inSeatCount) => {
    const line = getLine(timetable, ride.run);
    const visits = [];
    for (let position = ride.boardPosition + 1; position < line.nodes.length; position++) {
      if (canAlight(line, position)) {
        const time = getArrivalTime(timetable, line, ride.run, position);
        visits.push({ ride, position, time, inSeatCount, node: line.nodes[position] });
      }
    }
    return visits;
  });
}

/** Maps each node to the vehicle's last visit, which is the easiest to catch. */
function indexBoardings(timetable: Timetable, rides: Ride[]): Map<number, Visit> {
  const visits = new Map<number, Visit>();
  rides.forEach((ride, index) => {
    const line = getLine(timetable, ride.run);
    const inSeatCount = rides.length - 1 - index;
    for (let position = 0; position < ride.alightPosition; position++) {
      if (canBoard(line, position)) {
        const time = getDepartureTime(timetable, line, ride.run, position);
        visits.set(line.nodes[position], { ride, position, time, inSeatCount });
      }
    }
  });
  return visits;
}

function findBestTransfer(timetable: Timetable, fromRides: Ride[], toRides: Ride[]) {
  const { offsets, nodes, durations, walkSeconds } = timetable.transfers;
  const boardings = indexBoardings(timetable, toRides);
  let best: { from: Visit; to: Visit; walkSeconds: number; cost: number } | undefined;
  for (const from of listAlightings(timetable, fromRides)) {
    for (let index = offsets[from.node]; index < offsets[from.node + 1]; index++) {
      const to = boardings.get(nodes[index]);
      if (!to || to.time - from.time < durations[index]) continue;

      const inSeatCost = IN_SEAT_COST * (from.inSeatCount + to.inSeatCount);
      const cost = walkSeconds[index] + inSeatCost - RIDE_WEIGHT * (to.time - from.time);
      if (!best || cost < best.cost) best = { from, to, walkSeconds: walkSeconds[index], cost };
    }
  }
  return best;
}

/**
 * The search takes the first stops that connect two vehicles. This function shortens or extends the
 * rides on both, in place, to the stops that a rider would choose, and returns the walk's seconds.
 */
export function chooseTransfer(timetable: Timetable, fromRides: Ride[], toRides: Ride[]): number {
  const transfer = findBestTransfer(timetable, fromRides, toRides);
  if (!transfer) throw new Error('The search connected two runs that have no transfer.');

  const { from, to, walkSeconds } = transfer;
  fromRides.splice(fromRides.indexOf(from.ride) + 1);
  toRides.splice(0, toRides.indexOf(to.ride));
  from.ride.alightPosition = from.position;
  to.ride.boardPosition = to.position;
  to.ride.isInSeat = false;
  return walkSeconds;
}

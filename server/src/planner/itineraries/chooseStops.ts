import { canAlight, canBoard } from '../network/patterns.ts';
import type { Ride } from '../raptor/journey.ts';
import {
  getArrivalTime,
  getDepartureTime,
  getLine,
  type Timetable,
} from '../timetable/timetable.ts';
import type { EndLink } from './tripEnds.ts';

// The search chooses runs, and takes the first stops that connect them. These functions keep the
// runs, and move the stops at which the rider boards and alights to those that a rider would choose.

/** The seconds of walking that a second less on board is worth at a transfer. */
const RIDE_WEIGHT = 0.2;

interface EndChoice {
  position: number;
  link: EndLink;
  /** The departure from the origin, negated, or the arrival at the destination. */
  timeCost: number;
}

/** Among the choices that cost no time against `position`, prefers less time and less walking. */
function chooseEnd(choices: EndChoice[], position: number): EndChoice {
  const [original] = choices.filter((choice) => choice.position === position);
  const getCost = (choice: EndChoice) => choice.timeCost + choice.link.walkSeconds;
  return choices
    .filter((choice) => choice.timeCost <= original.timeCost)
    .reduce((best, choice) => (getCost(choice) < getCost(best) ? choice : best));
}

/** Moves `ride.boardPosition`, and returns the link that leads to it. */
export function chooseAccess(timetable: Timetable, ride: Ride, links: Map<number, EndLink>) {
  const line = getLine(timetable, ride.run);
  const choices: EndChoice[] = [];
  for (let position = 0; position < ride.alightPosition; position++) {
    const link = links.get(line.nodes[position]);
    if (link && canBoard(line, position)) {
      const departureTime = getDepartureTime(timetable, line, ride.run, position);
      choices.push({ position, link, timeCost: link.durationSeconds - departureTime });
    }
  }
  const choice = chooseEnd(choices, ride.boardPosition);
  ride.boardPosition = choice.position;
  return choice.link;
}

/** Moves `ride.alightPosition`, and returns the link that leads from it. */
export function chooseEgress(timetable: Timetable, ride: Ride, links: Map<number, EndLink>) {
  const line = getLine(timetable, ride.run);
  const choices: EndChoice[] = [];
  for (let position = ride.boardPosition + 1; position < line.nodes.length; position++) {
    const link = links.get(line.nodes[position]);
    if (link && canAlight(line, position)) {
      const arrivalTime = getArrivalTime(timetable, line, ride.run, position);
      choices.push({ position, link, timeCost: arrivalTime + link.durationSeconds });
    }
  }
  const choice = chooseEnd(choices, ride.alightPosition);
  ride.alightPosition = choice.position;
  return choice.link;
}

/** Moves `from.alightPosition` and `to.boardPosition`, and returns the seconds of the walk. */
export function chooseTransfer(timetable: Timetable, from: Ride, to: Ride): number {
  const { offsets, nodes, durations, walkSeconds } = timetable.transfers;
  const fromLine = getLine(timetable, from.run);
  const toLine = getLine(timetable, to.run);
  // A loop visits a node twice. The later visit replaces the earlier, and is easier to catch.
  const boardPositions = new Map<number, number>();
  for (let position = 0; position < to.alightPosition; position++) {
    if (canBoard(toLine, position)) boardPositions.set(toLine.nodes[position], position);
  }

  let best = { cost: Infinity, walkSeconds: 0 };
  for (let position = from.boardPosition + 1; position < fromLine.nodes.length; position++) {
    if (!canAlight(fromLine, position)) continue;
    const node = fromLine.nodes[position];
    const arrivalTime = getArrivalTime(timetable, fromLine, from.run, position);

    for (let index = offsets[node]; index < offsets[node + 1]; index++) {
      const boardPosition = boardPositions.get(nodes[index]);
      if (boardPosition === undefined) continue;

      const gapSeconds = getDepartureTime(timetable, toLine, to.run, boardPosition) - arrivalTime;
      const cost = walkSeconds[index] - RIDE_WEIGHT * gapSeconds;
      if (gapSeconds >= durations[index] && cost < best.cost) {
        best = { cost, walkSeconds: walkSeconds[index] };
        from.alightPosition = position;
        to.boardPosition = boardPosition;
      }
    }
  }
  return best.walkSeconds;
}

import { canAlight, canBoard } from '../network/patterns.ts';
import type { Ride } from '../raptor/journey.ts';
import {
  getArrivalTime,
  getDepartureTime,
  getLine,
  type Timetable,
} from '../timetable/timetable.ts';
import type { EndLink } from './tripEnds.ts';

// The search takes the first stop that connects to a run. These functions keep the run, and move
// the trip's first and last stop to those that a rider would choose.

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

import { getLine, type Timetable } from '../timetable/timetable.ts';
import { type Round, type SearchState, STAYED_ON_BOARD } from './searchState.ts';

export interface Ride {
  run: number;
  boardPosition: number;
  alightPosition: number;
  /** The rider stays on board from the previous ride. */
  isInSeat: boolean;
}

/** At least one ride, in travel order. */
export type Journey = Ride[];

export function getBoardNode(timetable: Timetable, ride: Ride): number {
  return getLine(timetable, ride.run).nodes[ride.boardPosition];
}

export function getAlightNode(timetable: Timetable, ride: Ride): number {
  return getLine(timetable, ride.run).nodes[ride.alightPosition];
}

/** Returns the rides from the boarding in `round` to the arrival at `node`. */
function traceRound(state: SearchState, round: Round, node: number): Ride[] {
  const rides: Ride[] = [];
  let run = round.runs[node];
  let boardPosition = round.boardPositions[node];
  let alightPosition = round.alightPositions[node];
  while (boardPosition === STAYED_ON_BOARD) {
    rides.unshift({ run, boardPosition: 0, alightPosition, isInSeat: true });
    boardPosition = state.seatedSourcePositions[run];
    run = state.seatedSourceRuns[run];
    alightPosition = getLine(state.timetable, run).nodes.length - 1;
  }
  return [{ run, boardPosition, alightPosition, isInSeat: false }, ...rides];
}

/** Returns the journey that the current iteration found in `lastRound`. */
export function traceJourney(state: SearchState, lastRound: Round): Journey {
  const journey: Journey = [];
  let node = lastRound.endNode;
  for (const round of state.rounds.slice(0, lastRound.rideCount).reverse()) {
    journey.unshift(...traceRound(state, round, node));
    node = round.readySources[getBoardNode(state.timetable, journey[0])];
  }
  return journey;
}

import { MAX_TRANSFER_COUNT } from '../limits.ts';
import type { Timetable } from '../timetable/timetable.ts';
import { IndexSet } from './IndexSet.ts';

const MAX_RIDE_COUNT = MAX_TRANSFER_COUNT + 1;
/** Later than every time, and small enough that the sum of two fits in 31 bits. */
export const UNREACHED = 2 ** 29;
export const NONE = -1;
/** The board position of a rider who stayed on board from the previous run. */
export const STAYED_ON_BOARD = -1;

/** The best times with at most `rideCount` rides, and how each was reached. Indexed by node. */
export interface Round {
  rideCount: number;
  /** When the rider can board the ride. */
  readyTimes: Int32Array;
  /** The node at which the previous ride ended. */
  readySources: Int32Array;
  /** Indexed by boarding: a later ready time catches no run that the round has not yet ridden. */
  usefulReadyTimes: Int32Array;
  /** When the rider alights from the ride. */
  arrivalTimes: Int32Array;
  runs: Int32Array;
  boardPositions: Int32Array;
  alightPositions: Int32Array;
  /** A lower bound of the time to the destination, from the ride or from the wait to board it. */
  remainingOnBoardSeconds: Int32Array;
  /** A lower bound of the time to the destination after the rider alights from the ride. */
  remainingAlightedSeconds: Int32Array;
  /** Only an arrival at the destination before this time is an improvement. */
  endTimeLimit: number;
  /** The last node of the journey that the current iteration found, or `NONE`. */
  endNode: number;
}

/** The mutable memory of a search. Searches are synchronous, so each timetable needs only one. */
export interface SearchState {
  timetable: Timetable;
  rounds: Round[];
  /** Indexed by node; `UNREACHED` if the node does not lead to the destination. */
  egressSeconds: Int32Array;
  /** The egress links from which the rounds' lower bounds were computed. */
  boundedLinks: Set<object>;
  readyNodes: IndexSet;
  arrivedNodes: IndexSet;
  queuedLines: IndexSet;
  /** Indexed by line: the first and last positions at which a ready node boards it. */
  firstPositions: Int32Array;
  lastPositions: Int32Array;
  /** Indexed by run: the fewest rides with which a rider stayed on board onto it, and from where. */
  seatedRideCounts: Uint8Array;
  seatedSourceRuns: Int32Array;
  seatedSourcePositions: Int32Array;
}

export function createSearchState(timetable: Timetable): SearchState {
  const { nodeCount, lines } = timetable;
  const runCount = timetable.runStartTimes.length;
  return {
    timetable,
    rounds: Array.from({ length: MAX_RIDE_COUNT }, (_, index) => ({
      rideCount: index + 1,
      readyTimes: new Int32Array(nodeCount),
      readySources: new Int32Array(nodeCount),
      usefulReadyTimes: new Int32Array(timetable.boardings.positions.length),
      arrivalTimes: new Int32Array(nodeCount),
      runs: new Int32Array(nodeCount),
      boardPositions: new Int32Array(nodeCount),
      alightPositions: new Int32Array(nodeCount),
      remainingOnBoardSeconds: new Int32Array(nodeCount),
      remainingAlightedSeconds: new Int32Array(nodeCount),
      endTimeLimit: UNREACHED,
      endNode: NONE,
    })),
    egressSeconds: new Int32Array(nodeCount),
    boundedLinks: new Set(),
    readyNodes: new IndexSet(nodeCount),
    arrivedNodes: new IndexSet(nodeCount),
    queuedLines: new IndexSet(lines.length),
    firstPositions: new Int32Array(lines.length),
    lastPositions: new Int32Array(lines.length),
    seatedRideCounts: new Uint8Array(runCount),
    seatedSourceRuns: new Int32Array(runCount),
    seatedSourcePositions: new Int32Array(runCount),
  };
}

export function resetSearchState(state: SearchState, maxEndTime: number): void {
  for (const round of state.rounds) {
    round.readyTimes.fill(UNREACHED);
    round.usefulReadyTimes.fill(UNREACHED);
    round.arrivalTimes.fill(UNREACHED);
    round.endTimeLimit = Math.min(maxEndTime + 1, UNREACHED);
    round.endNode = NONE;
  }
  state.egressSeconds.fill(UNREACHED);
  state.seatedRideCounts.fill(MAX_RIDE_COUNT + 1);
}

/** True if a rider on the round's ride at `node` at `time` cannot improve on its best journey. */
export function isTooLate(round: Round, node: number, time: number): boolean {
  return time + round.remainingOnBoardSeconds[node] >= round.endTimeLimit;
}

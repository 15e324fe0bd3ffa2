import { memoize } from '../../lib/collections.ts';
import {
  getArrivalTime,
  getDepartureTime,
  getLine,
  type Line,
  type Timetable,
} from '../timetable/timetable.ts';
import { type Round, type SearchState, UNREACHED } from './searchState.ts';

/** A line without its schedule. */
interface QuickestLine {
  nodes: Int32Array;
  /** Indexed by position: the least time of any run to the next position, or 0 at the last. */
  hopSeconds: Int32Array;
  /** The first nodes of the runs onto which a rider may stay on board. */
  continuationNodes: number[];
}

function toQuickestLine(timetable: Timetable, line: Line): QuickestLine {
  const lastPosition = line.nodes.length - 1;
  const hopSeconds = new Int32Array(line.nodes.length).fill(UNREACHED, 0, lastPosition);
  const continuationNodes = new Set<number>();
  for (let run = line.firstRun; run < line.endRun; run++) {
    for (let position = 0; position < lastPosition; position++) {
      const departureTime = getDepartureTime(timetable, line, run, position);
      const arrivalTime = getArrivalTime(timetable, line, run, position + 1);
      hopSeconds[position] = Math.min(hopSeconds[position], arrivalTime - departureTime);
    }
    for (const nextRun of timetable.runContinuations[run] ?? []) {
      continuationNodes.add(getLine(timetable, nextRun).nodes[0]);
    }
  }
  return { nodes: line.nodes, hopSeconds, continuationNodes: [...continuationNodes] };
}

const getQuickestLines = memoize((timetable: Timetable) =>
  timetable.lines.map((line) => toQuickestLine(timetable, line)),
);

/** Lowers the on-board bounds of the line's nodes, and returns true if one of them changed. */
function relaxLine(round: Round, { nodes, hopSeconds, continuationNodes }: QuickestLine): boolean {
  const { remainingOnBoardSeconds, remainingAlightedSeconds } = round;
  let seconds = UNREACHED;
  for (const node of continuationNodes) {
    seconds = Math.min(seconds, remainingOnBoardSeconds[node]);
  }

  let hasChanged = false;
  for (let position = nodes.length - 1; position >= 0; position--) {
    const node = nodes[position];
    seconds = Math.min(seconds + hopSeconds[position], remainingAlightedSeconds[node]);
    if (seconds < remainingOnBoardSeconds[node]) {
      remainingOnBoardSeconds[node] = seconds;
      hasChanged = true;
    }
  }
  return hasChanged;
}

function computeOnBoardBounds(timetable: Timetable, round: Round): void {
  const lines = getQuickestLines(timetable);
  round.remainingOnBoardSeconds.fill(UNREACHED);
  for (const line of lines) relaxLine(round, line);

  // A rider may stay on board through several lines, whose bounds then depend on each other.
  const continuingLines = lines.filter((line) => line.continuationNodes.length > 0);
  let hasChanged = true;
  while (hasChanged) {
    hasChanged = false;
    for (const line of continuingLines) {
      if (relaxLine(round, line)) hasChanged = true;
    }
  }
}

/** Lowers the bounds after alighting in `round` by the transfers to the ride of `nextRound`. */
function relaxAlightedBounds(timetable: Timetable, round: Round, nextRound: Round): void {
  const { offsets, nodes, durations } = timetable.transfers;
  const { remainingAlightedSeconds } = round;
  const { remainingOnBoardSeconds } = nextRound;
  for (let node = 0; node < timetable.nodeCount; node++) {
    let seconds = remainingAlightedSeconds[node];
    for (let index = offsets[node], end = offsets[node + 1]; index < end; index++) {
      seconds = Math.min(seconds, durations[index] + remainingOnBoardSeconds[nodes[index]]);
    }
    remainingAlightedSeconds[node] = seconds;
  }
}

/**
 * Sets each round's lower bounds to the least times to the destination without waiting, and with
 * no more rides than the later rounds allow. This is RAPTOR from the last round to the first.
 */
export function computeLowerBounds({ timetable, rounds, egressSeconds }: SearchState): void {
  for (const round of rounds.toReversed()) {
    round.remainingAlightedSeconds.set(egressSeconds);
    const nextRound = rounds.at(round.rideCount);
    if (nextRound) relaxAlightedBounds(timetable, round, nextRound);
    computeOnBoardBounds(timetable, round);
  }
}

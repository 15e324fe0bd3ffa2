import { canAlight, canBoard } from '../network/patterns.ts';
import {
  findEarliestRun,
  getArrivalTime,
  getDepartureTime,
  getLine,
  type Line,
} from '../timetable/timetable.ts';
import {
  isTooLate,
  type Round,
  type SearchState,
  STAYED_ON_BOARD,
  UNREACHED,
} from './searchState.ts';

function queueLines(state: SearchState, round: Round): void {
  const { readyNodes, queuedLines, firstPositions, lastPositions } = state;
  const { offsets, lineIndexes, positions } = state.timetable.boardings;
  for (let rank = 0; rank < readyNodes.size; rank++) {
    const node = readyNodes.values[rank];
    const readyTime = round.readyTimes[node];
    for (let index = offsets[node], end = offsets[node + 1]; index < end; index++) {
      if (readyTime > round.usefulReadyTimes[index]) continue;

      const lineIndex = lineIndexes[index];
      const position = positions[index];
      if (!queuedLines.has(lineIndex)) {
        queuedLines.add(lineIndex);
        firstPositions[lineIndex] = position;
        lastPositions[lineIndex] = position;
      } else if (position < firstPositions[lineIndex]) {
        firstPositions[lineIndex] = position;
      } else if (position > lastPositions[lineIndex]) {
        lastPositions[lineIndex] = position;
      }
    }
  }
}

/** Records the arrivals of `run` at the positions from `firstPosition` to `lastPosition`. */
function rideRun(
  state: SearchState,
  round: Round,
  line: Line,
  run: number,
  boardPosition: number,
  lastPosition: number,
): void {
  const { timetable, egressSeconds } = state;
  const { arrivalTimes } = round;
  for (let position = boardPosition + 1; position <= lastPosition; position++) {
    const node = line.nodes[position];
    const time = getArrivalTime(timetable, line, run, position);
    if (isTooLate(round, node, time)) return;
    if (time >= arrivalTimes[node] || !canAlight(line, position)) continue;

    arrivalTimes[node] = time;
    round.runs[node] = run;
    round.boardPositions[node] = boardPosition;
    round.alightPositions[node] = position;
    state.arrivedNodes.add(node);
    if (time + egressSeconds[node] < round.endTimeLimit) {
      round.endTimeLimit = time + egressSeconds[node];
      round.endNode = node;
    }
  }
}

/** Rides every run onto which a rider can stay on board from `run`, within the same round. */
function rideContinuations(state: SearchState, round: Round, run: number, boardPosition: number) {
  const { timetable, seatedRideCounts } = state;
  const nextRuns = timetable.runContinuations[run];
  if (!nextRuns) return;

  for (const nextRun of nextRuns) {
    const line = getLine(timetable, nextRun);
    if (seatedRideCounts[nextRun] <= round.rideCount) continue;
    if (isTooLate(round, line.nodes[1], getArrivalTime(timetable, line, nextRun, 1))) continue;

    seatedRideCounts[nextRun] = round.rideCount;
    state.seatedSourceRuns[nextRun] = run;
    state.seatedSourcePositions[nextRun] = boardPosition;
    rideRun(state, round, line, nextRun, STAYED_ON_BOARD, line.nodes.length - 1);
    rideContinuations(state, round, nextRun, STAYED_ON_BOARD);
  }
}

function scanLine(state: SearchState, round: Round, lineIndex: number): void {
  const { timetable, readyNodes } = state;
  const line = timetable.lines[lineIndex];
  const boardingIndexes = timetable.boardings.indexesByLine[lineIndex];
  const lastReadyPosition = state.lastPositions[lineIndex];
  let run = line.endRun;
  let boardPosition = 0;

  for (let position = state.firstPositions[lineIndex]; position <= lastReadyPosition; position++) {
    const node = line.nodes[position];
    if (!readyNodes.has(node) || !canBoard(line, position)) continue;

    const earlierRun = findEarliestRun(timetable, line, position, round.readyTimes[node], run);
    round.usefulReadyTimes[boardingIndexes[position]] =
      earlierRun === line.firstRun
        ? -UNREACHED
        : getDepartureTime(timetable, line, earlierRun - 1, position);
    if (earlierRun === run) continue;

    if (run !== line.endRun) rideRun(state, round, line, run, boardPosition, position);
    run = earlierRun;
    boardPosition = position;
  }
  if (run === line.endRun) return;

  const lastPosition = line.nodes.length - 1;
  rideRun(state, round, line, run, boardPosition, lastPosition);
  // A later run of the line may continue onto a line that the earliest run does not.
  for (let laterRun = run; laterRun < line.endRun; laterRun++) {
    const endTime = getArrivalTime(timetable, line, laterRun, lastPosition);
    if (isTooLate(round, line.nodes[lastPosition], endTime)) break;
    rideContinuations(state, round, laterRun, boardPosition);
  }
}

/** Boards every line at `state.readyNodes`, and collects improvements in `state.arrivedNodes`. */
export function scanLines(state: SearchState, round: Round): void {
  const { queuedLines } = state;
  queueLines(state, round);
  for (let rank = 0; rank < queuedLines.size; rank++) {
    scanLine(state, round, queuedLines.values[rank]);
  }
  queuedLines.clear();
}

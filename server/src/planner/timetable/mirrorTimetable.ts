import { NO_DROP_OFF, NO_PICKUP } from '../../gtfs/feed.ts';
import { memoize } from '../../lib/collections.ts';
import { reverseTransferTable } from '../network/transfers.ts';
import { buildBoardingTable } from './boardings.ts';
import { getLine, type Line, type Timetable } from './timetable.ts';

// Timetables of different dates share these inputs, so their mirrors share the results.
const mirrorTransfers = memoize(reverseTransferTable);
const mirrorNodes = memoize((nodes: Int32Array) => nodes.toReversed());
const mirrorTimes = memoize((times: Int32Array) => times.toReversed().map((time) => -time));
const mirrorRestrictions = memoize((restrictions: Uint8Array) =>
  restrictions
    .toReversed()
    .map((flags) => (flags & NO_PICKUP ? NO_DROP_OFF : 0) | (flags & NO_DROP_OFF ? NO_PICKUP : 0)),
);

/** Converts a run of a timetable to the same run of its mirror, and back. */
export function mirrorRun(timetable: Timetable, run: number): number {
  return timetable.runStartTimes.length - 1 - run;
}

/**
 * Returns the timetable with time running backward: times are negated, and lines, runs, stops and
 * transfers are reversed. The earliest arrival in the mirror is the original's latest departure.
 */
export const mirrorTimetable = memoize((timetable: Timetable): Timetable => {
  const runCount = timetable.runStartTimes.length;
  const lines = timetable.lines.toReversed().map((line): Line => ({
    nodes: mirrorNodes(line.nodes),
    restrictions: mirrorRestrictions(line.restrictions),
    arrivalOffsets: mirrorTimes(line.departureOffsets),
    departureOffsets: mirrorTimes(line.arrivalOffsets),
    firstRun: runCount - line.endRun,
    endRun: runCount - line.firstRun,
  }));

  const runContinuations = new Array<number[] | undefined>(runCount).fill(undefined);
  timetable.runContinuations.forEach((nextRuns, run) => {
    for (const nextRun of nextRuns ?? []) {
      const from = mirrorRun(timetable, nextRun);
      runContinuations[from] = [...(runContinuations[from] ?? []), mirrorRun(timetable, run)];
    }
  });

  return {
    nodeCount: timetable.nodeCount,
    lines,
    boardings: buildBoardingTable(lines, timetable.nodeCount),
    transfers: mirrorTransfers(timetable.transfers),
    runLineIndexes: timetable.runLineIndexes.map((index) => lines.length - 1 - index).reverse(),
    runStartTimes: mirrorTimes(timetable.runStartTimes),
    runTimingIndexes: timetable.runTimingIndexes
      .map((timingIndex, run) => {
        const { nodes, arrivalOffsets } = getLine(timetable, run);
        return arrivalOffsets.length - nodes.length - timingIndex;
      })
      .reverse(),
    runContinuations,
  };
});

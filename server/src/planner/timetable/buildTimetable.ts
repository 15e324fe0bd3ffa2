import { addDays, type CalendarDate } from '../../lib/calendar.ts';
import { groupBy } from '../../lib/collections.ts';
import { DAY_SECONDS, MAX_WINDOW_SECONDS } from '../limits.ts';
import type { Network } from '../network/network.ts';
import type { TransferTable } from '../network/transfers.ts';
import { buildBoardingTable } from './boardings.ts';
import {
  type InSeatTransfer,
  listBlockTransfers,
  listDeclaredTransfers,
} from './inSeatTransfers.ts';
import { getEndTime, listRuns, type Run } from './runs.ts';
import { findServiceDay, getTimeAtHour } from './serviceDays.ts';
import type { DateTimetable, Line } from './timetable.ts';

export interface TimetableOptions {
  date: CalendarDate;
  transfers: TransferTable;
  wheelchair: boolean;
}

/** `later` has the same pattern as `earlier`, and does not start before it. */
function overtakes(later: Run, earlier: Run): boolean {
  const laterIndex = later.patternTrip.timingIndex;
  const earlierIndex = earlier.patternTrip.timingIndex;
  if (laterIndex === earlierIndex) return false;

  const { nodes, arrivalOffsets, departureOffsets } = later.pattern;
  const leadSeconds = later.startTime - earlier.startTime;
  const getGain = (offsets: Int32Array, position: number) =>
    offsets[earlierIndex + position] - offsets[laterIndex + position];
  return nodes.some(
    (_, position) =>
      getGain(arrivalOffsets, position) > leadSeconds ||
      getGain(departureOffsets, position) > leadSeconds,
  );
}

/** Splits the runs of one pattern into ordered groups within which no run overtakes another. */
function splitOvertakingRuns(runs: Run[]): Run[][] {
  const groups: Run[][] = [];
  for (const run of runs.toSorted((first, second) => first.startTime - second.startTime)) {
    const group = groups.find(
      (earlierRuns) => !overtakes(run, earlierRuns[earlierRuns.length - 1]),
    );
    if (group) {
      group.push(run);
    } else {
      groups.push([run]);
    }
  }
  return groups;
}

function buildLines(runsByLine: Run[][]): Line[] {
  let endRun = 0;
  return runsByLine.map((runs) => {
    const { nodes, restrictions, arrivalOffsets, departureOffsets } = runs[0].pattern;
    const firstRun = endRun;
    endRun += runs.length;
    return { nodes, restrictions, arrivalOffsets, departureOffsets, firstRun, endRun };
  });
}

function buildContinuations(runs: Run[], transfers: InSeatTransfer[]): (number[] | undefined)[] {
  const continuations = new Array<number[] | undefined>(runs.length).fill(undefined);
  if (transfers.length === 0) return continuations;

  const runIndexes = new Map(runs.map((run, index) => [run, index]));
  for (const { from, to } of transfers) {
    const fromIndex = runIndexes.get(from);
    const toIndex = runIndexes.get(to);
    if (fromIndex !== undefined && toIndex !== undefined) {
      continuations[fromIndex] = [...(continuations[fromIndex] ?? []), toIndex];
    }
  }
  return continuations;
}

export function buildTimetable(network: Network, options: TimetableOptions): DateTimetable {
  const { date, transfers, wheelchair } = options;
  const epochSeconds = getTimeAtHour(date, 0, network.timeZone);
  const marginSeconds = MAX_WINDOW_SECONDS + network.maxJourneySeconds;
  const firstDayOffset = -Math.ceil((marginSeconds + network.maxServiceTime) / DAY_SECONDS);
  const lastDayOffset = Math.ceil(marginSeconds / DAY_SECONDS);

  const runsByDay: Run[][] = [];
  for (let dayOffset = firstDayOffset; dayOffset <= lastDayOffset; dayOffset++) {
    const day = findServiceDay(network.feeds, addDays(date, dayOffset));
    const dayRuns = day ? listRuns(network.patterns, day, epochSeconds) : [];
    runsByDay.push(
      dayRuns.filter(
        (run) => getEndTime(run) >= -marginSeconds && run.startTime <= DAY_SECONDS + marginSeconds,
      ),
    );
  }

  const usableRuns = runsByDay
    .flat()
    .filter((run) => !wheelchair || run.patternTrip.trip.allowsWheelchair);
  const runsByPattern = groupBy(usableRuns, (run) => run.pattern);
  const runsByLine = [...runsByPattern.values()].flatMap(splitOvertakingRuns);
  const runs = runsByLine.flat();
  const lines = buildLines(runsByLine);
  const inSeatTransfers = [
    ...runsByDay.flatMap(listBlockTransfers),
    ...listDeclaredTransfers(runs),
  ];
  const runLineIndexes = new Int32Array(runs.length);
  lines.forEach((line, index) => runLineIndexes.fill(index, line.firstRun, line.endRun));

  return {
    nodeCount: network.nodes.length,
    lines,
    boardings: buildBoardingTable(lines, network.nodes.length),
    transfers,
    runLineIndexes,
    runStartTimes: new Int32Array(runs.map((run) => run.startTime)),
    runTimingIndexes: new Int32Array(runs.map((run) => run.patternTrip.timingIndex)),
    runContinuations: buildContinuations(runs, inSeatTransfers),
    epochSeconds,
    runTrips: runs.map((run) => run.patternTrip),
    runHeadways: new Int32Array(runs.map((run) => run.headwaySeconds)),
  };
}

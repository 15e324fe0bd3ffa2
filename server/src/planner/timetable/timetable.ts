import type { PatternTrip, StopSequence } from '../network/patterns.ts';
import type { TransferTable } from '../network/transfers.ts';

/**
 * RAPTOR's "route": the runs from `firstRun` up to `endRun`, which follow one stop sequence and
 * never overtake each other.
 */
export interface Line extends StopSequence {
  firstRun: number;
  endRun: number;
}

/** The visits to node `n` are the entries from `offsets[n]` up to `offsets[n + 1]`. */
export interface BoardingTable {
  offsets: Int32Array;
  lineIndexes: Int32Array;
  positions: Int32Array;
  /** For each line and position, the index of its entry, or -1 if a rider cannot board there. */
  indexesByLine: Int32Array[];
}

/** What the search reads. It is immutable, and a run is an index into the `run*` arrays. */
export interface Timetable {
  nodeCount: number;
  lines: Line[];
  boardings: BoardingTable;
  transfers: TransferTable;
  runLineIndexes: Int32Array;
  runStartTimes: Int32Array;
  runTimingIndexes: Int32Array;
  /** The runs onto which a rider may stay on board at the end of each run. */
  runContinuations: (number[] | undefined)[];
}

/** The runs of all service days that a search from one calendar date can reach. */
export interface DateTimetable extends Timetable {
  /** The instant from which the timetable counts its seconds. */
  epochSeconds: number;
  runTrips: PatternTrip[];
  /** Zero unless the run's times are approximate. */
  runHeadways: Int32Array;
}

export function getLine(timetable: Timetable, run: number): Line {
  return timetable.lines[timetable.runLineIndexes[run]];
}

export function getArrivalTime(timetable: Timetable, line: Line, run: number, position: number) {
  const offset = line.arrivalOffsets[timetable.runTimingIndexes[run] + position];
  return timetable.runStartTimes[run] + offset;
}

export function getDepartureTime(timetable: Timetable, line: Line, run: number, position: number) {
  const offset = line.departureOffsets[timetable.runTimingIndexes[run] + position];
  return timetable.runStartTimes[run] + offset;
}

/** Returns the line's first run before `endRun` that departs at or after `time`, else `endRun`. */
export function findEarliestRun(
  timetable: Timetable,
  line: Line,
  position: number,
  time: number,
  endRun: number,
): number {
  let low = line.firstRun;
  let high = endRun;
  // The result is usually `endRun` or the run before it, so the search probes that end first.
  for (let probeCount = 0; low < high; probeCount++) {
    const probe = probeCount < 2 ? high - 1 : (low + high) >> 1;
    if (getDepartureTime(timetable, line, probe, position) >= time) {
      high = probe;
    } else {
      low = probe + 1;
    }
  }
  return high;
}

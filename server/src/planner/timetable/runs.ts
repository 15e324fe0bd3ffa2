import type { Pattern, PatternTrip } from '../network/patterns.ts';
import type { ServiceDay } from './serviceDays.ts';

/** One vehicle's pass over a trip: once per service day, or once per headway. */
export interface Run {
  pattern: Pattern;
  patternTrip: PatternTrip;
  /** In seconds from the timetable's epoch. */
  startTime: number;
  /** Zero unless the run's times are approximate. */
  headwaySeconds: number;
}

export function getEndTime(run: Run): number {
  return run.startTime + run.patternTrip.durationSeconds;
}

export function listRuns(patterns: Pattern[], day: ServiceDay, epochSeconds: number): Run[] {
  const dayOffset = day.startTime - epochSeconds;
  const runs: Run[] = [];
  for (const pattern of patterns.filter(({ feed }) => feed === day.feed)) {
    for (const patternTrip of pattern.trips) {
      const { serviceIndex, frequencies } = patternTrip.trip;
      if (!day.isServiceActive[serviceIndex]) continue;

      if (!frequencies) {
        const startTime = dayOffset + patternTrip.startTime;
        runs.push({ pattern, patternTrip, startTime, headwaySeconds: 0 });
        continue;
      }
      for (const frequency of frequencies) {
        const headwaySeconds = frequency.hasExactTimes ? 0 : frequency.headwaySeconds;
        const { startTime, endTime } = frequency;
        for (let time = startTime; time < endTime; time += frequency.headwaySeconds) {
          runs.push({ pattern, patternTrip, startTime: dayOffset + time, headwaySeconds });
        }
      }
    }
  }
  return runs;
}

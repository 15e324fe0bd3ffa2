import { addDays, type CalendarDate } from '../lib/calendar.ts';
import type { RegionFile } from './tables.ts';

/** Consecutive dates, both inclusive, on which one schedule applies, or none does. */
export interface CoveragePeriod {
  firstDate: CalendarDate;
  lastDate: CalendarDate;
  file: { id: number; fileName: string } | null;
}

export function listSchedules(files: RegionFile[]) {
  return files.flatMap(({ id, fileName, report: { schedule } }) =>
    schedule ? [{ id, fileName, ...schedule }] : [],
  );
}

export function findLastServiceDate(files: RegionFile[]): CalendarDate | undefined {
  return listSchedules(files)
    .map((schedule) => schedule.lastServiceDate)
    .sort()
    .at(-1);
}

/**
 * Returns the periods from `today` to the last service date. `activeFiles` is in activation order;
 * as in the planner, the last schedule that covers a date applies.
 */
export function listCoverage(activeFiles: RegionFile[], today: CalendarDate): CoveragePeriod[] {
  const schedules = listSchedules(activeFiles);
  const possibleLastDates = schedules
    .flatMap((schedule) => [addDays(schedule.firstServiceDate, -1), schedule.lastServiceDate])
    .filter((date) => date >= today)
    .sort();
  const periods: CoveragePeriod[] = [];

  for (const lastDate of possibleLastDates) {
    const schedule = schedules.findLast(
      ({ firstServiceDate, lastServiceDate }) =>
        firstServiceDate <= lastDate && lastDate <= lastServiceDate,
    );
    const previousPeriod = periods.at(-1);
    if (previousPeriod && previousPeriod.file?.id === schedule?.id) {
      previousPeriod.lastDate = lastDate;
    } else {
      periods.push({
        firstDate: previousPeriod ? addDays(previousPeriod.lastDate, 1) : today,
        lastDate,
        file: schedule ? { id: schedule.id, fileName: schedule.fileName } : null,
      });
    }
  }
  return periods;
}

/** Returns the dates from `today` on that `file` shares with each of `otherFiles`. */
export function listOverlaps(file: RegionFile, otherFiles: RegionFile[], today: CalendarDate) {
  const { schedule } = file.report;
  if (!schedule) {
    return [];
  }
  return listSchedules(otherFiles)
    .map(({ id, fileName, firstServiceDate, lastServiceDate }) => ({
      firstDate: [today, firstServiceDate, schedule.firstServiceDate].sort()[2],
      lastDate: [lastServiceDate, schedule.lastServiceDate].sort()[0],
      file: { id, fileName },
    }))
    .filter(({ firstDate, lastDate }) => firstDate <= lastDate);
}

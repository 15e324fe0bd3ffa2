import { MAX_TIME_HOURS } from '../gtfs/limits.ts';
import { addDays, type CalendarDate } from '../lib/calendar.ts';
import { findLastServiceDate, listSchedules } from './coverage.ts';
import { REGION_FILE_KINDS } from './files/regionFile.ts';
import type { RegionSummary } from './region.ts';
import type { RegionFile } from './tables.ts';

/** A trip can still be under way this many days after its service date. */
const MAX_TRIP_DAYS = MAX_TIME_HOURS / 24 + 1;

/**
 * Leaves out schedules that have long ended, so that memory does not grow with each one. The last
 * to end always stays, because it tells an expired schedule from a missing one.
 */
export function selectServedFiles(activeFiles: RegionFile[], today: CalendarDate): RegionFile[] {
  const lastServiceDate = findLastServiceDate(activeFiles);
  const earliestDate = addDays(today, -MAX_TRIP_DAYS);
  return activeFiles.filter(
    ({ report: { schedule } }) =>
      !schedule ||
      schedule.lastServiceDate >= earliestDate ||
      schedule.lastServiceDate === lastServiceDate,
  );
}

export function summarizeFiles(files: RegionFile[]): RegionSummary {
  const centers = REGION_FILE_KINDS.flatMap(
    (kind) => files.findLast((file) => file.kind === kind)?.report.center ?? [],
  );
  const agencyNames = listSchedules(files).flatMap((schedule) => schedule.agencyNames);
  return {
    mapCenter: centers.at(0) ?? null,
    transitAgencies: [...new Set(agencyNames)],
    lastServiceDate: findLastServiceDate(files) ?? null,
  };
}

import type { Queryable } from '../db/database.ts';
import type { CalendarDate } from '../lib/calendar.ts';
import type { BoundingBox } from '../streets/streetData.ts';
import type { RegionFileDetail, RegionFileSummary } from './adminContract.ts';
import { listCoverage, listOverlaps } from './coverage.ts';
import { findPreviousVersion, listActiveFiles } from './files/queries.ts';
import type { RegionFile } from './tables.ts';

function doBoundsIntersect([west, south, east, north]: BoundingBox, other: BoundingBox): boolean {
  const [otherWest, otherSouth, otherEast, otherNorth] = other;
  return west <= otherEast && otherWest <= east && south <= otherNorth && otherSouth <= north;
}

/** True if `activeFiles` has other files, and none of them covers any of `file`'s area. */
export function isInOtherArea(file: RegionFile, activeFiles: RegionFile[]): boolean {
  const otherFiles = activeFiles.filter(({ id }) => id !== file.id);
  return (
    otherFiles.length > 0 &&
    !otherFiles.some(({ report }) => doBoundsIntersect(report.bounds, file.report.bounds))
  );
}

export function toFileSummary(file: RegionFile): RegionFileSummary {
  const { sha256, activationOrder, report, ...fields } = file;
  const { counts, schedule, warnings } = report;
  return { ...fields, importedAt: file.importedAt.toISOString(), counts, schedule, warnings };
}

/** Adds what activating the file, or rolling it back, would mean beside the active files. */
export async function describeFile(
  database: Queryable,
  file: RegionFile,
  today: CalendarDate,
): Promise<RegionFileDetail> {
  const activeFiles = await listActiveFiles(database);
  const otherFiles = activeFiles.filter(({ id }) => id !== file.id);
  const isActive = file.status === 'active';
  const alternative = isActive
    ? await findPreviousVersion(database, file)
    : otherFiles.find(({ kind }) => kind === file.kind && kind !== 'schedule');
  return {
    ...toFileSummary(file),
    isInOtherArea: isInOtherArea(file, activeFiles),
    overlaps: listOverlaps(file, otherFiles, today),
    coverageWithFile: listCoverage(isActive ? activeFiles : [...activeFiles, file], today),
    coverageWithoutFile: listCoverage(otherFiles, today),
    alternative: alternative && toFileSummary(alternative),
  };
}

import type { Schemas } from '../api/client.ts';
import { formatDate, formatDateRange } from '../lib/formats.ts';
import type { RegionFileDetail } from './fileKinds.ts';

/** A replacement with less than this share of the current records is probably a partial export. */
const MIN_EXPECTED_SHARE = 0.5;

function listGapCautions(coverage: Schemas['CoveragePeriod'][]): string[] {
  return coverage
    .filter((period) => !period.file)
    .map((gap) => `No schedule covers ${formatDateRange(gap.firstDate, gap.lastDate)}.`);
}

/** Returns the reasons to think twice about using a valid file. */
export function listCautions(file: RegionFileDetail, today: string, timeZone: string): string[] {
  const { schedule, alternative } = file;
  const cautions: string[] = [];
  if (file.isInOtherArea) {
    cautions.push('This file covers a different area from the other files in use.');
  }
  if (schedule && schedule.lastServiceDate < today) {
    cautions.push(`This schedule ended on ${formatDate(schedule.lastServiceDate)}.`);
  }
  if (schedule && schedule.timeZone !== timeZone) {
    cautions.push(`Its time zone is ${schedule.timeZone}, but the program's is ${timeZone}.`);
  }
  if (schedule) {
    cautions.push(...listGapCautions(file.coverageWithFile));
  }
  if (alternative && file.counts[0].count < alternative.counts[0].count * MIN_EXPECTED_SHARE) {
    cautions.push(`It has less than half as many ${file.kind} as ${alternative.fileName}.`);
  }
  return cautions;
}

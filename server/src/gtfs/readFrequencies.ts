import { formatCount } from '../lib/formatNumbers.ts';
import type { Trip } from './feed.ts';
import type { FeedArchive } from './FeedArchive.ts';
import { MAX_EXPANDED_STOP_TIME_COUNT } from './limits.ts';
import type { Registry } from './Registry.ts';

const FREQUENCIES = {
  name: 'frequencies.txt',
  requiredColumns: ['trip_id', 'start_time', 'end_time', 'headway_secs'],
  optionalColumns: ['exact_times'],
} as const;

/** Records each frequency in its trip. */
export async function readFrequencies(archive: FeedArchive, trips: Registry<Trip>): Promise<void> {
  let expandedStopTimeCount = 0;

  await archive.readTable(FREQUENCIES, (row, columns) => {
    const tripIndex = trips.findIndex(row.getRequiredText(columns.trip_id));
    if (tripIndex === undefined) {
      archive.addRowWarning('Frequencies of unknown trips were left out', row, columns.trip_id);
      return;
    }
    const startTime = row.getTime(columns.start_time);
    const endTime = row.getTime(columns.end_time);
    const headwaySeconds = row.getInteger(columns.headway_secs);
    if (headwaySeconds === 0) {
      throw row.createValueError(columns.headway_secs, 'is not 1 or more');
    }
    if (endTime < startTime) {
      throw row.createValueError(columns.end_time, 'is before start_time');
    }
    const trip = trips.items[tripIndex];
    expandedStopTimeCount += Math.ceil((endTime - startTime) / headwaySeconds) * trip.stopTimeCount;
    if (expandedStopTimeCount > MAX_EXPANDED_STOP_TIME_COUNT) {
      const limit = formatCount(MAX_EXPANDED_STOP_TIME_COUNT);
      throw row.createError(`the frequencies add up to more than ${limit} stop times.`);
    }
    const hasExactTimes = row.getText(columns.exact_times) === '1';
    (trip.frequencies ??= []).push({ startTime, endTime, headwaySeconds, hasExactTimes });
  });
}

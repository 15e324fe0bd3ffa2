import { buffer } from 'node:stream/consumers';

import yazl from 'yazl';

/** One bus route with one daily trip from 08:00 to 08:20, throughout 2026. */
export const SMALL_FEED_FILES = {
  'agency.txt': 'agency_name,agency_timezone\nValley Transit,America/New_York',
  'stops.txt': [
    'stop_id,stop_name,stop_lat,stop_lon',
    'A,Ash Street,39.00,-78.00',
    'B,Birch Street,39.01,-78.00',
    'C,Cedar Street,39.04,-78.00',
  ].join('\n'),
  'routes.txt': 'route_id,route_short_name,route_type\nR,10,3',
  'calendar.txt': [
    'service_id,monday,tuesday,wednesday,thursday,friday,saturday,sunday,start_date,end_date',
    'daily,1,1,1,1,1,1,1,20260101,20261231',
  ].join('\n'),
  'trips.txt': 'route_id,service_id,trip_id\nR,daily,T',
  'stop_times.txt': [
    'trip_id,arrival_time,departure_time,stop_id,stop_sequence',
    'T,08:00:00,08:00:00,A,1',
    'T,08:05:00,08:05:00,B,2',
    'T,08:20:00,08:20:00,C,3',
  ].join('\n'),
};

/**
 * Zips `files`, which maps a path to its text. The same files always give the same bytes. Without
 * compression, a property test makes and reads its hundreds of zips several times faster.
 */
export function createFeedZip(
  files: Record<string, string>,
  { compress = true } = {},
): Promise<Buffer> {
  const zipFile = new yazl.ZipFile();
  for (const [filePath, text] of Object.entries(files)) {
    zipFile.addBuffer(Buffer.from(text), filePath, { compress, mtime: new Date(2026, 0, 1) });
  }
  zipFile.end();
  return buffer(zipFile.outputStream);
}

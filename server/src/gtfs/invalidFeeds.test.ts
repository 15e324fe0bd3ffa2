import fc from 'fast-check';
import { describe, expect, test } from 'vitest';

import { InputFileError } from '../lib/InputFileError.ts';
import { MAX_LINE_LENGTH, TABLE_LIMITS } from './limits.ts';
import { readFeed } from './readFeed.ts';
import { createFeedZip, SMALL_FEED_FILES } from './testing/createFeedZip.ts';
import { expectConsistentFeed } from './testing/expectConsistentFeed.ts';
import {
  createSmallFeedZip,
  type FeedOverrides,
  readSmallFeed,
  STOP_TIMES_HEADER,
} from './testing/readSmallFeed.ts';

const STOPS_HEADER = 'stop_id,stop_name,stop_lat,stop_lon';
const FREQUENCIES_HEADER = 'trip_id,start_time,end_time,headway_secs';

test.each<[string, FeedOverrides]>([
  ['gtfs.zip: the zip lacks the GTFS files stops.txt.', { 'stops.txt': undefined }],
  ['gtfs.zip/agency.txt: the file lists no agency.', { 'agency.txt': [] }],
  [
    'agency.txt, line 2: agency_timezone "Eastern" is not a time zone',
    { 'agency.txt': ['agency_name,agency_timezone', 'Valley,Eastern'] },
  ],
  [
    'agency.txt, line 2: agency_timezone "PST" is not a time zone',
    { 'agency.txt': ['agency_name,agency_timezone', 'Valley,PST'] },
  ],
  [
    'stops.txt, line 5: stop_lat "91" is not a number',
    { 'stops.txt': [STOPS_HEADER, 'A,"Ash\nnorth\nside",39,-78', 'B,"Birch\nsouth",91,-78'] },
  ],
  [
    'stops.txt, line 1: the header has no column named stop_lon.',
    { 'stops.txt': ['stop_id,stop_name,stop_lat'] },
  ],
  [
    'stops.txt, line 3: stop_lat "139" is not a number from -90 to 90.',
    { 'stops.txt': [STOPS_HEADER, '', 'A,Ash,139,35'] },
  ],
  [
    'stops.txt, line 2: a quotation mark is not closed',
    { 'stops.txt': [STOPS_HEADER, 'A,"Ash,39,-78', 'B,Birch,39,-78'] },
  ],
  [
    'trips.txt, line 2: route_id "X" is not in routes.txt.',
    { 'trips.txt': ['route_id,service_id,trip_id', 'X,daily,T'] },
  ],
  [
    'stop_times.txt, line 2: stop_id "X" is not in stops.txt.',
    { 'stop_times.txt': [STOP_TIMES_HEADER, 'T,8:00:00,8:00:00,X,1'] },
  ],
  [
    'stop_times.txt, line 2: arrival_time "8 am" is not a time',
    { 'stop_times.txt': [STOP_TIMES_HEADER, 'T,8 am,8:00:00,A,1'] },
  ],
  [
    'calendar_dates.txt, line 2: date "20260230" is not a date',
    { 'calendar_dates.txt': ['service_id,date,exception_type', 'daily,20260230,1'] },
  ],
  [
    'frequencies.txt, line 2: headway_secs "0" is not 1 or more.',
    { 'frequencies.txt': [FREQUENCIES_HEADER, 'T,6:00:00,7:00:00,0'] },
  ],
  [
    'gtfs.zip: no trip has both a service date and two stop times.',
    { 'stop_times.txt': [STOP_TIMES_HEADER] },
  ],
])('reports %s', async (expectedMessage, overrides) => {
  await expect(readSmallFeed(overrides)).rejects.toThrow(expectedMessage);
});

test('refuses a file that is not a zip', async () => {
  await expect(readFeed(Buffer.from('<html>'), 'gtfs.zip')).rejects.toThrow(
    'gtfs.zip: the file is not a complete zip file',
  );
});

test('refuses a zip that holds two feeds', async () => {
  const zip = await createFeedZip({ 'bus/stops.txt': '', 'rail/stops.txt': '' });

  await expect(readFeed(zip, 'gtfs.zip')).rejects.toThrow('the zip holds 2 feeds');
});

describe('limits', () => {
  async function createZipWithDeclaredSize(byteCount: number): Promise<Buffer> {
    const zip = await createSmallFeedZip();
    // In the central directory, an entry's uncompressed size starts 22 bytes before its name.
    zip.writeUInt32LE(byteCount, zip.lastIndexOf('stops.txt') - 22);
    return zip;
  }

  test('refuses a table by its declared size', async () => {
    const zip = await createZipWithDeclaredSize(TABLE_LIMITS.maxUnzippedBytes + 1);

    await expect(readFeed(zip, 'gtfs.zip')).rejects.toThrow('more than the limit of 150 MB');
  });

  test('refuses a table that outgrows its declared size', async () => {
    const zip = await createZipWithDeclaredSize(10);

    await expect(readFeed(zip, 'gtfs.zip')).rejects.toThrow(
      'stops.txt: the file cannot be unzipped',
    );
  });

  test('refuses a table with too many lines', async () => {
    const overrides = { 'stops.txt': [STOPS_HEADER, '\n'.repeat(TABLE_LIMITS.maxLineCount)] };

    await expect(readSmallFeed(overrides)).rejects.toThrow('the limit of 1,000,000 lines');
  });

  test('refuses an overlong line', async () => {
    const overrides = { 'stops.txt': [STOPS_HEADER, 'x'.repeat(2 * MAX_LINE_LENGTH)] };

    await expect(readSmallFeed(overrides)).rejects.toThrow('line 2: the line is longer than');
  });

  test('refuses frequencies that expand to too many stop times', async () => {
    const rows = Array.from({ length: 200 }, () => 'T,0:00:00,24:00:00,1');

    await expect(
      readSmallFeed({ 'frequencies.txt': [FREQUENCIES_HEADER, ...rows] }),
    ).rejects.toThrow('more than 50,000,000 stop times');
  });
});

describe('a damaged feed gives a consistent result or an InputFileError', () => {
  const options = { seed: 1, numRuns: 400 };
  const files = {
    ...SMALL_FEED_FILES,
    'trips.txt': 'route_id,service_id,trip_id,shape_id,trip_headsign\nR,daily,T,S,UPTOWN',
    'calendar_dates.txt': 'service_id,date,exception_type\ndaily,20260704,2',
    'frequencies.txt': `${FREQUENCIES_HEADER}\nT,6:00:00,7:00:00,600`,
    'shapes.txt': 'shape_id,shape_pt_lat,shape_pt_lon,shape_pt_sequence\nS,39,-78,1\nS,39.04,-78,2',
    'transfers.txt': 'from_stop_id,to_stop_id,transfer_type,min_transfer_time\nA,B,2,300',
  };

  async function expectCleanOutcome(zip: Buffer): Promise<void> {
    await readFeed(zip, 'gtfs.zip').then(expectConsistentFeed, (error: Error) => {
      expect(error).toBeInstanceOf(InputFileError);
      // The reader wraps any failure of a stream, which must not hide a defect of its own.
      expect(error.cause).not.toBeInstanceOf(TypeError);
    });
  }

  test('when fields are replaced', async () => {
    const replacement = fc.oneof(
      fc.constantFrom(
        '',
        '0',
        '-1',
        '1e99',
        'NaN',
        '"',
        '\n',
        ',',
        'A',
        'T',
        '0:00:00',
        '239:59:59',
        '99991231',
        '00000101',
        '__proto__',
      ),
      fc.string({ unit: 'binary', maxLength: 8 }),
    );
    const edit = fc.tuple(fc.constantFrom(...Object.keys(files)), fc.nat(), replacement);

    const property = fc.asyncProperty(
      fc.array(edit, { minLength: 1, maxLength: 3 }),
      async (edits) => {
        const editedFiles: Record<string, string> = { ...files };
        for (const [name, position, text] of edits) {
          // Fields and separators alternate.
          const tokens = editedFiles[name].split(/([,\n])/);
          tokens[2 * (position % Math.ceil(tokens.length / 2))] = text;
          editedFiles[name] = tokens.join('');
        }
        await expectCleanOutcome(await createFeedZip(editedFiles, { compress: false }));
      },
    );
    await fc.assert(property, options);
  });

  test('when bytes of the zip are overwritten', async () => {
    const zip = await createFeedZip(files);
    const edit = fc.tuple(fc.nat(zip.length - 1), fc.nat(255));

    const property = fc.asyncProperty(fc.array(edit, { minLength: 1, maxLength: 4 }), (edits) => {
      const editedZip = Buffer.from(zip);
      edits.forEach(([offset, byte]) => editedZip.writeUInt8(byte, offset));
      return expectCleanOutcome(editedZip);
    });
    await fc.assert(property, options);
  });
});

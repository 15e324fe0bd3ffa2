import { describe, expect, test } from 'vitest';

import { type Feed, NO_DROP_OFF, NO_PICKUP } from './feed.ts';
import { readFeed } from './readFeed.ts';
import { createFeedZip, SMALL_FEED_FILES } from './testing/createFeedZip.ts';
import { readSmallFeed, STOP_TIMES_HEADER } from './testing/readSmallFeed.ts';

function listArrivalTimes(feed: Feed): string[] {
  return [...feed.stopTimes.arrivalTimes].map(
    (seconds) => `${Math.floor(seconds / 3600)}:${String((seconds % 3600) / 60).padStart(2, '0')}`,
  );
}

function readStopTimeRows(...rows: string[]): Promise<Feed> {
  return readSmallFeed({ 'stop_times.txt': [STOP_TIMES_HEADER, ...rows] });
}

describe('file layout', () => {
  test.each<[string, (text: string) => string]>([
    ['CRLF line endings', (text) => text.replaceAll('\n', '\r\n')],
    ['mixed line endings', (text) => text.replace('\n', '\r\n')],
    ['padded fields', (text) => text.replace(/[^,\n]+/g, ' $& ')],
    ['quoted fields after a BOM', (text) => `\uFEFF${text.replace(/[^,\n]+/g, '"$&"')}`],
    [
      'quoted fields with CRLF',
      (text) => `${text}\n`.replace(/[^,\n]+/g, '"$&"').replaceAll('\n', '\r\n'),
    ],
    ['padded quoted fields', (text) => text.replace(/[^,\n]+/g, ' "$&"')],
    ['blank rows', (text) => `\n${text.replaceAll('\n', '\n,,\n')}\n\n`],
    ['an upper-case header', (text) => text.replace(/.*/, (header) => header.toUpperCase())],
  ])('reads files with %s like clean files', async (_title, transform) => {
    const files = Object.entries(SMALL_FEED_FILES).map(([name, text]) => [name, transform(text)]);

    const feed = await readFeed(await createFeedZip(Object.fromEntries(files)), 'gtfs.zip');

    expect(feed).toEqual(await readSmallFeed());
  });

  test('finds a feed in a nested directory beside __MACOSX', async () => {
    const files = Object.entries(SMALL_FEED_FILES).flatMap(([name, text]) => [
      [`Spring feed/${name}`, text],
      [`__MACOSX/Spring feed/${name}`, 'resource fork'],
    ]);

    const feed = await readFeed(await createFeedZip(Object.fromEntries(files)), 'gtfs.zip');

    expect(feed).toEqual(await readSmallFeed());
  });

  test('keeps quoted multi-byte text intact across stream chunks', async () => {
    const name = 'Praça da Sé, "São Paulo"';
    const rows = Array.from(
      { length: 5000 },
      (_, index) => `S${index},"${name.replaceAll('"', '""')}",1,"1"\r`,
    );

    const feed = await readSmallFeed({ 'stops.txt': [SMALL_FEED_FILES['stops.txt'], ...rows] });

    expect(feed.stops.filter((stop) => stop.name === name)).toHaveLength(5000);
  });
});

describe('stop times', () => {
  test('sorts rows by numeric stop_sequence', async () => {
    const feed = await readStopTimeRows(
      'T,8:20:00,8:20:00,C,100',
      'T,8:00:00,8:00:00,A,9',
      'T,8:05:00,8:05:00,B,10',
    );

    expect([...feed.stopTimes.stopIndexes]).toEqual([0, 1, 2]);
  });

  test('interpolates a blank time in proportion to distance', async () => {
    const feed = await readStopTimeRows(
      'T,8:00:00,8:00:00,A,1',
      'T,,,B,2',
      'T,8:40:00,8:40:00,C,3',
    );

    expect(listArrivalTimes(feed)).toEqual(['8:00', '8:10', '8:40']);
  });

  test('uses the departure time where only the arrival time is blank', async () => {
    const feed = await readStopTimeRows('T,,8:00:00,A,1', 'T,8:40:00,,C,2');

    expect(listArrivalTimes(feed)).toEqual(['8:00', '8:40']);
  });

  test('leaves out a blank time that precedes the first time', async () => {
    const feed = await readStopTimeRows(
      'T,,,A,1',
      'T,8:05:00,8:05:00,B,2',
      'T,8:20:00,8:20:00,C,3',
    );

    expect(listArrivalTimes(feed)).toEqual(['8:05', '8:20']);
  });

  test('reads times on later days', async () => {
    const feed = await readStopTimeRows('T,23:00:00,23:00:00,A,1', 'T,86:30:00,86:30:00,C,2');

    expect(listArrivalTimes(feed)).toEqual(['23:00', '86:30']);
  });

  test('moves a time that wraps at midnight to the next day', async () => {
    const feed = await readStopTimeRows('T,23:55:00,23:55:00,A,1', 'T,00:10:00,00:10:00,C,2');

    expect(listArrivalTimes(feed)).toEqual(['23:55', '24:10']);
  });

  test('raises a decreasing time to the previous time', async () => {
    const feed = await readStopTimeRows('T,8:05:00,8:05:00,A,1', 'T,8:04:00,8:04:00,C,2');

    expect(listArrivalTimes(feed)).toEqual(['8:05', '8:05']);
  });

  test('restricts pickup and drop-off only for type 1', async () => {
    const feed = await readSmallFeed({
      'stop_times.txt': [
        `${STOP_TIMES_HEADER},pickup_type,drop_off_type`,
        'T,8:00:00,8:00:00,A,1,0,1',
        'T,8:05:00,8:05:00,B,2,2,3',
        'T,8:20:00,8:20:00,C,3,1,',
      ],
    });

    expect([...feed.stopTimes.restrictions]).toEqual([NO_DROP_OFF, 0, NO_PICKUP]);
  });

  test('reports repeated warnings once, with the first line and a count', async () => {
    const feed = await readSmallFeed({
      'stop_times.txt': [
        SMALL_FEED_FILES['stop_times.txt'],
        'X,9:00:00,9:00:00,A,1',
        'X,9:05:00,9:05:00,B,2',
      ],
    });

    expect(feed.warnings).toEqual([
      'Stop times of unknown trips were left out (stop_times.txt, line 5, trip_id "X", and 1 more).',
    ]);
  });
});

describe('trips', () => {
  test('leaves out a trip without stop times', async () => {
    const feed = await readSmallFeed({
      'trips.txt': ['route_id,service_id,trip_id', 'R,daily,empty', 'R,daily,T'],
    });

    expect(feed.trips.map((trip) => trip.id)).toEqual(['T']);
  });

  test('takes a missing headsign from the first stop_headsign', async () => {
    const feed = await readSmallFeed({
      'stop_times.txt': [
        `${STOP_TIMES_HEADER},stop_headsign`,
        'T,8:20:00,8:20:00,C,2,Garage',
        'T,8:00:00,8:00:00,A,1,UPTOWN',
      ],
    });

    expect(feed.trips[0].headsign).toBe('Uptown');
  });

  test('names the last stop when the feed has no headsign', async () => {
    expect((await readSmallFeed()).trips[0].headsign).toBe('Cedar Street');
  });

  test('reads frequencies', async () => {
    const feed = await readSmallFeed({
      'frequencies.txt': ['trip_id,start_time,end_time,headway_secs', 'T,6:00:00,7:00:00,600'],
    });

    expect(feed.trips[0].frequencies).toEqual([
      { startTime: 21_600, endTime: 25_200, headwaySeconds: 600, hasExactTimes: false },
    ]);
  });

  test('sorts the points of a shape', async () => {
    const feed = await readSmallFeed({
      'trips.txt': ['route_id,service_id,trip_id,shape_id', 'R,daily,T,S'],
      'shapes.txt': [
        'shape_id,shape_pt_lat,shape_pt_lon,shape_pt_sequence',
        'S,39.04,-78,2',
        'S,39,-78,1',
      ],
    });

    expect([...feed.shapes.lats]).toEqual([39_000_000, 39_040_000]);
  });

  test('drops a reference to a shape that has no points', async () => {
    const feed = await readSmallFeed({
      'trips.txt': ['route_id,service_id,trip_id,shape_id', 'R,daily,T,S'],
    });

    expect(feed.trips[0].shapeIndex).toBeUndefined();
  });

  test('keeps only the transfer rules whose references exist', async () => {
    const feed = await readSmallFeed({
      'transfers.txt': [
        'from_stop_id,to_stop_id,to_trip_id,transfer_type,min_transfer_time',
        'A,B,T,2,300',
        'A,B,X,3,',
      ],
    });

    expect(feed.transferRules).toEqual([
      {
        type: 'minimumTime',
        minimumSeconds: 300,
        fromStopIndex: 0,
        toStopIndex: 1,
        toTripIndex: 0,
      },
    ]);
  });
});

describe('stops and routes', () => {
  test("a stop without a wheelchair value inherits its station's", async () => {
    const feed = await readSmallFeed({
      'stops.txt': [
        'stop_id,stop_name,stop_lat,stop_lon,parent_station,wheelchair_boarding',
        'A,Inherits,39,-78,S,',
        'B,Overrides,39,-78,S,1',
        'C,Unknown,39,-78,,0',
        'S,Station,39,-78,,2',
      ],
    });

    expect(feed.stops.map((stop) => stop.allowsWheelchair)).toEqual([false, true, true, false]);
  });

  test.each([
    [0, 'tram'],
    [11, 'bus'],
    [109, 'rail'],
    [401, 'subway'],
    [715, 'bus'],
    [1000, 'ferry'],
    [1300, 'gondola'],
  ])('route_type %i is %s', async (routeType, expectedMode) => {
    const feed = await readSmallFeed({ 'routes.txt': ['route_id,route_type', `R,${routeType}`] });

    expect(feed.routes[0].mode).toBe(expectedMode);
  });

  test('a route without a short name takes its long name', async () => {
    const feed = await readSmallFeed({
      'routes.txt': ['route_id,route_long_name,route_type', 'R,RIVER LINE,2'],
    });

    expect(feed.routes[0].name).toBe('River Line');
  });
});

describe('service dates', () => {
  test('are the first and last dates on which a trip runs', async () => {
    const feed = await readSmallFeed({
      'calendar.txt': [
        SMALL_FEED_FILES['calendar.txt'].replace('1,1,1,1,1,1,1', '1,0,0,0,0,0,0'),
        'unused,1,1,1,1,1,1,1,20200101,20301231',
      ],
      'calendar_dates.txt': ['service_id,date,exception_type', 'daily,20260105,2'],
    });

    expect(feed).toMatchObject({ firstServiceDate: '2026-01-12', lastServiceDate: '2026-12-28' });
  });

  test('can come from calendar_dates.txt alone', async () => {
    const feed = await readSmallFeed({
      'calendar.txt': undefined,
      'calendar_dates.txt': ['service_id,date,exception_type', 'daily,20260704,1'],
    });

    expect(feed).toMatchObject({ firstServiceDate: '2026-07-04', lastServiceDate: '2026-07-04' });
  });
});

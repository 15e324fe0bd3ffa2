import type { Feed } from '../../gtfs/feed.ts';
import { readFeed } from '../../gtfs/readFeed.ts';
import { createFeedZip } from '../../gtfs/testing/createFeedZip.ts';
import type { Coordinate } from '../../lib/coordinate.ts';
import { getLongitudeScale, METERS_PER_DEGREE } from '../../streets/geometry.ts';

export const TEST_TIME_ZONE = 'America/New_York';
const ORIGIN = { lat: 39, lng: -78 };
const LETTER_SPACING_METERS = 5000;
const WEEKDAYS = ['monday', 'tuesday', 'wednesday', 'thursday', 'friday', 'saturday', 'sunday'];

type Row = Record<string, string | number>;

export interface TestTimetable {
  /**
   * One trip per line: `red block_id=7: A 08:00, B 08:10 pickup_type=1, C 08:20`. A `key=value`
   * sets a GTFS column. By default a trip has its own route, and runs daily in 2026.
   */
  trips: string[];
  /** Additional columns of stops.txt, by stop id. */
  stops?: Record<string, Row>;
  /** Rows that add or replace a file, by file name. */
  files?: Record<string, Row[]>;
}

/**
 * A place's name gives its position. A to Z lie 5 km apart on a line from south to north, and
 * `B+300` is 300 m east of B. Without streets, walking a meter takes a second.
 */
export function locatePlace(name: string): Coordinate {
  const northMeters = (name.charCodeAt(0) - 'A'.charCodeAt(0)) * LETTER_SPACING_METERS;
  const eastMeters = Number(/[+-]\d+/.exec(name)?.[0] ?? 0);
  const lat = ORIGIN.lat + northMeters / METERS_PER_DEGREE;
  return { lat, lng: ORIGIN.lng + eastMeters / METERS_PER_DEGREE / getLongitudeScale(lat) };
}

/** `weekdays` starts on Monday: `1111100`. */
export function createCalendarRow(id: string, weekdays: string, start: string, end: string): Row {
  const columns = WEEKDAYS.map((weekday, index) => [weekday, weekdays[index]]);
  return { service_id: id, ...Object.fromEntries(columns), start_date: start, end_date: end };
}

function parseWords(text: string): { values: string[]; columns: Row } {
  const words = text.trim().split(' ');
  return {
    values: words.filter((word) => !word.includes('=')),
    columns: Object.fromEntries(
      words.filter((word) => word.includes('=')).map((word) => word.split('=')),
    ),
  };
}

function parseTrip(line: string): { trip: Row; stopTimes: Row[] } {
  const [header, stopList] = line.split(': ');
  const { values, columns } = parseWords(header);
  const [id] = values;
  const stopTimes = stopList.split(',').map((text, index) => {
    const stopTime = parseWords(text);
    const [stopId, time] = stopTime.values;
    const times = {
      arrival_time: time ? `${time}:00` : '',
      departure_time: time ? `${time}:00` : '',
    };
    return { trip_id: id, stop_id: stopId, stop_sequence: index, ...times, ...stopTime.columns };
  });
  return { trip: { trip_id: id, route_id: id, service_id: 'daily', ...columns }, stopTimes };
}

function toCsv(rows: Row[]): string {
  const header = [...new Set(rows.flatMap((row) => Object.keys(row)))];
  const lines = rows.map((row) => header.map((column) => row[column] ?? ''));
  return [header, ...lines].map((cells) => cells.join(',')).join('\n');
}

/** Writes the timetable as a GTFS zip and reads it with the real reader. */
export async function createTestFeed({ trips, stops = {}, files }: TestTimetable): Promise<Feed> {
  const parsedTrips = trips.map(parseTrip);
  const stopTimes = parsedTrips.flatMap((trip) => trip.stopTimes);
  const stopIds = new Set([...stopTimes.map((row) => String(row.stop_id)), ...Object.keys(stops)]);
  const routeIds = new Set(parsedTrips.map(({ trip }) => trip.route_id));
  const tables: Record<string, Row[]> = {
    'agency.txt': [{ agency_name: 'Valley Transit', agency_timezone: TEST_TIME_ZONE }],
    'calendar.txt': [createCalendarRow('daily', '1111111', '20260101', '20261231')],
    'routes.txt': [...routeIds].map((id) => ({
      route_id: id,
      route_short_name: id,
      route_type: 3,
    })),
    'stops.txt': [...stopIds].map((id) => {
      const { lat, lng } = locatePlace(id);
      return { stop_id: id, stop_name: `Stop ${id}`, stop_lat: lat, stop_lon: lng, ...stops[id] };
    }),
    'trips.txt': parsedTrips.map(({ trip }) => trip),
    'stop_times.txt': stopTimes,
    ...files,
  };
  const csvFiles = Object.entries(tables)
    .filter(([, rows]) => rows.length > 0)
    .map(([name, rows]) => [name, toCsv(rows)]);
  const zip = await createFeedZip(Object.fromEntries(csvFiles), { compress: false });
  return readFeed(zip, 'gtfs.zip');
}

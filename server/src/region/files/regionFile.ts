import type { CalendarDate } from '../../lib/calendar.ts';
import type { Coordinate } from '../../lib/coordinate.ts';
import type { BoundingBox } from '../../streets/streetData.ts';

export const REGION_FILE_KINDS = ['schedule', 'streets', 'addresses'] as const;
export type RegionFileKind = (typeof REGION_FILE_KINDS)[number];

/** A file is `new` until it is first activated, and `replaced` once a later version is. */
export const REGION_FILE_STATUSES = ['new', 'active', 'replaced', 'rolledBack'] as const;

export const MAX_FILE_BYTES = 250_000_000;

export const COUNT_NAMES = [
  'routes',
  'stops',
  'trips',
  'stopTimes',
  'streets',
  'areas',
  'addresses',
  'intersections',
  'skippedRows',
] as const;
export type CountName = (typeof COUNT_NAMES)[number];

export interface RegionFileInput {
  kind: RegionFileKind;
  fileName: string;
  bytes: Uint8Array;
}

export interface ScheduleDetails {
  agencyNames: string[];
  timeZone: string;
  firstServiceDate: CalendarDate;
  lastServiceDate: CalendarDate;
}

/** What validation found in a file. */
export interface RegionFileReport {
  counts: { name: CountName; count: number }[];
  center: Coordinate;
  bounds: BoundingBox;
  schedule?: ScheduleDetails;
  warnings: string[];
}

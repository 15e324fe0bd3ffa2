import type { CalendarDate } from '../lib/calendar.ts';
import type { Coordinate } from '../lib/coordinate.ts';

export const VEHICLE_MODES = [
  'bus',
  'tram',
  'subway',
  'rail',
  'ferry',
  'cableCar',
  'gondola',
  'funicular',
] as const;
export type VehicleMode = (typeof VEHICLE_MODES)[number];

export interface Stop extends Coordinate {
  id: string;
  /** Formatted for display. */
  name: string;
  parentStopIndex?: number;
  /** False only if the stop, or the station from which it inherits, is marked inaccessible. */
  allowsWheelchair: boolean;
}

export interface Route {
  id: string;
  /** The short name, or the long name if the route has none. */
  name: string;
  /** `#RRGGBB`, visible on a light and on a dark map. */
  color: string;
  mode: VehicleMode;
}

export interface Service {
  id: string;
  /** Index 0 is Monday. Absent if only calendar_dates.txt defines the service. */
  weekly?: { weekdays: boolean[]; startDate: CalendarDate; endDate: CalendarDate };
  addedDates: Set<CalendarDate>;
  removedDates: Set<CalendarDate>;
}

/** Times are seconds from the start of the service day. `endTime` is exclusive. */
export interface Frequency {
  startTime: number;
  endTime: number;
  headwaySeconds: number;
  hasExactTimes: boolean;
}

/** A trip has at least two stop times. */
export interface Trip {
  id: string;
  routeIndex: number;
  serviceIndex: number;
  /** Formatted for display; the last stop's name if the feed has no headsign. */
  headsign: string;
  blockId?: string;
  shapeIndex?: number;
  allowsWheelchair: boolean;
  /** The trip's stop times are `stopTimeCount` consecutive rows of `StopTimes`, in travel order. */
  firstStopTimeIndex: number;
  stopTimeCount: number;
  frequencies?: Frequency[];
}

export const NO_PICKUP = 1;
export const NO_DROP_OFF = 2;

/**
 * stop_times.txt, one array per column. Times are seconds from the start of the service day. They
 * are never blank and never decrease within a trip.
 */
export interface StopTimes {
  stopIndexes: Int32Array;
  arrivalTimes: Int32Array;
  departureTimes: Int32Array;
  /** Bit set of `NO_PICKUP` and `NO_DROP_OFF`. */
  restrictions: Uint8Array;
}

export const MICRODEGREES_PER_DEGREE = 1e6;

/** Shape `i` is the points from `offsets[i]` up to `offsets[i + 1]`, in microdegrees. */
export interface Shapes {
  offsets: Int32Array;
  lats: Int32Array;
  lngs: Int32Array;
}

/** A row of transfers.txt. A stop index may refer to a station. */
export interface TransferRule {
  type: 'recommended' | 'timed' | 'minimumTime' | 'prohibited' | 'inSeat' | 'inSeatProhibited';
  minimumSeconds?: number;
  fromStopIndex?: number;
  toStopIndex?: number;
  fromRouteIndex?: number;
  toRouteIndex?: number;
  fromTripIndex?: number;
  toTripIndex?: number;
}

/** A validated GTFS feed. It is plain data, so it can be passed between worker threads. */
export interface Feed {
  timeZone: string;
  agencyNames: string[];
  /** The first and last dates on which a trip runs. */
  firstServiceDate: CalendarDate;
  lastServiceDate: CalendarDate;
  stops: Stop[];
  routes: Route[];
  services: Service[];
  trips: Trip[];
  stopTimes: StopTimes;
  shapes: Shapes;
  transferRules: TransferRule[];
  /** Faults that did not prevent the import, for the validation report. */
  warnings: string[];
}

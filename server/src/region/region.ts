import type { Geocoder } from '../geocoder/geocoder.ts';
import type { CalendarDate } from '../lib/calendar.ts';
import type { Coordinate } from '../lib/coordinate.ts';
import type { Planner } from '../planner/types.ts';
import type { BoundingBox } from '../streets/streetData.ts';

type Async<Method extends (...parameters: never[]) => unknown> = (
  ...parameters: Parameters<Method>
) => Promise<ReturnType<Method>>;

export interface RegionSummary {
  /** The middle of the stops, or else of the streets or addresses. Null if nothing is imported. */
  mapCenter: Coordinate | null;
  transitAgencies: string[];
  /** The last date on which an active schedule has service. */
  lastServiceDate: CalendarDate | null;
}

/**
 * The active schedules, streets and addresses, queried in worker threads. A query rejects with a
 * 503 `ApiError` until the first load completes, and while too many queries are waiting.
 */
export interface Region {
  planTrip: Async<Planner['planTrip']>;
  listLotRoutes: Async<Planner['listLotRoutes']>;
  listLotDepartures: Async<Planner['listLotDepartures']>;
  searchPlaces: Async<Geocoder['search']>;
  reverseGeocode: Async<Geocoder['reverse']>;
  /** Returns GeoJSON text, which is too large to serialize on the main thread. */
  getBasemapJson(bbox: BoundingBox, zoom: number): Promise<string>;
  getSummary(): RegionSummary;
  isLoaded(): boolean;
  /** Calls `listener` whenever this process starts to answer from other files or lots. */
  onChange(listener: () => void): void;
  /** Resolves once this process answers from the files and lots that are now in the database. */
  refresh(): Promise<void>;
  close(): Promise<void>;
}

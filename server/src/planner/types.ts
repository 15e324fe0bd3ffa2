import type { VehicleMode } from '../gtfs/feed.ts';
import type { CalendarDate } from '../lib/calendar.ts';
import type { Coordinate } from '../lib/coordinate.ts';

export interface PlannerLot extends Coordinate {
  id: string;
  name: string;
  active: boolean;
  bikeRacks: boolean | null;
  bikeLockers: boolean | null;
  /** Both dates are inclusive. */
  closures: { startDate: CalendarDate; endDate: CalendarDate }[];
}

export interface TripQuery {
  from: Coordinate;
  to: Coordinate;
  mode: 'depart' | 'arrive';
  /** The earliest departure or the latest arrival. Not earlier than `nowMs`. */
  timeMs: number;
  nowMs: number;
  access: 'walk' | 'drive' | 'bike';
  /** The lot at which to park. */
  lotId?: string;
  /** The lot at which the rider's car or bike is parked. */
  returnLotId?: string;
  wheelchair: boolean;
}

export type StepMode = 'walk' | 'bike' | 'drive' | 'park' | VehicleMode;

export interface StepPoint extends Coordinate {
  /** Empty for the query's own `from` and `to`. */
  name: string;
  stopId?: string;
  lotId?: string;
}

export interface TransitDetails {
  tripId: string;
  routeName: string;
  routeColor: string;
  headsign: string;
  stops: (Coordinate & { name: string; arriveAt: string })[];
  isInSeatTransfer: boolean;
  headwayMinutes?: number;
}

export interface RouteStep {
  instruction: string;
  mode: StepMode;
  durationMin: number;
  departAt: string;
  arriveAt: string;
  distanceMeters: number;
  polyline: string;
  estimated: boolean;
  from: StepPoint;
  to: StepPoint;
  transit?: TransitDetails;
}

export interface RouteOption {
  index: number;
  durationMin: number;
  departAt: string;
  arriveAt: string;
  transfers: number;
  modes: StepMode[];
  polyline: string;
  steps: RouteStep[];
  hasAfternoonReturn?: boolean;
}

export interface TripPlan {
  options: RouteOption[];
  reason: 'noService' | 'outsideArea' | 'scheduleExpired' | 'noSchedule' | null;
  nextDepartAt: string | null;
  isParkAndRideAvailable?: boolean;
  lastReturnAt?: string | null;
}

/** A refusal is a value, because an error loses its class between worker threads. */
export type TripResult = { plan: TripPlan } | { invalidFields: Record<string, string> };

export interface LotRoute {
  name: string;
  color: string;
  mode: VehicleMode;
}

export interface LotDeparture {
  route: LotRoute;
  headsign: string;
  stopName: string;
  departAt: string;
}

export interface ServedStop extends Coordinate {
  name: string;
  mode: VehicleMode;
  routeNames: string[];
}

export interface Planner {
  /** Replaces the lots, inactive lots included. */
  setLots(lots: PlannerLot[]): void;
  planTrip(query: TripQuery): TripResult;
  /** Maps each lot's id to the routes that serve the lot. */
  listLotRoutes(nowMs: number): Map<string, LotRoute[]>;
  listLotDepartures(lotId: string, nowMs: number): LotDeparture[];
  listServedStops(): ServedStop[];
}

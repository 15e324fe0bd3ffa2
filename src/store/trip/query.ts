import { z } from 'zod';

import { getDistanceMeters } from '../../lib/coordinate';
import { type Waypoint, waypointSchema } from '../../lib/waypoint';

const MIN_TRIP_METERS = 100;

/** "My location" has no coordinate until the trip is planned, so it can never be stale. */
export const DEVICE_LOCATION = 'deviceLocation';

const tripPointSchema = z.union([waypointSchema, z.literal(DEVICE_LOCATION)]);

const tripTimeSchema = z.discriminatedUnion('mode', [
  z.object({ mode: z.literal('now') }),
  z.object({ mode: z.enum(['depart', 'arrive']), timeMs: z.number() }),
]);

export const tripQuerySchema = z.object({
  start: tripPointSchema.nullable(),
  end: tripPointSchema.nullable(),
  time: tripTimeSchema,
  access: z.enum(['walk', 'drive', 'bike']),
  isWheelchair: z.boolean(),
  /** A lot that every option must use: to `park` there, or to `return` to the vehicle. */
  via: z
    .object({ role: z.enum(['park', 'return']), lotId: z.string(), lotName: z.string() })
    .nullable(),
});

export type TripPoint = z.infer<typeof tripPointSchema>;
export type TripTime = z.infer<typeof tripTimeSchema>;
export type TripQuery = z.infer<typeof tripQuerySchema>;
export type Access = TripQuery['access'];
export type Vehicle = Exclude<Access, 'walk'>;

/** The positions that a search used. */
export interface TripEnds {
  start: Waypoint;
  end: Waypoint;
}

export const DEPART_NOW: TripTime = { mode: 'now' };

export const initialQuery: TripQuery = {
  start: DEVICE_LOCATION,
  end: null,
  time: DEPART_NOW,
  access: 'walk',
  isWheelchair: false,
  via: null,
};

export function toTripPoint(waypoint: Waypoint): TripPoint {
  return waypoint.isDeviceLocation ? DEVICE_LOCATION : waypoint;
}

export function getVehicle(access: Access): Vehicle {
  return access === 'bike' ? 'bike' : 'drive';
}

export function isPastTime(time: TripTime, nowMs: number): boolean {
  return time.mode !== 'now' && time.timeMs <= nowMs;
}

/** A past arrival is left as it is: no trip can meet it, and the rider must be told. */
export function clampDeparture(time: TripTime, nowMs: number): TripTime {
  return time.mode === 'depart' && isPastTime(time, nowMs) ? DEPART_NOW : time;
}

export function areEndsDistinct({ start, end }: TripEnds): boolean {
  return getDistanceMeters(start, end) > MIN_TRIP_METERS;
}

/** After a trip back is canceled the rider has no vehicle at the start, so `access` is reset. */
export function removeVia(query: TripQuery): TripQuery {
  return { ...query, via: null, access: query.via?.role === 'return' ? 'walk' : query.access };
}

/** The reverse of a trip that parks at a lot is the trip back to that lot, and vice versa. */
export function reverseQuery(query: TripQuery): TripQuery {
  const { start, end, via } = query;
  return {
    ...query,
    start: end,
    end: start,
    via: via && { ...via, role: via.role === 'park' ? 'return' : 'park' },
  };
}

import { TZDate } from '@date-fns/tz';
import { addHours, hoursToMilliseconds, max, set, startOfMinute } from 'date-fns';
import { z } from 'zod';

import type { RouteOption } from '../../api/generated';
import { i18n } from '../../i18n/i18n';
import { type Waypoint, waypointSchema } from '../../lib/waypoint';
import { DEPART_NOW, type TripEnds, type TripQuery, type TripTime } from './query';

const RETENTION_MS = hoursToMilliseconds(24);
const COMMUTE_DAY_MS = hoursToMilliseconds(14);
const TYPICAL_RETURN_HOUR = 17;
const MIN_STAY_HOURS = 1;

export const parkingSchema = z.object({
  lotId: z.string(),
  lotName: z.string(),
  vehicle: z.enum(['drive', 'bike']),
  start: waypointSchema,
  end: waypointSchema,
  /** When the outbound trip reaches `end`. */
  arriveAtMs: z.number(),
  expiresAtMs: z.number(),
});

/** Where the rider left the car or bike, with the ends of the outbound trip. */
export type Parking = z.infer<typeof parkingSchema>;

/** By the time of the trip back, the device is no longer where "My location" was. */
function toFixedWaypoint(waypoint: Waypoint, label: string): Waypoint {
  return waypoint.isDeviceLocation ? { label, lat: waypoint.lat, lng: waypoint.lng } : waypoint;
}

/** Returns the step in which `option` leaves a vehicle at a lot before its first ride. */
export function findParkStep({ steps }: RouteOption) {
  const parkIndex = steps.findIndex(({ mode }) => mode === 'park');
  const rideIndex = steps.findIndex(({ transit }) => transit);
  return parkIndex >= 0 && parkIndex < rideIndex ? steps[parkIndex] : undefined;
}

export function findParking(
  option: RouteOption,
  ends: TripEnds,
  vehicle: Parking['vehicle'],
  nowMs: number,
): Parking | undefined {
  const lot = findParkStep(option)?.to;
  if (!lot?.lotId) {
    return undefined;
  }
  return {
    lotId: lot.lotId,
    lotName: lot.name,
    vehicle,
    start: toFixedWaypoint(ends.start, i18n.t('trip.parking.formerStart')),
    end: toFixedWaypoint(ends.end, i18n.t('trip.parking.formerEnd')),
    arriveAtMs: Date.parse(option.arriveAt),
    expiresAtMs: nowMs + RETENTION_MS,
  };
}

export function isExpired(parking: Parking, nowMs: number): boolean {
  return parking.expiresAtMs <= nowMs;
}

/** True from the end of the outbound trip until the evening, while the vehicle is at the lot. */
export function isParked({ arriveAtMs }: Parking, nowMs: number): boolean {
  return arriveAtMs <= nowMs && nowMs < arriveAtMs + COMMUTE_DAY_MS;
}

/** An option that is only viewed must not replace the lot where the vehicle already is. */
export function shouldReplaceParking(current: Parking | null, viewed: Parking, nowMs: number) {
  const isOccupied = current !== null && isParked(current, nowMs);
  return !isOccupied && !isExpired(viewed, viewed.arriveAtMs);
}

/** Returns now once the rider has arrived, and before that the end of the working day. */
export function getReturnTime({ arriveAtMs }: Parking, nowMs: number, timeZone: string): TripTime {
  if (arriveAtMs <= nowMs) {
    return DEPART_NOW;
  }
  const arrival = startOfMinute(new TZDate(arriveAtMs, timeZone));
  const typicalReturn = set(arrival, { hours: TYPICAL_RETURN_HOUR, minutes: 0 });
  const departure = max([typicalReturn, addHours(arrival, MIN_STAY_HOURS)]);
  return { mode: 'depart', timeMs: departure.getTime() };
}

export function createReturnQuery(parking: Parking, time: TripTime): Partial<TripQuery> {
  const { start, end, vehicle, lotId, lotName } = parking;
  return { start: end, end: start, time, access: vehicle, via: { role: 'return', lotId, lotName } };
}

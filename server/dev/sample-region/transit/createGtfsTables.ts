import type { StreetNetwork } from '../map/StreetNetwork.ts';
import { projectPoint } from '../projection.ts';
import { createPatterns, type Pattern } from './patterns.ts';
import { ROUTE_PLANS, type RoutePlan } from './routePlans.ts';
import type { ServiceId } from './servicePlans.ts';
import type { Stop } from './StopCatalog.ts';
import { createTrips, type Trip } from './trips.ts';

const AGENCY = {
  agency_id: 'PRT',
  agency_name: 'Park Ride Transit',
  agency_url: 'https://parkridetransit.example',
  agency_timezone: 'America/New_York',
  agency_lang: 'en',
};

const WEEKDAYS = ['monday', 'tuesday', 'wednesday', 'thursday', 'friday'];
const DAYS_BY_SERVICE_ID: Record<ServiceId, string[]> = {
  weekday: WEEKDAYS,
  saturday: ['saturday'],
  sunday: ['sunday'],
};

const ROUTE_TYPE = { rail: 2, bus: 3 };
const LOCATION_TYPE = { stop: 0, station: 1 };
const WHEELCHAIR = { accessible: 1, inaccessible: 2 };

/** Returns the rows of each file of the feed, by file name. */
export function createGtfsTables(network: StreetNetwork): Record<string, object[]> {
  const { patterns, stops } = createPatterns(network);
  const trips = createTrips(patterns);
  return {
    'agency.txt': [AGENCY],
    'calendar.txt': Object.entries(DAYS_BY_SERVICE_ID).map(([id, days]) =>
      createCalendarRow(id, days),
    ),
    'routes.txt': ROUTE_PLANS.map(createRouteRow),
    'stops.txt': stops.map(createStopRow),
    'shapes.txt': patterns.flatMap(listShapeRows),
    'trips.txt': trips.map(createTripRow),
    'stop_times.txt': trips.flatMap(listStopTimeRows),
  };
}

function createCalendarRow(serviceId: string, days: string[]) {
  const dayFlags = [...WEEKDAYS, 'saturday', 'sunday'].map(
    (day) => [day, Number(days.includes(day))] as const,
  );
  return {
    service_id: serviceId,
    ...Object.fromEntries(dayFlags),
    start_date: '20200101',
    end_date: '20991231',
  };
}

function createRouteRow(route: RoutePlan) {
  return {
    route_id: route.shortName,
    agency_id: AGENCY.agency_id,
    route_short_name: route.shortName,
    route_long_name: route.longName,
    route_type: route.kind === 'rail' ? ROUTE_TYPE.rail : ROUTE_TYPE.bus,
    route_color: route.color,
    route_text_color: 'FFFFFF',
  };
}

function createStopRow(stop: Stop) {
  const { lat, lng } = projectPoint(stop.point);
  return {
    stop_id: stop.id,
    stop_name: stop.name,
    stop_lat: lat,
    stop_lon: lng,
    location_type: stop.isStation ? LOCATION_TYPE.station : LOCATION_TYPE.stop,
    parent_station: stop.parentStationId,
    wheelchair_boarding: stop.isAccessible ? WHEELCHAIR.accessible : WHEELCHAIR.inaccessible,
  };
}

function listShapeRows({ id, shape }: Pattern) {
  return shape.map(projectPoint).map(({ lat, lng }, index) => ({
    shape_id: id,
    shape_pt_lat: lat,
    shape_pt_lon: lng,
    shape_pt_sequence: index + 1,
  }));
}

function createTripRow({ id, pattern, serviceId, blockId }: Trip) {
  return {
    route_id: pattern.route.shortName,
    service_id: serviceId,
    trip_id: id,
    trip_headsign: pattern.route.headsigns[pattern.directionId],
    direction_id: pattern.directionId,
    block_id: blockId,
    shape_id: pattern.id,
    wheelchair_accessible: WHEELCHAIR.accessible,
  };
}

function listStopTimeRows({ id, pattern, startSeconds }: Trip) {
  return pattern.visits.map(({ stop, elapsedSeconds }, index) => {
    const time = formatGtfsTime(startSeconds + elapsedSeconds);
    return {
      trip_id: id,
      arrival_time: time,
      departure_time: time,
      stop_id: stop.id,
      stop_sequence: index + 1,
    };
  });
}

/** Rounds to the minute, as a printed timetable does. Hours continue past 24. */
function formatGtfsTime(seconds: number): string {
  const minutes = Math.round(seconds / 60);
  const pad = (value: number) => String(value).padStart(2, '0');
  return `${pad(Math.floor(minutes / 60))}:${pad(minutes % 60)}:00`;
}

import { getClamped } from '../geometry.ts';
import type { Pattern } from './patterns.ts';
import {
  EVENING_PEAK_SERVICE,
  MORNING_PEAK_SERVICE,
  type Period,
  type ServicePlan,
} from './servicePlans.ts';

export interface Trip {
  id: string;
  pattern: Pattern;
  serviceId: string;
  blockId: string;
  startSeconds: number;
}

interface Vehicle {
  blockId: string;
  lastPattern: Pattern;
  availableSeconds: number;
}

const LAYOVER_SECONDS = 300;
/** Patterns start up to this many minutes late, so that routes do not all leave on the hour. */
const STAGGER_MINUTES = 9;

export function createTrips(patterns: Pattern[]): Trip[] {
  const departures = patterns.flatMap((pattern, patternIndex) =>
    Object.entries(getServicePlan(pattern)).flatMap(([serviceId, periods]) =>
      periods.flatMap(listDepartureMinutes).map((minutes, index) => ({
        id: `${pattern.id}-${serviceId}-${index + 1}`,
        pattern,
        serviceId,
        startSeconds: (minutes + (patternIndex % STAGGER_MINUTES)) * 60,
      })),
    ),
  );
  departures.sort((first, second) => first.startSeconds - second.startSeconds);
  return assignBlocks(departures);
}

function getServicePlan({ route, directionId }: Pattern): ServicePlan {
  if (route.kind !== 'express') {
    return route.service;
  }
  return directionId === 0 ? EVENING_PEAK_SERVICE : MORNING_PEAK_SERVICE;
}

function listDepartureMinutes([startHour, endHour, headwayMinutes]: Period): number[] {
  const departureCount = Math.ceil(((endHour - startHour) * 60) / headwayMinutes);
  return Array.from(
    { length: departureCount },
    (_, index) => startHour * 60 + index * headwayMinutes,
  );
}

/** Gives each departure, in time order, to a vehicle of its route that waits at its first stop. */
function assignBlocks(departures: Omit<Trip, 'blockId'>[]): Trip[] {
  const fleets = new Map<string, Vehicle[]>();
  return departures.map((departure) => {
    const { pattern, serviceId, startSeconds } = departure;
    const fleetId = `${pattern.route.shortName}-${serviceId}`;
    const fleet = fleets.get(fleetId) ?? [];
    const waiting = fleet.find(
      (vehicle) => vehicle.lastPattern !== pattern && vehicle.availableSeconds <= startSeconds,
    );
    const blockId = waiting?.blockId ?? `${fleetId}-${fleet.length + 1}`;
    const endSeconds = startSeconds + getClamped(pattern.visits, Infinity).elapsedSeconds;
    fleets.set(fleetId, [
      ...fleet.filter((vehicle) => vehicle !== waiting),
      { blockId, lastPattern: pattern, availableSeconds: endSeconds + LAYOVER_SECONDS },
    ]);
    return { ...departure, blockId };
  });
}

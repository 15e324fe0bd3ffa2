import { expect } from 'vitest';

import type { Feed, Trip } from '../feed.ts';

function isConsistent(trip: Trip, { routes, services, stops, stopTimes }: Feed): boolean {
  let previousTime = 0;
  for (let offset = 0; offset < trip.stopTimeCount; offset++) {
    const index = trip.firstStopTimeIndex + offset;
    const arrivalTime = stopTimes.arrivalTimes[index];
    const isInOrder = previousTime <= arrivalTime && arrivalTime <= stopTimes.departureTimes[index];
    if (!isInOrder || !stops[stopTimes.stopIndexes[index]]) {
      return false;
    }
    previousTime = stopTimes.departureTimes[index];
  }
  const hasReferences = trip.routeIndex < routes.length && trip.serviceIndex < services.length;
  return hasReferences && trip.stopTimeCount >= 2 && trip.headsign !== '';
}

/** Checks the guarantees that the `Feed` type documents. */
export function expectConsistentFeed(feed: Feed): void {
  expect(feed.trips.filter((trip) => !isConsistent(trip, feed))).toEqual([]);
  expect(feed.stops.filter(({ lat, lng }) => !Number.isFinite(lat + lng))).toEqual([]);
  expect(feed.firstServiceDate <= feed.lastServiceDate).toBe(true);
}

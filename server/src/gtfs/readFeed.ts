import { getOrInsert } from '../lib/collections.ts';
import { InputFileError } from '../lib/InputFileError.ts';
import type { Feed, Trip } from './feed.ts';
import { FeedArchive } from './FeedArchive.ts';
import { findServiceDateRange } from './findServiceDateRange.ts';
import { formatHeadsign } from './formatName.ts';
import { readAgencies } from './readAgencies.ts';
import { readFrequencies } from './readFrequencies.ts';
import { readRoutes } from './readRoutes.ts';
import { readServices } from './readServices.ts';
import { readShapes } from './readShapes.ts';
import { readStops } from './readStops.ts';
import { readStopTimes } from './readStopTimes.ts';
import { readTransferRules } from './readTransferRules.ts';
import { readTrips } from './readTrips.ts';
import { Registry } from './Registry.ts';

function formatHeadsigns({ trips, routes, stops, stopTimes }: Feed): void {
  const headsignsByKey = new Map<string, string>();
  for (const trip of trips) {
    const key = `${trip.routeIndex} ${trip.headsign}`;
    const headsign = getOrInsert(headsignsByKey, key, () =>
      formatHeadsign(trip.headsign, routes[trip.routeIndex].name),
    );
    const lastStopIndex = stopTimes.stopIndexes[trip.firstStopTimeIndex + trip.stopTimeCount - 1];
    trip.headsign = headsign || stops[lastStopIndex].name;
  }
}

function removeMissingShapes({ trips, shapes: { offsets } }: Feed, archive: FeedArchive): void {
  for (const trip of trips) {
    if (
      trip.shapeIndex !== undefined &&
      offsets[trip.shapeIndex + 1] - offsets[trip.shapeIndex] < 2
    ) {
      const cause = 'Trips whose shape is missing are drawn straight from stop to stop';
      archive.addWarning(cause, `trip ${trip.id}`);
      trip.shapeIndex = undefined;
    }
  }
}

/** Reads a zipped GTFS feed. Throws `InputFileError` if the feed is invalid or exceeds a limit. */
export async function readFeed(bytes: Buffer, fileName: string): Promise<Feed> {
  const archive = await FeedArchive.open(bytes, fileName);
  const agencies = await readAgencies(archive);
  const stopTable = await readStops(archive);
  const routes = await readRoutes(archive);
  const services = await readServices(archive);
  const tripTable = await readTrips(archive, routes, services);
  const stopTimes = await readStopTimes(archive, stopTable, tripTable);

  const trips = new Registry<Trip>();
  tripTable.trips.items.filter((trip) => trip.stopTimeCount > 0).forEach((trip) => trips.add(trip));
  const usedServices = new Set(trips.items.map((trip) => services.items[trip.serviceIndex]));
  const serviceDateRange = findServiceDateRange([...usedServices]);
  if (!serviceDateRange) {
    const cause = [
      'no trip has both a service date and two stop times.',
      ...archive.listWarnings(),
    ];
    throw new InputFileError(fileName, cause.join(' '));
  }
  await readFrequencies(archive, trips);

  const feed: Feed = {
    ...agencies,
    ...serviceDateRange,
    stops: stopTable.stops.items,
    routes: routes.items,
    services: services.items,
    trips: trips.items,
    stopTimes,
    transferRules: await readTransferRules(archive, { stops: stopTable.stops, routes, trips }),
    shapes: await readShapes(archive, tripTable.shapeIndexesById),
    warnings: [],
  };
  formatHeadsigns(feed);
  removeMissingShapes(feed, archive);
  return { ...feed, warnings: archive.listWarnings() };
}

import type { Route, Service, Trip } from './feed.ts';
import type { FeedArchive } from './FeedArchive.ts';
import { Registry } from './Registry.ts';

const TRIPS = {
  name: 'trips.txt',
  requiredColumns: ['route_id', 'service_id', 'trip_id'],
  optionalColumns: ['trip_headsign', 'block_id', 'shape_id', 'wheelchair_accessible'],
} as const;

/** The trips have no stop times yet, and their headsigns are as the feed wrote them. */
export async function readTrips(
  archive: FeedArchive,
  routes: Registry<Route>,
  services: Registry<Service>,
) {
  const trips = new Registry<Trip>();
  const ignoredTripIds = new Set<string>();
  const shapeIndexesById = new Map<string, number>();

  await archive.readTable(TRIPS, (row, columns) => {
    if (trips.isDuplicate(archive, row, columns.trip_id)) {
      return;
    }
    const id = row.getText(columns.trip_id);
    const routeIndex = routes.findIndex(row.getRequiredText(columns.route_id));
    if (routeIndex === undefined) {
      throw row.createValueError(columns.route_id, 'is not in routes.txt');
    }
    const serviceIndex = services.findIndex(row.getRequiredText(columns.service_id));
    if (serviceIndex === undefined) {
      archive.addRowWarning('Trips without service dates were left out', row, columns.service_id);
      ignoredTripIds.add(id);
      return;
    }
    const shapeId = row.getText(columns.shape_id);
    if (shapeId !== '' && !shapeIndexesById.has(shapeId)) {
      shapeIndexesById.set(shapeId, shapeIndexesById.size);
    }
    trips.add({
      id,
      routeIndex,
      serviceIndex,
      headsign: row.getText(columns.trip_headsign),
      blockId: row.getText(columns.block_id) || undefined,
      shapeIndex: shapeIndexesById.get(shapeId),
      allowsWheelchair: row.getText(columns.wheelchair_accessible) !== '2',
      firstStopTimeIndex: 0,
      stopTimeCount: 0,
    });
  });

  return { trips, ignoredTripIds, shapeIndexesById };
}

export type TripTable = Awaited<ReturnType<typeof readTrips>>;

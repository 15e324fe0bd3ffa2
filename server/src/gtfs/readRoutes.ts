import { chooseRouteColor } from './chooseRouteColor.ts';
import type { Route, VehicleMode } from './feed.ts';
import type { FeedArchive } from './FeedArchive.ts';
import { formatName } from './formatName.ts';
import { Registry } from './Registry.ts';

const ROUTES = {
  name: 'routes.txt',
  requiredColumns: ['route_id', 'route_type'],
  optionalColumns: ['route_short_name', 'route_long_name', 'route_color'],
} as const;

/** Inclusive ranges of route_type. Values from 100 are the extended route types. */
const ROUTE_TYPE_RANGES: [first: number, last: number, mode: VehicleMode][] = [
  [0, 0, 'tram'],
  [1, 1, 'subway'],
  [2, 2, 'rail'],
  [3, 3, 'bus'],
  [4, 4, 'ferry'],
  [5, 5, 'cableCar'],
  [6, 6, 'gondola'],
  [7, 7, 'funicular'],
  [11, 11, 'bus'],
  [12, 12, 'subway'],
  [100, 199, 'rail'],
  [200, 299, 'bus'],
  [300, 399, 'rail'],
  [400, 699, 'subway'],
  [700, 899, 'bus'],
  [900, 999, 'tram'],
  [1000, 1099, 'ferry'],
  [1200, 1299, 'ferry'],
  [1300, 1399, 'gondola'],
  [1400, 1499, 'funicular'],
];

function findMode(routeType: number): VehicleMode | undefined {
  return ROUTE_TYPE_RANGES.find(([first, last]) => routeType >= first && routeType <= last)?.[2];
}

export async function readRoutes(archive: FeedArchive): Promise<Registry<Route>> {
  const routes = new Registry<Route>();

  await archive.readTable(ROUTES, (row, columns) => {
    if (routes.isDuplicate(archive, row, columns.route_id)) {
      return;
    }
    const id = row.getText(columns.route_id);
    const name =
      row.getText(columns.route_short_name) ||
      formatName(row.getText(columns.route_long_name)) ||
      id;
    const mode = findMode(row.getInteger(columns.route_type));
    if (!mode) {
      const cause = 'Routes with an unsupported vehicle type are shown as buses';
      archive.addRowWarning(cause, row, columns.route_type);
    }
    const color = chooseRouteColor(row.getText(columns.route_color), name);
    routes.add({ id, name, color, mode: mode ?? 'bus' });
  });

  return routes;
}

import {
  getDistance,
  getNearestPoint,
  listPairs,
  movePoint,
  offsetLine,
  type Point,
} from '../geometry.ts';
import { isDowntown } from './arterials.ts';
import { getDistrict } from './districts.ts';
import type { NameGenerator } from './names.ts';
import { type StreetNetwork } from './StreetNetwork.ts';
import { RIVER_CENTERLINE } from './terrain.ts';
import type { Site } from './traceStreet.ts';

const PARK_ATTEMPT_COUNT = 900;
const PARK_RANGE_METERS = 10_500;
const PARK_SPACING_METERS = 800;
const TRAIL_OFFSET_METERS = 205;

/** Reserves small parks in the land that the main roads leave free. */
export function addNeighborhoodParks(
  { network, terrain, random }: Site,
  createName: NameGenerator,
) {
  const centers: Point[] = [];
  for (let attempt = 0; attempt < PARK_ATTEMPT_COUNT; attempt++) {
    const bearing = random.getBetween(0, 2 * Math.PI);
    const center = movePoint([0, 0], bearing, random.getBetween(0, PARK_RANGE_METERS));
    const { gridRadians } = getDistrict(center);
    const orientation = gridRadians ?? bearing;
    const skewRadians = gridRadians === undefined ? 0.3 : 0;
    const radiusMeters = random.getBetween(120, 270);
    const corners = [0.6, Math.PI - 0.6, Math.PI + 0.6, -0.6].map((angle) =>
      movePoint(
        center,
        orientation + angle + random.getBetween(-skewRadians, skewRadians),
        radiusMeters,
      ),
    );
    const isObstructed = listPairs([...corners, ...corners]).some(
      ([start, end]) =>
        network.listCrossings(start, end).length + terrain.listCrossedAreas(start, end).length > 0,
    );
    const isIsolated = centers.every((other) => getDistance(other, center) > PARK_SPACING_METERS);
    if (isIsolated && !isObstructed && !isDowntown(center) && !terrain.isInsideArea(center)) {
      terrain.addArea('park', createName(['Park']), corners);
      centers.push(center);
    }
  }
}

/** Adds a trail along the north bank, with stairs and a footpath up to downtown. */
export function addRiverTrail(network: StreetNetwork): void {
  const riverReach = RIVER_CENTERLINE.filter(([x]) => x > -4600 && x < 4200);
  const points = offsetLine(riverReach, () => -TRAIL_OFFSET_METERS);
  network.addConnectedWay({ highway: 'cycleway', name: 'Tamarack River Trail', points });

  const connectors = [
    { highway: 'steps', name: 'Canal Steps', street: '5th St' },
    { highway: 'footway', name: 'Ferry Walk', street: '11th St' },
  ] as const;
  for (const { highway, name, street } of connectors) {
    const start = network.getJunction(['Water St', street]);
    const end = getNearestPoint(network.getWay('Tamarack River Trail').points, start);
    network.addConnectedWay({ highway, name, points: [start, end] });
  }
}

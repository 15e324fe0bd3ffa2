import type { CameraTarget } from '../../../components';
import type { Coordinate } from '../../../lib/coordinate';
import type { LotRanking } from '../../../lib/lots';

const FITTED_LOT_COUNT = 3;
const AREA_ZOOM = 12;

/** Returns the point opposite `point` with respect to `center`. */
function reflectCoordinate(point: Coordinate, center: Coordinate): Coordinate {
  return { lat: 2 * center.lat - point.lat, lng: 2 * center.lng - point.lng };
}

function getBoundingCorners(coordinates: Coordinate[]): Coordinate[] {
  const latitudes = coordinates.map(({ lat }) => lat);
  const longitudes = coordinates.map(({ lng }) => lng);
  return [
    { lat: Math.min(...latitudes), lng: Math.min(...longitudes) },
    { lat: Math.max(...latitudes), lng: Math.max(...longitudes) },
  ];
}

/** Shows `origin` and its nearest lots, centered on `origin` if they are nearby, or else all lots. */
export function getCameraTarget(
  { scope, rankedLots }: LotRanking,
  origin: Coordinate | null,
): CameraTarget | undefined {
  const lots = rankedLots.map(({ lot }) => lot);
  if (lots.length === 0) {
    return origin ? { center: origin, zoom: AREA_ZOOM } : undefined;
  }
  if (!origin) {
    return { coordinates: getBoundingCorners(lots) };
  }
  const nearestLots = lots.slice(0, FITTED_LOT_COUNT);
  if (scope === 'widened') {
    return { coordinates: getBoundingCorners([origin, ...nearestLots]) };
  }
  const reflections = nearestLots.map((lot) => reflectCoordinate(lot, origin));
  return { coordinates: getBoundingCorners([...nearestLots, ...reflections]) };
}

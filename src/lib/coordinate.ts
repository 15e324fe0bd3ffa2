/** A WGS 84 position in degrees. */
export interface Coordinate {
  lat: number;
  lng: number;
}

const EARTH_RADIUS_METERS = 6_371_000;

function toRadians(degrees: number): number {
  return (degrees * Math.PI) / 180;
}

/** Returns the haversine distance. */
export function getDistanceMeters(from: Coordinate, to: Coordinate): number {
  const latitudeTerm = Math.sin(toRadians(to.lat - from.lat) / 2) ** 2;
  const longitudeTerm = Math.sin(toRadians(to.lng - from.lng) / 2) ** 2;
  const haversine =
    latitudeTerm + Math.cos(toRadians(from.lat)) * Math.cos(toRadians(to.lat)) * longitudeTerm;
  return 2 * EARTH_RADIUS_METERS * Math.asin(Math.sqrt(haversine));
}

/** Returns the API's `lat,lng` parameter format. */
export function formatCoordinate({ lat, lng }: Coordinate): string {
  return `${lat.toFixed(6)},${lng.toFixed(6)}`;
}

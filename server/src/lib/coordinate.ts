import { distance } from 'geokdbush';

/** A WGS 84 position in degrees. */
export interface Coordinate {
  lat: number;
  lng: number;
}

/** Returns the great-circle distance. */
export function getDistanceMeters(from: Coordinate, to: Coordinate): number {
  return distance(from.lng, from.lat, to.lng, to.lat) * 1000;
}

import type { Point } from './geometry.ts';
import { CITY_CENTER } from './landmarks.ts';

const METERS_PER_DEGREE_LAT = 111_015;
const METERS_PER_DEGREE_LNG = 86_626;
/** The downtown grid follows the river bank, not the compass. */
const GRID_ROTATION_RADIANS = -0.24;
const COSINE = Math.cos(GRID_ROTATION_RADIANS);
const SINE = Math.sin(GRID_ROTATION_RADIANS);

export function projectPoint([x, y]: Point): { lat: number; lng: number } {
  return {
    lat: roundDegrees(CITY_CENTER.lat + (x * SINE + y * COSINE) / METERS_PER_DEGREE_LAT),
    lng: roundDegrees(CITY_CENTER.lng + (x * COSINE - y * SINE) / METERS_PER_DEGREE_LNG),
  };
}

function roundDegrees(degrees: number): number {
  return Math.round(degrees * 1e6) / 1e6;
}

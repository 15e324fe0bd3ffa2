import {
  getClamped,
  getDistance,
  getHeading,
  interpolatePoint,
  listPairs,
  movePoint,
  RIGHT_ANGLE,
  type Point,
} from './geometry.ts';
import { CITY_NAME } from './landmarks.ts';
import { DOWNTOWN_BLOCK_METERS, isDowntown } from './map/arterials.ts';
import { getDistrict } from './map/districts.ts';
import { isSurfaceStreet, type Way } from './map/StreetNetwork.ts';
import type { Terrain } from './map/terrain.ts';
import type { Site } from './map/traceStreet.ts';
import { projectPoint } from './projection.ts';

const SETBACK_METERS = 18;
const FIRST_OFFSET_METERS = 15;
const DOWNTOWN_SPACING_METERS = 30;
const SPACING_METERS = 210;
const NUMBERS_PER_BLOCK = 100;

/** Returns rows with the columns of an OpenAddresses file. */
export function listAddressRows({ network, terrain }: Site) {
  return network.ways.filter(isSurfaceStreet).flatMap((way) =>
    listHouses(way, terrain).map(({ point, houseNumber }) => {
      const { lat, lng } = projectPoint(point);
      return {
        LON: lng,
        LAT: lat,
        NUMBER: houseNumber,
        STREET: way.name,
        UNIT: '',
        CITY: CITY_NAME,
        REGION: 'VA',
        POSTCODE: getDistrict(point).postcode,
      };
    }),
  );
}

/** Numbers rise by 100 a block with distance from the center; odd numbers are on the left. */
function listHouses(way: Way, terrain: Terrain): { point: Point; houseNumber: number }[] {
  const isDowntownStreet = way.points.every(isDowntown);
  const points = orientStreet(way.points, isDowntownStreet);
  const spacingMeters = isDowntownStreet ? DOWNTOWN_SPACING_METERS : SPACING_METERS;
  const originMeters = isDowntownStreet
    ? DOWNTOWN_BLOCK_METERS
    : getDistance([0, 0], getClamped(points, 0));
  // Only the planned roads run through parks and over water.
  const canCrossAreas = way.highway !== 'residential' && way.highway !== 'tertiary';

  const houses = [];
  let startMeters = 0;
  let houseIndex = 0;
  let houseMeters = FIRST_OFFSET_METERS;
  for (const [start, end] of listPairs(points)) {
    const segmentMeters = getDistance(start, end);
    while (houseMeters < startMeters + segmentMeters) {
      const isOdd = houseIndex % 2 === 1;
      const curb = interpolatePoint(start, end, (houseMeters - startMeters) / segmentMeters);
      const side = getHeading(start, end) + (isOdd ? RIGHT_ANGLE : -RIGHT_ANGLE);
      const blockCount = (originMeters + houseMeters) / DOWNTOWN_BLOCK_METERS;
      const evenNumber = 2 * Math.round((blockCount * NUMBERS_PER_BLOCK) / 2);
      if (!canCrossAreas || !terrain.isInsideArea(curb)) {
        houses.push({
          point: movePoint(curb, side, SETBACK_METERS),
          houseNumber: evenNumber + Number(isOdd),
        });
      }
      houseIndex += 1;
      houseMeters += spacingMeters;
    }
    startMeters += segmentMeters;
  }
  return houses;
}

/** Downtown streets count from the southwest corner of the grid, and others from the center. */
function orientStreet(points: Point[], isDowntownStreet: boolean): Point[] {
  const getRank = (point: Point) =>
    isDowntownStreet ? point[0] + point[1] : getDistance([0, 0], point);
  const isReversed = getRank(getClamped(points, 0)) > getRank(getClamped(points, Infinity));
  return isReversed ? [...points].reverse() : points;
}

import type { Feature } from 'geojson';

import type { Coordinate } from '../../lib/coordinate.ts';
import { getLongitudeScale, METERS_PER_DEGREE } from '../geometry.ts';
import type { Tags } from '../import/tags.ts';
import { readStreets } from '../readStreets.ts';
import type { StreetData } from '../streetData.ts';

const ORIGIN = { lat: 39, lng: -78 };

/** `x` and `y` are meters east and north of the origin. */
export function toCoordinate(x: number, y: number): Coordinate {
  return {
    lat: ORIGIN.lat + y / METERS_PER_DEGREE,
    lng: ORIGIN.lng + x / (METERS_PER_DEGREE * getLongitudeScale(ORIGIN.lat)),
  };
}

/** Reads `0,0 100,0` as two positions, in meters east and north of the origin. */
function parsePositions(offsets: string): number[][] {
  return offsets.split(' ').map((offset) => {
    const [x, y] = offset.split(',').map(Number);
    const { lat, lng } = toCoordinate(x, y);
    return [lng, lat];
  });
}

export function createLine(offsets: string, tags: Tags): Feature {
  return {
    type: 'Feature',
    properties: tags,
    geometry: { type: 'LineString', coordinates: parsePositions(offsets) },
  };
}

export function createStreet(offsets: string, tags: Tags = {}): Feature {
  return createLine(offsets, { highway: 'residential', ...tags });
}

/** `corners` are two opposite corners of a rectangle. */
export function createArea(corners: string, tags: Tags): Feature {
  const [[west, south], [east, north]] = parsePositions(corners);
  const ring = [
    [west, south],
    [east, south],
    [east, north],
    [west, north],
    [west, south],
  ];
  return { type: 'Feature', properties: tags, geometry: { type: 'Polygon', coordinates: [ring] } };
}

export function toGeoJsonBytes(features: Feature[]): Buffer {
  return Buffer.from(JSON.stringify({ type: 'FeatureCollection', features }));
}

export function createTestStreets(...features: Feature[]): Promise<StreetData> {
  return readStreets(toGeoJsonBytes(features), 'streets.geojson');
}

import type { Feature, FeatureCollection, Position } from 'geojson';
import { getClamped, listPairs, type Point } from '../geometry.ts';
import { projectPoint } from '../projection.ts';
import type { Way } from './StreetNetwork.ts';
import type { Area, Terrain } from './terrain.ts';
import type { Site } from './traceStreet.ts';

interface Section {
  isBridge: boolean;
  points: Point[];
}

/** Returns the map with OpenStreetMap tags as feature properties. */
export function createGeoJson({ network, terrain }: Site): FeatureCollection {
  const wayFeatures = network.ways.flatMap((way) =>
    splitAtBridges(way, terrain).map((section) => createWayFeature(way, section)),
  );
  return {
    type: 'FeatureCollection',
    features: [...terrain.areas.map(createAreaFeature), ...wayFeatures],
  };
}

/** Splits `way`, which starts on land, into sections on land and sections over water. */
function splitAtBridges(way: Way, terrain: Terrain): Section[] {
  const sections: Section[] = [];
  let isOverWater = false;
  for (const [start, end] of listPairs(way.points)) {
    const bankCount = terrain
      .listCrossedAreas(start, end)
      .filter((area) => area.kind === 'water').length;
    const isBridge = isOverWater || bankCount > 0;
    if (sections.at(-1)?.isBridge !== isBridge) {
      sections.push({ isBridge, points: [start] });
    }
    getClamped(sections, Infinity).points.push(end);
    if (bankCount % 2 === 1) {
      isOverWater = !isOverWater;
    }
  }
  return sections;
}

function createWayFeature({ highway, name, isOneway }: Way, section: Section): Feature {
  return {
    type: 'Feature',
    properties: {
      highway,
      name,
      ...(isOneway && { oneway: 'yes' }),
      ...(section.isBridge && { bridge: 'yes' }),
    },
    geometry: { type: 'LineString', coordinates: section.points.map(toPosition) },
  };
}

function createAreaFeature({ kind, name, outline }: Area): Feature {
  return {
    type: 'Feature',
    properties: kind === 'water' ? { natural: 'water', name } : { leisure: 'park', name },
    geometry: { type: 'Polygon', coordinates: [outline.map(toPosition)] },
  };
}

function toPosition(point: Point): Position {
  const { lat, lng } = projectPoint(point);
  return [lng, lat];
}

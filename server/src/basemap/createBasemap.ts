import simplify from 'simplify-js';

import { BoxIndex } from '../streets/BoxIndex.ts';
import { getBounds, getLongitudeScale, listPoints, type Polyline } from '../streets/geometry.ts';
import type { BoundingBox, StreetData } from '../streets/streetData.ts';
import type { BasemapFeature, BasemapFeatures } from './contract.ts';
import { listShapes, type Shape } from './shapes.ts';

const TILE_SIZE_PIXELS = 256;
/** A box that is larger than this at the requested zoom gets the detail of a lower zoom. */
const MAX_VIEW_SIZE_PIXELS = 3000;
const TOLERANCE_PIXELS = 0.5;
const MIN_SIZE_PIXELS = 4;

export interface Basemap {
  /** Returns the features that intersect `bbox` in paint order, generalized for `zoom`. */
  getFeatures(bbox: BoundingBox, zoom: number): BasemapFeatures;
}

function getDetailZoom([west, south, east, north]: BoundingBox, zoom: number): number {
  const spanDegrees = Math.max(east - west, north - south, 0);
  return Math.min(zoom, Math.log2((360 * MAX_VIEW_SIZE_PIXELS) / (TILE_SIZE_PIXELS * spanDegrees)));
}

/** Drops the points and the decimals that would not move the line by a pixel. */
function generalizeLine(line: Polyline, pixelDegrees: number): number[][] {
  const scale = 10 ** Math.ceil(-Math.log10(pixelDegrees * TOLERANCE_PIXELS));
  const points = listPoints(line).map(({ lat, lng }) => ({ x: lng, y: lat }));
  return simplify(points, pixelDegrees * TOLERANCE_PIXELS).map(({ x, y }) => [
    Math.round(x * scale) / scale,
    Math.round(y * scale) / scale,
  ]);
}

function toFeature(
  { style, name, lines, isArea }: Shape,
  zoom: number,
  pixelDegrees: number,
): BasemapFeature | undefined {
  const [outline, ...holes] = lines.map((line) => generalizeLine(line, pixelDegrees));
  const isRing = (ring: number[][]) => ring.length > 3;
  if (isArea && !isRing(outline)) {
    return undefined;
  }
  return {
    type: 'Feature',
    properties:
      name && zoom >= style.minNameZoom ? { kind: style.kind, name } : { kind: style.kind },
    geometry: isArea
      ? { type: 'Polygon', coordinates: [outline, ...holes.filter(isRing)] }
      : { type: 'LineString', coordinates: outline },
  };
}

export function createBasemap(streets: StreetData | undefined): Basemap {
  if (!streets) {
    return { getFeatures: () => ({ type: 'FeatureCollection', features: [] }) };
  }
  const shapes = listShapes(streets);
  const index = new BoxIndex(shapes.count, (shapeIndex) =>
    getBounds(shapes.get(shapeIndex).lines[0]),
  );
  return {
    getFeatures(bbox, requestedZoom) {
      const zoom = getDetailZoom(bbox, requestedZoom);
      // The data's latitude, not the box's, so that adjacent tiles generalize a line alike.
      const pixelDegrees =
        (360 * getLongitudeScale(streets.bounds[1])) / (TILE_SIZE_PIXELS * 2 ** zoom);
      const isVisible = ({ style, lines }: Shape) => {
        if (zoom < style.minZoom) {
          return false;
        }
        const [west, south, east, north] = getBounds(lines[0]);
        const sizePixels = Math.max(east - west, north - south) / pixelDegrees;
        return zoom >= style.minCompleteZoom || sizePixels >= MIN_SIZE_PIXELS;
      };
      const features = index
        .search(bbox)
        .map(shapes.get)
        .filter(isVisible)
        .sort((first, second) => first.style.paintOrder - second.style.paintOrder)
        .flatMap((shape) => toFeature(shape, zoom, pixelDegrees) ?? []);
      return { type: 'FeatureCollection', features };
    },
  };
}

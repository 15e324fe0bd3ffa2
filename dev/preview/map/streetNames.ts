import L from 'leaflet';

import type { BasemapColors } from './basemapStyle';

export const STREET_NAME_FONT = '10px Figtree-SemiBold';
const HALO_WIDTH = 3;
const LABEL_MARGIN = 8;

export interface NamedStreet {
  name: string;
  /** In pixels from the tile's top left corner. */
  points: L.Point[];
}

function listSegments(points: L.Point[]): [L.Point, L.Point][] {
  return points.slice(1).map((point, index) => [points[index], point]);
}

/** Writes each name once, along a straight stretch where it clears the tile's edge and other names. */
export function drawStreetNames(
  context: CanvasRenderingContext2D,
  streets: NamedStreet[],
  tileSize: number,
  colors: BasemapColors,
) {
  context.font = STREET_NAME_FONT;
  context.textAlign = 'center';
  context.textBaseline = 'middle';
  context.lineWidth = HALO_WIDTH;
  context.strokeStyle = colors.land;
  context.fillStyle = colors.label;

  const tileBounds = L.bounds([0, 0], [tileSize, tileSize]);
  const boundsByName = new Map<string, L.Bounds>();

  for (const { name, points } of streets) {
    const textWidth = context.measureText(name).width;
    for (const [start, end] of listSegments(L.LineUtil.simplify(points, HALO_WIDTH))) {
      const center = start.add(end).divideBy(2);
      const angle = Math.atan((end.y - start.y) / (end.x - start.x));
      const extent = L.point(Math.cos(angle), Math.abs(Math.sin(angle)))
        .multiplyBy(textWidth / 2)
        .add([LABEL_MARGIN, LABEL_MARGIN]);
      const bounds = L.bounds(center.subtract(extent), center.add(extent));
      const isDrawable =
        !boundsByName.has(name) &&
        start.distanceTo(end) >= textWidth &&
        tileBounds.contains(bounds) &&
        ![...boundsByName.values()].some((other) => other.intersects(bounds));

      if (isDrawable) {
        boundsByName.set(name, bounds);
        context.save();
        context.translate(center.x, center.y);
        context.rotate(angle);
        context.strokeText(name, 0, 0);
        context.fillText(name, 0, 0);
        context.restore();
      }
    }
  }
}

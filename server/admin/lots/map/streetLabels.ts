import L from 'leaflet';

import type { Schemas } from '../../api/client.ts';
import { createTextElement } from './mapContext.ts';

type Feature = Schemas['Basemap']['features'][number];

interface Label {
  name: string;
  center: L.Point;
  angleRadians: number;
  /** Of the straight stretch of street that the label lies on. */
  lengthPixels: number;
}

const CHARACTER_WIDTH_PIXELS = 6;
const MIN_STRETCH_PIXELS = 40;
const STRAIGHTNESS_TOLERANCE_PIXELS = 4;
const MIN_REPEAT_DISTANCE_PIXELS = 400;

/** Returns a label for each straight stretch of a named line that is in view. */
function listCandidates(map: L.Map, { properties: { name }, geometry }: Feature): Label[] {
  if (!name || geometry.type !== 'LineString') {
    return [];
  }
  const viewBounds = map.getPixelBounds();
  const points = L.LineUtil.simplify(
    geometry.coordinates.map(([lng, lat]) => map.project([lat, lng])),
    STRAIGHTNESS_TOLERANCE_PIXELS,
  );
  return points.slice(1).flatMap((point, index) => {
    const stretch = L.LineUtil.clipSegment(points[index], point, viewBounds);
    if (!stretch) {
      return [];
    }
    const [start, end] = stretch;
    return {
      name,
      center: start.add(end).divideBy(2),
      angleRadians: Math.atan((end.y - start.y) / (end.x - start.x)),
      lengthPixels: start.distanceTo(end),
    };
  });
}

function isTooClose(a: Label, b: Label): boolean {
  const minDistance =
    a.name === b.name
      ? MIN_REPEAT_DISTANCE_PIXELS
      : ((a.name.length + b.name.length) / 2) * CHARACTER_WIDTH_PIXELS;
  return a.center.distanceTo(b.center) < minDistance;
}

/** Names the longest stretches of street in view, leaving out labels that would overlap. */
export function createStreetLabels(map: L.Map, features: Feature[]): L.Marker[] {
  const candidates = features
    .flatMap((feature) => listCandidates(map, feature))
    .filter((label) => label.lengthPixels >= MIN_STRETCH_PIXELS)
    .sort((a, b) => b.lengthPixels - a.lengthPixels);
  const labels: Label[] = [];
  for (const candidate of candidates) {
    if (!labels.some((label) => isTooClose(label, candidate))) {
      labels.push(candidate);
    }
  }

  return labels.map(({ name, center, angleRadians }) => {
    const html = createTextElement(name);
    html.style.transform = `translate(-50%, -50%) rotate(${angleRadians}rad)`;
    const icon = L.divIcon({ html, className: 'street-label', iconSize: [0, 0] });
    return L.marker(map.unproject(center), {
      icon,
      pane: 'tilePane',
      zIndexOffset: 10_000,
      interactive: false,
      keyboard: false,
    });
  });
}

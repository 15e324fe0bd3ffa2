import type { Polyline } from '../streets/geometry.ts';
import {
  getRoadClass,
  getWayPoints,
  type AreaKind,
  type RoadClass,
  type StreetData,
} from '../streets/streetData.ts';
import type { BasemapFeature } from './contract.ts';

interface ShapeStyle {
  kind: BasemapFeature['properties']['kind'];
  paintOrder: number;
  minZoom: number;
  /** Below this zoom, shapes that span only a few pixels are left out. */
  minCompleteZoom: number;
  minNameZoom: number;
}

export interface Shape {
  style: ShapeStyle;
  name: string;
  /** One line, or an area's outer ring and then its holes. */
  lines: Polyline[];
  isArea: boolean;
}

/** Creates each shape on demand, because a region has too many ways to keep an object for each. */
interface ShapeList {
  count: number;
  get: (shapeIndex: number) => Shape;
}

const STYLES: Record<AreaKind | RoadClass, ShapeStyle> = {
  park: { kind: 'park', paintOrder: 0, minZoom: 8, minCompleteZoom: 15, minNameZoom: 13 },
  water: { kind: 'water', paintOrder: 1, minZoom: 0, minCompleteZoom: 15, minNameZoom: 11 },
  path: { kind: 'path', paintOrder: 2, minZoom: 14, minCompleteZoom: 14, minNameZoom: 16 },
  service: { kind: 'path', paintOrder: 2, minZoom: 14, minCompleteZoom: 14, minNameZoom: 16 },
  residential: {
    kind: 'minor',
    paintOrder: 3,
    minZoom: 10.5,
    minCompleteZoom: 13,
    minNameZoom: 14,
  },
  tertiary: { kind: 'minor', paintOrder: 3, minZoom: 10, minCompleteZoom: 10, minNameZoom: 14 },
  secondary: { kind: 'major', paintOrder: 4, minZoom: 9, minCompleteZoom: 9, minNameZoom: 13 },
  primary: { kind: 'major', paintOrder: 4, minZoom: 8, minCompleteZoom: 8, minNameZoom: 12 },
  trunk: { kind: 'major', paintOrder: 4, minZoom: 6, minCompleteZoom: 6, minNameZoom: 12 },
  ramp: { kind: 'major', paintOrder: 4, minZoom: 11, minCompleteZoom: 11, minNameZoom: 16 },
  motorway: { kind: 'highway', paintOrder: 5, minZoom: 0, minCompleteZoom: 6, minNameZoom: 12 },
};

export function listShapes(streets: StreetData): ShapeList {
  const waterAndParks: Shape[] = [
    ...streets.areas.map(({ kind, name, rings }) => ({
      style: STYLES[kind],
      name,
      lines: rings,
      isArea: true,
    })),
    ...streets.waterLines.map(({ points }) => ({
      style: STYLES.water,
      name: '',
      lines: [points],
      isArea: false,
    })),
  ];
  return {
    count: streets.streetCount + waterAndParks.length,
    get: (shapeIndex) =>
      shapeIndex >= streets.streetCount
        ? waterAndParks[shapeIndex - streets.streetCount]
        : {
            style: STYLES[getRoadClass(streets, shapeIndex)],
            name: streets.ways.names[shapeIndex],
            lines: [getWayPoints(streets, shapeIndex)],
            isArea: false,
          },
  };
}

import { polygonContains } from 'd3-polygon';
import {
  createSpline,
  getClamped,
  getDistance,
  listPairs,
  movePoint,
  offsetLine,
  parseKilometerPoint,
  parseKilometerPoints,
  type Point,
} from '../geometry.ts';
import type { Random } from '../random.ts';
import { SegmentIndex } from './SegmentIndex.ts';

export interface Area {
  kind: 'water' | 'park';
  name: string;
  /** A counterclockwise ring whose last point equals its first. */
  outline: Point[];
}

export const RIVER_CENTERLINE = createSpline(
  parseKilometerPoints(
    '-21,3 -18,0.6 -15,0.4 -12.4,1.3 -10.6,0.4 -9.4,-0.8 -7.6,-0.7 -6.2,-1.7 -4.6,-1.8 -2.9,-1.1 -1.3,-1.1 0.4,-1 1.9,-1.5 2.7,-2.9 4.4,-3.6 5.6,-4.9 5.6,-6.8 6.6,-8.4 8.8,-8.3 10.8,-9.2 12,-11.4 15,-12 19,-15',
  ),
  90,
);

const LARGE_PARKS: [name: string, center: string, radiusMeters: number][] = [
  ['Lakemont Regional Park', '4.3,7.9', 980],
  ['Garfield Park', '-2.4,-0.42', 330],
  ['Founders Park', '1.6,3.1', 430],
  ['Prospect Hill Park', '5.9,2.5', 560],
  ['Hawthorne Woods', '-1.3,-5.8', 620],
  ['Cedar Hollow Preserve', '-8.3,-2.6', 760],
  ['Kingsbury Forest', '-3.4,8.1', 800],
  ['Ferry Point Park', '3.9,-8', 780],
  ['Eastfield Meadows', '8.9,-3.1', 520],
  ['Ashgrove Golf Course', '-8.7,4.8', 480],
];

const GREENWAYS: [name: string, centerline: string][] = [
  ['Mill Run Greenway', '-6.1,-1.3 -6.3,-0.2 -5.7,0.8 -6,2 -5.2,2.9 -5.3,3.9'],
  ['Deep Run Greenway', '5.3,-3.9 6.1,-2.8 5.8,-1.6 6.5,-0.3 6.1,0.9 6.1,1.9'],
  ['Fox Creek Greenway', '-3.3,-1.7 -3.6,-2.7 -3,-3.9 -3.3,-5.2 -4.6,-6.9 -4.7,-8 -6,-9.6'],
  ['Laurel Run Greenway', '3.4,7.9 2.4,8.3 1.6,7.9 1.3,6.5 1.7,5.3 1.3,4.4 1.5,3.5'],
];

/** Water and parks, which neighborhood streets do not enter. */
export class Terrain {
  readonly areas: Area[] = [];
  private readonly index = new SegmentIndex<Area>();

  addArea(kind: Area['kind'], name: string, points: Point[]): void {
    const area = { kind, name, outline: [...points, getClamped(points, 0)] };
    this.areas.push(area);
    for (const [start, end] of listPairs(area.outline)) {
      this.index.addSegment({ owner: area, start, end });
    }
  }

  listCrossedAreas(start: Point, end: Point): Area[] {
    return this.index.listCrossings(start, end).map((crossing) => crossing.segment.owner);
  }

  isInsideArea(point: Point): boolean {
    return this.areas.some((area) => polygonContains(area.outline, point));
  }
}

export function createTerrain(random: Random): Terrain {
  const terrain = new Terrain();
  const getBankMeters = (point: Point) => 125 + 45 * random.getNoise(point, 1500);
  const getFloodplainMeters = (point: Point) => {
    const downtownFactor = Math.min(1, getDistance(point, [0, 0]) / 5000);
    return 250 + downtownFactor * 130 * (1 + random.getNoise(point, 1700));
  };
  terrain.addArea(
    'park',
    'Tamarack River Park',
    createRibbon(RIVER_CENTERLINE, getFloodplainMeters),
  );
  for (const [name, centerline] of GREENWAYS) {
    const line = createSpline(parseKilometerPoints(centerline));
    terrain.addArea(
      'park',
      name,
      createRibbon(line, (point) => 75 + 45 * random.getNoise(point, 600)),
    );
  }
  for (const [name, center, radiusMeters] of LARGE_PARKS) {
    terrain.addArea(
      'park',
      name,
      createBlob(parseKilometerPoint(center), radiusMeters, 13, random),
    );
  }
  terrain.addArea('water', 'Tamarack River', createRibbon(RIVER_CENTERLINE, getBankMeters));
  terrain.addArea('water', 'Lake Marian', createBlob([4300, 7900], 520, 60, random));
  terrain.addArea('water', 'Heron Pond', createBlob([-8300, -2600], 240, 36, random));
  return terrain;
}

function createRibbon(centerline: Point[], getHalfWidthMeters: (point: Point) => number): Point[] {
  return [
    ...offsetLine(centerline, getHalfWidthMeters),
    ...offsetLine([...centerline].reverse(), getHalfWidthMeters),
  ];
}

function createBlob(center: Point, radiusMeters: number, vertexCount: number, random: Random) {
  return Array.from({ length: vertexCount }, (_, index) => {
    const heading = (2 * Math.PI * index) / vertexCount;
    const noise = random.getNoise(movePoint(center, heading, radiusMeters), radiusMeters * 1.2);
    return movePoint(center, heading, radiusMeters * (1 + 0.3 * noise));
  });
}

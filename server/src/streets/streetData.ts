import type { BoundingBox, Polyline } from './geometry.ts';

export type { BoundingBox };

/** From the most to the least important. `ways.roadClasses` holds indexes into this list. */
export const ROAD_CLASSES = [
  'motorway',
  'ramp',
  'trunk',
  'primary',
  'secondary',
  'tertiary',
  'residential',
  'service',
  'path',
] as const;

export type RoadClass = (typeof ROAD_CLASSES)[number];

/** The bits of `ways.flags`. Forward is the order of the way's points. */
export const WayFlag = {
  walk: 1,
  wheelchair: 2,
  bikeForward: 4,
  bikeBackward: 8,
  driveForward: 16,
  driveBackward: 32,
  /** A bridge or a tunnel. */
  gradeSeparated: 64,
} as const;

/** Parallel arrays, indexed by way. */
export interface Ways {
  /** The points of all ways, concatenated. */
  points: Polyline;
  /** Way `i` has the points from `pointOffsets[i]` up to, but excluding, `pointOffsets[i + 1]`. */
  pointOffsets: Uint32Array;
  roadClasses: Uint8Array;
  flags: Uint8Array;
  /** An empty string for a way without a name. */
  names: string[];
}

/** Parallel arrays, indexed by edge. An edge is the part of a way between two junctions. */
export interface Edges {
  wayIndexes: Uint32Array;
  /** Inclusive indexes into the points of `Ways`. */
  startPoints: Uint32Array;
  endPoints: Uint32Array;
  startNodes: Uint32Array;
  endNodes: Uint32Array;
  lengthsMeters: Float32Array;
}

export type AreaKind = 'water' | 'park';

export interface Area {
  kind: AreaKind;
  name: string;
  /** The outer ring, then the holes. Each ring is closed. */
  rings: Polyline[];
}

export type WaterLineKind = 'river' | 'coastline';

export interface WaterLine {
  kind: WaterLineKind;
  points: Polyline;
}

export interface StreetData {
  ways: Ways;
  edges: Edges;
  /** The position of each junction and dead end. */
  nodes: Polyline;
  areas: Area[];
  waterLines: WaterLine[];
  streetCount: number;
  areaCount: number;
  /** The extent of the streets. */
  bounds: BoundingBox;
  warnings: string[];
}

export function getRoadClass({ ways }: StreetData, wayIndex: number): RoadClass {
  return ROAD_CLASSES[ways.roadClasses[wayIndex]];
}

export function hasWayFlag({ ways }: StreetData, wayIndex: number, flag: number): boolean {
  return (ways.flags[wayIndex] & flag) !== 0;
}

export function getWayPoints({ ways }: StreetData, wayIndex: number): Polyline {
  return ways.points.subarray(2 * ways.pointOffsets[wayIndex], 2 * ways.pointOffsets[wayIndex + 1]);
}

export function getEdgePoints({ ways, edges }: StreetData, edgeIndex: number): Polyline {
  return ways.points.subarray(2 * edges.startPoints[edgeIndex], 2 * edges.endPoints[edgeIndex] + 2);
}

export function getEdgeCount({ edges }: StreetData): number {
  return edges.wayIndexes.length;
}

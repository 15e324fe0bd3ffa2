import type { Polyline } from '../geometry.ts';
import type { AreaKind, RoadClass, WaterLineKind } from '../streetData.ts';

/** Indexes into `OsmMap.nodes`. */
export type NodePath = number[];

export interface StreetAttributes {
  roadClass: RoadClass;
  /** A combination of `WayFlag` bits. */
  flags: number;
  name: string;
}

/** What either file format yields. Streets connect where their paths share a node. */
export interface OsmMap {
  nodes: Polyline;
  streets: { attributes: StreetAttributes; path: NodePath }[];
  /** `rings` has the outer ring, then the holes. */
  areas: { kind: AreaKind; name: string; rings: NodePath[] }[];
  waterLines: { kind: WaterLineKind; path: NodePath }[];
  warnings: string[];
}

export function toPolyline(nodes: Polyline, path: NodePath): Polyline {
  const line = new Float64Array(2 * path.length);
  path.forEach((nodeIndex, pointIndex) => {
    line[2 * pointIndex] = nodes[2 * nodeIndex];
    line[2 * pointIndex + 1] = nodes[2 * nodeIndex + 1];
  });
  return line;
}

export function isClosed(path: NodePath): boolean {
  return path.length > 3 && path[0] === path.at(-1);
}

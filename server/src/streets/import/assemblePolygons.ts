import { polygonContains } from 'd3-polygon';

import { getDistanceMeters } from '../../lib/coordinate.ts';
import { getPoint, type Polyline } from '../geometry.ts';
import { isClosed, type NodePath } from './osmMap.ts';

/**
 * Chains `paths` into closed rings. An extract can lack some ways of a relation, such as the far
 * end of a river, so a ring continues at the nearest free end rather than only at a shared node.
 */
function assembleRings(nodes: Polyline, paths: NodePath[]): NodePath[] {
  const rings = paths.filter(isClosed);
  const openPaths = paths.filter((path) => !isClosed(path) && path.length > 1);
  for (let ring = openPaths.pop(); ring; ring = openPaths.pop()) {
    for (
      let next = takeNextPath(nodes, ring, openPaths);
      next;
      next = takeNextPath(nodes, ring, openPaths)
    ) {
      ring = ring.concat(next);
    }
    rings.push(isClosed(ring) ? ring : [...ring, ring[0]]);
  }
  return rings.filter(isClosed);
}

/** Removes and returns the path that continues `ring`, unless the ring's own start is nearer. */
function takeNextPath(nodes: Polyline, ring: NodePath, paths: NodePath[]): NodePath | undefined {
  const end = getPoint(nodes, ring[ring.length - 1]);
  const getGapMeters = (nodeIndex: number) => getDistanceMeters(end, getPoint(nodes, nodeIndex));
  let nearest = { pathIndex: -1, isReversed: false, gapMeters: getGapMeters(ring[0]) };
  paths.forEach((path, pathIndex) => {
    for (const isReversed of [false, true]) {
      const gapMeters = getGapMeters(path[isReversed ? path.length - 1 : 0]);
      if (gapMeters < nearest.gapMeters) {
        nearest = { pathIndex, isReversed, gapMeters };
      }
    }
  });
  if (nearest.pathIndex === -1) {
    return undefined;
  }
  const [path] = paths.splice(nearest.pathIndex, 1);
  return nearest.isReversed ? path.toReversed() : path;
}

/** Returns a multipolygon relation's polygons, each as its outer ring and then its holes. */
export function assemblePolygons(
  nodes: Polyline,
  outerPaths: NodePath[],
  innerPaths: NodePath[],
): NodePath[][] {
  const getPosition = (index: number): [number, number] => [nodes[2 * index], nodes[2 * index + 1]];
  const holes = assembleRings(nodes, innerPaths);
  return assembleRings(nodes, outerPaths).map((outerRing) => {
    const outline = outerRing.map(getPosition);
    return [outerRing, ...holes.filter((hole) => polygonContains(outline, getPosition(hole[0])))];
  });
}

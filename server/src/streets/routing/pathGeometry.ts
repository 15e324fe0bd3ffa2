import type { Coordinate } from '../../lib/coordinate.ts';
import { listPoints } from '../geometry.ts';
import { getEdgePoints, type StreetData } from '../streetData.ts';
import type { Link } from './ProfileNetwork.ts';
import type { Anchor } from './Snapper.ts';
import { getEdgeIndex, isForwardArc } from './StreetGraph.ts';

export function listArcPoints(streets: StreetData, arc: number): Coordinate[] {
  const points = listPoints(getEdgePoints(streets, getEdgeIndex(arc)));
  return isForwardArc(arc) ? points : points.reverse();
}

/** Returns the points from the link's anchor to its node. */
export function listLinkPoints(streets: StreetData, { anchor, isAtEdgeEnd }: Link): Coordinate[] {
  const points = listPoints(getEdgePoints(streets, anchor.edgeIndex));
  const splitIndex = anchor.pointIndex + 1;
  return [
    anchor.coordinate,
    ...(isAtEdgeEnd ? points.slice(splitIndex) : points.slice(0, splitIndex).reverse()),
  ];
}

/** Returns the points between two anchors on the same edge. */
export function listSameEdgePoints(streets: StreetData, start: Anchor, end: Anchor): Coordinate[] {
  if (start.offsetMeters > end.offsetMeters) {
    return listSameEdgePoints(streets, end, start).reverse();
  }
  const points = listPoints(getEdgePoints(streets, start.edgeIndex));
  return [
    start.coordinate,
    ...points.slice(start.pointIndex + 1, end.pointIndex + 1),
    end.coordinate,
  ];
}

export function removeRepeatedPoints(points: Coordinate[]): Coordinate[] {
  return points.filter(
    ({ lat, lng }, index) =>
      index === 0 || lat !== points[index - 1].lat || lng !== points[index - 1].lng,
  );
}

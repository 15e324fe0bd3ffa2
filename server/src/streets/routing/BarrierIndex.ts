import type { Coordinate } from '../../lib/coordinate.ts';
import { BoxIndex } from '../BoxIndex.ts';
import { countCrossings, getBounds, getPointCount, type Polyline } from '../geometry.ts';
import { getRoadClass, getWayPoints, hasWayFlag, WayFlag, type StreetData } from '../streetData.ts';

/** Long lines are indexed in pieces, so that a query reads only the nearby segments. */
const SEGMENTS_PER_PIECE = 16;

interface BarrierPiece {
  points: Polyline;
  isShoreline: boolean;
}

/** The water and the motorways, which a straight line off the streets must not cross. */
export class BarrierIndex {
  readonly #pieces: BarrierPiece[] = [];
  readonly #index: BoxIndex;

  constructor(streets: StreetData) {
    for (const area of streets.areas.filter(({ kind }) => kind === 'water')) {
      area.rings.forEach((ring) => this.#addLine(ring, true));
    }
    streets.waterLines.forEach(({ kind, points }) => this.#addLine(points, kind === 'coastline'));
    for (let wayIndex = 0; wayIndex < streets.streetCount; wayIndex++) {
      const isAtGrade = !hasWayFlag(streets, wayIndex, WayFlag.gradeSeparated);
      if (isAtGrade && getRoadClass(streets, wayIndex) === 'motorway') {
        this.#addLine(getWayPoints(streets, wayIndex), false);
      }
    }
    this.#index = new BoxIndex(this.#pieces.length, (index) =>
      getBounds(this.#pieces[index].points),
    );
  }

  /** One shoreline is no obstacle: it means that an end lies in the water, as a pier does. */
  isObstructed(from: Coordinate, to: Coordinate): boolean {
    let shorelineCount = 0;
    for (const index of this.#index.search(
      getBounds(Float64Array.of(from.lng, from.lat, to.lng, to.lat)),
    )) {
      const { points, isShoreline } = this.#pieces[index];
      const crossingCount = countCrossings(points, from, to);
      if (isShoreline) {
        shorelineCount += crossingCount;
      } else if (crossingCount > 0) {
        return true;
      }
    }
    return shorelineCount > 1;
  }

  #addLine(line: Polyline, isShoreline: boolean): void {
    for (let start = 0; start + 1 < getPointCount(line); start += SEGMENTS_PER_PIECE) {
      const points = line.subarray(2 * start, 2 * (start + SEGMENTS_PER_PIECE + 1));
      this.#pieces.push({ points, isShoreline });
    }
  }
}

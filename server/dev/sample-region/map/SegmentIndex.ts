import { findCrossingFraction, interpolatePoint, type Point } from '../geometry.ts';

export interface Segment<Owner> {
  owner: Owner;
  start: Point;
  end: Point;
}

export interface Crossing<Owner> {
  segment: Segment<Owner>;
  point: Point;
  fraction: number;
}

const CELL_METERS = 150;
const CELLS_PER_ROW = 1024;

/** A uniform grid of line segments that accepts insertions between queries. */
export class SegmentIndex<Owner> {
  private readonly cells = new Map<number, Segment<Owner>[]>();

  addSegment(segment: Segment<Owner>): void {
    for (const key of listCellKeys(segment.start, segment.end)) {
      const cell = this.cells.get(key) ?? [];
      cell.push(segment);
      this.cells.set(key, cell);
    }
  }

  /** Lists the crossings of the segment from `start` to `end`, nearest to `start` first. */
  listCrossings(start: Point, end: Point): Crossing<Owner>[] {
    const crossings: Crossing<Owner>[] = [];
    for (const key of listCellKeys(start, end)) {
      for (const segment of this.cells.get(key) ?? []) {
        const fraction = findCrossingFraction(start, end, segment.start, segment.end);
        if (fraction !== undefined && !crossings.some((crossing) => crossing.segment === segment)) {
          crossings.push({ segment, fraction, point: interpolatePoint(start, end, fraction) });
        }
      }
    }
    return crossings.sort((first, second) => first.fraction - second.fraction);
  }
}

function listCellKeys(start: Point, end: Point): number[] {
  const firstColumn = Math.floor(Math.min(start[0], end[0]) / CELL_METERS);
  const lastColumn = Math.floor(Math.max(start[0], end[0]) / CELL_METERS);
  const firstRow = Math.floor(Math.min(start[1], end[1]) / CELL_METERS);
  const lastRow = Math.floor(Math.max(start[1], end[1]) / CELL_METERS);
  const keys: number[] = [];
  for (let row = firstRow; row <= lastRow; row++) {
    for (let column = firstColumn; column <= lastColumn; column++) {
      keys.push(row * CELLS_PER_ROW + column);
    }
  }
  return keys;
}

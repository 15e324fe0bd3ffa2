import { around } from 'geokdbush';
import KDBush from 'kdbush';

import type { Coordinate } from '../lib/coordinate.ts';

/** A spatial index of zero or more points. */
export class PointIndex {
  readonly #tree: KDBush;

  constructor(pointCount: number, getCoordinate: (pointIndex: number) => Coordinate) {
    this.#tree = new KDBush(pointCount);
    for (let pointIndex = 0; pointIndex < pointCount; pointIndex++) {
      const { lat, lng } = getCoordinate(pointIndex);
      this.#tree.add(lng, lat);
    }
    this.#tree.finish();
  }

  /** Returns the indexes of the points within `radiusMeters`, nearest first. */
  listNearest({ lat, lng }: Coordinate, radiusMeters: number, maxCount = Infinity): number[] {
    return around(this.#tree, lng, lat, maxCount, radiusMeters / 1000);
  }
}

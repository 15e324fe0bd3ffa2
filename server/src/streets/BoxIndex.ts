import Flatbush from 'flatbush';

import type { BoundingBox } from './geometry.ts';

/** A spatial index of the bounding boxes of zero or more items. */
export class BoxIndex {
  readonly #tree?: Flatbush;

  constructor(itemCount: number, getItemBounds: (itemIndex: number) => BoundingBox) {
    if (itemCount > 0) {
      this.#tree = new Flatbush(itemCount);
      for (let itemIndex = 0; itemIndex < itemCount; itemIndex++) {
        this.#tree.add(...getItemBounds(itemIndex));
      }
      this.#tree.finish();
    }
  }

  /** Returns the indexes of the items whose boxes intersect `bounds`. */
  search(bounds: BoundingBox): number[] {
    return this.#tree?.search(...bounds) ?? [];
  }
}

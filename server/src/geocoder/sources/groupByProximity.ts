import type { Coordinate } from '../../lib/coordinate.ts';
import { groupBy } from '../../lib/collections.ts';

/** About 1.5 km. Items that are nearer to each other than this are always in one group. */
const CELL_DEGREES = 0.015;
const COLUMN_COUNT = 360 / CELL_DEGREES;
const NEIGHBOR_OFFSETS = [-1, 0, 1].flatMap((row) =>
  [-1, 0, 1].map((column) => row * COLUMN_COUNT + column),
);

/** Groups the items of adjacent grid cells, which separates the Main Streets of two towns. */
export function groupByProximity<Item extends Coordinate>(items: Item[]): Item[][] {
  const itemsByCell = groupBy(
    items,
    ({ lat, lng }) =>
      Math.floor(lat / CELL_DEGREES) * COLUMN_COUNT + Math.floor(lng / CELL_DEGREES),
  );
  const groups: Item[][] = [];
  for (const firstCell of itemsByCell.keys()) {
    const group: Item[] = [];
    const stack = [firstCell];
    for (let cell = stack.pop(); cell !== undefined; cell = stack.pop()) {
      const cellItems = itemsByCell.get(cell);
      if (cellItems) {
        itemsByCell.delete(cell);
        cellItems.forEach((item) => group.push(item));
        stack.push(...NEIGHBOR_OFFSETS.map((offset) => cell + offset));
      }
    }
    groups.push(group);
  }
  return groups;
}

import type { FeedArchive } from './FeedArchive.ts';
import type { Column, Row } from './Row.ts';

/** The records of a table in file order, with the index of each id. */
export class Registry<Item extends { id: string }> {
  readonly items: Item[] = [];
  private readonly indexesById = new Map<string, number>();

  add(item: Item): void {
    this.indexesById.set(item.id, this.items.length);
    this.items.push(item);
  }

  findIndex(id: string): number | undefined {
    return this.indexesById.get(id);
  }

  /** Adds a warning if an earlier row has the id in `column`. */
  isDuplicate(archive: FeedArchive, row: Row, column: Column): boolean {
    const isDuplicate = this.indexesById.has(row.getRequiredText(column));
    if (isDuplicate) {
      archive.addRowWarning(`Rows that repeat a ${column.name} were ignored`, row, column);
    }
    return isDuplicate;
  }
}

const INITIAL_ROW_CAPACITY = 1024;
const GROUP = 0;
const SEQUENCE = 1;
const FIRST_VALUE = 2;

/**
 * Collects rows that belong to a group (a trip or a shape) and have a sequence number within it, in
 * any order. A row is stored as `[group, sequence, ...values]` in one growing Int32Array.
 */
export class SequencedRows {
  rowCount = 0;
  private readonly rowLength: number;
  private cells: Int32Array;

  constructor(valueCount: number) {
    this.rowLength = FIRST_VALUE + valueCount;
    this.cells = new Int32Array(INITIAL_ROW_CAPACITY * this.rowLength);
  }

  /** Returns the index of the new row. */
  addRow(groupIndex: number, sequence: number): number {
    const offset = this.rowCount * this.rowLength;
    if (offset === this.cells.length) {
      const cells = new Int32Array(this.cells.length * 2);
      cells.set(this.cells);
      this.cells = cells;
    }
    this.cells[offset + GROUP] = groupIndex;
    this.cells[offset + SEQUENCE] = sequence;
    return this.rowCount++;
  }

  setValue(rowIndex: number, valueIndex: number, value: number): void {
    this.cells[rowIndex * this.rowLength + FIRST_VALUE + valueIndex] = value;
  }

  getValue(rowIndex: number, valueIndex: number): number {
    return this.cells[rowIndex * this.rowLength + FIRST_VALUE + valueIndex];
  }

  /** Group `i` is `rowIndexes` from `offsets[i]` up to `offsets[i + 1]`, in sequence order. */
  sortByGroup(groupCount: number): { offsets: Int32Array; rowIndexes: Int32Array } {
    const { cells, rowLength, rowCount } = this;
    const offsets = new Int32Array(groupCount + 1);
    for (let rowIndex = 0; rowIndex < rowCount; rowIndex++) {
      offsets[cells[rowIndex * rowLength + GROUP] + 1] += 1;
    }
    for (let groupIndex = 0; groupIndex < groupCount; groupIndex++) {
      offsets[groupIndex + 1] += offsets[groupIndex];
    }
    const rowIndexes = new Int32Array(rowCount);
    const nextOffsets = offsets.slice();
    for (let rowIndex = 0; rowIndex < rowCount; rowIndex++) {
      rowIndexes[nextOffsets[cells[rowIndex * rowLength + GROUP]]++] = rowIndex;
    }
    const compareRows = (first: number, second: number) =>
      cells[first * rowLength + SEQUENCE] - cells[second * rowLength + SEQUENCE];
    for (let groupIndex = 0; groupIndex < groupCount; groupIndex++) {
      const group = rowIndexes.subarray(offsets[groupIndex], offsets[groupIndex + 1]);
      // Most files are in order, and checking that costs a fraction of sorting.
      if (
        group.some((rowIndex, index) => index > 0 && compareRows(group[index - 1], rowIndex) > 0)
      ) {
        group.sort(compareRows);
      }
    }
    return { offsets, rowIndexes };
  }
}

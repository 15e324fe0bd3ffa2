import { formatCount } from '../lib/formatNumbers.ts';
import type { CoordinateFault } from '../tabular/coordinates.ts';

const FAULT_DESCRIPTIONS = {
  noAddress: 'no house number or street',
  extraCells: 'more cells than the header',
  missing: 'no coordinates',
  malformed: 'unreadable coordinates',
  projected: 'projected coordinates',
  swapped: 'swapped coordinates',
  distant: 'coordinates far from the rest',
} satisfies Record<CoordinateFault['kind'] | 'noAddress' | 'extraCells', string>;

export interface RowFault {
  kind: keyof typeof FAULT_DESCRIPTIONS;
  cause?: string;
}

interface FaultGroup extends RowFault {
  firstRowNumber: number;
  rowCount: number;
}

/** Counts the rows that could not be used, by kind of fault, and keeps the first of each. */
export class SkippedRows {
  readonly #groups = new Map<RowFault['kind'], FaultGroup>();
  rowCount = 0;

  add(rowNumber: number, fault: RowFault): void {
    const group = this.#groups.get(fault.kind) ?? {
      ...fault,
      firstRowNumber: rowNumber,
      rowCount: 0,
    };
    group.rowCount += 1;
    this.#groups.set(fault.kind, group);
    this.rowCount += 1;
  }

  /** Returns a sentence for each kind of fault, the most frequent first. */
  listWarnings(rowNoun: string): string[] {
    return [...this.#groups.values()]
      .sort((a, b) => b.rowCount - a.rowCount)
      .map(({ kind, cause, firstRowNumber, rowCount }) => {
        const first = `${rowNoun} ${firstRowNumber}`;
        const description = FAULT_DESCRIPTIONS[kind];
        const summary =
          rowCount === 1
            ? `Skipped ${first}, which has ${description}.`
            : `Skipped ${formatCount(rowCount)} ${rowNoun}s with ${description}, first at ${first}.`;
        return cause ? `${summary} ${cause}` : summary;
      });
  }
}

import { formatQuantity } from '../../lib/formatNumbers.ts';
import { quoteCell } from '../../tabular/cells.ts';
import { getCell, type TableRow } from '../../tabular/table.ts';
import { LOT_FIELD_LABELS } from '../lotFields.ts';
import { parseYesNo } from './cellValues.ts';
import { YES_NO_FIELDS, type YesNoField } from './importFields.ts';
import type { LotColumns, YesNoMeaning, YesNoValue } from './schemas.ts';

/** A column with more distinct values is not a yes/no column; the rest need not be listed. */
const MAX_LISTED_VALUES_PER_FIELD = 20;

/** Interprets the yes/no cells of a file: by staff's `corrections`, else by the usual words. */
export function createYesNoReader(columns: LotColumns, corrections: YesNoMeaning[]) {
  const correctionByKey = new Map(
    corrections.map(({ field, text, meaning }) => [`${field}:${text}`, meaning]),
  );
  const getText = (row: TableRow, field: YesNoField) => getCell(row, columns[field]).toLowerCase();

  function findMeaning(field: YesNoField, text: string) {
    const correction = correctionByKey.get(`${field}:${text}`);
    return correction === undefined ? parseYesNo(text) : correction;
  }

  function listFieldValues(rows: TableRow[], field: YesNoField): YesNoValue[] {
    const rowCountByText = new Map<string, number>();
    for (const row of rows) {
      const text = getText(row, field);
      rowCountByText.set(text, (rowCountByText.get(text) ?? 0) + 1);
    }
    return [...rowCountByText]
      .sort(([, a], [, b]) => b - a)
      .slice(0, MAX_LISTED_VALUES_PER_FIELD)
      .map(([text, rowCount]) => {
        const meaning = findMeaning(field, text);
        return { field, text, rowCount, meaning: meaning ?? null, isKnown: meaning !== undefined };
      });
  }

  return {
    readCell: (row: TableRow, field: YesNoField) => findMeaning(field, getText(row, field)) ?? null,
    listValues: (rows: TableRow[]) =>
      YES_NO_FIELDS.filter((field) => columns[field] !== null).flatMap((field) =>
        listFieldValues(rows, field),
      ),
  };
}

export type YesNoReader = ReturnType<typeof createYesNoReader>;

export function listYesNoWarnings(values: YesNoValue[]): string[] {
  return values
    .filter((value) => !value.isKnown)
    .map(({ field, text, rowCount }) => {
      const lotCount = formatQuantity(rowCount, 'lot');
      const outcome = field === 'active' ? 'it is ignored' : 'it is read as not listed';
      return `${LOT_FIELD_LABELS[field]} is ${quoteCell(text)} for ${lotCount}. That is neither yes nor no, so ${outcome}.`;
    });
}

import Papa from 'papaparse';

import { InputFileError } from '../lib/InputFileError.ts';
import { toCellText } from './cells.ts';
import { findHeader, LEADING_ROW_COUNT } from './findHeader.ts';
import { type ColumnNamePredicate, hasText, type Table, type TableRow } from './table.ts';

const DELIMITERS = [',', ';', '\t', '|'];

/** The header and the sample are sought in this prefix, so that a wrong delimiter costs little. */
const LEADING_CHARACTER_COUNT = 1_000_000;

/** `text` must have `\n` line ends. */
export function readCsvTable(
  text: string,
  fileName: string,
  isColumnName: ColumnNamePredicate,
): Table {
  const candidates = DELIMITERS.map((delimiter) => ({
    delimiter,
    rows: readLeadingRows(text, delimiter),
  }));
  const { source, header, sampleRows } = findHeader(candidates, isColumnName, fileName);

  function forEachRow(visit: (row: TableRow) => void) {
    let rowNumber = 0;
    Papa.parse<string[]>(text, {
      delimiter: source.delimiter,
      newline: '\n',
      step: ({ data, errors }) => {
        rowNumber += 1;
        if (errors.length > 0) {
          const cause = `row ${rowNumber} has a quotation mark that is not closed or not doubled.`;
          throw new InputFileError(fileName, cause);
        }
        const row = { rowNumber, cells: data.map(toCellText) };
        if (rowNumber > header.rowNumber && hasText(row)) {
          visit(row);
        }
      },
    });
  }

  return { columns: header.cells, rowNoun: 'row', sampleRows, forEachRow };
}

function readLeadingRows(text: string, delimiter: string): TableRow[] {
  const { data } = Papa.parse<string[]>(text.slice(0, LEADING_CHARACTER_COUNT), {
    delimiter,
    newline: '\n',
    preview: LEADING_ROW_COUNT,
  });
  return data
    .map((cells, index) => ({ rowNumber: index + 1, cells: cells.map(toCellText) }))
    .filter(hasText);
}

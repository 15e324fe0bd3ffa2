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
        const row = { rowNumber, cells: data.map(readCell) };
        if (rowNumber > header.rowNumber && hasText(row)) {
          visit(row);
        }
      },
    });
  }

  return { columns: header.cells, rowNoun: 'row', sampleRows, forEachRow };
}

function readLeadingRows(text: string, delimiter: string): TableRow[] {
  const rows: TableRow[] = [];
  let rowNumber = 0;
  Papa.parse<string[]>(text.slice(0, LEADING_CHARACTER_COUNT), {
    delimiter,
    newline: '\n',
    step: ({ data }, parser) => {
      rowNumber += 1;
      const row = { rowNumber, cells: data.map(readCell) };
      if (hasText(row)) {
        rows.push(row);
      }
      if (rows.length === LEADING_ROW_COUNT) {
        parser.abort();
      }
    },
  });
  return rows;
}

/** Papa Parse keeps the quotation marks of a value that has padding before them. */
function readCell(rawCell: string): string {
  return toCellText(rawCell.replace(/^\s+"(.*)"\s*$/s, '$1'));
}

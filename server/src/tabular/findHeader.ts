import { InputFileError } from '../lib/InputFileError.ts';
import { type ColumnNamePredicate, SAMPLE_ROW_COUNT, type TableRow } from './table.ts';

/** A title, a note or a date can precede the header; it must be among this many non-empty rows. */
const MAX_HEADER_POSITION = 20;

/** Enough rows of a file for its header and its sample. */
export const LEADING_ROW_COUNT = MAX_HEADER_POSITION + SAMPLE_ROW_COUNT;

/** One way to read a file: a CSV delimiter, or a sheet of a workbook. */
interface Candidate {
  rows: TableRow[];
}

/**
 * Returns the row with the most known column names, and the candidate that has it. With fewer
 * than two known names anywhere, returns the first row that has the most text cells.
 */
export function findHeader<Source extends Candidate>(
  candidates: Source[],
  isColumnName: ColumnNamePredicate,
  fileName: string,
) {
  const headers = candidates.flatMap((source) =>
    source.rows.slice(0, MAX_HEADER_POSITION).map((row, index) => ({
      source,
      index,
      knownNameCount: row.cells.filter(isColumnName).length,
      textCellCount: row.cells.filter((cell) => /^\p{L}/u.test(cell)).length,
    })),
  );
  if (headers.length === 0) {
    throw new InputFileError(fileName, 'the file is empty.');
  }

  const hasKnownNames = headers.some((header) => header.knownNameCount >= 2);
  const scoreName = hasKnownNames ? 'knownNameCount' : 'textCellCount';
  const { source, index } = headers.reduce((best, header) =>
    header[scoreName] > best[scoreName] ? header : best,
  );
  return {
    source,
    header: source.rows[index],
    sampleRows: source.rows.slice(index + 1, index + 1 + SAMPLE_ROW_COUNT),
  };
}

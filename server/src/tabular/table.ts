export interface TableRow {
  /** The row number that a spreadsheet shows, or the position of a GeoJSON feature, from 1. */
  rowNumber: number;
  /** Trimmed text. A row can have fewer or more cells than the table has columns. */
  cells: string[];
}

/** A CSV, xlsx or GeoJSON file as named columns and rows of text, without its empty rows. */
export interface Table {
  columns: string[];
  /** What `rowNumber` counts, for messages. */
  rowNoun: 'row' | 'feature';
  /** The first rows, at most `SAMPLE_ROW_COUNT`. */
  sampleRows: TableRow[];
  /** Parses one row at a time, so that a large file is never held as cells. */
  forEachRow(visit: (row: TableRow) => void): void;
}

export interface TableLimits {
  maxBytes: number;
  /** For an xlsx file, which is a zip archive. */
  maxUnzippedBytes: number;
  maxRowCount: number;
}

/** Tells the header row from a title above it. */
export type ColumnNamePredicate = (text: string) => boolean;

export const SAMPLE_ROW_COUNT = 100;
export const MAX_COLUMN_COUNT = 500;

export function getCell(row: TableRow, columnIndex: number | null): string {
  return columnIndex === null ? '' : (row.cells[columnIndex] ?? '');
}

export function hasText(row: TableRow): boolean {
  return row.cells.some((cell) => cell !== '');
}

/** An unquoted delimiter inside a value shifts the later cells past the last column. */
export function hasExtraCells(row: TableRow, table: Table): boolean {
  return row.cells.slice(table.columns.length).some((cell) => cell !== '');
}

import Papa from 'papaparse';

import { FORMULA_PATTERN } from './cells.ts';

export type CsvValue = string | number | boolean | null;

/** Excel reads a file as UTF-8 only if it starts with the byte order mark. */
const BYTE_ORDER_MARK = '\uFEFF';

/**
 * Returns a CSV file for spreadsheets. A string that would be evaluated as a formula gets a
 * leading apostrophe, which `readTable` removes again. Pass numbers as numbers.
 */
export function writeCsv(columns: string[], rows: CsvValue[][]): string {
  return BYTE_ORDER_MARK + writeCsvRows([columns, ...rows]);
}

/** Returns lines that continue a file that `writeCsv` started. */
export function writeCsvRows(rows: CsvValue[][]): string {
  return `${Papa.unparse(rows, { escapeFormulae: FORMULA_PATTERN })}\r\n`;
}

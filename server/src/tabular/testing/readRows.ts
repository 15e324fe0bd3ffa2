import { readTable } from '../readTable.ts';
import type { TableLimits, TableRow } from '../table.ts';

const LIMITS = { maxBytes: 100_000, maxUnzippedBytes: 100_000, maxRowCount: 100 };

/** Reads a whole file whose known column names are `name`, `lat` and `lng`. */
export async function readRows(
  content: string | Buffer,
  fileName = 'lots.csv',
  limits: Partial<TableLimits> = {},
) {
  const table = await readTable(Buffer.from(content), fileName, {
    isColumnName: (text) => ['name', 'lat', 'lng'].includes(text),
    limits: { ...LIMITS, ...limits },
  });
  const rows: TableRow[] = [];
  table.forEachRow((row) => rows.push(row));
  return {
    columns: table.columns,
    cells: rows.map((row) => row.cells),
    rowNumbers: rows.map((row) => row.rowNumber),
  };
}

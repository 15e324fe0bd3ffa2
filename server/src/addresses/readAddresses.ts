import { MEGABYTE } from '../lib/formatNumbers.ts';
import { InputFileError } from '../lib/InputFileError.ts';
import { MAX_FILE_BYTES } from '../region/files/regionFile.ts';
import { collapseWhitespace } from '../tabular/cells.ts';
import { createColumnNamePredicate } from '../tabular/columnNames.ts';
import { createCoordinateReader } from '../tabular/coordinates.ts';
import { readTable } from '../tabular/readTable.ts';
import { getCell, hasExtraCells, type TableLimits } from '../tabular/table.ts';
import { ADDRESS_COLUMN_ALIASES, matchAddressColumns, parseAddressRow } from './addressColumns.ts';
import type { AddressData } from './addressData.ts';
import { AddressDataBuilder } from './AddressDataBuilder.ts';
import { SkippedRows } from './SkippedRows.ts';

const ADDRESS_FILE_LIMITS: TableLimits = {
  maxBytes: MAX_FILE_BYTES,
  maxUnzippedBytes: 200 * MEGABYTE,
  maxRowCount: 3_000_000,
};

/**
 * Reads an address file. Public address files always have some unusable rows, so those are skipped
 * and reported in `warnings`; a file in which most rows are unusable throws InputFileError.
 */
export async function readAddresses(bytes: Buffer, fileName: string): Promise<AddressData> {
  const table = await readTable(bytes, fileName, {
    isColumnName: createColumnNamePredicate(ADDRESS_COLUMN_ALIASES),
    limits: ADDRESS_FILE_LIMITS,
  });
  const columns = matchAddressColumns(table.columns, fileName);
  const readCoordinate = createCoordinateReader(table, columns);
  const builder = new AddressDataBuilder();
  const skippedRows = new SkippedRows();
  let rowCount = 0;

  table.forEachRow((row) => {
    rowCount += 1;
    const coordinate = readCoordinate(row);
    const address = parseAddressRow(row, columns);
    if (hasExtraCells(row, table)) {
      skippedRows.add(row.rowNumber, { kind: 'extraCells' });
    } else if ('cause' in coordinate) {
      skippedRows.add(row.rowNumber, coordinate);
    } else if (!address) {
      skippedRows.add(row.rowNumber, { kind: 'noAddress' });
    } else {
      builder.add(address, collapseWhitespace(getCell(row, columns.city)), coordinate);
    }
  });

  const warnings = skippedRows.listWarnings(table.rowNoun);
  if (skippedRows.rowCount > rowCount / 2) {
    throw new InputFileError(fileName, `most of the file is unusable. ${warnings.join(' ')}`);
  }
  return { ...builder.build(), rowCount, skippedRowCount: skippedRows.rowCount, warnings };
}

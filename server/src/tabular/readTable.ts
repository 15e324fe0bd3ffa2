import { isUtf8 } from 'node:buffer';
import { extname } from 'node:path';

import { formatCount, formatMegabytes } from '../lib/formatNumbers.ts';
import { InputFileError } from '../lib/InputFileError.ts';
import { readCsvTable } from './readCsvTable.ts';
import { readGeoJsonTable } from './readGeoJsonTable.ts';
import { readXlsxTable } from './readXlsxTable.ts';
import {
  type ColumnNamePredicate,
  MAX_COLUMN_COUNT,
  type Table,
  type TableLimits,
} from './table.ts';

interface ReadTableOptions {
  isColumnName: ColumnNamePredicate;
  limits: TableLimits;
}

/**
 * Reads a CSV, xlsx or GeoJSON file, by the extension of `fileName`. This function and the table's
 * `forEachRow` throw InputFileError.
 */
export async function readTable(
  bytes: Buffer,
  fileName: string,
  options: ReadTableOptions,
): Promise<Table> {
  const { maxBytes, maxRowCount } = options.limits;
  if (bytes.length > maxBytes) {
    const cause = `the file is larger than the limit of ${formatMegabytes(maxBytes)}.`;
    throw new InputFileError(fileName, cause);
  }

  const table = await openTable(bytes, fileName, options);
  if (table.columns.length > MAX_COLUMN_COUNT) {
    const cause = `the file has more than the limit of ${MAX_COLUMN_COUNT} columns.`;
    throw new InputFileError(fileName, cause);
  }

  return {
    ...table,
    forEachRow: (visit) => {
      let rowCount = 0;
      table.forEachRow((row) => {
        rowCount += 1;
        if (rowCount > maxRowCount) {
          const limit = `${formatCount(maxRowCount)} ${table.rowNoun}s`;
          throw new InputFileError(fileName, `the file has more than the limit of ${limit}.`);
        }
        visit(row);
      });
      if (rowCount === 0) {
        throw new InputFileError(fileName, `the file has no ${table.rowNoun}s of data.`);
      }
    },
  };
}

async function openTable(
  bytes: Buffer,
  fileName: string,
  { isColumnName, limits }: ReadTableOptions,
): Promise<Table> {
  switch (extname(fileName).toLowerCase()) {
    case '.csv':
    case '.tsv':
    case '.txt':
      return readCsvTable(decodeText(bytes, fileName), fileName, isColumnName);
    case '.geojson':
    case '.geojsonl':
    case '.json':
    case '.ndjson':
      return readGeoJsonTable(decodeText(bytes, fileName), fileName);
    case '.xlsx':
      return readXlsxTable(bytes, fileName, isColumnName, limits.maxUnzippedBytes);
    default:
      throw new InputFileError(fileName, 'the file name must end in .csv, .xlsx or .geojson.');
  }
}

/** Returns the text in Unicode form NFC, without a byte order mark and with `\n` line ends. */
function decodeText(bytes: Buffer, fileName: string): string {
  if (!isUtf8(bytes) || bytes.includes(0)) {
    const cause = 'the file is not UTF-8 text. Save it as UTF-8 (in Excel, "CSV UTF-8").';
    throw new InputFileError(fileName, cause);
  }
  return new TextDecoder().decode(bytes).normalize().replace(/\r\n?/g, '\n');
}

import { finished } from 'node:stream/promises';

import readWorkbook from 'read-excel-file/node';
import yauzl from 'yauzl';

import { formatMegabytes } from '../lib/formatNumbers.ts';
import { InputFileError } from '../lib/InputFileError.ts';
import { toCellText } from './cells.ts';
import { findHeader } from './findHeader.ts';
import { type ColumnNamePredicate, hasText, type Table } from './table.ts';

/** Reads the sheet whose header has the most known column names. */
export async function readXlsxTable(
  bytes: Buffer,
  fileName: string,
  isColumnName: ColumnNamePredicate,
  maxUnzippedBytes: number,
): Promise<Table> {
  const sheets = await readSheets(bytes, fileName, maxUnzippedBytes);
  const candidates = sheets.map((sheet) => ({
    rows: sheet.data
      .map((cells, index) => ({ rowNumber: index + 1, cells: cells.map(toCellText) }))
      .filter(hasText),
  }));
  const { source, header, sampleRows } = findHeader(candidates, isColumnName, fileName);
  const rows = source.rows.filter((row) => row.rowNumber > header.rowNumber);

  return {
    columns: header.cells,
    rowNoun: 'row',
    sampleRows,
    forEachRow: (visit) => rows.forEach(visit),
  };
}

async function readSheets(bytes: Buffer, fileName: string, maxUnzippedBytes: number) {
  try {
    await checkUnzippedSize(bytes, fileName, maxUnzippedBytes);
    return await readWorkbook(bytes);
  } catch (error) {
    if (error instanceof InputFileError) {
      throw error;
    }
    const cause = 'the file is not a readable Excel workbook. Save it again as .xlsx or CSV UTF-8.';
    throw new InputFileError(fileName, cause);
  }
}

/** Inflates and discards each entry, because yauzl then verifies the size that it declares. */
async function checkUnzippedSize(bytes: Buffer, fileName: string, maxUnzippedBytes: number) {
  const zipFile = await yauzl.fromBufferPromise(bytes);
  let unzippedBytes = 0;
  for await (const entry of zipFile.eachEntry()) {
    unzippedBytes += entry.uncompressedSize;
    if (unzippedBytes > maxUnzippedBytes) {
      const limit = formatMegabytes(maxUnzippedBytes);
      throw new InputFileError(fileName, `the workbook unzips to more than the limit of ${limit}.`);
    }
    const stream = await zipFile.openReadStreamPromise(entry);
    await finished(stream.resume());
  }
}

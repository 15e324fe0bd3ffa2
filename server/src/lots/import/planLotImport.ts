import { createHash } from 'node:crypto';

import type { Coordinate } from '../../lib/coordinate.ts';
import { createColumnNamePredicate, matchColumns } from '../../tabular/columnNames.ts';
import { findMedianCoordinate, isInRegion } from '../../tabular/coordinates.ts';
import { readTable } from '../../tabular/readTable.ts';
import { getCell, type Table, type TableRow } from '../../tabular/table.ts';
import type { StoredLot } from '../lotValues.ts';
import { LOT_COLUMN_ALIASES } from './columnAliases.ts';
import { compareLots } from './compareLots.ts';
import { LOT_FILE_LIMITS, REQUIRED_FIELDS } from './importFields.ts';
import { createLotRowParser } from './parseLotRow.ts';
import type { LotImportPlan, LotMapping } from './schemas.ts';
import { createYesNoReader, listYesNoWarnings } from './yesNoValues.ts';

const COLUMN_SAMPLE_COUNT = 3;
const COLUMN_SAMPLE_LENGTH = 60;

export interface LotFile {
  bytes: Uint8Array;
  fileName: string;
  mapping?: LotMapping;
  /** Of the region files. It reveals misplaced coordinates while no lot is stored. */
  mapCenter?: Coordinate | null;
}

/** Works out what importing a file would do to `storedLots`. Throws InputFileError. */
export async function planLotImport(
  { bytes, fileName, mapping, mapCenter }: LotFile,
  storedLots: StoredLot[],
): Promise<LotImportPlan> {
  const table = await readTable(Buffer.from(bytes), fileName, {
    isColumnName: createColumnNamePredicate(LOT_COLUMN_ALIASES),
    limits: LOT_FILE_LIMITS,
  });
  const rows: TableRow[] = [];
  table.forEachRow((row) => rows.push(row));

  const columnIndexes = mapping?.columnIndexes ?? matchColumns(table.columns, LOT_COLUMN_ALIASES);
  const missingFields = REQUIRED_FIELDS.filter((field) => columnIndexes[field] === null);
  const yesNoReader = createYesNoReader(columnIndexes, mapping?.yesNoMeanings ?? []);
  const yesNoValues = yesNoReader.listValues(rows);
  const regionCenter = findMedianCoordinate(storedLots) ?? mapCenter ?? undefined;
  const parseRow = createLotRowParser(table, columnIndexes, yesNoReader, regionCenter);

  const parsedRows = missingFields.length > 0 ? [] : rows.map(parseRow);
  const fileLots = parsedRows.filter((row) => 'values' in row);
  const { added, changed, rejected, unchangedCount } = compareLots(
    fileLots,
    storedLots,
    table.rowNoun,
  );

  const warnings = listYesNoWarnings(yesNoValues);
  if (regionCenter && fileLots.some(({ values }) => !isInRegion(values, regionCenter))) {
    const subject = storedLots.length > 0 ? 'other lots' : 'schedules and maps';
    warnings.push(`This file is far from your ${subject}. Check for missing minus signs.`);
  }

  return {
    rowNoun: table.rowNoun,
    columns: describeColumns(table),
    columnIndexes,
    missingFields,
    yesNoValues,
    added,
    changed,
    rejected: [...parsedRows.filter((row) => 'causes' in row), ...rejected].sort(
      (a, b) => a.rowNumber - b.rowNumber,
    ),
    unchangedCount,
    warnings,
    checksum: createHash('sha256').update(JSON.stringify({ added, changed })).digest('hex'),
  };
}

function describeColumns(table: Table): LotImportPlan['columns'] {
  return table.columns.map((name, columnIndex) => {
    const cells = table.sampleRows.map((row) =>
      getCell(row, columnIndex).slice(0, COLUMN_SAMPLE_LENGTH),
    );
    const samples = [...new Set(cells)].filter((cell) => cell !== '');
    return { name, samples: samples.slice(0, COLUMN_SAMPLE_COUNT) };
  });
}

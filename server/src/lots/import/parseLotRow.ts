import type { Coordinate } from '../../lib/coordinate.ts';
import { formatCount } from '../../lib/formatNumbers.ts';
import { collapseWhitespace, quoteCell } from '../../tabular/cells.ts';
import { createCoordinateReader } from '../../tabular/coordinates.ts';
import { getCell, hasExtraCells, type Table, type TableRow } from '../../tabular/table.ts';
import { LOT_TEXT_MAX_LENGTHS, MAX_SPACES, roundDegrees } from '../lotFields.ts';
import type { LotValues } from '../lotValues.ts';
import { parseCount } from './cellValues.ts';
import { IMPORT_FIELD_LABELS, type ImportField, REQUIRED_FIELDS } from './importFields.ts';
import type { LotColumns, RejectedRow } from './schemas.ts';
import type { YesNoReader } from './yesNoValues.ts';

/** A lot as one row states it. A field is absent from `values` if the file says nothing of it. */
export interface FileLot {
  rowNumber: number;
  /** `''` if the row has no id. */
  id: string;
  values: Pick<LotValues, 'name' | 'intersection' | 'lat' | 'lng'> & Partial<LotValues>;
}

type Texts = Record<keyof typeof LOT_TEXT_MAX_LENGTHS, string>;

export function createLotRowParser(
  table: Table,
  columns: LotColumns,
  yesNoReader: YesNoReader,
  regionCenter: Coordinate | undefined,
) {
  const readCoordinate = createCoordinateReader(table, columns, regionCenter);

  return (row: TableRow): FileLot | RejectedRow => {
    const { rowNumber } = row;
    const texts = readTexts(row, columns);
    const name = texts.name.slice(0, LOT_TEXT_MAX_LENGTHS.name);
    if (hasExtraCells(row, table)) {
      const cause = 'The row has more cells than the header. Put quotes around text with a comma.';
      return { rowNumber, name, causes: [cause] };
    }

    const coordinate = readCoordinate(row);
    const spacesText = getCell(row, columns.spaces);
    const causes = [...listTextFaults(texts), ...listSpacesFaults(spacesText)];
    if ('cause' in coordinate) {
      return { rowNumber, name, causes: [...causes, coordinate.cause] };
    }
    if (causes.length > 0) {
      return { rowNumber, name, causes };
    }

    const optionalValues = {
      spaces: parseCount(spacesText),
      lighted: yesNoReader.readCell(row, 'lighted'),
      bikeRacks: yesNoReader.readCell(row, 'bikeRacks'),
      bikeLockers: yesNoReader.readCell(row, 'bikeLockers'),
      bikeNotes: texts.bikeNotes || null,
      notes: texts.notes || null,
      active: yesNoReader.readCell(row, 'active') ?? undefined,
    };
    const statedEntries = Object.entries(optionalValues).filter(
      ([field, value]) => columns[field as ImportField] !== null && value !== undefined,
    );
    const values = {
      name,
      intersection: texts.intersection,
      lat: roundDegrees(coordinate.lat),
      lng: roundDegrees(coordinate.lng),
      ...Object.fromEntries(statedEntries),
    };
    return { rowNumber, id: texts.id, values };
  };
}

function readTexts(row: TableRow, columns: LotColumns): Texts {
  const getLine = (field: ImportField) => collapseWhitespace(getCell(row, columns[field]));
  const streets = [getLine('intersection'), getLine('crossStreet')];
  return {
    id: getLine('id'),
    name: getLine('name'),
    intersection: streets.filter((street) => street !== '').join(' & '),
    bikeNotes: getCell(row, columns.bikeNotes),
    notes: getCell(row, columns.notes),
  };
}

function listTextFaults(texts: Texts): string[] {
  return (Object.keys(texts) as (keyof Texts)[]).flatMap((field) => {
    const text = texts[field];
    const label = IMPORT_FIELD_LABELS[field];
    const maxLength = LOT_TEXT_MAX_LENGTHS[field];
    if (text === '' && REQUIRED_FIELDS.includes(field)) {
      return `${label} is empty.`;
    }
    if (text.length > maxLength) {
      return `${label} is longer than ${formatCount(maxLength)} characters.`;
    }
    return text.includes('\0') ? `${label} contains the NUL character.` : [];
  });
}

function listSpacesFaults(text: string): string[] {
  const spaces = parseCount(text);
  const isValid = spaces === null || (spaces !== undefined && spaces <= MAX_SPACES);
  const range = `from 0 to ${formatCount(MAX_SPACES)}`;
  return isValid ? [] : [`Spaces ${quoteCell(text)} is not a whole number ${range}.`];
}

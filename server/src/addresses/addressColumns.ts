import { InputFileError } from '../lib/InputFileError.ts';
import { collapseWhitespace } from '../tabular/cells.ts';
import {
  type ColumnIndexes,
  describeMissingColumns,
  matchColumns,
} from '../tabular/columnNames.ts';
import { COORDINATE_ALIASES } from '../tabular/coordinates.ts';
import { getCell, type TableRow } from '../tabular/table.ts';
import { parseAddressLine, type ParsedAddress, parseHouseNumber } from './parseAddressLine.ts';

export const ADDRESS_COLUMN_ALIASES = {
  ...COORDINATE_ALIASES,
  number: [
    'number',
    'housenumber',
    'addrhousenumber',
    'addressnumber',
    'streetnumber',
    'addnumber',
  ],
  street: ['street', 'addrstreet', 'fullstreetname', 'stnamfull', 'streetname'],
  line: ['address', 'fulladdress', 'fulladdr', 'streetaddress', 'siteaddress', 'addressline1'],
  city: ['city', 'addrcity', 'postcity', 'town', 'municipality', 'locality'],
};

export type AddressColumns = ColumnIndexes<keyof typeof ADDRESS_COLUMN_ALIASES>;

export function matchAddressColumns(columnNames: string[], fileName: string): AddressColumns {
  const columns = matchColumns(columnNames, ADDRESS_COLUMN_ALIASES);
  const hasAddress = columns.line !== null || (columns.number !== null && columns.street !== null);
  const missingNames = [
    columns.lat === null && 'latitude',
    columns.lng === null && 'longitude',
    !hasAddress && 'address (or number and street)',
  ].filter((name) => name !== false);
  if (missingNames.length > 0) {
    throw new InputFileError(fileName, describeMissingColumns(missingNames, columnNames));
  }
  return columns;
}

/** Prefers the one-line column: beside it, a street name column often lacks its type or direction. */
export function parseAddressRow(row: TableRow, columns: AddressColumns): ParsedAddress | undefined {
  const line = getCell(row, columns.line);
  const lineAddress = line === '' ? undefined : parseAddressLine(collapseWhitespace(line));
  if (lineAddress) {
    return lineAddress;
  }
  const range = parseHouseNumber(getCell(row, columns.number));
  const street = collapseWhitespace(getCell(row, columns.street));
  return range && street !== '' ? { kind: 'address', street, ...range } : undefined;
}

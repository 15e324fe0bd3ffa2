import fc from 'fast-check';
import { expect, test } from 'vitest';

import {
  createDamagedFileArbitrary,
  createGeoJsonArbitrary,
  ignoreInputFileError,
  PROPERTY_OPTIONS,
} from '../tabular/testing/fileArbitraries.ts';
import { readAddresses } from './readAddresses.ts';
import { listAddressLines } from './testing/listAddressLines.ts';

const HEADER = 'LON,LAT,NUMBER,STREET,CITY';
const VALID_ROWS = ['-78.1,39.1,900,Market St,Alder Falls', '-78.2,39.2,12,Elm St,Ashgrove'];
const EXPECTED_LINES = [
  '900 Market St, Alder Falls (39.1, -78.1)',
  '12 Elm St, Ashgrove (39.2, -78.2)',
];

const readCsv = (...lines: string[]) => readAddresses(Buffer.from(lines.join('\n')), 'a.csv');

test('reads an OpenAddresses CSV file', async () => {
  expect(listAddressLines(await readCsv(HEADER, ...VALID_ROWS))).toEqual(EXPECTED_LINES);
});

test('reads one-line addresses as a European spreadsheet saves them', async () => {
  const data = await readCsv(
    'Address points',
    'Latitude;Longitude;Address;City',
    '39,1;-78,1;900  Market St Apt 2;Alder Falls',
    '39,2;-78,2;12 Elm St;Ashgrove',
  );
  expect(listAddressLines(data)).toEqual(EXPECTED_LINES);
});

test('reads GeoJSON with OpenStreetMap address tags', async () => {
  const feature = {
    type: 'Feature',
    properties: { 'addr:housenumber': 900, 'addr:street': 'Market St', 'addr:city': 'Alder Falls' },
    geometry: { type: 'Point', coordinates: [-78.1, 39.1] },
  };
  const data = await readAddresses(Buffer.from(JSON.stringify(feature)), 'a.geojson');
  expect(listAddressLines(data)).toEqual([EXPECTED_LINES[0]]);
});

test('stores a street name once for its addresses and intersections', async () => {
  const data = await readCsv('lat,lon,address', '39,-78,1 Elm St', '39.1,-78,Elm St @ 8th St');
  expect(data).toMatchObject({
    streetNames: ['Elm St', '8th St'],
    intersections: [{ streetIndexes: [0, 1], lat: 39.1, lng: -78 }],
  });
});

test.each([
  ['no house number or street', '-78,39,,Elm St,'],
  ['no coordinates', '0,0,5,Elm St,'],
  ['unreadable coordinates', '-78,north,5,Elm St,'],
  ['projected coordinates', '-8682920,4721671,5,Elm St,'],
  ['swapped coordinates', '39,-78,5,Elm St,'],
  ['coordinates far from the rest', '78,39,5,Elm St,'],
  ['more cells than the header', '-78,39,5,Elm St,Rear,Ashgrove'],
])('skips and reports a row with %s', async (description, row) => {
  expect(await readCsv(HEADER, ...VALID_ROWS, row)).toMatchObject({
    rowCount: 3,
    addressCount: 2,
    skippedRowCount: 1,
    warnings: [expect.stringContaining(`Skipped row 4, which has ${description}.`)],
  });
});

test('refuses a file whose coordinate columns are swapped', async () => {
  await expect(readCsv('LAT,LON,NUMBER,STREET,CITY', ...VALID_ROWS)).rejects.toThrow(
    'Latitude -78.1 and longitude 39.1 look swapped',
  );
});

test('names the missing columns', async () => {
  await expect(readCsv('lat,street', '39,Elm St')).rejects.toThrow(
    'no column was found for longitude or address (or number and street)',
  );
});

test.each([
  ['a.csv', createDamagedFileArbitrary(Buffer.from([HEADER, ...VALID_ROWS].join('\n')))],
  ['a.geojson', createGeoJsonArbitrary(['number', 'street', 'address'])],
])('a damaged %s gives valid coordinates or an InputFileError', async (fileName, arbitrary) => {
  await fc.assert(
    fc.asyncProperty(arbitrary, async (bytes) => {
      const data = await ignoreInputFileError(readAddresses(bytes, fileName));
      expect(data?.lats.every((lat) => Math.abs(lat) <= 90) ?? true).toBe(true);
    }),
    PROPERTY_OPTIONS,
  );
});

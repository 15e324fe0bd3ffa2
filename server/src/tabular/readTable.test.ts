import { describe, expect, test } from 'vitest';

import { createWorkbook } from './testing/createWorkbook.ts';
import { readRows } from './testing/readRows.ts';

describe('CSV', () => {
  test.each([
    ['commas', 'name,lat\nAsh,39\nElm,40'],
    ['semicolons', 'name;lat\nAsh;39\nElm;40'],
    ['tabs', 'name\tlat\nAsh\t39\nElm\t40'],
    ['a byte order mark', '\uFEFFname,lat\nAsh,39\nElm,40'],
    ['mixed line ends', 'name,lat\r\nAsh,39\rElm,40\n'],
    ['padded cells', ' name , lat \n Ash ,39\nElm,\u00A040'],
    ['padding before quotes', 'name, "lat"\nAsh, "39"\nElm, 40'],
    ['many empty rows above the header', `${',\n'.repeat(200)}name,lat\nAsh,39\nElm,40`],
    ['empty rows', '\nname,lat\n,\nAsh,39\n\nElm,40\n , \n'],
    ['a title above the header', 'Lots, by name, for 2027\n\nname,lat\nAsh,39\nElm,40'],
    ["Excel's separator line", 'sep=;\nname;lat\nAsh;39\nElm;40'],
  ])('reads a file with %s', async (_description, text) => {
    expect(await readRows(text)).toMatchObject({
      columns: ['name', 'lat'],
      cells: [
        ['Ash', '39'],
        ['Elm', '40'],
      ],
    });
  });

  test('finds a header of unknown names below a title', async () => {
    const { columns } = await readRows('Inventory\nSITE_NM;NORTHING;EASTING\nAsh;39,1;-78,2');
    expect(columns).toEqual(['SITE_NM', 'NORTHING', 'EASTING']);
  });

  test('numbers rows as a spreadsheet does', async () => {
    const { rowNumbers } = await readRows('Title\nname,lat\n"Ash\nGrove",39\n\nElm,40');
    expect(rowNumbers).toEqual([3, 5]);
  });

  test('names the row of an unclosed quotation mark', async () => {
    await expect(readRows('name,lat\nAsh,39\n"Elm,40\nOak,41')).rejects.toThrow(
      'lots.csv: row 3 has a quotation mark that is not closed',
    );
  });

  test.each(['latin1', 'utf16le'] as const)('refuses %s text', async (encoding) => {
    await expect(readRows(Buffer.from('name,lat\nCafé,39', encoding))).rejects.toThrow('not UTF-8');
  });
});

describe('xlsx', () => {
  test('reads text, numbers and booleans', async () => {
    const workbook = await createWorkbook([
      ['name', 'lat', 'lit', 'notes'],
      ['Ash & Elm', 39.5, true, null],
    ]);
    const { cells } = await readRows(workbook, 'lots.xlsx');
    expect(cells).toEqual([['Ash & Elm', '39.5', 'true', '']]);
  });

  test('counts empty rows and a title in the row numbers', async () => {
    const workbook = await createWorkbook([[], ['Title'], ['name', 'lat'], [], ['Ash', 39]]);
    expect((await readRows(workbook, 'lots.xlsx')).rowNumbers).toEqual([5]);
  });

  test('reads the sheet that has the known column names', async () => {
    const coverSheet = [['About', 'this', 'workbook']];
    const workbook = await createWorkbook(coverSheet, [
      ['name', 'lat'],
      ['Ash', 39],
    ]);
    expect((await readRows(workbook, 'lots.xlsx')).cells).toEqual([['Ash', '39']]);
  });

  test('refuses a file that is not a workbook', async () => {
    await expect(readRows('name,lat', 'lots.xlsx')).rejects.toThrow('not a readable Excel');
  });
});

describe('GeoJSON', () => {
  const createFeature = (properties: object, type = 'Point', coordinates: unknown = [-78, 39]) => ({
    type: 'Feature',
    properties,
    geometry: { type, coordinates },
  });
  const readFeatures = (...features: object[]) =>
    readRows(JSON.stringify({ type: 'FeatureCollection', features }, null, 1), 'lots.geojson');

  test('makes a column of the geometry and of every property', async () => {
    expect(
      await readFeatures(createFeature({ name: 'Ash' }), createFeature({ spaces: 5 })),
    ).toEqual({
      columns: ['Geometry latitude', 'Geometry longitude', 'name', 'spaces'],
      cells: [
        ['39', '-78', 'Ash', ''],
        ['39', '-78', '', '5'],
      ],
      rowNumbers: [1, 2],
    });
  });

  const ring = JSON.parse('[[-78, 39], [-77, 39], [-77, 40], [-78, 39]]');
  test.each([
    ['Polygon', [ring]],
    ['MultiPolygon', [[ring]]],
  ])('takes the center of a %s', async (type, coordinates) => {
    const { cells } = await readFeatures(createFeature({}, type, coordinates));
    expect(cells).toEqual([['39.5', '-77.5']]);
  });

  test('joins a list property and ignores a nested one', async () => {
    const { cells } = await readFeatures(createFeature({ routes: [10, 'X'], owner: { id: 1 } }));
    expect(cells).toEqual([['39', '-78', '10, X', '']]);
  });

  test('reads one feature per line', async () => {
    const lines = ['Ash', 'Elm'].map((name) => JSON.stringify(createFeature({ name })));
    const { cells } = await readRows(`${lines.join('\r\n')}\n\n`, 'lots.geojson');
    expect(cells.map((row) => row[2])).toEqual(['Ash', 'Elm']);
  });

  test('names the feature that is not valid JSON', async () => {
    const text = `${JSON.stringify(createFeature({}))}\n{"type":`;
    await expect(readRows(text, 'lots.geojson')).rejects.toThrow('feature 2 is not valid JSON');
  });
});

describe('refusals', () => {
  test.each([
    ['an empty file', '', 'the file is empty'],
    ['a header without rows', 'name,lat\n', 'the file has no rows of data'],
    ['too many rows', `name,lat\n${'Ash,39\n'.repeat(101)}`, 'the limit of 100 rows'],
    ['too many columns', `name,lat${',x'.repeat(499)}\nAsh`, 'the limit of 500 columns'],
    ['too many bytes', 'x'.repeat(100_001), 'larger than the limit of 0.1 MB'],
  ])('refuses %s', async (_description, text, message) => {
    await expect(readRows(text)).rejects.toThrow(message);
  });

  test('refuses a workbook that unzips past the limit', async () => {
    const workbook = await createWorkbook([['x'.repeat(200_000)]]);
    await expect(readRows(workbook, 'lots.xlsx')).rejects.toThrow('unzips to more than the limit');
  });

  test('names the supported formats for another extension', async () => {
    await expect(readRows('', 'lots.xls')).rejects.toThrow('.csv, .xlsx or .geojson');
  });
});

import fc from 'fast-check';
import { describe, expect, test } from 'vitest';

import { createWorkbook } from '../../tabular/testing/createWorkbook.ts';
import {
  createDamagedFileArbitrary,
  createGeoJsonArbitrary,
  ignoreInputFileError,
  PROPERTY_OPTIONS,
} from '../../tabular/testing/fileArbitraries.ts';
import { lotValuesSchema } from '../lotValues.ts';
import { ASHGROVE_ROW, createCsv, ELM_ROW, REQUIRED_HEADER } from '../testing/sampleLots.ts';
import { planLotImport } from './planLotImport.ts';
import type { LotMapping } from './schemas.ts';

function planCsv(lines: string[], mapping?: LotMapping) {
  return planLotImport({ bytes: createCsv(...lines), fileName: 'lots.csv', mapping }, []);
}

function planCell(columnName: string, cell: string, mapping?: LotMapping) {
  return planCsv([`${REQUIRED_HEADER},${columnName}`, `${ASHGROVE_ROW},"${cell}"`], mapping);
}

describe('columns', () => {
  test('matches the usual names in any letter case and order', async () => {
    const plan = await planCsv([
      'CAPACITY;Y;X;Bike_Racks (Y/N);Facility Name;LOCATION',
      '120;39,1;-78,1;Y;Ashgrove;Ash St',
    ]);
    expect(plan.added[0].lot).toMatchObject({
      name: 'Ashgrove',
      intersection: 'Ash St',
      lat: 39.1,
      lng: -78.1,
      spaces: 120,
      bikeRacks: true,
    });
  });

  test('names a lot after its town only if there is no name column', async () => {
    const withName = await planCell('town', 'Belmont');
    const withoutName = await planCsv(['town,location,lat,lng', 'Belmont,Ash St,39.1,-78.1']);
    expect([withName, withoutName].map((plan) => plan.added[0].lot.name)).toEqual([
      'Ashgrove',
      'Belmont',
    ]);
  });

  test('joins a cross street to the main street', async () => {
    const plan = await planCsv(['name,street,cross street,lat,lng', 'Ash,Ash St,1st St,39,-78']);
    expect(plan.added[0].lot.intersection).toBe('Ash St & 1st St');
  });

  test('lists the required fields that have no column', async () => {
    const plan = await planCsv(['name,where,northing,lng', ASHGROVE_ROW]);
    expect(plan).toMatchObject({ missingFields: ['intersection', 'lat'], added: [], rejected: [] });
  });

  test('uses a corrected column', async () => {
    const { columnIndexes } = await planCell('PKG_QTY', '75');
    const plan = await planCell('PKG_QTY', '75', {
      columnIndexes: { ...columnIndexes, spaces: 4 },
    });
    expect(plan.added[0].lot.spaces).toBe(75);
  });
});

describe('values', () => {
  test.each([
    ['Y', true],
    ['TRUE', true],
    ['8', true],
    ['no', false],
    ['0', false],
    ['', null],
    ['?', null],
  ])('reads bike racks %j as %j', async (cell, bikeRacks) => {
    const plan = await planCell('bike racks', cell);
    expect(plan).toMatchObject({ added: [{ lot: { bikeRacks } }], warnings: [] });
  });

  test('keeps an unusual yes/no value unknown, with a warning', async () => {
    expect(await planCell('lighting', 'Near')).toMatchObject({
      added: [{ lot: { lighted: null } }],
      warnings: [expect.stringContaining('Lighted is "near" for 1 lot.')],
    });
  });

  test('uses a corrected yes/no meaning', async () => {
    const plan = await planCell('lighting', 'Near', {
      yesNoMeanings: [{ field: 'lighted', text: 'near', meaning: true }],
    });
    expect(plan).toMatchObject({ added: [{ lot: { lighted: true } }], warnings: [] });
  });

  test('reads the status Closed as inactive', async () => {
    expect((await planCell('status', 'Closed')).added[0].lot.active).toBe(false);
  });

  test.each([
    ['0', 0],
    ['120.0', 120],
    ['1,200', 1200],
    ['1.200', 1200],
    ['N/A', null],
  ])('reads spaces %j as %j', async (cell, spaces) => {
    expect((await planCell('spaces', cell)).added[0].lot.spaces).toBe(spaces);
  });

  test.each(['-5', '12.5', 'about 50', '12.000', '99999'])('rejects spaces %j', async (cell) => {
    expect((await planCell('spaces', cell)).rejected[0].causes).toEqual([
      `Spaces "${cell}" is not a whole number from 0 to 20,000.`,
    ]);
  });
});

describe('rejected rows', () => {
  test.each([
    [',Oak St,39,-78', 'Name is empty.'],
    [`${'x'.repeat(121)},Oak St,39,-78`, 'Name is longer than 120 characters.'],
    ['Oak,Oak St,,', 'The latitude or longitude is missing.'],
    ['Oak,Oak St,0,0', 'The latitude or longitude is missing.'],
    ['Oak,Oak St,-78,39', 'Latitude -78 and longitude 39 look swapped.'],
    ['Oak,Oak St,4721671,-8682920', 'look projected'],
    ['Oak,Oak St,39,78', 'Check for a missing minus sign.'],
    ['Oak,Oak St, Exit 4,39,-78', 'more cells than the header'],
    [ELM_ROW, 'The same lot is already in row 3.'],
  ])('gives the row number and the cause for %j', async (row, cause) => {
    const plan = await planCsv([REQUIRED_HEADER, ASHGROVE_ROW, ELM_ROW, row]);
    expect(plan.rejected).toMatchObject([
      { rowNumber: 4, causes: [expect.stringContaining(cause)] },
    ]);
  });

  test('rejects a repeated id', async () => {
    const plan = await planCsv([`id,${REQUIRED_HEADER}`, `7,${ASHGROVE_ROW}`, `7,${ELM_ROW}`]);
    expect(plan.rejected[0].causes).toEqual(['Lot ID "7" is already in row 2.']);
  });
});

describe('damaged files', async () => {
  const lines = [`${REQUIRED_HEADER},spaces,lit`, `${ASHGROVE_ROW},120,Y`, `${ELM_ROW},"1,200",N`];
  const workbook = await createWorkbook([REQUIRED_HEADER.split(','), ASHGROVE_ROW.split(',')]);

  test.each([
    ['lots.csv', createDamagedFileArbitrary(createCsv(...lines))],
    ['lots.xlsx', createDamagedFileArbitrary(workbook)],
    ['lots.geojson', createGeoJsonArbitrary(['name', 'location', 'spaces', 'lit', 'notes'])],
  ])('a damaged %s gives valid lots or an InputFileError', async (fileName, arbitrary) => {
    await fc.assert(
      fc.asyncProperty(arbitrary, async (bytes) => {
        const plan = await ignoreInputFileError(planLotImport({ bytes, fileName }, []));
        const lots = plan?.added.map(({ lot }) => lot) ?? [];
        expect(lotValuesSchema.array().safeParse(lots).error).toBeUndefined();
      }),
      PROPERTY_OPTIONS,
    );
  });
});

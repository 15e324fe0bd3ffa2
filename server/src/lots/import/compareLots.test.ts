import { expect, test } from 'vitest';

import { exportLots } from '../exportLots.ts';
import type { StoredLot } from '../lotValues.ts';
import { ASHGROVE_LOT, ASHGROVE_ROW, createCsv, REQUIRED_HEADER } from '../testing/sampleLots.ts';
import { planLotImport } from './planLotImport.ts';

function planCsv(lines: string[], storedLots: StoredLot[] = [ASHGROVE_LOT]) {
  return planLotImport({ bytes: createCsv(...lines), fileName: 'lots.csv' }, storedLots);
}

test('a column that the file lacks leaves the stored value', async () => {
  const plan = await planCsv([`${REQUIRED_HEADER},spaces`, `${ASHGROVE_ROW},150`]);
  expect(plan.changed).toEqual([
    {
      rowNumber: 2,
      lot: { ...ASHGROVE_LOT, spaces: 150 },
      previousValues: { spaces: 120 },
    },
  ]);
});

test('an empty cell makes the stored value unknown', async () => {
  const plan = await planCsv([`${REQUIRED_HEADER},lighted`, `${ASHGROVE_ROW},`]);
  expect(plan.changed).toMatchObject([
    { lot: { lighted: null }, previousValues: { lighted: true } },
  ]);
});

test('an empty status does not reactivate a lot', async () => {
  const inactiveLot = { ...ASHGROVE_LOT, active: false };
  const plan = await planCsv([`${REQUIRED_HEADER},status`, `${ASHGROVE_ROW},`], [inactiveLot]);
  expect(plan.unchangedCount).toBe(1);
});

test.each([
  ['corrected coordinates', 'Ashgrove,Ash St & 1st St,39.15,-78.1'],
  ['a corrected intersection', 'ASHGROVE,Ash St & First St,39.1001,-78.1'],
  ['a new name', 'Ashgrove North,Ash St & 1st St,39.1,-78.1'],
])('a row without an id and with %s changes the stored lot', async (_description, row) => {
  const plan = await planCsv([REQUIRED_HEADER, row]);
  expect(plan).toMatchObject({ added: [], changed: [{ lot: { id: 'ashgrove' } }] });
});

test('a lot of the same name elsewhere is added under its own id', async () => {
  const plan = await planCsv([REQUIRED_HEADER, 'Ashgrove,Oak St,39.2,-78.1']);
  expect(plan).toMatchObject({ added: [{ lot: { id: 'ashgrove-2' } }], changed: [] });
});

test('an exact match wins over an earlier, nearby row of the same name', async () => {
  const plan = await planCsv([REQUIRED_HEADER, 'Ashgrove,Oak St,39.1001,-78.1', ASHGROVE_ROW]);
  expect(plan).toMatchObject({ added: [{ rowNumber: 2 }], unchangedCount: 1 });
});

test('an id matches a lot whose name and intersection both changed', async () => {
  const plan = await planCsv([`id,${REQUIRED_HEADER}`, 'ashgrove,North Lot,Oak St,39.1,-78.1']);
  expect(plan.changed[0].lot).toMatchObject({ id: 'ashgrove', name: 'North Lot' });
});

test('an id that belongs to an unrelated lot is rejected', async () => {
  const plan = await planCsv([`id,${REQUIRED_HEADER}`, 'ashgrove,Oak Park,Oak St,40,-77']);
  expect(plan.rejected[0].causes[0]).toContain('Lot ID "ashgrove" belongs to "Ashgrove"');
});

test('the stored lots reveal a swap that gives a plausible latitude', async () => {
  const bavarianLot = { ...ASHGROVE_LOT, lat: 48.1, lng: 11.6 };
  const plan = await planCsv([REQUIRED_HEADER, 'Oak Park,Oak St,11.5,48.2'], [bavarianLot]);
  expect(plan.rejected[0].causes).toEqual(['Latitude 11.5 and longitude 48.2 look swapped.']);
});

test('a file without its minus signs gets a warning', async () => {
  const plan = await planCsv([REQUIRED_HEADER, 'Oak Park,Oak St,39.2,78.1']);
  expect(plan.warnings).toEqual([expect.stringContaining('far from your other lots')]);
});

const UNUSUAL_LOT: StoredLot = {
  ...ASHGROVE_LOT,
  id: '007',
  name: '=HYPERLINK("x")',
  spaces: null,
  lighted: null,
  notes: '- Gate closes at 9; "really"\n- No trucks',
  active: false,
};

test('an export imports into an empty database as the same lots', async () => {
  const plan = await planCsv([exportLots([ASHGROVE_LOT, UNUSUAL_LOT])], []);
  expect(plan.added.map(({ lot }) => lot)).toEqual([ASHGROVE_LOT, UNUSUAL_LOT]);
});

test('an export of a lot with a hand-placed pin imports as unchanged', async () => {
  const storedLots = [{ ...ASHGROVE_LOT, lat: 39.123456789012 }];
  expect((await planCsv([exportLots(storedLots)], storedLots)).unchangedCount).toBe(1);
});

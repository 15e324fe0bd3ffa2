import { expect, test } from 'vitest';

import { listRegionLots } from '../queries.ts';
import { createLotAdmin } from '../testing/createLotAdmin.ts';

const CLOSURES_PATH = '/admin/api/lots/ashgrove/closures';
const REPAVING = { startDate: '2027-01-13', endDate: '2027-01-20', reason: 'Repaving' };

async function createClosedLot() {
  const admin = await createLotAdmin();
  const { body: closure } = await admin.staff.post(CLOSURES_PATH, REPAVING);
  return { ...admin, closurePath: `/admin/api/lot-closures/${closure.id}` };
}

test('riders see a new closure', async () => {
  const { client } = await createClosedLot();

  expect((await client.get('/lots/ashgrove')).body.closure).toEqual(REPAVING);
});

test('the planner receives a new closure', async () => {
  const { database } = await createClosedLot();

  expect(await listRegionLots(database)).toMatchObject([{ closures: [REPAVING] }]);
});

test.each([
  ['ends before it starts', '2027-03-02', '2027-03-01', 'endDate'],
  ['has already ended', '2027-01-01', '2027-01-12', 'endDate'],
  ['overlaps another', '2027-01-20', '2027-01-25', 'startDate'],
  ['starts in year 0', '0000-01-01', '2027-03-01', 'startDate'],
])('a closure that %s is refused', async (_description, startDate, endDate, field) => {
  const { staff } = await createClosedLot();

  const { body } = await staff.post(CLOSURES_PATH, { startDate, endDate, reason: 'Fair' });

  expect(Object.keys(body.error.fields)).toEqual([field]);
});

test('a closure can be extended', async () => {
  const { staff, closurePath } = await createClosedLot();

  await staff.put(closurePath, { ...REPAVING, endDate: '2027-01-27', version: 1 });

  expect((await staff.get(CLOSURES_PATH)).body).toMatchObject([{ endDate: '2027-01-27' }]);
});

test('an edit of an outdated closure is a 409', async () => {
  const { staff, closurePath } = await createClosedLot();
  await staff.put(closurePath, { ...REPAVING, reason: 'Flooding', version: 1 });

  expect((await staff.put(closurePath, { ...REPAVING, version: 1 })).status).toBe(409);
});

test('removing a closure reopens the lot', async () => {
  const { staff, closurePath } = await createClosedLot();

  await staff.delete(closurePath);

  expect((await staff.get('/admin/api/lots/ashgrove')).body.status).toBe('open');
});

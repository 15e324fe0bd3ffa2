import { expect, test } from 'vitest';

import { createTestApp } from '../../test/createTestApp.ts';
import { lotClosures } from './tables.ts';
import { createLotAdmin } from './testing/createLotAdmin.ts';
import { insertLots } from './testing/insertLots.ts';
import { ASHGROVE_LOT } from './testing/sampleLots.ts';

const LOT_PATH = '/admin/api/lots/ashgrove';

test('a new lot gets an id that no other lot has', async () => {
  const { staff } = await createLotAdmin();

  const { body } = await staff.post('/admin/api/lots', ASHGROVE_LOT);

  expect(body).toMatchObject({ id: 'ashgrove-2', status: 'open', version: 1 });
});

test('an invalid lot is refused with a message for each field', async () => {
  const { staff } = await createLotAdmin();

  const { body } = await staff.post('/admin/api/lots', { ...ASHGROVE_LOT, name: ' ', spaces: -1 });

  expect(Object.keys(body.error.fields)).toEqual(['name', 'spaces']);
});

test("a deactivated lot leaves another server's cached list", async () => {
  const { staff, databaseUrl } = await createLotAdmin();
  const { client: otherServer } = await createTestApp({ databaseUrl });
  expect((await otherServer.get('/lots')).body).toHaveLength(1);

  await staff.put(LOT_PATH, { ...ASHGROVE_LOT, active: false, version: 1 });

  await expect.poll(async () => (await otherServer.get('/lots')).body).toEqual([]);
});

test('of two simultaneous edits, one is saved and the other is a 409', async () => {
  const { staff } = await createLotAdmin();

  const responses = await Promise.all(
    [10, 20].map((spaces) => staff.put(LOT_PATH, { ...ASHGROVE_LOT, spaces, version: 1 })),
  );

  expect(responses.map((response) => response.status).sort()).toEqual([200, 409]);
});

test('an active lot cannot be deleted', async () => {
  const { staff } = await createLotAdmin();

  expect((await staff.delete(LOT_PATH)).body.error.code).toBe('lotActive');
});

test('the audit log says what happened to a lot', async () => {
  const { staff, listAuditSummaries } = await createLotAdmin();

  await staff.put(LOT_PATH, { ...ASHGROVE_LOT, spaces: 5, version: 1 });
  await staff.put(LOT_PATH, { ...ASHGROVE_LOT, active: false, version: 2 });
  await staff.delete(LOT_PATH);

  expect(await listAuditSummaries()).toEqual([
    'Edited the lot "Ashgrove"',
    'Deactivated the lot "Ashgrove"',
    'Deleted the lot "Ashgrove"',
  ]);
});

test.each([
  [{ status: 'open' }, 'ashgrove'],
  [{ status: 'closed' }, 'repaved'],
  [{ status: 'inactive' }, 'retired'],
  [{ q: 'OAK st' }, 'retired'],
])('the list and the map filter by %j', async (filter, id) => {
  const { staff, database, dependencies } = await createLotAdmin();
  await insertLots(
    dependencies,
    { id: 'repaved' },
    { id: 'retired', intersection: 'Oak St', active: false },
  );
  await database.insert(lotClosures).values([
    { lotId: 'repaved', startDate: '2027-01-13', endDate: '2027-01-13', reason: 'Repaving' },
    { lotId: 'ashgrove', startDate: '2027-01-14', endDate: '2027-01-14', reason: 'Repaving' },
  ]);

  const list = await staff.get(`/admin/api/lots?filter=${JSON.stringify(filter)}`);
  const markers = await staff.get(
    `/admin/api/lot-markers?${new URLSearchParams(Object.entries(filter))}`,
  );

  expect(list.body).toMatchObject([{ id }]);
  expect(list.headers.get('X-Total-Count')).toBe('1');
  expect(markers.body).toMatchObject([{ id }]);
});

test('the export is a CSV download of every lot', async () => {
  const { staff } = await createLotAdmin();

  const { headers, body } = await staff.get('/admin/api/lot-export');

  expect(headers.get('Content-Disposition')).toBe('attachment; filename="lots-2027-01-13.csv"');
  expect(body).toContain('ashgrove,Ashgrove,Ash St & 1st St,39.1,-78.1,120,Yes,Yes,No,');
});

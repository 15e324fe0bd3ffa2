import { describe, expect, test } from 'vitest';

import { createTestApp } from '../../test/createTestApp.ts';
import { auditEntries } from '../staff/tables.ts';
import type { RegionFileSummary } from './adminContract.ts';
import { MAX_FILE_BYTES, type RegionFileInput } from './files/regionFile.ts';
import { createAddresses, createSchedule } from './testing/regionFiles.ts';

const PATH = '/admin/api/region';

async function createStaffApp() {
  const app = await createTestApp();
  const staff = await app.signIn();
  const upload = ({ kind, fileName, bytes }: RegionFileInput, headers = {}) =>
    staff.post(`${PATH}?${new URLSearchParams({ kind, fileName })}`, bytes, {
      'Content-Type': 'application/octet-stream',
      ...headers,
    });
  async function activate(input: RegionFileInput): Promise<number> {
    const { id } = (await upload(input)).body;
    await staff.post(`${PATH}/${id}/activate`);
    return id;
  }
  async function listStatuses(): Promise<string[]> {
    const files: RegionFileSummary[] = (await staff.get(PATH)).body.files;
    return files.map(({ fileName, status }) => `${fileName} ${status}`);
  }
  return { ...app, region: app.dependencies.region, staff, upload, activate, listStatuses };
}

describe('upload', () => {
  test('requires a staff session', async () => {
    const { client } = await createTestApp();

    const response = await client.post(`${PATH}?kind=schedule&fileName=a.zip`, Buffer.from('PK'));

    expect(response.status).toBe(401);
  });

  test('reports on a valid file without activating it', async () => {
    const { upload } = await createStaffApp();

    const response = await upload(await createSchedule('10'));

    expect(response.status).toBe(201);
    expect(response.body).toMatchObject({
      status: 'new',
      importedBy: 'Test editor',
      counts: expect.arrayContaining([{ name: 'stops', count: 3 }]),
      schedule: { firstServiceDate: '2027-01-01', lastServiceDate: '2027-03-31' },
    });
  });

  test('refuses an invalid file with its cause, and stores nothing', async () => {
    const { upload, listStatuses } = await createStaffApp();

    const response = await upload({ kind: 'schedule', fileName: 'a.zip', bytes: Buffer.from('?') });

    expect(response.status).toBe(400);
    expect(response.body.error.message).toContain('a.zip: the file is not a complete zip file');
    expect(await listStatuses()).toEqual([]);
  });

  test('checks a deleted file again when it returns under another extension', async () => {
    const { staff, upload } = await createStaffApp();
    const addresses = createAddresses('Maple Ave');
    await staff.delete(`${PATH}/${(await upload(addresses)).body.id}`);

    const response = await upload({ ...addresses, fileName: 'addresses.xlsx' });

    expect(response.status).toBe(400);
  });

  test('refuses a file over the size limit by its declared length', async () => {
    const { upload } = await createStaffApp();

    const headers = { 'Content-Length': String(MAX_FILE_BYTES + 1) };

    expect((await upload(await createSchedule('10'), headers)).status).toBe(413);
  });

  test('stores concurrent uploads of the same file once', async () => {
    const { upload } = await createStaffApp();
    const schedule = await createSchedule('10');

    const responses = await Promise.all([upload(schedule), upload(schedule)]);

    expect(responses.map(({ status }) => status).sort()).toEqual([200, 201]);
  });
});

describe('report', () => {
  test('shows the gap that a schedule would leave', async () => {
    const { staff, upload, activate } = await createStaffApp();
    await activate(await createSchedule('Winter'));
    const { id } = (await upload(await createSchedule('Spring', '20270405', '20270630'))).body;

    const { coverageWithFile } = (await staff.get(`${PATH}/${id}`)).body;

    expect(coverageWithFile).toContainEqual({
      firstDate: '2027-04-01',
      lastDate: '2027-04-04',
      file: null,
    });
  });

  test('flags a file that lies outside the area of the active files', async () => {
    const { staff, upload, activate } = await createStaffApp();
    await activate(createAddresses('Maple Ave'));
    const { id } = (await upload(createAddresses('Far Rd', 45))).body;

    expect((await staff.get(`${PATH}/${id}`)).body.isInOtherArea).toBe(true);
  });

  test.each([
    ['7', 404],
    ['99999999999', 400],
  ])('the id %s gives %i', async (id, expectedStatus) => {
    const { staff } = await createStaffApp();

    expect((await staff.get(`${PATH}/${id}`)).status).toBe(expectedStatus);
  });
});

describe('versions', () => {
  test('activating addresses replaces the active version', async () => {
    const { activate, listStatuses } = await createStaffApp();

    await activate(createAddresses('Maple Ave'));
    await activate(createAddresses('Walnut Rd'));

    expect(await listStatuses()).toEqual(['Walnut Rd.csv active', 'Maple Ave.csv replaced']);
  });

  test('rolling back addresses serves the previous version again', async () => {
    const { staff, activate, region } = await createStaffApp();
    await activate(createAddresses('Maple Ave'));
    const id = await activate(createAddresses('Walnut Rd'));

    await staff.post(`${PATH}/${id}/rollback`);

    expect((await region.searchPlaces('10 Maple'))[0].label).toBe('10 Maple Ave');
  });

  test('rolling back a schedule leaves the other schedules serving', async () => {
    const { staff, activate, region } = await createStaffApp();
    await activate(await createSchedule('Winter'));
    const id = await activate(await createSchedule('Spring', '20270301', '20270630'));

    await staff.post(`${PATH}/${id}/rollback`);

    expect(region.getSummary().lastServiceDate).toBe('2027-03-31');
  });

  test('a file that is not active cannot be rolled back', async () => {
    const { staff, upload } = await createStaffApp();
    const { id } = (await upload(createAddresses('Maple Ave'))).body;

    expect((await staff.post(`${PATH}/${id}/rollback`)).status).toBe(409);
  });

  test('an active file cannot be deleted', async () => {
    const { staff, activate } = await createStaffApp();
    const id = await activate(createAddresses('Maple Ave'));

    expect((await staff.delete(`${PATH}/${id}`)).status).toBe(409);
  });

  test('every change is audited', async () => {
    const { staff, activate, database } = await createStaffApp();
    const id = await activate(createAddresses('Maple Ave'));
    await staff.post(`${PATH}/${id}/rollback`);
    await staff.delete(`${PATH}/${id}`);

    const entries = await database.select().from(auditEntries).orderBy(auditEntries.id);

    expect(
      entries.filter(({ resource }) => resource === 'region').map(({ summary }) => summary),
    ).toEqual([
      'Imported the address file "Maple Ave.csv"',
      'Activated the address file "Maple Ave.csv"',
      'Rolled back the address file "Maple Ave.csv"',
      'Deleted the address file "Maple Ave.csv"',
    ]);
  });
});

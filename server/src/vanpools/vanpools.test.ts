import { describe, expect, test } from 'vitest';

import { createTestApp } from '../../test/createTestApp.ts';
import { sendDueAlerts } from '../alerts/outbox.ts';
import { registerDevice } from '../alerts/testing/registerDevice.ts';

const NOW = '2027-01-13T12:00:00.000Z';
const EXTENDED_EXPIRY = '2027-01-20T12:00:00.000Z';
const OPENING_PATH = '/admin/api/vanpools/v1';
const OPENING = {
  id: 'v1',
  originArea: 'Ashgrove',
  destinationArea: 'Downtown',
  schedule: 'Weekdays at 7 am',
  seatsOpen: 2,
  contactNote: 'Call (540) 555-0142',
  expiresAt: '2027-01-13T12:00:30.000Z',
};

/** Starts with one published opening, and one device that is subscribed to vanpools. */
async function setUp() {
  const testApp = await createTestApp({ now: NOW });
  const staff = await testApp.signIn();
  const device = await registerDevice(testApp, { vanpool: true });
  await staff.post('/admin/api/vanpools', OPENING);
  const editOpening = async (fields: object) =>
    staff.put(OPENING_PATH, { ...(await staff.get(OPENING_PATH)).body, ...fields });
  const listOpenings = async () => (await testApp.client.get('/vanpools')).body;
  return { ...testApp, staff, device, editOpening, listOpenings };
}

describe('the riders’ list', () => {
  test('has an opening’s public fields', async () => {
    const { listOpenings } = await setUp();

    expect(await listOpenings()).toEqual([{ ...OPENING, postedAt: NOW }]);
  });

  test('drops an opening at the instant it expires, although the list is cached', async () => {
    const { clock, listOpenings } = await setUp();

    clock.advance(29_999);
    expect(await listOpenings()).toHaveLength(1);

    clock.advance(1);
    expect(await listOpenings()).toEqual([]);
  });

  test('drops a filled opening', async () => {
    const { editOpening, listOpenings } = await setUp();
    await listOpenings();

    await editOpening({ isFilled: true });

    await expect.poll(listOpenings).toEqual([]);
  });

  test('regains an expired opening that is extended', async () => {
    const { clock, editOpening, listOpenings } = await setUp();
    clock.set(OPENING.expiresAt);

    await editOpening({ expiresAt: EXTENDED_EXPIRY });

    expect(await listOpenings()).toHaveLength(1);
  });
});

describe('alerts', () => {
  test('publishing an opening alerts', async () => {
    const { device } = await setUp();

    expect(await device.receiveAlerts()).toMatchObject([
      {
        title: '2 vanpool seats open',
        body: 'Ashgrove to Downtown. Weekdays at 7 am',
        data: { type: 'vanpool' },
      },
    ]);
  });

  test('neither a repeated submit nor an edit alerts again', async () => {
    const { device, editOpening, staff } = await setUp();
    await device.receiveAlerts();

    await staff.post('/admin/api/vanpools', OPENING);
    await editOpening({ seatsOpen: 3 });

    expect(await device.receiveAlerts()).toEqual([]);
  });

  test('marking an opening filled withdraws its message', async () => {
    const { dependencies, device, editOpening } = await setUp();
    await sendDueAlerts(dependencies);

    await editOpening({ isFilled: true });

    expect(await device.poll()).toEqual([]);
  });

  test('a message lasts until the opening’s extended expiry', async () => {
    const { clock, dependencies, device, editOpening } = await setUp();
    await sendDueAlerts(dependencies);
    await editOpening({ expiresAt: EXTENDED_EXPIRY });

    clock.set(OPENING.expiresAt);
    expect(await device.poll()).toHaveLength(1);

    clock.set(EXTENDED_EXPIRY);
    expect(await device.poll()).toEqual([]);
  });
});

describe('editing', () => {
  test.each([{ seatsOpen: 0 }, { expiresAt: NOW }, { contactNote: '' }])(
    'refuses %j and names the field',
    async (fields) => {
      const { editOpening } = await setUp();

      expect(Object.keys((await editOpening(fields)).body.error.fields)).toEqual(
        Object.keys(fields),
      );
    },
  );

  test('refuses an edit of an outdated version', async () => {
    const { editOpening } = await setUp();
    await editOpening({ seatsOpen: 3 });

    expect((await editOpening({ seatsOpen: 4, version: 1 })).body.error.code).toBe('editConflict');
  });

  test('the staff list filters by status', async () => {
    const { clock, staff } = await setUp();
    await staff.post('/admin/api/vanpools', { ...OPENING, id: 'v2', expiresAt: EXTENDED_EXPIRY });
    clock.set(OPENING.expiresAt);

    const { body } = await staff.get('/admin/api/vanpools?filter={"status":"expired"}');

    expect(body).toMatchObject([{ id: 'v1', status: 'expired' }]);
  });

  test('every change is audited', async () => {
    const { editOpening, staff } = await setUp();

    await editOpening({ seatsOpen: 1 });
    await editOpening({ expiresAt: EXTENDED_EXPIRY });
    await editOpening({ isFilled: true });
    await staff.delete(OPENING_PATH);

    const { body } = await staff.get('/admin/api/audit?filter={"resource":"vanpools"}');
    const verbs = ['Deleted', 'Filled', 'Extended', 'Edited', 'Published'];
    expect(body).toMatchObject(
      verbs.map((verb) => ({ summary: `${verb} the opening from Ashgrove to Downtown` })),
    );
  });
});

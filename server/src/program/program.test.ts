import { expect, test } from 'vitest';

import { createTestApp } from '../../test/createTestApp.ts';
import { DEFAULT_DETAILS } from './details.ts';

const DETAILS_PATH = '/admin/api/program/details';

test('an empty database gives the name and time zone, and no map center', async () => {
  const { client } = await createTestApp({ environment: { TIME_ZONE: 'America/Chicago' } });

  expect((await client.get('/program')).body).toMatchObject({
    name: 'Park Ride Transit',
    timeZone: 'America/Chicago',
    mapCenter: null,
  });
});

test('an edit replaces the response that another server has cached', async () => {
  const first = await createTestApp();
  const second = await createTestApp({ databaseUrl: first.databaseUrl });
  const getPhone = async () => (await second.client.get('/program')).body.contact.phone;
  await getPhone();

  await (await first.signIn()).put(DETAILS_PATH, { ...DEFAULT_DETAILS, phone: '540-555-0142' });

  await expect.poll(getPhone).toBe('540-555-0142');
});

test('a website that is not http or https is refused', async () => {
  const staff = await (await createTestApp()).signIn();

  const { body } = await staff.put(DETAILS_PATH, {
    ...DEFAULT_DETAILS,
    website: 'javascript:alert(1)',
  });

  expect(Object.keys(body.error.fields)).toEqual(['website']);
});

test('of two simultaneous first edits, one is refused', async () => {
  const staff = await (await createTestApp()).signIn();

  const responses = await Promise.all([
    staff.put(DETAILS_PATH, { ...DEFAULT_DETAILS, name: 'First' }),
    staff.put(DETAILS_PATH, { ...DEFAULT_DETAILS, name: 'Second' }),
  ]);

  expect(responses.map((response) => response.status).sort()).toEqual([200, 409]);
});

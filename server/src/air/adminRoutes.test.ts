import { expect, test } from 'vitest';

import { createAirTestApp, createForecast, TODAY, TOMORROW } from './testing/createAirTestApp.ts';

const FORECASTS_PATH = '/admin/api/forecasts';
const TOMORROW_PATH = `${FORECASTS_PATH}/${TOMORROW}`;

async function setUp() {
  const testApp = await createAirTestApp();
  return { ...testApp, staff: await testApp.signIn() };
}

test('an entered AQI decides the category that riders see', async () => {
  const { client, staff } = await setUp();

  await staff.post(FORECASTS_PATH, createForecast({ aqi: 112, category: 'Good' }));

  expect((await client.get('/air')).body).toEqual([
    {
      id: TOMORROW,
      forecastDate: TOMORROW,
      region: 'Alder Falls',
      aqi: 112,
      category: 'USG',
      pollutant: 'Ozone',
      actionDay: false,
      agency: 'Valley Air District',
      fetchedAt: `${TODAY}T17:00:00.000Z`,
    },
  ]);
});

test('entering tomorrow’s forecast alerts at once', async () => {
  const { device, staff } = await setUp();

  await staff.post(FORECASTS_PATH, createForecast());

  expect(await device.receiveAlerts()).toMatchObject([{ data: { type: 'air' } }]);
});

test.each([
  [{ aqi: null, category: null }, 'category'],
  [{ aqi: -1 }, 'aqi'],
  [{ forecastDate: '2026-07-16' }, 'forecastDate'],
])('refuses %j and names the field', async (fields, expectedField) => {
  const { staff } = await setUp();

  const response = await staff.post(FORECASTS_PATH, { ...createForecast(), ...fields });

  expect(Object.keys(response.body.error.fields)).toEqual([expectedField]);
});

test('entering a date that has a forecast overwrites nothing', async () => {
  const { checkAt, listStoredForecasts, staff } = await setUp();
  await checkAt('13:00', [createForecast({ aqi: 84 })]);

  const response = await staff.post(FORECASTS_PATH, createForecast({ aqi: 20 }));

  expect(response.body.error.fields.forecastDate).toContain('already has a forecast');
  expect(await listStoredForecasts()).toMatchObject([{ aqi: 84 }]);
});

test('a fetch does not overwrite a staff correction', async () => {
  const { checkAt, listStoredForecasts, staff } = await setUp();
  await checkAt('13:00', [createForecast({ aqi: 84 })]);
  await staff.put(TOMORROW_PATH, { ...createForecast({ aqi: 130 }), version: 1 });

  await checkAt('13:30', [createForecast({ aqi: 90 })]);

  expect(await listStoredForecasts()).toMatchObject([{ aqi: 130 }]);
});

test('a correction is refused if the agency revised the forecast meanwhile', async () => {
  const { checkAt, staff } = await setUp();
  await checkAt('13:00', [createForecast({ aqi: 84 })]);
  const { body: openedForecast } = await staff.get(TOMORROW_PATH);
  await checkAt('13:30', [createForecast({ aqi: 160 })]);

  const response = await staff.put(TOMORROW_PATH, { ...openedForecast, aqi: 90 });

  expect(response.body.error.code).toBe('editConflict');
});

test('a correction alert tells riders the new category and clears the warning', async () => {
  const { checkAt, device, staff } = await setUp();
  await checkAt('13:00', [createForecast({ aqi: 84 })]);
  await device.receiveAlerts();
  await checkAt('13:30', [createForecast({ aqi: 160 })]);

  await staff.post('/admin/api/alerts', { type: 'air', contentId: TOMORROW, sequence: 2 });

  expect(await device.receiveAlerts()).toMatchObject([
    { title: 'Correction: Wednesday’s air is Unhealthy' },
  ]);
  expect((await staff.get('/admin/api/forecast-status')).body.worsenedDates).toEqual([]);
});

test('an alert that staff send early takes the place of the one at 20:00', async () => {
  const { checkAt, device, staff } = await setUp();
  const olderIssue = createForecast({ issueDate: '2026-07-13' });
  await checkAt('17:00', [olderIssue]);
  await staff.post('/admin/api/alerts', { type: 'air', contentId: TOMORROW, sequence: 1 });
  expect(await device.receiveAlerts()).toHaveLength(1);

  await checkAt('20:00', [olderIssue]);

  expect(await device.receiveAlerts()).toEqual([]);
});

test('deleting a staff forecast lets the agency’s return without a second alert', async () => {
  const { checkAt, device, listStoredForecasts, staff } = await setUp();
  await staff.post(FORECASTS_PATH, createForecast({ aqi: 20 }));
  await device.receiveAlerts();

  await staff.delete(TOMORROW_PATH);
  await checkAt('13:30', [createForecast({ aqi: 84 })]);

  expect(await listStoredForecasts()).toMatchObject([{ aqi: 84 }]);
  expect(await device.receiveAlerts()).toEqual([]);
});

test('a worse forecast that replaces a deleted one is reported as worsened', async () => {
  const { staff } = await setUp();
  await staff.post(FORECASTS_PATH, createForecast({ aqi: 20 }));
  await staff.delete(TOMORROW_PATH);

  await staff.post(FORECASTS_PATH, createForecast({ aqi: 160 }));

  expect((await staff.get('/admin/api/forecast-status')).body.worsenedDates).toEqual([TOMORROW]);
});

test('"Fetch now" works outside the scheduled hours', async () => {
  const { clock, source, staff } = await setUp();
  source.listForecasts = () => [createForecast()];
  clock.set(`${TODAY}T23:00:00-04:00`);

  await staff.post('/admin/api/forecast-fetches');

  expect((await staff.get(FORECASTS_PATH)).body).toMatchObject([{ id: TOMORROW }]);
});

test('an id that is not a date is a 404', async () => {
  const { staff } = await setUp();

  expect((await staff.get(`${FORECASTS_PATH}/2026-02-30`)).status).toBe(404);
});

test('every change is audited', async () => {
  const { staff } = await setUp();

  await staff.post(FORECASTS_PATH, createForecast());
  await staff.put(TOMORROW_PATH, { ...createForecast({ aqi: 40 }), version: 1 });
  await staff.delete(TOMORROW_PATH);

  const { body } = await staff.get('/admin/api/audit?filter={"resource":"forecasts"}');
  expect(body).toMatchObject([
    { summary: `Deleted the forecast for ${TOMORROW} (Good, AQI 40)` },
    { summary: `Corrected the forecast for ${TOMORROW} (Good, AQI 40)` },
    { summary: `Entered the forecast for ${TOMORROW} (Moderate, AQI 84)` },
  ]);
});

import { describe, expect, test } from 'vitest';

import { createTestApp } from '../../test/createTestApp.ts';
import { sendDueAlerts } from '../alerts/outbox.ts';
import { checkForecasts } from './checkForecasts.ts';
import { getForecastStatus } from './status.ts';
import {
  createAirTestApp,
  createForecast,
  TODAY,
  TOMORROW,
  YESTERDAY,
} from './testing/createAirTestApp.ts';

const OLDER_ISSUE = createForecast({ issueDate: YESTERDAY });

describe('storage', () => {
  test('fetches only from 07:00 to 22:00 in the program’s time zone', async () => {
    const { checkAt, source } = await createAirTestApp();
    const fetchCounts = [];

    for (const time of ['06:30', '07:00', '22:00', '22:30']) {
      await checkAt(time, []);
      fetchCounts.push(source.fetchCount);
    }

    expect(fetchCounts).toEqual([0, 1, 2, 2]);
  });

  test('stores today’s and tomorrow’s forecasts, and no other date', async () => {
    const { checkAt, client } = await createAirTestApp();
    const dates = [YESTERDAY, TODAY, TOMORROW, '2026-07-16'];

    await checkAt(
      '13:00',
      dates.map((forecastDate) => createForecast({ forecastDate })),
    );

    expect((await client.get('/air')).body).toMatchObject([
      { forecastDate: TOMORROW },
      { forecastDate: TODAY },
    ]);
  });

  test('stores tomorrow’s forecast from an older issue only from 17:00', async () => {
    const { checkAt, listStoredForecasts } = await createAirTestApp();

    await checkAt('16:30', [OLDER_ISSUE]);
    expect(await listStoredForecasts()).toEqual([]);

    await checkAt('17:00', [OLDER_ISSUE]);
    expect(await listStoredForecasts()).toHaveLength(1);
  });

  test('a revision replaces what /air returned before', async () => {
    const { checkAt, client } = await createAirTestApp();
    await checkAt('13:00', [createForecast({ aqi: 84 })]);
    await client.get('/air');

    await checkAt('13:30', [createForecast({ aqi: 112 })]);

    await expect
      .poll(async () => (await client.get('/air')).body)
      .toMatchObject([{ aqi: 112, category: 'USG' }]);
  });

  test('an unchanged forecast keeps its version, so an open form can still be saved', async () => {
    const { checkAt, listStoredForecasts } = await createAirTestApp();
    await checkAt('13:00', [createForecast()]);

    await checkAt('13:30', [createForecast()]);

    expect(await listStoredForecasts()).toMatchObject([{ version: 1 }]);
  });

  test('an older issue does not replace a newer one', async () => {
    const { checkAt, listStoredForecasts } = await createAirTestApp();
    await checkAt('17:00', [createForecast({ aqi: 40 })]);

    await checkAt('17:30', [OLDER_ISSUE]);

    expect(await listStoredForecasts()).toMatchObject([{ aqi: 40 }]);
  });

  test('a failed fetch keeps the stored forecast', async () => {
    const { checkAt, listStoredForecasts } = await createAirTestApp();
    await checkAt('13:00', [createForecast()]);

    await checkAt('13:30', new Error('Unreachable'));

    expect(await listStoredForecasts()).toMatchObject([{ aqi: 84 }]);
  });
});

describe('alerts', () => {
  test('today’s issue of tomorrow’s forecast is alerted at once', async () => {
    const { checkAt, device } = await createAirTestApp();

    await checkAt('13:00', [createForecast({ aqi: 112, actionDay: true })]);

    expect(await device.receiveAlerts()).toMatchObject([
      {
        title: 'Wednesday’s air: Unhealthy for Sensitive Groups',
        body: 'Air Quality Action Day. AQI 112. The main pollutant is ozone. Tap for health advice.',
      },
    ]);
  });

  test('a category-only forecast is alerted without a number', async () => {
    const { checkAt, device } = await createAirTestApp();

    await checkAt('13:00', [createForecast({ aqi: null, category: 'Good', pollutant: 'Other' })]);

    expect(await device.receiveAlerts()).toMatchObject([{ body: 'A good day to be outside.' }]);
  });

  test('today’s forecast is not alerted', async () => {
    const { checkAt, device } = await createAirTestApp();

    await checkAt('20:00', [createForecast({ forecastDate: TODAY })]);

    expect(await device.receiveAlerts()).toEqual([]);
  });

  test('an older issue, as on a weekend, is alerted at 20:00', async () => {
    const { checkAt, device } = await createAirTestApp();

    await checkAt('19:30', [OLDER_ISSUE]);
    expect(await device.receiveAlerts()).toEqual([]);

    await checkAt('20:00', [OLDER_ISSUE]);
    expect(await device.receiveAlerts()).toHaveLength(1);
  });

  test('an older issue is alerted at 20:00 even if that fetch fails', async () => {
    const { checkAt, device } = await createAirTestApp();
    await checkAt('17:00', [OLDER_ISSUE]);

    await checkAt('20:00', new Error('Unreachable'));

    expect(await device.receiveAlerts()).toHaveLength(1);
  });

  test('a late issue that repeats the older issue’s values is alerted at once', async () => {
    const { checkAt, device } = await createAirTestApp();
    await checkAt('17:00', [OLDER_ISSUE]);

    await checkAt('18:00', [createForecast()]);

    expect(await device.receiveAlerts()).toHaveLength(1);
  });

  test('a revision sends no second alert', async () => {
    const { checkAt, device } = await createAirTestApp();
    await checkAt('13:00', [createForecast()]);
    await device.receiveAlerts();

    await checkAt('20:00', [createForecast({ aqi: 160 })]);

    expect(await device.receiveAlerts()).toEqual([]);
  });

  test('two servers that check at once send one alert', async () => {
    const { databaseUrl, dependencies, device, source } = await createAirTestApp();
    const now = `${TODAY}T13:00:00-04:00`;
    const secondServer = await createTestApp({ databaseUrl, now, forecastSource: source });
    source.listForecasts = () => [createForecast()];

    await Promise.all([dependencies, secondServer.dependencies].map(checkForecasts));

    expect(await device.receiveAlerts()).toHaveLength(1);
  });

  test('the alert expires at the end of its date in the program’s time zone', async () => {
    const { checkAt, clock, dependencies, device } = await createAirTestApp();
    await checkAt('13:00', [createForecast()]);
    await sendDueAlerts(dependencies);

    clock.set(`${TOMORROW}T23:59:59-04:00`);
    expect(await device.poll()).toHaveLength(1);

    clock.advance(1000);
    expect(await device.poll()).toEqual([]);
  });
});

describe('status', () => {
  test('reports a failed fetch beside the last success', async () => {
    const { checkAt, dependencies } = await createAirTestApp();
    await checkAt('13:00', []);

    await checkAt('13:30', new Error('Unreachable'));

    expect(await getForecastStatus(dependencies)).toMatchObject({
      succeededAt: `${TODAY}T17:00:00.000Z`,
      attemptedAt: `${TODAY}T17:30:00.000Z`,
      fetchError: 'Unreachable',
    });
  });

  test('clears the failure after a successful fetch', async () => {
    const { checkAt, dependencies } = await createAirTestApp();
    await checkAt('13:00', new Error('Unreachable'));

    await checkAt('13:30', []);

    expect(await getForecastStatus(dependencies)).toMatchObject({ fetchError: null });
  });

  test.each([
    ['17:30', [TODAY]],
    ['18:00', [TODAY, TOMORROW]],
  ])('at %s, reports %j as missing', async (time, missingDates) => {
    const { checkAt, dependencies } = await createAirTestApp();

    await checkAt(time, []);

    expect(await getForecastStatus(dependencies)).toMatchObject({ missingDates });
  });

  test.each([
    [112, [TOMORROW]],
    [99, []],
    [40, []],
  ])('after a revision from AQI 84 to %i, reports %j as worsened', async (aqi, worsenedDates) => {
    const { checkAt, dependencies } = await createAirTestApp();
    await checkAt('13:00', [createForecast({ aqi: 84 })]);

    await checkAt('13:30', [createForecast({ aqi })]);

    expect(await getForecastStatus(dependencies)).toMatchObject({ worsenedDates });
  });
});

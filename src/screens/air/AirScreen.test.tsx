import { screen, within } from '@testing-library/react-native';

import { createForecast } from '../../../dev/fixtures/air';
import { pullToRefresh } from '../../../dev/testing/pullToRefresh';
import type { TestDeviceOptions } from '../../../dev/testing/createTestDevice';
import { advanceTime, renderApp } from '../../../dev/testing/renderApp';

const TODAY = '2026-10-26';
const TOMORROW = '2026-10-27';
const NOT_POSTED = "Tomorrow's forecast not yet posted";

async function openAir(options?: TestDeviceOptions) {
  const app = await renderApp(options);
  await app.openTab('Air');
  return app;
}

async function findTomorrowCard() {
  return within(await screen.findByLabelText(/^Tomorrow, Tuesday, October 27/));
}

test('acceptance check 7: a forecast of AQI 112 shows the USG chip in orange', async () => {
  await openAir({ data: { forecasts: [createForecast(TOMORROW, 112)] } });

  expect((await findTomorrowCard()).getByText('USG')).toHaveStyle({ backgroundColor: '#FF7E00' });
});

test('the forecast is one spoken sentence with its date, level, pollutant and flag', async () => {
  await openAir();

  expect(
    await screen.findByLabelText(
      'Tomorrow, Tuesday, October 27: AQI 112, Unhealthy for Sensitive Groups. Main pollutant: Ozone. Action day',
    ),
  ).toBeOnTheScreen();
});

test('flags an action day whatever the category', async () => {
  await openAir({ data: { forecasts: [createForecast(TOMORROW, 90, { actionDay: true })] } });

  expect((await findTomorrowCard()).getByText('Action day')).toBeOnTheScreen();
});

test('lists the last 7 forecasts', async () => {
  await openAir();

  expect(await screen.findByText('Last 7 forecasts')).toBeOnTheScreen();
  expect(screen.getByLabelText(/^Wednesday, October 21: AQI 47, Good/)).toBeOnTheScreen();
});

test('names the agency as the source', async () => {
  await openAir();

  expect(await screen.findByText('State Department of Environmental Quality')).toBeOnTheScreen();
});

test('a category-only forecast says that it has no number', async () => {
  await openAir({ data: { forecasts: [{ ...createForecast(TOMORROW, 112), aqi: null }] } });

  expect((await findTomorrowCard()).getByText(/No AQI number issued/)).toBeOnTheScreen();
});

test('shows a value above 500 as it is', async () => {
  await openAir({ data: { forecasts: [createForecast(TOMORROW, 812)] } });

  expect((await findTomorrowCard()).getByText('812')).toBeOnTheScreen();
});

test("leads with today's forecast, without a warning, before 6 pm", async () => {
  await openAir({ data: { forecasts: [createForecast(TODAY, 42)] } });

  expect(await screen.findByText('Today · Mon, Oct 26')).toBeOnTheScreen();
  expect(screen.queryByText(NOT_POSTED)).not.toBeOnTheScreen();
});

test("warns that tomorrow's forecast is missing when 6 pm passes on screen", async () => {
  await openAir({
    now: '2026-10-26T17:59:40-04:00',
    data: { forecasts: [createForecast(TODAY, 42)] },
  });

  await advanceTime(30_000);

  expect(screen.getByText(NOT_POSTED)).toBeOnTheScreen();
  expect(screen.getByText('Today · Mon, Oct 26')).toBeOnTheScreen();
});

test('pull to refresh shows a revised forecast', async () => {
  const app = await openAir();
  await findTomorrowCard();
  app.fixtureApi.publishForecast(165);

  await pullToRefresh();

  expect((await findTomorrowCard()).getByText('165')).toBeOnTheScreen();
});

test('shows the stored forecast with its age when launched offline', async () => {
  const app = await openAir();
  await findTomorrowCard();

  await app.restartApp(() => app.scenario.update({ network: 'offline' }));
  await app.openTab('Air');

  expect((await findTomorrowCard()).getByText('112')).toBeOnTheScreen();
  expect(screen.getByText("You're offline. Last updated 6:45 AM")).toBeOnTheScreen();
});

test('Retry loads the forecast after a server failure', async () => {
  const app = await openAir({ scenario: { apiBehavior: 'fail' } });
  const retryButton = await screen.findByRole('button', { name: 'Retry' });
  await app.updateScenario({ apiBehavior: 'normal' });

  await app.user.press(retryButton);

  expect((await findTomorrowCard()).getByText('112')).toBeOnTheScreen();
});

test('says so when the server has no forecast', async () => {
  await openAir({ scenario: { apiBehavior: 'empty' } });

  expect(await screen.findByText('No forecast yet')).toBeOnTheScreen();
});

test("today's AQI chip on the Lots map opens Air", async () => {
  const app = await renderApp();

  await app.user.press(
    await screen.findByRole('button', { name: "Today's air quality: AQI 42, Good" }),
  );

  expect(screen.getByRole('tab', { name: 'Air' })).toBeSelected();
});

test("the Lots map does not pass off yesterday's AQI as today's", async () => {
  const app = await openAir({ data: { forecasts: [createForecast('2026-10-25', 42)] } });
  await screen.findByText('Latest · Sun, Oct 25');

  await app.openTab('Lots');

  expect(screen.queryByRole('button', { name: /air quality/ })).not.toBeOnTheScreen();
});

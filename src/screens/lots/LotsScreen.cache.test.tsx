import { screen, waitFor } from '@testing-library/react-native';
import { hoursToMilliseconds } from 'date-fns';

import type { Scenario } from '../../../dev/fakes/scenario';
import { FIXTURE_DELAY_MS } from '../../../dev/fixtures/createFixtureApi';
import { createLot } from '../../../dev/fixtures/lots';
import { TEST_NOW } from '../../../dev/testing/createTestDevice';
import { advanceTime, renderApp } from '../../../dev/testing/renderApp';
import { REQUEST_TIMEOUT_MS } from '../../api/baseApi';
import { listLotNames, renderLotList } from './testing/lotList';

/** Caches "Old lot", replaces it with "New lot" on the server, and relaunches the app later. */
async function relaunchWithCache(elapsedHours: number, scenario: Partial<Scenario> = {}) {
  const app = await renderLotList({ data: { lots: [createLot({ name: 'Old lot' })] } });
  await app.restartApp(() => {
    app.fixtureApi.data.lots = [createLot({ name: 'New lot' })];
    app.fakes.clock.setTime(Date.parse(TEST_NOW) + hoursToMilliseconds(elapsedHours));
    app.scenario.update(scenario);
  });
  await advanceTime(100);
  return app;
}

describe('with a cache', () => {
  test('does not request lots that are less than 24 hours old', async () => {
    await relaunchWithCache(23);

    expect(listLotNames()).toEqual(['Old lot']);
  });

  test('refreshes lots that are more than 24 hours old', async () => {
    await relaunchWithCache(25);

    expect(listLotNames()).toEqual(['New lot']);
  });

  test('refreshes on request', async () => {
    const app = await relaunchWithCache(1);

    await app.user.press(screen.getByRole('button', { name: 'Refresh lots' }));

    await waitFor(() => expect(listLotNames()).toEqual(['New lot']));
  });

  test('completes a slow refresh that starts a minute after the previous one', async () => {
    const app = await renderLotList();
    app.fixtureApi.data.lots = [createLot({ name: 'New lot' })];
    await app.updateScenario({ apiBehavior: 'delay' });
    await advanceTime(58_000);

    await app.user.press(screen.getByRole('button', { name: 'Refresh lots' }));
    await advanceTime(FIXTURE_DELAY_MS);

    await waitFor(() => expect(listLotNames()).toEqual(['New lot']));
  });

  test('shows the cached lots without waiting for the network', async () => {
    await relaunchWithCache(25, { apiBehavior: 'timeout' });

    expect(listLotNames()).toEqual(['Old lot']);
  });

  test('shows "Last updated" when offline', async () => {
    await relaunchWithCache(2, { network: 'offline' });

    expect(screen.getByText("You're offline. Last updated 6:45 AM")).toBeOnTheScreen();
  });

  test.each(['timeout', 'fail'] as const)(
    'shows "Last updated" on a server %s',
    async (apiBehavior) => {
      await relaunchWithCache(25, { apiBehavior });

      await advanceTime(REQUEST_TIMEOUT_MS);

      expect(
        screen.getByText("Couldn't refresh. Last updated yesterday at 6:45 AM"),
      ).toBeOnTheScreen();
    },
  );
});

describe('without a cache', () => {
  test('shows a skeleton while loading', async () => {
    await renderApp({ scenario: { apiBehavior: 'delay' } });

    expect(screen.getByRole('progressbar', { name: 'Loading lots' })).toBeOnTheScreen();
  });

  test('shows "Lots unavailable offline" when offline', async () => {
    await renderApp({ scenario: { network: 'offline' } });

    expect(await screen.findByText('Lots unavailable offline')).toBeOnTheScreen();
  });

  test('loads the lots when the connection returns', async () => {
    const app = await renderApp({ scenario: { network: 'offline' } });

    await app.updateScenario({ network: 'online' });

    expect(await screen.findByText('Willow Lawn')).toBeOnTheScreen();
  });

  test('recovers from a server failure with Retry', async () => {
    const app = await renderApp({ scenario: { apiBehavior: 'fail' } });
    const retryButton = await screen.findByRole('button', { name: 'Retry' });
    await app.updateScenario({ apiBehavior: 'normal' });

    await app.user.press(retryButton);

    expect(await screen.findByText('Willow Lawn')).toBeOnTheScreen();
  });

  test('shows "No lots yet" when the server has none', async () => {
    await renderApp({ scenario: { apiBehavior: 'empty' } });

    expect(await screen.findByText('No lots yet')).toBeOnTheScreen();
  });

  test('does not keep an empty list for 24 hours', async () => {
    const app = await renderApp({ scenario: { apiBehavior: 'empty' } });
    await screen.findByText('No lots yet');

    await app.restartApp(() => app.scenario.update({ apiBehavior: 'normal' }));

    expect(await screen.findByText('Willow Lawn')).toBeOnTheScreen();
  });
});

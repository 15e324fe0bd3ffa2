import { FIXTURE_DELAY_MS } from '../../dev/fixtures/createFixtureApi';
import { createTestDevice, type TestDeviceOptions } from '../../dev/testing/createTestDevice';
import { launchStore } from '../../dev/testing/launchStore';
import { turnOffAlerts, turnOnAlerts } from './preferences';

async function createStore(options: TestDeviceOptions) {
  const device = createTestDevice(options);
  const store = await launchStore(device.services);
  return { ...device, store };
}

test('a change made during a sync waits for that request to end', async () => {
  const { store, fixtureApi } = await createStore({ scenario: { apiBehavior: 'delay' } });

  store.dispatch(turnOnAlerts('news'));
  await jest.advanceTimersByTimeAsync(100);
  store.dispatch(turnOnAlerts('vanpool'));
  await jest.advanceTimersByTimeAsync(100);

  expect(fixtureApi.listRequests('/prefs')).toHaveLength(1);
});

test('the server ends with the last of several quick changes', async () => {
  const { store, fixtureApi } = await createStore({ scenario: { apiBehavior: 'delay' } });

  store.dispatch(turnOnAlerts('news'));
  await jest.advanceTimersByTimeAsync(100);
  store.dispatch(turnOnAlerts('vanpool'));
  store.dispatch(turnOffAlerts('news'));
  await jest.advanceTimersByTimeAsync(2 * FIXTURE_DELAY_MS);

  expect(fixtureApi.data.preferences).toMatchObject({ news: false, vanpool: true });
});

test('a sync that the server failed is retried after a minute', async () => {
  const { store, fixtureApi, scenario } = await createStore({ scenario: { apiBehavior: 'fail' } });
  await store.dispatch(turnOnAlerts('news'));
  scenario.update({ apiBehavior: 'normal' });

  await jest.advanceTimersByTimeAsync(60_000);

  expect(fixtureApi.data.preferences).toMatchObject({ news: true });
});

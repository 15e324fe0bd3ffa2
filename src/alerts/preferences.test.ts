import { FIXTURE_DELAY_MS } from '../../dev/fixtures/createFixtureApi';
import { advanceTime, createTestDevice, type TestDeviceOptions } from '../../dev/testing/renderApp';
import { createAppStore } from '../store/store';
import { turnOffAlerts, turnOnAlerts } from './preferences';

async function createStore(options: TestDeviceOptions) {
  const device = createTestDevice(options);
  const { store, rehydration } = createAppStore(device.services);
  await rehydration;
  return { ...device, store };
}

test('a change made during a sync waits for that request to end', async () => {
  const { store, fixtureApi } = await createStore({ scenario: { apiBehavior: 'delay' } });

  store.dispatch(turnOnAlerts('news'));
  await advanceTime(100);
  store.dispatch(turnOnAlerts('vanpool'));
  await advanceTime(100);

  expect(fixtureApi.listRequests('/prefs')).toHaveLength(1);
});

test('the server ends with the last of several quick changes', async () => {
  const { store, fixtureApi } = await createStore({ scenario: { apiBehavior: 'delay' } });

  store.dispatch(turnOnAlerts('news'));
  await advanceTime(100);
  store.dispatch(turnOnAlerts('vanpool'));
  store.dispatch(turnOffAlerts('news'));
  await advanceTime(2 * FIXTURE_DELAY_MS);

  expect(fixtureApi.data.preferences).toMatchObject({ news: false, vanpool: true });
});

test('a sync that the server failed is retried after a minute', async () => {
  const { store, fixtureApi, scenario } = await createStore({ scenario: { apiBehavior: 'fail' } });
  await store.dispatch(turnOnAlerts('news'));
  scenario.update({ apiBehavior: 'normal' });

  await advanceTime(60_000);

  expect(fixtureApi.data.preferences).toMatchObject({ news: true });
});

import type { Scenario } from '../../dev/fakes/scenario';
import { createTestDevice } from '../../dev/testing/createTestDevice';
import { launchStore } from '../../dev/testing/launchStore';
import { REQUEST_TIMEOUT_MS } from './baseApi';
import { getRequestFailure } from './errors';
import { api } from './generated';

async function requestLots(scenario: Partial<Scenario> = {}) {
  const { services, fixtureApi } = createTestDevice({ scenario });
  const store = await launchStore(services);

  const request = store.dispatch(api.endpoints.listLots.initiate());
  await jest.advanceTimersByTimeAsync(REQUEST_TIMEOUT_MS);
  return { store, fixtureApi, error: (await request).error };
}

test('sends the device id with a request', async () => {
  const { store, fixtureApi } = await requestLots();

  const [request] = fixtureApi.listRequests('/lots');
  expect(request.headers.get('X-Device-Id')).toBe(store.getState().device.id);
});

test.each<[string, Partial<Scenario>, string]>([
  ['no connection', { network: 'offline' }, 'offline'],
  ['a 500 response', { apiBehavior: 'fail' }, 'server'],
  ['no response in 15 s', { apiBehavior: 'timeout' }, 'server'],
])('classifies %s', async (_title, scenario, expectedFailure) => {
  const { error } = await requestLots(scenario);

  expect(error && getRequestFailure(error)).toBe(expectedFailure);
});

import { FIXTURE_DELAY_MS } from '../../../dev/fixtures/createFixtureApi';
import { createTestDevice } from '../../../dev/testing/createTestDevice';
import { launchStore } from '../../../dev/testing/launchStore';
import { planTrip } from './thunks';

/** How long RTK Query keeps a response that has no subscriber. */
const RESPONSE_RETENTION_MS = 60_000;

test('a repeated search survives the expiry of its earlier response', async () => {
  const { services, scenario } = createTestDevice();
  const store = await launchStore(services);
  store.dispatch(
    planTrip({
      end: { label: '900 E Broad St', lat: 38.9992, lng: -77.9958 },
      time: { mode: 'depart', timeMs: Date.parse('2026-10-26T07:30:00-04:00') },
    }),
  );
  await jest.advanceTimersByTimeAsync(RESPONSE_RETENTION_MS - 1000);
  scenario.update({ apiBehavior: 'delay' });

  store.dispatch(planTrip());
  await jest.advanceTimersByTimeAsync(FIXTURE_DELAY_MS + 1);

  expect(store.getState().trip.search).toMatchObject({
    status: 'loaded',
    plan: { reason: null },
  });
});

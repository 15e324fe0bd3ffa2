import { FIXTURE_DELAY_MS } from '../../dev/fixtures/createFixtureApi';
import { createTestDevice } from '../../dev/testing/createTestDevice';
import { launchStore } from '../../dev/testing/launchStore';
import { labelCoordinate } from './labelCoordinate';
import { placeChosen, type PlacePurpose } from './places';
import { openOption, planTrip } from './trip/thunks';

const PIN = { label: 'Dropped pin', lat: 38.9992, lng: -77.9958 };
const LABELED_PIN = { ...PIN, label: '900 E Broad St' };

/** Chooses a point whose address arrives after `FIXTURE_DELAY_MS`. */
async function choosePin(purpose: PlacePurpose, waypoint = PIN) {
  const { services, scenario } = createTestDevice({ scenario: { apiBehavior: 'delay' } });
  const store = await launchStore(services);
  store.dispatch(labelCoordinate(PIN));
  await jest.advanceTimersByTimeAsync(1);
  store.dispatch(placeChosen({ purpose, waypoint }));
  return { store, scenario };
}

async function planBeforeAddress() {
  const { store, scenario } = await choosePin('tripEnd');
  scenario.update({ apiBehavior: 'normal' });
  store.dispatch(planTrip({ access: 'drive' }));
  await jest.advanceTimersByTimeAsync(1);
  store.dispatch(openOption(0));
  await jest.advanceTimersByTimeAsync(FIXTURE_DELAY_MS);
  return store.getState().trip;
}

test('names the end of a trip that was planned before the address arrived', async () => {
  expect((await planBeforeAddress()).search).toMatchObject({ ends: { end: LABELED_PIN } });
});

test('names the end of the query that prefills the form', async () => {
  expect((await planBeforeAddress()).lastQuery?.end).toEqual(LABELED_PIN);
});

test('names the start of the trip back to the car', async () => {
  expect((await planBeforeAddress()).parking?.end).toEqual(LABELED_PIN);
});

test('names the end of a trip whose plan arrives after the address', async () => {
  const { store } = await choosePin('tripEnd');
  store.dispatch(planTrip());

  await jest.advanceTimersByTimeAsync(2 * FIXTURE_DELAY_MS);

  expect(store.getState().trip.search).toMatchObject({ ends: { end: LABELED_PIN } });
});

test('names a saved place', async () => {
  const { store } = await choosePin('home');

  await jest.advanceTimersByTimeAsync(FIXTURE_DELAY_MS);

  expect(store.getState().savedPlaces.home).toEqual(LABELED_PIN);
});

test('names the origin of the lot list', async () => {
  const { store } = await choosePin('lots');

  await jest.advanceTimersByTimeAsync(FIXTURE_DELAY_MS);

  expect(store.getState().lots.searchedPlace).toEqual(LABELED_PIN);
});

test('keeps the name of another place at the same coordinate', async () => {
  const { store } = await choosePin('home', { ...PIN, label: 'City Hall' });

  await jest.advanceTimersByTimeAsync(FIXTURE_DELAY_MS);

  expect(store.getState().savedPlaces.home?.label).toBe('City Hall');
});

import { fireEvent, screen } from '@testing-library/react-native';

import { FIXTURE_DELAY_MS } from '../../../dev/fixtures/createFixtureApi';
import { advanceTime } from '../../../dev/testing/renderApp';
import {
  getButton,
  getMap,
  listOptionLabels,
  renderPlannedTrip,
  renderTrip,
  waitUntilSettled,
  WORK,
} from './testing/tripScreen';

const NEAR_WORK = { lat: 38.9991, lng: -77.9957 };

describe('start and end', () => {
  test('acceptance check 6: identical start and end show "Choose two different points"', async () => {
    const app = await renderTrip();
    await app.choosePlace('Start', WORK.label);
    await app.choosePlace('End', WORK.label);

    await app.press('Plan');

    expect(screen.getByText('Choose two different points')).toBeOnTheScreen();
    expect(app.getLastRequest()).toBeUndefined();
  });

  test('Plan without an end shows "Choose both points"', async () => {
    const app = await renderTrip();

    await app.press('Plan');

    expect(screen.getByText('Choose both points')).toBeOnTheScreen();
  });

  test('swapping plans the reverse trip', async () => {
    const app = await renderPlannedTrip();

    await app.press('Swap start and end');

    expect(app.getLastRequest()).toMatchObject({
      from: '38.999200,-77.995800',
      to: '39.030000,-78.050000',
    });
  });

  test('a long press plans from the pressed spot, labeled with its address', async () => {
    const app = await renderTrip();
    fireEvent(getMap(), 'longPress', NEAR_WORK);
    await waitUntilSettled();
    await app.press('Start here');
    await app.choosePlace('End', '42 Orchard Ln');

    await app.press('Plan');

    expect(getButton('Start, 900 E Broad St')).toBeOnTheScreen();
    expect(app.getLastRequest()?.from).toBe('38.999100,-77.995700');
  });

  test('a spot that is chosen before its address arrives is labeled afterward', async () => {
    const app = await renderTrip({ scenario: { apiBehavior: 'delay' } });
    fireEvent(getMap(), 'longPress', NEAR_WORK);
    await app.press('End here');
    expect(getButton('End, Dropped pin')).toBeOnTheScreen();

    await advanceTime(FIXTURE_DELAY_MS);

    expect(getButton('End, 900 E Broad St')).toBeOnTheScreen();
  });

  test('one tap on a saved place plans the trip to it', async () => {
    const app = await renderTrip();
    await app.press('Work, Add your work address');
    await app.searchPlace(WORK.label);

    await app.press('Plan a trip to work, 900 E Broad St');

    expect(app.getLastRequest()?.to).toBe('38.999200,-77.995800');
  });
});

describe('My location', () => {
  test('is read again for every plan', async () => {
    const app = await renderPlannedTrip();
    await app.updateScenario({ location: { lat: 39.1, lng: -78.1 } });

    await app.press('Plan');

    expect(app.getLastRequest()?.from).toBe('39.100000,-78.100000');
  });

  test('is never replaced by an earlier position when the fix fails', async () => {
    const app = await renderPlannedTrip();
    await app.updateScenario({ locationFix: 'unavailable' });

    await app.press('Plan');

    expect(screen.getByText("We couldn't find your location")).toBeOnTheScreen();
  });

  test('is not offered as the start when the permission is denied', async () => {
    await renderTrip({ scenario: { locationPermission: 'denied' } });

    expect(getButton('Start, Choose a start')).toBeOnTheScreen();
  });

  test('leads to Settings when the permission has been revoked', async () => {
    const app = await renderPlannedTrip();
    await app.updateScenario({ locationPermission: 'denied' });
    await app.press('Plan');

    await app.press('Open Settings');

    expect(app.fakes.links.history.get().links).toEqual([{ type: 'settings' }]);
  });
});

describe('time and options', () => {
  test('an arrival time is requested in the arrive mode', async () => {
    const app = await renderPlannedTrip();

    await app.chooseTime('08:30', 'Arrive by');

    expect(app.getLastRequest()).toMatchObject({
      mode: 'arrive',
      time: '2026-10-26T12:30:00.000Z',
    });
  });

  test('a departure time that has since passed is clamped to now', async () => {
    const app = await renderPlannedTrip();
    await app.chooseTime('07:00');
    app.fakes.clock.setTime(Date.parse('2026-10-26T09:00:00-04:00'));

    await app.press('Plan');

    expect(getButton('Depart now')).toBeOnTheScreen();
    expect(app.getLastRequest()?.time).toMatch(/^2026-10-26T13:00/);
  });

  test('a past arrival time is explained, with an offer to depart now', async () => {
    const app = await renderPlannedTrip();
    await app.chooseTime('06:00', 'Arrive by');
    expect(screen.getByText('That arrival time has passed')).toBeOnTheScreen();

    await app.press('Depart now');

    expect(listOptionLabels()).toHaveLength(4);
  });

  test('the wheelchair option is sent with the request', async () => {
    const app = await renderPlannedTrip();

    await app.press('Wheelchair accessible', 'checkbox');

    expect(app.getLastRequest()?.wheelchair).toBe('true');
  });
});

describe('prefill', () => {
  test('the next launch shows the last query without planning it', async () => {
    const app = await renderPlannedTrip({ access: 'Bike & ride' });

    await app.restartAt('2026-10-27T06:45:00-04:00');

    expect(getButton('End, 900 E Broad St')).toBeOnTheScreen();
    expect(screen.getByRole('radio', { name: 'Bike & ride' })).toBeChecked();
    expect(listOptionLabels()).toEqual([]);
  });

  test('a stored time that has passed becomes "Depart now"', async () => {
    const app = await renderPlannedTrip();
    await app.chooseTime('08:30', 'Arrive by');

    await app.restartAt('2026-10-27T06:45:00-04:00');

    expect(getButton('Depart now')).toBeOnTheScreen();
  });

  test('the position of My location is not stored', async () => {
    const app = await renderPlannedTrip();

    const storedState = await app.services.storage.getItem('persist:trip');

    expect(storedState).toContain(WORK.label);
    expect(storedState).not.toContain('39.03');
  });
});

describe("arriving from a lot's page", () => {
  async function openLot(app: Awaited<ReturnType<typeof renderTrip>>) {
    await app.openTab('Lots');
    await app.press(/^Willow Lawn, /);
  }

  test('"Directions" offers the drive to the lot in the maps app', async () => {
    const app = await renderTrip();
    await openLot(app);
    await app.press('Directions');

    await app.press('Drive there with maps app');

    const { lat, lng } = app.fixtureApi.data.lots[0];
    expect(app.fakes.links.history.get().links).toEqual([
      { type: 'drivingDirections', destination: { lat, lng } },
    ]);
  });

  test('"Ride from this lot" plans through that lot to the last destination', async () => {
    const app = await renderPlannedTrip();
    await openLot(app);

    await app.press('Ride from this lot');

    expect(app.getLastRequest()).toMatchObject({ access: 'drive', lotId: 'willow-lawn' });
    expect(screen.getByText('Parking at Willow Lawn')).toBeOnTheScreen();
  });

  test('the chosen lot can be lifted', async () => {
    const app = await renderPlannedTrip();
    await openLot(app);
    await app.press('Ride from this lot');

    await app.press('Use any lot');

    expect(app.getLastRequest()).not.toHaveProperty('lotId');
  });
});

test.each([
  ['2026-11-01', 'Depart Sun 6:45 AM'],
  ['2026-11-02', 'Depart Nov 2, 6:45 AM'],
])('the time chip names %s as "%s"', async (date, expectedLabel) => {
  const app = await renderTrip();
  await app.press('Depart now');

  fireEvent.changeText(screen.getByLabelText('Date'), date);
  await app.press('Done');

  expect(screen.getByText(expectedLabel)).toBeOnTheScreen();
});

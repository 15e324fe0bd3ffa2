import { act, screen } from '@testing-library/react-native';
import { BackHandler, Platform } from 'react-native';

import { FIXTURE_DEVICE_LOCATION } from '../../../dev/fixtures/program';
import { listTransferLegs } from '../../../dev/fixtures/tripLegs';
import type { MapPolyline } from '../../services/map';
import {
  createMorningOption,
  createPlanHandler,
  getButton,
  getMap,
  listOptionLabels,
  renderOpenOption,
  renderPlannedTrip,
  WORK,
} from './testing/tripScreen';

const transferLegs = listTransferLegs(FIXTURE_DEVICE_LOCATION, WORK);

function renderLegs(legs: typeof transferLegs) {
  return renderOpenOption({
    handlers: [createPlanHandler({ options: [createMorningOption(legs)] })],
  });
}

function listStepLabels(): string[] {
  return screen
    .getAllByHintText('Shows this step on the map')
    .map(({ props }) => props.accessibilityLabel);
}

test('tapping a card lists its steps', async () => {
  await renderOpenOption({ access: 'Park & ride' });

  expect(listStepLabels()).toEqual([
    '6:49 AM, My location, Drive 9 minutes, 1.9 miles',
    '6:58 AM, Park at Willow Lawn, 120 spaces, Lighted, Park and walk 5 minutes',
    '7:03 AM, Willow Lawn Station, Bus Pulse, toward Riverfront',
    '7:30 AM, Government Center, Walk 3 minutes, 0.1 miles',
    '7:33 AM, Arrive at 900 E Broad St',
  ]);
});

test("tapping a card draws its rides in their routes' colors", async () => {
  const app = await renderPlannedTrip();

  await app.press(/^Leave at 7:04 AM/);

  const colors = getMap().props.polylines.map(({ color }: MapPolyline) => color);
  expect(colors).toEqual(expect.arrayContaining(['#C2410C', '#BE185D']));
});

test('the camera fits the whole route', async () => {
  const app = await renderOpenOption();

  expect(app.fakes.map.cameraMoves.at(-1)).toEqual({
    coordinates: expect.arrayContaining([
      FIXTURE_DEVICE_LOCATION,
      { lat: WORK.lat, lng: WORK.lng },
    ]),
  });
});

test('tapping a step focuses the map on it', async () => {
  const app = await renderOpenOption();

  await app.press(/^6:49 AM, My location/);

  expect(app.fakes.map.cameraMoves.at(-1)).toEqual({
    coordinates: [FIXTURE_DEVICE_LOCATION, { lat: 39.02784, lng: -78.04621 }],
  });
});

test('a ride expands into its intermediate stops', async () => {
  const app = await renderOpenOption();
  expect(screen.queryByText('Science Museum')).toBeNull();

  await app.press('4 stops, 27 minutes');

  expect(screen.getByText('Science Museum')).toBeOnTheScreen();
});

test('a transfer at one stop is a step of its own, with the wait', async () => {
  await renderLegs(transferLegs);

  expect(
    getButton('7:24 AM, Market + 8th, Get off and transfer, Wait 6 minutes'),
  ).toBeOnTheScreen();
});

test('an in-seat transfer says "Stay on board" instead', async () => {
  const [walk, firstRide, secondRide] = transferLegs;

  await renderLegs([walk, firstRide, { ...secondRide, transit: { isInSeatTransfer: true } }]);

  expect(screen.getByText('Stay on board')).toBeOnTheScreen();
  expect(screen.queryByText(/Get off/)).toBeNull();
});

test('a ride without exact times gives its headway', async () => {
  await renderLegs(transferLegs);

  expect(screen.getByText('About every 10 min')).toBeOnTheScreen();
});

test('a walk without street data is marked as estimated', async () => {
  await renderLegs(transferLegs);

  expect(screen.getByText('Walk about 2 min · 0.1 mi · Estimated')).toBeOnTheScreen();
});

test('the drive opens in the maps app, to the lot', async () => {
  const app = await renderOpenOption({ access: 'Park & ride' });

  await app.press('Open in maps app');

  const { lat, lng } = app.fixtureApi.data.lots[0];
  expect(app.fakes.links.history.get().links).toEqual([
    { type: 'drivingDirections', destination: { lat, lng } },
  ]);
});

test('the back button returns to the options', async () => {
  const app = await renderOpenOption();

  await app.press('Back to options');

  expect(listOptionLabels()).toHaveLength(4);
});

if (Platform.OS === 'android') {
  test("Android's back button returns to the options", async () => {
    const addListener = jest.spyOn(BackHandler, 'addEventListener');
    await renderOpenOption();
    const [, newestListener] = addListener.mock.calls[addListener.mock.calls.length - 1];

    await act(async () => newestListener({ type: 'hardwareBackPress', timeStamp: 0 }));

    expect(listOptionLabels()).toHaveLength(4);
  });
}

import { screen, waitFor, within } from '@testing-library/react-native';

import { createLot, getOffsetCoordinate } from '../../../dev/fixtures/lots';
import { FIXTURE_DEVICE_LOCATION } from '../../../dev/fixtures/program';
import { advanceTime } from '../../../dev/testing/renderApp';
import { LOCATION_TIMEOUT_MS } from '../../store/location';
import { getLotRow, listLotNames, renderLotList } from './testing/lotList';

const LOCATION_OFF_BANNER = 'Location off – showing all lots';

const nearLot = createLot({ name: 'Westover', ...getOffsetCoordinate(3), lighted: false });
const farLot = createLot({ name: 'Ashgrove', ...getOffsetCoordinate(10) });
const data = { lots: [farLot, nearLot] };

describe('location', () => {
  test('acceptance check 1: lists the lot at 3 km before the lot at 10 km, with "1.9 mi"', async () => {
    await renderLotList({ data, scenario: { locationPermission: 'undetermined' } });

    expect(await within(getLotRow('Westover')).findByText('1.9 mi')).toBeOnTheScreen();
    expect(listLotNames()).toEqual(['Westover', 'Ashgrove']);
  });

  test('acceptance check 2: shows the banner and sorts by name when location is denied', async () => {
    await renderLotList({ data, scenario: { locationPermission: 'denied' } });

    expect(await screen.findByText(LOCATION_OFF_BANNER)).toBeOnTheScreen();
    expect(listLotNames()).toEqual(['Ashgrove', 'Westover']);
  });

  test('asks for the location permission on first open', async () => {
    const app = await renderLotList({ scenario: { locationPermission: 'undetermined' } });

    expect(app.showPermissionPrompt.mock.calls).toEqual([['locationPermission']]);
  });

  test('centers the map on the device', async () => {
    const app = await renderLotList({ data });

    const { lat, lng } = FIXTURE_DEVICE_LOCATION;
    const offset = farLot.lat - lat;
    expect(app.fakes.map.cameraMoves.at(-1)).toEqual({
      coordinates: [
        { lat: expect.closeTo(lat - offset, 6), lng },
        { lat: expect.closeTo(lat + offset, 6), lng },
      ],
    });
  });

  test('lists the lots by name while it waits for a position', async () => {
    await renderLotList({ data, scenario: { locationFix: 'timeout' } });

    expect(screen.getByText('Finding you…')).toBeOnTheScreen();
    expect(listLotNames()).toEqual(['Ashgrove', 'Westover']);
  });

  test('offers a retry after the location times out', async () => {
    const app = await renderLotList({ data, scenario: { locationFix: 'timeout' } });
    await advanceTime(LOCATION_TIMEOUT_MS);
    await app.updateScenario({ locationFix: 'found' });

    await app.user.press(screen.getByRole('button', { name: 'Retry' }));

    expect(await screen.findByText('1.9 mi')).toBeOnTheScreen();
  });

  test('leads from the banner to Settings', async () => {
    const app = await renderLotList({ scenario: { locationPermission: 'denied' } });

    await app.user.press(await screen.findByRole('button', { name: 'Turn on' }));
    await app.user.press(await screen.findByRole('button', { name: 'Open Settings' }));

    expect(app.fakes.links.history.get().links).toEqual([{ type: 'settings' }]);
  });

  test('uses a permission that was granted in Settings on return to the app', async () => {
    const app = await renderLotList({ data, scenario: { locationPermission: 'denied' } });

    await app.setAppState('background');
    await app.updateScenario({ locationPermission: 'granted' });
    await app.setAppState('active');

    expect(await screen.findByText('1.9 mi')).toBeOnTheScreen();
    expect(screen.queryByText(LOCATION_OFF_BANNER)).toBeNull();
  });

  test('explains that it shows all lots when none is nearby', async () => {
    await renderLotList({ data, scenario: { location: getOffsetCoordinate(200) } });

    expect(await screen.findByText('None within 25 miles – showing all lots')).toBeOnTheScreen();
  });
});

describe('place search', () => {
  const places = [
    { label: 'North Mall', detail: '', kind: 'address' as const, ...getOffsetCoordinate(11) },
  ];

  async function searchNearMall(locationPermission: 'granted' | 'denied') {
    const app = await renderLotList({
      data: { ...data, places },
      scenario: { locationPermission },
    });
    await app.user.press(screen.getByRole('button', { name: 'Find lots near a place' }));
    await app.user.type(await screen.findByLabelText('Search for a place'), 'mall');
    await app.user.press(await screen.findByRole('button', { name: 'North Mall' }));
    await screen.findByRole('button', { name: 'Clear place' });
    return app;
  }

  test('measures distances from the chosen place when location is off', async () => {
    await searchNearMall('denied');

    expect(within(getLotRow('Ashgrove')).getByText('0.6 mi')).toBeOnTheScreen();
  });

  test('measures from the device again once the place is cleared', async () => {
    const app = await searchNearMall('granted');

    await app.user.press(screen.getByRole('button', { name: 'Clear place' }));

    expect(listLotNames()).toEqual(['Westover', 'Ashgrove']);
  });
});

describe('filters', () => {
  test('acceptance check 3: the Lit filter leaves only lighted lots', async () => {
    const app = await renderLotList({ data });

    await app.user.press(screen.getByRole('checkbox', { name: 'Lit' }));

    expect(listLotNames()).toEqual(['Ashgrove']);
  });

  test('removes the pins of filtered lots', async () => {
    const app = await renderLotList({ data });

    await app.user.press(screen.getByRole('checkbox', { name: 'Lit' }));

    expect(screen.getAllByRole('button', { name: / lot$/ })).toEqual([
      screen.getByRole('button', { name: 'Ashgrove lot' }),
    ]);
  });

  test('offers to clear filters that match nothing', async () => {
    const app = await renderLotList({ data });
    await app.user.press(screen.getByRole('checkbox', { name: 'Bike' }));
    expect(screen.getByText('No lots match these filters')).toBeOnTheScreen();

    await app.user.press(screen.getByRole('button', { name: 'Clear filters' }));

    await waitFor(() => expect(listLotNames()).toHaveLength(2));
  });
});

describe('rows', () => {
  test('describes a lot in one sentence with spelled-out units', async () => {
    await renderLotList();

    expect(getLotRow('Willow Lawn')).toHaveAccessibleName(
      'Willow Lawn, W Broad St & Willow Lawn Dr, 1.9 miles away, 120 spaces, lighted, ' +
        'bike parking, routes Pulse, 19, 50',
    );
  });

  test('marks a lot without routes as carpool only', async () => {
    await renderLotList();

    expect(within(getLotRow('Quarry Road')).getByText('Carpool only')).toBeOnTheScreen();
  });

  test('marks a closed lot', async () => {
    await renderLotList();

    expect(within(getLotRow('Millbrook')).getByText('Closed through Nov 6')).toBeOnTheScreen();
  });

  test('opens Lot detail from a pin', async () => {
    const app = await renderLotList();

    await app.user.press(screen.getByRole('button', { name: 'Gaskins lot' }));

    expect(await screen.findByRole('heading', { name: 'Gaskins' })).toBeOnTheScreen();
  });
});

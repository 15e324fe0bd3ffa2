import { screen } from '@testing-library/react-native';
import { http, HttpResponse } from 'msw';

import { createLot, fixtureLots } from '../../../../dev/fixtures/lots';
import type { TestDeviceOptions } from '../../../../dev/testing/createTestDevice';
import { advanceTime, type TestApp } from '../../../../dev/testing/renderApp';
import { createFakeLinks } from '../../../../dev/fakes/links';
import type { Lot, LotDetail } from '../../../api/generated';
import { getLotRow, listLotNames, renderLotList } from '../testing/lotList';

const [willowLawn] = fixtureLots;
const FIRST_DEPARTURE = /^Route Pulse to Riverfront, 6:52 AM/;

async function openLot(app: TestApp, name: string) {
  await app.user.press(getLotRow(name));
  await advanceTime(1000);
}

async function renderLotDetail(name: string, options?: TestDeviceOptions) {
  const app = await renderLotList(options);
  await openLot(app, name);
  return app;
}

test('acceptance check 4: shows the intersection, "120 spaces" and the bike icon', async () => {
  await renderLotDetail('Willow Lawn');

  expect(screen.getByText('W Broad St & Willow Lawn Dr')).toBeOnTheScreen();
  expect(screen.getByText('120 spaces')).toBeOnTheScreen();
  expect(screen.getByLabelText('Bike racks, By the shelter')).toContainElement(
    screen.getAllByTestId('icon-bike', { includeHiddenElements: true }).at(-1) ?? null,
  );
});

test('acceptance check 4: Directions opens Trip with End set to the lot', async () => {
  const app = await renderLotDetail('Willow Lawn');

  await app.user.press(screen.getByRole('button', { name: 'Directions' }));

  expect(await screen.findByRole('tab', { name: 'Trip' })).toBeSelected();
  expect(await screen.findByRole('button', { name: 'End, Willow Lawn' })).toBeOnTheScreen();
});

test('"Ride from this lot" opens Trip', async () => {
  const app = await renderLotDetail('Willow Lawn');

  await app.user.press(screen.getByRole('button', { name: 'Ride from this lot' }));

  expect(await screen.findByRole('tab', { name: 'Trip' })).toBeSelected();
});

test('opens the lot in the maps app', async () => {
  const app = await renderLotDetail('Willow Lawn');

  await app.user.press(screen.getByRole('button', { name: 'Open in maps app' }));

  expect(app.fakes.links.history.get().links).toEqual([
    {
      type: 'mapLocation',
      label: 'Willow Lawn',
      coordinate: { lat: willowLawn.lat, lng: willowLawn.lng },
    },
  ]);
});

test('says so when no maps app is installed', async () => {
  const links = {
    ...createFakeLinks(),
    openMapLocation: () => Promise.reject(new Error('No handler')),
  };
  const app = await renderLotDetail('Willow Lawn', { services: { links } });

  await app.user.press(screen.getByRole('button', { name: 'Open in maps app' }));

  expect(await screen.findByText('No app on this phone can open that.')).toBeOnTheScreen();
});

test('shows the notes and the date of the last update', async () => {
  await renderLotDetail('Willow Lawn');

  expect(screen.getByText('Free parking in rows A–D. No overnight parking.')).toBeOnTheScreen();
  expect(screen.getByText('Last updated Oct 5, 2026')).toBeOnTheScreen();
});

test('shows unknown values as "Not listed"', async () => {
  await renderLotDetail('Glenmoor Church');

  expect(screen.getAllByText('Not listed')).toHaveLength(3);
});

test('shows zero spaces and absent amenities as known values', async () => {
  const lots = [createLot({ name: 'Gravel', spaces: 0, lighted: false })];
  await renderLotDetail('Gravel', { data: { lots } });

  expect(screen.getByText('0 spaces')).toBeOnTheScreen();
  expect(screen.getByLabelText('Lighted, No')).toBeOnTheScreen();
  expect(screen.getByLabelText('Bike parking, None')).toBeOnTheScreen();
});

describe('closures', () => {
  test('gives the end date and the reason of a closure', async () => {
    await renderLotDetail('Millbrook');

    expect(screen.getByText('Closed through Nov 6: Repaving')).toBeOnTheScreen();
  });

  test.each(['Millbrook', 'Quarry Road'])(
    'offers no ride from %s, which is closed or has no route',
    async (name) => {
      await renderLotDetail(name);

      expect(screen.getByRole('button', { name: 'Directions' })).toBeOnTheScreen();
      expect(screen.queryByRole('button', { name: 'Ride from this lot' })).toBeNull();
    },
  );

  test('announces an upcoming closure', async () => {
    await renderLotDetail('Millbrook', { now: '2026-10-12T08:00:00-04:00' });

    expect(screen.getByText('Closed Oct 19 – Nov 6: Repaving')).toBeOnTheScreen();
  });
});

describe('after a staff edit within the 24 hours of the cache', () => {
  async function openEditedLot(changes: Partial<Lot>) {
    const app = await renderLotList();
    app.fixtureApi.data.lots = [{ ...willowLawn, ...changes }];
    await openLot(app, 'Willow Lawn');
    return app;
  }

  test('shows the new closure', async () => {
    await openEditedLot({
      closure: { startDate: '2026-10-26', endDate: '2026-10-28', reason: 'Flooding' },
    });

    expect(screen.getByText('Closed through Oct 28: Flooding')).toBeOnTheScreen();
  });

  test('updates the routes in the list', async () => {
    const app = await openEditedLot({ routes: [] });

    await app.user.press(screen.getByRole('button', { name: 'Back' }));
    await advanceTime(1000);

    expect(getLotRow('Willow Lawn')).toHaveAccessibleName(/Carpool only$/);
  });
});

describe('departures', () => {
  test('lists the next departures with their waits', async () => {
    await renderLotDetail('Willow Lawn');

    expect(screen.getByLabelText(FIRST_DEPARTURE)).toHaveAccessibleName(/in 7 minutes$/);
  });

  test('lists the departures after the third on request', async () => {
    const departures = ['07:00', '07:10', '07:20', '07:30'].map((time) => ({
      route: willowLawn.routes[0],
      headsign: 'Riverfront',
      stopName: 'Willow Lawn',
      departAt: `2026-10-26T${time}:00-04:00`,
    }));
    const handler = http.get('*/lots/:id', () =>
      HttpResponse.json<LotDetail>({ ...willowLawn, departures }),
    );
    const app = await renderLotDetail('Willow Lawn', { handlers: [handler] });
    expect(screen.getAllByLabelText(/^Route /)).toHaveLength(3);

    await app.user.press(screen.getByRole('button', { name: 'More departures' }));

    expect(screen.getAllByLabelText(/^Route /)).toHaveLength(4);
  });

  test('drops a departure that has left, also offline', async () => {
    const app = await renderLotDetail('Willow Lawn');
    await app.updateScenario({ network: 'offline' });

    await advanceTime(8 * 60_000);

    expect(screen.getAllByLabelText(/^Route /)).toHaveLength(2);
    expect(screen.queryByLabelText(FIRST_DEPARTURE)).toBeNull();
  });

  test('shows the cached lot without departures when offline', async () => {
    const app = await renderLotList();
    await app.updateScenario({ network: 'offline' });

    await openLot(app, 'Willow Lawn');

    expect(screen.getByText('120 spaces')).toBeOnTheScreen();
    expect(screen.getByText("You're offline. Departures need a connection.")).toBeOnTheScreen();
  });

  test('loads the departures when the connection returns', async () => {
    const app = await renderLotList();
    await app.updateScenario({ network: 'offline' });
    await openLot(app, 'Willow Lawn');

    await app.updateScenario({ network: 'online' });

    expect(await screen.findByLabelText(FIRST_DEPARTURE)).toBeOnTheScreen();
  });
});

describe('a lot that staff removed', () => {
  async function openRemovedLot() {
    const app = await renderLotList();
    app.fixtureApi.data.lots = fixtureLots.slice(1);
    await openLot(app, 'Willow Lawn');
    return app;
  }

  test('has its own message', async () => {
    await openRemovedLot();

    expect(screen.getByText('This lot is no longer listed')).toBeOnTheScreen();
  });

  test('leaves the list', async () => {
    const app = await openRemovedLot();

    await app.user.press(screen.getByRole('button', { name: 'See other lots' }));
    await advanceTime(1000);

    expect(listLotNames()[0]).toBe('Gaskins');
  });
});

import { fireEvent, screen } from '@testing-library/react-native';
import { http, HttpResponse } from 'msw';

import { waitForDuration } from '../../../dev/fakes/wait';
import { fixturePlaces } from '../../../dev/fixtures/places';
import type { TestDeviceOptions } from '../../../dev/testing/createTestDevice';
import { advanceTime, renderApp, type TestApp } from '../../../dev/testing/renderApp';

const SETTLE_MS = 1000;
const EAST_BROAD = '900 E Broad St, Alder Falls';
const [eastBroad, westBroad] = fixturePlaces;

async function pressButton(app: TestApp, name: string | RegExp) {
  await app.user.press(screen.getByRole('button', { name }));
  await advanceTime(SETTLE_MS);
}

async function renderSearch(options?: TestDeviceOptions) {
  const app = await renderApp(options);
  await pressButton(app, 'Find lots near a place');
  return app;
}

function changeQuery(text: string) {
  fireEvent.changeText(screen.getByLabelText('Search for a place'), text);
}

async function searchFor(text: string) {
  changeQuery(text);
  await advanceTime(SETTLE_MS);
  await advanceTime(0);
}

function getChosenPlaceButton(label: string) {
  return screen.getByRole('button', { name: `Lots near ${label}. Change place` });
}

describe('search', () => {
  test('returns the chosen result to the screen that asked', async () => {
    const app = await renderSearch();
    await searchFor('900 broad');

    await pressButton(app, EAST_BROAD);

    expect(getChosenPlaceButton('900 E Broad St')).toBeOnTheScreen();
  });

  test('sends one request for a burst of typing, biased to the device', async () => {
    const app = await renderSearch();

    await app.user.type(screen.getByLabelText('Search for a place'), 'broad');
    await screen.findByRole('button', { name: EAST_BROAD });

    const queries = app.fixtureApi
      .listRequests('/geo/search')
      .map(({ url }) => new URL(url).search);
    expect(queries).toEqual(['?q=broad&near=39.030000%2C-78.050000']);
  });

  test('does not render the results again on a keystroke', async () => {
    await renderSearch();
    await searchFor('broad');
    const { props } = screen.getByRole('button', { name: EAST_BROAD });

    changeQuery('broad s');

    expect(screen.getByRole('button', { name: EAST_BROAD }).props).toBe(props);
  });

  test('discards the response to an older query', async () => {
    const slowEastSearch = http.get('*/geo/search', async ({ request }) => {
      const isEast = new URL(request.url).searchParams.get('q') === 'east';
      await waitForDuration(isEast ? 5000 : 0);
      return HttpResponse.json([isEast ? eastBroad : westBroad]);
    });
    await renderSearch({ handlers: [slowEastSearch] });

    await searchFor('east');
    await searchFor('west');
    await advanceTime(5000);

    expect(screen.getByRole('button', { name: /^900 W Broad St/ })).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: EAST_BROAD })).toBeNull();
  });

  test('says when nothing matches', async () => {
    await renderSearch();

    await searchFor('zzz');

    expect(await screen.findByText('No places found')).toBeOnTheScreen();
  });

  test('says that it needs a connection when offline', async () => {
    await renderSearch({ scenario: { network: 'offline' } });

    await searchFor('broad');

    expect(await screen.findByText('Search needs a connection')).toBeOnTheScreen();
  });

  test('repeats the search when the connection returns', async () => {
    const app = await renderSearch({ scenario: { network: 'offline' } });
    await searchFor('broad');

    await app.updateScenario({ network: 'online' });

    expect(await screen.findByRole('button', { name: EAST_BROAD })).toBeOnTheScreen();
  });
});

describe('shortcuts', () => {
  test('offers Settings when "My location" is denied', async () => {
    const app = await renderSearch({ scenario: { locationPermission: 'denied' } });

    await pressButton(app, 'My location');

    expect(screen.getByRole('button', { name: 'Open Settings' })).toBeOnTheScreen();
  });

  async function chooseOnMap(app: TestApp) {
    await pressButton(app, 'Choose on map');
    fireEvent(screen.getByLabelText(/^Map\. Move it/), 'cameraIdle', {
      center: westBroad,
      zoom: 14,
    });
    await advanceTime(SETTLE_MS);
    await pressButton(app, 'Use this spot');
  }

  test('labels a point on the map with the nearest address', async () => {
    await chooseOnMap(await renderSearch());

    expect(getChosenPlaceButton('900 W Broad St')).toBeOnTheScreen();
  });

  test('labels a point on the map as a dropped pin when offline', async () => {
    await chooseOnMap(await renderSearch({ scenario: { network: 'offline' } }));

    expect(getChosenPlaceButton('Dropped pin')).toBeOnTheScreen();
  });
});

describe('Home and Work', () => {
  async function renderWithSavedHome() {
    const app = await renderSearch();
    await pressButton(app, /^Add Home/);
    await searchFor('900 broad');
    await pressButton(app, EAST_BROAD);
    return app;
  }

  test('keeps a saved Home across a restart', async () => {
    const app = await renderWithSavedHome();

    await app.restartApp();
    await pressButton(app, 'Find lots near a place');
    await pressButton(app, 'Home, 900 E Broad St');

    expect(getChosenPlaceButton('900 E Broad St')).toBeOnTheScreen();
  });

  test('removes Home from storage after a confirmation', async () => {
    const app = await renderWithSavedHome();

    await pressButton(app, 'Remove Home');
    await pressButton(app, 'Remove');
    await advanceTime(SETTLE_MS);

    expect(screen.getByRole('button', { name: /^Add Home/ })).toBeOnTheScreen();
    expect(await app.services.storage.getItem('persist:savedPlaces')).not.toContain('Broad');
  });

  test('stores nothing about an ordinary search', async () => {
    const app = await renderSearch();
    const setItem = jest.spyOn(app.services.storage, 'setItem');

    await searchFor('900 broad');
    await pressButton(app, EAST_BROAD);

    expect(JSON.stringify(setItem.mock.calls)).not.toContain('900 E Broad');
  });

  test('saves "My location" under its address', async () => {
    const app = await renderSearch({ scenario: { location: westBroad } });

    await pressButton(app, /^Add Work/);
    await pressButton(app, 'My location');

    expect(await screen.findByRole('button', { name: 'Work, 900 W Broad St' })).toBeOnTheScreen();
  });
});

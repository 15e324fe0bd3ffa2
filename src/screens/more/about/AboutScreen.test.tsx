import { screen } from '@testing-library/react-native';

import { fixtureProgram } from '../../../../dev/fixtures/program';
import type { TestDeviceOptions } from '../../../../dev/testing/createTestDevice';
import { renderApp } from '../../../../dev/testing/renderApp';
import { openMoreEntry } from '../testing/openMoreEntry';

async function openAbout(options?: TestDeviceOptions) {
  const app = await renderApp(options);
  await openMoreEntry(app, 'About');
  return app;
}

test("shows the server's description of the program", async () => {
  await openAbout();

  expect(await screen.findByText(fixtureProgram.description)).toBeOnTheScreen();
});

test('shows the installed version', async () => {
  await openAbout({
    services: {
      configuration: { apiUrl: 'http://localhost/api', appVersion: '2.3.4', platform: 'ios' },
    },
  });

  expect(screen.getByText('Version 2.3.4')).toBeOnTheScreen();
});

test.each([
  ['Call, 540-555-0142', 'tel:5405550142'],
  ['Email, commute@example.org', 'mailto:commute@example.org'],
  ['Website, example.org', 'https://example.org/commute'],
])('the row "%s" opens %s', async (name, url) => {
  const app = await openAbout();

  await app.user.press(await screen.findByRole('link', { name }));

  expect(app.fakes.links.history.get().links).toEqual([{ type: 'url', url }]);
});

test('credits the sources of the schedules, forecasts and streets', async () => {
  await openAbout();

  expect(await screen.findByText('Alder Falls Transit')).toBeOnTheScreen();
  expect(screen.getByText(/^State Department of Environmental Quality.*AirNow/)).toBeOnTheScreen();
  expect(screen.getByText('© OpenStreetMap contributors')).toBeOnTheScreen();
});

test('keeps the privacy note when the program details cannot load', async () => {
  await openAbout({ scenario: { network: 'offline' } });

  expect(screen.getByText(/Program details need a connection/)).toBeOnTheScreen();
  expect(screen.getByText('No account, no ads')).toBeOnTheScreen();
});

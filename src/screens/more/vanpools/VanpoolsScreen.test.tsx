import { screen } from '@testing-library/react-native';

import { createOpening } from '../../../../dev/fixtures/vanpools';
import { TEST_NOW } from '../../../../dev/testing/createTestDevice';
import { advanceTime, renderApp } from '../../../../dev/testing/renderApp';
import type { VanpoolOpening } from '../../../api/generated';
import { openMoreEntry } from '../testing/openMoreEntry';

async function openVanpools(overrides?: Partial<VanpoolOpening>) {
  const openings = [createOpening('v1', Date.parse(TEST_NOW), overrides)];
  const app = await renderApp({ data: { openings } });
  await openMoreEntry(app, 'Vanpool openings');
  return app;
}

test('acceptance check 12: an expired opening leaves the "No openings now" state', async () => {
  await openVanpools({ expiresAt: '2026-10-25T12:00:00-04:00' });

  expect(await screen.findByText('No openings now')).toBeOnTheScreen();
});

test('an opening gives its areas, seats and schedule', async () => {
  await openVanpools();

  expect(
    await screen.findByLabelText(
      'Northgate to Downtown, 2 seats open. Mon–Fri, 6:45 AM and 4:30 PM',
    ),
  ).toBeOnTheScreen();
});

test('an opening disappears when it expires on screen', async () => {
  await openVanpools({ expiresAt: '2026-10-26T06:45:20-04:00' });
  await screen.findByText('Northgate');

  await advanceTime(35_000);

  expect(screen.getByText('No openings now')).toBeOnTheScreen();
});

test('a phone number in the contact note starts a call', async () => {
  const app = await openVanpools();

  await app.user.press(await screen.findByText('540-555-0142'));

  expect(app.fakes.links.history.get().links).toEqual([{ type: 'url', url: 'tel:5405550142' }]);
});

test('the Email button starts a message', async () => {
  const app = await openVanpools({ contactNote: 'Write to van@example.org.' });

  await app.user.press(await screen.findByRole('button', { name: 'Email van@example.org' }));

  expect(app.fakes.links.history.get().links).toEqual([
    { type: 'url', url: 'mailto:van@example.org' },
  ]);
});

test('shows the stored openings with their age when launched offline', async () => {
  const app = await openVanpools();
  await screen.findByText('Northgate');

  await app.restartApp(() => app.scenario.update({ network: 'offline' }));
  await openMoreEntry(app, 'Vanpool openings');

  expect(await screen.findByText('Northgate')).toBeOnTheScreen();
  expect(screen.getByText("You're offline. Last updated 6:45 AM")).toBeOnTheScreen();
});

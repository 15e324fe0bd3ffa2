import { screen } from '@testing-library/react-native';

import { FAKE_PUSH_TOKEN } from '../../../../dev/fakes/FakePushService';
import type { TestDeviceOptions } from '../../../../dev/testing/createTestDevice';
import { advanceTime, renderApp } from '../../../../dev/testing/renderApp';
import { openMoreEntry } from '../testing/openMoreEntry';

const SYNC_NOTE = 'Will sync when online';

const getSwitch = (name: string) => screen.getByRole('switch', { name });

async function openNotifications(options?: TestDeviceOptions) {
  const app = await renderApp(options);
  await openMoreEntry(app, 'Notifications');

  async function toggleSwitch(name: string) {
    await app.user.press(getSwitch(name));
    await advanceTime(0);
  }

  async function changePermissionInSettings(notificationPermission: 'granted' | 'denied') {
    await app.setAppState('background');
    await app.updateScenario({ notificationPermission });
    await app.setAppState('active');
    await advanceTime(0);
  }

  return { ...app, toggleSwitch, changePermissionInSettings };
}

test('all three switches start off', async () => {
  await openNotifications();

  expect(screen.getAllByRole('switch', { checked: false })).toHaveLength(3);
});

test('neither prompts nor registers before a switch is turned on', async () => {
  const app = await openNotifications();

  expect(app.showPermissionPrompt).not.toHaveBeenCalled();
  expect(app.fixtureApi.listRequests('/prefs')).toHaveLength(0);
});

test('only the first switch shows the system prompt', async () => {
  const app = await openNotifications();

  await app.toggleSwitch('News');
  await app.toggleSwitch('Air quality');

  expect(app.showPermissionPrompt.mock.calls).toEqual([['notificationPermission']]);
});

test('turning a switch on registers it with the push token', async () => {
  const app = await openNotifications();

  await app.toggleSwitch('Air quality');

  expect(app.fixtureApi.data.preferences).toMatchObject({
    pushToken: FAKE_PUSH_TOKEN,
    vanpool: false,
    airQuality: true,
    news: false,
  });
});

test('a denied prompt leaves the switch off and offers the system settings', async () => {
  const app = await openNotifications({ promptAnswer: 'denied' });

  await app.toggleSwitch('News');
  await app.user.press(screen.getByRole('button', { name: 'Open Settings' }));

  expect(getSwitch('News')).not.toBeChecked();
  expect(app.fakes.links.history.get().links).toEqual([{ type: 'settings' }]);
});

test('revoking the permission turns the switches off, on the server too', async () => {
  const app = await openNotifications();
  await app.toggleSwitch('News');

  await app.changePermissionInSettings('denied');

  expect(getSwitch('News')).not.toBeChecked();
  expect(screen.getByRole('button', { name: 'Open Settings' })).toBeOnTheScreen();
  expect(app.fixtureApi.data.preferences).toMatchObject({ news: false });
});

test('granting the permission in the system settings removes the hint', async () => {
  const app = await openNotifications({ promptAnswer: 'denied' });
  await app.toggleSwitch('News');

  await app.changePermissionInSettings('granted');

  expect(screen.queryByRole('button', { name: 'Open Settings' })).not.toBeOnTheScreen();
});

test('a switch turned on offline stays on, with a note', async () => {
  const app = await openNotifications({ scenario: { network: 'offline' } });

  await app.toggleSwitch('News');

  expect(getSwitch('News')).toBeChecked();
  expect(screen.getByText(SYNC_NOTE)).toBeOnTheScreen();
});

test('syncs on reconnect and removes the note', async () => {
  const app = await openNotifications({ scenario: { network: 'offline' } });
  await app.toggleSwitch('News');

  await app.updateScenario({ network: 'online' });
  await advanceTime(0);

  expect(app.fixtureApi.data.preferences).toMatchObject({ news: true });
  expect(screen.queryByText(SYNC_NOTE)).not.toBeOnTheScreen();
});

test('retries a failed sync on the next launch', async () => {
  const app = await openNotifications({ scenario: { apiBehavior: 'fail' } });
  await app.toggleSwitch('News');
  await screen.findByText(SYNC_NOTE);

  await app.restartApp(() => app.scenario.update({ apiBehavior: 'normal' }));
  await advanceTime(0);

  expect(app.fixtureApi.data.preferences).toMatchObject({ news: true });
});

test('the background task runs only while a switch is on', async () => {
  const app = await openNotifications();

  await app.toggleSwitch('News');
  expect(app.fakes.backgroundTask.isEnabled).toBe(true);

  await app.toggleSwitch('News');
  expect(app.fakes.backgroundTask.isEnabled).toBe(false);
});

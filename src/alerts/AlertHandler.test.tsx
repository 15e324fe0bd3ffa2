import { act, screen } from '@testing-library/react-native';

import { createPost } from '../../dev/fixtures/news';
import { advanceTime, renderApp, type TestApp } from '../../dev/testing/renderApp';
import { openMoreEntry } from '../screens/more/testing/openMoreEntry';

async function renderSubscribedApp(switchName: string) {
  const app = await renderApp();
  await openMoreEntry(app, 'Notifications');
  await app.user.press(screen.getByRole('switch', { name: switchName }));
  await advanceTime(0);
  return app;
}

/** Hands the alert that the fixture API queued to the fake push service. */
async function deliverAlert({ fakes, fixtureApi }: TestApp) {
  await act(() => fakes.push.emitMessage(fixtureApi.data.pendingAlerts[0]));
  return fakes.notifications.tray.get().notifications[0];
}

async function tapAlert({ fakes }: TestApp, data: unknown) {
  await act(async () => fakes.push.emitTap(data));
  await advanceTime(1000);
}

test('acceptance check 8: a published forecast arrives, and tapping it opens Air', async () => {
  const app = await renderSubscribedApp('Air quality');

  app.fixtureApi.publishForecast(165);
  const notification = await deliverAlert(app);
  await tapAlert(app, notification.data);

  expect(screen.getByRole('tab', { name: 'Air' })).toBeSelected();
  expect(screen.getByLabelText(/^Tomorrow, .*AQI 165/)).toBeOnTheScreen();
});

test('acceptance check 11: post n1 arrives, and tapping it opens its detail', async () => {
  const app = await renderSubscribedApp('News');

  app.fixtureApi.publishPost(createPost('n1', { title: 'New express route' }));
  const notification = await deliverAlert(app);
  await tapAlert(app, notification.data);

  expect(screen.getByRole('heading', { name: 'New express route' })).toBeOnTheScreen();
});

test('a vanpool tap from the background opens Vanpool openings', async () => {
  const app = await renderApp();
  await app.setAppState('background');

  await tapAlert(app, { type: 'vanpool' });
  await app.setAppState('active');

  expect(screen.getByRole('heading', { name: 'Vanpool openings' })).toBeOnTheScreen();
});

test('a tap that launches the app opens the post', async () => {
  const app = await renderApp();

  await app.restartApp(() => app.fakes.push.emitTap({ type: 'news', id: 'post-2' }));

  expect(
    await screen.findByRole('heading', { name: 'A ride home when plans change' }),
  ).toBeOnTheScreen();
});

test('going back from a tapped post leads to News, whatever was open', async () => {
  const app = await renderApp();
  await openMoreEntry(app, 'About');
  await tapAlert(app, { type: 'news', id: 'post-2' });

  await app.user.press(screen.getByRole('button', { name: 'Back' }));

  expect(await screen.findByRole('tab', { name: 'News' })).toBeSelected();
});

test('a second tap opens Air again after the rider left it', async () => {
  const app = await renderApp();
  await tapAlert(app, { type: 'air' });
  await app.openTab('News');

  await tapAlert(app, { type: 'air' });

  expect(screen.getByRole('tab', { name: 'Air' })).toBeSelected();
});

test('a tap refreshes content that was loaded moments ago', async () => {
  const app = await renderApp();
  await screen.findByRole('button', { name: /^Today's air quality/ });
  app.fixtureApi.publishForecast(165);

  await tapAlert(app, { type: 'air' });

  expect(screen.getByLabelText(/^Tomorrow, .*AQI 165/)).toBeOnTheScreen();
});

test('an unknown payload is ignored', async () => {
  const app = await renderApp();

  await tapAlert(app, { type: 'fares', id: 'n1' });

  expect(screen.getByRole('tab', { name: 'Lots' })).toBeSelected();
});

test('a token change is sent to the server', async () => {
  const app = await renderSubscribedApp('News');

  app.fakes.push.emitTokenChange('second-token');
  await advanceTime(0);

  expect(app.fixtureApi.data.preferences).toMatchObject({ pushToken: 'second-token', news: true });
});

test('does not listen with all switches off', async () => {
  const app = await renderSubscribedApp('News');

  await app.user.press(screen.getByRole('switch', { name: 'News' }));
  await advanceTime(0);

  expect(app.fakes.push.isListening).toBe(false);
});

test('does not listen in the background', async () => {
  const app = await renderSubscribedApp('News');

  await app.setAppState('background');

  expect(app.fakes.push.isListening).toBe(false);
});

test('a tap hides a sheet that is open on another tab', async () => {
  const app = await renderApp();
  await app.openTab('Trip');
  await app.user.press(screen.getByRole('button', { name: 'Depart now' }));

  await act(async () => app.fakes.push.emitTap({ type: 'air' }));

  expect(
    screen.queryByText('When are you traveling?', { includeHiddenElements: true }),
  ).not.toBeOnTheScreen();
});

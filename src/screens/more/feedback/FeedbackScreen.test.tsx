import { fireEvent, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import type { TestDeviceOptions } from '../../../../dev/testing/createTestDevice';
import { advanceTime, renderApp } from '../../../../dev/testing/renderApp';
import { openMoreEntry } from '../testing/openMoreEntry';

const MESSAGE = 'Map is slow to load';

const getMessageField = () => screen.getByLabelText('Message');
const getEmailField = () => screen.getByLabelText('Reply email (optional)');
const getSendButton = () => screen.getByRole('button', { name: 'Send' });
const findItem = (status: string) =>
  screen.findByLabelText(`Suggestion, ${status}, Today: ${MESSAGE}`);

async function openFeedback(options?: TestDeviceOptions) {
  const app = await renderApp(options);
  await openMoreEntry(app, 'Feedback');
  return app;
}

async function submitMessage(options?: TestDeviceOptions) {
  const app = await openFeedback(options);
  fireEvent.changeText(getMessageField(), MESSAGE);
  await app.user.press(getSendButton());
  await advanceTime(0);
  return app;
}

test('acceptance check 9: a message queued in airplane mode is sent once back online', async () => {
  const app = await submitMessage({ scenario: { network: 'offline' } });
  expect(await findItem('Queued')).toBeOnTheScreen();

  await app.setAppState('background');
  await app.updateScenario({ network: 'online' });
  await app.setAppState('active');

  expect(await findItem('Sent')).toBeOnTheScreen();
});

test('acceptance check 10: five characters disable Send, with a minimum-length hint', async () => {
  const app = await openFeedback();

  await app.user.type(getMessageField(), 'Hello');

  expect(getSendButton()).toBeDisabled();
  expect(screen.getByText('Write at least 10 characters')).toBeOnTheScreen();
});

test('a message that is too long is kept whole, and cannot be sent', async () => {
  await openFeedback();

  fireEvent.changeText(getMessageField(), 'a'.repeat(2001));

  expect(screen.getByText('2001 / 2000')).toBeOnTheScreen();
  expect(getSendButton()).toBeDisabled();
});

test('an invalid reply email disables Send and is explained', async () => {
  const app = await openFeedback();
  fireEvent.changeText(getMessageField(), MESSAGE);

  await app.user.type(getEmailField(), 'rider@');

  expect(getSendButton()).toBeDisabled();
  expect(screen.getByText('Enter an address like you@example.com')).toBeOnTheScreen();
});

test('sends the trimmed fields with the app version and platform', async () => {
  const app = await openFeedback();
  await app.user.press(screen.getByRole('radio', { name: 'Bug' }));
  fireEvent.changeText(getMessageField(), `  ${MESSAGE}\n`);
  fireEvent.changeText(getEmailField(), 'rider@example.org ');

  await app.user.press(getSendButton());
  await screen.findByText('Sent');

  expect(app.fixtureApi.data.feedback).toMatchObject([
    {
      category: 'Bug',
      message: MESSAGE,
      replyEmail: 'rider@example.org',
      appVersion: '1.0.0',
      platform: Platform.OS,
    },
  ]);
});

test('sending shows a confirmation', async () => {
  await submitMessage();

  expect(screen.getByRole('heading', { name: 'Thanks for your feedback' })).toBeOnTheScreen();
});

test('the next message starts empty', async () => {
  const app = await submitMessage();

  await app.user.press(screen.getByRole('button', { name: 'Write another message' }));

  expect(getMessageField()).toHaveDisplayValue('');
});

test('the draft survives a restart', async () => {
  const app = await openFeedback();
  fireEvent.changeText(getMessageField(), 'Half a thou');

  await app.restartApp();
  await openMoreEntry(app, 'Feedback');

  expect(getMessageField()).toHaveDisplayValue('Half a thou');
});

test('a queued message is sent after a restart', async () => {
  const app = await submitMessage({ scenario: { network: 'offline' } });

  await app.restartApp(() => app.scenario.update({ network: 'online' }));
  await openMoreEntry(app, 'Feedback');

  expect(await findItem('Sent')).toBeOnTheScreen();
});

test('a 429 shows "Please try later" and keeps the message queued', async () => {
  await submitMessage({ scenario: { apiBehavior: 'rateLimited' } });

  expect(await screen.findByText('Please try later')).toBeOnTheScreen();
  expect(await findItem('Queued')).toBeOnTheScreen();
});

test('Retry sends a failed message', async () => {
  const app = await submitMessage({ scenario: { apiBehavior: 'fail' } });
  // Each return to the foreground is one more attempt.
  for (let attemptCount = 1; attemptCount < 5; attemptCount += 1) {
    await app.setAppState('background');
    await app.setAppState('active');
    await advanceTime(0);
  }
  await findItem('Failed');
  await app.updateScenario({ apiBehavior: 'normal' });

  await app.user.press(screen.getByRole('button', { name: 'Retry' }));

  expect(await findItem('Sent')).toBeOnTheScreen();
});

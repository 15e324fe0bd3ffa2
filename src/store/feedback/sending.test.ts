import { minutesToMilliseconds } from 'date-fns';

import { createTestDevice, type TestDeviceOptions } from '../../../dev/testing/createTestDevice';
import { launchStore } from '../../../dev/testing/launchStore';
import { REQUEST_TIMEOUT_MS } from '../../api/baseApi';
import { appForegrounded } from '../lifecycle';
import { observeLifecycle } from '../observeLifecycle';
import { queueDraft } from './sending';
import { draftChanged } from './slice';

async function createQueue(scenario?: TestDeviceOptions['scenario']) {
  const device = createTestDevice({ scenario });
  const store = await launchStore(device.services);
  observeLifecycle(store, device.services.network);

  return {
    ...device,
    store,
    listItems: () => store.getState().feedback.items,
    countAttempts: () => device.fixtureApi.listRequests('/feedback').length,
    async queueMessage(message = 'Map is slow to load') {
      store.dispatch(draftChanged({ message }));
      store.dispatch(queueDraft());
      await jest.advanceTimersByTimeAsync(0);
    },
  };
}

const advanceMinutes = (minutes: number) =>
  jest.advanceTimersByTimeAsync(minutesToMilliseconds(minutes));

test('retries after 1, 5, 30 and 30 minutes, then stops', async () => {
  const queue = await createQueue({ apiBehavior: 'fail' });
  await queue.queueMessage();

  const retryMinutes: number[] = [];
  for (let minute = 1; minute <= 120; minute += 1) {
    const attemptCount = queue.countAttempts();
    await advanceMinutes(1);
    if (queue.countAttempts() > attemptCount) {
      retryMinutes.push(minute);
    }
  }

  expect(retryMinutes).toEqual([1, 6, 36, 66]);
});

test('the fifth failure marks the item failed', async () => {
  const queue = await createQueue({ apiBehavior: 'fail' });
  await queue.queueMessage();

  await advanceMinutes(66);

  expect(queue.listItems()).toMatchObject([{ status: 'failed', failureCount: 5 }]);
});

test('every attempt carries the same id', async () => {
  const queue = await createQueue({ apiBehavior: 'fail' });
  await queue.queueMessage();
  await advanceMinutes(1);

  const requests = queue.fixtureApi.listRequests('/feedback');
  const [first, second] = await Promise.all(requests.map((request) => request.json()));

  expect(second).toEqual(first);
});

test('a timeout is a failure', async () => {
  const queue = await createQueue({ apiBehavior: 'timeout' });
  await queue.queueMessage();

  await jest.advanceTimersByTimeAsync(REQUEST_TIMEOUT_MS);

  expect(queue.listItems()).toMatchObject([{ status: 'queued', failureCount: 1 }]);
});

test('being offline is not an attempt', async () => {
  const queue = await createQueue({ network: 'offline' });
  await queue.queueMessage();

  await advanceMinutes(120);

  expect(queue.listItems()).toMatchObject([{ status: 'queued', failureCount: 0 }]);
});

test('losing the connection during a request is not a failure', async () => {
  const queue = await createQueue({ apiBehavior: 'delay' });
  await queue.queueMessage();

  queue.scenario.update({ network: 'offline' });
  await advanceMinutes(1);

  expect(queue.listItems()).toMatchObject([{ status: 'queued', failureCount: 0 }]);
});

test('returning to the foreground retries without waiting for the backoff', async () => {
  const queue = await createQueue({ apiBehavior: 'fail' });
  await queue.queueMessage();
  queue.scenario.update({ apiBehavior: 'normal' });

  queue.store.dispatch(appForegrounded());
  await jest.advanceTimersByTimeAsync(0);

  expect(queue.listItems()).toMatchObject([{ status: 'sent' }]);
});

test('returning to the foreground during a request does not start a second one', async () => {
  const queue = await createQueue({ apiBehavior: 'delay' });
  await queue.queueMessage();

  queue.store.dispatch(appForegrounded());
  await advanceMinutes(1);

  expect(queue.countAttempts()).toBe(1);
});

test('a 429 is never a failure', async () => {
  const queue = await createQueue({ apiBehavior: 'rateLimited' });
  await queue.queueMessage();

  await advanceMinutes(6 * 60);

  expect(queue.listItems()).toMatchObject([{ status: 'queued', failureCount: 0 }]);
});

test('a 429 is retried when its Retry-After has passed', async () => {
  const queue = await createQueue({ apiBehavior: 'rateLimited' });
  await queue.queueMessage();

  await advanceMinutes(59);
  expect(queue.countAttempts()).toBe(1);

  await advanceMinutes(1);
  expect(queue.countAttempts()).toBe(2);
});

test('sends the items queued offline in the order in which they were written', async () => {
  const queue = await createQueue({ network: 'offline' });
  await queue.queueMessage('The first message');
  await queue.queueMessage('The second message');

  queue.scenario.update({ network: 'online' });
  await jest.advanceTimersByTimeAsync(0);

  expect(queue.fixtureApi.data.feedback).toMatchObject([
    { message: 'The first message' },
    { message: 'The second message' },
  ]);
});

test('keeps only the 20 newest sent items', async () => {
  const queue = await createQueue();

  for (let number = 1; number <= 21; number += 1) {
    await queue.queueMessage(`Message number ${number}`);
  }

  expect(queue.listItems().at(-1)?.submission.message).toBe('Message number 2');
});

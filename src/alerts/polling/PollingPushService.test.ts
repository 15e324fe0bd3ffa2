import { http } from 'msw';

import { createErrorResponse } from '../../../dev/fixtures/context';
import { createPost } from '../../../dev/fixtures/news';
import {
  createTestDevice,
  TEST_NOW,
  type TestDeviceOptions,
} from '../../../dev/testing/createTestDevice';
import { PollingPushService } from './PollingPushService';

const DEVICE_ID = '0b9f4f0e-6a55-4f0b-9a43-3f1f4a6f8c11';
const PREFERENCES = {
  pushToken: 'token',
  vanpool: true,
  airQuality: true,
  news: true,
  updatedAt: TEST_NOW,
};

function createService(options?: TestDeviceOptions) {
  const device = createTestDevice({ data: { preferences: PREFERENCES }, ...options });
  return {
    ...device,
    push: new PollingPushService(device.services),
    display: jest.spyOn(device.fakes.notifications, 'display'),
    countPolls: () => device.fixtureApi.listRequests('/alerts').length,
  };
}

function failNextAcknowledgement() {
  return http.post('*/alerts/ack', () => createErrorResponse(503, 'unavailable'), { once: true });
}

test('keeps its token across restarts', async () => {
  const { push, services } = createService();

  const token = await push.getToken();

  expect(await new PollingPushService(services).getToken()).toBe(token);
});

test('two devices get different tokens', async () => {
  expect(await createService().push.getToken()).not.toBe(await createService().push.getToken());
});

test('displays and reports an alert that is published during a poll', async () => {
  const { push, fixtureApi, display } = createService();
  const onAlert = jest.fn();
  push.listen(DEVICE_ID, onAlert);
  await jest.advanceTimersByTimeAsync(5000);

  fixtureApi.publishPost(createPost('n1', { title: 'Bike day' }));
  await jest.advanceTimersByTimeAsync(500);

  expect(display.mock.calls).toMatchObject([[{ title: 'Bike day' }]]);
  expect(onAlert.mock.calls).toEqual([[{ type: 'news', id: 'n1' }]]);
});

test('acknowledges a displayed alert', async () => {
  const { push, fixtureApi } = createService();
  fixtureApi.publishForecast(112);

  await push.checkPending(DEVICE_ID);

  expect(fixtureApi.data.pendingAlerts).toEqual([]);
});

test('does not acknowledge an alert that could not be displayed', async () => {
  const { push, fixtureApi, display } = createService();
  fixtureApi.publishForecast(112);
  display.mockRejectedValueOnce(new Error('The notification manager is unavailable.'));

  await push.checkPending(DEVICE_ID);

  expect(fixtureApi.data.pendingAlerts).toHaveLength(1);
});

test('displays an alert once after a lost acknowledgement and a restart', async () => {
  const { push, fixtureApi, services, display } = createService({
    handlers: [failNextAcknowledgement()],
  });
  fixtureApi.publishForecast(112);

  await push.checkPending(DEVICE_ID);
  await new PollingPushService(services).checkPending(DEVICE_ID);

  expect(fixtureApi.listRequests('/ack')).toHaveLength(2);
  expect(display).toHaveBeenCalledTimes(1);
});

test('displays an alert once when two checks overlap', async () => {
  const { push, fixtureApi, display } = createService();
  fixtureApi.publishForecast(112);

  await Promise.all([push.checkPending(DEVICE_ID), push.checkPending(DEVICE_ID)]);

  expect(display).toHaveBeenCalledTimes(1);
});

test('holds one request open for the whole 25 s poll', async () => {
  const { push, countPolls } = createService();

  push.listen(DEVICE_ID, jest.fn());
  await jest.advanceTimersByTimeAsync(25_000);

  expect(countPolls()).toBe(1);
});

test('polls again after a request that the server never answers', async () => {
  const { push, countPolls } = createService({ scenario: { apiBehavior: 'timeout' } });

  push.listen(DEVICE_ID, jest.fn());
  await jest.advanceTimersByTimeAsync(45_000);

  expect(countPolls()).toBe(2);
});

test('backs off while the server fails', async () => {
  const { push, countPolls } = createService({ scenario: { apiBehavior: 'fail' } });

  push.listen(DEVICE_ID, jest.fn());
  await jest.advanceTimersByTimeAsync(60_000);

  expect(countPolls()).toBeGreaterThanOrEqual(5);
  expect(countPolls()).toBeLessThanOrEqual(6);
});

test('neither displays nor polls once unsubscribed', async () => {
  const { push, fixtureApi, display, countPolls } = createService();
  const unsubscribe = push.listen(DEVICE_ID, jest.fn());
  await jest.advanceTimersByTimeAsync(5000);

  unsubscribe();
  fixtureApi.publishForecast(112);
  await jest.advanceTimersByTimeAsync(60_000);

  expect(display).not.toHaveBeenCalled();
  expect(countPolls()).toBe(1);
});

test('replaces its token when the server does not know the device', async () => {
  const { push } = createService({ data: { preferences: null } });
  const firstToken = await push.getToken();
  const onTokenChange = jest.fn();
  push.onTokenChange(onTokenChange);

  await push.checkPending(DEVICE_ID);

  expect(await push.getToken()).not.toBe(firstToken);
  expect(onTokenChange.mock.calls).toEqual([[await push.getToken()]]);
});

test('reports only the taps whose payload it knows', () => {
  const { push, fakes } = createService();
  const onOpen = jest.fn();
  push.onOpen(onOpen);

  [undefined, 'air', { type: 'fares' }, { type: 'news', id: 7 }, { type: 'air' }].forEach((data) =>
    fakes.notifications.press(data),
  );

  expect(onOpen.mock.calls).toEqual([[{ type: 'air' }]]);
});

import notifee, {
  AuthorizationStatus,
  EventType,
  type NotificationSettings,
} from '@notifee/react-native';
import { Platform } from 'react-native';

import type { LocalNotification } from '../../notifications';
import { createNotificationService } from './notifications';

jest.mock('@notifee/react-native', () => jest.requireActual('@notifee/react-native/jest-mock'));

const NOTIFICATION = {
  id: 'alert-1',
  title: 'New express route',
  body: 'Service starts Monday.',
  data: { type: 'news', id: 'n1' },
} satisfies LocalNotification;

const mockedNotifee = jest.mocked(notifee);
const listener = jest.fn();

function emitEvent(source: 'onForegroundEvent' | 'onBackgroundEvent', type = EventType.PRESS) {
  mockedNotifee[source].mock.lastCall?.[0]({ type, detail: { notification: NOTIFICATION } });
}

function setLaunchPress() {
  mockedNotifee.getInitialNotification.mockResolvedValue({
    notification: NOTIFICATION,
    pressAction: { id: 'default' },
  });
}

function createSettings(authorizationStatus: AuthorizationStatus) {
  return { authorizationStatus } as NotificationSettings;
}

function flushPromises() {
  return new Promise<void>((resolve) => setImmediate(resolve));
}

beforeEach(() => {
  jest.resetAllMocks();
  mockedNotifee.getInitialNotification.mockResolvedValue(null);
});

afterEach(() => jest.restoreAllMocks());

describe('notification permission', () => {
  test.each([
    ['ios', 18, 'AUTHORIZED', 'granted'],
    ['ios', 18, 'PROVISIONAL', 'granted'],
    ['ios', 18, 'NOT_DETERMINED', 'undetermined'],
    ['ios', 18, 'DENIED', 'denied'],
    ['android', 33, 'AUTHORIZED', 'granted'],
    ['android', 33, 'DENIED', 'undetermined'],
    ['android', 32, 'DENIED', 'denied'],
  ] as const)('on %s %i reports %s as %s', async (platform, version, status, expected) => {
    jest.replaceProperty(Platform, 'OS', platform);
    jest.spyOn(Platform, 'Version', 'get').mockReturnValue(version);
    mockedNotifee.getNotificationSettings.mockResolvedValue(
      createSettings(AuthorizationStatus[status]),
    );

    expect(await createNotificationService().getPermission()).toBe(expected);
  });

  test.each([
    ['AUTHORIZED', 'granted'],
    ['DENIED', 'denied'],
  ] as const)('reports the request result %s as %s', async (status, expected) => {
    mockedNotifee.requestPermission.mockResolvedValue(createSettings(AuthorizationStatus[status]));

    expect(await createNotificationService().requestPermission()).toBe(expected);
  });
});

describe('display', () => {
  async function displayNotification(overrides: Partial<LocalNotification> = {}) {
    await createNotificationService().display({ ...NOTIFICATION, ...overrides });
    return mockedNotifee.displayNotification.mock.lastCall?.[0];
  }

  test('keeps the id and opens the app when pressed', async () => {
    expect(await displayNotification()).toMatchObject({
      id: 'alert-1',
      data: NOTIFICATION.data,
      android: { pressAction: { id: 'default' } },
    });
  });

  test.each([
    ['air', 'Air quality'],
    ['news', 'News'],
    ['vanpool', 'Vanpool availability'],
  ] as const)('posts a %s alert to its own channel', async (type, name) => {
    const displayed = await displayNotification({ data: { type } });

    expect(mockedNotifee.createChannel.mock.lastCall?.[0]).toMatchObject({ id: type, name });
    expect(displayed?.android?.channelId).toBe(type);
  });

  test('omits the expanded style for an empty body', async () => {
    expect((await displayNotification({ body: '' }))?.android).not.toHaveProperty('style');
  });

  test('omits an undefined content id', async () => {
    const displayed = await displayNotification({ data: { type: 'air', id: undefined } });

    expect(displayed?.data).toStrictEqual({ type: 'air' });
  });

  test.each([
    ['android', 'Park &amp; ride &lt;5 min'],
    ['ios', 'Park & ride <5 min'],
  ] as const)('shows markup characters literally on %s', async (platform, expectedBody) => {
    jest.replaceProperty(Platform, 'OS', platform);

    expect((await displayNotification({ body: 'Park & ride <5 min' }))?.body).toBe(expectedBody);
  });
});

describe('onPress', () => {
  test.each(['onForegroundEvent', 'onBackgroundEvent'] as const)(
    'delivers a press from %s',
    (source) => {
      createNotificationService().onPress(listener);

      emitEvent(source);

      expect(listener.mock.calls).toEqual([[NOTIFICATION.data]]);
    },
  );

  test('ignores a dismissal', () => {
    createNotificationService().onPress(listener);

    emitEvent('onForegroundEvent', EventType.DISMISSED);

    expect(listener).not.toHaveBeenCalled();
  });

  test('delivers the press that launched the app', async () => {
    setLaunchPress();

    createNotificationService().onPress(listener);
    await flushPromises();

    expect(listener.mock.calls).toEqual([[NOTIFICATION.data]]);
  });

  test('delivers a launch press once when it is also reported as an event', async () => {
    setLaunchPress();
    const notifications = createNotificationService();
    emitEvent('onBackgroundEvent');

    notifications.onPress(listener);
    await flushPromises();

    expect(listener).toHaveBeenCalledTimes(1);
  });

  test('holds an early press for the first listener only', () => {
    const notifications = createNotificationService();
    const secondListener = jest.fn();
    emitEvent('onBackgroundEvent');

    notifications.onPress(listener);
    notifications.onPress(secondListener);

    expect(listener).toHaveBeenCalledTimes(1);
    expect(secondListener).not.toHaveBeenCalled();
  });

  test('delivers a second press after the id is displayed again', async () => {
    const notifications = createNotificationService();
    notifications.onPress(listener);
    emitEvent('onForegroundEvent');

    await notifications.display(NOTIFICATION);
    emitEvent('onForegroundEvent');

    expect(listener).toHaveBeenCalledTimes(2);
  });

  test('stops delivering after unsubscribe', () => {
    const unsubscribe = createNotificationService().onPress(listener);

    unsubscribe();
    emitEvent('onForegroundEvent');

    expect(listener).not.toHaveBeenCalled();
  });
});

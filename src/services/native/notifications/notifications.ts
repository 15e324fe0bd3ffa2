import notifee, {
  AndroidImportance,
  AndroidStyle,
  AuthorizationStatus,
  type Event,
  EventType,
} from '@notifee/react-native';
import { Platform } from 'react-native';

import { i18n } from '../../../i18n/i18n';
import { lightColors } from '../../../theme/colors';
import type { AlertType, LocalNotification, NotificationService } from '../../notifications';
import type { PermissionStatus } from '../../types';
import { createPermissionMethods } from '../permission';
import { createPressDispatcher } from './pressDispatcher';

/** Android 13, the first version with a notification prompt. */
const RUNTIME_PERMISSION_API_LEVEL = 33;

const CHANNEL_IMPORTANCE: Record<AlertType, AndroidImportance> = {
  air: AndroidImportance.HIGH,
  news: AndroidImportance.DEFAULT,
  vanpool: AndroidImportance.HIGH,
};

function isAuthorized(status: AuthorizationStatus): boolean {
  return status === AuthorizationStatus.AUTHORIZED || status === AuthorizationStatus.PROVISIONAL;
}

async function checkPermission(): Promise<PermissionStatus> {
  const { authorizationStatus } = await notifee.getNotificationSettings();
  if (isAuthorized(authorizationStatus)) {
    return 'granted';
  }
  // On Android, notifee reports DENIED before the first request too.
  const canPrompt =
    Platform.OS === 'android'
      ? Platform.Version >= RUNTIME_PERMISSION_API_LEVEL
      : authorizationStatus === AuthorizationStatus.NOT_DETERMINED;
  return canPrompt ? 'undetermined' : 'denied';
}

async function requestPermission(): Promise<boolean> {
  const settings = await notifee.requestPermission({ alert: true, sound: true, badge: false });
  return isAuthorized(settings.authorizationStatus);
}

async function displayNotification({ id, title, body, data }: LocalNotification) {
  // Creating an existing channel keeps the rider's settings for it. On iOS the call does nothing.
  await notifee.createChannel({
    id: data.type,
    name: i18n.t(`notificationChannels.${data.type}`),
    importance: CHANNEL_IMPORTANCE[data.type],
    sound: 'default',
  });
  await notifee.displayNotification({
    id,
    title: toDisplayText(title),
    body: toDisplayText(body),
    // Notifee rejects an undefined data value.
    data: data.id === undefined ? { type: data.type } : data,
    android: {
      channelId: data.type,
      smallIcon: 'ic_notification',
      color: lightColors.accent,
      onlyAlertOnce: true,
      showTimestamp: true,
      pressAction: { id: 'default', launchActivity: 'default' },
      // Lets a long body expand. Notifee rejects the style when its text is empty.
      ...(body && { style: { type: AndroidStyle.BIGTEXT, text: toDisplayText(body) } }),
    },
    ios: { sound: 'default', threadId: data.type },
  });
}

/** On Android, notifee renders the title and body as HTML. */
function toDisplayText(text: string): string {
  return Platform.OS === 'android'
    ? text.replaceAll('&', '&amp;').replaceAll('<', '&lt;').replaceAll('\n', '<br>')
    : text;
}

export function createNotificationService(): NotificationService {
  const pressDispatcher = createPressDispatcher();

  function handleEvent({ type, detail }: Event) {
    if (type === EventType.PRESS && detail.notification) {
      pressDispatcher.dispatch(detail.notification);
    }
  }

  async function dispatchInitialPress() {
    const initialPress = await notifee.getInitialNotification();
    if (initialPress) {
      pressDispatcher.dispatch(initialPress.notification);
    }
  }

  notifee.onForegroundEvent(handleEvent);
  notifee.onBackgroundEvent(async (event) => handleEvent(event));

  return {
    ...createPermissionMethods({ check: checkPermission, request: requestPermission }),

    async display(notification) {
      pressDispatcher.resetPress(notification.id);
      await displayNotification(notification);
    },

    onPress(listener) {
      // Read here, not at creation: a background task starts the process with no activity.
      dispatchInitialPress().catch((error: unknown) =>
        console.warn('Reading the initial notification failed.', error),
      );
      return pressDispatcher.subscribe(listener);
    },
  };
}

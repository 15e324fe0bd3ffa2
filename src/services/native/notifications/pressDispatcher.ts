import type { Notification } from '@notifee/react-native';

import type { Unsubscribe } from '../../types';

type PressListener = (data: unknown) => void;

/**
 * Notifee can report one press twice, as an event and as the initial notification, and can report
 * it before the app mounts. The dispatcher delivers it once, as soon as there is a listener.
 */
export function createPressDispatcher() {
  const listeners = new Set<PressListener>();
  const pressedIds = new Set<Notification['id']>();
  let pendingNotification: Notification | undefined;

  return {
    dispatch(notification: Notification) {
      if (pressedIds.has(notification.id)) {
        return;
      }
      pressedIds.add(notification.id);
      if (listeners.size === 0) {
        pendingNotification = notification;
      }
      listeners.forEach((listener) => listener(notification.data));
    },

    /** A press dismisses its notification, so an id can be pressed again only once redisplayed. */
    resetPress(notificationId: string) {
      pressedIds.delete(notificationId);
    },

    subscribe(listener: PressListener): Unsubscribe {
      listeners.add(listener);
      if (pendingNotification) {
        const { data } = pendingNotification;
        pendingNotification = undefined;
        listener(data);
      }
      return () => {
        listeners.delete(listener);
      };
    },
  };
}

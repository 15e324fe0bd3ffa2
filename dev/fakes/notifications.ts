import type { LocalNotification, NotificationService } from '../../src/services/notifications';
import { createObservable, type Observable } from './observable';
import { createFakePermission, type PermissionPrompt } from './permission';
import type { Scenario } from './scenario';

export interface FakeNotificationService extends NotificationService {
  /** The notifications on display, oldest first. */
  tray: Observable<{ notifications: LocalNotification[] }>;
  dismiss(id: string): void;
  /** Simulates a tap. Before the first listener subscribes, it is the tap that launches the app. */
  press(data: unknown): void;
}

export function createFakeNotifications(
  scenario: Observable<Scenario>,
  showPrompt: PermissionPrompt,
): FakeNotificationService {
  const tray = createObservable({ notifications: [] as LocalNotification[] });
  const listeners = new Set<(data: unknown) => void>();
  const pendingPresses: unknown[] = [];

  function listOthers(id: string) {
    return tray.get().notifications.filter((notification) => notification.id !== id);
  }

  return {
    ...createFakePermission('notificationPermission', scenario, showPrompt),
    tray,

    async display(notification) {
      tray.update({ notifications: [...listOthers(notification.id), notification] });
    },

    dismiss(id) {
      tray.update({ notifications: listOthers(id) });
    },

    press(data) {
      if (listeners.size === 0) {
        pendingPresses.push(data);
      }
      listeners.forEach((listener) => listener(data));
    },

    onPress(listener) {
      listeners.add(listener);
      pendingPresses.splice(0).forEach((data) => listener(data));
      return () => listeners.delete(listener);
    },
  };
}

import { withValidPayload } from '../../src/alerts/payload';
import type { AlertMessage } from '../../src/api/generated';
import type { AlertPayload, PushService } from '../../src/services/push';
import type { FakeNotificationService } from './notifications';
import { createObservable } from './observable';

export const FAKE_PUSH_TOKEN = 'fake-push-token';

/** Has a fixed token and makes no request. Tests emit its messages, taps and token changes. */
export class FakePushService implements PushService {
  private readonly notifications: FakeNotificationService;
  private readonly registration = createObservable({ token: FAKE_PUSH_TOKEN });
  private readonly alertListeners = new Set<(payload: AlertPayload) => void>();

  constructor(notifications: FakeNotificationService) {
    this.notifications = notifications;
  }

  get isListening() {
    return this.alertListeners.size > 0;
  }

  getPermission() {
    return this.notifications.getPermission();
  }

  requestPermission() {
    return this.notifications.requestPermission();
  }

  async getToken() {
    return this.registration.get().token;
  }

  onTokenChange(listener: (token: string) => void) {
    return this.registration.subscribe(() => listener(this.registration.get().token));
  }

  onOpen(listener: (payload: AlertPayload) => void) {
    return this.notifications.onPress(withValidPayload(listener));
  }

  listen(_deviceId: string, onAlert: (payload: AlertPayload) => void) {
    this.alertListeners.add(onAlert);
    return () => {
      this.alertListeners.delete(onAlert);
    };
  }

  async checkPending() {}

  /** Displays `alert` if the app is listening. */
  async emitMessage(alert: AlertMessage) {
    for (const listener of this.alertListeners) {
      await this.notifications.display(alert);
      listener(alert.data);
    }
  }

  emitTap(data: unknown) {
    this.notifications.press(data);
  }

  emitTokenChange(token: string) {
    this.registration.update({ token });
  }
}

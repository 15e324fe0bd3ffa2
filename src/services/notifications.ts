import type { PermissionStatus, Unsubscribe } from './types';

export type AlertType = 'air' | 'news' | 'vanpool';

export interface LocalNotification {
  /** Displaying the same `id` again replaces the notification. */
  id: string;
  title: string;
  body: string;
  data: { type: AlertType; id?: string };
}

/** The operating system's notification display. Tap payloads are unvalidated. */
export interface NotificationService {
  getPermission(): Promise<PermissionStatus>;
  requestPermission(): Promise<PermissionStatus>;
  display(notification: LocalNotification): Promise<void>;
  /** A tap that precedes the first listener, such as one that launches the app, is delivered once. */
  onPress(listener: (data: unknown) => void): Unsubscribe;
}

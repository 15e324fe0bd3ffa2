import type { PermissionStatus, Unsubscribe } from './types';

export type AlertPayload = { type: 'air' } | { type: 'vanpool' } | { type: 'news'; id?: string };

/** Delivers the server's alerts to this device and reports taps on them. */
export interface PushService {
  getPermission(): Promise<PermissionStatus>;
  requestPermission(): Promise<PermissionStatus>;
  /** The address to which the server sends this device's alerts. */
  getToken(): Promise<string>;
  onTokenChange(listener: (token: string) => void): Unsubscribe;
  /** A tap that precedes the first listener, such as one that launches the app, is delivered once. */
  onOpen(listener: (payload: AlertPayload) => void): Unsubscribe;
  /** Displays each alert as it arrives and then calls `onAlert`, until unsubscribed. */
  listen(deviceId: string, onAlert: (payload: AlertPayload) => void): Unsubscribe;
  /** Displays the alerts that are already waiting. */
  checkPending(deviceId: string): Promise<void>;
}

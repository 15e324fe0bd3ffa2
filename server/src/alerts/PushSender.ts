export const ALERT_TYPES = ['air', 'news', 'vanpool'] as const;
export type AlertType = (typeof ALERT_TYPES)[number];

export interface PushMessage {
  /** The alert's id. It is the same on every device and on every attempt. */
  id: string;
  title: string;
  body: string;
  /** What a tap opens. */
  data: { type: AlertType; id?: string };
}

export interface PushSender {
  /**
   * Delivers `message` to the devices that have `pushTokens`. A job that was interrupted calls it
   * again with the same `message.id`, which must not reach any device twice.
   */
  send(pushTokens: string[], message: PushMessage): Promise<void>;
}

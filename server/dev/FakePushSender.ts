import type { PushMessage, PushSender } from '../src/alerts/PushSender.ts';

/** Records each send and delivers nothing. */
export class FakePushSender implements PushSender {
  readonly sends: { pushTokens: string[]; message: PushMessage }[] = [];

  async send(pushTokens: string[], message: PushMessage): Promise<void> {
    this.sends.push({ pushTokens, message });
  }

  listMessages(pushToken: string): PushMessage[] {
    return this.sends
      .filter((send) => send.pushTokens.includes(pushToken))
      .map((send) => send.message);
  }
}

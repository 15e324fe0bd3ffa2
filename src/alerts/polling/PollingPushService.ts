import { v4 as createUuid } from 'uuid';

import type { AlertPayload, PushService } from '../../services/push';
import type { Services } from '../../services/services';
import type { Unsubscribe } from '../../services/types';
import { parsePayload, withValidPayload } from '../payload';
import { createAlertClient, UnregisteredDeviceError } from './alertClient';
import { createAlertPresenter } from './alertPresenter';
import { getPollDelayMs } from './pollDelay';

const TOKEN_STORAGE_KEY = 'push/token';
/** The longest that the server holds a poll. */
const LONG_POLL_SECONDS = 25;

type Dependencies = Pick<Services, 'configuration' | 'network' | 'notifications' | 'storage'>;

interface PollOptions {
  timeoutSeconds: number;
  signal?: AbortSignal;
  onAlert?: (payload: AlertPayload) => void;
}

/** Receives alerts from Lotline's own server, with no push vendor in between. */
export class PollingPushService implements PushService {
  private readonly dependencies: Dependencies;
  private readonly presenter: ReturnType<typeof createAlertPresenter>;
  private readonly tokenListeners = new Set<(token: string) => void>();

  constructor(dependencies: Dependencies) {
    this.dependencies = dependencies;
    this.presenter = createAlertPresenter(dependencies);
  }

  getPermission() {
    return this.dependencies.notifications.getPermission();
  }

  requestPermission() {
    return this.dependencies.notifications.requestPermission();
  }

  async getToken() {
    return (await this.dependencies.storage.getItem(TOKEN_STORAGE_KEY)) ?? this.issueToken();
  }

  onTokenChange(listener: (token: string) => void): Unsubscribe {
    this.tokenListeners.add(listener);
    return () => this.tokenListeners.delete(listener);
  }

  onOpen(listener: (payload: AlertPayload) => void): Unsubscribe {
    return this.dependencies.notifications.onPress(withValidPayload(listener));
  }

  listen(deviceId: string, onAlert: (payload: AlertPayload) => void): Unsubscribe {
    const controller = new AbortController();
    const { signal } = controller;
    let timer: ReturnType<typeof setTimeout> | undefined;

    const runPoll = async (failureCount: number) => {
      const options = { timeoutSeconds: LONG_POLL_SECONDS, signal, onAlert };
      const nextFailureCount = (await this.poll(deviceId, options)) ? 0 : failureCount + 1;
      if (!signal.aborted) {
        timer = setTimeout(() => runPoll(nextFailureCount), getPollDelayMs(nextFailureCount));
      }
    };
    // The first poll is delayed too, so that a caller that restarts it cannot flood the server.
    timer = setTimeout(() => runPoll(0), getPollDelayMs(0));

    return () => {
      controller.abort();
      clearTimeout(timer);
    };
  }

  async checkPending(deviceId: string) {
    await this.poll(deviceId, { timeoutSeconds: 0 });
  }

  /** Resolves to whether the poll succeeded. After a failure, the server repeats its alerts. */
  private async poll(deviceId: string, { timeoutSeconds, signal, onAlert }: PollOptions) {
    const client = createAlertClient(this.dependencies, deviceId);
    try {
      const alerts = await client.listAlerts(timeoutSeconds, signal);
      for (const alert of alerts) {
        const payload = parsePayload(alert.data);
        if (payload && (await this.presenter.displayOnce(alert))) {
          onAlert?.(payload);
        }
      }
      if (alerts.length > 0) {
        await client.acknowledgeAlerts({ ids: alerts.map(({ id }) => id) });
      }
      return true;
    } catch (error) {
      // The server has dropped the token with the device. A new one makes the app register again.
      if (error instanceof UnregisteredDeviceError) {
        await this.issueToken();
      }
      return false;
    }
  }

  private async issueToken() {
    const token = createUuid();
    await this.dependencies.storage.setItem(TOKEN_STORAGE_KEY, token);
    this.tokenListeners.forEach((listener) => listener(token));
    return token;
  }
}

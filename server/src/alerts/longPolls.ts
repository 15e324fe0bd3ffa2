import type { AppDependencies } from '../dependencies.ts';
import { ApiError } from '../http/errors.ts';
import { listPendingMessages } from './messages.ts';
import type { PushMessage } from './PushSender.ts';

/** Per process. A held poll takes about 40 kB. */
const MAX_POLL_COUNT = 20_000;

interface Poll {
  deviceId: string;
  timeoutMs: number;
  timer?: NodeJS.Timeout;
  resolve(messages: PushMessage[]): void;
  reject(error: unknown): void;
}

/**
 * Holds requests until their device has a message. One query at a time checks all the polls that
 * are new or may have been woken, so neither an alert nor the reconnections after it can exhaust
 * the connection pool.
 */
export function createLongPolls(
  { clock, database, events, lifecycle }: AppDependencies,
  maxPollCount = MAX_POLL_COUNT,
) {
  const polls = new Set<Poll>();
  const uncheckedPolls = new Set<Poll>();
  const shutdownSignal = lifecycle.shutdown.signal;
  let isChecking = false;

  events.subscribe('alertsQueued', () => requestCheck(polls));
  shutdownSignal.addEventListener('abort', () => polls.forEach((poll) => poll.resolve([])));

  function requestCheck(requestedPolls: Iterable<Poll>): void {
    for (const poll of requestedPolls) uncheckedPolls.add(poll);
    if (!isChecking) void runChecks();
  }

  async function runChecks(): Promise<void> {
    isChecking = true;
    while (uncheckedPolls.size > 0) {
      const batch = [...uncheckedPolls];
      uncheckedPolls.clear();
      await checkPolls(batch).catch((error) => batch.forEach((poll) => poll.reject(error)));
    }
    isChecking = false;
  }

  async function checkPolls(batch: Poll[]): Promise<void> {
    const deviceIds = batch.map((poll) => poll.deviceId);
    const messagesByDeviceId = await listPendingMessages(database, deviceIds, clock.now());
    for (const poll of batch.filter((candidate) => polls.has(candidate))) {
      const messages = messagesByDeviceId.get(poll.deviceId);
      if (messages) {
        poll.resolve(messages);
      } else {
        // The timeout starts after the first check, so even a timeout of 0 sees queued messages.
        poll.timer ??= setTimeout(() => poll.resolve([]), poll.timeoutMs);
      }
    }
  }

  /** Resolves with no messages on timeout, on shutdown, and when `requestSignal` aborts. */
  function waitForMessages(
    deviceId: string,
    timeoutMs: number,
    requestSignal: AbortSignal,
  ): Promise<PushMessage[]> {
    if (shutdownSignal.aborted || requestSignal.aborted) return Promise.resolve([]);
    if (polls.size >= maxPollCount) {
      throw new ApiError(503, 'tooManyPolls', `The server already holds ${maxPollCount} polls.`);
    }
    let poll: Poll;
    return new Promise<PushMessage[]>((resolve, reject) => {
      poll = { deviceId, timeoutMs, resolve, reject };
      polls.add(poll);
      requestSignal.addEventListener('abort', () => resolve([]));
      requestCheck([poll]);
    }).finally(() => {
      clearTimeout(poll.timer);
      polls.delete(poll);
      uncheckedPolls.delete(poll);
    });
  }

  return { waitForMessages };
}

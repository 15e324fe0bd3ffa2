import type { AlertMessage } from '../../api/generated';
import type { Services } from '../../services/services';

const STORAGE_KEY = 'push/displayedAlertIds';
/** Twice the number of alerts that one response can hold. */
const MAX_STORED_ID_COUNT = 200;

/** The server repeats an alert until it is acknowledged. The presenter displays it only once. */
export function createAlertPresenter({
  notifications,
  storage,
}: Pick<Services, 'notifications' | 'storage'>) {
  let previousCall: Promise<unknown> = Promise.resolve();

  async function displayIfNew(alert: AlertMessage): Promise<boolean> {
    const displayedIds = (await storage.getItem(STORAGE_KEY))?.split('\n') ?? [];
    if (displayedIds.includes(alert.id)) {
      return false;
    }
    // If the app is killed between these steps, the repeat replaces the notification with its id.
    await notifications.display(alert);
    const storedIds = [...displayedIds, alert.id].slice(-MAX_STORED_ID_COUNT);
    await storage.setItem(STORAGE_KEY, storedIds.join('\n'));
    return true;
  }

  return {
    /**
     * Resolves to whether `alert` was new. Calls run in sequence, because a background check can
     * overlap the foreground poll.
     */
    displayOnce(alert: AlertMessage): Promise<boolean> {
      const call = previousCall.then(() => displayIfNew(alert));
      previousCall = call.catch(() => undefined);
      return call;
    },
  };
}

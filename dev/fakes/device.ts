import type { BackgroundTaskService } from '../../src/services/backgroundTask';
import type { Clock, KeyValueStorage } from '../../src/services/device';

export interface FakeClock extends Clock {
  /** The clock keeps running from `timeMs`. */
  setTime(timeMs: number): void;
}

export function createFakeClock(startTimeMs: number): FakeClock {
  let offsetMs = startTimeMs - Date.now();
  return {
    now: () => Date.now() + offsetMs,
    setTime(timeMs) {
      offsetMs = timeMs - Date.now();
    },
  };
}

export function createMemoryStorage(): KeyValueStorage {
  const items = new Map<string, string>();
  return {
    getItem: async (key) => items.get(key) ?? null,
    async setItem(key, value) {
      items.set(key, value);
    },
    async removeItem(key) {
      items.delete(key);
    },
  };
}

export function createFakeBackgroundTask(): BackgroundTaskService & { isEnabled: boolean } {
  const backgroundTask = {
    isEnabled: false,
    async setEnabled(isEnabled: boolean) {
      backgroundTask.isEnabled = isEnabled;
    },
  };
  return backgroundTask;
}

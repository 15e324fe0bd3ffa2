import BackgroundFetch from 'react-native-background-fetch';

import type { BackgroundTaskService } from '../backgroundTask';

/** The shortest interval that either operating system allows. */
const FETCH_INTERVAL_MINUTES = 15;

export interface NativeBackgroundTaskService extends BackgroundTaskService {
  /** Call from the entry point: Android runs `task` without mounting the app. */
  register(task: () => Promise<void>): void;
}

export function createBackgroundTaskService(): NativeBackgroundTaskService {
  let registeredTask: (() => Promise<void>) | undefined;

  // The operating system throttles an app that does not finish its tasks.
  async function runTask(taskId: string) {
    try {
      await registeredTask?.();
    } catch (error) {
      console.warn(`Background task ${taskId} failed.`, error);
    } finally {
      BackgroundFetch.finish(taskId);
    }
  }

  return {
    register(task) {
      registeredTask = task;
      BackgroundFetch.registerHeadlessTask(async ({ taskId, timeout: hasTimedOut }) => {
        if (hasTimedOut) {
          BackgroundFetch.finish(taskId);
        } else {
          await runTask(taskId);
        }
      });
    },

    async setEnabled(isEnabled) {
      if (!isEnabled) {
        await BackgroundFetch.stop();
        return;
      }
      // `configure` rejects when Background App Refresh is off. Foreground delivery still works.
      if ((await BackgroundFetch.status()) !== BackgroundFetch.STATUS_AVAILABLE) {
        return;
      }
      await BackgroundFetch.configure(
        {
          minimumFetchInterval: FETCH_INTERVAL_MINUTES,
          requiredNetworkType: BackgroundFetch.NETWORK_TYPE_ANY,
          enableHeadless: true,
          startOnBoot: true,
          stopOnTerminate: false,
        },
        runTask,
        (taskId) => BackgroundFetch.finish(taskId),
      );
    },
  };
}

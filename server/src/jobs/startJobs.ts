import { setTimeout } from 'node:timers/promises';

import { DrizzleQueryError } from 'drizzle-orm';
import { Logger, parseCronItems, run, type Runner, type Task } from 'graphile-worker';

import type { AppDependencies } from '../dependencies.ts';
import { enqueueJob } from './queue.ts';
import { TASKS } from './tasks.ts';

const CONCURRENCY = 3;
const POLL_INTERVAL_MS = 1000;
const RESTART_DELAY_MS = 1000;

export interface RunningJobs {
  /** Waits for the jobs in progress. */
  stop(): Promise<void>;
}

function createTaskList(dependencies: AppDependencies): Record<string, Task> {
  const entries = Object.entries(TASKS).map(([taskName, task]) => [
    taskName,
    async () => {
      try {
        await task.run(dependencies);
      } catch (error) {
        dependencies.logger.error({ err: error, taskName }, 'Job failed');
        // The worker stores and logs the message, and a query error's holds its push tokens.
        throw error instanceof DrizzleQueryError ? error.cause : error;
      }
    },
  ]);
  return Object.fromEntries(entries);
}

async function startRunner(dependencies: AppDependencies): Promise<Runner> {
  const { database, logger } = dependencies;
  // These pick up whatever a previous process left unfinished.
  await enqueueJob(database, 'sendDueAlerts');
  await enqueueJob(database, 'checkForecasts');
  return run({
    pgPool: database.$client,
    concurrency: CONCURRENCY,
    pollInterval: POLL_INTERVAL_MS,
    noHandleSignals: true,
    taskList: createTaskList(dependencies),
    parsedCronItems: parseCronItems(
      // With a jobKey, each run replaces a failing predecessor, so retries do not accumulate.
      Object.entries(TASKS).map(([task, { schedule }]) => ({
        task,
        match: schedule,
        options: { jobKey: task },
      })),
    ),
    logger: new Logger(() => (level, message) => {
      logger[['error', 'warning'].includes(level) ? 'warn' : 'debug'](message);
    }),
    // Only batched results are retried. Otherwise a lost connection is an unhandled rejection.
    preset: { worker: { completeJobBatchDelay: 0, failJobBatchDelay: 0 } },
  });
}

/** Runs the job queue and the schedules until `stop`. */
export function startJobs(dependencies: AppDependencies): RunningJobs {
  const stopController = new AbortController();
  const { signal } = stopController;

  async function runUntilExit(): Promise<void> {
    const runner = await startRunner(dependencies);
    const stopRunner = () => runner.stop().catch(logRunnerError);
    signal.addEventListener('abort', stopRunner);
    try {
      await (signal.aborted ? stopRunner() : runner.promise);
    } finally {
      signal.removeEventListener('abort', stopRunner);
    }
  }

  function logRunnerError(error: unknown): void {
    dependencies.logger.error({ err: error }, 'Job runner failed');
  }

  // A runner exits by itself when it cannot record a job's result during a long database outage.
  async function superviseRunner(): Promise<void> {
    while (!signal.aborted) {
      await runUntilExit().catch(logRunnerError);
      if (!signal.aborted) await setTimeout(RESTART_DELAY_MS);
    }
  }

  const supervision = superviseRunner();
  return {
    stop() {
      stopController.abort();
      return supervision;
    },
  };
}

import { checkForecastsOnSchedule } from '../air/checkForecasts.ts';
import { pruneDevices } from '../alerts/devices.ts';
import { pruneAlertMessages } from '../alerts/messages.ts';
import { sendDueAlerts } from '../alerts/outbox.ts';
import type { AppDependencies } from '../dependencies.ts';
import { pruneFeedbackReceipts } from '../feedback/intake.ts';
import { pruneStaffSessions } from '../staff/members.ts';
import { pruneJobs, type TaskName } from './queue.ts';

interface Task {
  /** A cron expression, in UTC. */
  schedule: string;
  run(dependencies: AppDependencies): Promise<void>;
}

async function pruneRecords({ clock, database }: AppDependencies): Promise<void> {
  await pruneAlertMessages(database, clock.now());
  await pruneDevices(database, clock.now());
  await pruneFeedbackReceipts(database, clock.now());
  await pruneStaffSessions(database);
  await pruneJobs(database);
}

/**
 * No task has a payload: each finds its work in the database, and is safe to repeat. The job of a
 * crashed worker stays locked for 4 hours, but the task's next run does that job's work.
 */
export const TASKS: Record<TaskName, Task> = {
  sendDueAlerts: { schedule: '* * * * *', run: sendDueAlerts },
  checkForecasts: { schedule: '*/30 * * * *', run: checkForecastsOnSchedule },
  pruneRecords: { schedule: '15 8 * * *', run: pruneRecords },
};

import { sql } from 'drizzle-orm';

import type { Queryable } from '../db/database.ts';

// graphile-worker stamps jobs with PostgreSQL's clock, so these queries use durations from now().

export type TaskName = 'checkForecasts' | 'pruneRecords' | 'sendDueAlerts';

/** In a transaction, the job exists only if the transaction commits. */
export async function enqueueJob(
  database: Queryable,
  taskName: TaskName,
  { delayMs = 0 } = {},
): Promise<void> {
  await database.execute(sql`
    select graphile_worker.add_job(
      ${taskName},
      run_at => clock_timestamp() + make_interval(secs => ${delayMs / 1000})
    )
  `);
}

export type FailedJob = { taskName: TaskName; attemptCount: number };

/** Returns the tasks that have a job whose latest attempt, within the past day, failed. */
export async function listFailedJobs(database: Queryable): Promise<FailedJob[]> {
  const { rows } = await database.execute<FailedJob>(sql`
    select task_identifier as "taskName", max(attempts) as "attemptCount"
    from graphile_worker.jobs
    where last_error is not null and run_at > now() - interval '1 day'
    group by task_identifier
    order by task_identifier
  `);
  return rows;
}

/** Deletes the jobs that will not run again. Every task is repeated by the schedule. */
export async function pruneJobs(database: Queryable): Promise<void> {
  await database.execute(sql`
    select graphile_worker.complete_jobs(array(
      select id from graphile_worker.jobs
      where attempts >= max_attempts and run_at < now() - interval '1 day'
    ))
  `);
}

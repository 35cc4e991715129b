import { sql } from 'kysely';

const MAX_LOCK_MINUTES = 10;

/** graphile-worker itself keeps the jobs of a killed server locked for four hours. */
export const abandonedJobSweepJob = {
  name: 'unlock_abandoned_jobs',
  schedule: '* * * * *',
  run: ({ db }) =>
    sql`
      select graphile_worker.force_unlock_workers(array_agg(locked_by))
      from graphile_worker.jobs
      where locked_at < now() - ${MAX_LOCK_MINUTES} * interval '1 minute'
    `.execute(db),
};

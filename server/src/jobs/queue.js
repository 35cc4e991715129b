import { sql } from 'kysely';

/**
 * Queues `job`, a definition `{ name, run(context, payload) }`. Inside a
 * transaction it rolls back with it. A pending job with the same `key` is
 * replaced. A job that throws is retried with backoff, 25 times in all.
 */
export const queueJob = (
  { db },
  job,
  payload,
  { delayMs = 0, key = null } = {},
) =>
  sql`
    select graphile_worker.add_job(
      ${job.name},
      ${JSON.stringify(payload)}::json,
      run_at => now() + ${delayMs} * interval '1 millisecond',
      job_key => ${key}
    )
  `.execute(db);

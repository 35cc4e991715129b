import { Logger, parseCronItems, run } from 'graphile-worker';

const JOB_CONCURRENCY = 3;
const PINO_LEVELS = { error: 'error', warning: 'warn' };

export const createJobLogger = log =>
  new Logger(
    () => (level, message) => log[PINO_LEVELS[level] ?? 'debug'](message),
  );

export const buildRunnerOptions = (context, jobs) => ({
  pgPool: context.pool,
  logger: createJobLogger(context.log),
  noHandleSignals: true,
  taskList: Object.fromEntries(
    jobs.map(job => [
      job.name,
      async payload => {
        await job.run(context, payload);
      },
    ]),
  ),
});

/**
 * Runs queued `jobs`, and queues those with a `schedule` (a UTC cron pattern)
 * once per period across all servers.
 */
export const startJobRunner = (context, jobs) =>
  run({
    ...buildRunnerOptions(context, jobs),
    concurrency: JOB_CONCURRENCY,
    parsedCronItems: parseCronItems(
      jobs
        .filter(job => job.schedule)
        .map(job => ({ task: job.name, match: job.schedule })),
    ),
  });

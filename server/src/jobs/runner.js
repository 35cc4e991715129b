import { setTimeout } from 'node:timers/promises';
import { Logger, parseCronItems, run } from 'graphile-worker';

const JOB_CONCURRENCY = 3;
const RESTART_DELAY_MS = 1000;
const PINO_LEVELS = { error: 'error', warning: 'warn' };

export const createJobLogger = log =>
  new Logger(
    () => (level, message) => log[PINO_LEVELS[level] ?? 'debug'](message),
  );

export const buildRunnerOptions = (context, jobs) => ({
  pgPool: context.pool,
  logger: createJobLogger(context.log),
  noHandleSignals: true,
  // Without batching, graphile-worker neither awaits nor catches the statement that stores a result.
  preset: { worker: { completeJobBatchDelay: 0, failJobBatchDelay: 0 } },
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
 * once per period across all servers. graphile-worker exits when it cannot
 * store a job's result, so it is restarted until `stop()` is called.
 */
export const startJobRunner = (context, jobs) => {
  const parsedCronItems = parseCronItems(
    jobs
      .filter(job => job.schedule)
      .map(job => ({ task: job.name, match: job.schedule })),
  );
  let isStopping = false;
  let activeRunner;

  const runUntilExit = async () => {
    const runner = await run({
      ...buildRunnerOptions(context, jobs),
      concurrency: JOB_CONCURRENCY,
      parsedCronItems,
    });
    activeRunner = runner;
    runner.events.once('stop', () => {
      activeRunner = undefined;
    });
    await (isStopping ? runner.stop() : runner.promise);
  };

  const runUntilStopped = async () => {
    while (!isStopping) {
      await runUntilExit().catch(err =>
        context.log.error({ err }, 'Job runner failed'),
      );
      if (!isStopping) {
        await setTimeout(RESTART_DELAY_MS);
      }
    }
  };
  const completion = runUntilStopped();

  return {
    async stop() {
      isStopping = true;
      await activeRunner?.stop();
      await completion;
    },
  };
};

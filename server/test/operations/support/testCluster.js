import path from 'node:path';
import { sql } from 'kysely';
import { createInbox } from '../../../../dev/server/createInbox.js';
import { startSmtpServer } from '../../../../dev/server/startSmtpServer.js';
import { abandonedJobSweepJob } from '../../../src/jobs/abandonedJobs.js';
import { queueJob } from '../../../src/jobs/queue.js';
import { startTestServer } from '../../support/testServer.js';
import { startBucket, startRedis } from './clusterBackends.js';
import { startFaultProxy } from './faultProxy.js';
import { startServerProcess, SYSTEM_CLOCK } from './serverProcess.js';

const ENTRY_PATH = path.join(import.meta.dirname, 'clusterEntry.js');

/**
 * Starts two server processes that reach PostgreSQL, Redis, SMTP and a bucket
 * through fault proxies. `context` is for factories and bypasses the proxies.
 */
export const startTestCluster = async extraSettings => {
  const inbox = createInbox();
  // First and in turn, so that nothing else takes the ports chosen for them.
  const bucket = await startBucket();
  const redis = await startRedis();
  const smtp = await startSmtpServer(inbox);
  const factoryServer = await startTestServer({ clock: SYSTEM_CLOCK });
  const { context } = factoryServer;
  const proxies = {
    database: await startFaultProxy(context.config.DATABASE_URL),
    smtp: await startFaultProxy(smtp.url),
    bucket: await startFaultProxy(bucket.url),
    /** One for each server. */
    redis: [await startFaultProxy(redis.url), await startFaultProxy(redis.url)],
  };

  const buildSettings = index => ({
    DATABASE_URL: proxies.database.url,
    SMTP_URL: proxies.smtp.url,
    REDIS_URL: proxies.redis[index].url,
    S3_ENDPOINT: proxies.bucket.url,
    PHOTO_DIR: '',
    ...bucket.settings,
    ...extraSettings,
  });
  const servers = [];
  const startServer = async index => {
    servers[index] = await startServerProcess(buildSettings(index), ENTRY_PATH);
  };
  await Promise.all([0, 1].map(startServer));

  return {
    context,
    servers,
    proxies,
    inbox,
    bucket,
    buildSettings,
    startServer,

    /** Has the effect on the job queue of `interval`, such as '11 minutes', passing. */
    async advanceJobQueue(interval) {
      await sql`
        update graphile_worker._private_jobs
        set run_at = run_at - ${interval}::interval, locked_at = locked_at - ${interval}::interval
      `.execute(context.db);
      await queueJob(context, abandonedJobSweepJob, {});
    },

    async close() {
      await Promise.all(servers.map(server => server.stop()));
      const parts = [
        ...Object.values(proxies).flat(),
        factoryServer,
        smtp,
        redis,
        bucket,
      ];
      await Promise.all(parts.map(part => part.close()));
    },
  };
};

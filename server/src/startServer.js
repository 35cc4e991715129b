import { buildServer } from './buildServer.js';
import { connectDatabase } from './database/connection.js';
import { migrateDatabase } from './database/migrate.js';
import { jobDefinitions } from './features/registry.js';
import { startJobRunner } from './jobs/runner.js';

// Holds the connections of phones that all reconnect after a restart.
const LISTEN_BACKLOG = 8192;
const PROBE_FILE_KEY = '00-write-check';

// A migration may take longer than DATABASE_TIMEOUT_SECONDS.
const migrateWithoutTimeout = async ({ config: { DATABASE_URL }, log }) => {
  const { db, pool } = connectDatabase({ DATABASE_URL }, log);
  await migrateDatabase({ db, pool, log }).finally(() => pool.end());
};

const checkPhotoStore = async ({ config, photoStore }) => {
  try {
    await photoStore.writeFile(PROBE_FILE_KEY, Buffer.from('ok'));
    await photoStore.deleteFile(PROBE_FILE_KEY);
  } catch (cause) {
    const setting = config.S3_BUCKET ? 'S3_BUCKET at S3_ENDPOINT' : 'PHOTO_DIR';
    throw new Error(`Cannot write to ${setting}: ${cause.message}`, { cause });
  }
};

/** Closes the connections that `createServices` opened. */
export const closeServices = async services => {
  services.mailer.close?.();
  await services.closeCluster?.();
  await services.pool.end();
};

/**
 * Migrates the database, starts the job runner and listens. `extendApp` may
 * register more routes before the server listens.
 */
export const startServer = async (services, { extendApp } = {}) => {
  await services.connectCluster?.();
  await migrateWithoutTimeout(services);
  await checkPhotoStore(services);
  const app = await buildServer(services);
  await extendApp?.(app);
  const { context } = app;
  const jobRunner = startJobRunner(context, jobDefinitions);
  const url = await app.listen({
    host: context.config.HOST,
    port: context.config.PORT,
    backlog: LISTEN_BACKLOG,
  });

  const close = async () => {
    await app.close();
    await jobRunner.stop();
    await closeServices(services);
  };
  return { app, context, url, close };
};

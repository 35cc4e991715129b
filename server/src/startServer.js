import { buildServer } from './buildServer.js';
import { migrateDatabase } from './database/migrate.js';
import { jobDefinitions } from './features/registry.js';
import { startJobRunner } from './jobs/runner.js';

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
  await migrateDatabase(services);
  const app = await buildServer(services);
  await extendApp?.(app);
  const { context } = app;
  const jobRunner = await startJobRunner(context, jobDefinitions);
  const url = await app.listen({
    host: context.config.HOST,
    port: context.config.PORT,
  });

  const close = async () => {
    await app.close();
    await jobRunner.stop();
    await closeServices(services);
  };
  return { app, context, url, close };
};

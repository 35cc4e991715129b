import fs from 'node:fs/promises';
import path from 'node:path';
import { runMigrations } from 'graphile-worker';
import { FileMigrationProvider, Migrator } from 'kysely';
import { createJobLogger } from '../jobs/runner.js';

const MIGRATIONS_DIRECTORY = path.join(import.meta.dirname, '../../migrations');

/** Applies pending migrations. Servers that start together take turns. */
export const migrateDatabase = async (
  { db, pool, log },
  migrationFolder = MIGRATIONS_DIRECTORY,
) => {
  const lockClient = await pool.connect().catch(cause => {
    throw new Error(
      `Cannot connect to DATABASE_URL: ${cause.message || cause.code}`,
      { cause },
    );
  });
  try {
    await lockClient.query("select pg_advisory_lock(hashtext('migrations'))");
    await runMigrations({ pgPool: pool, logger: createJobLogger(log) });
    const provider = new FileMigrationProvider({ fs, path, migrationFolder });
    const { error } = await new Migrator({ db, provider }).migrateToLatest();
    if (error) {
      throw error;
    }
  } finally {
    // Destroying the connection releases the lock.
    lockClient.release(true);
  }
};

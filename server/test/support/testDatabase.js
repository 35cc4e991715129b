/**
 * Leases migrated, empty databases to test processes. Loading the cities takes
 * seconds, so databases are copied from a template and reused between runs.
 */
import { createHash } from 'node:crypto';
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import { HOUR_MS } from '@amikina/rules/durations';
import pg from 'pg';
import { connectDatabase } from '../../src/database/connection.js';
import { migrateDatabase } from '../../src/database/migrate.js';
import { createLog } from '../../src/log.js';

const NAME_PREFIX = 'amikina_test_';
const SERVER_DIRECTORY = path.join(import.meta.dirname, '../..');

/** Returns the URL of `databaseName` on the server in TEST_DATABASE_URL, or the local one. */
export const getDatabaseUrl = databaseName => {
  const url = new URL(
    process.env.TEST_DATABASE_URL ??
      `postgres://${os.userInfo().username}@127.0.0.1:5432/postgres`,
  );
  url.pathname = databaseName ?? url.pathname;
  return url.href;
};

const connectClient = async url => {
  const client = new pg.Client(url);
  await client.connect();
  return client;
};

const hashSchemaSources = () => {
  const migrationFiles = fs
    .readdirSync(path.join(SERVER_DIRECTORY, 'migrations'))
    .map(name => `migrations/${name}`);
  const hash = createHash('sha256');
  for (const file of [
    ...migrationFiles,
    'src/features/cities/importCities.js',
    'src/features/cities/foldName.js',
  ]) {
    hash
      .update(file)
      .update(fs.readFileSync(path.join(SERVER_DIRECTORY, file)));
  }
  return hash.digest('hex').slice(0, 10);
};

export const hasDatabase = async (admin, name) =>
  (await admin.query('select from pg_database where datname = $1', [name]))
    .rowCount > 0;

const createDatabase = async (admin, name, templateName = 'template0') => {
  await admin.query(`create database ${name} template ${templateName}`);
  await admin.query(`comment on database ${name} is '${Date.now()}'`);
  await admin.query(`alter database ${name} set synchronous_commit = off`);
};

const dropOutdatedDatabases = async admin => {
  const { rows } = await admin.query(
    `select datname from pg_database
     where starts_with(datname, $1) and shobj_description(oid, 'pg_database') < $2`,
    [NAME_PREFIX, String(Date.now() - HOUR_MS)],
  );
  for (const { datname } of rows) {
    // PostgreSQL refuses to drop a database that another checkout is using.
    await admin.query(`drop database ${datname}`).catch(() => {});
  }
};

const createTemplate = async (admin, templateName) => {
  const draftName = `${templateName}_draft`;
  await admin.query(`drop database if exists ${draftName}`);
  await createDatabase(admin, draftName);
  const log = createLog('error');
  const { db, pool } = connectDatabase(
    { DATABASE_URL: getDatabaseUrl(draftName) },
    log,
  );
  try {
    await migrateDatabase({ db, pool, log });
    await pool.query('vacuum cities, city_names');
  } finally {
    await pool.end();
  }
  await admin.query(`alter database ${draftName} rename to ${templateName}`);
};

/** Returns the name of the migrated template database, creating it on first use. */
export const ensureTemplate = async admin => {
  const templateName = NAME_PREFIX + hashSchemaSources();
  await admin.query('select pg_advisory_lock(hashtext($1))', [templateName]);
  if (!(await hasDatabase(admin, templateName))) {
    await dropOutdatedDatabases(admin);
    await createTemplate(admin, templateName);
  }
  await admin.query('select pg_advisory_unlock(hashtext($1))', [templateName]);
  return templateName;
};

/** Deletes all rows except the cities and the migration records. `client` is a pg client or pool. */
export const clearDatabase = async client => {
  const { rows } = await client.query(
    `select format('%I.%I', schemaname, tablename) as name from pg_tables
     where (schemaname = 'public' and tablename !~ '^(cities|city_names|kysely_.*)$')
        or (schemaname = 'graphile_worker' and tablename = '_private_jobs')`,
  );
  await client.query(`truncate ${rows.map(row => row.name).join()}`);
};

const lockFreeDatabaseName = async (admin, templateName) => {
  for (let index = 0; ; index += 1) {
    const name = `${templateName}_${index}`;
    const { rows } = await admin.query(
      'select pg_try_advisory_lock(hashtext($1)) as locked',
      [name],
    );
    if (rows[0].locked) {
      return name;
    }
  }
};

/** Returns `{ url, release }` for an empty database that no other process uses. */
export const leaseDatabase = async () => {
  const admin = await connectClient(getDatabaseUrl());
  try {
    const templateName = await ensureTemplate(admin);
    const name = await lockFreeDatabaseName(admin, templateName);
    const url = getDatabaseUrl(name);
    if (await hasDatabase(admin, name)) {
      const client = await connectClient(url);
      await clearDatabase(client).finally(() => client.end());
    } else {
      await createDatabase(admin, name, templateName);
    }
    return { url, release: () => admin.end() };
  } catch (error) {
    await admin.end();
    throw error;
  }
};

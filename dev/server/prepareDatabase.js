import os from 'node:os';
import pg from 'pg';

const LOCAL_DATABASE_NAME = 'amikina_dev';

const getLocalUrl = databaseName =>
  `postgres://${encodeURIComponent(os.userInfo().username)}@127.0.0.1:5432/${databaseName}`;

async function runStatement(url, text, values) {
  const client = new pg.Client({
    connectionString: url,
    connectionTimeoutMillis: 5000,
  });
  await client.connect();
  return client.query(text, values).finally(() => client.end());
}

async function createLocalDatabase(shouldReset) {
  const adminUrl = getLocalUrl('postgres');
  if (shouldReset) {
    await runStatement(
      adminUrl,
      `drop database if exists ${LOCAL_DATABASE_NAME}`,
    );
  }
  const { rowCount } = await runStatement(
    adminUrl,
    'select from pg_database where datname = $1',
    [LOCAL_DATABASE_NAME],
  );
  if (rowCount === 0) {
    await runStatement(
      adminUrl,
      `create database ${LOCAL_DATABASE_NAME} template template0 encoding 'UTF8'`,
    );
  }
  return getLocalUrl(LOCAL_DATABASE_NAME);
}

/**
 * Returns `databaseUrl` once it answers, or else the URL of the local database,
 * which is created if missing. `shouldReset` drops only the local database.
 */
export async function prepareDatabase({ databaseUrl, shouldReset }) {
  if (databaseUrl && shouldReset) {
    throw new Error(
      `--reset drops only ${LOCAL_DATABASE_NAME}. Unset DATABASE_URL to use it.`,
    );
  }
  try {
    const url = databaseUrl || (await createLocalDatabase(shouldReset));
    await runStatement(url, 'select 1');
    return url;
  } catch (cause) {
    throw new Error(
      `Cannot use PostgreSQL at ${databaseUrl ? 'DATABASE_URL' : '127.0.0.1:5432'}: ${cause.message || cause.code}\n` +
        'Start PostgreSQL, or set DATABASE_URL=postgres://user:password@host:5432/database to an empty database.',
      { cause },
    );
  }
}

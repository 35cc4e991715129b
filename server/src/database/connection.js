import { CamelCasePlugin, Kysely, PostgresDialect } from 'kysely';
import pg from 'pg';
import { findStatementName } from './preparedQuery.js';

const CONNECTION_TIMEOUT_MS = 10_000;
const IDLE_TIMEOUT_MS = 300_000;

// Kysely sends unnamed statements, which PostgreSQL plans on every call.
class PreparingClient extends pg.Client {
  query(text, ...rest) {
    const name = findStatementName(text);
    return super.query(name ? { name, text } : text, ...rest);
  }
}

const createTypeParsers = () => {
  const parsers = new pg.TypeOverrides();
  parsers.setTypeParser(pg.types.builtins.DATE, text => text);
  parsers.setTypeParser(pg.types.builtins.INT8, Number);
  return parsers;
};

/** Returns `{ db, pool }`. A date is read as YYYY-MM-DD and a bigint as a number. */
export const connectDatabase = (config, log) => {
  const pool = new pg.Pool({
    Client: PreparingClient,
    connectionString: config.DATABASE_URL,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    idleTimeoutMillis: IDLE_TIMEOUT_MS,
    keepAlive: true,
    max: config.DATABASE_POOL_SIZE,
    // JIT compilation takes longer than any query here.
    options: '-c jit=off -c timezone=UTC',
    types: createTypeParsers(),
  });

  // An 'error' event without a listener ends the process.
  const logConnectionError = err =>
    log.warn({ err }, 'Database connection lost');
  pool.on('error', logConnectionError);
  pool.on('connect', client => client.on('error', logConnectionError));

  const db = new Kysely({
    dialect: new PostgresDialect({ pool }),
    plugins: [new CamelCasePlugin()],
  });
  return { db, pool };
};

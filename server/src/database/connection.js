import { SECOND_MS } from '@amikina/rules/durations';
import { CamelCasePlugin, Kysely, PostgresDialect } from 'kysely';
import pg from 'pg';
import { findStatementName } from './preparedQuery.js';

const CONNECTION_TIMEOUT_MS = 10_000;
const IDLE_TIMEOUT_MS = 300_000;
const KEEP_ALIVE_DELAY_MS = 15_000;

class PoolClient extends pg.Client {
  query(text, ...rest) {
    // Kysely sends unnamed statements, which PostgreSQL plans on every call.
    const name = findStatementName(text);
    const result = super.query(name ? { name, text } : text, ...rest);
    // After a timeout pg would reuse the connection, with its transaction still open.
    result?.catch(error => {
      if (!(error instanceof pg.DatabaseError)) {
        this.end();
      }
    });
    return result;
  }
}

const createTypeParsers = () => {
  const parsers = new pg.TypeOverrides();
  parsers.setTypeParser(pg.types.builtins.DATE, text => text);
  parsers.setTypeParser(pg.types.builtins.INT8, Number);
  return parsers;
};

/**
 * Returns `{ db, pool }`. A date is read as YYYY-MM-DD and a bigint as a number.
 * Without DATABASE_TIMEOUT_SECONDS, statements have no time limit.
 */
export const connectDatabase = (config, log) => {
  const timeoutMs = (config.DATABASE_TIMEOUT_SECONDS ?? 0) * SECOND_MS;
  const pool = new pg.Pool({
    Client: PoolClient,
    connectionString: config.DATABASE_URL,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    idleTimeoutMillis: IDLE_TIMEOUT_MS,
    keepAlive: true,
    keepAliveInitialDelayMillis: KEEP_ALIVE_DELAY_MS,
    query_timeout: timeoutMs,
    // With these two, PostgreSQL releases the locks of a server that it cannot reach.
    statement_timeout: timeoutMs,
    idle_in_transaction_session_timeout: timeoutMs,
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

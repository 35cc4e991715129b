import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { sql } from 'kysely';
import { connectDatabase } from '../../src/database/connection.js';
import { createLog } from '../../src/log.js';
import { getDatabaseUrl } from '../support/testDatabase.js';
import { startFaultProxy } from './support/faultProxy.js';
import { waitUntil } from './support/waitUntil.js';

const proxy = await startFaultProxy(getDatabaseUrl());
const { db, pool } = connectDatabase(
  {
    DATABASE_URL: proxy.url,
    DATABASE_POOL_SIZE: 1,
    DATABASE_TIMEOUT_SECONDS: 2,
  },
  createLog('silent'),
);
after(() => pool.end().then(proxy.close));

const tryLock = async executor => {
  const { rows } =
    await sql`select pg_try_advisory_xact_lock(1, ${process.pid}) as locked`.execute(
      executor,
    );
  return rows[0].locked;
};

test('a transaction whose connection stalls gives up the connection and its locks', async () => {
  const stalledTransaction = db.transaction().execute(async transaction => {
    await tryLock(transaction);
    proxy.stallConnections();
    await tryLock(transaction);
  });
  await assert.rejects(stalledTransaction);
  assert.equal(pool.totalCount, 0);

  proxy.restoreService();
  await waitUntil('the lock is free', () => tryLock(db));
});

test('the query after a stalled one gets a new connection', async () => {
  await tryLock(db);
  proxy.stallConnections();
  await assert.rejects(tryLock(db), /timeout/);

  proxy.restoreService();
  assert.equal(await tryLock(db), true);
});

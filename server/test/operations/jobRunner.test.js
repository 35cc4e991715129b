/** An unhandled rejection fails this file, as it would end the server. */
import assert from 'node:assert/strict';
import { EventEmitter, once } from 'node:events';
import { after, beforeEach, test } from 'node:test';
import { connectDatabase } from '../../src/database/connection.js';
import { queueJob } from '../../src/jobs/queue.js';
import { startJobRunner } from '../../src/jobs/runner.js';
import { createLog } from '../../src/log.js';
import { clearDatabase, leaseDatabase } from '../support/testDatabase.js';
import { startFaultProxy } from './support/faultProxy.js';

const database = await leaseDatabase();
const proxy = await startFaultProxy(database.url);
const log = createLog('silent');
const directContext = connectDatabase({ DATABASE_URL: database.url }, log);
const proxiedContext = {
  log,
  ...connectDatabase({ DATABASE_URL: proxy.url }, log),
};

const jobEvents = new EventEmitter();
const testJob = {
  name: 'test_job',
  run(_context, { id, startsOutage, throws }) {
    if (startsOutage) {
      proxy.cutConnections();
    }
    jobEvents.emit('run', id);
    if (throws) {
      throw new Error('test_job failed');
    }
  },
};

/** Queues a job and resolves with the id of the next job that runs. */
const runTestJob = async payload => {
  const nextRun = once(jobEvents, 'run');
  await queueJob(directContext, testJob, payload);
  const [id] = await nextRun;
  return id;
};

beforeEach(async () => {
  proxy.restoreService();
  await clearDatabase(directContext.pool);
});

after(async () => {
  await proxiedContext.pool.end();
  await directContext.pool.end();
  await proxy.close();
  await database.release();
});

for (const [outcome, throws] of [
  ['succeeds', false],
  ['fails', true],
]) {
  test(`jobs run again after one ${outcome} during a database outage`, async t => {
    const runner = startJobRunner(proxiedContext, [testJob]);
    t.after(() => runner.stop());
    await runTestJob({ id: 'first', startsOutage: true, throws });
    await proxy.waitForConnection();

    proxy.restoreService();

    assert.equal(await runTestJob({ id: 'second' }), 'second');
  });
}

test('stopping waits until the result of the last job is stored', async () => {
  const runner = startJobRunner(proxiedContext, [testJob]);
  await runTestJob({ id: 'last' });

  await runner.stop();

  const { rows } = await directContext.pool.query(
    'select id from graphile_worker.jobs',
  );
  assert.deepEqual(rows, []);
});

test('the runner stops during a database outage', async () => {
  const runner = startJobRunner(proxiedContext, [testJob]);
  await runTestJob({ id: 'last', startsOutage: true });
  await proxy.waitForConnection();

  await assert.doesNotReject(runner.stop());
});

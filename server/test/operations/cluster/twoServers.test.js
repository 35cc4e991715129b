import assert from 'node:assert/strict';
import fs from 'node:fs/promises';
import { after, test } from 'node:test';
import {
  ME_UPDATED,
  MEMBER_HIDDEN,
  MESSAGE_NEW,
} from '@amikina/rules/socketEvents';
import sharp from 'sharp';
import { createDirectChat } from '../../support/chatFactories.js';
import { createAccount, createMember } from '../../support/memberFactories.js';
import { createModerator } from '../../support/moderationFactories.js';
import { waitForEvent } from '../../support/testSocket.js';
import { sendText, uploadPhoto } from '../support/requests.js';
import {
  createScratchDatabase,
  runStatement,
} from '../support/scratchDatabase.js';
import { spawnServer, startServerProcess } from '../support/serverProcess.js';
import { startTestCluster } from '../support/testCluster.js';
import { waitUntil } from '../support/waitUntil.js';

const REQUESTS_PER_MINUTE = 20;

const cluster = await startTestCluster({ REQUESTS_PER_MINUTE });
const { context, proxies, bucket } = cluster;
const [first, second] = cluster.servers;

// Records the jobs that complete while the other tests run.
await context.pool.query(`
  drop schema if exists job_audit cascade;
  create schema job_audit;
  create table job_audit.runs (task_id integer, period text);
  create function job_audit.record_run() returns trigger language plpgsql as $$
    begin
      insert into job_audit.runs values (old.task_id, old.payload #>> '{_cron,ts}');
      return null;
    end $$;
  create trigger record_run after delete on graphile_worker._private_jobs
    for each row execute function job_audit.record_run();
`);

after(async () => {
  await context.pool.query('drop schema job_audit cascade');
  await cluster.close();
});

/** Lena is connected to the first server, and Sofia to `sofiaServer`. */
const connectChat = async (sofiaServer = second) => {
  const chat = await createDirectChat(context);
  return {
    ...chat,
    lenaSocket: await first.connectSocket(chat.lena),
    sofiaSocket: await sofiaServer.connectSocket(chat.sofia),
  };
};

const assertDelivery = async ({ lenaSocket, sofiaSocket, conversationId }) => {
  const delivery = waitForEvent(sofiaSocket, MESSAGE_NEW);
  const { message } = await sendText(lenaSocket, conversationId, 'Hello 🌸');
  assert.deepEqual(await delivery, message);
};

const suspendMember = async member => {
  const { headers } = await createModerator(context);
  await first.sendRequest(
    null,
    'POST',
    `/moderation/members/${member.id}/suspend`,
    { reason: 'Spam' },
    headers,
  );
};

const waitForDisconnection = async socket => {
  await waitUntil('the socket closes', () => socket.disconnected);
  return socket.disconnection;
};

/** Runs `action` while the first server has lost Redis, and waits for the recovery. */
const runWithoutRedis = async (fault, action) => {
  const observer = await second.connectSocket(
    await createMember(context, { photoCount: 0 }),
  );
  proxies.redis[0][fault]();
  await action().finally(proxies.redis[0].restoreService);
  await waitForDisconnection(observer);
};

test('a message reaches a socket on the other server unchanged', async () => {
  await assertDelivery(await connectChat());
});

test('a block takes effect on the other server', async () => {
  const { lena, sofia, sofiaSocket, conversationId } = await connectChat();
  const notice = waitForEvent(sofiaSocket, MEMBER_HIDDEN);
  await first.sendRequest(lena, 'POST', '/blocks', { userId: sofia.id });
  assert.deepEqual(await notice, { memberId: lena.id });
  const { error } = await sendText(sofiaSocket, conversationId, 'Hello');
  assert.equal(error.code, 'blocked');
});

test('a suspension closes her socket on the other server', async () => {
  const { sofia, sofiaSocket } = await connectChat();
  await suspendMember(sofia);
  assert.equal(await waitForDisconnection(sofiaSocket), 'io server disconnect');
});

test('a purchase reaches her phone on the other server', async () => {
  const { sofia, sofiaSocket } = await connectChat();
  const notice = waitForEvent(sofiaSocket, ME_UPDATED);
  await first.sendRequest(sofia, 'POST', '/entitlements', {
    platform: 'ios',
    storeTransactionId: '1001',
  });
  await notice;
  const { body } = await second.sendRequest(sofia, 'GET', '/me');
  assert.equal(body.perks.showAds, false);
});

test('a photo uploaded to one server is served by the other', async () => {
  const { body: photo } = await uploadPhoto(
    first,
    await createAccount(context),
  );
  const { body: jpeg } = await second.sendRequest(null, 'GET', photo.url);
  assert.equal((await sharp(jpeg).metadata()).width, photo.width);
  assert.equal(await bucket.countFiles(photo.id), 3);
});

test('requests to one server count against the rate limit on the other', async () => {
  const member = await createMember(context, { photoCount: 0 });
  for (let count = 0; count < REQUESTS_PER_MINUTE; count += 1) {
    await first.sendRequest(member, 'GET', '/me');
  }
  assert.equal((await second.sendRequest(member, 'GET', '/me')).status, 429);
});

test('without Redis, a server still enforces rate limits', () =>
  runWithoutRedis('cutConnections', async () => {
    const member = await createMember(context, { photoCount: 0 });
    for (let count = 0; count < REQUESTS_PER_MINUTE; count += 1) {
      assert.equal((await first.sendRequest(member, 'GET', '/me')).status, 200);
    }
    assert.equal((await first.sendRequest(member, 'GET', '/me')).status, 429);
  }));

test('without Redis, a server still delivers to its own sockets', () =>
  runWithoutRedis('cutConnections', async () =>
    assertDelivery(await connectChat(first)),
  ));

test('without Redis, a suspension still closes a socket on the same server', () =>
  runWithoutRedis('cutConnections', async () => {
    const { lena, lenaSocket } = await connectChat();
    await suspendMember(lena);
    assert.equal(
      await waitForDisconnection(lenaSocket),
      'io server disconnect',
    );
  }));

for (const fault of ['cutConnections', 'stallConnections']) {
  test(`sockets that may have missed events reconnect when Redis is back (${fault})`, async () => {
    const { lenaSocket, sofiaSocket, conversationId } = await connectChat();
    await runWithoutRedis(fault, () =>
      sendText(lenaSocket, conversationId, 'Hello'),
    );

    // After this reason a Socket.IO client reconnects by itself.
    for (const socket of [lenaSocket, sofiaSocket]) {
      assert.equal(await waitForDisconnection(socket), 'transport close');
    }
    await assertDelivery(await connectChat());
  });
}

test('a wrong bucket key stops the start with one line', async () => {
  const server = await spawnServer({
    ...cluster.buildSettings(0),
    S3_SECRET_ACCESS_KEY: 'wrong',
  });
  assert.equal(await server.exit, 1);
  assert.match(server.readOutput(), /^.*S3_BUCKET.*HTTP 403\n$/);
});

test('servers that start together migrate an empty database once', async t => {
  const database = await createScratchDatabase();
  t.after(database.drop);
  const settings = { ...cluster.buildSettings(0), DATABASE_URL: database.url };
  const servers = await Promise.all(
    [0, 1].map(() => startServerProcess(settings)),
  );
  await Promise.all(servers.map(server => server.stop()));

  const rows = await runStatement(
    database.url,
    'select name from kysely_migration order by name',
  );
  assert.deepEqual(
    rows.map(row => `${row.name}.js`),
    await fs.readdir(new URL('../../../migrations', import.meta.url)),
  );
});

test('a scheduled job runs once per period, not once per server', async () => {
  const runCounts = await waitUntil(
    'a scheduled period is 3 s old',
    async () => {
      const { rows } = await context.pool.query(`
      select distinct count(*) from job_audit.runs
      where period::timestamptz < now() - interval '3 seconds'
      group by task_id, period
    `);
      return rows.length > 0 && rows.map(row => row.count);
    },
  );
  assert.deepEqual(runCounts, [1]);
});

/** `runUnderLoad` asserts that nothing acknowledged is lost or doubled, and that both servers still run. */
import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, afterEach, test } from 'node:test';
import { createMember } from '../../support/memberFactories.js';
import { uploadPhoto } from '../support/requests.js';
import { startTestCluster } from '../support/testCluster.js';
import { waitUntil } from '../support/waitUntil.js';
import { runUnderLoad } from '../support/workload.js';

const cluster = await startTestCluster({
  DATABASE_TIMEOUT_SECONDS: '5',
  DATABASE_POOL_SIZE: '8',
  REQUESTS_PER_MINUTE: '1000000',
});
const { context, servers, proxies, inbox, bucket } = cluster;
after(() => cluster.close());
afterEach(() =>
  Object.values(proxies)
    .flat()
    .forEach(proxy => proxy.restoreService()),
);

const createMemberWithoutPhoto = () => createMember(context, { photoCount: 0 });

/** Returns the request's unique text. */
const sendSupportRequest = async () => {
  const body = randomUUID();
  await servers[0].sendRequest(
    await createMemberWithoutPhoto(),
    'POST',
    '/support-requests',
    { subject: 'Hello', body },
  );
  return body;
};

const waitForMail = text =>
  waitUntil('the mail arrives', () =>
    inbox.listMessages().some(mail => mail.text.includes(text)),
  );

const waitForLog = pattern =>
  waitUntil(`a server logs ${pattern}`, () =>
    servers.some(server => pattern.test(server.readOutput())),
  );

test('nothing is lost or doubled when each server is killed in turn', () =>
  runUnderLoad(cluster, async ({ waitForProgress }) => {
    for (const index of [0, 1]) {
      await servers[index].stop('SIGKILL');
      await waitForProgress();
      await cluster.startServer(index);
    }
  }));

test('a server under load exits cleanly on SIGTERM', () =>
  runUnderLoad(cluster, async () => {
    const exitCode = await servers[0].stop('SIGTERM');
    await cluster.startServer(0);
    assert.equal(exitCode, 0);
  }));

test('nothing is lost or doubled when PostgreSQL is cut repeatedly', () =>
  runUnderLoad(cluster, async ({ waitForFailures, waitForProgress }) => {
    for (let count = 0; count < 3; count += 1) {
      proxies.database.cutConnections();
      await waitForFailures(40);
      proxies.database.restoreService();
      await waitForProgress();
    }
  }));

test('nothing is lost or doubled when replies to commits are lost', () =>
  runUnderLoad(cluster, async ({ waitForFailures }) => {
    let commitCount = 0;
    proxies.database.dropReplies(chunk => {
      // The prepared statements send_message and send_messages commit by themselves.
      if (!chunk.includes('commit\0') && !chunk.includes('send_message')) {
        return false;
      }
      commitCount += 1;
      return commitCount % 3 === 0;
    });
    await waitForFailures(60);
    proxies.database.restoreService();
  }));

test('nothing is lost or doubled when PostgreSQL stalls without closing', () =>
  runUnderLoad(cluster, async ({ waitForFailures }) => {
    proxies.database.stallConnections();
    await waitForFailures(1);
    proxies.database.restoreService();
  }));

for (const fault of ['cutConnections', 'stallConnections']) {
  test(`members are served throughout a Redis outage (${fault})`, () =>
    runUnderLoad(cluster, async ({ waitForProgress }) => {
      proxies.redis.forEach(proxy => proxy[fault]());
      await waitForProgress();
      proxies.redis.forEach(proxy => proxy.restoreService());
    }));
}

test('a mail queued during an SMTP outage is sent afterwards', () =>
  runUnderLoad(cluster, async () => {
    proxies.smtp.cutConnections();
    const text = await sendSupportRequest();
    await waitForLog(/send_support_mail.*SMTP delivery failed/);
    proxies.smtp.restoreService();
    await waitForMail(text);
  }));

test('a sign-in code can be requested again right after an SMTP outage', async () => {
  const address = { email: 'outage@example.com' };
  const requestCode = () =>
    servers[0].sendRequest(null, 'POST', '/auth/request', address);
  proxies.smtp.cutConnections();
  assert.equal((await requestCode()).body.error.code, 'unavailable');

  proxies.smtp.restoreService();
  await requestCode();
  const code = await inbox.waitForCode(address.email);
  const { status } = await servers[1].sendRequest(
    null,
    'POST',
    '/auth/verify',
    { ...address, code },
  );
  assert.equal(status, 200);
});

test('an upload is not acknowledged while the photo store fails', () =>
  runUnderLoad(cluster, async ({ waitForProgress }) => {
    const member = await createMemberWithoutPhoto();
    proxies.bucket.cutConnections();
    assert.equal((await uploadPhoto(servers[0], member)).status, 500);
    await waitForProgress();
    proxies.bucket.restoreService();
    assert.equal((await uploadPhoto(servers[0], member)).status, 200);
  }));

test('a job that a killed server had locked is run again', async () => {
  proxies.smtp.stallConnections();
  const jobStart = proxies.smtp.waitForConnection();
  const text = await sendSupportRequest();
  await jobStart;
  await Promise.all(servers.map(server => server.stop('SIGKILL')));
  proxies.smtp.restoreService();
  await Promise.all([0, 1].map(cluster.startServer));

  await cluster.advanceJobQueue('11 minutes');

  await waitForMail(text);
});

test('every interrupted erasure completes once the photo store is back', async () => {
  const member = await createMemberWithoutPhoto();
  const { body: photo } = await uploadPhoto(servers[0], member);
  proxies.bucket.cutConnections();
  const erasureAttempt = proxies.bucket.waitForConnection();
  await servers[0].sendRequest(member, 'POST', '/me/deletion', {
    confirm: 'DELETE',
  });
  await erasureAttempt;
  assert.equal(await bucket.countFiles(photo.id), 3);

  proxies.bucket.restoreService();
  await cluster.advanceJobQueue('11 minutes');

  const openRequests = context.db
    .selectFrom('deletionRequests')
    .select('memberId')
    .where('completedAt', 'is', null);
  await waitUntil(
    'no deletion request is open',
    async () => !(await openRequests.executeTakeFirst()),
  );
  assert.equal(await bucket.countFiles(photo.id), 0);
});

import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { DAY_MS } from '@amikina/rules/durations';
import { STATUS_PENDING } from '@amikina/rules/profile';
import { REPORT_DISMISSED } from '@amikina/rules/safety';
import { MEMBER_HIDDEN } from '@amikina/rules/socketEvents';
import { runInTransaction } from '../../src/database/transaction.js';
import { readPhotoFile } from '../../src/features/photos/files.js';
import { sweepPhotos } from '../../src/features/photos/jobs.js';
import { closeReports } from '../../src/features/safety/reportQueue.js';
import { createMember } from '../support/memberFactories.js';
import { startTestServer } from '../support/testServer.js';
import { collectEvents } from '../support/testSocket.js';

const server = await startTestServer();
const { context } = server;
after(() => server.close());

const createMembers = count =>
  Promise.all(
    Array.from({ length: count }, () =>
      createMember(context, { photoCount: 0 }),
    ),
  );
const postBlock = (blocker, blocked) =>
  server.sendRequest(blocker, 'POST', '/blocks', { userId: blocked.id });
const postReport = (reporter, target) =>
  server.sendRequest(reporter, 'POST', '/reports', {
    targetType: 'user',
    targetId: target.id,
    reason: 'spam',
  });
const getPage = async (member, url) =>
  (await server.sendRequest(member, 'GET', url)).body;

const isHidden = async member =>
  (
    await context.db
      .selectFrom('members')
      .select('isHiddenByReports')
      .where('id', '=', member.id)
      .executeTakeFirstOrThrow()
  ).isHiddenByReports;

const dismissReport = (target, report) =>
  runInTransaction(context, transaction =>
    closeReports(transaction, {
      memberId: target.id,
      reportIds: [report.body.id],
      status: REPORT_DISMISSED,
    }),
  );

test('a block reaches both phones once', async () => {
  const [blocker, blocked] = await createMembers(2);
  const sockets = await Promise.all(
    [blocker, blocked].map(server.connectSocket),
  );
  await postBlock(blocker, blocked);
  await postBlock(blocker, blocked);
  assert.deepEqual(await collectEvents(sockets[0], MEMBER_HIDDEN), [
    { memberId: blocked.id },
  ]);
  assert.deepEqual(await collectEvents(sockets[1], MEMBER_HIDDEN), [
    { memberId: blocker.id },
  ]);
});

test('only the blocker can remove a block', async () => {
  const [blocker, blocked] = await createMembers(2);
  await postBlock(blocker, blocked);
  await server.sendRequest(blocked, 'DELETE', `/blocks/${blocker.id}`);
  assert.equal((await getPage(blocker, '/blocks')).items.length, 1);
  await server.sendRequest(blocker, 'DELETE', `/blocks/${blocked.id}`);
  assert.deepEqual((await getPage(blocker, '/blocks')).items, []);
});

test('the blocked list pages without gaps', async () => {
  const [blocker, ...others] = await createMembers(33);
  await Promise.all(others.map(other => postBlock(blocker, other)));
  const first = await getPage(blocker, '/blocks');
  const second = await getPage(blocker, `/blocks?cursor=${first.nextCursor}`);
  assert.deepEqual(
    [...first.items, ...second.items].map(item => item.id).sort(),
    others.map(other => other.id).sort(),
  );
  assert.equal(second.nextCursor, null);
});

test('she can neither block nor report herself', async () => {
  const [member] = await createMembers(1);
  assert.equal((await postBlock(member, member)).status, 400);
  assert.equal((await postReport(member, member)).status, 400);
});

test('she can report a member she has blocked', async () => {
  const [blocker, blocked] = await createMembers(2);
  await postBlock(blocker, blocked);
  assert.equal((await postReport(blocker, blocked)).body.status, 'open');
});

test('three distinct reporters hide a profile until a review', async () => {
  const [target, first, second, third] = await createMembers(4);
  await Promise.all(
    [first, first, second].map(reporter => postReport(reporter, target)),
  );
  assert.equal(await isHidden(target), false);
  const report = await postReport(third, target);
  assert.equal(await isHidden(target), true);
  await dismissReport(target, report);
  assert.equal(await isHidden(target), false);
});

test('a reporter sees the status of her report', async () => {
  const [reporter, target] = await createMembers(2);
  await dismissReport(target, await postReport(reporter, target));
  const [report] = (await getPage(reporter, '/reports')).items;
  assert.deepEqual([report.targetName, report.status], ['Lena', 'dismissed']);
});

test('an unverified member files three reports a day', async () => {
  const reporter = await createMember(context, { status: STATUS_PENDING });
  const [laterTarget, ...targets] = await createMembers(5);
  const replies = await Promise.all(
    targets.map(target => postReport(reporter, target)),
  );
  assert.deepEqual(
    replies.map(reply => reply.status).sort(),
    [200, 200, 200, 429],
  );
  context.clock.advanceTime(DAY_MS);
  assert.equal((await postReport(reporter, laterTarget)).status, 200);
});

test('a removed photo is kept until its report is reviewed', async () => {
  const [reporter] = await createMembers(1);
  const target = await createMember(context, { photoCount: 2 });
  const [removedId, keptId] = target.photoIds;
  const report = await postReport(reporter, target);
  await server.sendRequest(target, 'PATCH', '/me', { photoIds: [keptId] });
  await sweepPhotos(context);
  assert.ok(await readPhotoFile(context, removedId, 'full'));
  await dismissReport(target, report);
  await sweepPhotos(context);
  await assert.rejects(readPhotoFile(context, removedId, 'full'), {
    code: 'ENOENT',
  });
});

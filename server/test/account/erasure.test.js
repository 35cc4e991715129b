import assert from 'node:assert/strict';
import fs from 'node:fs/promises';
import { after, beforeEach, test } from 'node:test';
import { DAY_MS } from '@amikina/rules/durations';
import { erasureRetryJob } from '../../src/features/account/deletion.js';
import { createAccount, createMember } from '../support/memberFactories.js';
import {
  createModerator,
  reportMember,
} from '../support/moderationFactories.js';
import { signIn } from '../support/signInFlow.js';
import { clearDatabase } from '../support/testDatabase.js';
import { startTestServer } from '../support/testServer.js';
import {
  FRIEND_TEXTS,
  MEMBER_BIRTH_DATE,
  MEMBER_MARKER,
  exerciseEveryFeature,
} from '../support/exerciseEveryFeature.js';

const server = await startTestServer({ settings: { LOG_LEVEL: 'silent' } });
const { context } = server;
after(() => server.close());
beforeEach(() => clearDatabase(context.pool));

const postDeletion = (member, confirm = 'DELETE') =>
  server.sendRequest(member, 'POST', '/me/deletion', { confirm });

const findTablesContaining = async text => {
  const { rows: tables } = await context.pool.query(
    `select format('%I.%I', schemaname, tablename) as name from pg_tables
     where schemaname not in ('pg_catalog', 'information_schema') and tablename not in ('cities', 'city_names')`,
  );
  const searches = tables.map(
    ({ name }) =>
      `select '${name}' as name from ${name} as row where row::text ilike $1`,
  );
  const { rows } = await context.pool.query(searches.join(' union '), [
    `%${text}%`,
  ]);
  return rows.map(row => row.name);
};

const listStoredPhotoIds = async () => {
  const paths = await fs.readdir(context.config.PHOTO_DIR, { recursive: true });
  return [...new Set(paths.flatMap(path => path.match(/[\da-f-]{36}/) ?? []))];
};

const isCompleted = async () =>
  (
    await context.db
      .selectFrom('deletionRequests')
      .select('completedAt')
      .executeTakeFirstOrThrow()
  ).completedAt !== null;

const resumeErasures = async () => {
  await erasureRetryJob.run(context);
  await server.runJobs();
};

const deleteReportedMember = async () => {
  const member = await createMember(context, { bio: MEMBER_MARKER });
  const report = await reportMember(
    context,
    await createMember(context),
    member,
  );
  await postDeletion(member);
  await server.runJobs();
  return { report, photoId: member.photoIds[0] };
};

test('erasure leaves none of her data, even while mail cannot be sent', async t => {
  const { member, friend } = await exerciseEveryFeature(server);
  t.mock.method(context.mailer, 'sendMail', () =>
    Promise.reject(new Error('SMTP is down')),
  );
  assert.ok((await findTablesContaining(MEMBER_MARKER)).length > 10);

  await postDeletion(member);
  await server.runJobs();

  assert.deepEqual(await findTablesContaining(MEMBER_MARKER), []);
  assert.deepEqual(await findTablesContaining(MEMBER_BIRTH_DATE), []);
  assert.deepEqual(await listStoredPhotoIds(), friend.photoIds);
  assert.equal(await isCompleted(), true);
});

test('erasure keeps what other members wrote', async () => {
  const { member, friend } = await exerciseEveryFeature(server);
  await postDeletion(member);
  await server.runJobs();
  const friendData = JSON.stringify(
    (await server.sendRequest(friend, 'GET', '/me/export')).body,
  );
  assert.deepEqual(
    Object.values(FRIEND_TEXTS).filter(text => !friendData.includes(text)),
    [],
  );
});

test('her chats show "Deleted member" before the job has run', async () => {
  const { member, friend, conversationId } = await exerciseEveryFeature(server);
  await postDeletion(member);
  const { body } = await server.sendRequest(
    friend,
    'GET',
    `/conversations/${conversationId}/messages`,
  );
  assert.equal(body.conversation.title, 'Deleted member');
  assert.doesNotMatch(JSON.stringify(body), new RegExp(MEMBER_MARKER));
});

test('deletion needs the exact confirmation', async () => {
  const member = await createMember(context);
  assert.ok((await postDeletion(member, 'yes')).body.error.fields.confirm);
  assert.equal((await server.sendRequest(member, 'GET', '/me')).status, 200);
});

test('her address opens a new account at once', async () => {
  const member = await createMember(context);
  await postDeletion(member);
  const { accountId } = await signIn(server, { email: member.email });
  assert.ok(accountId && accountId !== member.id);
});

test('an account without a profile can be deleted', async () => {
  await postDeletion(await createAccount(context));
  await server.runJobs();
  assert.equal(await isCompleted(), true);
});

test('the copy in an open report stays until day 28', async () => {
  const { photoId } = await deleteReportedMember();
  context.clock.advanceTime(27 * DAY_MS);
  await resumeErasures();
  assert.deepEqual(await findTablesContaining(MEMBER_MARKER), [
    'public.reports',
  ]);
  assert.deepEqual(
    [await isCompleted(), (await listStoredPhotoIds()).includes(photoId)],
    [false, true],
  );

  context.clock.advanceTime(DAY_MS);
  await resumeErasures();
  assert.deepEqual(await findTablesContaining(MEMBER_MARKER), []);
  assert.deepEqual(
    [await isCompleted(), (await listStoredPhotoIds()).includes(photoId)],
    [true, false],
  );
});

test('reviewing the last open report completes the erasure', async () => {
  const { report } = await deleteReportedMember();
  const { headers } = await createModerator(context);
  await server.sendRequest(
    null,
    'POST',
    `/moderation/reports/${report.id}/dismiss`,
    undefined,
    headers,
  );
  await resumeErasures();
  assert.equal(await isCompleted(), true);
});

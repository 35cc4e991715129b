import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { runInTransaction } from '../../src/database/transaction.js';
import { notifyMembers } from '../../src/features/notifications/notifyMembers.js';
import { startSession } from '../../src/features/sign-in/sessions.js';
import { createMember } from '../support/memberFactories.js';
import {
  collectPushes,
  createPushToken,
  createRecordingPushSender,
} from '../support/notificationFactories.js';
import { startTestServer } from '../support/testServer.js';

const pushSender = createRecordingPushSender();
const { context, sendRequest, close } = await startTestServer({ pushSender });
after(close);

const SETTINGS_URL = '/me/notification-settings';
const NOTIFICATION = {
  kind: 'messages',
  id: 'conversation:1',
  title: 'Sofia',
  body: 'New message',
  preview: 'See you at ten',
  link: { screen: 'Conversation', params: { conversationId: '1' } },
};

const putToken = (member, token) =>
  sendRequest(member, 'PUT', '/me/push-token', { token, platform: 'android' });

const createRecipient = async options => {
  const member = await createMember(context, { photoCount: 0, ...options });
  await createPushToken(context, member);
  return member;
};

const notifyAndCollect = (member, overrides) => {
  notifyMembers(context, [member.id], { ...NOTIFICATION, ...overrides });
  return collectPushes(context, member);
};

test('every kind is on and previews are off by default', async () => {
  const { body } = await sendRequest(
    await createRecipient(),
    'GET',
    SETTINGS_URL,
  );
  assert.deepEqual(body, {
    messages: true,
    cheers: true,
    meetings: true,
    events: true,
    previews: false,
  });
});

test('changing one setting keeps the others', async () => {
  const member = await createRecipient();
  await sendRequest(member, 'PATCH', SETTINGS_URL, { cheers: false });
  await sendRequest(member, 'PATCH', SETTINGS_URL, { previews: true });
  const { body } = await sendRequest(member, 'PATCH', SETTINGS_URL, {});
  assert.deepEqual(
    [body.messages, body.cheers, body.previews],
    [true, false, true],
  );
});

test('a push holds no message text by default', async () => {
  const member = await createRecipient();
  assert.deepEqual(await notifyAndCollect(member), [
    {
      id: 'conversation:1',
      kind: 'messages',
      recipientId: member.id,
      title: 'Sofia',
      body: 'New message',
      link: NOTIFICATION.link,
    },
  ]);
});

test('with previews on, the body is the text on one truncated line', async () => {
  const member = await createRecipient();
  await sendRequest(member, 'PATCH', SETTINGS_URL, { previews: true });
  const [push] = await notifyAndCollect(member, {
    preview: `Hi\n${'🌸'.repeat(500)}`,
  });
  assert.equal(push.body, `Hi ${'🌸'.repeat(156)}…`);
});

test('only the kind that is turned off is withheld', async () => {
  const member = await createRecipient();
  await sendRequest(member, 'PATCH', SETTINGS_URL, { messages: false });
  await notifyAndCollect(member, { kind: 'messages' });
  const pushes = await notifyAndCollect(member, { kind: 'cheers' });
  assert.deepEqual(
    pushes.map(push => push.kind),
    ['cheers'],
  );
});

test('a suspended member gets no push', async () => {
  const member = await createRecipient({ status: 'suspended' });
  assert.deepEqual(await notifyAndCollect(member), []);
});

test('a block stops pushes in both directions', async () => {
  const blocker = await createRecipient();
  const blocked = await createRecipient();
  await sendRequest(blocker, 'POST', '/blocks', { userId: blocked.id });
  assert.deepEqual(
    await notifyAndCollect(blocker, { actorId: blocked.id }),
    [],
  );
  assert.deepEqual(
    await notifyAndCollect(blocked, { actorId: blocker.id }),
    [],
  );
});

test('each phone of an account gets the push', async () => {
  const member = await createRecipient();
  await createPushToken(context, await startSession(context, member.id));
  assert.equal((await notifyAndCollect(member)).length, 2);
});

test('a new token replaces the previous token of the session', async () => {
  const member = await createRecipient();
  await putToken(member, 'rotated-token');
  assert.equal((await notifyAndCollect(member)).length, 1);
  assert.equal(pushSender.sentPushes.at(-1).token, 'rotated-token');
});

test('a token moves to the next member who signs in on the phone', async () => {
  const previousMember = await createRecipient();
  const nextMember = await createRecipient();
  await putToken(previousMember, 'shared-phone');
  await putToken(nextMember, 'shared-phone');
  assert.equal((await notifyAndCollect(previousMember)).length, 0);
  assert.equal((await notifyAndCollect(nextMember)).length, 1);
});

for (const [method, url] of [
  ['DELETE', '/me/push-token'],
  ['POST', '/auth/sign-out'],
]) {
  test(`${method} ${url} stops pushes to the phone`, async () => {
    const member = await createRecipient();
    await sendRequest(member, method, url);
    assert.deepEqual(await notifyAndCollect(member), []);
  });
}

test('an over-long token is refused', async () => {
  const { body } = await putToken(await createRecipient(), 'a'.repeat(2049));
  assert.deepEqual(Object.keys(body.error.fields), ['token']);
});

test('a token that the push service reports as expired is deleted', async t => {
  const member = await createRecipient();
  t.mock.method(
    pushSender,
    'sendPush',
    async () => ({ isTokenExpired: true }),
    { times: 1 },
  );
  await notifyAndCollect(member);
  assert.deepEqual(await notifyAndCollect(member), []);
});

test('a failure for one phone does not affect another', async t => {
  const member = await createRecipient();
  await createPushToken(context, await startSession(context, member.id));
  t.mock.method(
    pushSender,
    'sendPush',
    () => Promise.reject(new Error('Timeout')),
    { times: 1 },
  );
  assert.equal((await notifyAndCollect(member)).length, 1);
});

test('a transaction that rolls back sends nothing', async () => {
  const member = await createRecipient();
  await assert.rejects(
    runInTransaction(context, async transaction => {
      notifyMembers(transaction, [member.id], NOTIFICATION);
      throw new Error('Rollback');
    }),
  );
  assert.deepEqual(await collectPushes(context, member), []);
});

test('a transaction returns before its push is sent', async () => {
  const member = await createRecipient();
  const initialCount = pushSender.sentPushes.length;
  await runInTransaction(context, async transaction =>
    notifyMembers(transaction, [member.id], NOTIFICATION),
  );
  assert.equal(pushSender.sentPushes.length, initialCount);
  assert.equal((await collectPushes(context, member)).length, 1);
});

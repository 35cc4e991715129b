import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, before, beforeEach, test } from 'node:test';
import { updateMember } from '../../src/features/members/actions.js';
import { mumLifecycle } from '../../src/features/mums/lifecycle.js';
import { createMember } from '../support/memberFactories.js';
import { createMumReply, createMumThread } from '../support/mumFactories.js';
import { startTestServer } from '../support/testServer.js';

let server;
let context;
let amira;
let julia;

const createMum = options =>
  createMember(context, { isMum: true, photoCount: 0, ...options });

before(async () => {
  server = await startTestServer();
  ({ context } = server);
});

beforeEach(async () => {
  await context.db.deleteFrom('mumPosts').execute();
  [amira, julia] = await Promise.all(
    ['Amira', 'Julia'].map(firstName => createMum({ firstName })),
  );
});

after(() => server.close());

const readBody = async (member, url) =>
  (await server.sendRequest(member, 'GET', url)).body;

const listThreads = async member =>
  (await readBody(member, '/mum-posts')).items;

const listReplies = async (member, thread) =>
  (await readBody(member, `/mum-posts/${thread.id}/replies`)).items;

const postReply = (member, thread, text = 'Try the pool.') =>
  server.sendRequest(member, 'POST', `/mum-posts/${thread.id}/replies`, {
    text,
  });

const reportPost = (member, post) =>
  server.sendRequest(member, 'POST', '/reports', {
    targetType: 'post',
    targetId: post.id,
    reason: 'spam',
  });

/** Returns the distinct refusal codes of the routes that read or write `thread`. */
const collectThreadRefusals = async (member, thread) => {
  const bodies = [
    await readBody(member, `/mum-posts/${thread.id}`),
    await readBody(member, `/mum-posts/${thread.id}/replies`),
    (await postReply(member, thread)).body,
  ];
  return [...new Set(bodies.map(body => body.error?.code))];
};

const deleteMember = async member => {
  await updateMember(context, member.id, { status: 'deleted' });
  await mumLifecycle.withdrawMember(context, member.id, 'deleted');
};

for (const [code, options] of [
  ['mums_only', { isMum: false }],
  ['unverified', { status: 'pending_verification' }],
]) {
  test(`every route refuses with ${code}`, async () => {
    const thread = await createMumThread(context, amira);
    const member = await createMum(options);
    const posted = await server.sendRequest(member, 'POST', '/mum-posts', {
      topic: 'Hello',
      text: 'Hello',
    });
    assert.equal(posted.body.error.code, code);
    assert.equal((await readBody(member, '/mum-posts')).error.code, code);
    assert.deepEqual(await collectThreadRefusals(member, thread), [code]);
  });
}

test('turning the mum toggle on opens the corner at once', async () => {
  await createMumThread(context, amira);
  const member = await createMum({ isMum: false });
  await server.sendRequest(member, 'PATCH', '/me', { isMum: true });
  assert.equal((await listThreads(member)).length, 1);
});

test('a new thread is listed as it was typed', async () => {
  await server.sendRequest(amira, 'POST', '/mum-posts', {
    topic: '  Sleep   tips ',
    text: "<b>'; --\r\nAnyone?",
  });
  const [thread] = await listThreads(julia);
  assert.deepEqual(
    [thread.author.firstName, thread.topic, thread.text, thread.replyCount],
    ['Amira', 'Sleep tips', "<b>'; --\nAnyone?", 0],
  );
});

for (const [name, fields] of [
  ['a topic of 2 characters', { topic: 'ab' }],
  ['a topic of 81 characters', { topic: 'a'.repeat(81) }],
  ['a blank text', { text: ' \n ' }],
  ['a text of 2001 characters', { text: 'a'.repeat(2001) }],
]) {
  test(`${name} is refused at its field`, async () => {
    const { body } = await server.sendRequest(amira, 'POST', '/mum-posts', {
      topic: 'Hello',
      text: 'Hello',
      ...fields,
    });
    assert.deepEqual(Object.keys(body.error.fields), Object.keys(fields));
  });
}

test('a reply moves its thread to the top', async () => {
  const older = await createMumThread(context, amira, { topic: 'Older' });
  await createMumThread(context, amira, { topic: 'Newer' });
  context.clock.advanceTime(1000);
  await postReply(julia, older);
  assert.deepEqual(
    (await listThreads(amira)).map(thread => [thread.topic, thread.replyCount]),
    [
      ['Older', 1],
      ['Newer', 0],
    ],
  );
});

test('a reply cannot be replied to', async () => {
  const thread = await createMumThread(context, amira);
  const reply = await createMumReply(context, julia, thread);
  assert.equal((await postReply(amira, reply)).status, 404);
});

const listPagedIds = async url => {
  const first = await readBody(amira, url);
  const second = await readBody(amira, `${url}?cursor=${first.nextCursor}`);
  return [...first.items, ...second.items].map(item => item.id);
};

test('threads are paged, newest first', async () => {
  const expectedIds = [];
  while (expectedIds.length < 32) {
    expectedIds.unshift((await createMumThread(context, amira)).id);
  }
  assert.deepEqual(await listPagedIds('/mum-posts'), expectedIds);
});

test('replies are paged, newest first', async () => {
  const thread = await createMumThread(context, amira);
  const expectedIds = [];
  while (expectedIds.length < 32) {
    expectedIds.unshift((await createMumReply(context, julia, thread)).id);
  }
  const url = `/mum-posts/${thread.id}/replies`;
  assert.deepEqual(await listPagedIds(url), expectedIds);
});

const blockMember = (blocker, blocked) =>
  server.sendRequest(blocker, 'POST', '/blocks', { userId: blocked.id });

const HIDING_CAUSES = {
  'a block by the reader': () => blockMember(amira, julia),
  'a block by the author': () => blockMember(julia, amira),
  'a suspension': () =>
    updateMember(context, julia.id, { status: 'suspended' }),
  'a take-down': post =>
    mumLifecycle.reportTargets.post.removeContent(context, post.id),
};

for (const [cause, hidePost] of Object.entries(HIDING_CAUSES)) {
  test(`${cause} hides a thread`, async () => {
    const thread = await createMumThread(context, julia);
    await hidePost(thread);
    assert.deepEqual(await listThreads(amira), []);
    assert.deepEqual(await collectThreadRefusals(amira, thread), ['not_found']);
  });

  test(`${cause} hides a reply, also from the count`, async () => {
    const thread = await createMumThread(context, amira);
    await hidePost(await createMumReply(context, julia, thread));
    assert.deepEqual(await listReplies(amira, thread), []);
    assert.equal((await listThreads(amira))[0].replyCount, 0);
  });
}

test('deletion empties her thread and keeps the replies of others', async () => {
  const thread = await createMumThread(context, julia);
  await createMumReply(context, amira, thread, 'Try the pool.');
  await deleteMember(julia);
  const [listed] = await listThreads(amira);
  assert.deepEqual(
    [listed.authorId, listed.author.firstName, listed.topic, listed.text],
    [null, 'Deleted member', '', ''],
  );
  assert.equal((await listReplies(amira, thread))[0].text, 'Try the pool.');
});

test('deletion removes her threads that nobody else replied to', async () => {
  await createMumReply(context, julia, await createMumThread(context, julia));
  await deleteMember(julia);
  assert.deepEqual(await listThreads(amira), []);
});

test('a mum can report a post', async () => {
  const thread = await createMumThread(context, julia);
  assert.equal((await reportPost(amira, thread)).body.targetName, 'Julia');
});

test('a member outside the corner cannot report a post', async () => {
  const thread = await createMumThread(context, julia);
  const member = await createMum({ isMum: false });
  assert.equal((await reportPost(member, thread)).status, 404);
});

test('her export holds only her own posts', async () => {
  const thread = await createMumThread(context, julia);
  await createMumReply(context, amira, thread, 'Try the pool.');
  const { mumPosts } = await mumLifecycle.exportData(context, amira.id);
  assert.deepEqual(
    mumPosts.map(post => post.text),
    ['Try the pool.'],
  );
});

test('a repeated clientId stores one thread', async () => {
  const body = { clientId: randomUUID(), topic: 'Naps', text: 'Any tips?' };
  const [first, second] = await Promise.all(
    [1, 2].map(() => server.sendRequest(amira, 'POST', '/mum-posts', body)),
  );
  assert.equal(second.body.id, first.body.id);
  assert.equal((await listThreads(amira)).length, 1);
});

import assert from 'node:assert/strict';
import { test } from 'node:test';
import { MEETINGS_UPDATED } from '@amikina/rules/meetings';
import { runInTransaction } from '../../src/database/transaction.js';
import {
  findReportTarget,
  runLifecycleHooks,
} from '../../src/features/account/lifecycleHooks.js';
import { openDirectConversation } from '../../src/features/chat/actions.js';
import { createAgreedMeeting } from '../support/meetingFactories.js';
import { createMember } from '../support/memberFactories.js';
import {
  collectPushes,
  createPushToken,
} from '../support/notificationFactories.js';
import { collectEvents } from '../support/testSocket.js';
import { startMeetingServer } from './meetingServer.js';

const server = await startMeetingServer();
const { context, sendRequest, listMeetings, collectMails } = server;

const RACE_ROUND_COUNT = 6;
const NEUTRAL_TEXT = 'The meeting on Saturday 13 March at 10:00 is cancelled.';

const blockMember = (blocker, blocked) =>
  sendRequest(blocker, 'POST', '/blocks', { userId: blocked.id });

const suspendMember = member =>
  runInTransaction(context, transaction =>
    runLifecycleHooks('withdrawMember', transaction, member.id, 'suspended'),
  );

const takeDownSuggestion = async ({ sofia, conversationId }) => {
  const message = (await server.listMessages(sofia, conversationId)).at(-1);
  await runInTransaction(context, transaction =>
    findReportTarget('message').removeContent(transaction, message.id),
  );
};

const CAUSES = {
  block: ({ lena, sofia }) => blockMember(lena, sofia),
  suspension: ({ lena }) => suspendMember(lena),
  deletion: ({ lena }) =>
    sendRequest(lena, 'POST', '/me/deletion', { confirm: 'DELETE' }),
  takedown: takeDownSuggestion,
};

for (const [cause, applyCause] of Object.entries(CAUSES)) {
  test(`a ${cause} removes the meeting from the other member’s list`, async () => {
    const chat = await server.createChatWithMeeting();
    const socket = await server.connectSocket(chat.sofia);
    await applyCause(chat);
    assert.equal((await collectEvents(socket, MEETINGS_UPDATED)).length, 1);
    assert.deepEqual(await listMeetings(chat.sofia), []);
  });

  test(`a ${cause} gives a neutral notice, push and e-mail`, async () => {
    const chat = await server.createChatWithMeeting();
    const { sofia, conversationId } = chat;
    await createPushToken(context, sofia);
    await applyCause(chat);
    const [mail] = await collectMails(sofia);
    const [push] = await collectPushes(context, sofia);
    const [notice] = await server.listMessages(sofia, conversationId);
    assert.deepEqual(
      [notice.text, push.body, mail.text.split('\n')[0]],
      Array(3).fill(NEUTRAL_TEXT),
    );
    assert.doesNotMatch(JSON.stringify([notice, push, mail]), /Lena|Luitpold/);
  });
}

test('the blocker gets no e-mail', async () => {
  const { lena, sofia } = await server.createChatWithMeeting();
  await blockMember(lena, sofia);
  assert.deepEqual(await collectMails(lena), []);
});

test('a suspended member is told of the cancellation by e-mail', async () => {
  const { lena } = await server.createChatWithMeeting();
  await suspendMember(lena);
  assert.equal((await collectMails(lena)).length, 1);
});

test('a block cancels an open suggestion without a notice', async () => {
  const { lena, sofia, conversationId } =
    await server.createChatWithSuggestion();
  await blockMember(sofia, lena);
  const messages = await server.listMessages(lena, conversationId);
  assert.deepEqual(
    messages.map(message => message.meetSuggestion.status),
    ['cancelled'],
  );
});

test('a block during the meeting does not alert the blocked member', async () => {
  const { lena, sofia } = await server.createChatWithMeeting();
  await createPushToken(context, sofia);
  context.clock.setTime('2027-03-13T09:30Z');
  await blockMember(lena, sofia);
  assert.deepEqual(await collectPushes(context, sofia), []);
  assert.deepEqual(await collectMails(sofia), []);
});

test('a block keeps the blocker’s meeting with a third member', async () => {
  const { lena, sofia } = await server.createChatWithMeeting();
  const amira = await createMember(context, { photoCount: 0 });
  const keptMeeting = await createAgreedMeeting(context, {
    proposer: lena,
    invitee: amira,
    conversationId: await openDirectConversation(context, lena.id, amira.id),
  });
  await blockMember(lena, sofia);
  assert.deepEqual(
    (await listMeetings(lena)).map(meeting => meeting.id),
    [keptMeeting.id],
  );
});

test('accepting and blocking at the same instant leaves no meeting', async () => {
  for (let round = 0; round < RACE_ROUND_COUNT; round += 1) {
    const { lena, sofia, meeting } = await server.createChatWithSuggestion();
    const responses = await Promise.all([
      server.postAction(sofia, meeting, 'accept'),
      blockMember(lena, sofia),
    ]);
    assert.ok(responses.every(({ status }) => status < 500));
    assert.equal((await server.readCard(sofia, meeting)).status, 'cancelled');
  }
});

test('the data export holds her agreed meetings', async () => {
  const { sofia, meeting } = await server.createChatWithMeeting();
  const { body } = await sendRequest(sofia, 'GET', '/me/export');
  assert.deepEqual(body.meetings, [meeting]);
});

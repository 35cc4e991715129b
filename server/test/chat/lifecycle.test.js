import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';
import { CONVERSATION_UPDATED, MESSAGE_UPDATED } from '@amikina/rules/chat';
import { STATUS_DELETED, STATUS_SUSPENDED } from '@amikina/rules/profile';
import { CONVERSATION_READ, MEMBER_HIDDEN } from '@amikina/rules/socketEvents';
import { runInTransaction } from '../../src/database/transaction.js';
import { chatLifecycle } from '../../src/features/chat/lifecycle.js';
import { updateMember } from '../../src/features/members/actions.js';
import {
  blockMember,
  unblockMember,
} from '../../src/features/safety/blocks.js';
import {
  createDirectChat,
  createGroupChat,
  createMessage,
} from '../support/chatFactories.js';
import { createPhoto } from '../support/memberFactories.js';
import { startTestServer } from '../support/testServer.js';
import { collectEvents } from '../support/testSocket.js';
import {
  readInbox,
  readMessages,
  readTexts,
  requestMessages,
  sendOverSocket,
} from './chatClient.js';

let server;
let context;
before(async () => {
  server = await startTestServer();
  ({ context } = server);
});
after(() => server.close());

/** A direct chat with one unread `message` from Sofia. */
const createChatWithMessage = async memberOptions => {
  const chat = await createDirectChat(context, memberOptions);
  const message = await createMessage(
    context,
    chat.sofia,
    chat.conversationId,
    'Hello',
  );
  return { ...chat, message };
};

const withdrawMember = async (member, status) => {
  await updateMember(context, member.id, { status });
  await chatLifecycle.withdrawMember(context, member.id, status);
};

const eraseMember = async member => {
  await withdrawMember(member, STATUS_DELETED);
  await chatLifecycle.eraseData(context, member.id);
  await context.db.deleteFrom('members').where('id', '=', member.id).execute();
};

const reportMessage = (reporter, message) =>
  server.sendRequest(reporter, 'POST', '/reports', {
    targetType: 'message',
    targetId: message.id,
    reason: 'harassment',
  });

const findRow = (table, id) =>
  context.db
    .selectFrom(table)
    .selectAll()
    .where('id', '=', id)
    .executeTakeFirst();

test('a block hides the chat and its unread message from the blocker', async () => {
  const { lena, sofia, conversationId } = await createChatWithMessage();
  await blockMember(context, lena.id, sofia.id);

  assert.deepEqual(await readInbox(server, lena), {
    items: [],
    nextCursor: null,
    unreadCount: 0,
  });
  assert.equal(
    (await requestMessages(server, lena, conversationId)).status,
    404,
  );
});

test('the blocked member’s messages are refused', async () => {
  const { lena, sofia, conversationId } = await createChatWithMessage();
  const socket = await server.connectSocket(sofia);
  await blockMember(context, lena.id, sofia.id);

  const ack = await sendOverSocket(socket, { conversationId, text: 'Hi' });

  assert.equal(ack.error.code, 'blocked');
});

test('the blocked member keeps a read-only thread without the blocker’s profile', async () => {
  const { lena, sofia, conversationId, message } = await createChatWithMessage({
    photoCount: 1,
  });
  await blockMember(context, sofia.id, lena.id);

  const { items, conversation } = await readMessages(
    server,
    lena,
    conversationId,
  );

  assert.deepEqual(items, [message]);
  assert.equal(conversation.canMessage, false);
  assert.deepEqual(conversation.peer, {
    id: sofia.id,
    firstName: 'Sofia',
    photo: null,
  });
  assert.deepEqual(conversation.sharedInterests, []);
});

test('the blocked member clears her badge without the blocker hearing of it', async () => {
  const { lena, sofia, conversationId } = await createChatWithMessage();
  await blockMember(context, sofia.id, lena.id);
  const socket = await server.connectSocket(lena);
  const blockerSocket = await server.connectSocket(sofia);

  await socket.emitWithAck(CONVERSATION_READ, { conversationId, seq: 1 });

  assert.equal((await readInbox(server, lena)).unreadCount, 0);
  assert.deepEqual(await collectEvents(blockerSocket, CONVERSATION_READ), []);
});

test('unblocking restores the chat', async () => {
  const { lena, sofia } = await createChatWithMessage();
  await blockMember(context, lena.id, sofia.id);
  await unblockMember(context, lena.id, sofia.id);
  assert.equal((await readInbox(server, lena)).items[0].canMessage, true);
});

test('a report copies the message, also after its sender blocked the reporter', async () => {
  const { lena, sofia, message } = await createChatWithMessage();
  await blockMember(context, sofia.id, lena.id);

  const { body } = await reportMessage(lena, message);

  assert.equal((await findRow('reports', body.id)).snapshot.text, 'Hello');
});

test('a stranger cannot report a message', async () => {
  const { message } = await createChatWithMessage();
  const { lena: stranger } = await createDirectChat(context);
  assert.equal((await reportMessage(stranger, message)).status, 404);
});

test('a take-down erases the text and photo, live', async () => {
  const { lena, sofia, conversationId } = await createDirectChat(context);
  const photo = await createPhoto(context, sofia);
  const message = await createMessage(context, sofia, conversationId, 'Spam', {
    photoId: photo.id,
  });
  const socket = await server.connectSocket(lena);

  await runInTransaction(context, transaction =>
    chatLifecycle.reportTargets.message.removeContent(transaction, message.id),
  );

  const [updated] = await collectEvents(socket, MESSAGE_UPDATED);
  assert.deepEqual(
    [updated.isRemoved, updated.text, updated.photo],
    [true, '', null],
  );
  assert.equal(
    (await server.sendRequest(null, 'GET', message.imageUrl)).status,
    404,
  );
});

test('a suspension closes the chat for her peer, live', async () => {
  const { lena, sofia, conversationId } = await createChatWithMessage();
  const socket = await server.connectSocket(lena);

  await withdrawMember(sofia, STATUS_SUSPENDED);

  assert.deepEqual(await collectEvents(socket, CONVERSATION_UPDATED), [
    { conversationId },
  ]);
  const ack = await sendOverSocket(socket, { conversationId, text: 'Hi' });
  assert.equal(ack.error.code, 'blocked');
});

test('a deletion shows "Deleted member" at once, with no trace of her', async () => {
  const { lena, sofia, conversationId } = await createChatWithMessage();
  const socket = await server.connectSocket(lena);

  await withdrawMember(sofia, STATUS_DELETED);

  const page = await readMessages(server, lena, conversationId);
  assert.equal(page.conversation.title, 'Deleted member');
  assert.equal(page.items[0].senderName, 'Deleted member');
  assert.doesNotMatch(
    JSON.stringify(page),
    new RegExp(`Sofia|Hello|${sofia.id}`),
  );
  assert.deepEqual(await collectEvents(socket, MEMBER_HIDDEN), [
    { memberId: sofia.id },
  ]);
});

test('a deletion removes the system lines that name her', async () => {
  const { lena, sofia } = await createDirectChat(context);
  const groupId = await createGroupChat(context, [lena, sofia]);
  await withdrawMember(sofia, STATUS_DELETED);
  assert.deepEqual(await readTexts(server, lena, groupId), []);
});

test('erasure empties her stored messages', async () => {
  const { sofia, message } = await createChatWithMessage();
  await eraseMember(sofia);
  const { text, senderId } = await findRow('messages', message.id);
  assert.deepEqual([text, senderId], ['', null]);
});

test('an erased member’s unread message can still be cleared', async () => {
  const { lena, sofia, conversationId } = await createChatWithMessage();
  await eraseMember(sofia);
  const socket = await server.connectSocket(lena);

  await socket.emitWithAck(CONVERSATION_READ, { conversationId, seq: 1 });

  const inbox = await readInbox(server, lena);
  assert.deepEqual([inbox.items[0].readSeq, inbox.unreadCount], [1, 0]);
});

test('a chat is deleted when both of its members are erased', async () => {
  const { lena, sofia, conversationId } = await createChatWithMessage();
  await eraseMember(sofia);
  await eraseMember(lena);
  assert.equal(await findRow('conversations', conversationId), undefined);
});

test('her export holds her own messages only', async () => {
  const { lena, conversationId } = await createChatWithMessage();
  const reply = await createMessage(context, lena, conversationId, 'Reply');

  const { messages } = await chatLifecycle.exportData(context, lena.id);

  assert.deepEqual(messages, [reply]);
});

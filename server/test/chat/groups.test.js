import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';
import {
  CONVERSATION_REMOVED,
  CONVERSATION_TYPING,
  CONVERSATION_UPDATED,
  MESSAGE_PAGE_SIZE,
} from '@amikina/rules/chat';
import { CONVERSATION_READ, MESSAGE_NEW } from '@amikina/rules/socketEvents';
import {
  addConversationMember,
  removeConversationMember,
  updateEventConversation,
} from '../../src/features/chat/actions.js';
import { blockMember } from '../../src/features/safety/blocks.js';
import {
  createGroupChat,
  createMessage,
  createMessages,
} from '../support/chatFactories.js';
import { createMember } from '../support/memberFactories.js';
import {
  collectPushes,
  createPushToken,
  createRecordingPushSender,
} from '../support/notificationFactories.js';
import { startTestServer } from '../support/testServer.js';
import { collectEvents } from '../support/testSocket.js';
import {
  readInbox,
  readTexts,
  requestMessages,
  sendOverSocket,
} from './chatClient.js';

let server;
let context;
before(async () => {
  server = await startTestServer({ pushSender: createRecordingPushSender() });
  ({ context } = server);
});
after(() => server.close());

const createNamedMember = firstName =>
  createMember(context, { firstName, photoCount: 0 });

const createGroup = async () => {
  const members = await Promise.all(
    ['Anna', 'Bea', 'Cleo'].map(createNamedMember),
  );
  const [anna, bea, cleo] = members;
  return {
    anna,
    bea,
    cleo,
    conversationId: await createGroupChat(context, members),
  };
};

test('joining posts one line that adds to no badge', async () => {
  const { anna, bea, conversationId } = await createGroup();
  await addConversationMember(context, conversationId, bea.id);

  assert.deepEqual(await readTexts(server, anna, conversationId), [
    'Bea joined',
    'Cleo joined',
  ]);
  assert.equal((await readInbox(server, anna)).unreadCount, 0);
});

test('a newcomer can read earlier messages, which are not unread', async () => {
  const { anna, conversationId } = await createGroup();
  await createMessage(context, anna, conversationId, 'Bring boots');
  const dana = await createNamedMember('Dana');

  await addConversationMember(context, conversationId, dana.id);

  assert.ok(
    (await readTexts(server, dana, conversationId)).includes('Bring boots'),
  );
  assert.equal((await readInbox(server, dana)).unreadCount, 0);
});

test('leaving takes the chat and its unread message off her list', async () => {
  const { anna, bea, conversationId } = await createGroup();
  await createMessage(context, anna, conversationId, 'Unread');
  const socket = await server.connectSocket(bea);

  await removeConversationMember(context, conversationId, bea.id);

  assert.deepEqual(await readInbox(server, bea), {
    items: [],
    nextCursor: null,
    unreadCount: 0,
  });
  assert.deepEqual(await collectEvents(socket, CONVERSATION_REMOVED), [
    { conversationId },
  ]);
});

test('a member who left can neither read, receive nor write', async () => {
  const { anna, bea, conversationId } = await createGroup();
  const socket = await server.connectSocket(bea);
  await removeConversationMember(context, conversationId, bea.id);

  await createMessage(context, anna, conversationId, 'Later');
  const ack = await sendOverSocket(socket, { conversationId, text: 'Hi' });

  assert.equal(ack.error.code, 'not_found');
  assert.deepEqual(await collectEvents(socket, MESSAGE_NEW), []);
  assert.equal(
    (await requestMessages(server, bea, conversationId)).status,
    404,
  );
});

for (const [writerKey, readerKey] of [
  ['bea', 'anna'],
  ['anna', 'bea'],
]) {
  test(`after anna blocks bea, nothing of ${writerKey}’s reaches ${readerKey}`, async () => {
    const group = await createGroup();
    const {
      anna,
      bea,
      conversationId,
      [writerKey]: writer,
      [readerKey]: reader,
    } = group;
    await blockMember(context, anna.id, bea.id);
    await createPushToken(context, reader);
    const readerSocket = await server.connectSocket(reader);
    const writerSocket = await server.connectSocket(writer);

    await writerSocket.emitWithAck(CONVERSATION_TYPING, { conversationId });
    await createMessage(context, writer, conversationId, 'Withheld');

    const inbox = await readInbox(server, reader);
    assert.equal(inbox.unreadCount, 0);
    assert.equal(inbox.items[0].lastMessage.text, 'Cleo joined');
    assert.ok(!inbox.items[0].memberIds.includes(writer.id));
    assert.ok(
      !(await readTexts(server, reader, conversationId)).includes('Withheld'),
    );
    assert.deepEqual(await collectEvents(readerSocket, MESSAGE_NEW), []);
    assert.deepEqual(
      await collectEvents(readerSocket, CONVERSATION_TYPING),
      [],
    );
    assert.deepEqual(await collectPushes(context, reader), []);
  });
}

test('a third member still gets a blocked member’s message', async () => {
  const { anna, bea, cleo, conversationId } = await createGroup();
  await blockMember(context, anna.id, bea.id);
  await createPushToken(context, cleo);
  const socket = await server.connectSocket(cleo);

  const message = await createMessage(context, bea, conversationId, 'Hello');

  assert.deepEqual(await collectEvents(socket, MESSAGE_NEW), [message]);
  const [{ title, body }] = await collectPushes(context, cleo);
  assert.deepEqual([title, body], ['Sunday hike', 'New message from Bea']);
});

test('a block takes her earlier unread message off the badge', async () => {
  const { anna, bea, conversationId } = await createGroup();
  await createMessage(context, bea, conversationId, 'Unread');
  await blockMember(context, anna.id, bea.id);
  assert.equal((await readInbox(server, anna)).unreadCount, 0);
});

test('history continues past more than a page of withheld messages', async () => {
  const { anna, bea, conversationId } = await createGroup();
  await createMessages(context, bea, conversationId, MESSAGE_PAGE_SIZE + 5);
  await blockMember(context, anna.id, bea.id);
  assert.deepEqual(await readTexts(server, anna, conversationId), [
    'Cleo joined',
  ]);
});

test('a read mark in a group is not shown to the others', async () => {
  const { anna, bea, conversationId } = await createGroup();
  const socket = await server.connectSocket(anna);
  const otherSocket = await server.connectSocket(bea);

  await socket.emitWithAck(CONVERSATION_READ, { conversationId, seq: 1 });

  assert.deepEqual(await collectEvents(otherSocket, CONVERSATION_READ), []);
});

test('a new title reaches the members', async () => {
  const { bea, conversationId } = await createGroup();
  const socket = await server.connectSocket(bea);

  await updateEventConversation(context, conversationId, { title: 'Picnic' });

  assert.deepEqual(await collectEvents(socket, CONVERSATION_UPDATED), [
    { conversationId },
  ]);
  assert.equal((await readInbox(server, bea)).items[0].title, 'Picnic');
});

import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';
import {
  CONVERSATION_TYPING,
  MAX_UNREAD_COUNT,
  MESSAGE_PAGE_SIZE,
  MESSAGE_UPDATED,
} from '@amikina/rules/chat';
import { CONVERSATION_READ } from '@amikina/rules/socketEvents';
import { DEFAULT_PAGE_SIZE } from '../../src/database/pagination.js';
import {
  postNotice,
  updateMeetSuggestion,
} from '../../src/features/chat/actions.js';
import { updateMember } from '../../src/features/members/actions.js';
import {
  createDirectChat,
  createGroupChat,
  createMessage,
  createMessages,
} from '../support/chatFactories.js';
import { startTestServer } from '../support/testServer.js';
import { collectEvents } from '../support/testSocket.js';
import { readInbox, readMessages, requestMessages } from './chatClient.js';

const SUGGESTION = { dateTime: '2027-03-13T09:00:00.000Z', place: 'Café' };

let server;
let context;
before(async () => {
  server = await startTestServer();
  ({ context } = server);
});
after(() => server.close());

const listSeqs = messages => messages.map(message => message.seq);

test('the list puts the latest message first and totals the unread ones', async () => {
  const { lena, sofia, conversationId } = await createDirectChat(context);
  const groupId = await createGroupChat(context, [sofia, lena]);
  await createMessage(context, sofia, groupId, 'Welcome');
  context.clock.advanceTime(1000);
  await createMessages(context, sofia, conversationId, 2);

  const inbox = await readInbox(server, lena);

  assert.deepEqual(
    inbox.items.map(item => [
      item.title,
      item.lastMessage.text,
      item.unreadCount,
    ]),
    [
      ['Sofia', 'Message 2', 2],
      ['Sunday hike', 'Welcome', 1],
    ],
  );
  assert.equal(inbox.unreadCount, 3);
});

test('a direct chat is listed as new until its first message', async () => {
  const { lena, conversationId } = await createDirectChat(context);
  await createGroupChat(context, [lena]);
  const listNewIds = async () => {
    const { body } = await server.sendRequest(
      lena,
      'GET',
      '/conversations/new',
    );
    return body.items.map(item => item.id);
  };
  assert.deepEqual(await listNewIds(), [conversationId]);

  await createMessage(context, lena, conversationId, 'Hello');

  assert.deepEqual(await listNewIds(), []);
});

test('the list pages through chats of the same instant without repeats', async () => {
  const { lena } = await createDirectChat(context);
  for (let count = 0; count < DEFAULT_PAGE_SIZE; count++) {
    await createGroupChat(context, [lena]);
  }

  const firstPage = await readInbox(server, lena);
  const lastPage = await readInbox(
    server,
    lena,
    `?cursor=${firstPage.nextCursor}`,
  );

  const ids = [...firstPage.items, ...lastPage.items].map(item => item.id);
  assert.equal(new Set(ids).size, DEFAULT_PAGE_SIZE + 1);
  assert.equal(lastPage.nextCursor, null);
});

test('a chat names the interests that the two share', async () => {
  const { lena, sofia, conversationId } = await createDirectChat(context);
  await updateMember(context, sofia.id, { interests: ['coffee', 'yoga'] });

  const { body } = await server.sendRequest(
    lena,
    'GET',
    `/conversations/${conversationId}`,
  );

  assert.deepEqual(body.sharedInterests, ['coffee']);
});

test('unread counts stop at their cap', async () => {
  const { lena, sofia, conversationId } = await createDirectChat(context);
  await createMessages(context, sofia, conversationId, MAX_UNREAD_COUNT + 1);
  assert.equal((await readInbox(server, lena)).unreadCount, MAX_UNREAD_COUNT);
});

test('sending does not mark received messages as read', async () => {
  const { lena, sofia, conversationId } = await createDirectChat(context);
  await createMessage(context, sofia, conversationId, 'Unseen');
  await createMessage(context, lena, conversationId, 'Queued earlier');
  assert.equal((await readInbox(server, lena)).unreadCount, 1);
});

test('a notice is unread for everyone but its actor', async () => {
  const { lena, sofia, conversationId } = await createDirectChat(context);
  await postNotice(context, conversationId, {
    text: 'Agreed',
    actorId: lena.id,
  });
  assert.equal((await readInbox(server, lena)).unreadCount, 0);
  assert.equal((await readInbox(server, sofia)).unreadCount, 1);
});

test('history pages from the newest message to the oldest', async () => {
  const { lena, conversationId } = await createDirectChat(context);
  await createMessages(context, lena, conversationId, MESSAGE_PAGE_SIZE + 2);

  const firstPage = await readMessages(server, lena, conversationId);
  const lastPage = await readMessages(
    server,
    lena,
    conversationId,
    `?cursor=${firstPage.nextCursor}`,
  );

  assert.equal(firstPage.items[0].seq, MESSAGE_PAGE_SIZE + 2);
  assert.deepEqual(listSeqs(lastPage.items), [2, 1]);
  assert.equal(lastPage.nextCursor, null);
});

test('catching up returns later messages and earlier ones that changed', async () => {
  const { lena, conversationId } = await createDirectChat(context);
  const { id } = await createMessage(context, lena, conversationId, '', {
    meetSuggestion: SUGGESTION,
  });
  await createMessage(context, lena, conversationId, 'Seen');
  const accepted = { ...SUGGESTION, status: 'accepted' };
  await updateMeetSuggestion(context, id, accepted);
  await createMessage(context, lena, conversationId, 'Missed');

  const page = await readMessages(server, lena, conversationId, '?afterSeq=2');

  assert.deepEqual(listSeqs(page.items), [3]);
  assert.deepEqual(
    page.changedItems.map(message => message.meetSuggestion),
    [accepted],
  );
});

test('a changed card is delivered live with a higher version', async () => {
  const { lena, sofia, conversationId } = await createDirectChat(context);
  const message = await createMessage(context, lena, conversationId, '', {
    meetSuggestion: SUGGESTION,
  });
  const socket = await server.connectSocket(sofia);
  const meetSuggestion = { ...SUGGESTION, status: 'cancelled' };

  await updateMeetSuggestion(context, message.id, meetSuggestion);

  assert.deepEqual(await collectEvents(socket, MESSAGE_UPDATED), [
    { ...message, meetSuggestion, version: 2 },
  ]);
});

test('a malformed cursor or sequence number is refused', async () => {
  const { lena, conversationId } = await createDirectChat(context);
  for (const query of ['?cursor=abc', '?afterSeq=-1', '?afterSeq=1e99']) {
    const { body } = await requestMessages(server, lena, conversationId, query);
    assert.equal(body.error.code, 'invalid', query);
  }
});

test('a read mark lowers the badge and reaches the peer and her own phones', async () => {
  const { lena, sofia, conversationId } = await createDirectChat(context);
  await createMessages(context, sofia, conversationId, 3);
  const socket = await server.connectSocket(lena);
  const peerSocket = await server.connectSocket(sofia);

  await socket.emitWithAck(CONVERSATION_READ, { conversationId, seq: 2 });

  const expectedMarks = [{ conversationId, memberId: lena.id, seq: 2 }];
  assert.deepEqual(
    await collectEvents(socket, CONVERSATION_READ),
    expectedMarks,
  );
  assert.deepEqual(
    await collectEvents(peerSocket, CONVERSATION_READ),
    expectedMarks,
  );
  assert.equal((await readInbox(server, lena)).unreadCount, 1);
  assert.equal((await readInbox(server, sofia)).items[0].peerReadSeq, 2);
});

test('a read mark moves neither backwards nor past the last message', async () => {
  const { lena, sofia, conversationId } = await createDirectChat(context);
  await createMessages(context, sofia, conversationId, 2);
  const socket = await server.connectSocket(lena);

  await socket.emitWithAck(CONVERSATION_READ, { conversationId, seq: 99 });
  await socket.emitWithAck(CONVERSATION_READ, { conversationId, seq: 1 });

  assert.equal((await readInbox(server, lena)).items[0].readSeq, 2);
});

test('a typing hint reaches the peer only', async () => {
  const { lena, sofia, conversationId } = await createDirectChat(context);
  const socket = await server.connectSocket(lena);
  const peerSocket = await server.connectSocket(sofia);

  await socket.emitWithAck(CONVERSATION_TYPING, { conversationId });

  assert.deepEqual(await collectEvents(peerSocket, CONVERSATION_TYPING), [
    { conversationId, memberId: lena.id, firstName: 'Lena' },
  ]);
  assert.deepEqual(await collectEvents(socket, CONVERSATION_TYPING), []);
});

test('a stranger cannot read, mark or type in a chat', async () => {
  const { conversationId } = await createDirectChat(context);
  const { lena: stranger } = await createDirectChat(context);
  const socket = await server.connectSocket(stranger);

  const replies = [
    await readMessages(server, stranger, conversationId),
    await socket.emitWithAck(CONVERSATION_READ, { conversationId, seq: 1 }),
    await socket.emitWithAck(CONVERSATION_TYPING, { conversationId }),
  ];

  assert.deepEqual(
    replies.map(reply => reply.error.code),
    ['not_found', 'not_found', 'not_found'],
  );
});

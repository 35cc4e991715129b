import {
  CONVERSATION_REMOVED,
  MESSAGE_PAGE_SIZE,
  MESSAGE_UPDATED,
} from '@amikina/rules/chat';
import {
  CONVERSATION_READ,
  MEMBER_HIDDEN,
  MESSAGE_NEW,
} from '@amikina/rules/socketEvents';
import { chatFeature } from '../../src/features/chat/feature';
import { useInbox } from '../../src/features/chat/store/inbox';
import { useReadMarkStore } from '../../src/features/chat/store/readMarks';
import { getThread } from '../../src/features/chat/store/thread';
import {
  ACK_DELAY_MS,
  advanceTime,
  buildId,
  createTestPhone,
  MY_ID,
  startSession,
} from '../support';
import { addConversation, addMessage } from '../support/routes/chat';

const HISTORY_ROUTE = 'GET /conversations/:id/messages';

let phone;
let state;
let conversation;
let app;

const readThread = (id = conversation.id) => getThread(app.session, id);
const readInbox = () => useInbox.getStore(app.session).getState();
const listSeqs = id => readThread(id).messages.map(message => message.seq);

const pushEvent = async (event, payload) => {
  phone.emitter.push(event, payload);
  await advanceTime();
};

beforeEach(async () => {
  phone = createTestPhone();
  ({ state } = phone.api);
  conversation = addConversation(state);
  addMessage(state, conversation);
  app = await startSession(phone, { features: [chatFeature] });
  await Promise.all([readThread().refresh(), readInbox().refresh()]);
});

afterEach(() => app.stop());

test('the next message is added without a request', async () => {
  await pushEvent(MESSAGE_NEW, addMessage(state, conversation));

  expect(listSeqs()).toEqual([1, 2]);
  expect(phone.api.listRequests(HISTORY_ROUTE)).toHaveLength(1);
});

test('a gap is filled from the last sequence number held', async () => {
  addMessage(state, conversation);
  await pushEvent(MESSAGE_NEW, addMessage(state, conversation));

  expect(listSeqs()).toEqual([1, 2, 3]);
  expect(phone.api.listRequests(HISTORY_ROUTE).at(-1).query).toEqual({
    afterSeq: 1,
  });
});

test('a gap longer than a page leaves no hole', async () => {
  const addedSeqs = Array.from(
    { length: MESSAGE_PAGE_SIZE + 5 },
    () => addMessage(state, conversation).seq,
  );

  await readThread().refresh();
  await readThread().loadOlder();

  expect(listSeqs()).toEqual([1, ...addedSeqs]);
});

test('a message that arrives during a request survives its older response', async () => {
  const release = phone.api.deferNext(HISTORY_ROUTE);
  readThread().refresh();
  await advanceTime();
  await pushEvent(MESSAGE_NEW, addMessage(state, conversation));

  release();
  await advanceTime();

  expect(listSeqs()).toEqual([1, 2]);
});

test('catching up applies a change to an earlier message', async () => {
  Object.assign(state.messages[0], { version: 2, isRemoved: true, text: '' });
  await readThread().refresh();
  expect(readThread().messages).toMatchObject([{ isRemoved: true }]);
});

test('an older version does not replace a newer one', async () => {
  const [message] = state.messages;
  await pushEvent(MESSAGE_UPDATED, { ...message, version: 3 });
  await pushEvent(MESSAGE_UPDATED, { ...message, version: 2 });

  expect(readThread().messages).toMatchObject([{ version: 3 }]);
  expect(readInbox().items[0].lastMessage.version).toBe(3);
});

test('a repeated delivery counts as one unread message', async () => {
  const message = addMessage(state, conversation);
  await pushEvent(MESSAGE_NEW, message);
  await pushEvent(MESSAGE_NEW, message);
  expect(readInbox().extra.unreadCount).toBe(1);
});

test('a message from her other phone appears without being unread', async () => {
  await pushEvent(
    MESSAGE_NEW,
    addMessage(state, conversation, { senderId: MY_ID }),
  );

  expect(listSeqs()).toEqual([1, 2]);
  expect(readInbox().extra.unreadCount).toBe(0);
});

test('reading on her other phone clears the badge', async () => {
  await pushEvent(MESSAGE_NEW, addMessage(state, conversation));
  await pushEvent(CONVERSATION_READ, {
    conversationId: conversation.id,
    memberId: MY_ID,
    seq: 2,
  });
  expect(readInbox().extra.unreadCount).toBe(0);
});

test('a read mark made offline is sent on reconnecting', async () => {
  phone.setOnline(false);
  useReadMarkStore
    .getStore(app.session)
    .getState()
    .markRead(conversation.id, 1);

  phone.setOnline(true);
  await advanceTime(ACK_DELAY_MS);

  expect(conversation.readSeq).toBe(1);
});

test('a removed chat leaves the inbox and the cache', async () => {
  state.conversations = [];
  await pushEvent(CONVERSATION_REMOVED, { conversationId: conversation.id });

  expect(readInbox().items).toEqual([]);
  expect(JSON.stringify(app.session.cache.listEntries())).not.toContain(
    'Message 1',
  );
});

test('a hidden member’s group messages are purged before the server answers', async () => {
  const group = addConversation(state, { title: 'Hike', peer: null });
  const memberId = buildId();
  addMessage(state, group, { senderId: memberId });
  addMessage(state, group, { senderId: MY_ID });
  await readThread(group.id).refresh();
  phone.api.deferNext(HISTORY_ROUTE);

  await pushEvent(MEMBER_HIDDEN, { memberId });

  expect(listSeqs(group.id)).toEqual([2]);
});

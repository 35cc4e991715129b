import {
  KIND_MESSAGE,
  MESSAGE_PAGE_SIZE,
  STATE_SENT,
} from '@amikina/rules/chat';
import { NOT_FOUND } from '@amikina/rules/refusals';
import {
  CONVERSATION_READ,
  MESSAGE_ACK,
  MESSAGE_SEND,
} from '@amikina/rules/socketEvents';
import { buildId, buildPhoto, MY_ID } from '../builders';
import { Refusal } from '../Refusal';

const findConversation = (state, conversationId) => {
  const conversation = state.conversations.find(
    item => item.id === conversationId,
  );
  if (!conversation) {
    throw new Refusal(NOT_FOUND);
  }
  return conversation;
};

/** Stores a direct chat with `title`, or a group chat when `peer` is null. */
export const addConversation = (
  state,
  {
    title = 'Sofia',
    peer = { id: buildId(), firstName: title, photo: null },
    ...overrides
  } = {},
) => {
  const conversation = {
    id: buildId(),
    type: peer ? 'direct' : 'event',
    eventId: peer ? null : buildId(),
    title,
    photo: null,
    peer,
    memberIds: peer ? [MY_ID, peer.id] : [MY_ID],
    sharedInterests: [],
    canMessage: true,
    lastMessage: null,
    lastMessageAt: new Date().toISOString(),
    lastSeq: 0,
    readSeq: 0,
    peerReadSeq: 0,
    unreadCount: 0,
    ...overrides,
  };
  state.conversations.push(conversation);
  return conversation;
};

/** Stores the next message of `conversation`, from its peer unless `overrides` say otherwise. */
export const addMessage = (state, conversation, overrides) => {
  conversation.lastSeq += 1;
  const message = {
    id: buildId(),
    conversationId: conversation.id,
    seq: conversation.lastSeq,
    version: 1,
    kind: KIND_MESSAGE,
    clientId: buildId(),
    senderId: conversation.peer?.id ?? null,
    senderName: conversation.peer?.firstName ?? null,
    text: `Message ${conversation.lastSeq}`,
    photo: null,
    meetSuggestion: null,
    isRemoved: false,
    state: STATE_SENT,
    createdAt: new Date().toISOString(),
    ...overrides,
  };
  conversation.lastMessage = message;
  state.messages.push(message);
  return message;
};

const listMessages = ({ state, params, query }) => {
  const conversation = findConversation(state, params.id);
  const { afterSeq = 0, cursor = Infinity } = query;
  const messages = state.messages
    .filter(message => message.conversationId === conversation.id)
    .reverse();
  const inRange = messages.filter(
    ({ seq }) => seq > afterSeq && seq < Number(cursor),
  );
  const items = inRange.slice(0, MESSAGE_PAGE_SIZE);
  return {
    conversation,
    items,
    changedItems: messages.filter(
      ({ seq, version }) => seq <= afterSeq && version > 1,
    ),
    nextCursor: inRange.length > items.length ? String(items.at(-1).seq) : null,
  };
};

const handleSend = ({ state, payload, push }) => {
  const { clientId, conversationId, photoId, ...content } = payload;
  const { error, isAckLost } = state.sendFaults.shift() ?? {};
  if (error) {
    push(MESSAGE_ACK, { clientId, error });
    return;
  }
  const message =
    state.messages.find(stored => stored.clientId === clientId) ??
    addMessage(state, findConversation(state, conversationId), {
      ...content,
      clientId,
      senderId: MY_ID,
      senderName: state.me.firstName,
      photo: photoId ? buildPhoto({ id: photoId }) : null,
    });
  if (!isAckLost) {
    push(MESSAGE_ACK, { clientId, message });
  }
};

export const chatRoutes = {
  // Each `{ error }` or `{ isAckLost }` in sendFaults applies to one message:send.
  createState: () => ({
    conversations: [],
    newConversations: [],
    messages: [],
    sendFaults: [],
  }),
  routes: {
    'GET /conversations': ({ state }) => ({
      items: state.conversations,
      nextCursor: null,
      unreadCount: state.conversations.reduce(
        (sum, item) => sum + item.unreadCount,
        0,
      ),
    }),
    'GET /conversations/new': ({ state }) => ({
      items: state.newConversations,
      nextCursor: null,
    }),
    'GET /conversations/:id': ({ state, params }) =>
      findConversation(state, params.id),
    'GET /conversations/:id/messages': listMessages,
  },
  socketHandlers: {
    [MESSAGE_SEND]: handleSend,
    [CONVERSATION_READ]: ({ state, payload, push }) => {
      state.conversations
        .filter(conversation => conversation.id === payload.conversationId)
        .forEach(conversation =>
          Object.assign(conversation, { readSeq: payload.seq, unreadCount: 0 }),
        );
      push(CONVERSATION_READ, { ...payload, memberId: MY_ID });
    },
  },
};

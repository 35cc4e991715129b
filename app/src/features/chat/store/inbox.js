import { isUnreadFor, MAX_UNREAD_COUNT } from '@amikina/rules/chat';
import { useStore } from 'zustand';
import {
  listConversations,
  listNewConversations,
} from '../../../services/chatApi';
import { defineCachedList } from '../../../store/cachedList';
import { useSession } from '../../../store/sessionContext';

export const useInbox = defineCachedList({
  name: 'chat.inbox',
  fetchPage: listConversations,
  involvesMember: ({ peer, lastMessage }, memberId) =>
    peer?.id === memberId || lastMessage?.senderId === memberId,
});

/** Her chats without a message, including those beyond the inbox's loaded pages. */
export const useNewConversations = defineCachedList({
  name: 'chat.new',
  fetchPage: listNewConversations,
  involvesMember: ({ peer }, memberId) => peer.id === memberId,
});

export const useUnreadTotal = () => useInbox().extra.unreadCount ?? 0;

const getInbox = session => useInbox.getStore(session).getState();

const findConversation = (inbox, conversationId) =>
  inbox.items.find(item => item.id === conversationId);

/** The conversation's row in the inbox, if loaded. It causes no request. */
export const useInboxConversation = conversationId =>
  useStore(useInbox.getStore(useSession()), inbox =>
    findConversation(inbox, conversationId),
  );

export const refreshInbox = session => getInbox(session).refresh();

const updateConversation = (inbox, conversation, changes) =>
  inbox.updateItems(items =>
    items.map(item => (item === conversation ? { ...item, ...changes } : item)),
  );

const addUnread = (count, addedCount) =>
  Math.max(0, Math.min(count + addedCount, MAX_UNREAD_COUNT));

const addToUnreadTotal = (inbox, addedCount) => {
  if (addedCount !== 0) {
    inbox.updateExtra(extra => ({
      unreadCount: addUnread(extra.unreadCount, addedCount),
    }));
  }
};

/** Applies a new or changed message. What cannot be derived from it is fetched. */
export const applyMessageToInbox = (session, message) => {
  const inbox = getInbox(session);
  const conversation = findConversation(inbox, message.conversationId);
  if (!conversation || message.seq > conversation.lastSeq + 1) {
    inbox.refresh();
    return;
  }
  if (message.seq <= conversation.lastSeq) {
    const { lastMessage } = conversation;
    if (
      lastMessage?.id === message.id &&
      lastMessage.version < message.version
    ) {
      updateConversation(inbox, conversation, { lastMessage: message });
    }
    return;
  }
  const addedCount = isUnreadFor(message, session.accountId) ? 1 : 0;
  inbox.updateItems(items => [
    {
      ...conversation,
      lastMessage: message,
      lastMessageAt: message.createdAt,
      lastSeq: message.seq,
      unreadCount: addUnread(conversation.unreadCount, addedCount),
    },
    ...items.filter(item => item !== conversation),
  ]);
  addToUnreadTotal(inbox, addedCount);
};

/** Applies her own read mark, made on this phone or another. */
export const applyReadToInbox = (session, { conversationId, seq }) => {
  const inbox = getInbox(session);
  const conversation = findConversation(inbox, conversationId);
  if (!conversation || seq < conversation.lastSeq) {
    inbox.refresh();
    return;
  }
  updateConversation(inbox, conversation, { readSeq: seq, unreadCount: 0 });
  if (inbox.extra.unreadCount < MAX_UNREAD_COUNT) {
    addToUnreadTotal(inbox, -conversation.unreadCount);
  } else {
    inbox.refresh();
  }
};

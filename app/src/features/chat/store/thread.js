import { MESSAGE_PAGE_SIZE } from '@amikina/rules/chat';
import { listMessages } from '../../../services/chatApi';
import { defineCachedQuery } from '../../../store/cachedQuery';
import { fetchThread, mergeMessages } from './threadSync';

const EMPTY_THREAD = {
  conversation: null,
  // Oldest first.
  messages: [],
  // No message between the oldest one held and this seq is missing.
  syncedSeq: 0,
  // The conversation's last seq at the latest request; null before the first.
  fetchedSeq: null,
  olderCursor: null,
  isLoadingOlder: false,
  olderError: null,
};

const createActions = ({ session, key, set, get, applyLocalChange }) => ({
  /** Takes a new or changed message, and catches up if any before it are missing. */
  receiveMessage: message => {
    const { messages, syncedSeq, hasData } = get();
    const isBeforeOldest =
      message.seq <= syncedSeq && message.seq < messages[0]?.seq;
    if (isBeforeOldest) {
      return;
    }
    const followsGap = !hasData || message.seq > syncedSeq + 1;
    applyLocalChange({
      messages: mergeMessages(messages, [message]),
      syncedSeq: followsGap ? syncedSeq : Math.max(syncedSeq, message.seq),
    });
    if (followsGap) {
      get().refreshIfIdle();
    }
  },

  receiveReadMark: ({ memberId, seq }) => {
    const { conversation } = get();
    const field = memberId === session.accountId ? 'readSeq' : 'peerReadSeq';
    if (!conversation || seq > conversation[field]) {
      applyLocalChange({
        conversation: conversation && { ...conversation, [field]: seq },
      });
    }
  },

  loadOlder: async () => {
    const { olderCursor: cursor, isLoadingOlder } = get();
    if (!cursor || isLoadingOlder) {
      return;
    }
    set({ isLoadingOlder: true, olderError: null });
    try {
      const page = await listMessages(session.client, key, { cursor });
      if (get().olderCursor === cursor) {
        applyLocalChange({
          messages: mergeMessages(get().messages, page.items),
          olderCursor: page.nextCursor,
        });
      }
    } catch (olderError) {
      set({ olderError });
    } finally {
      set({ isLoadingOlder: false });
    }
  },

  purgeMember: memberId => {
    const { conversation, messages, clear } = get();
    if (conversation?.peer?.id === memberId) {
      clear();
    } else if (messages.some(message => message.senderId === memberId)) {
      applyLocalChange({
        messages: messages.filter(message => message.senderId !== memberId),
        fetchedSeq: null,
      });
    }
  },
});

/** One conversation with its messages, keyed by conversation id. */
export const useThread = defineCachedQuery({
  name: 'chat.thread',
  emptyState: EMPTY_THREAD,
  fetchState: fetchThread,
  createActions,
  selectPersisted: ({ conversation, messages, syncedSeq }) => ({
    conversation,
    syncedSeq,
    messages: messages.slice(-MESSAGE_PAGE_SIZE),
  }),
});

export const getThread = (session, conversationId) =>
  useThread.getStore(session, conversationId).getState();

import { isUnreadFor } from '@amikina/rules/chat';
import { CONVERSATION_READ } from '@amikina/rules/socketEvents';
import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { createJSONStorage, persist } from 'zustand/middleware';
import { defineStore } from '../../../store/defineStore';
import { useIsForeground } from '../../../store/runtimeContext';
import { useSession } from '../../../store/sessionContext';
import { receiveReadMark } from './liveUpdates';

/** Applies her read marks at once, and keeps those made offline until the socket connects. */
export const useReadMarkStore = defineStore(session =>
  persist(
    (set, get) => ({
      unsentSeqs: {},

      markRead: (conversationId, seq) => {
        const memberId = session.accountId;
        if (!session.socket.emit(CONVERSATION_READ, { conversationId, seq })) {
          set({ unsentSeqs: { ...get().unsentSeqs, [conversationId]: seq } });
        }
        receiveReadMark(session, { conversationId, memberId, seq });
      },

      sendUnsentMarks: () => {
        const marks = Object.entries(get().unsentSeqs);
        if (marks.length > 0) {
          set({ unsentSeqs: {} });
          marks.forEach(([conversationId, seq]) =>
            get().markRead(conversationId, seq),
          );
        }
      },
    }),
    {
      name: 'chat.readMarks',
      version: 1,
      storage: createJSONStorage(() => session.storage),
    },
  ),
);

/** Marks `thread` as read while its screen is focused and the app is in the foreground. */
export const useMarkAsRead = ({ conversation, syncedSeq }) => {
  const markRead = useReadMarkStore(state => state.markRead);
  const isFocused = useIsFocused();
  const isForeground = useIsForeground();
  const conversationId = conversation?.id;
  const shouldMark =
    isFocused && isForeground && syncedSeq > conversation?.readSeq;

  useEffect(() => {
    if (shouldMark) {
      markRead(conversationId, syncedSeq);
    }
  }, [shouldMark, conversationId, syncedSeq, markRead]);
};

/**
 * The seq of the first message that she had not read, fixed once found. A
 * message that arrives live while she is looking does not count.
 */
export const useFirstUnreadSeq = ({ conversation, messages, fetchedSeq }) => {
  const { accountId } = useSession();
  const [seqAtOpening] = useState(messages.at(-1)?.seq ?? 0);
  const [firstUnreadSeq, setFirstUnreadSeq] = useState(null);

  if (firstUnreadSeq === null && conversation) {
    const firstUnread = messages.find(
      message =>
        message.seq > conversation.readSeq &&
        message.seq <= Math.max(seqAtOpening, fetchedSeq ?? 0) &&
        isUnreadFor(message, accountId),
    );
    if (firstUnread) {
      setFirstUnreadSeq(firstUnread.seq);
    }
  }
  return firstUnreadSeq;
};

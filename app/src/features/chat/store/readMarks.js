import { CONVERSATION_READ } from '@amikina/rules/socketEvents';
import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { createJSONStorage, persist } from 'zustand/middleware';
import { defineStore } from '../../../store/defineStore';
import { useIsForeground } from '../../../store/runtimeContext';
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

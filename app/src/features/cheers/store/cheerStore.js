import { DAILY_CAP, NOT_FOUND } from '@amikina/rules/refusals';
import {
  createCheer,
  dismissCheer,
  returnCheer,
} from '../../../services/cheersApi';
import { defineStore } from '../../../store/defineStore';
import { removeReceivedCheer, useStoredAllowance } from './cheerLists';

export const useCheerStore = defineStore(session => (set, get) => {
  const getAllowance = () => useStoredAllowance.getStore(session).getState();

  const showFailure = error => {
    if (error.code === DAILY_CAP.code) {
      getAllowance().refresh();
      get().setCapSheetVisible(true);
    } else {
      session.showToast(error.message);
    }
  };

  const handleAnswerFailure = (cheerId, error) => {
    showFailure(error);
    if (error.code === NOT_FOUND.code) {
      removeReceivedCheer(session, cheerId);
    }
  };

  const trackCheer = async request => {
    set({ pendingCount: get().pendingCount + 1 });
    try {
      const { cheersLeft, resetsAt, conversationId, member } = await request;
      getAllowance().setData({ cheersLeft, resetsAt });
      if (conversationId) {
        get().showNewFriend({ conversationId, member });
      }
    } finally {
      set({ pendingCount: get().pendingCount - 1 });
    }
  };

  return {
    /** The members cheered since the app started, including requests in flight. */
    cheeredIds: [],
    pendingCount: 0,
    isCapSheetVisible: false,
    friendsByConversationId: {},

    setCapSheetVisible: isCapSheetVisible => set({ isCapSheetVisible }),

    markCheered: memberId => {
      if (!get().cheeredIds.includes(memberId)) {
        set({ cheeredIds: [...get().cheeredIds, memberId] });
      }
    },

    showNewFriend: ({ conversationId, member }) => {
      set({
        friendsByConversationId: {
          ...get().friendsByConversationId,
          [conversationId]: member,
        },
      });
      session.navigate('NewFriend', { conversationId });
    },

    purgeMember: memberId =>
      set({
        friendsByConversationId: Object.fromEntries(
          Object.entries(get().friendsByConversationId).filter(
            ([, friend]) => friend.id !== memberId,
          ),
        ),
      }),

    /** Resolves to `{ error }`. A failure has already been shown to her. */
    sendCheer: async memberId => {
      get().markCheered(memberId);
      try {
        await trackCheer(createCheer(session.client, memberId));
        return { error: null };
      } catch (error) {
        set({ cheeredIds: get().cheeredIds.filter(id => id !== memberId) });
        showFailure(error);
        if (error.code === NOT_FOUND.code) {
          session.hideMember(memberId);
        }
        return { error };
      }
    },

    returnReceivedCheer: cheerId =>
      trackCheer(returnCheer(session.client, cheerId)).then(
        () => removeReceivedCheer(session, cheerId),
        error => handleAnswerFailure(cheerId, error),
      ),

    dismissReceivedCheer: cheerId =>
      dismissCheer(session.client, cheerId).then(
        () => removeReceivedCheer(session, cheerId),
        error => handleAnswerFailure(cheerId, error),
      ),
  };
});

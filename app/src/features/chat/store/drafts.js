import { createJSONStorage, persist } from 'zustand/middleware';
import { defineStore } from '../../../store/defineStore';

export const EMPTY_DRAFT = { text: '', localPhoto: null };

const useDraftStore = defineStore(session =>
  persist(
    (set, get) => ({
      drafts: {},

      updateDraft: (conversationId, changes) => {
        const { [conversationId]: previous, ...drafts } = get().drafts;
        const draft = { ...EMPTY_DRAFT, ...previous, ...changes };
        if (draft.text || draft.localPhoto) {
          drafts[conversationId] = draft;
        }
        set({ drafts });
      },
    }),
    {
      name: 'chat.drafts',
      version: 1,
      storage: createJSONStorage(() => session.storage),
    },
  ),
);

export const useDraft = conversationId =>
  useDraftStore(state => state.drafts[conversationId] ?? EMPTY_DRAFT);

/** Returns `updateDraft(changes)`, without subscribing to the draft. */
export const useDraftUpdate = conversationId => {
  const updateDraft = useDraftStore(state => state.updateDraft);
  return changes => updateDraft(conversationId, changes);
};

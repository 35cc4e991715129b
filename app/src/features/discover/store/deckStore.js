import { NOT_FOUND } from '@amikina/rules/refusals';
import { createJSONStorage, persist } from 'zustand/middleware';
import {
  createSkip,
  deleteSkip,
  listStack,
} from '../../../services/discoverApi';
import { defineStore } from '../../../store/defineStore';
import { getMe } from '../../../store/meStore';
import { createRequestSequence } from '../../../store/requestSequence';
import { useCheerStore } from '../../cheers/store/cheerStore';
import { describeSearch } from './search';

export const DIRECTION_CHEER = 1;
export const DIRECTION_SKIP = -1;

/** More cards are requested when this many are left. */
const REFILL_THRESHOLD = 8;

const EMPTY_DECK = { cards: [], hasMore: true, error: null, lastSkipped: null };

const omitMember = (cards, memberId) =>
  cards.filter(card => card.id !== memberId);

const appendMissing = (cards, newCards) => [
  ...cards,
  ...newCards.filter(newCard => !cards.some(card => card.id === newCard.id)),
];

const createLoadActions = (session, set, get) => {
  const requests = createRequestSequence();

  // A page can be read on the server before a swipe that was made meanwhile.
  const isUndecided = card =>
    !get().skippedIds.includes(card.id) &&
    !useCheerStore.getStore(session).getState().cheeredIds.includes(card.id);

  // The server leaves out decided members, so the first page is always the next one.
  const loadFirstPage = async mergeCards => {
    const requestId = requests.start();
    try {
      const page = await listStack(session.client, get().search);
      if (requests.settle(requestId)) {
        set({
          cards: mergeCards(get().cards, page.items.filter(isUndecided)),
          hasMore: page.nextCursor !== null,
          error: null,
        });
      }
    } catch (error) {
      if (requests.settle(requestId)) {
        set({ error });
      }
    }
  };

  return {
    /** Replaces the cards. The top card stays on top if the server still lists it. */
    refresh: () =>
      loadFirstPage(([topCard], pageCards) =>
        appendMissing(
          pageCards.filter(card => card.id === topCard?.id),
          pageCards,
        ),
      ),

    /** Appends cards when few are left. An empty deck always asks again. */
    refill: () => {
      const { cards, hasMore } = get();
      const threshold = hasMore ? REFILL_THRESHOLD : 0;
      if (cards.length <= threshold && !requests.hasPending()) {
        loadFirstPage(appendMissing);
      }
    },

    /** Starts a new deck, and returns true, if her search settings have changed. */
    syncSearch: ({ mumsOnly } = get().search) => {
      const search = describeSearch(getMe(session), mumsOnly);
      const hasChanged =
        JSON.stringify(search) !== JSON.stringify(get().search);
      if (hasChanged) {
        requests.invalidatePending();
        set({ ...EMPTY_DECK, search });
        get().refresh();
      }
      return hasChanged;
    },

    removeMembers: memberIds => {
      const { cards, lastSkipped } = get();
      if (memberIds.includes(lastSkipped?.id)) {
        set({ lastSkipped: null });
      }
      if (cards.some(card => memberIds.includes(card.id))) {
        set({ cards: cards.filter(card => !memberIds.includes(card.id)) });
        get().refill();
      }
    },
  };
};

const createDecisionActions = (session, set, get) => {
  const lastRequestsByMemberId = new Map();

  // A skip and its undo must reach the server in order.
  const sendSkipRequest = (sendRequest, memberId) => {
    const send = () => sendRequest(session.client, memberId);
    const request =
      lastRequestsByMemberId.get(memberId)?.then(send, send) ?? send();
    lastRequestsByMemberId.set(memberId, request);
    return request;
  };

  const markSkipped = member =>
    set(({ cards, skippedIds }) => ({
      cards: omitMember(cards, member.id),
      skippedIds: [...skippedIds, member.id],
      lastSkipped: member,
      departure:
        cards[0]?.id === member.id
          ? { member, direction: DIRECTION_SKIP }
          : null,
    }));

  const restoreCard = (member, direction) =>
    set(({ cards, skippedIds, lastSkipped }) => ({
      cards: [member, ...omitMember(cards, member.id)],
      skippedIds: skippedIds.filter(id => id !== member.id),
      lastSkipped: lastSkipped?.id === member.id ? null : lastSkipped,
      departure: null,
      arrival: { member, direction },
    }));

  // A page that is already in flight may hold only members who are now decided.
  const loadAfterDecision = () =>
    get().cards.length === 0 ? get().refresh() : get().refill();

  return {
    cheerCard: async member => {
      set({
        cards: omitMember(get().cards, member.id),
        departure: { member, direction: DIRECTION_CHEER },
      });
      const { sendCheer } = useCheerStore.getStore(session).getState();
      const { error } = await sendCheer(member.id);
      if (error && error.code !== NOT_FOUND.code) {
        restoreCard(member, DIRECTION_CHEER);
      }
      loadAfterDecision();
    },

    skipCard: async member => {
      markSkipped(member);
      try {
        await sendSkipRequest(createSkip, member.id);
      } catch (error) {
        session.showToast(error.message);
        if (error.code === NOT_FOUND.code) {
          session.hideMember(member.id);
        } else {
          restoreCard(member, DIRECTION_SKIP);
        }
      }
      loadAfterDecision();
    },

    undoLastSkip: async () => {
      const member = get().lastSkipped;
      restoreCard(member, DIRECTION_SKIP);
      try {
        await sendSkipRequest(deleteSkip, member.id);
      } catch (error) {
        session.showToast(error.message);
        if (get().cards[0]?.id === member.id) {
          markSkipped(member);
        }
      }
    },

    endDeparture: memberId => {
      if (get().departure?.member.id === memberId) {
        set({ departure: null });
      }
    },
  };
};

export const useDeckStore = defineStore(session =>
  persist(
    (set, get) => ({
      ...EMPTY_DECK,
      search: { mumsOnly: false },
      /** The members skipped since the app started, including requests in flight. */
      skippedIds: [],
      /** `{ member, direction }` of the card that is animating out. */
      departure: null,
      /** `{ member, direction }` of the card that was last put back. */
      arrival: null,
      ...createLoadActions(session, set, get),
      ...createDecisionActions(session, set, get),
    }),
    {
      name: 'discover.deck',
      version: 1,
      storage: createJSONStorage(() => session.cache),
      partialize: ({ search, cards, hasMore }) => ({ search, cards, hasMore }),
    },
  ),
);

import { CHEER_RETURNED, CHEER_SENT } from '@amikina/rules/cheers';
import { buildId, TEST_START_TIME } from '../builders';
import { getCard } from './discover';

/** A cheer between the signed-in member and the member on `card`. */
export const buildCheer = (card, overrides) => {
  const { id, firstName, age, city, photos } = card;
  return {
    id: buildId(),
    status: CHEER_SENT,
    createdAt: TEST_START_TIME.toISOString(),
    conversationId: null,
    member: { id, firstName, age, city, photo: photos[0] },
    ...overrides,
  };
};

export const buildBlurredCheer = () => ({
  id: buildId(),
  day: '2027-03-10',
  blur: Array(12).fill('#c08090'),
});

const storeSentCheer = (state, card, overrides) => {
  const cheer = buildCheer(card, overrides);
  state.sentCheers.unshift(cheer);
  state.decidedIds.push(card.id);
  return { ...cheer, ...state.allowance };
};

const removeReceivedCheer = (state, cheerId) => {
  state.receivedCheers = state.receivedCheers.filter(
    cheer => cheer.id !== cheerId,
  );
};

export const cheersRoutes = {
  createState: () => ({
    allowance: { cheersLeft: 10, resetsAt: '2027-03-11T00:00:00.000Z' },
    receivedCheers: [],
    sentCheers: [],
  }),
  routes: {
    'GET /cheers/allowance': ({ state }) => state.allowance,
    'GET /cheers/received': ({ state }) => ({
      items: state.receivedCheers,
      nextCursor: null,
      count: state.receivedCheers.length,
    }),
    'GET /cheers/sent': ({ state }) => ({
      items: state.sentCheers,
      nextCursor: null,
    }),
    'POST /cheers': ({ state, body }) =>
      storeSentCheer(state, getCard(state, body.toUserId)),
    // The sender of every received cheer is the member on the first card.
    'POST /cheers/:id/return': ({ state, params }) => {
      removeReceivedCheer(state, params.id);
      return storeSentCheer(state, state.cards[0], {
        status: CHEER_RETURNED,
        conversationId: buildId(),
      });
    },
    'POST /cheers/:id/dismiss': ({ state, params }) =>
      removeReceivedCheer(state, params.id),
  },
  socketHandlers: {},
};

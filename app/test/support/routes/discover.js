import { RELATIONSHIP_NONE } from '@amikina/rules/discover';
import { NOT_FOUND } from '@amikina/rules/refusals';
import { buildCity, buildId, buildPhoto } from '../builders';
import { Refusal } from '../Refusal';

export const CARD_PAGE_SIZE = 10;

export const buildCard = overrides => ({
  id: buildId(),
  firstName: 'Mia',
  age: 31,
  cityId: buildCity().id,
  city: buildCity(),
  bio: 'Looking for a hiking buddy.',
  interests: ['pottery', 'hiking', 'coffee'],
  sharedInterests: ['hiking', 'coffee'],
  isMum: false,
  photos: [buildPhoto()],
  distanceKm: 3,
  ...overrides,
});

export const getCard = (state, memberId) => {
  const card = state.cards.find(({ id }) => id === memberId);
  if (!card) {
    throw new Refusal(NOT_FOUND);
  }
  return card;
};

const listCards = ({ state }) => {
  const cards = state.cards.filter(({ id }) => !state.decidedIds.includes(id));
  return {
    items: cards.slice(0, CARD_PAGE_SIZE),
    nextCursor: cards.length > CARD_PAGE_SIZE ? 'next' : null,
  };
};

export const discoverRoutes = {
  createState: () => ({
    cards: [],
    decidedIds: [],
    alternatives: {
      cities: [],
      widerRadiusKm: null,
      hasMembersWithoutFilters: false,
    },
  }),
  routes: {
    'GET /discover': listCards,
    'GET /suggestions': listCards,
    'GET /discover/alternatives': ({ state }) => state.alternatives,
    'GET /members/:id': ({ state, params }) => ({
      relationship: RELATIONSHIP_NONE,
      conversationId: null,
      canMessage: false,
      ...getCard(state, params.id),
    }),
    'POST /skips': ({ state, body }) => {
      state.decidedIds.push(body.userId);
    },
    'DELETE /skips/:id': ({ state, params }) => {
      state.decidedIds = state.decidedIds.filter(id => id !== params.id);
    },
  },
  socketHandlers: {},
};

import {
  searchPageQuerySchema,
  searchQuerySchema,
  skipSchema,
} from '@amikina/rules/discover';
import { idParamsSchema } from '@amikina/rules/fields';
import { ACCESS_MEMBER } from '../../access/viewer.js';
import {
  BOOLEAN,
  describeArray,
  describeNullable,
  describeObject,
  describePage,
  INTEGER,
  NO_CONTENT,
  NUMBER,
  STRING,
} from '../../http/replySchemas.js';
import { cityReply } from '../cities/replies.js';
import { findAlternatives } from './alternatives.js';
import { cardReply } from './cards.js';
import { getMemberProfile } from './profile.js';
import { skipMember, undoSkip } from './skips.js';
import { listStack } from './stack.js';
import { listSuggestions } from './suggestions.js';

const config = { access: ACCESS_MEMBER };

const suggestionReply = describeObject({
  ...cardReply.properties,
  score: NUMBER,
});

const profileReply = describeObject({
  ...cardReply.properties,
  relationship: STRING,
  receivedCheerId: describeNullable(STRING),
  conversationId: describeNullable(STRING),
  canMessage: BOOLEAN,
});

const alternativesReply = describeObject({
  cities: describeArray(
    describeObject({
      city: cityReply,
      distanceKm: INTEGER,
      memberCount: INTEGER,
    }),
  ),
  widerRadiusKm: describeNullable(INTEGER),
  hasMembersWithoutFilters: BOOLEAN,
});

export const discoverRoutes = async (app, { context }) => {
  app.get('/discover', {
    config,
    schema: {
      summary: 'List her profile stack, and mark her active today',
      querystring: searchPageQuerySchema,
      response: { 200: describePage(cardReply) },
    },
    handler: ({ viewer, query }) => listStack(context, viewer, query),
  });

  app.get('/discover/alternatives', {
    config,
    schema: {
      summary: 'Find cities, a radius or filters that would refill her stack',
      querystring: searchQuerySchema,
      response: { 200: alternativesReply },
    },
    handler: ({ viewer, query }) => findAlternatives(context, viewer, query),
  });

  app.get('/suggestions', {
    config,
    schema: {
      summary: 'List members by the Jaccard index of their interests',
      querystring: searchPageQuerySchema,
      response: { 200: describePage(suggestionReply) },
    },
    handler: ({ viewer, query }) => listSuggestions(context, viewer, query),
  });

  app.get('/members/:id', {
    config,
    schema: {
      summary: 'Get a member’s profile',
      params: idParamsSchema,
      response: { 200: profileReply },
    },
    handler: ({ viewer, params }) =>
      getMemberProfile(context, viewer, params.id),
  });

  app.post('/skips', {
    config,
    schema: {
      summary: 'Hide a member from her stack and suggestions for 30 days',
      body: skipSchema,
      response: NO_CONTENT,
    },
    handler: async ({ viewer, body }, reply) => {
      await skipMember(context, viewer.id, body.userId);
      reply.code(204);
    },
  });

  app.delete('/skips/:id', {
    config,
    schema: {
      summary: 'Undo the skip of a member',
      params: idParamsSchema,
      response: NO_CONTENT,
    },
    handler: async ({ viewer, params }, reply) => {
      await undoSkip(context, viewer.id, params.id);
      reply.code(204);
    },
  });
};

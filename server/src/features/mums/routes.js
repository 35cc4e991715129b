import { idParamsSchema, pageQuerySchema } from '@amikina/rules/fields';
import { newReplySchema, newThreadSchema } from '@amikina/rules/mums';
import { describePage } from '../../http/replySchemas.js';
import {
  createReply,
  createThread,
  getThread,
  listReplies,
  listThreads,
} from './actions.js';
import { postReply, threadReply } from './replies.js';

const POST_LIMIT = {
  name: 'mum_posts',
  maxCount: 60,
  windowSeconds: 600,
  message: 'That was a lot of posts. Please try again in a few minutes.',
};

export const mumRoutes = async (app, { context }) => {
  app.get('/mum-posts', {
    schema: {
      summary: 'List the threads of the Mums corner',
      querystring: pageQuerySchema,
      response: { 200: describePage(threadReply) },
    },
    handler: ({ viewer, query }) => listThreads(context, viewer, query.cursor),
  });

  app.post('/mum-posts', {
    config: { rateLimit: POST_LIMIT },
    schema: {
      summary: 'Start a thread',
      body: newThreadSchema,
      response: { 200: threadReply },
    },
    handler: ({ viewer, body }) => createThread(context, viewer, body),
  });

  app.get('/mum-posts/:id', {
    schema: {
      summary: 'Read the opening post of a thread',
      params: idParamsSchema,
      response: { 200: threadReply },
    },
    handler: ({ viewer, params }) => getThread(context, viewer, params.id),
  });

  app.get('/mum-posts/:id/replies', {
    schema: {
      summary: 'List the replies of a thread, newest first',
      params: idParamsSchema,
      querystring: pageQuerySchema,
      response: { 200: describePage(postReply) },
    },
    handler: ({ viewer, params, query }) =>
      listReplies(context, viewer, params.id, query.cursor),
  });

  app.post('/mum-posts/:id/replies', {
    config: { rateLimit: POST_LIMIT },
    schema: {
      summary: 'Reply to a thread',
      params: idParamsSchema,
      body: newReplySchema,
      response: { 200: postReply },
    },
    handler: ({ viewer, params, body }) =>
      createReply(context, viewer, params.id, body),
  });
};

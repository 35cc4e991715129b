import { messagePageQuerySchema } from '@amikina/rules/chat';
import { idParamsSchema, pageQuerySchema } from '@amikina/rules/fields';
import { ACCESS_MEMBER } from '../../access/viewer.js';
import {
  describeArray,
  describeObject,
  describePage,
  INTEGER,
} from '../../http/replySchemas.js';
import { conversationReply } from './conversationReplies.js';
import {
  getConversation,
  listConversations,
  listNewConversations,
} from './conversations.js';
import { listMessages } from './history.js';
import { messageReply } from './messageReplies.js';

const config = { access: ACCESS_MEMBER };

const conversationPageReply = describeObject({
  ...describePage(conversationReply).properties,
  unreadCount: INTEGER,
});

const messagePageReply = describeObject({
  ...describePage(messageReply).properties,
  changedItems: describeArray(messageReply),
  conversation: conversationReply,
});

export const chatRoutes = async (app, { context }) => {
  app.get('/conversations', {
    config,
    schema: {
      summary: 'List her chats, most recent first, with her unread total',
      querystring: pageQuerySchema,
      response: { 200: conversationPageReply },
    },
    handler: ({ viewer, query }) =>
      listConversations(context, viewer, query.cursor),
  });

  app.get('/conversations/new', {
    config,
    schema: {
      summary: 'List her direct chats in which nobody has written yet',
      querystring: pageQuerySchema,
      response: { 200: describePage(conversationReply) },
    },
    handler: ({ viewer, query }) =>
      listNewConversations(context, viewer, query.cursor),
  });

  app.get('/conversations/:id', {
    config,
    schema: {
      summary: 'Read one chat',
      params: idParamsSchema,
      response: { 200: conversationReply },
    },
    handler: ({ viewer, params }) =>
      getConversation(context, viewer, params.id),
  });

  app.get('/conversations/:id/messages', {
    config,
    schema: {
      summary: 'List messages, newest first; afterSeq catches up after a gap',
      params: idParamsSchema,
      querystring: messagePageQuerySchema,
      response: { 200: messagePageReply },
    },
    handler: ({ viewer, params, query }) =>
      listMessages(context, viewer, params.id, query),
  });
};

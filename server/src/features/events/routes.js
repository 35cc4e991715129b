import {
  eventChangesSchema,
  eventFiltersSchema,
  invitationSchema,
  newEventSchema,
} from '@amikina/rules/events';
import { idParamsSchema, pageQuerySchema } from '@amikina/rules/fields';
import { ACCESS_MEMBER } from '../../access/viewer.js';
import { describePage, NO_CONTENT } from '../../http/replySchemas.js';
import { cancelEvent, createEvent, updateEvent } from './actions.js';
import {
  inviteFriend,
  joinEvent,
  leaveEvent,
  listFriends,
} from './attendance.js';
import {
  findEvent,
  getEvent,
  listInvitations,
  listMemberEvents,
  listOwnEvents,
} from './queries.js';
import { eventDetailReply, eventReply, friendReply } from './replies.js';
import { searchEvents } from './search.js';

// An edit can send a mail to every guest.
const SAVE_LIMIT = {
  name: 'event_saves',
  maxCount: 100,
  windowSeconds: 3600,
  message: 'That was a lot of changes to events. Please try again in an hour.',
};

const pageResponse = { 200: describePage(eventReply) };
const detailResponse = { 200: eventDetailReply };

export const eventRoutes = async (app, { context }) => {
  app.get('/events', {
    config: { access: ACCESS_MEMBER },
    schema: {
      summary: 'List upcoming events around a city',
      querystring: eventFiltersSchema,
      response: pageResponse,
    },
    handler: ({ viewer, query }) => searchEvents(context, viewer, query),
  });

  app.get('/events/mine', {
    config: { access: ACCESS_MEMBER },
    schema: {
      summary: 'List the upcoming events that she hosts or has joined',
      querystring: pageQuerySchema,
      response: pageResponse,
    },
    handler: ({ viewer, query }) =>
      listOwnEvents(context, viewer, query.cursor),
  });

  app.get('/events/invitations', {
    config: { access: ACCESS_MEMBER },
    schema: {
      summary: 'List the upcoming events that she is invited to',
      querystring: pageQuerySchema,
      response: pageResponse,
    },
    handler: ({ viewer, query }) =>
      listInvitations(context, viewer, query.cursor),
  });

  app.get('/members/:id/events', {
    schema: {
      summary: 'List the upcoming events on a profile',
      params: idParamsSchema,
      querystring: pageQuerySchema,
      response: pageResponse,
    },
    handler: ({ viewer, params, query }) =>
      listMemberEvents(context, viewer, params.id, query.cursor),
  });

  app.get('/events/:id', {
    config: { access: ACCESS_MEMBER },
    schema: {
      summary: 'Read an event',
      params: idParamsSchema,
      response: detailResponse,
    },
    handler: ({ viewer, params }) => getEvent(context, viewer, params.id),
  });

  app.post('/events', {
    config: { rateLimit: SAVE_LIMIT },
    schema: {
      summary: 'Create an event',
      body: newEventSchema,
      response: detailResponse,
    },
    handler: async ({ viewer, body }) =>
      getEvent(context, viewer, await createEvent(context, viewer, body)),
  });

  app.patch('/events/:id', {
    config: { rateLimit: SAVE_LIMIT },
    schema: {
      summary: 'Edit her event',
      params: idParamsSchema,
      body: eventChangesSchema,
      response: detailResponse,
    },
    handler: async ({ viewer, params, body }) => {
      await updateEvent(context, viewer, params.id, body);
      return getEvent(context, viewer, params.id);
    },
  });

  for (const [path, summary, runCommand] of [
    ['/events/:id/join', 'Join an event', joinEvent],
    ['/events/:id/cancel', 'Cancel her event', cancelEvent],
  ]) {
    app.post(path, {
      schema: { summary, params: idParamsSchema, response: detailResponse },
      handler: async ({ viewer, params }) => {
        await runCommand(context, viewer, params.id);
        return getEvent(context, viewer, params.id);
      },
    });
  }

  app.post('/events/:id/leave', {
    schema: {
      summary: 'Leave an event or decline an invitation',
      description: 'Replies 204 when only its guests can still see the event.',
      params: idParamsSchema,
      response: { ...detailResponse, ...NO_CONTENT },
    },
    handler: async ({ viewer, params }, reply) => {
      await leaveEvent(context, viewer, params.id);
      const event = await findEvent(context, viewer, params.id);
      reply.code(event ? 200 : 204);
      return event;
    },
  });

  app.get('/events/:id/friends', {
    schema: {
      summary: 'List the friends whom the host can invite',
      params: idParamsSchema,
      response: { 200: describePage(friendReply) },
    },
    handler: ({ viewer, params }) => listFriends(context, viewer, params.id),
  });

  app.post('/events/:id/invitations', {
    schema: {
      summary: 'Invite a friend to her event',
      params: idParamsSchema,
      body: invitationSchema,
      response: NO_CONTENT,
    },
    handler: async ({ viewer, params, body }, reply) => {
      await inviteFriend(context, viewer, params.id, body.userId);
      reply.code(204);
    },
  });
};

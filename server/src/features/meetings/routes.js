import {
  defineObject,
  defineText,
  idParamsSchema,
  pageQuerySchema,
} from '@amikina/rules/fields';
import { acceptMeetingSchema } from '@amikina/rules/meetings';
import {
  ACCESS_MEMBER,
  ACCESS_OPEN,
  ACCESS_VERIFIED,
  loadViewer,
} from '../../access/viewer.js';
import {
  describeObject,
  describePage,
  INTEGER,
  STRING,
} from '../../http/replySchemas.js';
import { memberSummaryReply } from '../members/replies.js';
import { createAccessTokenReader } from '../sign-in/accessTokens.js';
import { listAgreedMeetings } from './agreedMeetings.js';
import {
  CALENDAR_TOKEN_PURPOSE,
  createCalendarLink,
  renderCalendarFile,
} from './calendar.js';
import { meetingReply } from './replies.js';
import { acceptMeeting, cancelMeeting, declineMeeting } from './responses.js';

const agreedMeetingReply = describeObject({
  ...meetingReply.properties,
  peer: memberSummaryReply,
});

const agreedMeetingPageReply = describeObject({
  ...describePage(agreedMeetingReply).properties,
  utcOffsetMinutes: INTEGER,
});

const calendarQuerySchema = defineObject({
  token: defineText({ maxLength: 500 }),
});

export const meetingRoutes = async (app, { context }) => {
  const readCalendarToken = createAccessTokenReader(
    context,
    CALENDAR_TOKEN_PURPOSE,
  );

  app.get('/meetings', {
    config: { access: ACCESS_MEMBER },
    schema: {
      summary: 'List her upcoming agreed meetings, soonest first',
      querystring: pageQuerySchema,
      response: { 200: agreedMeetingPageReply },
    },
    handler: ({ viewer, query }) =>
      listAgreedMeetings(context, viewer, query.cursor),
  });

  app.post('/meetings/:id/accept', {
    schema: {
      summary: 'Accept one of the times of a suggestion',
      params: idParamsSchema,
      body: acceptMeetingSchema,
      response: { 200: meetingReply },
    },
    handler: ({ viewer, params, body }) =>
      acceptMeeting(context, viewer, params.id, body.optionIndex),
  });

  app.post('/meetings/:id/decline', {
    schema: {
      summary: 'Decline a suggestion',
      params: idParamsSchema,
      response: { 200: meetingReply },
    },
    handler: ({ viewer, params }) => declineMeeting(context, viewer, params.id),
  });

  app.post('/meetings/:id/cancel', {
    schema: {
      summary: 'Cancel a suggestion or an agreed meeting',
      params: idParamsSchema,
      response: { 200: meetingReply },
    },
    handler: ({ viewer, params }) => cancelMeeting(context, viewer, params.id),
  });

  app.post('/meetings/:id/calendar-link', {
    schema: {
      summary: 'Create a short-lived link to the calendar file of a meeting',
      params: idParamsSchema,
      response: { 200: describeObject({ url: STRING }) },
    },
    handler: ({ viewer, params }) =>
      createCalendarLink(context, viewer, params.id),
  });

  app.get('/meetings/:id/calendar.ics', {
    config: { access: ACCESS_OPEN },
    schema: {
      summary: 'Download a calendar file by its signed link',
      params: idParamsSchema,
      querystring: calendarQuerySchema,
      produces: ['text/calendar'],
      response: { 200: STRING },
    },
    handler: async ({ params, query }, reply) => {
      const session = readCalendarToken(query.token);
      const viewer = await loadViewer(context, session, ACCESS_VERIFIED);
      const file = await renderCalendarFile(context, viewer, params.id);
      return reply
        .type('text/calendar; charset=utf-8')
        .header('content-disposition', 'inline; filename="amikina-meeting.ics"')
        .send(file);
    },
  });
};

import { pageQuerySchema } from '@amikina/rules/fields';
import { STATUS_PENDING, STATUS_SUSPENDED } from '@amikina/rules/profile';
import { describePage } from '../../http/replySchemas.js';
import { photoParamsSchema } from '../photos/routes.js';
import { listDecisions } from './decisionLog.js';
import { listMembersByStatus } from './memberLists.js';
import { countQueues } from './queueCounts.js';
import {
  decisionReply,
  deletionRequestReply,
  moderatedMemberReply,
  moderatorSessionReply,
  reportGroupReply,
  supportRequestReply,
  suspendedMemberReply,
} from './replies.js';
import { listReportGroups, readReportedPhoto } from './reportLists.js';
import { listDeletionRequests, listSupportRequests } from './requestLists.js';

export const listRoutes = async (app, { context }) => {
  const addListRoute = (path, { summary, itemReply, listItems }) =>
    app.get(path, {
      schema: {
        summary,
        querystring: pageQuerySchema,
        response: { 200: describePage(itemReply) },
      },
      handler: ({ query }) => listItems(query.cursor),
    });

  addListRoute('/members/waiting', {
    summary: 'List the members who wait for verification',
    itemReply: moderatedMemberReply,
    listItems: cursor => listMembersByStatus(context, STATUS_PENDING, cursor),
  });
  addListRoute('/members/suspended', {
    summary: 'List the suspended members',
    itemReply: suspendedMemberReply,
    listItems: cursor => listMembersByStatus(context, STATUS_SUSPENDED, cursor),
  });
  addListRoute('/reports', {
    summary: 'List the open reports, grouped by member',
    itemReply: reportGroupReply,
    listItems: cursor => listReportGroups(context, cursor),
  });
  addListRoute('/support-requests', {
    summary: 'List the support requests',
    itemReply: supportRequestReply,
    listItems: cursor => listSupportRequests(context, cursor),
  });
  addListRoute('/deletion-requests', {
    summary: 'List the deletion requests',
    itemReply: deletionRequestReply,
    listItems: cursor => listDeletionRequests(context, cursor),
  });
  addListRoute('/decisions', {
    summary: 'List the moderators’ decisions',
    itemReply: decisionReply,
    listItems: cursor => listDecisions(context, cursor),
  });

  app.get('/session', {
    schema: {
      summary: 'Get the signed-in moderator and the queue lengths',
      response: { 200: moderatorSessionReply },
    },
    handler: async ({ moderator }) => ({
      email: moderator.email,
      counts: await countQueues(context),
    }),
  });

  app.get('/photos/:id/:size', {
    schema: {
      summary: 'Download a photo that an open report holds',
      params: photoParamsSchema,
      produces: ['image/jpeg'],
    },
    handler: async ({ params }, reply) => {
      const jpeg = await readReportedPhoto(context, params);
      return reply.type('image/jpeg').send(jpeg);
    },
  });
};

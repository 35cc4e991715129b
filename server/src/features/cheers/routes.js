import { cheerSchema } from '@amikina/rules/cheers';
import { idParamsSchema, pageQuerySchema } from '@amikina/rules/fields';
import { ACCESS_MEMBER } from '../../access/viewer.js';
import { describePage } from '../../http/replySchemas.js';
import { dismissCheer, returnCheer, sendCheer } from './actions.js';
import { getAllowance } from './allowance.js';
import { listReceivedCheers, listSentCheers } from './lists.js';
import {
  allowanceReply,
  dismissedCheerReply,
  newCheerReply,
  receivedCheersReply,
  sentCheerReply,
} from './replies.js';

export const cheerRoutes = async (app, { context }) => {
  app.post('/cheers', {
    schema: {
      summary: 'Cheer a member; a mutual cheer opens a conversation',
      body: cheerSchema,
      response: { 200: newCheerReply },
    },
    handler: ({ viewer, body }) => sendCheer(context, viewer, body.toUserId),
  });

  app.get('/cheers/allowance', {
    config: { access: ACCESS_MEMBER },
    schema: {
      summary: 'Get the cheers left today (null when unlimited)',
      response: { 200: allowanceReply },
    },
    handler: ({ viewer }) => getAllowance(context, viewer),
  });

  app.get('/cheers/received', {
    config: { access: ACCESS_MEMBER },
    schema: {
      summary:
        'List unanswered cheers; without Premium each has only id, day and blur',
      querystring: pageQuerySchema,
      response: { 200: receivedCheersReply },
    },
    handler: ({ viewer, query }) =>
      listReceivedCheers(context, viewer, query.cursor),
  });

  app.get('/cheers/sent', {
    config: { access: ACCESS_MEMBER },
    schema: {
      summary: 'List the cheers she has sent',
      querystring: pageQuerySchema,
      response: { 200: describePage(sentCheerReply) },
    },
    handler: ({ viewer, query }) =>
      listSentCheers(context, viewer, query.cursor),
  });

  app.post('/cheers/:id/return', {
    schema: {
      summary: 'Cheer back, which opens a conversation',
      params: idParamsSchema,
      response: { 200: newCheerReply },
    },
    handler: ({ viewer, params }) => returnCheer(context, viewer, params.id),
  });

  app.post('/cheers/:id/dismiss', {
    schema: {
      summary: 'Dismiss a received cheer',
      params: idParamsSchema,
      response: { 200: dismissedCheerReply },
    },
    handler: ({ viewer, params }) => dismissCheer(context, viewer, params.id),
  });
};

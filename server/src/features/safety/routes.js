import { idParamsSchema, pageQuerySchema } from '@amikina/rules/fields';
import { blockSchema, reportSchema } from '@amikina/rules/safety';
import { ACCESS_MEMBER } from '../../access/viewer.js';
import {
  describeObject,
  describePage,
  INSTANT,
  NO_CONTENT,
  STRING,
} from '../../http/replySchemas.js';
import { memberSummaryReply } from '../members/replies.js';
import { blockMember, listBlocks, unblockMember } from './blocks.js';
import { createReport, listOwnReports } from './reports.js';

const config = { access: ACCESS_MEMBER };

const blockReply = describeObject({
  ...memberSummaryReply.properties,
  createdAt: INSTANT,
});

const reportReply = describeObject({
  id: STRING,
  targetType: STRING,
  targetId: STRING,
  targetName: STRING,
  reason: STRING,
  note: STRING,
  status: STRING,
  createdAt: INSTANT,
});

export const safetyRoutes = async (app, { context }) => {
  app.get('/blocks', {
    config,
    schema: {
      summary: 'List the members she has blocked',
      querystring: pageQuerySchema,
      response: { 200: describePage(blockReply) },
    },
    handler: ({ viewer, query }) =>
      listBlocks(context, viewer.id, query.cursor),
  });

  app.post('/blocks', {
    config,
    schema: {
      summary: 'Block a member',
      body: blockSchema,
      response: NO_CONTENT,
    },
    handler: async ({ viewer, body }, reply) => {
      await blockMember(context, viewer.id, body.userId);
      reply.code(204);
    },
  });

  app.delete('/blocks/:id', {
    config,
    schema: {
      summary: 'Unblock a member',
      params: idParamsSchema,
      response: NO_CONTENT,
    },
    handler: async ({ viewer, params }, reply) => {
      await unblockMember(context, viewer.id, params.id);
      reply.code(204);
    },
  });

  app.get('/reports', {
    config,
    schema: {
      summary: 'List her reports with their status',
      querystring: pageQuerySchema,
      response: { 200: describePage(reportReply) },
    },
    handler: ({ viewer, query }) =>
      listOwnReports(context, viewer.id, query.cursor),
  });

  app.post('/reports', {
    config,
    schema: {
      summary: 'Report a member, message, event or post',
      body: reportSchema,
      response: { 200: reportReply },
    },
    handler: ({ viewer, body }) => createReport(context, viewer, body),
  });
};

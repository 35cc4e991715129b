import { deletionSchema } from '@amikina/rules/account';
import { defineObject, defineText } from '@amikina/rules/fields';
import {
  ACCESS_ACCOUNT,
  ACCESS_OPEN,
  loadViewer,
} from '../../access/viewer.js';
import { describeObject, NO_CONTENT, STRING } from '../../http/replySchemas.js';
import { createAccessTokenReader } from '../sign-in/accessTokens.js';
import {
  createExportLink,
  EXPORT_TOKEN_PURPOSE,
  exportMemberData,
} from './dataExport.js';
import { requestDeletion } from './deletion.js';

const EXPORT_LIMIT = { name: 'dataExports', maxCount: 20, windowSeconds: 3600 };

const exportResponse = { 200: { type: 'object', additionalProperties: true } };
const downloadQuerySchema = defineObject({
  token: defineText({ maxLength: 500 }),
});

export const privacyRoutes = async (app, { context }) => {
  const readExportToken = createAccessTokenReader(
    context,
    EXPORT_TOKEN_PURPOSE,
  );

  const sendExport = async (viewer, reply) => {
    await context.rateLimiter.enforceLimit(EXPORT_LIMIT, viewer.id);
    const json = JSON.stringify(
      await exportMemberData(context, viewer.id),
      null,
      2,
    );
    return reply
      .type('application/json')
      .header('content-disposition', 'attachment; filename="amikina-data.json"')
      .send(json);
  };

  app.get('/me/export', {
    config: { access: ACCESS_ACCOUNT },
    schema: { summary: 'Download her data', response: exportResponse },
    handler: ({ viewer }, reply) => sendExport(viewer, reply),
  });

  app.post('/me/export-link', {
    config: { access: ACCESS_ACCOUNT },
    schema: {
      summary: 'Get a 15-minute link to her data',
      response: { 200: describeObject({ url: STRING }) },
    },
    handler: async ({ viewer }) => createExportLink(context, viewer),
  });

  app.get('/exports/download', {
    config: { access: ACCESS_OPEN },
    schema: {
      summary: 'Download her data by that link',
      querystring: downloadQuerySchema,
      response: exportResponse,
    },
    handler: async ({ query }, reply) =>
      sendExport(
        await loadViewer(context, readExportToken(query.token), ACCESS_ACCOUNT),
        reply,
      ),
  });

  app.post('/me/deletion', {
    config: { access: ACCESS_ACCOUNT },
    schema: {
      summary: 'Delete her account',
      body: deletionSchema,
      response: NO_CONTENT,
    },
    handler: async ({ viewer }, reply) => {
      await requestDeletion(context, viewer.id);
      reply.code(204);
    },
  });
};

import { refreshSchema } from '@amikina/rules/signIn';
import {
  codeRequestSchema,
  codeVerificationSchema,
} from '@amikina/rules/signInAddress';
import { ACCESS_ACCOUNT, ACCESS_OPEN } from '../../access/viewer.js';
import {
  describeObject,
  INTEGER,
  NO_CONTENT,
  STRING,
} from '../../http/replySchemas.js';
import { requestSignInCode, verifySignInCode } from './actions.js';
import { endSession, refreshSession } from './sessions.js';

// Per IP address. Mobile networks put many phones behind one address.
export const CODE_REQUEST_LIMIT = {
  name: 'codeRequests',
  maxCount: 60,
  windowSeconds: 600,
};
export const CODE_ATTEMPT_LIMIT = {
  name: 'codeAttempts',
  maxCount: 180,
  windowSeconds: 600,
};

const tokensReply = describeObject({
  accessToken: STRING,
  refreshToken: STRING,
  accountId: STRING,
});

export const signInRoutes = async (app, { context }) => {
  app.post('/auth/request', {
    config: { access: ACCESS_OPEN, rateLimit: CODE_REQUEST_LIMIT },
    schema: {
      summary: 'Send a sign-in code',
      body: codeRequestSchema,
      response: { 200: describeObject({ resendAfterSeconds: INTEGER }) },
    },
    handler: async ({ body }) => requestSignInCode(context, body),
  });

  app.post('/auth/verify', {
    config: { access: ACCESS_OPEN, rateLimit: CODE_ATTEMPT_LIMIT },
    schema: {
      summary: 'Exchange a code for tokens',
      body: codeVerificationSchema,
      response: { 200: tokensReply },
    },
    handler: ({ body }) => verifySignInCode(context, body),
  });

  app.post('/auth/refresh', {
    config: { access: ACCESS_OPEN },
    schema: {
      summary: 'Rotate the tokens',
      body: refreshSchema,
      response: { 200: tokensReply },
    },
    handler: ({ body }) => refreshSession(context, body.refreshToken),
  });

  app.post('/auth/sign-out', {
    config: { access: ACCESS_ACCOUNT },
    schema: { summary: 'End this sign-in', response: NO_CONTENT },
    handler: async ({ viewer }, reply) => {
      await endSession(context, viewer.sessionId);
      reply.code(204);
    },
  });
};

import { SECOND_MS } from '@amikina/rules/durations';
import {
  emailRequestSchema,
  emailVerificationSchema,
} from '@amikina/rules/signIn';
import { ACCESS_OPEN } from '../../access/viewer.js';
import {
  describeObject,
  INTEGER,
  NO_CONTENT,
} from '../../http/replySchemas.js';
import { CODE_ATTEMPT_LIMIT, CODE_REQUEST_LIMIT } from '../sign-in/routes.js';
import {
  endModeratorSession,
  MODERATOR_SESSION_LIFETIME_MS,
  requestModeratorCode,
  verifyModeratorCode,
} from './sessions.js';

export const SESSION_COOKIE_NAME = 'amikina_moderator';

export const moderatorSignInRoutes = async (app, { context }) => {
  const cookieOptions = {
    path: '/moderation',
    httpOnly: true,
    sameSite: 'strict',
    secure: new URL(context.config.PUBLIC_URL).protocol === 'https:',
    maxAge: MODERATOR_SESSION_LIFETIME_MS / SECOND_MS,
  };

  app.post('/auth/request', {
    config: { access: ACCESS_OPEN, rateLimit: CODE_REQUEST_LIMIT },
    schema: {
      summary: 'Send a moderator’s sign-in code',
      body: emailRequestSchema,
      response: { 200: describeObject({ resendAfterSeconds: INTEGER }) },
    },
    handler: ({ body }) => requestModeratorCode(context, body.email),
  });

  app.post('/auth/verify', {
    config: { access: ACCESS_OPEN, rateLimit: CODE_ATTEMPT_LIMIT },
    schema: {
      summary: 'Exchange a code for the moderator’s cookie',
      body: emailVerificationSchema,
      response: NO_CONTENT,
    },
    handler: async ({ body }, reply) => {
      const token = await verifyModeratorCode(context, body);
      reply.setCookie(SESSION_COOKIE_NAME, token, cookieOptions).code(204);
    },
  });

  app.post('/auth/sign-out', {
    config: { access: ACCESS_OPEN },
    schema: { summary: 'End the moderator’s session', response: NO_CONTENT },
    handler: async ({ cookies }, reply) => {
      await endModeratorSession(context, cookies[SESSION_COOKIE_NAME]);
      reply.clearCookie(SESSION_COOKIE_NAME, cookieOptions).code(204);
    },
  });
};

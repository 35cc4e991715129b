import { FORBIDDEN } from '@amikina/rules/refusals';
import cookie from '@fastify/cookie';
import { ACCESS_OPEN } from '../../access/viewer.js';
import { Refusal } from '../../Refusal.js';
import { decisionRoutes } from './decisionRoutes.js';
import { listRoutes } from './listRoutes.js';
import { pageRoutes } from './pageRoutes.js';
import { loadModerator } from './sessions.js';
import { moderatorSignInRoutes, SESSION_COOKIE_NAME } from './signInRoutes.js';

// SameSite cookies still reach the server from a sibling subdomain.
const isCrossOrigin = ({ headers }, publicUrl) =>
  headers['sec-fetch-site']
    ? !['same-origin', 'none'].includes(headers['sec-fetch-site'])
    : headers.origin !== undefined &&
      headers.origin !== new URL(publicUrl).origin;

const guardedRoutes = async (app, { context }) => {
  app.decorateRequest('moderator', null);
  // These routes ignore members' tokens; the hook below demands the cookie instead.
  app.addHook('onRoute', route => {
    route.config = { ...route.config, access: ACCESS_OPEN };
    route.schema = {
      ...route.schema,
      security: [{ moderatorCookie: [] }],
      'x-access': 'moderator',
    };
  });
  app.addHook('onRequest', async request => {
    request.moderator = await loadModerator(
      context,
      request.cookies[SESSION_COOKIE_NAME],
    );
  });
  await app.register(listRoutes, { context });
  await app.register(decisionRoutes, { context });
};

const apiRoutes = async (app, { context }) => {
  await app.register(cookie);
  app.addHook('onRequest', async request => {
    if (isCrossOrigin(request, context.config.PUBLIC_URL)) {
      throw new Refusal(FORBIDDEN, {
        message: 'The console accepts requests only from its own pages.',
      });
    }
  });
  await app.register(moderatorSignInRoutes, { context });
  await app.register(guardedRoutes, { context });
};

export const moderationRoutes = async (app, { context }) => {
  await app.register(pageRoutes, { context });
  await app.register(apiRoutes, { context, prefix: '/moderation' });
};

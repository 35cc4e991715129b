import { ACCESS_OPEN, ACCESS_VERIFIED, loadViewer } from '../access/viewer.js';
import { createAccessTokenReader } from '../features/sign-in/accessTokens.js';
import { getClientKey } from './clientKey.js';

/**
 * Guards every route in the scope `api` by its `config`:
 * - `access`: an ACCESS_ level; the default is the strictest. Unless the route
 *   is open, `request.viewer` is set.
 * - `rateLimit`: replaces the shared request limit; false turns it off.
 */
export const addAccessHook = (api, context) => {
  const readAccessToken = createAccessTokenReader(context);
  const requestLimit = {
    name: 'requests',
    maxCount: context.config.REQUESTS_PER_MINUTE,
    windowSeconds: 60,
  };

  api.decorateRequest('viewer', null);
  api.addHook('onRequest', async (request, reply) => {
    reply
      .header('cache-control', 'no-store')
      .header('x-content-type-options', 'nosniff');
    const { access = ACCESS_VERIFIED, rateLimit = requestLimit } =
      request.routeOptions.config;
    const session =
      access === ACCESS_OPEN
        ? undefined
        : readAccessToken(
            request.headers.authorization?.replace(/^Bearer +/i, ''),
          );
    if (rateLimit) {
      await context.rateLimiter.enforceLimit(
        rateLimit,
        session?.memberId ?? getClientKey(request),
      );
    }
    if (session) {
      request.viewer = await loadViewer(context, session, access);
    }
  });
};

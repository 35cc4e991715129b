import { RateLimiterMemory } from 'rate-limiter-flexible';
import { buildServer } from '../../server/src/buildServer.js';
import { createRateLimiter } from '../../server/src/rateLimits.js';
import { startTestServer } from '../../server/test/support/testServer.js';

// The simulated phone retries fast enough to be limited, so the windows are short too.
const createFastRateLimiter = () =>
  createRateLimiter(
    options => new RateLimiterMemory({ ...options, duration: 1 }),
  );

/** A real server that `restart()` replaces with a new one on the same port and database. */
export async function startRestartableServer() {
  const { context, createToken, close } = await startTestServer({
    rateLimiter: createFastRateLimiter(),
  });
  const host = context.config.HOST;
  let app = await buildServer(context);
  const url = await app.listen({ host, port: 0 });

  return {
    context,
    createToken,
    url,

    async restart() {
      app.server.closeAllConnections();
      await app.close();
      app = await buildServer(context);
      await app.listen({ host, port: Number(new URL(url).port) });
    },

    async close() {
      await app.close();
      await close();
    },
  };
}

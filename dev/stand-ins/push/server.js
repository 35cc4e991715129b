const MAX_STORED_PUSHES = 500;

/**
 * A push service: it stores what the server sends until the device with that
 * token collects it. `controls.listPushes()` returns everything that was sent.
 */
export async function createPushServerStandIns() {
  const revokedTokens = new Set();
  let pushes = [];

  const listPushes = token =>
    pushes.filter(push => !token || push.token === token);

  const pushSender = {
    async sendPush({ token, message }) {
      const isTokenExpired = revokedTokens.has(token);
      if (!isTokenExpired) {
        pushes = [...pushes, { token, message, isDelivered: false }].slice(
          -MAX_STORED_PUSHES,
        );
      }
      return { isTokenExpired };
    },
  };

  function registerRoutes(app) {
    app.post('/push/:token/register', ({ params }) => {
      revokedTokens.delete(params.token);
      return {};
    });

    app.post('/push/:token/unregister', ({ params }) => {
      revokedTokens.add(params.token);
      pushes = pushes.filter(push => push.token !== params.token);
      return {};
    });

    app.post('/push/:token/collect', ({ params }) => {
      const pending = listPushes(params.token).filter(
        push => !push.isDelivered,
      );
      for (const push of pending) {
        push.isDelivered = true;
      }
      return pending.map(push => push.message);
    });

    app.get('/push/:token', ({ params }) => listPushes(params.token));
  }

  return {
    env: {},
    services: { pushSender },
    controls: { listPushes },
    registerRoutes,
  };
}

const IDLE_CHECK_INTERVAL_MS = 50;
const DRAIN_TIMEOUT_MS = 10_000;

/**
 * Lets requests in progress finish when `app` closes. Fastify closes only the
 * connections that are idle at that moment, and waits for the others' keep-alive.
 */
export const addConnectionDraining = app => {
  let idleCheckTimer;
  let drainTimer;
  app.addHook('preClose', async () => {
    idleCheckTimer = setInterval(
      () => app.server.closeIdleConnections(),
      IDLE_CHECK_INTERVAL_MS,
    );
    drainTimer = setTimeout(
      () => app.server.closeAllConnections(),
      DRAIN_TIMEOUT_MS,
    );
  });
  app.addHook('onClose', async () => {
    clearInterval(idleCheckTimer);
    clearTimeout(drainTimer);
  });
};

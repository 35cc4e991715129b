import axios from 'axios';

const POLL_INTERVAL_MS = 700;

/**
 * A PushGateway that polls the dev server's push service. `deliverMessage`
 * fires a message on demand.
 */
export function createPushAppStandIns(services, { deviceId }) {
  const token = `push-${deviceId}`;
  const pushService = axios.create({
    baseURL: `${services.serverUrl}/dev/push/${token}`,
    adapter: services.httpAdapter,
  });
  const handlers = new Set();
  let pollTimer;

  const deliverMessage = message =>
    handlers.forEach(handler => handler(message));

  // A request fails while the device is offline; both callers run again later.
  const tryPost = path => pushService.post(path, {}).catch(() => undefined);

  const collectMessages = async () =>
    (await tryPost('/collect'))?.data.forEach(deliverMessage);

  const pushGateway = {
    token,
    deliverMessage,

    async register() {
      await tryPost('/register');
      return { token, platform: 'ios' };
    },

    onMessage(handler) {
      handlers.add(handler);
      pollTimer ??= setInterval(collectMessages, POLL_INTERVAL_MS);
      return () => {
        handlers.delete(handler);
        if (handlers.size === 0) {
          clearInterval(pollTimer);
          pollTimer = undefined;
        }
      };
    },

    async unregister() {
      await pushService.post('/unregister', {});
    },
  };
  return { pushGateway };
}

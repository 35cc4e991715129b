import { once } from 'node:events';
import { io } from 'socket.io-client';

const EVENT_TIMEOUT_MS = 20_000;

/**
 * Connects a Socket.IO client, or rejects with its connect_error. The socket
 * records what it gets in `receivedEvents` as `{ event, payload }`, and its
 * `disconnection` promise resolves with the reason for closing.
 */
export const connectTestSocket = (url, token) =>
  new Promise((resolve, reject) => {
    const socket = io(url, {
      auth: { token },
      transports: ['websocket'],
      reconnection: false,
      forceNew: true,
    });
    socket.disconnection = new Promise(resolveReason =>
      socket.once('disconnect', resolveReason),
    );
    socket.receivedEvents = [];
    socket.onAny((event, payload) =>
      socket.receivedEvents.push({ event, payload }),
    );
    socket.once('connect', () => resolve(socket));
    socket.once('disconnect', reason => reject(new Error(reason)));
    socket.once('connect_error', error => {
      socket.close();
      reject(error);
    });
  });

/** Resolves with the payload of the next `event`. Call it before causing the event. */
export const waitForEvent = async (socket, event) => {
  const [payload] = await once(socket, event, {
    signal: AbortSignal.timeout(EVENT_TIMEOUT_MS),
  });
  return payload;
};

/**
 * Returns the payloads of every `event` emitted to `socket` so far. A round trip
 * comes first, so an empty result proves that none was emitted.
 */
export const collectEvents = async (socket, event) => {
  await socket.timeout(EVENT_TIMEOUT_MS).emitWithAck('round-trip');
  return socket.receivedEvents
    .filter(received => received.event === event)
    .map(received => received.payload);
};

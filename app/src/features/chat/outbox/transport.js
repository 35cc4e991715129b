import {
  RATE_LIMITED,
  SERVER_ERROR,
  UNAUTHORIZED,
  UNAVAILABLE,
} from '@amikina/rules/refusals';
import { MESSAGE_ACK, MESSAGE_SEND } from '@amikina/rules/socketEvents';

const TRANSIENT_CODES = [
  RATE_LIMITED,
  SERVER_ERROR,
  UNAUTHORIZED,
  UNAVAILABLE,
].map(refusal => refusal.code);

/** Takes the `error` of an ack or of a photo upload. */
export const isRetryableError = error =>
  Boolean(error.isTransient) || TRANSIENT_CODES.includes(error.code);

/**
 * Resolves with the value that `subscribe(resolve)` reports, or with undefined
 * after `timeoutMs` or a disconnect. `subscribe` returns its unsubscribe function.
 */
export const waitWhileConnected = (socket, timeoutMs, subscribe) =>
  new Promise(resolve => {
    const settlePromise = value => {
      clearTimeout(timer);
      unsubscribers.forEach(unsubscribe => unsubscribe?.());
      resolve(value);
    };
    const timer = setTimeout(() => settlePromise(), timeoutMs);
    const unsubscribers = [
      socket.onDisconnect(() => settlePromise()),
      subscribe?.(settlePromise),
    ];
    if (!socket.isConnected()) {
      settlePromise();
    }
  });

/** Sends `entry` once. Resolves with its ack, or with undefined when none arrives. */
export const sendEntry = (socket, entry, timeoutMs) => {
  const { clientId, conversationId, text, photoId, meetSuggestion } = entry;
  const pendingAck = waitWhileConnected(socket, timeoutMs, resolve =>
    socket.on(MESSAGE_ACK, ack => ack.clientId === clientId && resolve(ack)),
  );
  socket.emit(MESSAGE_SEND, {
    clientId,
    conversationId,
    text,
    photoId,
    meetSuggestion,
  });
  return pendingAck;
};

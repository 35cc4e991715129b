import { NOT_FOUND, SERVER_ERROR } from '@amikina/rules/refusals';
import { ACCESS_VERIFIED, loadViewer } from '../access/viewer.js';
import { Refusal } from '../Refusal.js';
import { validateInput } from '../validation.js';

const MAX_ECHOED_CLIENT_ID_LENGTH = 100;

/** Returns the wire form of `error`, and logs it unless it is a Refusal. */
export const toSocketRefusal = ({ log }, error) => {
  if (error instanceof Refusal) {
    return error.toJSON();
  }
  log.error({ err: error }, 'Socket event failed');
  return new Refusal(SERVER_ERROR).toJSON();
};

const runHandler = async (context, session, handler, payload) => {
  if (!handler) {
    throw new Refusal(NOT_FOUND, { message: 'Unknown socket event.' });
  }
  await context.rateLimiter.enforceLimit(handler.rateLimit, session.memberId);
  const input = validateInput(handler.schema, payload, context.clock);
  const caller = handler.authorizesInQuery
    ? session
    : await loadViewer(context, session, ACCESS_VERIFIED);
  return handler.handle(context, caller, input);
};

/**
 * Runs one socket event. A handler is `{ event, schema, rateLimit,
 * handle(context, viewer, input), replyEvent?, authorizesInQuery? }`. With
 * `authorizesInQuery`, `handle` gets the token's `{ memberId, sessionId }` in
 * place of the viewer and must check her rights itself.
 *
 * The reply is the payload's `clientId` plus the handler's result or `error`.
 * It goes to `replyEvent` and to the client's acknowledgement callback.
 */
export const dispatchEvent = async (context, socket, handler, args) => {
  const acknowledge =
    typeof args.at(-1) === 'function' ? args.pop() : undefined;
  const [payload] = args;
  const result = await runHandler(context, socket.data, handler, payload).catch(
    error => ({
      error: toSocketRefusal(context, error),
    }),
  );
  const clientId =
    typeof payload?.clientId === 'string'
      ? payload.clientId.slice(0, MAX_ECHOED_CLIENT_ID_LENGTH)
      : undefined;
  const reply = { clientId, ...result };
  if (handler?.replyEvent) {
    socket.emit(handler.replyEvent, reply);
  }
  acknowledge?.(reply);
};

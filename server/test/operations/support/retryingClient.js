import assert from 'node:assert/strict';
import { SERVER_ERROR } from '@amikina/rules/refusals';
import { sendText } from './requests.js';
import { waitUntil } from './waitUntil.js';

/**
 * Acts like phones behind a load balancer: after a network failure or a server
 * error it repeats the request on the next of `servers`.
 */
export const createRetryingClient = servers => {
  let attemptCount = 0;
  let failureCount = 0;

  // `attempt(server)` resolves with undefined for a failure that a phone retries.
  const retryAttempt = (description, attempt) =>
    waitUntil(description, async () => {
      attemptCount += 1;
      const result = await attempt(servers[attemptCount % servers.length]);
      failureCount += result ? 0 : 1;
      return result;
    });

  const connectSocket = member =>
    retryAttempt('a socket connects', server =>
      server.connectSocket(member).catch(({ data: refusal }) => {
        assert.equal(refusal?.code ?? SERVER_ERROR.code, SERVER_ERROR.code);
      }),
    );

  return {
    getFailureCount: () => failureCount,

    sendRequest: (member, method, url, body) =>
      retryAttempt(`${method} ${url} is answered`, server =>
        server.sendRequest(member, method, url, body).then(
          reply => (reply.status < 500 ? reply : undefined),
          () => undefined,
        ),
      ),

    /** Sends one message for each of `clientIds` in turn and returns the acknowledgements. */
    async sendMessages(member, conversationId, clientIds) {
      const acks = [];
      let socket;
      for (const clientId of clientIds) {
        const ack = await retryAttempt(
          'a message is acknowledged',
          async () => {
            socket = socket?.connected ? socket : await connectSocket(member);
            return sendText(socket, conversationId, 'Hello', clientId).then(
              reply =>
                reply.error?.code === SERVER_ERROR.code ? undefined : reply,
              () => undefined,
            );
          },
        );
        acks.push(ack);
      }
      socket.close();
      return acks;
    },
  };
};

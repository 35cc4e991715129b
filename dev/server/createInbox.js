import { EventEmitter, once } from 'node:events';

const MAX_MESSAGE_COUNT = 200;
const WAIT_TIMEOUT_MS = 15_000;
const CODE_PATTERN = /\b\d{6}\b/;

/** Collects the mail and SMS that the server sends. Ids increase with time. */
export function createInbox() {
  const emitter = new EventEmitter();
  let messages = [];
  let lastId = 0;

  async function waitForMatch(to, isMatch) {
    const signal = AbortSignal.timeout(WAIT_TIMEOUT_MS);
    const findMessage = () =>
      messages.find(message => message.to === to && isMatch(message));
    while (!findMessage()) {
      await once(emitter, 'message', { signal }).catch(() => {
        throw new Error(
          `No matching message to ${to} within ${WAIT_TIMEOUT_MS} ms`,
        );
      });
    }
    return findMessage();
  }

  return {
    /** Newest first. */
    listMessages: () => messages,

    addMessage({ channel, to, subject, text }) {
      const code = text.match(CODE_PATTERN)?.[0];
      const message = { id: ++lastId, channel, to, subject, text, code };
      messages = [message, ...messages].slice(0, MAX_MESSAGE_COUNT);
      emitter.emit('message');
    },

    /** Resolves to the newest message to `to` whose text matches `pattern`. */
    waitForMessage: (to, pattern = /./) =>
      waitForMatch(to, message => pattern.test(message.text)),

    /** Resolves to the newest sign-in code sent to `to` after message `afterId`. */
    async waitForCode(to, afterId = 0) {
      const message = await waitForMatch(
        to,
        ({ id, code }) => code && id > afterId,
      );
      return message.code;
    },
  };
}

import { randomUUID } from 'node:crypto';
import { createRequire } from 'node:module';
import { setImmediate } from 'node:timers/promises';
import { MESSAGE_ACK } from '@amikina/rules/socketEvents';
import { io } from 'socket.io-client';
import { createImage } from '../../server/test/support/memberFactories.js';

// The app is not an ES module package, so Playwright compiles it to CommonJS.
const require = createRequire(import.meta.url);
const {
  createOutbox,
} = require('../../app/src/features/chat/outbox/createOutbox.js');
const { createHttpClient } = require('../../app/src/services/httpClient.js');
const { uploadPhoto } = require('../../app/src/services/photosApi.js');
const {
  createSocketClient,
} = require('../../app/src/services/socketClient.js');

const FAST_TIMING = {
  ackTimeoutMs: 60,
  initialRetryDelayMs: 5,
  maxRetryDelayMs: 200,
};
const FAST_RECONNECTION = {
  reconnectionDelay: 5,
  reconnectionDelayMax: 40,
  timeout: 500,
};

/**
 * The app's outbox, socket client and HTTP client on a link that can be told to
 * fail. Only the storage survives `restartApp`.
 */
export function createSimulatedPhone({ serverUrl, accessToken }) {
  const storedValues = new Map();
  const errors = [];
  const lossCounts = { send: 0, ack: 0 };
  const credentials = { getAccessToken: () => accessToken };
  let app;

  const takeLoss = direction =>
    lossCounts[direction] > 0 && lossCounts[direction]-- > 0;

  function createLossySocket(url, options) {
    const socket = io(url, { ...options, ...FAST_RECONNECTION });
    const { emit } = socket;
    socket.emit = (...args) => takeLoss('send') || emit.apply(socket, args);
    // Catch-all listeners run first; the outbox ignores an ack without these fields.
    socket.onAny((event, ack) => {
      if (event === MESSAGE_ACK && takeLoss('ack')) {
        delete ack.clientId;
        delete ack.message;
      }
    });
    return socket;
  }

  function launchApp() {
    let isAlive = true;
    let link;
    const services = {
      serverUrl,
      createSocket: (url, options) => (link = createLossySocket(url, options)),
      photoFiles: {
        createUploadPart: async () =>
          new Blob([await createImage().jpeg().toBuffer()]),
      },
    };
    const client = createHttpClient({ services, credentials });
    const socket = createSocketClient({
      services,
      credentials,
      onRefused() {},
    });
    const outbox = createOutbox({
      socket,
      storage: {
        getItem: key => storedValues.get(key) ?? null,
        async setItem(key, value) {
          await setImmediate();
          if (isAlive) {
            storedValues.set(key, value);
          }
        },
      },
      clock: { now: () => new Date() },
      createUuid: randomUUID,
      uploadPhoto: (photo, options) =>
        uploadPhoto({ client, services }, photo, options),
      async deletePhoto() {},
      onAck() {},
      onFailure: entry => errors.push(entry),
      onError: error => errors.push(error),
      timing: FAST_TIMING,
    });
    const stopOutbox = outbox.start();
    socket.connect();
    return {
      outbox,
      link,
      kill() {
        isAlive = false;
        stopOutbox();
        socket.disconnect();
      },
    };
  }

  /** Resolves once at most `count` entries are queued. */
  const waitForQueuedCount = count =>
    new Promise(resolve => {
      const checkCount = () => {
        if (countQueued() <= count) {
          unsubscribe();
          resolve();
        }
      };
      const unsubscribe = app.outbox.store.subscribe(checkCount);
      checkCount();
    });

  const listEntries = () => app.outbox.store.getState().entries;
  const countQueued = () =>
    listEntries().filter(entry => entry.state === 'queued').length;

  app = launchApp();
  return {
    errors,
    listEntries,
    waitForEmptyQueue: () => waitForQueuedCount(0),
    waitForAck: () => waitForQueuedCount(Math.max(0, countQueued() - 1)),

    /** Resolves while a message is on its way, or at once with nothing to send. */
    waitForSend: () =>
      Promise.race([
        waitForQueuedCount(0),
        new Promise(resolve => app.link.onAnyOutgoing(resolve)),
      ]),

    async writeMessage(conversationId, content) {
      app.outbox.enqueueMessage(conversationId, content);
      await setImmediate();
    },

    loseNextSend: () => lossCounts.send++,
    loseNextAck: () => lossCounts.ack++,
    dropLink: () => app.link.io.engine.close(),
    close: () => app.kill(),

    restartApp() {
      app.kill();
      app = launchApp();
    },
  };
}

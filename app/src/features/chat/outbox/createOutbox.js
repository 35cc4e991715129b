import { STATE_FAILED, STATE_QUEUED } from '@amikina/rules/chat';
import { MESSAGE_ACK } from '@amikina/rules/socketEvents';
import { createStore } from 'zustand/vanilla';
import { createSender } from './createSender';
import { readEntries, RETRY_PERIOD_MS, writeEntries } from './entries';

export const OUTBOX_TIMING = {
  ackTimeoutMs: 10_000,
  initialRetryDelayMs: 1000,
  maxRetryDelayMs: 60_000,
};

const EXPIRED_REASON = 'We couldn’t send this for 24 hours.';

/**
 * The durable queue of unsent messages. An entry is stored before it is sent
 * and removed only once the server has it; its client id makes resending safe.
 * `onAck(message)` runs just before an acknowledged entry is removed, and
 * `onFailure(entry)` when an entry is refused or expires.
 *
 * `store` holds `{ entries, uploadProgress }`, the latter keyed by client id.
 */
export const createOutbox = ({
  storage,
  socket,
  clock,
  createUuid,
  uploadPhoto,
  deletePhoto,
  onAck,
  onFailure,
  onError,
  timing = OUTBOX_TIMING,
}) => {
  const store = createStore(() => ({
    entries: readEntries(storage),
    uploadProgress: {},
  }));
  let isRunning = false;
  let lastWrite;
  let expiryTimer;

  const listEntries = () => store.getState().entries;
  const listQueued = () =>
    listEntries().filter(entry => entry.state === STATE_QUEUED);

  // After a failed write the entry is still sent, from memory.
  const setEntries = entries => {
    store.setState({ entries });
    lastWrite = writeEntries(storage, entries).catch(onError);
  };

  const waitUntilStored = async () => {
    let awaitedWrite;
    while (awaitedWrite !== lastWrite) {
      awaitedWrite = lastWrite;
      await awaitedWrite;
    }
  };

  const updateEntry = (clientId, changes) =>
    setEntries(
      listEntries().map(entry =>
        entry.clientId === clientId ? { ...entry, ...changes } : entry,
      ),
    );

  const failEntry = (clientId, failureReason) => {
    const failed = listQueued().find(entry => entry.clientId === clientId);
    if (failed) {
      updateEntry(clientId, { state: STATE_FAILED, failureReason });
      onFailure(failed);
    }
  };

  const removeEntry = clientId => {
    const removed = listEntries().find(entry => entry.clientId === clientId);
    if (removed) {
      setEntries(listEntries().filter(entry => entry !== removed));
    }
    if (removed?.localPhoto) {
      lastWrite.then(() => deletePhoto(removed.localPhoto)).catch(onError);
    }
  };

  const setUploadProgress = (clientId, progress) =>
    store.setState(state => ({
      uploadProgress: { ...state.uploadProgress, [clientId]: progress },
    }));

  const failExpiredEntries = () => {
    const nowMs = clock.now().getTime();
    listQueued()
      .filter(entry => entry.expiresAtMs <= nowMs)
      .forEach(entry => failEntry(entry.clientId, EXPIRED_REASON));
    clearTimeout(expiryTimer);
    const delays = listQueued().map(entry => entry.expiresAtMs - nowMs);
    if (delays.length > 0) {
      expiryTimer = setTimeout(
        failExpiredEntries,
        Math.min(RETRY_PERIOD_MS, ...delays),
      );
    }
  };

  const findNextEntry = conversationId =>
    isRunning
      ? listQueued().find(entry => entry.conversationId === conversationId)
      : undefined;

  const sendQueued = createSender({
    socket,
    uploadPhoto,
    timing,
    queue: {
      waitUntilStored,
      findNextEntry,
      updateEntry,
      failEntry,
      setUploadProgress,
    },
  });

  // Expiry is checked here too, because timers stop while the app is suspended.
  const resumeSending = () => {
    if (isRunning) {
      failExpiredEntries();
      listQueued().forEach(entry =>
        sendQueued(entry.conversationId).catch(onError),
      );
    }
  };

  const buildQueuedFields = () => ({
    state: STATE_QUEUED,
    failureReason: null,
    expiresAtMs: clock.now().getTime() + RETRY_PERIOD_MS,
  });

  // Also takes an ack that arrives after its timeout.
  const handleAck = ({ clientId, message }) => {
    if (message) {
      onAck(message);
      removeEntry(clientId);
    }
  };

  return {
    store,
    removeEntry,

    enqueueMessage: (
      conversationId,
      { text = '', localPhoto, meetSuggestion },
    ) => {
      const entry = {
        clientId: createUuid(),
        conversationId,
        text,
        localPhoto,
        meetSuggestion,
        createdAt: clock.now().toISOString(),
        ...buildQueuedFields(),
      };
      setEntries([...listEntries(), entry]);
      resumeSending();
    },

    /** Queues a failed entry again. Its photo is uploaded anew, as the server may have swept it. */
    retryEntry: clientId => {
      updateEntry(clientId, { ...buildQueuedFields(), photoId: undefined });
      resumeSending();
    },

    /** Starts sending, and returns the function that stops it. */
    start: () => {
      isRunning = true;
      const unsubscribers = [
        socket.on(MESSAGE_ACK, handleAck),
        socket.onConnect(resumeSending),
      ];
      resumeSending();
      return () => {
        isRunning = false;
        clearTimeout(expiryTimer);
        unsubscribers.forEach(unsubscribe => unsubscribe());
      };
    },
  };
};

import { isRetryableError, sendEntry, waitWhileConnected } from './transport';

const UNREADABLE_PHOTO_REASON =
  'We couldn’t read this photo. Please add it again.';

/**
 * Sends each conversation's queued entries one at a time, oldest first, and
 * only while connected. Conversations do not wait for each other. Returns
 * `sendQueued(conversationId)`, which does nothing while that loop is running.
 */
export const createSender = ({ queue, socket, uploadPhoto, timing }) => {
  const activeConversationIds = new Set();

  const uploadEntryPhoto = async ({ clientId, localPhoto }) => {
    queue.setUploadProgress(clientId, 0);
    try {
      const photo = await uploadPhoto(localPhoto, {
        onProgress: progress => queue.setUploadProgress(clientId, progress),
      });
      queue.updateEntry(clientId, { photoId: photo.id });
      return {};
    } catch (error) {
      // An error without a code comes from the file, not from the server.
      return {
        error: error.code ? error : { message: UNREADABLE_PHOTO_REASON },
      };
    } finally {
      queue.setUploadProgress(clientId, undefined);
    }
  };

  /** Uploads the entry's photo or sends the entry. Returns whether to back off and retry. */
  const attemptNextStep = async entry => {
    const result =
      entry.localPhoto && !entry.photoId
        ? await uploadEntryPhoto(entry)
        : await sendEntry(socket, entry, timing.ackTimeoutMs);
    if (!result || (result.error && isRetryableError(result.error))) {
      return true;
    }
    if (result.error) {
      queue.failEntry(entry.clientId, result.error.message);
    }
    return false;
  };

  const getRetryDelayMs = failureCount =>
    Math.min(
      timing.initialRetryDelayMs * 2 ** (failureCount - 1),
      timing.maxRetryDelayMs,
    );

  return async conversationId => {
    if (activeConversationIds.has(conversationId)) {
      return;
    }
    activeConversationIds.add(conversationId);
    let failureCount = 0;
    try {
      while (true) {
        await queue.waitUntilStored();
        const entry = queue.findNextEntry(conversationId);
        if (!entry || !socket.isConnected()) {
          return;
        }
        const shouldRetry = await attemptNextStep(entry);
        failureCount = shouldRetry ? failureCount + 1 : 0;
        if (shouldRetry) {
          await waitWhileConnected(socket, getRetryDelayMs(failureCount));
        }
      }
    } finally {
      activeConversationIds.delete(conversationId);
    }
  };
};

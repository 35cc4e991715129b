import { DAY_MS } from '@amikina/rules/durations';

export const OUTBOX_STORAGE_KEY = 'chat.outbox';
export const RETRY_PERIOD_MS = DAY_MS;

// A new version must convert older entries in readEntries; they are never dropped.
const OUTBOX_VERSION = 1;

/**
 * Returns the stored entries, oldest first. An entry is `{ clientId,
 * conversationId, text, localPhoto, photoId, meetSuggestion, state, failureReason,
 * createdAt, expiresAtMs }`.
 */
export const readEntries = storage =>
  JSON.parse(storage.getItem(OUTBOX_STORAGE_KEY))?.entries ?? [];

export const writeEntries = (storage, entries) =>
  storage.setItem(
    OUTBOX_STORAGE_KEY,
    JSON.stringify({ version: OUTBOX_VERSION, entries }),
  );

import {
  defineId,
  defineInteger,
  defineObject,
  defineText,
  pageQuerySchema,
} from './fields.js';
import { collapseWhitespace } from './text.js';

export const CONVERSATION_DIRECT = 'direct';
export const CONVERSATION_EVENT = 'event';

/** Written by a member. */
export const KIND_MESSAGE = 'message';
/** A system line that counts as unread. */
export const KIND_NOTICE = 'notice';
/** A system line about joining or leaving, which never counts as unread. */
export const KIND_MEMBERSHIP = 'membership';

export const STATE_QUEUED = 'queued';
export const STATE_SENT = 'sent';
export const STATE_FAILED = 'failed';

/** Socket event: the message, after its card changed or it was removed. */
export const MESSAGE_UPDATED = 'message:updated';
/** Socket event `{ conversationId }`: she gained it, or its details changed. */
export const CONVERSATION_UPDATED = 'conversation:updated';
/** Socket event `{ conversationId }`: she can no longer open it. */
export const CONVERSATION_REMOVED = 'conversation:removed';
/** Socket event `{ conversationId }`; the server adds `memberId` and `firstName`. */
export const CONVERSATION_TYPING = 'conversation:typing';

export const MAX_MESSAGE_LENGTH = 2000;
export const MESSAGE_PAGE_SIZE = 50;

/** Unread counts stop here, which a badge shows as "99+". */
export const MAX_UNREAD_COUNT = 100;

const MAX_SEQ = 999_999_999;

const conversationIdField = defineId().required('Choose a chat.');
const seqField = defineInteger({ min: 0, max: MAX_SEQ });

const messageTextField = defineText({
  maxLength: MAX_MESSAGE_LENGTH,
  isMultiline: true,
}).default('');

/** Add the `meetSuggestion` field with `.shape()`. */
export const messageSchema = defineObject({
  clientId: defineId().required('A message needs a client id.'),
  conversationId: conversationIdField,
  text: messageTextField.test({
    name: 'content',
    message: 'Write a message first.',
    test: (text, { parent }) =>
      Boolean(text || parent.photoId || parent.meetSuggestion),
  }),
  photoId: defineId().nullable(),
});

export const readReceiptSchema = defineObject({
  conversationId: conversationIdField,
  seq: seqField.required('Give the number of the last message read.'),
});

export const typingSchema = defineObject({
  conversationId: conversationIdField,
});

export const messagePageQuerySchema = pageQuerySchema.shape({
  afterSeq: seqField,
});

/** Whether `message` adds to the badge of `memberId` until she reads it. */
export const isUnreadFor = (message, memberId) =>
  message.senderId !== memberId && message.kind !== KIND_MEMBERSHIP;

/** The one-line form of a message, for chat previews and notifications. */
export const summarizeMessage = ({
  isRemoved,
  text,
  photo,
  meetSuggestion,
}) => {
  if (isRemoved) {
    return 'Message removed';
  }
  if (meetSuggestion) {
    return `Meeting suggestion: ${meetSuggestion.place}`;
  }
  const line = collapseWhitespace(text);
  if (photo) {
    return line ? `Photo: ${line}` : 'Photo';
  }
  return line;
};

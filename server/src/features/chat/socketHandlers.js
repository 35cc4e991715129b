import {
  CONVERSATION_TYPING,
  readReceiptSchema,
  typingSchema,
} from '@amikina/rules/chat';
import { CONVERSATION_READ } from '@amikina/rules/socketEvents';
import { announceTyping, markConversationRead } from './presence.js';

/** For `message:send`, which meetings registers because a message may carry a suggestion. */
export const MESSAGE_RATE_LIMIT = {
  name: 'messages',
  maxCount: 60,
  windowSeconds: 10,
};

export const chatSocketHandlers = [
  {
    event: CONVERSATION_READ,
    schema: readReceiptSchema,
    rateLimit: { name: 'readReceipts', maxCount: 200, windowSeconds: 10 },
    handle: markConversationRead,
  },
  {
    event: CONVERSATION_TYPING,
    schema: typingSchema,
    rateLimit: { name: 'typingHints', maxCount: 20, windowSeconds: 10 },
    handle: announceTyping,
  },
];

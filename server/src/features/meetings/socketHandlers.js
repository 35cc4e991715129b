import { messageSchema } from '@amikina/rules/chat';
import { meetSuggestionSchema } from '@amikina/rules/meetings';
import { MESSAGE_ACK, MESSAGE_SEND } from '@amikina/rules/socketEvents';
import { sendMessage } from '../chat/actions.js';
import { MESSAGE_RATE_LIMIT } from '../chat/socketHandlers.js';
import { proposeMeeting } from './proposeMeeting.js';

export const meetingSocketHandlers = [
  {
    event: MESSAGE_SEND,
    replyEvent: MESSAGE_ACK,
    authorizesInQuery: true,
    rateLimit: MESSAGE_RATE_LIMIT,
    schema: messageSchema.shape({
      meetSuggestion: meetSuggestionSchema.nullable(),
    }),
    async handle(context, session, input) {
      const send = input.meetSuggestion ? proposeMeeting : sendMessage;
      return { message: await send(context, session, input) };
    },
  },
];

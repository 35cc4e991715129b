import { messageSchema } from '@amikina/rules/chat';
import { meetSuggestionSchema } from '@amikina/rules/meetings';
import { MESSAGE_ACK, MESSAGE_SEND } from '@amikina/rules/socketEvents';
import { lazy } from 'yup';
import { sendMessage } from '../chat/actions.js';
import { MESSAGE_RATE_LIMIT } from '../chat/socketHandlers.js';
import { proposeMeeting } from './proposeMeeting.js';

const fullSchema = messageSchema.shape({
  meetSuggestion: meetSuggestionSchema.nullable(),
});
// yup's cost is per field, present or not, and most messages are text only.
const textOnlySchema = messageSchema.omit(['photoId']);

const selectSchema = ({ photoId, meetSuggestion }) =>
  photoId === undefined && meetSuggestion === undefined
    ? textOnlySchema
    : fullSchema;

export const meetingSocketHandlers = [
  {
    event: MESSAGE_SEND,
    replyEvent: MESSAGE_ACK,
    authorizesInQuery: true,
    rateLimit: MESSAGE_RATE_LIMIT,
    schema: lazy(selectSchema),
    async handle(context, session, input) {
      const send = input.meetSuggestion ? proposeMeeting : sendMessage;
      return { message: await send(context, session, input) };
    },
  },
];

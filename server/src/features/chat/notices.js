import { KIND_NOTICE } from '@amikina/rules/chat';
import { sql } from 'kysely';
import { defineMessageAppend } from './appendMessage.js';

const appendNotice = defineMessageAppend('post_notice', () => sql.lit(true));

/**
 * Adds the system line `text`, without a push. Pass `actorId` when the text
 * names a member: the line is then treated as hers for blocks and deletion.
 */
export const postNotice = async (
  context,
  conversationId,
  { text, actorId = null, kind = KIND_NOTICE },
) => {
  await appendNotice(context, {
    conversationId,
    kind,
    text,
    senderId: actorId,
  });
};

import { KIND_NOTICE } from '@amikina/rules/chat';
import { sql } from 'kysely';
import { createDraft, defineMessageAppend } from './appendMessages.js';

const appendNotices = defineMessageAppend('post_notice', {
  condition: sql.lit(true),
});

/**
 * Adds the system line `text`, without a push. Pass `actorId` when the text
 * names a member: the line is then treated as hers for blocks and deletion.
 */
export const postNotice = async (
  context,
  conversationId,
  { text, actorId = null, kind = KIND_NOTICE },
) => {
  await appendNotices(context, [
    createDraft(context, {
      conversationId,
      kind,
      text,
      senderId: actorId,
    }),
  ]);
};

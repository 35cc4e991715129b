import { isRecipient } from '../../access/conversations.js';
import { definePreparedQuery } from '../../database/preparedQuery.js';

const fetchRecipients = definePreparedQuery('recipients', (db, param) =>
  db
    .selectFrom('conversations')
    .innerJoin(
      'conversationMembers',
      'conversationMembers.conversationId',
      'conversations.id',
    )
    .select('conversationMembers.memberId')
    .where('conversations.id', '=', param('conversationId', 'uuid'))
    .where(isRecipient(param('senderId', 'uuid'))),
);

/**
 * Returns everyone who receives what `senderId` sends, herself included. With
 * no `senderId`, that is everyone who can open the conversation.
 */
export const listRecipientIds = async (
  context,
  conversationId,
  senderId = null,
) => {
  const rows = await fetchRecipients(context, { conversationId, senderId });
  return rows.map(row => row.memberId);
};

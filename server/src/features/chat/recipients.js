import { isRecipient } from '../../access/conversations.js';

/** Query for the `memberId` of everyone who receives what `senderId` sends, herself included. */
export const selectRecipients = (db, conversationId, senderId) =>
  db
    .selectFrom('conversations')
    .innerJoin(
      'conversationMembers',
      'conversationMembers.conversationId',
      'conversations.id',
    )
    .select('conversationMembers.memberId')
    .where('conversations.id', '=', conversationId)
    .where(isRecipient(senderId));

/** With no `senderId`, returns everyone who can open the conversation. */
export const listRecipientIds = async (
  { db },
  conversationId,
  senderId = null,
) => {
  const rows = await selectRecipients(db, conversationId, senderId).execute();
  return rows.map(row => row.memberId);
};

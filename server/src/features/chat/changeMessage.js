import { MESSAGE_UPDATED } from '@amikina/rules/chat';
import { sql } from 'kysely';
import { runInTransaction } from '../../database/transaction.js';
import { emitToMembers } from '../../realtime/rooms.js';
import { releasePhotos } from '../photos/actions.js';
import { MESSAGE_COLUMNS, presentMessage } from './messageReplies.js';
import { listRecipientIds } from './recipients.js';

export const REMOVED_CONTENT = {
  isRemoved: true,
  text: '',
  photo: null,
  meetSuggestion: null,
};

/** Writes `columns` of a message that is not removed, and delivers the new version. */
const changeMessage = (context, messageId, columns) =>
  runInTransaction(context, async transaction => {
    const { db } = transaction;
    // The lock keeps a phone from catching up past changedAtSeq before this commits.
    const conversation = await db
      .selectFrom('messages')
      .innerJoin('conversations', 'conversations.id', 'messages.conversationId')
      .select(['conversations.id', 'conversations.lastSeq'])
      .where('messages.id', '=', messageId)
      .forNoKeyUpdate('conversations')
      .executeTakeFirst();
    if (!conversation) {
      return;
    }
    const row = await db
      .updateTable('messages')
      .set({
        ...columns,
        version: sql`version + 1`,
        changedAtSeq: conversation.lastSeq,
      })
      .where('id', '=', messageId)
      .where('isRemoved', '=', false)
      .returning(MESSAGE_COLUMNS)
      .executeTakeFirst();
    if (row) {
      emitToMembers(
        transaction,
        await listRecipientIds(transaction, conversation.id, row.senderId),
        MESSAGE_UPDATED,
        presentMessage(context, row),
      );
    }
  });

/** Replaces the card that a message carries as `meetSuggestion`. */
export const updateMeetSuggestion = (context, messageId, meetSuggestion) =>
  changeMessage(context, messageId, {
    meetSuggestion: JSON.stringify(meetSuggestion),
  });

/** Erases a message's content and leaves a placeholder. Call it inside a transaction. */
export const removeMessage = async (transaction, messageId) => {
  const message = await transaction.db
    .selectFrom('messages')
    .select('photo')
    .where('id', '=', messageId)
    .executeTakeFirst();
  if (message?.photo) {
    await releasePhotos(transaction, [message.photo.id]);
  }
  await changeMessage(transaction, messageId, REMOVED_CONTENT);
};

import { KIND_MEMBERSHIP, MAX_UNREAD_COUNT } from '@amikina/rules/chat';
import { expressionBuilder, sql } from 'kysely';
import { canReadSender } from '../../access/conversations.js';

const eb = expressionBuilder();

/** Subquery, without a select list, over the messages of `conversations` that the viewer may read. */
export const selectReadableMessages = viewerId =>
  eb
    .selectFrom('messages')
    .whereRef('messages.conversationId', '=', 'conversations.id')
    .where(canReadSender(viewerId, eb.ref('messages.senderId')));

/**
 * Subquery on `conversations` and the viewer's row of `conversationMembers`.
 * It counts at read time, so a later block takes its messages off the badge.
 */
export const selectUnreadCount = viewerId =>
  eb
    .selectFrom(
      selectReadableMessages(viewerId)
        .select('messages.seq')
        .whereRef('messages.seq', '>', 'conversationMembers.readSeq')
        .whereRef('messages.seq', '<=', 'conversationMembers.receivedSeq')
        .where('messages.senderId', 'is distinct from', viewerId)
        .where('messages.kind', '<>', sql.lit(KIND_MEMBERSHIP))
        .limit(sql.lit(MAX_UNREAD_COUNT))
        .as('unread'),
    )
    .select(eb.fn.countAll().as('count'));

/** Query, without a select list, for the message that `senderId` sent with `clientId`. */
export const selectSentMessage = (db, senderId, clientId) =>
  db
    .selectFrom('messages')
    .where('messages.senderId', '=', senderId)
    .where('messages.clientId', '=', clientId);

import { CONVERSATION_DIRECT, CONVERSATION_TYPING } from '@amikina/rules/chat';
import { CONVERSATION_READ } from '@amikina/rules/socketEvents';
import { sql } from 'kysely';
import {
  canWriteInConversation,
  isListedConversation,
  selectPeerId,
} from '../../access/conversations.js';
import { definePreparedQuery } from '../../database/preparedQuery.js';
import { emitToMembers } from '../../realtime/rooms.js';
import { createNotFoundRefusal } from '../../Refusal.js';
import { listRecipientIds } from './recipients.js';
import { getWritableConversation } from './sendMessage.js';

const advanceReadSeq = definePreparedQuery('advance_read_seq', (db, param) => {
  const memberId = param('memberId', 'uuid');
  return db
    .updateTable('conversationMembers')
    .from('conversations')
    .set({
      readSeq: sql`greatest(read_seq, least(last_seq, ${param('seq', 'integer')}))`,
    })
    .whereRef('conversations.id', '=', 'conversationMembers.conversationId')
    .where('conversations.id', '=', param('conversationId', 'uuid'))
    .where('conversationMembers.memberId', '=', memberId)
    .where(isListedConversation(memberId))
    .returning([
      'conversationMembers.readSeq',
      'conversations.type',
      selectPeerId(memberId).as('peerId'),
      canWriteInConversation(memberId).as('canWrite'),
    ]);
});

/** Marks messages up to `seq` as read, and tells her other phones and her peer. */
export const markConversationRead = async (
  context,
  viewer,
  { conversationId, seq },
) => {
  const memberId = viewer.id;
  const [row] = await advanceReadSeq(context, {
    memberId,
    conversationId,
    seq,
  });
  if (!row) {
    throw createNotFoundRefusal();
  }
  const informsPeer = row.type === CONVERSATION_DIRECT && row.canWrite;
  emitToMembers(
    context,
    informsPeer ? [memberId, row.peerId] : [memberId],
    CONVERSATION_READ,
    { conversationId, memberId, seq: row.readSeq },
  );
};

export const announceTyping = async (context, viewer, { conversationId }) => {
  const { id: memberId, firstName } = viewer;
  await getWritableConversation(context, memberId, conversationId);
  const recipientIds = await listRecipientIds(
    context,
    conversationId,
    memberId,
  );
  emitToMembers(
    context,
    recipientIds.filter(id => id !== memberId),
    CONVERSATION_TYPING,
    { conversationId, memberId, firstName },
  );
};

import {
  CONVERSATION_DIRECT,
  CONVERSATION_UPDATED,
  KIND_MESSAGE,
} from '@amikina/rules/chat';
import { STATUS_DELETED } from '@amikina/rules/profile';
import { MEMBER_HIDDEN } from '@amikina/rules/socketEvents';
import {
  canOpenConversation,
  canReadSender,
  selectPeerId,
} from '../../access/conversations.js';
import { isUnblockedPair } from '../../access/members.js';
import { emitToMembers } from '../../realtime/rooms.js';
import { REMOVED_CONTENT, removeMessage } from './changeMessage.js';
import { deleteConversation } from './membership.js';
import { MESSAGE_COLUMNS, presentMessage } from './messageReplies.js';

const selectMemberships = (db, memberId) =>
  db
    .selectFrom('conversationMembers')
    .innerJoin(
      'conversations',
      'conversations.id',
      'conversationMembers.conversationId',
    )
    .where('conversationMembers.memberId', '=', memberId);

const selectDirectConversations = (db, memberId) =>
  selectMemberships(db, memberId)
    .select(['conversations.id', selectPeerId(memberId).as('peerId')])
    .where('conversations.type', '=', CONVERSATION_DIRECT);

// Messages that she received are their senders' data.
const exportData = async (context, memberId) => {
  const conversations = await selectMemberships(context.db, memberId)
    .select(['id', 'type', 'eventId', 'createdAt'])
    .execute();
  const messages = await context.db
    .selectFrom('messages')
    .select(MESSAGE_COLUMNS)
    .where('senderId', '=', memberId)
    .where('kind', '=', KIND_MESSAGE)
    .orderBy('conversationId')
    .orderBy('seq')
    .execute();
  return {
    conversations,
    messages: messages.map(row => presentMessage(context, row)),
  };
};

const announceSuspension = async (context, memberId) => {
  const conversations = await selectDirectConversations(context.db, memberId)
    .where(isUnblockedPair(memberId, selectPeerId(memberId)))
    .where(selectPeerId(memberId), 'is not', null)
    .execute();
  for (const { id: conversationId, peerId } of conversations) {
    emitToMembers(context, [peerId], CONVERSATION_UPDATED, { conversationId });
  }
};

const hideDeletedMember = async (context, memberId) => {
  // Her system lines hold her name.
  await context.db
    .deleteFrom('messages')
    .where('senderId', '=', memberId)
    .where('kind', '<>', KIND_MESSAGE)
    .execute();
  const others = await selectMemberships(context.db, memberId)
    .innerJoin(
      'conversationMembers as others',
      'others.conversationId',
      'conversations.id',
    )
    .select('others.memberId')
    .distinct()
    .where('others.memberId', '<>', memberId)
    .execute();
  emitToMembers(
    context,
    others.map(other => other.memberId),
    MEMBER_HIDDEN,
    { memberId },
  );
};

const withdrawMember = (context, memberId, status) =>
  status === STATUS_DELETED
    ? hideDeletedMember(context, memberId)
    : announceSuspension(context, memberId);

const eraseData = async (context, memberId) => {
  await context.db
    .updateTable('messages')
    .set(REMOVED_CONTENT)
    .where('senderId', '=', memberId)
    .execute();
  const orphans = await selectDirectConversations(context.db, memberId)
    .where(selectPeerId(memberId), 'is', null)
    .execute();
  for (const { id } of orphans) {
    await deleteConversation(context, id);
  }
};

const captureSnapshot = async ({ db }, viewer, messageId) => {
  const message = await db
    .selectFrom('messages')
    .innerJoin('conversations', 'conversations.id', 'messages.conversationId')
    .select(['senderId', 'text', 'messages.photo', 'meetSuggestion'])
    .where('messages.id', '=', messageId)
    .where('messages.kind', '=', KIND_MESSAGE)
    .where('messages.isRemoved', '=', false)
    .where(canOpenConversation(viewer.id))
    .where(eb => canReadSender(viewer.id, eb.ref('messages.senderId')))
    .executeTakeFirst();
  if (!message) {
    return undefined;
  }
  const { senderId, text, photo, meetSuggestion } = message;
  const placeLine = meetSuggestion && `Meeting place: ${meetSuggestion.place}`;
  return {
    authorId: senderId,
    text: [text, placeLine].filter(Boolean).join('\n'),
    photos: photo ? [photo] : [],
  };
};

export const chatLifecycle = {
  exportData,
  withdrawMember,
  eraseData,
  reportTargets: { message: { captureSnapshot, removeContent: removeMessage } },
};

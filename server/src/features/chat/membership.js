import {
  CONVERSATION_DIRECT,
  CONVERSATION_EVENT,
  CONVERSATION_REMOVED,
  CONVERSATION_UPDATED,
  KIND_MEMBERSHIP,
} from '@amikina/rules/chat';
import { runInTransaction } from '../../database/transaction.js';
import { emitToMembers } from '../../realtime/rooms.js';
import { releasePhotos } from '../photos/actions.js';
import { postNotice } from './notices.js';
import { listRecipientIds } from './recipients.js';

const toJsonb = value => (value ? JSON.stringify(value) : null);

/** Returns the ids that were not members before. Earlier messages count as read. */
const insertMembers = async (transaction, conversationId, memberIds) => {
  const { db, clock } = transaction;
  const readSeq = db
    .selectFrom('conversations')
    .select('lastSeq')
    .where('id', '=', conversationId);
  const rows = await db
    .insertInto('conversationMembers')
    .values(
      memberIds.map(memberId => ({
        conversationId,
        memberId,
        readSeq,
        lastMessageAt: clock.now(),
      })),
    )
    .onConflict(conflict => conflict.doNothing())
    .returning('memberId')
    .execute();
  const addedIds = rows.map(row => row.memberId);
  emitToMembers(transaction, addedIds, CONVERSATION_UPDATED, {
    conversationId,
  });
  return addedIds;
};

// Sending locks the conversation and then its members' rows; the same order prevents deadlocks.
const lockConversation = ({ db }, conversationId) =>
  db
    .selectFrom('conversations')
    .select('id')
    .where('id', '=', conversationId)
    .forNoKeyUpdate()
    .execute();

const postMembershipNotice = async (
  transaction,
  conversationId,
  memberId,
  verb,
) => {
  const { firstName } = await transaction.db
    .selectFrom('members')
    .select('firstName')
    .where('id', '=', memberId)
    .executeTakeFirstOrThrow();
  await postNotice(transaction, conversationId, {
    kind: KIND_MEMBERSHIP,
    text: `${firstName} ${verb}`,
    actorId: memberId,
  });
};

/** Returns the id of the pair's direct conversation, which is created if they have none. */
export const openDirectConversation = (context, memberId, otherMemberId) =>
  runInTransaction(context, async transaction => {
    const memberIds = [memberId, otherMemberId].sort();
    const { id } = await transaction.db
      .insertInto('conversations')
      .values({
        type: CONVERSATION_DIRECT,
        lowMemberId: memberIds[0],
        highMemberId: memberIds[1],
        createdAt: context.clock.now(),
      })
      // Unlike doNothing, a no-op update returns the existing row.
      .onConflict(conflict =>
        conflict
          .columns(['lowMemberId', 'highMemberId'])
          .doUpdateSet({ type: CONVERSATION_DIRECT }),
      )
      .returning('id')
      .executeTakeFirstOrThrow();
    await insertMembers(transaction, id, memberIds);
    return id;
  });

/** Creates an event's group chat with the host in it, and returns its id. */
export const createEventConversation = (
  context,
  { eventId, hostId, title, photo },
) =>
  runInTransaction(context, async transaction => {
    const { id } = await transaction.db
      .insertInto('conversations')
      .values({
        type: CONVERSATION_EVENT,
        eventId,
        title,
        photo: toJsonb(photo),
        createdAt: context.clock.now(),
      })
      .returning('id')
      .executeTakeFirstOrThrow();
    await insertMembers(transaction, id, [hostId]);
    return id;
  });

/** Sets the group's `title` and `photo`, a photo reference or null. */
export const updateEventConversation = async (
  context,
  conversationId,
  { title, photo },
) => {
  await context.db
    .updateTable('conversations')
    .set({ title, photo: toJsonb(photo) })
    .where('id', '=', conversationId)
    .execute();
  emitToMembers(
    context,
    await listRecipientIds(context, conversationId),
    CONVERSATION_UPDATED,
    { conversationId },
  );
};

/** Adds a member to a group chat and posts that she joined. Repeating it changes nothing. */
export const addConversationMember = (context, conversationId, memberId) =>
  runInTransaction(context, async transaction => {
    await lockConversation(transaction, conversationId);
    const addedIds = await insertMembers(transaction, conversationId, [
      memberId,
    ]);
    if (addedIds.length > 0) {
      await postMembershipNotice(
        transaction,
        conversationId,
        memberId,
        'joined',
      );
    }
  });

/** Removes a member from a group chat and posts that she left. Repeating it changes nothing. */
export const removeConversationMember = (context, conversationId, memberId) =>
  runInTransaction(context, async transaction => {
    await lockConversation(transaction, conversationId);
    const removed = await transaction.db
      .deleteFrom('conversationMembers')
      .where('conversationId', '=', conversationId)
      .where('memberId', '=', memberId)
      .returning('memberId')
      .executeTakeFirst();
    if (removed) {
      emitToMembers(transaction, [memberId], CONVERSATION_REMOVED, {
        conversationId,
      });
      await postMembershipNotice(transaction, conversationId, memberId, 'left');
    }
  });

/** Deletes a conversation with its messages and their photos. */
export const deleteConversation = (context, conversationId) =>
  runInTransaction(context, async transaction => {
    const { db } = transaction;
    await lockConversation(transaction, conversationId);
    const memberIds = await listRecipientIds(transaction, conversationId);
    const photoMessages = await db
      .selectFrom('messages')
      .select('photo')
      .where('conversationId', '=', conversationId)
      .where('photo', 'is not', null)
      .execute();
    await releasePhotos(
      transaction,
      photoMessages.map(message => message.photo.id),
    );
    await db
      .deleteFrom('conversations')
      .where('id', '=', conversationId)
      .execute();
    emitToMembers(transaction, memberIds, CONVERSATION_REMOVED, {
      conversationId,
    });
  });

import {
  CHEER_CREATED,
  CHEER_DISMISSED,
  CHEER_RETURNED,
  CHEER_SENT,
  CHEERS_UPDATED,
  FRIEND_NEW,
} from '@amikina/rules/cheers';
import { NOTIFY_CHEERS } from '@amikina/rules/notifications';
import { STATUS_ACTIVE } from '@amikina/rules/profile';
import { DAILY_CAP } from '@amikina/rules/refusals';
import { hasCheered } from '../../access/cheers.js';
import { isVisibleMember } from '../../access/members.js';
import { definePreparedQuery } from '../../database/preparedQuery.js';
import { runInTransaction } from '../../database/transaction.js';
import { emitToMembers } from '../../realtime/rooms.js';
import {
  createFieldRefusal,
  createNotFoundRefusal,
  Refusal,
} from '../../Refusal.js';
import { openDirectConversation } from '../chat/actions.js';
import { lockMembers } from '../members/actions.js';
import { presentMemberSummary } from '../members/replies.js';
import { notifyMembers } from '../notifications/notifyMembers.js';
import { getAllowance } from './allowance.js';
import { getSentCheer } from './lists.js';

const fetchPairRows = definePreparedQuery('cheer_pair', (db, param) => {
  const fromUserId = param('fromUserId', 'uuid');
  const toUserId = param('toUserId', 'uuid');
  return db
    .selectFrom('members')
    .select([
      hasCheered(fromUserId, toUserId).as('isRepeated'),
      hasCheered(toUserId, fromUserId).as('isMutual'),
    ])
    .where('members.id', '=', toUserId)
    .where(isVisibleMember(fromUserId));
});

const insertCheer = ({ db, clock }, fromUserId, toUserId, status) =>
  db
    .insertInto('cheers')
    .values({ fromUserId, toUserId, status, createdAt: clock.now() })
    .execute();

// The push is the same for every recipient, so it can never name a hidden sender.
const storeFirstCheer = async (transaction, sender, toUserId) => {
  await insertCheer(transaction, sender.id, toUserId, CHEER_SENT);
  notifyMembers(transaction, [toUserId], {
    kind: NOTIFY_CHEERS,
    id: 'cheers',
    title: 'You have a new cheer',
    body: 'Cheer back to start a chat.',
    link: { screen: 'Cheers' },
  });
};

const storeReturnedCheer = async (transaction, sender, toUserId) => {
  await insertCheer(transaction, sender.id, toUserId, CHEER_RETURNED);
  await transaction.db
    .updateTable('cheers')
    .set({ status: CHEER_RETURNED })
    .where('fromUserId', '=', toUserId)
    .where('toUserId', '=', sender.id)
    .execute();
  const conversationId = await openDirectConversation(
    transaction,
    sender.id,
    toUserId,
  );
  emitToMembers(transaction, [toUserId], FRIEND_NEW, {
    conversationId,
    member: presentMemberSummary(transaction, {
      ...sender,
      photo: sender.photos[0],
    }),
  });
  notifyMembers(transaction, [toUserId], {
    kind: NOTIFY_CHEERS,
    id: `conversation:${conversationId}`,
    title: `${sender.firstName} cheered you back`,
    body: 'Say hello and make a plan.',
    link: { screen: 'Conversation', params: { conversationId } },
  });
};

/**
 * Stores the viewer's cheer for `toUserId` and returns it with her allowance. A
 * repeated request returns the stored cheer. Locking both members serializes
 * the daily count and the two cheers of a pair.
 */
export const sendCheer = (context, viewer, toUserId) =>
  runInTransaction(context, async transaction => {
    if (toUserId === viewer.id) {
      throw createFieldRefusal('toUserId', 'You can’t cheer yourself.');
    }
    const members = await lockMembers(transaction, [viewer.id, toUserId]);
    const sender = members.find(member => member.id === viewer.id);
    const [pair] = await fetchPairRows(transaction, {
      fromUserId: viewer.id,
      toUserId,
    });
    // The sender may have been suspended or deleted while waiting for the lock.
    if (!pair || sender?.status !== STATUS_ACTIVE) {
      throw createNotFoundRefusal();
    }
    if (!pair.isRepeated) {
      const { cheersLeft } = await getAllowance(transaction, viewer);
      if (cheersLeft === 0) {
        throw new Refusal(DAILY_CAP);
      }
      const storeCheer = pair.isMutual ? storeReturnedCheer : storeFirstCheer;
      await storeCheer(transaction, sender, toUserId);
      emitToMembers(transaction, [toUserId], CHEERS_UPDATED);
      emitToMembers(transaction, [viewer.id], CHEER_CREATED, {
        memberId: toUserId,
      });
    }
    return {
      ...(await getSentCheer(transaction, viewer.id, toUserId)),
      ...(await getAllowance(transaction, viewer)),
    };
  });

const getReceivedCheer = ({ db }, viewer, cheerId) =>
  db
    .selectFrom('cheers')
    .innerJoin('members', 'members.id', 'cheers.fromUserId')
    .select(['cheers.fromUserId', 'cheers.status'])
    .where('cheers.id', '=', cheerId)
    .where('cheers.toUserId', '=', viewer.id)
    .where(isVisibleMember(viewer.id))
    .executeTakeFirstOrThrow(createNotFoundRefusal);

/** Cheers the sender of the received cheer `cheerId`. */
export const returnCheer = async (context, viewer, cheerId) => {
  const { fromUserId } = await getReceivedCheer(context, viewer, cheerId);
  return sendCheer(context, viewer, fromUserId);
};

/** Dismisses a waiting cheer. Its sender is not told, and a returned cheer stays returned. */
export const dismissCheer = (context, viewer, cheerId) =>
  runInTransaction(context, async transaction => {
    await transaction.db
      .updateTable('cheers')
      .set({ status: CHEER_DISMISSED })
      .where('id', '=', cheerId)
      .where('toUserId', '=', viewer.id)
      .where('status', '=', CHEER_SENT)
      .execute();
    const { status } = await getReceivedCheer(transaction, viewer, cheerId);
    emitToMembers(transaction, [viewer.id], CHEERS_UPDATED);
    return { id: cheerId, status };
  });

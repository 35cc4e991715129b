import { toUtcDate } from '@amikina/rules/age';
import {
  CHEER_RETURNED,
  CHEER_SENT,
  CHEERS_UPDATED,
} from '@amikina/rules/cheers';
import { emitToMembers } from '../../realtime/rooms.js';
import { toSenderStatus } from './replies.js';

// The export reveals no more than the app: neither a dismissal nor an unanswered sender.
const exportData = async ({ db }, memberId) => {
  const listCheers = column =>
    db
      .selectFrom('cheers')
      .selectAll()
      .where(column, '=', memberId)
      .orderBy('createdAt')
      .execute();
  return {
    sentCheers: (await listCheers('fromUserId')).map(cheer => ({
      id: cheer.id,
      toUserId: cheer.toUserId,
      status: toSenderStatus(cheer.status),
      createdAt: cheer.createdAt,
    })),
    receivedCheers: (await listCheers('toUserId')).map(cheer => ({
      id: cheer.id,
      fromUserId: cheer.status === CHEER_RETURNED ? cheer.fromUserId : null,
      status: cheer.status,
      day: toUtcDate(cheer.createdAt),
    })),
  };
};

const withdrawMember = async (context, memberId) => {
  const { db } = context;
  const counterparts = await db
    .selectFrom('cheers')
    .select('toUserId as id')
    .where('fromUserId', '=', memberId)
    .where('status', '=', CHEER_SENT)
    .union(
      db
        .selectFrom('cheers')
        .select('fromUserId as id')
        .where('toUserId', '=', memberId),
    )
    .execute();
  emitToMembers(
    context,
    counterparts.map(member => member.id),
    CHEERS_UPDATED,
  );
};

export const cheerLifecycle = { exportData, withdrawMember };

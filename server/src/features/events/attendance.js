import {
  ATTENDING_ROLES,
  ROLE_HOST,
  ROLE_INVITED,
  ROLE_PARTICIPANT,
} from '@amikina/rules/events';
import { EVENT_FULL, FORBIDDEN } from '@amikina/rules/refusals';
import { selectDirectPeerIds } from '../../access/conversations.js';
import { isVisibleMember } from '../../access/members.js';
import { runInTransaction } from '../../database/transaction.js';
import { createNotFoundRefusal, Refusal } from '../../Refusal.js';
import {
  addConversationMember,
  removeConversationMember,
} from '../chat/actions.js';
import {
  presentMemberSummary,
  selectMemberSummary,
} from '../members/replies.js';
import { assertHost, assertUpcoming, lockVisibleEvent } from './locks.js';
import { announceInvitation } from './notices.js';
import { getEvent } from './queries.js';
import { emitEventUpdate, emitRoleUpdate } from './watchers.js';

const ATTENDANCE_FIELDS = ['participants', 'participantCount', 'status'];

export const saveParticipation = ({ db, clock }, eventId, memberId, role) => {
  const columns = { role, createdAt: clock.now() };
  return db
    .insertInto('participations')
    .values({ eventId, memberId, ...columns })
    .onConflict(conflict =>
      conflict.columns(['memberId', 'eventId']).doUpdateSet(columns),
    )
    .execute();
};

const addToParticipantCount = ({ db }, eventId, difference) =>
  db
    .updateTable('events')
    .set(eb => ({ participantCount: eb('participantCount', '+', difference) }))
    .where('id', '=', eventId)
    .execute();

/** Takes a seat for the whole series. Repeating the request changes nothing. */
export const joinEvent = (context, viewer, eventId) =>
  runInTransaction(context, async transaction => {
    const event = await lockVisibleEvent(transaction, viewer, eventId);
    assertUpcoming(context, event);
    if (ATTENDING_ROLES.includes(event.role)) {
      return;
    }
    if (event.participantCount === event.capacity) {
      throw new Refusal(EVENT_FULL);
    }
    await saveParticipation(transaction, eventId, viewer.id, ROLE_PARTICIPANT);
    await addToParticipantCount(transaction, eventId, 1);
    await addConversationMember(transaction, event.conversationId, viewer.id);
    await emitEventUpdate(transaction, event, ATTENDANCE_FIELDS, viewer.id);
  });

/** Removes the seat or the invitation of `memberId` from the locked `event`. */
export const removeGuest = async (transaction, event, memberId) => {
  const removed = await transaction.db
    .deleteFrom('participations')
    .where('eventId', '=', event.id)
    .where('memberId', '=', memberId)
    .returning('role')
    .executeTakeFirst();
  if (removed?.role === ROLE_PARTICIPANT) {
    await addToParticipantCount(transaction, event.id, -1);
    await removeConversationMember(transaction, event.conversationId, memberId);
    await emitEventUpdate(transaction, event, ATTENDANCE_FIELDS, memberId);
  } else if (removed) {
    emitRoleUpdate(transaction, event, memberId);
  }
};

/** Gives up her seat or declines her invitation. Repeating the request changes nothing. */
export const leaveEvent = (context, viewer, eventId) =>
  runInTransaction(context, async transaction => {
    const event = await lockVisibleEvent(transaction, viewer, eventId);
    if (event.role === ROLE_HOST) {
      throw new Refusal(FORBIDDEN, {
        message: 'As the host you can’t leave, but you can cancel the event.',
      });
    }
    await removeGuest(transaction, event, viewer.id);
  });

/** The visible members she has a direct chat with, each with her `role` in the event. */
const selectFriends = ({ db }, viewer, eventId) =>
  db
    .selectFrom('members')
    .leftJoin('participations', join =>
      join
        .onRef('participations.memberId', '=', 'members.id')
        .on('participations.eventId', '=', eventId),
    )
    .select('participations.role')
    .where('members.id', 'in', selectDirectPeerIds(viewer.id))
    .where(isVisibleMember(viewer.id));

/** Lists every friend whom the host can invite, by name, on one page. */
export const listFriends = async (context, viewer, eventId) => {
  assertHost(viewer, await getEvent(context, viewer, eventId));
  const rows = await selectFriends(context, viewer, eventId)
    .select(selectMemberSummary('members.id').as('member'))
    .orderBy(eb => eb.fn('lower', ['members.firstName']))
    .orderBy('members.id')
    .execute();
  return {
    items: rows.map(({ member, role }) => ({
      ...presentMemberSummary(context, member),
      role,
    })),
    nextCursor: null,
  };
};

/** An invitation holds no seat. Inviting a guest or an invitee changes nothing. */
export const inviteFriend = (context, viewer, eventId, friendId) =>
  runInTransaction(context, async transaction => {
    const event = await lockVisibleEvent(transaction, viewer, eventId, [
      friendId,
    ]);
    assertHost(viewer, event);
    assertUpcoming(context, event);
    const friend = await selectFriends(transaction, viewer, eventId)
      .where('members.id', '=', friendId)
      .executeTakeFirstOrThrow(createNotFoundRefusal);
    if (friend.role) {
      return;
    }
    await saveParticipation(transaction, eventId, friendId, ROLE_INVITED);
    emitRoleUpdate(transaction, event, friendId);
    announceInvitation(transaction, event, viewer, friendId);
  });

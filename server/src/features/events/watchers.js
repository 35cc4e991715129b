/** `event:updated` reaches an event's host, guests and invitees, and members who opened it. */
import { EVENT_UPDATED } from '@amikina/rules/socketEvents';
import { runAfterCommit } from '../../database/transaction.js';
import {
  emitToMembers,
  getMemberRoom,
  getSessionRoom,
} from '../../realtime/rooms.js';
import { getEvent } from './queries.js';

const getEventRoom = eventId => `event:${eventId}`;

/** Subscribes her socket until it closes, which is at the latest when her token expires. */
export const watchEvent = async (context, viewer, eventId) => {
  await getEvent(context, viewer, eventId);
  context.io.local
    .in(getSessionRoom(viewer.sessionId))
    .socketsJoin(getEventRoom(eventId));
};

const listMemberRooms = async query =>
  (await query.execute()).map(row => getMemberRoom(row.memberId));

const selectMembersWithBlock = ({ db }, memberIds) =>
  db
    .selectFrom('blocks')
    .select('blockedId as memberId')
    .where('blockerId', 'in', memberIds)
    .unionAll(
      db
        .selectFrom('blocks')
        .select('blockerId as memberId')
        .where('blockedId', 'in', memberIds),
    );

/**
 * Names the fields of `event` that changed. Members who have a block with the
 * host or with `actorId` are left out.
 */
export const emitEventUpdate = async (
  context,
  event,
  changes,
  actorId = event.hostId,
) => {
  const memberRooms = await listMemberRooms(
    context.db
      .selectFrom('participations')
      .select('memberId')
      .where('eventId', '=', event.id),
  );
  const excludedRooms = await listMemberRooms(
    selectMembersWithBlock(context, [event.hostId, actorId]),
  );
  await runAfterCommit(context, ({ io }) =>
    io
      .to([getEventRoom(event.id), getMemberRoom(actorId), ...memberRooms])
      .except(excludedRooms)
      .emit(EVENT_UPDATED, { eventId: event.id, changes }),
  );
};

/** Tells only `memberId` that her invitation to `event` was added or removed. */
export const emitRoleUpdate = (context, event, memberId) =>
  emitToMembers(context, [memberId], EVENT_UPDATED, {
    eventId: event.id,
    changes: ['role'],
  });

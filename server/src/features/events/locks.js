/** Every write locks members first, then events in id order, then conversations. */
import { EVENT_CANCELLED, EVENT_PAST } from '@amikina/rules/events';
import { STATUS_ACTIVE } from '@amikina/rules/profile';
import { FORBIDDEN } from '@amikina/rules/refusals';
import { isVisibleEvent, selectEventRole } from '../../access/events.js';
import { createNotFoundRefusal, Refusal } from '../../Refusal.js';
import { lockMembers } from '../members/actions.js';
import { getPastCutoff, resolveOccurrence } from './recurrence.js';

/**
 * Locks the viewer and `otherMemberIds`, and refuses if she was suspended or
 * deleted after her request was authorized.
 */
export const lockActiveViewer = async (
  transaction,
  viewer,
  otherMemberIds = [],
) => {
  const members = await lockMembers(transaction, [
    viewer.id,
    ...otherMemberIds,
  ]);
  const member = members.find(({ id }) => id === viewer.id);
  if (member?.status !== STATUS_ACTIVE) {
    throw new Refusal(FORBIDDEN);
  }
};

/** Locks the events whose ids are in `eventIds` (an array or a subquery) and returns their rows. */
export const lockEvents = async ({ db, clock }, eventIds) => {
  const events = await db
    .selectFrom('events')
    .selectAll()
    .where('id', 'in', eventIds)
    .orderBy('id')
    .forNoKeyUpdate()
    .execute();
  return events.map(event => resolveOccurrence(event, clock.now()));
};

/**
 * Locks the viewer, the host, `otherMemberIds` and the event, and returns the
 * event's row with the viewer's `role`. A block takes the same member locks.
 */
export const lockVisibleEvent = async (
  transaction,
  viewer,
  eventId,
  otherMemberIds = [],
) => {
  const eventQuery = transaction.db
    .selectFrom('events')
    .where('events.id', '=', eventId);
  await lockActiveViewer(transaction, viewer, [
    eventQuery.select('events.hostId'),
    ...otherMemberIds,
  ]);
  const { role } = await eventQuery
    .select(selectEventRole(viewer.id).as('role'))
    .where(isVisibleEvent(viewer.id))
    .executeTakeFirstOrThrow(createNotFoundRefusal);
  const [event] = await lockEvents(transaction, [eventId]);
  return { ...event, role };
};

export const isEventOver = ({ clock }, event) =>
  event.isCancelled || event.startAt <= getPastCutoff(clock.now());

export const assertUpcoming = (context, event) => {
  if (isEventOver(context, event)) {
    throw new Refusal(event.isCancelled ? EVENT_CANCELLED : EVENT_PAST);
  }
};

export const assertHost = (viewer, event) => {
  if (event.hostId !== viewer.id) {
    throw new Refusal(FORBIDDEN, { message: 'Only the host can do that.' });
  }
};

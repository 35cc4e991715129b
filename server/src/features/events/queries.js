import { ATTENDING_ROLES, ROLE_INVITED } from '@amikina/rules/events';
import { jsonArrayFrom } from 'kysely/helpers/postgres';
import { isListedEvent, isVisibleEvent } from '../../access/events.js';
import { isVisibleMember } from '../../access/members.js';
import { fetchPage } from '../../database/pagination.js';
import { definePreparedQuery } from '../../database/preparedQuery.js';
import { createNotFoundRefusal } from '../../Refusal.js';
import { selectMemberSummary } from '../members/replies.js';
import { getPastCutoff, resolveOccurrence } from './recurrence.js';
import {
  presentEvent,
  presentEventDetail,
  selectEventColumns,
} from './replies.js';
import { advanceSeries } from './schedule.js';

const MAX_LISTED_PARTICIPANTS = 50;

export const selectVisibleEvents = (db, viewerId) =>
  db
    .selectFrom('events')
    .select(selectEventColumns(viewerId))
    .where(isVisibleEvent(viewerId));

const selectParticipants = (db, viewerId) =>
  db
    .selectFrom('participations')
    .innerJoin('members', 'members.id', 'participations.memberId')
    .select(selectMemberSummary('members.id').as('member'))
    .whereRef('participations.eventId', '=', 'events.id')
    .where('participations.role', 'in', ATTENDING_ROLES)
    .where(isVisibleMember(viewerId))
    .orderBy('participations.createdAt')
    .orderBy('participations.role')
    .limit(MAX_LISTED_PARTICIPANTS);

const fetchEventRows = definePreparedQuery('event_detail', (db, param) => {
  const viewerId = param('viewerId', 'uuid');
  return selectVisibleEvents(db, viewerId)
    .select(jsonArrayFrom(selectParticipants(db, viewerId)).as('participants'))
    .where('events.id', '=', param('eventId', 'uuid'));
});

export const findEvent = async (context, viewer, eventId) => {
  const [row] = await fetchEventRows(context, { viewerId: viewer.id, eventId });
  const now = context.clock.now();
  return (
    row && presentEventDetail(context, viewer, resolveOccurrence(row, now))
  );
};

export const getEvent = async (context, viewer, eventId) => {
  const event = await findEvent(context, viewer, eventId);
  if (!event) {
    throw createNotFoundRefusal();
  }
  return event;
};

const selectEventsOf = ({ db }, viewer, memberId, roles) =>
  selectVisibleEvents(db, viewer.id)
    .innerJoin('participations', 'participations.eventId', 'events.id')
    .where('participations.memberId', '=', memberId)
    .where('participations.role', 'in', roles);

const fetchUpcomingPage = async (context, viewer, query, cursor) => {
  const cutoff = getPastCutoff(context.clock.now());
  await advanceSeries(context);
  return fetchPage(context, query.where('events.startAt', '>', cutoff), {
    cursor,
    direction: 'asc',
    listName: 'member_events',
    keys: ['events.startAt', 'events.id'],
    presentRow: row => presentEvent(context, viewer, row),
  });
};

/** Lists what she hosts or has joined. A cancelled event stays until its time has passed. */
export const listOwnEvents = (context, viewer, cursor) => {
  const query = selectEventsOf(context, viewer, viewer.id, ATTENDING_ROLES);
  return fetchUpcomingPage(context, viewer, query, cursor);
};

export const listInvitations = (context, viewer, cursor) => {
  const query = selectEventsOf(context, viewer, viewer.id, [ROLE_INVITED]);
  return fetchUpcomingPage(context, viewer, query, cursor);
};

/** Lists the upcoming events on the profile of `memberId`. */
export const listMemberEvents = async (context, viewer, memberId, cursor) => {
  await context.db
    .selectFrom('members')
    .select('id')
    .where('id', '=', memberId)
    .where(isVisibleMember(viewer.id))
    .executeTakeFirstOrThrow(createNotFoundRefusal);
  const query = selectEventsOf(
    context,
    viewer,
    memberId,
    ATTENDING_ROLES,
  ).where(isListedEvent(viewer.id));
  return fetchUpcomingPage(context, viewer, query, cursor);
};

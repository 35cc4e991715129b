import {
  ATTENDING_ROLES,
  EVENT_STATUS_CANCELLED,
  EVENT_STATUS_FULL,
  EVENT_STATUS_OPEN,
  EVENT_STATUS_PAST,
} from '@amikina/rules/events';
import {
  canSeePlaceAndParticipants,
  selectEventRole,
} from '../../access/events.js';
import {
  describeArray,
  describeNullable,
  describeObject,
  INSTANT,
  INTEGER,
  STRING,
} from '../../http/replySchemas.js';
import { cityReply, selectCity } from '../cities/replies.js';
import {
  memberSummaryReply,
  presentMemberSummary,
  selectMemberSummary,
} from '../members/replies.js';
import { photoReply, presentPhoto } from '../photos/replies.js';
import { getPastCutoff } from './recurrence.js';

export const eventReply = describeObject({
  id: STRING,
  hostId: describeNullable(STRING),
  host: memberSummaryReply,
  title: STRING,
  description: STRING,
  category: STRING,
  cityId: STRING,
  city: cityReply,
  place: describeNullable(STRING),
  startAt: INSTANT,
  localStart: STRING,
  firstLocalStart: STRING,
  timezone: STRING,
  recurrence: STRING,
  capacity: describeNullable(INTEGER),
  participantCount: INTEGER,
  photo: describeNullable(photoReply),
  photoUrl: describeNullable(STRING),
  status: STRING,
  role: describeNullable(STRING),
  conversationId: describeNullable(STRING),
});

export const eventDetailReply = describeObject({
  ...eventReply.properties,
  participants: describeNullable(describeArray(memberSummaryReply)),
});

export const friendReply = describeObject({
  ...memberSummaryReply.properties,
  role: describeNullable(STRING),
});

/** The select list on `events` for `presentEvent`. */
export const selectEventColumns = viewerId => [
  'events.id',
  'events.conversationId',
  'events.title',
  'events.description',
  'events.category',
  'events.place',
  'events.photo',
  'events.timezone',
  'events.recurrence',
  'events.firstLocalStart',
  'events.startAt',
  'events.localStart',
  'events.capacity',
  'events.participantCount',
  'events.isCancelled',
  selectCity('events.cityId').as('city'),
  selectMemberSummary('events.hostId').as('host'),
  selectEventRole(viewerId).as('role'),
];

const getEventStatus = (event, now) => {
  if (event.isCancelled) {
    return EVENT_STATUS_CANCELLED;
  }
  if (event.startAt <= getPastCutoff(now)) {
    return EVENT_STATUS_PAST;
  }
  return event.participantCount === event.capacity
    ? EVENT_STATUS_FULL
    : EVENT_STATUS_OPEN;
};

/** `row.startAt` and `row.localStart` hold the occurrence to show. */
export const presentEvent = (context, viewer, row) => {
  const host = presentMemberSummary(context, row.host);
  const photo = presentPhoto(context, row.photo);
  return {
    id: row.id,
    hostId: host.id,
    host,
    title: row.title,
    description: row.description,
    category: row.category,
    cityId: row.city.id,
    city: row.city,
    place: canSeePlaceAndParticipants(viewer) ? row.place : null,
    startAt: row.startAt,
    localStart: row.localStart,
    firstLocalStart: row.firstLocalStart,
    timezone: row.timezone,
    recurrence: row.recurrence,
    capacity: row.capacity,
    participantCount: row.participantCount,
    photo,
    photoUrl: photo?.url ?? null,
    status: getEventStatus(row, context.clock.now()),
    role: row.role,
    conversationId: ATTENDING_ROLES.includes(row.role)
      ? row.conversationId
      : null,
  };
};

export const presentEventDetail = (context, viewer, row) => ({
  ...presentEvent(context, viewer, row),
  participants: canSeePlaceAndParticipants(viewer)
    ? row.participants.map(({ member }) =>
        presentMemberSummary(context, member),
      )
    : null,
});

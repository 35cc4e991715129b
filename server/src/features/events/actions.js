import { randomUUID } from 'node:crypto';
import { ROLE_HOST, ROLE_INVITED } from '@amikina/rules/events';
import { runInTransaction } from '../../database/transaction.js';
import { createFieldRefusal } from '../../Refusal.js';
import {
  createEventConversation,
  updateEventConversation,
} from '../chat/actions.js';
import { getCity } from '../cities/actions.js';
import { attachPhotos, releasePhotos } from '../photos/actions.js';
import { saveParticipation } from './attendance.js';
import {
  assertHost,
  assertUpcoming,
  lockActiveViewer,
  lockVisibleEvent,
} from './locks.js';
import { announceCancellation, announceChange } from './notices.js';
import {
  assertFutureStart,
  buildScheduleColumns,
  rescheduleEvent,
} from './schedule.js';
import { emitEventUpdate } from './watchers.js';

const attachEventPhoto = async (transaction, hostId, photoId) => {
  if (!photoId) {
    return null;
  }
  const [photo] = await attachPhotos(transaction, hostId, [photoId], 'photoId');
  return photo;
};

/** Creates the event with its group chat, and returns its id. A repeated `clientId` returns the first. */
export const createEvent = (context, viewer, input) =>
  runInTransaction(context, async transaction => {
    const { localStart, recurrence, photoId, ...columns } = input;
    const now = context.clock.now();
    const { timezone } = await getCity(transaction, input.cityId);
    const schedule = buildScheduleColumns({ recurrence, timezone, localStart });
    assertFutureStart(schedule, now);

    await lockActiveViewer(transaction, viewer);
    const existing = await transaction.db
      .selectFrom('events')
      .select('id')
      .where('hostId', '=', viewer.id)
      .where('clientId', '=', input.clientId ?? null)
      .executeTakeFirst();
    if (existing) {
      return existing.id;
    }
    const eventId = randomUUID();
    const photo = await attachEventPhoto(transaction, viewer.id, photoId);
    const conversationId = await createEventConversation(transaction, {
      eventId,
      hostId: viewer.id,
      title: input.title,
      photo,
    });
    await transaction.db
      .insertInto('events')
      .values({
        ...columns,
        ...schedule,
        id: eventId,
        hostId: viewer.id,
        conversationId,
        photo,
        participantCount: 1,
        createdAt: now,
      })
      .execute();
    await saveParticipation(transaction, eventId, viewer.id, ROLE_HOST);
    return eventId;
  });

/** Writes `columns` of the locked `event`, updates its chat's title and photo, and returns the new row. */
export const saveEventColumns = async (transaction, event, columns) => {
  const saved = await transaction.db
    .updateTable('events')
    .set(columns)
    .where('id', '=', event.id)
    .returningAll()
    .executeTakeFirstOrThrow();
  if (event.photo && 'photo' in columns) {
    await releasePhotos(transaction, [event.photo.id]);
  }
  if ('title' in columns || 'photo' in columns) {
    await updateEventConversation(transaction, event.conversationId, saved);
  }
  return saved;
};

const omitUnchangedFields = (event, input) => {
  const current = {
    ...event,
    cityId: String(event.cityId),
    photoId: event.photo?.id ?? null,
  };
  return Object.fromEntries(
    Object.entries(input).filter(([field, value]) => value !== current[field]),
  );
};

const assertCapacityFits = ({ participantCount }, capacity) => {
  if (capacity && capacity < participantCount) {
    throw createFieldRefusal(
      'capacity',
      `${participantCount} women are already going, so you need at least that many places.`,
    );
  }
};

/** Applies the host's edit. Guests are notified of a new time or place. */
export const updateEvent = (context, viewer, eventId, input) =>
  runInTransaction(context, async transaction => {
    const event = await lockVisibleEvent(transaction, viewer, eventId);
    assertHost(viewer, event);
    assertUpcoming(context, event);
    const changes = omitUnchangedFields(event, input);
    if (Object.keys(changes).length === 0) {
      return;
    }

    const { localStart, recurrence, photoId, ...columns } = changes;
    assertCapacityFits(event, changes.capacity);
    const city = await getCity(transaction, changes.cityId ?? event.cityId);
    const schedule = rescheduleEvent(event, {
      timezone: city.timezone,
      localStart,
      recurrence,
    });
    if (schedule) {
      assertFutureStart(schedule, context.clock.now());
    }
    if (photoId !== undefined) {
      columns.photo = await attachEventPhoto(transaction, viewer.id, photoId);
    }
    const saved = await saveEventColumns(transaction, event, {
      ...columns,
      ...schedule,
    });

    await emitEventUpdate(transaction, saved, Object.keys(changes));
    const hasNewPlace = 'place' in changes || 'cityId' in changes;
    if (schedule || hasNewPlace) {
      await announceChange(transaction, saved, {
        hasNewTime: Boolean(localStart || recurrence),
        newPlace: hasNewPlace ? `${saved.place}, ${city.name}` : undefined,
      });
    }
  });

/** Cancels the whole series of the locked `event` and withdraws its invitations. */
export const cancelLockedEvent = async (transaction, event) => {
  await saveEventColumns(transaction, event, {
    isCancelled: true,
    startAt: event.startAt,
    localStart: event.localStart,
  });
  await emitEventUpdate(transaction, event, ['status']);
  await announceCancellation(transaction, event);
  await transaction.db
    .deleteFrom('participations')
    .where('eventId', '=', event.id)
    .where('role', '=', ROLE_INVITED)
    .execute();
};

/** Repeating the request changes nothing. */
export const cancelEvent = (context, viewer, eventId) =>
  runInTransaction(context, async transaction => {
    const event = await lockVisibleEvent(transaction, viewer, eventId);
    assertHost(viewer, event);
    if (!event.isCancelled) {
      assertUpcoming(context, event);
      await cancelLockedEvent(transaction, event);
    }
  });

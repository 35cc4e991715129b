import { STATUS_DELETED } from '@amikina/rules/profile';
import { isVisibleEvent } from '../../access/events.js';
import { removeConversationMember } from '../chat/actions.js';
import { selectCity } from '../cities/replies.js';
import { presentPhoto } from '../photos/replies.js';
import { cancelLockedEvent, saveEventColumns } from './actions.js';
import { removeGuest } from './attendance.js';
import { isEventOver, lockEvents } from './locks.js';

const ERASED_COLUMNS = {
  title: 'Deleted event',
  description: '',
  place: '',
  photo: null,
};

const selectEventIdsOf = ({ db }, memberId) =>
  db
    .selectFrom('participations')
    .select('participations.eventId')
    .where('participations.memberId', '=', memberId);

const exportData = async (context, memberId) => {
  const hostedEvents = await context.db
    .selectFrom('events')
    .select([
      'id',
      'title',
      'description',
      'category',
      selectCity('events.cityId').as('city'),
      'place',
      'firstLocalStart',
      'timezone',
      'recurrence',
      'capacity',
      'photo',
      'isCancelled',
      'createdAt',
    ])
    .where('hostId', '=', memberId)
    .orderBy('createdAt')
    .execute();
  return {
    hostedEvents: hostedEvents.map(({ photo, ...event }) => ({
      ...event,
      photoUrl: presentPhoto(context, photo)?.url ?? null,
    })),
    participations: await selectEventIdsOf(context, memberId)
      .select(['role', 'createdAt'])
      .orderBy('createdAt')
      .execute(),
  };
};

const selectEventIdsHostedFor = (context, hostId, guestId) =>
  selectEventIdsOf(context, guestId)
    .innerJoin('events as hosted', 'hosted.id', 'participations.eventId')
    .where('hosted.hostId', '=', hostId);

/** Each woman's events are now hidden from the other, so neither stays the other's guest. */
const handleBlock = async (transaction, blockerId, blockedId) => {
  const events = await lockEvents(
    transaction,
    selectEventIdsHostedFor(transaction, blockerId, blockedId).unionAll(
      selectEventIdsHostedFor(transaction, blockedId, blockerId),
    ),
  );
  for (const event of events) {
    const guestId = event.hostId === blockerId ? blockedId : blockerId;
    await removeGuest(transaction, event, guestId);
  }
};

const withdrawHost = async (transaction, event, isDeleted) => {
  if (!isEventOver(transaction, event)) {
    await cancelLockedEvent(transaction, event);
  }
  if (isDeleted) {
    await saveEventColumns(transaction, event, { photo: null });
    await removeConversationMember(
      transaction,
      event.conversationId,
      event.hostId,
    );
  }
};

/** A suspension can be lifted, so it leaves her past events and their chats alone. */
const withdrawMember = async (transaction, memberId, status) => {
  const isDeleted = status === STATUS_DELETED;
  const events = await lockEvents(
    transaction,
    selectEventIdsOf(transaction, memberId),
  );
  for (const event of events) {
    if (event.hostId === memberId) {
      await withdrawHost(transaction, event, isDeleted);
    } else if (isDeleted || !isEventOver(transaction, event)) {
      await removeGuest(transaction, event, memberId);
    }
  }
};

/** Her events stay without her text, so that the guests keep their chat and its cancellation notice. */
const eraseData = async (transaction, memberId) => {
  const events = await lockEvents(
    transaction,
    transaction.db
      .selectFrom('events')
      .select('id')
      .where('hostId', '=', memberId),
  );
  for (const event of events) {
    await saveEventColumns(transaction, event, ERASED_COLUMNS);
  }
};

const captureSnapshot = async ({ db }, viewer, eventId) => {
  const event = await db
    .selectFrom('events')
    .select(['hostId', 'title', 'description', 'place', 'photo'])
    .where('id', '=', eventId)
    .where(isVisibleEvent(viewer.id))
    .executeTakeFirst();
  return (
    event && {
      authorId: event.hostId,
      title: event.title,
      text: `${event.description}\n\nPlace: ${event.place}`.trim(),
      photos: event.photo ? [event.photo] : [],
    }
  );
};

const removeContent = async (transaction, eventId) => {
  const [event] = await lockEvents(transaction, [eventId]);
  if (!isEventOver(transaction, event)) {
    await cancelLockedEvent(transaction, event);
  }
};

export const eventLifecycle = {
  exportData,
  handleBlock,
  withdrawMember,
  eraseData,
  reportTargets: { event: { captureSnapshot, removeContent } },
};

import { ROLE_PARTICIPANT } from '@amikina/rules/events';
import { NOTIFY_EVENTS } from '@amikina/rules/notifications';
import { queueMemberMail } from '../../jobs/mail.js';
import { formatLocalDateTime } from '../../time/wallClock.js';
import { postNotice } from '../chat/actions.js';
import { notifyMembers } from '../notifications/notifyMembers.js';

const RECURRENCE_SUFFIXES = {
  none: '',
  weekly: ' (repeats weekly)',
  monthly: ' (repeats monthly)',
};

const listGuestIds = async ({ db }, eventId) => {
  const rows = await db
    .selectFrom('participations')
    .select('memberId')
    .where('eventId', '=', eventId)
    .where('role', '=', ROLE_PARTICIPANT)
    .execute();
  return rows.map(row => row.memberId);
};

const pushNotice = (context, memberIds, event, body) =>
  notifyMembers(context, memberIds, {
    kind: NOTIFY_EVENTS,
    id: `event:${event.id}`,
    title: event.title,
    body,
    link: { screen: 'EventDetail', params: { eventId: event.id } },
  });

/** Sends `text` to the chat, by push and by mail, since a push alone may never arrive. */
const notifyGuests = async (transaction, event, { subject, text, actorId }) => {
  const guestIds = await listGuestIds(transaction, event.id);
  await postNotice(transaction, event.conversationId, { text, actorId });
  pushNotice(transaction, guestIds, event, text);
  for (const guestId of guestIds) {
    await queueMemberMail(transaction, guestId, {
      actorId: event.hostId,
      subject,
      text: `${event.title}\n\n${text}\n\nYou’re getting this because you joined the event on Amikina.\n`,
    });
  }
};

/** The text is the same whether the host, a moderator or her withdrawal cancelled it. */
export const announceCancellation = (transaction, event) => {
  const start = formatLocalDateTime(event.localStart);
  return notifyGuests(transaction, event, {
    subject: `Cancelled: ${event.title}`,
    text: `This event has been cancelled. It was planned for ${start}.`,
  });
};

/** `newPlace` is the place with its city, or undefined when neither changed. */
export const announceChange = (
  transaction,
  event,
  { hasNewTime, newPlace },
) => {
  const start =
    formatLocalDateTime(event.localStart) +
    RECURRENCE_SUFFIXES[event.recurrence];
  const lines = [
    hasNewTime && `New time: ${start}`,
    newPlace && `New place: ${newPlace}`,
  ];
  return notifyGuests(transaction, event, {
    subject: `Changed: ${event.title}`,
    text: lines.filter(Boolean).join('\n'),
    actorId: event.hostId,
  });
};

export const announceInvitation = (context, event, host, inviteeId) =>
  pushNotice(
    context,
    [inviteeId],
    event,
    `${host.firstName} has invited you for ${formatLocalDateTime(event.localStart)}.`,
  );

import { MINUTE_MS } from '@amikina/rules/durations';
import ical from 'ical-generator';
import { createNotFoundRefusal } from '../../Refusal.js';
import { computeSignature, isValidSignature } from '../../signatures.js';
import { presentMemberSummary } from '../members/replies.js';
import { selectAgreedMeetings } from './agreedMeetings.js';

// The link stays in the browser's history, and the file says where she will be.
const LINK_LIFETIME_MS = 10 * MINUTE_MS;
const SIGNATURE_PURPOSE = 'meeting-calendar';

const serializeLink = ({ id, memberId, expires }) =>
  `${id}:${memberId}:${expires}`;

const getAgreedMeeting = ({ db }, memberId, meetingId) =>
  selectAgreedMeetings(db, memberId)
    .innerJoin('messages', 'messages.id', 'meetings.messageId')
    .select('messages.seq')
    .where('meetings.id', '=', meetingId)
    .executeTakeFirstOrThrow(createNotFoundRefusal);

/** Returns `{ url }`, which the phone's browser can open without a token. */
export const createCalendarLink = async (context, memberId, id) => {
  await getAgreedMeeting(context, memberId, id);
  const expires = context.clock.now().getTime() + LINK_LIFETIME_MS;
  const signature = computeSignature(
    context,
    SIGNATURE_PURPOSE,
    serializeLink({ id, memberId, expires }),
  );
  const query = new URLSearchParams({ memberId, expires, signature });
  return {
    url: `${context.config.PUBLIC_URL}/meetings/${id}/calendar.ics?${query}`,
  };
};

/** Returns the iCalendar text for `link`: `{ id, memberId, expires, signature }`. */
export const renderCalendarFile = async (context, link) => {
  const now = context.clock.now();
  const isValidLink =
    Number(link.expires) > now.getTime() &&
    isValidSignature(
      context,
      SIGNATURE_PURPOSE,
      serializeLink(link),
      link.signature,
    );
  if (!isValidLink) {
    throw createNotFoundRefusal();
  }
  const meeting = await getAgreedMeeting(context, link.memberId, link.id);
  const calendar = ical({ prodId: '//Amikina//Meetings//EN' });
  calendar.createEvent({
    // The same UID with a higher SEQUENCE makes a moved meeting replace its entry.
    id: meeting.threadId,
    sequence: meeting.seq,
    stamp: now,
    start: meeting.startAt,
    end: meeting.expiresAt,
    summary: `Meeting ${presentMemberSummary(context, meeting.peer).firstName}`,
    location: meeting.place,
    description: 'Arranged on Amikina. Check your chat for any changes.',
  });
  return `${calendar}\r\n`;
};

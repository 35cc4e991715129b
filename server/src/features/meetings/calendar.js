import ical from 'ical-generator';
import { createNotFoundRefusal } from '../../Refusal.js';
import { presentMemberSummary } from '../members/replies.js';
import { signAccessToken } from '../sign-in/accessTokens.js';
import { selectAgreedMeetings } from './agreedMeetings.js';

export const CALENDAR_TOKEN_PURPOSE = 'meeting-calendar';

const getAgreedMeeting = ({ db }, viewer, meetingId) =>
  selectAgreedMeetings(db, viewer.id)
    .innerJoin('messages', 'messages.id', 'meetings.messageId')
    .select('messages.seq')
    .where('meetings.id', '=', meetingId)
    .executeTakeFirstOrThrow(createNotFoundRefusal);

/** A link for the phone's browser. Its short-lived token opens only her calendar files. */
export const createCalendarLink = async (context, viewer, meetingId) => {
  const { id } = await getAgreedMeeting(context, viewer, meetingId);
  const session = { memberId: viewer.id, sessionId: viewer.sessionId };
  const token = signAccessToken(context, session, CALENDAR_TOKEN_PURPOSE);
  return {
    url: `${context.config.PUBLIC_URL}/meetings/${id}/calendar.ics?token=${token}`,
  };
};

export const renderCalendarFile = async (context, viewer, meetingId) => {
  const meeting = await getAgreedMeeting(context, viewer, meetingId);
  const peer = presentMemberSummary(context, meeting.peer);
  const calendar = ical({ prodId: '//Amikina//Meetings//EN' });
  calendar.createEvent({
    // The same UID with a higher SEQUENCE makes a moved meeting replace its entry.
    id: meeting.threadId,
    sequence: meeting.seq,
    stamp: context.clock.now(),
    start: meeting.startAt,
    end: meeting.expiresAt,
    summary: `Meeting ${peer.firstName}`,
    location: meeting.place,
    description: 'Arranged on Amikina. Check your chat for any changes.',
  });
  // ical-generator omits the line break that RFC 5545 requires after the last line.
  return `${calendar}\r\n`;
};

/** Tells the participants about a change by chat notice, push and e-mail. */
import { formatTimezone } from '@amikina/rules/meetings';
import { NOTIFY_MEETINGS } from '@amikina/rules/notifications';
import { queueMemberMail } from '../../jobs/mail.js';
import { formatLocalDateTime, toLocalDateTime } from '../../time/wallClock.js';
import { postNotice } from '../chat/actions.js';
import { notifyMembers } from '../notifications/notifyMembers.js';
import { getParticipantIds } from './updateMeetings.js';

const CALENDAR_REMOVAL_HINT =
  'If it’s in your calendar, please remove it there too.';

/** Names the time zone when a participant's home or travel city is in another one. */
const describeStart = async ({ db }, meeting) => {
  const { startAt, timezone } = meeting;
  const cityInOtherZone = await db
    .selectFrom('members')
    .innerJoin('cities', join =>
      join.on(eb =>
        eb('cities.id', 'in', [eb.ref('cityId'), eb.ref('travelCityId')]),
      ),
    )
    .select('cities.id')
    .where('members.id', 'in', getParticipantIds(meeting))
    .where('cities.timezone', '<>', timezone)
    .executeTakeFirst();
  const start = formatLocalDateTime(toLocalDateTime(startAt, timezone));
  return cityInOtherZone ? `${start} (${formatTimezone(timezone)})` : start;
};

const excludeParticipant = (meeting, excludedId) =>
  getParticipantIds(meeting).filter(id => id !== excludedId);

const pushMeetingUpdate = (context, { conversationId }, memberIds, content) =>
  notifyMembers(context, memberIds, {
    kind: NOTIFY_MEETINGS,
    id: `meetings:${conversationId}`,
    link: { screen: 'Conversation', params: { conversationId } },
    ...content,
  });

const announceAction = async (
  transaction,
  meeting,
  actor,
  { title, text, mail },
) => {
  const [peerId] = excludeParticipant(meeting, actor.id);
  await postNotice(transaction, meeting.conversationId, {
    text,
    actorId: actor.id,
  });
  pushMeetingUpdate(transaction, meeting, [peerId], {
    title,
    body: text,
    actorId: actor.id,
  });
  if (mail) {
    await queueMemberMail(transaction, peerId, { ...mail, actorId: actor.id });
  }
};

export const announceSuggestion = (context, meeting, proposer) => {
  const isCounter = meeting.threadId !== meeting.id;
  const body = isCounter ? 'Suggested another time' : 'Suggested a meeting';
  pushMeetingUpdate(context, meeting, [meeting.inviteeId], {
    title: proposer.firstName,
    body,
    preview: `${body}: ${meeting.place}`,
    actorId: proposer.id,
  });
};

export const announceAcceptance = async (transaction, meeting, actor) => {
  const start = await describeStart(transaction, meeting);
  await announceAction(transaction, meeting, actor, {
    title: 'It’s a plan',
    text: `${actor.firstName} said yes to ${start}.`,
  });
};

export const announceMove = async (transaction, meeting, actor, previous) => {
  const start = await describeStart(transaction, meeting);
  const previousStart = await describeStart(transaction, previous);
  await announceAction(transaction, meeting, actor, {
    title: 'Meeting changed',
    text: `${actor.firstName} agreed to the new plan: ${start}.`,
    mail: {
      subject: `Your meeting with ${actor.firstName} has changed`,
      text: [
        `${actor.firstName} agreed to the new plan.`,
        `Now: ${start}, ${meeting.place}\nBefore: ${previousStart}, ${previous.place}`,
        'If it’s in your calendar, add it again from your chat on Amikina.',
      ].join('\n\n'),
    },
  });
};

export const announceDecline = (transaction, meeting, actor) =>
  announceAction(transaction, meeting, actor, {
    title: 'Not this time',
    text: `${actor.firstName} can’t make it this time.`,
  });

export const announceCancellation = async (transaction, meeting, actor) => {
  const start = await describeStart(transaction, meeting);
  const text = `${actor.firstName} cancelled the meeting on ${start}.`;
  await announceAction(transaction, meeting, actor, {
    title: 'Meeting cancelled',
    text,
    mail: {
      subject: `Your meeting with ${actor.firstName} is cancelled`,
      text: `${text}\nPlace: ${meeting.place}\n\n${CALENDAR_REMOVAL_HINT}`,
    },
  });
};

/**
 * For a block, suspension, deletion or takedown. The text is the same for all
 * four and holds no name or place. `initiatorId` gets no push or e-mail.
 */
export const announceNeutralCancellation = async (
  transaction,
  meeting,
  initiatorId,
) => {
  const text = `The meeting on ${await describeStart(transaction, meeting)} is cancelled.`;
  const recipientIds = excludeParticipant(meeting, initiatorId);
  await postNotice(transaction, meeting.conversationId, { text });
  pushMeetingUpdate(transaction, meeting, recipientIds, {
    title: 'Meeting cancelled',
    body: text,
  });
  for (const recipientId of recipientIds) {
    await queueMemberMail(transaction, recipientId, {
      subject: 'Your Amikina meeting is cancelled',
      text: `${text}\n\n${CALENDAR_REMOVAL_HINT}`,
    });
  }
};

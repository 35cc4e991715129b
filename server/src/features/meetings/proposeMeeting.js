import { randomUUID } from 'node:crypto';
import { CONVERSATION_DIRECT } from '@amikina/rules/chat';
import { DAY_MS } from '@amikina/rules/durations';
import {
  MAX_MEETING_LEAD_DAYS,
  MEETING_ACCEPTED,
  MEETING_PROPOSED,
  MEETING_REPLACED,
  PASSED_TIME_MESSAGE,
} from '@amikina/rules/meetings';
import { ACCESS_VERIFIED, loadViewer } from '../../access/viewer.js';
import { runInTransaction } from '../../database/transaction.js';
import { createFieldRefusal, createNotFoundRefusal } from '../../Refusal.js';
import { toInstant } from '../../time/wallClock.js';
import {
  findSentMessage,
  getWritableConversation,
  sendMessage,
} from '../chat/actions.js';
import { getCity } from '../cities/actions.js';
import { lockMembers } from '../members/actions.js';
import { announceSuggestion } from './announcements.js';
import { presentMeeting } from './replies.js';
import { updateMeetings } from './updateMeetings.js';

// Covers the whole of the last day that the date picker offers.
const MAX_LEAD_MS = (MAX_MEETING_LEAD_DAYS + 2) * DAY_MS;

const createTimeRefusal = message =>
  createFieldRefusal('meetSuggestion.dateTime', message);

/** Returns the distinct instants of the offered times, ascending. */
const resolveOptionTimes = (suggestion, timezone, now) => {
  const timesMs = [suggestion.dateTime, ...suggestion.otherDateTimes]
    .map(text =>
      text.endsWith('Z') ? new Date(text) : toInstant(text, timezone),
    )
    .map(instant => instant.getTime())
    .sort((first, second) => first - second);
  if (timesMs[0] <= now) {
    throw createTimeRefusal(PASSED_TIME_MESSAGE);
  }
  if (timesMs.at(-1) - now > MAX_LEAD_MS) {
    throw createTimeRefusal('Choose a day within the next year.');
  }
  return [...new Set(timesMs)].map(timeMs => new Date(timeMs));
};

const getInviteeId = async (context, viewer, { conversationId, photoId }) => {
  const { type, peerId } = await getWritableConversation(
    context,
    viewer.id,
    conversationId,
  );
  if (type !== CONVERSATION_DIRECT) {
    throw createFieldRefusal(
      'meetSuggestion',
      'You can suggest a meeting only in a one-to-one chat.',
    );
  }
  if (photoId) {
    throw createFieldRefusal('photoId', 'Send the photo in its own message.');
  }
  return peerId;
};

/** The threads of the conversation whose agreed meeting has taken place. */
const listPastThreadIds = async ({ db, clock }, conversationId) => {
  const rows = await db
    .selectFrom('meetings')
    .select('threadId')
    .where('conversationId', '=', conversationId)
    .where('status', '=', MEETING_ACCEPTED)
    .where('expiresAt', '<=', clock.now())
    .execute();
  return rows.map(row => row.threadId);
};

/**
 * Closes the open suggestion in the thread of `replacesId` and returns the
 * thread's id. An agreed meeting stands until its replacement is accepted.
 */
const replaceOpenSuggestion = async (
  transaction,
  conversationId,
  replacesId,
) => {
  const { threadId } = await transaction.db
    .selectFrom('meetings')
    .select('threadId')
    .where('id', '=', replacesId)
    .where('conversationId', '=', conversationId)
    .executeTakeFirstOrThrow(createNotFoundRefusal);
  await updateMeetings(
    transaction,
    eb => eb.and({ threadId, status: MEETING_PROPOSED }),
    { status: MEETING_REPLACED },
  );
  return threadId;
};

const storeSuggestion = async (transaction, viewer, inviteeId, input) => {
  const { conversationId, meetSuggestion } = input;
  const { place, replacesId } = meetSuggestion;
  const now = transaction.clock.now();
  const { timezone } = await getCity(transaction, viewer.searchCityId);
  const optionTimes = resolveOptionTimes(meetSuggestion, timezone, now);
  const pastThreadIds = await listPastThreadIds(transaction, conversationId);
  const replacedThreadId =
    replacesId &&
    (await replaceOpenSuggestion(transaction, conversationId, replacesId));
  const continuesThread =
    replacedThreadId && !pastThreadIds.includes(replacedThreadId);
  const id = randomUUID();
  const meeting = {
    id,
    threadId: continuesThread ? replacedThreadId : id,
    conversationId,
    proposerId: viewer.id,
    inviteeId,
    status: MEETING_PROPOSED,
    version: 1,
    place,
    timezone,
    optionTimes,
    expiresAt: optionTimes.at(-1),
    isFirstMeeting: pastThreadIds.length === 0,
    createdAt: now,
  };
  const message = await sendMessage(
    transaction,
    { memberId: viewer.id, sessionId: viewer.sessionId },
    { ...input, meetSuggestion: presentMeeting(meeting) },
  );
  await transaction.db
    .insertInto('meetings')
    .values({ ...meeting, messageId: message.id })
    .execute();
  announceSuggestion(transaction, meeting, viewer);
  return message;
};

/**
 * Sends the message `input`, which carries a `meetSuggestion`, and returns it.
 * A repeated `clientId` returns the first message, even after its time has passed.
 */
export const proposeMeeting = async (context, session, input) => {
  const viewer = await loadViewer(context, session, ACCESS_VERIFIED);
  const sentMessage = await findSentMessage(context, viewer.id, input.clientId);
  if (sentMessage) {
    return sentMessage;
  }
  const inviteeId = await getInviteeId(context, viewer, input);
  return runInTransaction(context, async transaction => {
    await lockMembers(transaction, [viewer.id, inviteeId]);
    // A concurrent resend may have committed while this one waited for the lock.
    return (
      (await findSentMessage(transaction, viewer.id, input.clientId)) ??
      storeSuggestion(transaction, viewer, inviteeId, input)
    );
  });
};

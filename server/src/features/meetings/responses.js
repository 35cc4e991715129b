import {
  MEETING_ACCEPTED,
  MEETING_CANCELLED,
  MEETING_DECLINED,
  MEETING_DURATION_MS,
  MEETING_EXPIRED,
  MEETING_PROPOSED,
  MEETING_REPLACED,
  PASSED_TIME_MESSAGE,
} from '@amikina/rules/meetings';
import { CONFLICT, FORBIDDEN } from '@amikina/rules/refusals';
import { isVisibleMeeting } from '../../access/meetings.js';
import { runInTransaction } from '../../database/transaction.js';
import {
  createFieldRefusal,
  createNotFoundRefusal,
  Refusal,
} from '../../Refusal.js';
import { lockMembers } from '../members/actions.js';
import {
  announceAcceptance,
  announceCancellation,
  announceDecline,
  announceMove,
} from './announcements.js';
import { presentMeeting } from './replies.js';
import { getParticipantIds, updateMeetings } from './updateMeetings.js';

const CONFLICT_MESSAGES = {
  [MEETING_ACCEPTED]: 'You’ve already agreed on a time.',
  [MEETING_DECLINED]: 'This suggestion was declined.',
  [MEETING_REPLACED]: 'There’s a newer suggestion in your chat.',
  [MEETING_CANCELLED]: 'This meeting was cancelled.',
  [MEETING_EXPIRED]: 'The time for this meeting has passed.',
};

const assertStatus = ({ clock }, meeting, allowedStatuses) => {
  const status =
    meeting.expiresAt <= clock.now() ? MEETING_EXPIRED : meeting.status;
  if (!allowedStatuses.includes(status)) {
    throw new Refusal(CONFLICT, { message: CONFLICT_MESSAGES[status] });
  }
};

const assertInvitee = (viewer, meeting) => {
  if (meeting.inviteeId !== viewer.id) {
    throw new Refusal(FORBIDDEN, {
      message: 'Only she can answer your suggestion.',
    });
  }
};

const getChosenTime = ({ optionTimes }, optionIndex) => {
  const chosenTime =
    optionTimes[optionTimes.length === 1 ? (optionIndex ?? 0) : optionIndex];
  if (!chosenTime) {
    throw createFieldRefusal('optionIndex', 'Choose one of the times offered.');
  }
  return chosenTime;
};

const updateMeeting = async (transaction, { id }, columns) => {
  const [meeting] = await updateMeetings(
    transaction,
    eb => eb('id', '=', id),
    columns,
  );
  return meeting;
};

/**
 * Runs `applyResponse(transaction, meeting)` and presents the row it returns.
 * The member locks order it against blocks and counter-suggestions, and the
 * row lock against the expiry job.
 */
const respondToMeeting = (context, viewer, meetingId, applyResponse) =>
  runInTransaction(context, async transaction => {
    const query = transaction.db
      .selectFrom('meetings')
      .selectAll()
      .where('id', '=', meetingId);
    const visibleMeeting = await query
      .where(isVisibleMeeting(viewer.id))
      .executeTakeFirstOrThrow(createNotFoundRefusal);
    await lockMembers(transaction, getParticipantIds(visibleMeeting));
    const lockedMeeting = await query
      .forNoKeyUpdate()
      .executeTakeFirstOrThrow(createNotFoundRefusal);
    return presentMeeting(await applyResponse(transaction, lockedMeeting));
  });

/** Idempotent. `optionIndex` may be omitted when one time was offered. */
export const acceptMeeting = (context, viewer, meetingId, optionIndex) =>
  respondToMeeting(context, viewer, meetingId, async (transaction, meeting) => {
    assertInvitee(viewer, meeting);
    const startAt = getChosenTime(meeting, optionIndex);
    if (
      meeting.status === MEETING_ACCEPTED &&
      meeting.startAt.getTime() === startAt.getTime()
    ) {
      return meeting;
    }
    assertStatus(context, meeting, [MEETING_PROPOSED]);
    if (startAt <= context.clock.now()) {
      throw createFieldRefusal('optionIndex', PASSED_TIME_MESSAGE);
    }
    const [previous] = await updateMeetings(
      transaction,
      eb => eb.and({ threadId: meeting.threadId, status: MEETING_ACCEPTED }),
      { status: MEETING_REPLACED },
    );
    const accepted = await updateMeeting(transaction, meeting, {
      status: MEETING_ACCEPTED,
      startAt,
      expiresAt: new Date(startAt.getTime() + MEETING_DURATION_MS),
    });
    if (previous) {
      await announceMove(transaction, accepted, viewer, previous);
    } else {
      await announceAcceptance(transaction, accepted, viewer);
    }
    return accepted;
  });

/** Idempotent. */
export const declineMeeting = (context, viewer, meetingId) =>
  respondToMeeting(context, viewer, meetingId, async (transaction, meeting) => {
    assertInvitee(viewer, meeting);
    if (meeting.status === MEETING_DECLINED) {
      return meeting;
    }
    assertStatus(context, meeting, [MEETING_PROPOSED]);
    const declined = await updateMeeting(transaction, meeting, {
      status: MEETING_DECLINED,
    });
    await announceDecline(transaction, declined, viewer);
    return declined;
  });

/** Idempotent. Withdrawing an unanswered suggestion changes only its card. */
export const cancelMeeting = (context, viewer, meetingId) =>
  respondToMeeting(context, viewer, meetingId, async (transaction, meeting) => {
    if (meeting.status === MEETING_CANCELLED) {
      return meeting;
    }
    assertStatus(context, meeting, [MEETING_PROPOSED, MEETING_ACCEPTED]);
    const cancelled = await updateMeeting(transaction, meeting, {
      status: MEETING_CANCELLED,
    });
    if (meeting.status === MEETING_ACCEPTED) {
      await announceCancellation(transaction, cancelled, viewer);
    }
    return cancelled;
  });

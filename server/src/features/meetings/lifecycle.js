import {
  MEETING_ACCEPTED,
  MEETING_CANCELLED,
  MEETING_PROPOSED,
} from '@amikina/rules/meetings';
import { STATUS_DELETED } from '@amikina/rules/profile';
import { expressionBuilder } from 'kysely';
import { isMeetingParticipant } from '../../access/meetings.js';
import { chatLifecycle } from '../chat/lifecycle.js';
import { announceNeutralCancellation } from './announcements.js';
import { presentMeeting } from './replies.js';
import { updateMeetings } from './updateMeetings.js';

const eb = expressionBuilder();
const messageTarget = chatLifecycle.reportTargets.message;

const cancelOpenMeetings = async (transaction, condition, initiatorId) => {
  const now = transaction.clock.now();
  const meetings = await updateMeetings(
    transaction,
    eb.and([
      condition,
      eb('status', 'in', [MEETING_PROPOSED, MEETING_ACCEPTED]),
      eb('expiresAt', '>', now),
    ]),
    { status: MEETING_CANCELLED },
  );
  // An alert during a meeting would reveal a block while the two are together.
  const upcomingMeetings = meetings.filter(
    ({ startAt }) => startAt && startAt > now,
  );
  for (const meeting of upcomingMeetings) {
    await announceNeutralCancellation(transaction, meeting, initiatorId);
  }
};

// A suggestion that she received and did not accept is its proposer's data.
const exportData = async ({ db }, memberId) => {
  const rows = await db
    .selectFrom('meetings')
    .selectAll()
    .where(
      eb.or([
        eb('proposerId', '=', memberId),
        eb.and({ inviteeId: memberId, status: MEETING_ACCEPTED }),
      ]),
    )
    .orderBy('createdAt')
    .execute();
  return { meetings: rows.map(presentMeeting) };
};

const handleBlock = (transaction, blockerId, blockedId) =>
  cancelOpenMeetings(
    transaction,
    eb.and([isMeetingParticipant(blockerId), isMeetingParticipant(blockedId)]),
    blockerId,
  );

// A suspended member can't open her chats, so she is told by e-mail too.
const withdrawMember = (transaction, memberId, status) =>
  cancelOpenMeetings(
    transaction,
    isMeetingParticipant(memberId),
    status === STATUS_DELETED ? memberId : undefined,
  );

const removeMessage = async (transaction, messageId) => {
  await cancelOpenMeetings(transaction, eb('messageId', '=', messageId));
  await messageTarget.removeContent(transaction, messageId);
};

export const meetingLifecycle = {
  exportData,
  handleBlock,
  withdrawMember,
  // Overrides chat's target: taking down a suggestion also cancels its meeting.
  reportTargets: {
    message: { ...messageTarget, removeContent: removeMessage },
  },
};

import { MEETINGS_UPDATED } from '@amikina/rules/meetings';
import { sql } from 'kysely';
import { emitToMembers } from '../../realtime/rooms.js';
import { updateMeetSuggestion } from '../chat/actions.js';
import { presentMeeting } from './replies.js';

export const getParticipantIds = meeting => [
  meeting.proposerId,
  meeting.inviteeId,
];

/**
 * Writes `columns` of the meetings that match `condition`, updates their cards
 * in the chat, and returns the new rows. Every state change goes through here.
 */
export const updateMeetings = async (transaction, condition, columns) => {
  const meetings = await transaction.db
    .updateTable('meetings')
    .set({ ...columns, version: sql`version + 1` })
    .where(condition)
    .returningAll()
    .execute();
  for (const meeting of meetings) {
    await updateMeetSuggestion(
      transaction,
      meeting.messageId,
      presentMeeting(meeting),
    );
    if (meeting.startAt) {
      emitToMembers(transaction, getParticipantIds(meeting), MEETINGS_UPDATED);
    }
  }
  return meetings;
};

import { MEETING_EXPIRED, MEETING_PROPOSED } from '@amikina/rules/meetings';
import { runInTransaction } from '../../database/transaction.js';
import { updateMeetings } from './updateMeetings.js';

export const meetingExpiryJob = {
  name: 'expire_meeting_suggestions',
  schedule: '*/5 * * * *',
  async run(context) {
    const overdueSuggestions = await context.db
      .selectFrom('meetings')
      .select('id')
      .where('status', '=', MEETING_PROPOSED)
      .where('expiresAt', '<=', context.clock.now())
      .execute();
    // A transaction for each, so that at most one conversation is locked at a time.
    for (const { id } of overdueSuggestions) {
      await runInTransaction(context, transaction =>
        updateMeetings(
          transaction,
          eb => eb.and({ id, status: MEETING_PROPOSED }),
          { status: MEETING_EXPIRED },
        ),
      );
    }
  },
};

export const meetingJobs = [meetingExpiryJob];

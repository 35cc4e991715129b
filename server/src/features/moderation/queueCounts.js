import { MAX_QUEUE_COUNT } from '@amikina/rules/moderation';
import { STATUS_PENDING } from '@amikina/rules/profile';
import { sql } from 'kysely';

const countRows = query =>
  sql`(select count(*) from ${query.limit(MAX_QUEUE_COUNT)} as counted)`;

/** Counts the members in each queue, up to MAX_QUEUE_COUNT. */
export const countQueues = ({ db }) =>
  db
    .selectNoFrom([
      countRows(
        db
          .selectFrom('members')
          .select('id')
          .where('status', '=', STATUS_PENDING),
      ).as('waitingMembers'),
      countRows(db.selectFrom('reportQueue').select('memberId')).as(
        'reportedMembers',
      ),
    ])
    .executeTakeFirstOrThrow();

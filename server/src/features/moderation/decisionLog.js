import { expressionBuilder } from 'kysely';
import { fetchPage } from '../../database/pagination.js';
import {
  presentMemberSummary,
  selectMemberSummary,
} from '../members/replies.js';

export const recordDecision = ({ db, clock }, moderator, decision) =>
  db
    .insertInto('moderationDecisions')
    .values({
      ...decision,
      moderatorEmail: moderator.email,
      createdAt: clock.now(),
    })
    .execute();

/** An expression on `members`: the number of decisions about the member's status. */
export const selectStatusVersion = () =>
  expressionBuilder()
    .selectFrom('moderationDecisions')
    .select(({ fn }) => fn.countAll().as('count'))
    .whereRef('moderationDecisions.memberId', '=', 'members.id')
    .where('moderationDecisions.reportId', 'is', null);

export const listDecisions = (context, cursor) =>
  fetchPage(
    context,
    context.db
      .selectFrom('moderationDecisions')
      .select([
        'id',
        'type',
        'reason',
        'moderatorEmail',
        'createdAt',
        selectMemberSummary('moderationDecisions.memberId').as('member'),
      ]),
    {
      cursor,
      listName: 'decisions',
      keys: ['id'],
      presentRow: row => ({
        ...row,
        firstName: presentMemberSummary(context, row.member).firstName,
      }),
    },
  );

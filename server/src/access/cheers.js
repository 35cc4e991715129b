import { CHEER_SENT } from '@amikina/rules/cheers';
import { expressionBuilder, sql } from 'kysely';
import { isVisibleMember } from './members.js';

const eb = expressionBuilder();

/** Condition: `fromUserId` has cheered `toUserId`, whatever the answer was. */
export const hasCheered = (fromUserId, toUserId) =>
  eb.exists(
    eb
      .selectFrom('cheers')
      .select('cheers.id')
      .where('cheers.fromUserId', '=', fromUserId)
      .where('cheers.toUserId', '=', toUserId),
  );

/**
 * Query, without a select list, over the cheers that await the answer of
 * `viewerId`, joined to their senders as `members`. `source` is a database or,
 * by default, builds a subquery.
 */
export const selectWaitingCheers = (viewerId, source = eb) =>
  source
    .selectFrom('cheers')
    .innerJoin('members', 'members.id', 'cheers.fromUserId')
    .where('cheers.toUserId', '=', viewerId)
    .where('cheers.status', '=', sql.lit(CHEER_SENT))
    .where(isVisibleMember(viewerId));

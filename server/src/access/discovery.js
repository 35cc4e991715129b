import { expressionBuilder, sql } from 'kysely';
import { selectDirectPeerIds, selectPeerId } from './conversations.js';

const eb = expressionBuilder();

/**
 * Subquery of the `id`s that never appear in the stack or suggestions of
 * `viewerId`. It is a set rather than a condition, so that PostgreSQL hashes it
 * once instead of probing five indexes for each candidate.
 */
export const selectExcludedMemberIds = (viewerId, skippedAfter) =>
  eb
    .selectFrom('skips')
    .select('skippedUserId as id')
    .where('userId', '=', viewerId)
    .where('createdAt', '>', skippedAfter)
    .unionAll([
      eb
        .selectFrom('cheers')
        .select('toUserId')
        .where('fromUserId', '=', viewerId),
      eb
        .selectFrom('blocks')
        .select('blockedId')
        .where('blockerId', '=', viewerId),
      eb
        .selectFrom('blocks')
        .select('blockerId')
        .where('blockedId', '=', viewerId),
      // An erased peer is null, and NOT IN with a null matches no row.
      selectDirectPeerIds(viewerId).where(
        selectPeerId(viewerId),
        'is not',
        null,
      ),
      sql`select ${viewerId}`,
    ]);

/**
 * Who may see whom, as Kysely conditions. An id parameter takes a value or an
 * expression such as `eb.ref('messages.senderId')`. `alias` names the members
 * table in the enclosing query.
 */
import { STATUS_ACTIVE } from '@amikina/rules/profile';
import { expressionBuilder, sql } from 'kysely';

const eb = expressionBuilder();

export const hasBlocked = (blockerId, blockedId) =>
  eb.exists(
    eb
      .selectFrom('blocks')
      .select('blocks.blockerId')
      .where('blocks.blockerId', '=', blockerId)
      .where('blocks.blockedId', '=', blockedId),
  );

/** Neither member has blocked the other. */
export const isUnblockedPair = (memberId, otherMemberId) =>
  eb.and([
    eb.not(hasBlocked(memberId, otherMemberId)),
    eb.not(hasBlocked(otherMemberId, memberId)),
  ]);

// The status is a literal so that prepared statements can use partial indexes.
export const isActiveMember = (alias = 'members') =>
  eb(`${alias}.status`, '=', sql.lit(STATUS_ACTIVE));

/** The viewer may open this member's profile and see her content. */
export const isVisibleMember = (viewerId, alias = 'members') =>
  eb.and([
    isActiveMember(alias),
    isUnblockedPair(viewerId, eb.ref(`${alias}.id`)),
  ]);

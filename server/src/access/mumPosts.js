import { MUMS_ONLY } from '@amikina/rules/mums';
import { STATUS_SUSPENDED } from '@amikina/rules/profile';
import { expressionBuilder, sql } from 'kysely';
import { Refusal } from '../Refusal.js';
import { isUnblockedPair } from './members.js';

const eb = expressionBuilder();

export const canUseMumsCorner = viewer => viewer.isVerified && viewer.isMum;

export const assertMumsCornerAccess = viewer => {
  if (!canUseMumsCorner(viewer)) {
    throw new Refusal(MUMS_ONLY);
  }
};

const isSuspendedMember = memberId =>
  eb.exists(
    eb
      .selectFrom('members')
      .select('members.id')
      .where('members.id', '=', memberId)
      .where('members.status', '=', sql.lit(STATUS_SUSPENDED)),
  );

/**
 * Condition on the `mumPosts` table named `alias`. A deleted member's posts
 * stay visible, without their text, so that the replies to them survive.
 */
export const isVisiblePost = (viewerId, alias = 'mumPosts') => {
  const authorId = eb.ref(`${alias}.authorId`);
  return eb.and([
    eb.not(eb.ref(`${alias}.isHidden`)),
    eb.not(isSuspendedMember(authorId)),
    isUnblockedPair(viewerId, authorId),
  ]);
};

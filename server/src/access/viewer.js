import { derivePerks, getEffectiveRadiusKm } from '@amikina/rules/perks';
import {
  STATUS_ACTIVE,
  STATUS_DELETED,
  STATUS_SUSPENDED,
} from '@amikina/rules/profile';
import {
  PROFILE_REQUIRED,
  SUSPENDED,
  UNAUTHORIZED,
  UNVERIFIED,
} from '@amikina/rules/refusals';
import { expressionBuilder, sql } from 'kysely';
import { defineBatchedLookup } from '../database/batchedLookup.js';
import { Refusal } from '../Refusal.js';

/** No sign-in. */
export const ACCESS_OPEN = 'open';
/** Signed in, even without a profile or while suspended. */
export const ACCESS_ACCOUNT = 'account';
/** Signed in and not suspended, with or without a profile. */
export const ACCESS_APPLICANT = 'applicant';
/** Has a profile and is not suspended. */
export const ACCESS_MEMBER = 'member';
/** Approved by a moderator. */
export const ACCESS_VERIFIED = 'verified';

const eb = expressionBuilder();

/** Condition: the sign-in `sessionId` has not ended. */
export const isLiveSession = sessionId =>
  eb.exists(
    eb
      .selectFrom('sessions')
      .select('sessions.id')
      .where('sessions.id', '=', sessionId),
  );

/** Subquery, without a select list, over the unrevoked entitlements of `memberId`. */
export const selectOwnedEntitlements = memberId =>
  eb
    .selectFrom('entitlements')
    .where('entitlements.memberId', '=', memberId)
    .where('entitlements.revokedAt', 'is', null);

const findViewerRow = defineBatchedLookup(
  'viewer',
  ['sessionId'],
  (db, { sessionId }) =>
    db
      .selectFrom('sessions')
      .leftJoin('members', 'members.id', 'sessions.accountId')
      .select([
        'members.status',
        'members.firstName',
        'members.cityId',
        'members.travelCityId',
        'members.radiusKm',
        'members.minAge',
        'members.maxAge',
        'members.isMum',
        sql`to_json(members.interests)`.as('interests'),
        sql`to_json(array${selectOwnedEntitlements(eb.ref('members.id')).select('product')})`.as(
          'products',
        ),
      ])
      .where('sessions.id', '=', sessionId),
);

const assertAccess = (status, access) => {
  if (access === ACCESS_ACCOUNT || status === STATUS_ACTIVE) {
    return;
  }
  if (status === STATUS_SUSPENDED) {
    throw new Refusal(SUSPENDED);
  }
  if (access === ACCESS_APPLICANT) {
    return;
  }
  if (status === null) {
    throw new Refusal(PROFILE_REQUIRED);
  }
  if (access !== ACCESS_MEMBER) {
    throw new Refusal(UNVERIFIED);
  }
};

/**
 * Reads the signed-in member's current state and throws a Refusal unless it
 * meets the `access` level. `status` is null before onboarding.
 */
export const loadViewer = async (context, { memberId, sessionId }, access) => {
  const row = await findViewerRow(context, { sessionId });
  if (!row || row.status === STATUS_DELETED) {
    throw new Refusal(UNAUTHORIZED);
  }
  assertAccess(row.status, access);
  const perks = derivePerks(row.products);
  return Object.assign(row, {
    id: memberId,
    sessionId,
    perks,
    isVerified: row.status === STATUS_ACTIVE,
    searchCityId: row.travelCityId ?? row.cityId,
    radiusKm: getEffectiveRadiusKm(perks, row.radiusKm),
  });
};

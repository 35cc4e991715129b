import { derivePerks, getEffectiveRadiusKm } from '@amikina/rules/perks';
import { PROFILE_REQUIRED } from '@amikina/rules/refusals';
import { sql } from 'kysely';
import { jsonArrayFrom } from 'kysely/helpers/postgres';
import { selectOwnedEntitlements } from '../../access/viewer.js';
import { defineBatchedLookup } from '../../database/batchedLookup.js';
import {
  describeArray,
  describeNullable,
  describeObject,
  INSTANT,
  INTEGER,
  STRING,
} from '../../http/replySchemas.js';
import { Refusal } from '../../Refusal.js';
import { cityReply, selectCity } from '../cities/replies.js';
import {
  MEMBER_PROFILE_COLUMNS,
  memberProfileReply,
  presentMemberProfile,
} from '../members/replies.js';
import { entitlementReply, perksReply } from '../purchases/replies.js';

export const meReply = describeObject({
  ...memberProfileReply.properties,
  status: STRING,
  birthDate: STRING,
  travelCityId: describeNullable(STRING),
  travelCity: describeNullable(cityReply),
  radiusKm: INTEGER,
  minAge: describeNullable(INTEGER),
  maxAge: describeNullable(INTEGER),
  email: describeNullable(STRING),
  phone: describeNullable(STRING),
  entitlements: describeArray(entitlementReply),
  perks: perksReply,
  storeAccountToken: STRING,
  suspensionReason: describeNullable(STRING),
  confirmedWomanAt: INSTANT,
  acceptedRulesVersion: INTEGER,
  createdAt: INSTANT,
});

const findMeRow = defineBatchedLookup('me', ['memberId'], (db, { memberId }) =>
  db
    .selectFrom('members')
    .innerJoin('accounts', 'accounts.id', 'members.id')
    .select([
      ...MEMBER_PROFILE_COLUMNS,
      'members.status',
      'members.radiusKm',
      'members.minAge',
      'members.maxAge',
      'members.storeAccountToken',
      'members.suspensionReason',
      'members.confirmedWomanAt',
      'members.acceptedRulesVersion',
      'members.createdAt',
      'accounts.email',
      'accounts.phone',
      selectCity('members.travelCityId').as('travelCity'),
      jsonArrayFrom(
        selectOwnedEntitlements(sql.ref('members.id'))
          .select(['product', 'platform', 'purchasedAt'])
          .orderBy('purchasedAt'),
      ).as('entitlements'),
    ])
    .where('members.id', '=', memberId),
);

/** Returns the member's own profile as a `meReply`. */
export const getMe = async (context, memberId) => {
  const row = await findMeRow(context, { memberId });
  if (!row) {
    throw new Refusal(PROFILE_REQUIRED);
  }
  const perks = derivePerks(
    row.entitlements.map(entitlement => entitlement.product),
  );
  return Object.assign(row, presentMemberProfile(context, row), {
    travelCityId: row.travelCity?.id ?? null,
    radiusKm: getEffectiveRadiusKm(perks, row.radiusKm),
    entitlements: row.entitlements.map(entitlement => ({
      ...entitlement,
      purchasedAt: new Date(entitlement.purchasedAt),
    })),
    perks,
  });
};

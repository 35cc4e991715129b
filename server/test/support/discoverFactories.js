import { randomUUID } from 'node:crypto';
import { toInterestMask } from '@amikina/rules/interests';
import { COMMUNITY_RULES_VERSION, STATUS_ACTIVE } from '@amikina/rules/profile';
import { sql } from 'kysely';
import { CITY_IDS } from './memberFactories.js';

export const TOWN_IDS = {
  dachau: '2939623',
  hallbergmoos: '2911530',
  forstinning: '2925729',
  augsburg: '2954172',
  stuttgart: '2825297',
  baden: '2782067',
  orth: '2769409',
  reykjavik: '3413829',
};

export const createSkip = (context, viewer, member, createdAt) =>
  context.db
    .insertInto('skips')
    .values({
      userId: viewer.id,
      skippedUserId: member.id,
      createdAt: createdAt ?? context.clock.now(),
    })
    .execute();

export const setLastActiveOn = ({ db }, members, lastActiveOn) =>
  db
    .updateTable('stackCandidates')
    .set({ lastActiveOn })
    .where('memberId', '=', sql`any(${members.map(member => member.id)})`)
    .execute();

/**
 * Inserts one member for each entry of `columnSets` and returns the rows. It is
 * much faster than `createMember`, but the members have no photo or sign-in.
 */
export const insertMembers = async ({ db, clock }, columnSets) => {
  const now = clock.now();
  const rows = columnSets.map(({ interests = ['hiking'], ...columns }) => ({
    id: randomUUID(),
    status: STATUS_ACTIVE,
    firstName: 'Mia',
    birthDate: '1994-06-15',
    cityId: CITY_IDS.munich,
    interests,
    interestMask: toInterestMask(interests),
    isMum: false,
    bio: '',
    photos: '[]',
    confirmedWomanAt: now,
    acceptedRulesVersion: COMMUNITY_RULES_VERSION,
    verifiedAt: now,
    createdAt: now,
    ...columns,
  }));
  await db
    .insertInto('accounts')
    .values(
      rows.map(({ id }) => ({
        id,
        email: `${id}@example.com`,
        createdAt: now,
      })),
    )
    .execute();
  await db.insertInto('members').values(rows).execute();
  return rows;
};

import { toInterestMask } from '@amikina/rules/interests';
import { DEFAULT_RADIUS_KM } from '@amikina/rules/perks';
import {
  COMMUNITY_RULES_VERSION,
  STATUS_PENDING,
} from '@amikina/rules/profile';
import { PREMIUM_REQUIRED } from '@amikina/rules/refusals';
import { ME_UPDATED } from '@amikina/rules/socketEvents';
import { runInTransaction } from '../../database/transaction.js';
import { emitToMembers } from '../../realtime/rooms.js';
import { createFieldRefusal, Refusal } from '../../Refusal.js';
import { getCity } from '../cities/actions.js';
import { attachPhotos, releasePhotos } from '../photos/actions.js';

/**
 * Locks the members' rows in id order until the transaction ends, and returns
 * them. Use cases that concern the same members then run one at a time.
 */
export const lockMembers = ({ db }, memberIds) =>
  db
    .selectFrom('members')
    .selectAll()
    .where('id', 'in', memberIds)
    .orderBy('id')
    .forNoKeyUpdate()
    .execute();

/** Writes `columns` of the member's row and tells her phones to reload it. */
export const updateMember = async (context, memberId, columns) => {
  await context.db
    .updateTable('members')
    .set(columns)
    .where('id', '=', memberId)
    .execute();
  emitToMembers(context, [memberId], ME_UPDATED);
};

/** Emits no event, because a member must not learn when she is reported. */
export const setHiddenByReports = ({ db }, memberId, isHiddenByReports) =>
  db
    .updateTable('members')
    .set({ isHiddenByReports })
    .where('id', '=', memberId)
    .where('isHiddenByReports', '<>', isHiddenByReports)
    .execute();

/** Creates the profile for `accountId`. A repeated request changes nothing. */
export const createProfile = (context, accountId, profile) =>
  runInTransaction(context, async transaction => {
    const { firstName, birthDate, cityId, interests, isMum, bio, photoIds } =
      profile;
    const now = context.clock.now();
    await getCity(transaction, cityId);
    const inserted = await transaction.db
      .insertInto('members')
      .values({
        id: accountId,
        status: STATUS_PENDING,
        firstName,
        birthDate,
        cityId,
        interests,
        interestMask: toInterestMask(interests),
        isMum,
        bio,
        photos: '[]',
        confirmedWomanAt: now,
        acceptedRulesVersion: COMMUNITY_RULES_VERSION,
        createdAt: now,
      })
      .onConflict(conflict => conflict.column('id').doNothing())
      .returning('id')
      .executeTakeFirst();
    if (inserted) {
      const photos = await attachPhotos(
        transaction,
        accountId,
        photoIds,
        'photoIds',
      );
      await updateMember(transaction, accountId, {
        photos: JSON.stringify(photos),
      });
    }
  });

const replacePhotos = async (transaction, member, photoIds) => {
  const currentIds = member.photos.map(photo => photo.id);
  const addedPhotos = await attachPhotos(
    transaction,
    member.id,
    photoIds.filter(id => !currentIds.includes(id)),
    'photoIds',
  );
  await releasePhotos(
    transaction,
    currentIds.filter(id => !photoIds.includes(id)),
  );
  const photos = [...member.photos, ...addedPhotos];
  return photoIds.map(id => photos.find(photo => photo.id === id));
};

const assertValidChanges = async (transaction, viewer, member, changes) => {
  if (
    !viewer.perks.canChooseRadius &&
    changes.radiusKm &&
    changes.radiusKm !== DEFAULT_RADIUS_KM
  ) {
    throw new Refusal(PREMIUM_REQUIRED, {
      message: 'Choosing the radius is part of Premium.',
    });
  }
  const { minAge, maxAge } = { ...member, ...changes };
  if (minAge && maxAge && minAge > maxAge) {
    throw createFieldRefusal(
      'maxAge',
      'The upper age can’t be below the lower one.',
    );
  }
  for (const field of ['cityId', 'travelCityId']) {
    if (changes[field]) {
      await getCity(transaction, changes[field], field);
    }
  }
};

export const updateProfile = (context, viewer, changes) =>
  runInTransaction(context, async transaction => {
    const [member] = await lockMembers(transaction, [viewer.id]);
    await assertValidChanges(transaction, viewer, member, changes);
    const { photoIds, ...columns } = changes;
    if (columns.interests) {
      columns.interestMask = toInterestMask(columns.interests);
    }
    if (photoIds) {
      columns.photos = JSON.stringify(
        await replacePhotos(transaction, member, photoIds),
      );
    }
    if (Object.keys(columns).length > 0) {
      await updateMember(transaction, viewer.id, columns);
    }
  });

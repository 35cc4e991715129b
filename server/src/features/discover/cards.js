import {
  describeArray,
  describeObject,
  INTEGER,
  STRING,
} from '../../http/replySchemas.js';
import { computeDistanceKm } from '../cities/distance.js';
import {
  MEMBER_PROFILE_COLUMNS,
  memberProfileReply,
  presentMemberProfile,
} from '../members/replies.js';

export const cardReply = describeObject({
  ...memberProfileReply.properties,
  distanceKm: INTEGER,
  sharedInterests: describeArray(STRING),
});

/** Adds the select list for `presentCard` to a `query` over `members`. */
export const selectCardColumns = (query, centerCityId) =>
  query.select(eb => [
    ...MEMBER_PROFILE_COLUMNS,
    eb
      .selectFrom(['cities as center', 'cities as home'])
      .select(computeDistanceKm('center', 'home').as('distanceKm'))
      .where('center.id', '=', centerCityId)
      .whereRef('home.id', '=', 'members.cityId')
      .as('distanceKm'),
  ]);

/** A profile with its distance from the viewer's search city and the interests they share. */
export const presentCard = (context, viewer, row) =>
  Object.assign(presentMemberProfile(context, row), {
    distanceKm: Math.round(row.distanceKm),
    sharedInterests: row.interests.filter(key =>
      viewer.interests.includes(key),
    ),
  });

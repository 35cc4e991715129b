import { calculateAge } from '@amikina/rules/age';
import { DELETED_MEMBER_NAME, STATUS_DELETED } from '@amikina/rules/profile';
import { expressionBuilder, sql } from 'kysely';
import { jsonObjectFrom } from 'kysely/helpers/postgres';
import {
  BOOLEAN,
  describeArray,
  describeNullable,
  describeObject,
  INTEGER,
  STRING,
} from '../../http/replySchemas.js';
import { cityReply, selectCity } from '../cities/replies.js';
import { photoReply, presentPhoto } from '../photos/replies.js';

export const memberSummaryReply = describeObject({
  id: describeNullable(STRING),
  firstName: STRING,
  photo: describeNullable(photoReply),
});

/** An expression for `presentMemberSummary`: the member in `idColumn`, or null once deleted. */
export const selectMemberSummary = idColumn =>
  jsonObjectFrom(
    expressionBuilder()
      .selectFrom('members as summarized')
      .select([
        'summarized.id',
        'summarized.firstName',
        sql`summarized.photos -> 0`.as('photo'),
      ])
      .whereRef('summarized.id', '=', idColumn)
      .where('summarized.status', '<>', sql.lit(STATUS_DELETED)),
  );

export const presentMemberSummary = (context, summary) =>
  summary
    ? {
        id: summary.id,
        firstName: summary.firstName,
        photo: presentPhoto(context, summary.photo),
      }
    : { id: null, firstName: DELETED_MEMBER_NAME, photo: null };

export const memberProfileReply = describeObject({
  id: STRING,
  firstName: STRING,
  age: INTEGER,
  cityId: STRING,
  city: cityReply,
  bio: STRING,
  interests: describeArray(STRING),
  isMum: BOOLEAN,
  photos: describeArray(photoReply),
  photoUrls: describeArray(STRING),
});

/** The select list on `members` for `presentMemberProfile`. */
export const MEMBER_PROFILE_COLUMNS = [
  'members.id',
  'members.firstName',
  'members.birthDate',
  'members.bio',
  'members.interests',
  'members.isMum',
  'members.photos',
  selectCity('members.cityId').as('city'),
];

/** The profile fields that other members may see. */
export const presentMemberProfile = (context, row) => {
  const photos = row.photos.map(photo => presentPhoto(context, photo));
  return {
    id: row.id,
    firstName: row.firstName,
    age: calculateAge(row.birthDate, context.clock.now()),
    cityId: row.city.id,
    city: row.city,
    bio: row.bio,
    interests: row.interests,
    isMum: row.isMum,
    photos,
    photoUrls: photos.map(photo => photo.url),
  };
};

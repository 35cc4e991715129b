import { toUtcDate } from '@amikina/rules/age';
import { CHEER_RETURNED, CHEER_SENT } from '@amikina/rules/cheers';
import {
  describeArray,
  describeNullable,
  describeObject,
  describePage,
  INSTANT,
  INTEGER,
  STRING,
} from '../../http/replySchemas.js';
import {
  memberProfileReply,
  memberSummaryReply,
  presentMemberProfile,
} from '../members/replies.js';
import { createBlur } from './blur.js';

const cheerMemberReply = describeObject({
  ...memberSummaryReply.properties,
  age: INTEGER,
  city: memberProfileReply.properties.city,
});

export const allowanceReply = describeObject({
  cheersLeft: describeNullable(INTEGER),
  resetsAt: INSTANT,
});

export const sentCheerReply = describeObject({
  id: STRING,
  fromUserId: STRING,
  toUserId: STRING,
  status: STRING,
  createdAt: INSTANT,
  conversationId: describeNullable(STRING),
  member: cheerMemberReply,
});

export const newCheerReply = describeObject({
  ...sentCheerReply.properties,
  ...allowanceReply.properties,
});

const receivedCheerReply = describeObject({
  id: STRING,
  day: STRING,
  blur: describeArray(STRING),
  fromUserId: STRING,
  toUserId: STRING,
  status: STRING,
  createdAt: INSTANT,
  member: cheerMemberReply,
});

export const receivedCheersReply = describeObject({
  ...describePage(receivedCheerReply).properties,
  count: INTEGER,
});

export const dismissedCheerReply = describeObject({
  id: STRING,
  status: STRING,
});

const presentCheerMember = (context, row) => {
  const { id, firstName, age, city, photos } = presentMemberProfile(context, {
    ...row,
    photos: row.photos.slice(0, 1),
  });
  return { id, firstName, age, city, photo: photos[0] ?? null };
};

/** A dismissed cheer still reads `sent` to its sender. */
export const toSenderStatus = status =>
  status === CHEER_RETURNED ? CHEER_RETURNED : CHEER_SENT;

export const presentSentCheer = (context, row) => ({
  id: row.cheerId,
  fromUserId: row.fromUserId,
  toUserId: row.toUserId,
  status: toSenderStatus(row.status),
  createdAt: row.createdAt,
  conversationId: row.conversationId,
  member: presentCheerMember(context, row),
});

/** A waiting cheer as a recipient with Premium sees it. */
export const presentRevealedCheer = (context, row) => ({
  ...presentSentCheer(context, row),
  day: toUtcDate(row.createdAt),
});

/** A waiting cheer as a recipient without Premium sees it. */
export const presentBlurredCheer = (context, row) => ({
  id: row.cheerId,
  day: toUtcDate(row.createdAt),
  blur: createBlur(context, row.cheerId, row.colorGrid),
});

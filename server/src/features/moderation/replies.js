import {
  BOOLEAN,
  describeArray,
  describeNullable,
  describeObject,
  INSTANT,
  INTEGER,
  STRING,
} from '../../http/replySchemas.js';
import { memberProfileReply } from '../members/replies.js';
import { photoReply } from '../photos/replies.js';

export const moderatorSessionReply = describeObject({
  email: STRING,
  counts: describeObject({ waitingMembers: INTEGER, reportedMembers: INTEGER }),
});

export const moderatedMemberReply = describeObject({
  ...memberProfileReply.properties,
  status: STRING,
  statusVersion: INTEGER,
  profileDigest: STRING,
  createdAt: INSTANT,
});

// The address lets a moderator find the member who appeals from it.
export const suspendedMemberReply = describeObject({
  ...moderatedMemberReply.properties,
  address: STRING,
  suspensionReason: STRING,
});

const openReportReply = describeObject({
  id: STRING,
  targetType: STRING,
  reason: STRING,
  note: STRING,
  createdAt: INSTANT,
  reporter: describeObject({ firstName: STRING, status: STRING }),
  content: describeObject({
    authorName: STRING,
    title: describeNullable(STRING),
    text: STRING,
    photos: describeArray(photoReply),
  }),
});

export const reportGroupReply = describeObject({
  member: moderatedMemberReply,
  isHidden: BOOLEAN,
  reportCount: INTEGER,
  reports: describeArray(openReportReply),
});

export const supportRequestReply = describeObject({
  id: STRING,
  firstName: STRING,
  email: describeNullable(STRING),
  phone: describeNullable(STRING),
  subject: STRING,
  body: STRING,
  createdAt: INSTANT,
});

export const deletionRequestReply = describeObject({
  id: STRING,
  requestedAt: INSTANT,
  completedAt: describeNullable(INSTANT),
});

export const decisionReply = describeObject({
  id: STRING,
  type: STRING,
  firstName: STRING,
  reason: describeNullable(STRING),
  moderatorEmail: STRING,
  createdAt: INSTANT,
});

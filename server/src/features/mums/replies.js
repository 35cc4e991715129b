import {
  describeNullable,
  describeObject,
  INSTANT,
  INTEGER,
  STRING,
} from '../../http/replySchemas.js';
import {
  memberSummaryReply,
  presentMemberSummary,
  selectMemberSummary,
} from '../members/replies.js';

export const postReply = describeObject({
  id: STRING,
  parentId: describeNullable(STRING),
  authorId: describeNullable(STRING),
  author: memberSummaryReply,
  text: STRING,
  createdAt: INSTANT,
});

export const threadReply = describeObject({
  ...postReply.properties,
  topic: STRING,
  replyCount: INTEGER,
  lastPostedAt: INSTANT,
});

/** The select list on `mumPosts` for `presentPost`. */
export const POST_COLUMNS = [
  'mumPosts.id',
  'mumPosts.parentId',
  'mumPosts.text',
  'mumPosts.createdAt',
  selectMemberSummary('mumPosts.authorId').as('author'),
];

export const presentPost = (context, row) => {
  const author = presentMemberSummary(context, row.author);
  return {
    id: row.id,
    parentId: row.parentId,
    authorId: author.id,
    author,
    text: row.text,
    createdAt: row.createdAt,
  };
};

export const presentThread = (context, row) => ({
  ...presentPost(context, row),
  topic: row.topic,
  replyCount: row.replyCount,
  lastPostedAt: row.lastRepliedAt ?? row.createdAt,
});

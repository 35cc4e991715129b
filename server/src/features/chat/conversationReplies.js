import { CONVERSATION_DIRECT, MAX_UNREAD_COUNT } from '@amikina/rules/chat';
import { expressionBuilder, sql } from 'kysely';
import { jsonObjectFrom } from 'kysely/helpers/postgres';
import {
  canWriteInConversation,
  selectPeerId,
} from '../../access/conversations.js';
import { isVisibleMember } from '../../access/members.js';
import {
  BOOLEAN,
  describeArray,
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
import { photoReply, presentPhoto } from '../photos/replies.js';
import {
  MESSAGE_COLUMNS,
  messageReply,
  presentMessage,
} from './messageReplies.js';
import { selectReadableMessages, selectUnreadCount } from './messageQueries.js';

const eb = expressionBuilder();

export const conversationReply = describeObject({
  id: STRING,
  type: STRING,
  eventId: describeNullable(STRING),
  title: STRING,
  photo: describeNullable(photoReply),
  peer: describeNullable(memberSummaryReply),
  memberIds: describeArray(STRING),
  sharedInterests: describeArray(STRING),
  canMessage: BOOLEAN,
  lastMessage: describeNullable(messageReply),
  lastMessageAt: INSTANT,
  lastSeq: INTEGER,
  readSeq: INTEGER,
  peerReadSeq: INTEGER,
  unreadCount: { ...INTEGER, maximum: MAX_UNREAD_COUNT },
});

const selectVisibleMembers = viewerId =>
  eb
    .selectFrom('conversationMembers as others')
    .innerJoin('members', 'members.id', 'others.memberId')
    .whereRef('others.conversationId', '=', 'conversations.id')
    .where('others.memberId', '<>', viewerId)
    .where(isVisibleMember(viewerId));

/** The select list for `presentConversation`, on `conversations` and the viewer's row of `conversationMembers`. */
export const buildConversationColumns = viewerId => [
  'conversations.id',
  'conversations.type',
  'conversations.eventId',
  'conversations.title',
  'conversations.photo',
  'conversations.lastSeq',
  'conversationMembers.lastMessageAt',
  'conversationMembers.readSeq',
  canWriteInConversation(viewerId).as('canMessage'),
  selectUnreadCount(viewerId).as('unreadCount'),
  selectMemberSummary(selectPeerId(viewerId)).as('peer'),
  sql`array${selectVisibleMembers(viewerId).select('members.id')}`.as(
    'otherMemberIds',
  ),
  jsonObjectFrom(
    selectVisibleMembers(viewerId)
      .select(['others.readSeq', 'members.interests'])
      .where('others.memberId', '=', selectPeerId(viewerId)),
  ).as('visiblePeer'),
  jsonObjectFrom(
    selectReadableMessages(viewerId)
      .select(MESSAGE_COLUMNS)
      .orderBy('messages.seq', 'desc')
      .limit(sql.lit(1)),
  ).as('lastMessage'),
];

// A peer who is hidden from the viewer keeps only her name, so that she can be reported.
const presentPeer = (context, { peer, visiblePeer }) =>
  presentMemberSummary(
    context,
    peer && { ...peer, photo: visiblePeer ? peer.photo : null },
  );

export const presentConversation = (context, viewer, row) => {
  const peer =
    row.type === CONVERSATION_DIRECT ? presentPeer(context, row) : null;
  return {
    id: row.id,
    type: row.type,
    eventId: row.eventId,
    title: peer ? peer.firstName : row.title,
    photo: peer ? peer.photo : presentPhoto(context, row.photo),
    peer,
    memberIds: [viewer.id, ...row.otherMemberIds],
    sharedInterests: viewer.interests.filter(interest =>
      row.visiblePeer?.interests.includes(interest),
    ),
    canMessage: row.canMessage,
    lastMessage: row.lastMessage && presentMessage(context, row.lastMessage),
    lastMessageAt: row.lastMessageAt,
    lastSeq: row.lastSeq,
    readSeq: row.readSeq,
    peerReadSeq: row.visiblePeer?.readSeq ?? 0,
    unreadCount: row.unreadCount,
  };
};

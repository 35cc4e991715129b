import { MAX_UNREAD_COUNT } from '@amikina/rules/chat';
import { sql } from 'kysely';
import { isListedConversation } from '../../access/conversations.js';
import { decodeCursor } from '../../database/cursors.js';
import { buildPage, DEFAULT_PAGE_SIZE } from '../../database/pagination.js';
import { definePreparedQuery } from '../../database/preparedQuery.js';
import { createNotFoundRefusal } from '../../Refusal.js';
import {
  buildConversationColumns,
  presentConversation,
} from './conversationReplies.js';
import { selectUnreadCount } from './messageQueries.js';

const LIST_NAME = 'conversations';
const FIRST_PAGE_KEY = ['infinity', '00000000-0000-0000-0000-000000000000'];

const selectListedConversations = (db, viewerId) =>
  db
    .selectFrom('conversationMembers')
    .innerJoin(
      'conversations',
      'conversations.id',
      'conversationMembers.conversationId',
    )
    .where('conversationMembers.memberId', '=', viewerId)
    .where(isListedConversation(viewerId));

const selectConversations = (db, param) =>
  selectListedConversations(db, param('viewerId', 'uuid')).select(
    buildConversationColumns(param('viewerId', 'uuid')),
  );

const fetchConversationPage = definePreparedQuery(
  'conversation_page',
  (db, param) =>
    selectConversations(db, param)
      .where(
        sql`(conversation_members.last_message_at, conversation_members.conversation_id)`,
        '<',
        sql`(${param('beforeTime', 'timestamptz')}, ${param('beforeId', 'uuid')})`,
      )
      .orderBy('conversationMembers.lastMessageAt', 'desc')
      .orderBy('conversationMembers.conversationId', 'desc')
      .limit(sql.lit(DEFAULT_PAGE_SIZE + 1)),
);

const fetchConversation = definePreparedQuery('conversation', (db, param) =>
  selectConversations(db, param).where(
    'conversations.id',
    '=',
    param('conversationId', 'uuid'),
  ),
);

const fetchUnreadCounts = definePreparedQuery('unread_counts', (db, param) =>
  selectListedConversations(db, param('viewerId', 'uuid'))
    .select(selectUnreadCount(param('viewerId', 'uuid')).as('unreadCount'))
    .whereRef(
      'conversationMembers.receivedSeq',
      '>',
      'conversationMembers.readSeq',
    )
    .limit(sql.lit(MAX_UNREAD_COUNT)),
);

const countUnreadMessages = async (context, viewerId) => {
  const rows = await fetchUnreadCounts(context, { viewerId });
  const total = rows.reduce((sum, row) => sum + row.unreadCount, 0);
  return Math.min(total, MAX_UNREAD_COUNT);
};

/** One page of her chats, most recent first, with the `unreadCount` of all of them. */
export const listConversations = async (context, viewer, cursor) => {
  const [beforeTime, beforeId] = cursor
    ? decodeCursor(context, LIST_NAME, cursor)
    : FIRST_PAGE_KEY;
  const [rows, unreadCount] = await Promise.all([
    fetchConversationPage(context, {
      viewerId: viewer.id,
      beforeTime,
      beforeId,
    }),
    countUnreadMessages(context, viewer.id),
  ]);
  const page = buildPage(context, rows, {
    listName: LIST_NAME,
    getCursorValues: row => [row.lastMessageAt, row.id],
    presentRow: row => presentConversation(context, viewer, row),
  });
  return { ...page, unreadCount };
};

export const getConversation = async (context, viewer, conversationId) => {
  const [row] = await fetchConversation(context, {
    viewerId: viewer.id,
    conversationId,
  });
  if (!row) {
    throw createNotFoundRefusal();
  }
  return presentConversation(context, viewer, row);
};

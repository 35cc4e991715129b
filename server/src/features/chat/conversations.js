import { CONVERSATION_DIRECT, MAX_UNREAD_COUNT } from '@amikina/rules/chat';
import { sql } from 'kysely';
import {
  canWriteInConversation,
  isListedConversation,
} from '../../access/conversations.js';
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

const selectConversationPage = (db, param) =>
  selectConversations(db, param)
    .where(
      sql`(conversation_members.last_message_at, conversation_members.conversation_id)`,
      '<',
      sql`(${param('beforeTime', 'timestamptz')}, ${param('beforeId', 'uuid')})`,
    )
    .orderBy('conversationMembers.lastMessageAt', 'desc')
    .orderBy('conversationMembers.conversationId', 'desc')
    .limit(sql.lit(DEFAULT_PAGE_SIZE + 1));

const fetchConversationRows = definePreparedQuery(
  'conversation_page',
  selectConversationPage,
);

const fetchNewConversationRows = definePreparedQuery(
  'new_conversation_page',
  (db, param) =>
    selectConversationPage(db, param)
      .where('conversations.type', '=', sql.lit(CONVERSATION_DIRECT))
      .where('conversations.lastSeq', '=', sql.lit(0))
      // Implied by last_seq, but needed for the partial index.
      .where('conversationMembers.receivedSeq', '=', sql.lit(0))
      .where(canWriteInConversation(param('viewerId', 'uuid'))),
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

const fetchConversationPage = async (context, viewer, cursor, fetchRows) => {
  const [beforeTime, beforeId] = cursor
    ? decodeCursor(context, LIST_NAME, cursor)
    : FIRST_PAGE_KEY;
  const rows = await fetchRows(context, {
    viewerId: viewer.id,
    beforeTime,
    beforeId,
  });
  return buildPage(context, rows, {
    listName: LIST_NAME,
    getCursorValues: row => [row.lastMessageAt, row.id],
    presentRow: row => presentConversation(context, viewer, row),
  });
};

/** One page of her chats, most recent first, with the `unreadCount` of all of them. */
export const listConversations = async (context, viewer, cursor) => {
  const [page, unreadCount] = await Promise.all([
    fetchConversationPage(context, viewer, cursor, fetchConversationRows),
    countUnreadMessages(context, viewer.id),
  ]);
  return { ...page, unreadCount };
};

/** One page of her open direct chats that have no message yet, newest first. */
export const listNewConversations = (context, viewer, cursor) =>
  fetchConversationPage(context, viewer, cursor, fetchNewConversationRows);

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

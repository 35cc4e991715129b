import { MESSAGE_PAGE_SIZE } from '@amikina/rules/chat';
import { sql } from 'kysely';
import { buildPage, decodeCursor } from '../../database/pagination.js';
import { definePreparedQuery } from '../../database/preparedQuery.js';
import { getConversation } from './conversations.js';
import { selectReadableMessages } from './messageQueries.js';
import { MESSAGE_COLUMNS, presentMessage } from './messageReplies.js';

/** Defines a query for the messages that `narrowQuery(query, param)` keeps, newest first. */
const defineMessageQuery = (name, narrowQuery) =>
  definePreparedQuery(name, (db, param) => {
    const messages = selectReadableMessages(param('viewerId', 'uuid'))
      .select(MESSAGE_COLUMNS)
      .orderBy('messages.seq', 'desc');
    return db
      .selectFrom('conversations')
      .crossJoinLateral(narrowQuery(messages, param).as('page'))
      .selectAll('page')
      .where('conversations.id', '=', param('conversationId', 'uuid'))
      .orderBy('page.seq', 'desc');
  });

const fetchMessagePage = defineMessageQuery('message_page', (query, param) =>
  query
    .where('messages.seq', '>', param('afterSeq', 'integer'))
    .where('messages.seq', '<', param('beforeSeq', 'integer'))
    .limit(sql.lit(MESSAGE_PAGE_SIZE + 1)),
);

const fetchChangedMessages = defineMessageQuery(
  'changed_messages',
  (query, param) =>
    query
      .where('messages.changedAtSeq', '>=', param('afterSeq', 'integer'))
      .where('messages.seq', '<=', param('afterSeq', 'integer')),
);

/**
 * Returns the `conversation` and one page of its messages, newest first. With
 * `afterSeq`, the page stops there, and `changedItems` holds the earlier
 * messages that have changed since that message was the newest.
 */
export const listMessages = async (
  context,
  viewer,
  conversationId,
  { cursor, afterSeq = 0 },
) => {
  const conversation = await getConversation(context, viewer, conversationId);
  const [beforeSeq] = cursor
    ? decodeCursor(cursor, ['integer'])
    : [conversation.lastSeq + 1];
  const values = { viewerId: viewer.id, conversationId, afterSeq, beforeSeq };
  const [rows, changedRows] = await Promise.all([
    fetchMessagePage(context, values),
    afterSeq > 0 ? fetchChangedMessages(context, values) : [],
  ]);
  const presentRow = row => presentMessage(context, row);
  const page = buildPage(rows, {
    pageSize: MESSAGE_PAGE_SIZE,
    getCursorValues: row => [row.seq],
    presentRow,
  });
  return { ...page, changedItems: changedRows.map(presentRow), conversation };
};

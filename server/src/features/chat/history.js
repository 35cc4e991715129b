import { MESSAGE_PAGE_SIZE } from '@amikina/rules/chat';
import { sql } from 'kysely';
import { decodeCursor } from '../../database/cursors.js';
import { buildPage } from '../../database/pagination.js';
import { definePreparedQuery } from '../../database/preparedQuery.js';
import { getConversation } from './conversations.js';
import { selectReadableMessages } from './messageQueries.js';
import { MESSAGE_COLUMNS, presentMessage } from './messageReplies.js';

const LIST_NAME = 'messages';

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

const fetchMessageRange = defineMessageQuery('message_range', (query, param) =>
  query
    .where('messages.seq', '>', param('afterSeq', 'integer'))
    .where('messages.seq', '<', param('beforeSeq', 'integer'))
    .limit(sql.lit(MESSAGE_PAGE_SIZE + 1)),
);

/**
 * Reads downwards from `beforeSeq` in bounded ranges, because the planner may
 * sort all of an open range. One range is enough unless messages are withheld.
 */
const fetchMessagePage = async (context, values) => {
  const rows = [];
  let rangeSize = MESSAGE_PAGE_SIZE + 1;
  let { beforeSeq } = values;
  while (rows.length <= MESSAGE_PAGE_SIZE && beforeSeq > values.afterSeq + 1) {
    const afterSeq = Math.max(values.afterSeq, beforeSeq - rangeSize - 1);
    rows.push(
      ...(await fetchMessageRange(context, { ...values, afterSeq, beforeSeq })),
    );
    beforeSeq = afterSeq + 1;
    rangeSize *= 2;
  }
  return rows;
};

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
  const [cursorSeq] = cursor
    ? decodeCursor(context, LIST_NAME, cursor)
    : [Infinity];
  const beforeSeq = Math.min(cursorSeq, conversation.lastSeq + 1);
  const values = { viewerId: viewer.id, conversationId, afterSeq, beforeSeq };
  const [rows, changedRows] = await Promise.all([
    fetchMessagePage(context, values),
    afterSeq > 0 ? fetchChangedMessages(context, values) : [],
  ]);
  const presentRow = row => presentMessage(context, row);
  const page = buildPage(context, rows, {
    listName: LIST_NAME,
    pageSize: MESSAGE_PAGE_SIZE,
    getCursorValues: row => [row.seq],
    presentRow,
  });
  return { ...page, changedItems: changedRows.map(presentRow), conversation };
};

import { expressionBuilder, sql } from 'kysely';
import { selectWaitingCheers } from '../../access/cheers.js';
import { selectDirectConversationId } from '../../access/conversations.js';
import { isVisibleMember } from '../../access/members.js';
import { decodeCursor } from '../../database/cursors.js';
import {
  buildPage,
  DEFAULT_PAGE_SIZE,
  fetchPage,
} from '../../database/pagination.js';
import { definePreparedQuery } from '../../database/preparedQuery.js';
import { MEMBER_PROFILE_COLUMNS } from '../members/replies.js';
import {
  presentBlurredCheer,
  presentRevealedCheer,
  presentSentCheer,
} from './replies.js';

const RECEIVED_LIST_NAME = 'received_cheers';
const FIRST_PAGE_KEY = ['infinity', '00000000-0000-0000-0000-000000000000'];

const eb = expressionBuilder();

const CHEER_COLUMNS = [
  'cheers.id as cheerId',
  'cheers.fromUserId',
  'cheers.toUserId',
  'cheers.status',
  'cheers.createdAt',
  ...MEMBER_PROFILE_COLUMNS,
];

const BLURRED_CHEER_COLUMNS = [
  'cheers.id as cheerId',
  'cheers.createdAt',
  eb
    .selectFrom('photos')
    .select('colorGrid')
    .where('photos.id', '=', sql`(members.photos -> 0 ->> 'id')::uuid`)
    .as('colorGrid'),
];

const selectSentCheers = (db, viewerId) =>
  db
    .selectFrom('cheers')
    .innerJoin('members', 'members.id', 'cheers.toUserId')
    .select([
      ...CHEER_COLUMNS,
      selectDirectConversationId(
        eb.ref('cheers.fromUserId'),
        eb.ref('cheers.toUserId'),
      ).as('conversationId'),
    ])
    .where('cheers.fromUserId', '=', viewerId)
    .where(isVisibleMember(viewerId));

const fetchSentCheerRows = definePreparedQuery('sent_cheer', (db, param) =>
  selectSentCheers(db, param('viewerId', 'uuid')).where(
    'cheers.toUserId',
    '=',
    param('toUserId', 'uuid'),
  ),
);

export const getSentCheer = async (context, viewerId, toUserId) => {
  const [row] = await fetchSentCheerRows(context, { viewerId, toUserId });
  return presentSentCheer(context, row);
};

export const listSentCheers = (context, viewer, cursor) =>
  fetchPage(context, selectSentCheers(context.db, viewer.id), {
    cursor,
    listName: 'sent_cheers',
    keys: ['cheers.createdAt', 'cheers.id'],
    presentRow: row => presentSentCheer(context, row),
  });

const fetchWaitingCount = definePreparedQuery(
  'cheers_waiting_count',
  (db, param) =>
    selectWaitingCheers(param('viewerId', 'uuid'), db).select(
      db.fn.countAll().as('count'),
    ),
);

const defineWaitingCheersQuery = (name, columns) =>
  definePreparedQuery(name, (db, param) =>
    selectWaitingCheers(param('viewerId', 'uuid'), db)
      .select(columns)
      .where(
        eb.refTuple('cheers.createdAt', 'cheers.id'),
        '<',
        eb.tuple(param('beforeTime', 'timestamptz'), param('beforeId', 'uuid')),
      )
      .orderBy('cheers.createdAt', 'desc')
      .orderBy('cheers.id', 'desc')
      .limit(sql.lit(DEFAULT_PAGE_SIZE + 1)),
  );

const fetchRevealedRows = defineWaitingCheersQuery(
  'cheers_revealed',
  CHEER_COLUMNS,
);
const fetchBlurredRows = defineWaitingCheersQuery(
  'cheers_blurred',
  BLURRED_CHEER_COLUMNS,
);

/** Lists the cheers that await the viewer's answer, newest first, with their total `count`. */
export const listReceivedCheers = async (context, viewer, cursor) => {
  const [fetchRows, presentCheer] = viewer.perks.seesCheerSenders
    ? [fetchRevealedRows, presentRevealedCheer]
    : [fetchBlurredRows, presentBlurredCheer];
  const [beforeTime, beforeId] = cursor
    ? decodeCursor(context, RECEIVED_LIST_NAME, cursor)
    : FIRST_PAGE_KEY;
  const values = { viewerId: viewer.id, beforeTime, beforeId };
  const page = buildPage(context, await fetchRows(context, values), {
    listName: RECEIVED_LIST_NAME,
    getCursorValues: row => [row.createdAt, row.cheerId],
    presentRow: row => presentCheer(context, row),
  });
  if (!cursor && !page.nextCursor) {
    return { ...page, count: page.items.length };
  }
  const [{ count }] = await fetchWaitingCount(context, values);
  return { ...page, count };
};

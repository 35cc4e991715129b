import { expressionBuilder, sql } from 'kysely';
import { selectWaitingCheers } from '../../access/cheers.js';
import { selectDirectConversationId } from '../../access/conversations.js';
import { isVisibleMember } from '../../access/members.js';
import {
  buildPage,
  decodeCursor,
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
  fetchPage(selectSentCheers(context.db, viewer.id), {
    cursor,
    keys: [
      ['cheers.createdAt', 'timestamptz'],
      ['cheers.id', 'uuid'],
    ],
    presentRow: row => presentSentCheer(context, row),
  });

const fetchWaitingCount = definePreparedQuery(
  'cheers_waiting_count',
  (db, param) =>
    selectWaitingCheers(param('viewerId', 'uuid'), db).select(
      db.fn.countAll().as('count'),
    ),
);

// The cursor holds only a cheer's id, because its exact time could identify the sender.
const isAfterCheer = (viewerId, cheerId) =>
  eb.or([
    eb(cheerId, 'is', null),
    eb(
      eb.refTuple('cheers.createdAt', 'cheers.id'),
      '<',
      eb
        .selectFrom('cheers as previous')
        .select(['previous.createdAt', 'previous.id'])
        .where('previous.id', '=', cheerId)
        .where('previous.toUserId', '=', viewerId),
    ),
  ]);

const defineWaitingCheersQuery = (name, columns) =>
  definePreparedQuery(name, (db, param) => {
    const viewerId = param('viewerId', 'uuid');
    return selectWaitingCheers(viewerId, db)
      .select(columns)
      .where(isAfterCheer(viewerId, param('previousId', 'uuid')))
      .orderBy('cheers.createdAt', 'desc')
      .orderBy('cheers.id', 'desc')
      .limit(sql.lit(DEFAULT_PAGE_SIZE + 1));
  });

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
  const values = {
    viewerId: viewer.id,
    previousId: cursor ? decodeCursor(cursor, ['uuid'])[0] : null,
  };
  const page = buildPage(await fetchRows(context, values), {
    getCursorValues: row => [row.cheerId],
    presentRow: row => presentCheer(context, row),
  });
  if (!cursor && !page.nextCursor) {
    return { ...page, count: page.items.length };
  }
  const [{ count }] = await fetchWaitingCount(context, values);
  return { ...page, count };
};

import { MAX_REPLY_COUNT } from '@amikina/rules/mums';
import {
  assertMumsCornerAccess,
  isVisiblePost,
} from '../../access/mumPosts.js';
import { fetchPage } from '../../database/pagination.js';
import { runInTransaction } from '../../database/transaction.js';
import { createNotFoundRefusal } from '../../Refusal.js';
import { POST_COLUMNS, presentPost, presentThread } from './replies.js';

const selectPosts = ({ db }, viewer) =>
  db
    .selectFrom('mumPosts')
    .select(POST_COLUMNS)
    .where(isVisiblePost(viewer.id));

// Counted per viewer, because a count must not include replies hidden from her.
const selectReplyTotals = ({ db }, viewer) =>
  db
    .selectFrom(
      db
        .selectFrom('mumPosts as replies')
        .select('replies.createdAt')
        .whereRef('replies.parentId', '=', 'mumPosts.id')
        .where(isVisiblePost(viewer.id, 'replies'))
        .orderBy('replies.seq', 'desc')
        .limit(MAX_REPLY_COUNT)
        .as('latestReplies'),
    )
    .select([
      db.fn.countAll().as('replyCount'),
      db.fn.max('latestReplies.createdAt').as('lastRepliedAt'),
    ]);

const selectThreads = (context, viewer) =>
  selectPosts(context, viewer)
    .crossJoinLateral(selectReplyTotals(context, viewer).as('totals'))
    .select(['mumPosts.topic', 'totals.replyCount', 'totals.lastRepliedAt'])
    .where('mumPosts.parentId', 'is', null);

/** Lists threads, the most recently posted in first. */
export const listThreads = (context, viewer, cursor) => {
  assertMumsCornerAccess(viewer);
  return fetchPage(context, selectThreads(context, viewer), {
    cursor,
    listName: 'mum_threads',
    keys: ['mumPosts.lastPostedAt', 'mumPosts.seq'],
    presentRow: row => presentThread(context, row),
  });
};

export const getThread = async (context, viewer, threadId) => {
  assertMumsCornerAccess(viewer);
  const row = await selectThreads(context, viewer)
    .where('mumPosts.id', '=', threadId)
    .executeTakeFirstOrThrow(createNotFoundRefusal);
  return presentThread(context, row);
};

/** Lists a thread's replies, newest first. */
export const listReplies = async (context, viewer, threadId, cursor) => {
  await getThread(context, viewer, threadId);
  return fetchPage(
    context,
    selectPosts(context, viewer).where('mumPosts.parentId', '=', threadId),
    {
      cursor,
      listName: 'mum_replies',
      keys: ['mumPosts.seq'],
      presentRow: row => presentPost(context, row),
    },
  );
};

/** A repeated `clientId` returns the first post. */
const insertPost = ({ db }, columns) =>
  db
    .insertInto('mumPosts')
    .values(columns)
    .onConflict(conflict =>
      conflict
        .columns(['authorId', 'clientId'])
        .doUpdateSet({ authorId: columns.authorId }),
    )
    .returning(POST_COLUMNS)
    .executeTakeFirstOrThrow();

export const createThread = async (
  context,
  viewer,
  { clientId, topic, text },
) => {
  assertMumsCornerAccess(viewer);
  const now = context.clock.now();
  const row = await insertPost(context, {
    authorId: viewer.id,
    clientId,
    topic,
    text,
    createdAt: now,
    lastPostedAt: now,
  });
  return presentThread(context, { ...row, topic, replyCount: 0 });
};

export const createReply = (context, viewer, threadId, { clientId, text }) =>
  runInTransaction(context, async transaction => {
    await getThread(transaction, viewer, threadId);
    const now = context.clock.now();
    await transaction.db
      .updateTable('mumPosts')
      .set({ lastPostedAt: now })
      .where('id', '=', threadId)
      .execute();
    const row = await insertPost(transaction, {
      authorId: viewer.id,
      clientId,
      parentId: threadId,
      text,
      createdAt: now,
    });
    return presentPost(context, row);
  });

import { STATUS_DELETED } from '@amikina/rules/profile';
import { sql } from 'kysely';
import { canUseMumsCorner, isVisiblePost } from '../../access/mumPosts.js';

const exportData = async ({ db }, memberId) => ({
  mumPosts: await db
    .selectFrom('mumPosts')
    .select(['id', 'parentId', 'topic', 'text', 'createdAt'])
    .where('authorId', '=', memberId)
    .orderBy('seq')
    .execute(),
});

/** Empties her posts, and deletes her threads that no other member replied to. */
const erasePosts = async ({ db }, memberId) => {
  await db
    .deleteFrom('mumPosts')
    .where('authorId', '=', memberId)
    .where('parentId', 'is', null)
    .where(eb =>
      eb.not(
        eb.exists(
          eb
            .selectFrom('mumPosts as replies')
            .select('replies.id')
            .whereRef('replies.parentId', '=', 'mumPosts.id')
            .where('replies.authorId', '<>', memberId),
        ),
      ),
    )
    .execute();
  await db
    .updateTable('mumPosts')
    .set({ text: '', topic: sql`case when parent_id is null then '' end` })
    .where('authorId', '=', memberId)
    .execute();
};

const withdrawMember = async (context, memberId, status) => {
  if (status === STATUS_DELETED) {
    await erasePosts(context, memberId);
  }
};

const captureSnapshot = async ({ db }, viewer, postId) => {
  if (!canUseMumsCorner(viewer)) {
    return undefined;
  }
  const post = await db
    .selectFrom('mumPosts')
    .select(['authorId', 'topic as title', 'text'])
    .where('id', '=', postId)
    .where(isVisiblePost(viewer.id))
    .executeTakeFirst();
  return post && { ...post, photos: [] };
};

const hidePost = ({ db }, postId) =>
  db
    .updateTable('mumPosts')
    .set({ isHidden: true })
    .where('id', '=', postId)
    .execute();

export const mumLifecycle = {
  exportData,
  withdrawMember,
  eraseData: erasePosts,
  reportTargets: { post: { captureSnapshot, removeContent: hidePost } },
};

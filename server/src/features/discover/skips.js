import { SKIP_DURATION_DAYS } from '@amikina/rules/discover';
import { DAY_MS } from '@amikina/rules/durations';
import { isVisibleMember } from '../../access/members.js';
import { definePreparedQuery } from '../../database/preparedQuery.js';
import { createFieldRefusal, createNotFoundRefusal } from '../../Refusal.js';

/** Returns the instant at or before which a skip has expired. */
export const getSkipCutoff = ({ clock }) =>
  new Date(clock.now() - SKIP_DURATION_DAYS * DAY_MS);

const upsertSkip = definePreparedQuery('upsert_skip', (db, param) => {
  const viewerId = param('viewerId', 'uuid');
  const now = param('now', 'timestamptz');
  return db
    .insertInto('skips')
    .columns(['userId', 'skippedUserId', 'createdAt'])
    .expression(
      db
        .selectFrom('members')
        .select([viewerId.as('userId'), 'members.id', now.as('createdAt')])
        .where('members.id', '=', param('memberId', 'uuid'))
        .where(isVisibleMember(viewerId)),
    )
    .onConflict(conflict =>
      conflict
        .columns(['userId', 'skippedUserId'])
        .doUpdateSet({ createdAt: now }),
    )
    .returning('userId');
});

export const skipMember = async (context, viewerId, memberId) => {
  if (memberId === viewerId) {
    throw createFieldRefusal('userId', 'You can’t skip yourself.');
  }
  const [skip] = await upsertSkip(context, {
    viewerId,
    memberId,
    now: context.clock.now(),
  });
  if (!skip) {
    throw createNotFoundRefusal();
  }
};

export const undoSkip = ({ db }, viewerId, memberId) =>
  db
    .deleteFrom('skips')
    .where('userId', '=', viewerId)
    .where('skippedUserId', '=', memberId)
    .execute();

export const deleteExpiredSkips = context =>
  context.db
    .deleteFrom('skips')
    .where('createdAt', '<=', getSkipCutoff(context))
    .execute();

import { DAY_MS } from '@amikina/rules/durations';
import { FREE_DAILY_CHEER_LIMIT } from '@amikina/rules/perks';
import { definePreparedQuery } from '../../database/preparedQuery.js';

const fetchSentCount = definePreparedQuery('cheers_sent_count', (db, param) =>
  db
    .selectFrom('cheers')
    .select(db.fn.countAll().as('sentCount'))
    .where('fromUserId', '=', param('viewerId', 'uuid'))
    .where('createdAt', '>=', param('dayStart', 'timestamptz')),
);

/** Returns `{ cheersLeft, resetsAt }` for this UTC day. `cheersLeft` is null when unlimited. */
export const getAllowance = async (context, viewer) => {
  const dayStartMs = Math.floor(context.clock.now() / DAY_MS) * DAY_MS;
  const resetsAt = new Date(dayStartMs + DAY_MS);
  if (viewer.perks.hasUnlimitedCheers) {
    return { cheersLeft: null, resetsAt };
  }
  const [{ sentCount }] = await fetchSentCount(context, {
    viewerId: viewer.id,
    dayStart: new Date(dayStartMs),
  });
  return {
    cheersLeft: Math.max(0, FREE_DAILY_CHEER_LIMIT - sentCount),
    resetsAt,
  };
};

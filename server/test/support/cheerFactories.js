import { CHEER_SENT } from '@amikina/rules/cheers';
import { sendCheer } from '../../src/features/cheers/actions.js';
import { insertMembers } from './discoverFactories.js';
import { createMember, getViewer } from './memberFactories.js';

/** Inserts a cheer without the rules, socket events and pushes of `sendCheer`. */
export const createCheer = (context, sender, recipient, columns) =>
  context.db
    .insertInto('cheers')
    .values({
      fromUserId: sender.id,
      toUserId: recipient.id,
      status: CHEER_SENT,
      createdAt: context.clock.now(),
      ...columns,
    })
    .returningAll()
    .executeTakeFirstOrThrow();

/** Sends a cheer as the app would. */
export const sendCheerAs = async (context, sender, recipient) =>
  sendCheer(context, await getViewer(context, sender), recipient.id);

/** Creates `count` members without photos. */
export const createMembers = (context, count, options) =>
  Promise.all(
    Array.from({ length: count }, () =>
      createMember(context, { photoCount: 0, ...options }),
    ),
  );

/** Uses `count` of the sender's cheers for today on new members. */
export const spendCheers = async (context, sender, count) => {
  const recipients = await insertMembers(
    context,
    Array(count).fill({ firstName: 'Ida' }),
  );
  await Promise.all(
    recipients.map(recipient => createCheer(context, sender, recipient)),
  );
};

export const countSentCheers = async ({ db }, sender) => {
  const { cheerCount } = await db
    .selectFrom('cheers')
    .select(db.fn.countAll().as('cheerCount'))
    .where('fromUserId', '=', sender.id)
    .executeTakeFirstOrThrow();
  return cheerCount;
};

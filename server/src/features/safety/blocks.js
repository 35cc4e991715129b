import { STATUS_DELETED } from '@amikina/rules/profile';
import { MEMBER_HIDDEN } from '@amikina/rules/socketEvents';
import { isReportableMember } from '../../access/reports.js';
import { hasBlocked } from '../../access/members.js';
import { fetchPage } from '../../database/pagination.js';
import { runInTransaction } from '../../database/transaction.js';
import { emitToMembers } from '../../realtime/rooms.js';
import { createFieldRefusal, createNotFoundRefusal } from '../../Refusal.js';
import { runLifecycleHooks } from '../account/lifecycleHooks.js';
import { lockMembers } from '../members/actions.js';
import {
  presentMemberSummary,
  selectMemberSummary,
} from '../members/replies.js';

export const blockMember = (context, blockerId, blockedId) =>
  runInTransaction(context, async transaction => {
    if (blockerId === blockedId) {
      throw createFieldRefusal('userId', 'You can’t block yourself.');
    }
    await lockMembers(transaction, [blockerId, blockedId]);
    await transaction.db
      .selectFrom('members')
      .select('id')
      .where('id', '=', blockedId)
      .where(isReportableMember(blockerId))
      .executeTakeFirstOrThrow(createNotFoundRefusal);
    const inserted = await transaction.db
      .insertInto('blocks')
      .values({ blockerId, blockedId, createdAt: context.clock.now() })
      .onConflict(conflict => conflict.doNothing())
      .returning('blockerId')
      .executeTakeFirst();
    if (inserted) {
      await runLifecycleHooks('handleBlock', transaction, blockerId, blockedId);
      emitToMembers(transaction, [blockerId], MEMBER_HIDDEN, {
        memberId: blockedId,
      });
      emitToMembers(transaction, [blockedId], MEMBER_HIDDEN, {
        memberId: blockerId,
      });
    }
  });

export const unblockMember = ({ db }, blockerId, blockedId) =>
  db
    .deleteFrom('blocks')
    .where('blockerId', '=', blockerId)
    .where('blockedId', '=', blockedId)
    .execute();

export const listBlocks = (context, blockerId, cursor) =>
  fetchPage(
    context,
    context.db
      .selectFrom('blocks')
      .innerJoin('members', 'members.id', 'blocks.blockedId')
      .select(eb => [
        'blocks.createdAt',
        hasBlocked(eb.ref('members.id'), blockerId).as('isMutual'),
        selectMemberSummary('blocks.blockedId').as('member'),
      ])
      .where('blocks.blockerId', '=', blockerId)
      .where('members.status', '<>', STATUS_DELETED),
    {
      cursor,
      listName: 'blocks',
      keys: ['blocks.createdAt', 'blocks.blockedId'],
      presentRow: row => ({
        ...presentMemberSummary(context, row.member),
        ...(row.isMutual && { photo: null }),
        createdAt: row.createdAt,
      }),
    },
  );

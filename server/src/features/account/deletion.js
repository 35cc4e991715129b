import { DAY_MS } from '@amikina/rules/durations';
import { STATUS_DELETED } from '@amikina/rules/profile';
import { runInTransaction } from '../../database/transaction.js';
import { anonymizePendingMails } from '../../jobs/mail.js';
import { queueJob } from '../../jobs/queue.js';
import { lockMembers, updateMember } from '../members/actions.js';
import { releaseOwnerPhotos } from '../photos/actions.js';
import { sweepPhotos } from '../photos/jobs.js';
import { eraseReportNotes, eraseReportsAbout } from '../safety/lifecycle.js';
import { closeAccount, deleteAccount } from '../sign-in/actions.js';
import { runLifecycleHooks } from './lifecycleHooks.js';

// The copy in an open report outlives the request by at most this long.
const EVIDENCE_RETENTION_MS = 28 * DAY_MS;

const eraseRows = (context, memberId) =>
  runInTransaction(context, async transaction => {
    await lockMembers(transaction, [memberId]);
    const { requestedAt } = await transaction.db
      .selectFrom('deletionRequests')
      .select('requestedAt')
      .where('memberId', '=', memberId)
      .executeTakeFirstOrThrow();
    await runLifecycleHooks('eraseData', transaction, memberId);
    await eraseReportNotes(transaction, memberId);
    await anonymizePendingMails(transaction, memberId);
    // Covers an upload that was in progress when deletion was requested.
    await releaseOwnerPhotos(transaction, memberId);
    await deleteAccount(transaction, memberId);
    const openReportCount = await eraseReportsAbout(transaction, memberId, {
      dismissOpenReports:
        context.clock.now() - requestedAt >= EVIDENCE_RETENTION_MS,
    });
    return { openReportCount };
  });

/** Idempotent. The request is completed once no open report holds her content. */
const eraseMember = async (context, { memberId }) => {
  const { openReportCount } = await eraseRows(context, memberId);
  await sweepPhotos(context);
  if (openReportCount === 0) {
    await context.db
      .updateTable('deletionRequests')
      .set({ completedAt: context.clock.now() })
      .where('memberId', '=', memberId)
      .where('completedAt', 'is', null)
      .execute();
  }
};

export const erasureJob = { name: 'erase_member', run: eraseMember };

const queueErasure = (context, memberId) =>
  queueJob(context, erasureJob, { memberId }, { key: `erase:${memberId}` });

export const erasureRetryJob = {
  name: 'resume_erasures',
  schedule: '37 * * * *',
  async run(context) {
    const requests = await context.db
      .selectFrom('deletionRequests')
      .select('memberId')
      .where('completedAt', 'is', null)
      .execute();
    for (const { memberId } of requests) {
      await queueErasure(context, memberId);
    }
  },
};

/** Hides the member and ends her sign-ins now, and queues the erasure of her data. */
export const requestDeletion = (context, memberId) =>
  runInTransaction(context, async transaction => {
    await updateMember(transaction, memberId, { status: STATUS_DELETED });
    await runLifecycleHooks(
      'withdrawMember',
      transaction,
      memberId,
      STATUS_DELETED,
    );
    await releaseOwnerPhotos(transaction, memberId);
    await closeAccount(transaction, memberId);
    await transaction.db
      .insertInto('deletionRequests')
      .values({ memberId, requestedAt: context.clock.now() })
      .onConflict(conflict => conflict.doNothing())
      .execute();
    await queueErasure(transaction, memberId);
  });

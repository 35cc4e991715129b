import {
  DECISION_ACTION_REPORT,
  DECISION_DISMISS_REPORT,
  STALE_DECISION,
} from '@amikina/rules/moderation';
import { REPORT_ACTIONED, REPORT_DISMISSED } from '@amikina/rules/safety';
import { runInTransaction } from '../../database/transaction.js';
import { createNotFoundRefusal, Refusal } from '../../Refusal.js';
import { findReportTarget } from '../account/lifecycleHooks.js';
import { closeReports } from '../safety/reportQueue.js';
import { recordDecision } from './decisionLog.js';

const DECISION_TYPES_BY_STATUS = {
  [REPORT_ACTIONED]: DECISION_ACTION_REPORT,
  [REPORT_DISMISSED]: DECISION_DISMISS_REPORT,
};

/** When `memberId` is given, the report must be about that member. */
const reviewReport = async (
  transaction,
  moderator,
  { reportId, memberId },
  status,
) => {
  const { db } = transaction;
  const { reportedMemberId } = await db
    .selectFrom('reports')
    .select('reportedMemberId')
    .where('id', '=', reportId)
    .$if(memberId !== undefined, query =>
      query.where('reportedMemberId', '=', memberId),
    )
    .executeTakeFirstOrThrow(createNotFoundRefusal);
  const [report] = await closeReports(transaction, {
    memberId: reportedMemberId,
    reportIds: [reportId],
    status,
  });
  if (!report) {
    throw new Refusal(STALE_DECISION);
  }
  await recordDecision(transaction, moderator, {
    type: DECISION_TYPES_BY_STATUS[status],
    reportId,
    // Null when her row has been erased.
    memberId: db
      .selectFrom('members')
      .select('id')
      .where('id', '=', reportedMemberId),
  });
  return report;
};

/** Upholds the report and takes down the message, event or post. A profile stays. */
export const actionReport = (context, moderator, decision) =>
  runInTransaction(context, async transaction => {
    const { targetType, targetId } = await reviewReport(
      transaction,
      moderator,
      decision,
      REPORT_ACTIONED,
    );
    await findReportTarget(targetType)?.removeContent(transaction, targetId);
  });

export const dismissReport = (context, moderator, decision) =>
  runInTransaction(context, transaction =>
    reviewReport(transaction, moderator, decision, REPORT_DISMISSED),
  );

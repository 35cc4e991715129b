import { HIDING_REPORTER_COUNT, REPORT_OPEN } from '@amikina/rules/safety';
import { sql } from 'kysely';
import { lockMembers, setHiddenByReports } from '../members/actions.js';

/** Recomputes the queue row and Discover visibility of `memberId`, whose row must be locked. */
export const refreshReportQueue = async (transaction, memberId) => {
  const { db } = transaction;
  const { reporterCount, ...totals } = await db
    .selectFrom('reports')
    .select(({ fn }) => [
      fn.countAll().as('reportCount'),
      fn.count('reporterId').distinct().as('reporterCount'),
      fn.min('createdAt').as('firstReportedAt'),
    ])
    .where('reportedMemberId', '=', memberId)
    .where('status', '=', REPORT_OPEN)
    .executeTakeFirstOrThrow();
  const isHidden = reporterCount >= HIDING_REPORTER_COUNT;
  await db.deleteFrom('reportQueue').where('memberId', '=', memberId).execute();
  if (totals.reportCount > 0) {
    await db
      .insertInto('reportQueue')
      .values({ memberId, isHidden, ...totals })
      .execute();
  }
  await setHiddenByReports(transaction, memberId, isHidden);
};

/**
 * Gives those of `reportIds` that are open and about `memberId` the final
 * `status`, and drops their copies of the content. Returns the closed reports.
 */
export const closeReports = async (
  transaction,
  { memberId, reportIds, status },
) => {
  const { db, clock } = transaction;
  await lockMembers(transaction, [memberId]);
  const reports = await db
    .updateTable('reports')
    .set({
      status,
      reviewedAt: clock.now(),
      snapshot: sql`snapshot || '{"title": null, "text": "", "photos": []}'`,
    })
    .where('id', '=', sql`any(${reportIds})`)
    .where('reportedMemberId', '=', memberId)
    .where('status', '=', REPORT_OPEN)
    .returning(['id', 'targetType', 'targetId'])
    .execute();
  await db
    .deleteFrom('reportPhotos')
    .where('reportId', '=', sql`any(${reports.map(report => report.id)})`)
    .execute();
  await refreshReportQueue(transaction, memberId);
  return reports;
};

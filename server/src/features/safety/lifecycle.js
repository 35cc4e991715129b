import { REPORT_DISMISSED, REPORT_OPEN } from '@amikina/rules/safety';
import { closeReports } from './reportQueue.js';

const EMPTY_SNAPSHOT = JSON.stringify({
  authorName: null,
  title: null,
  text: '',
  photos: [],
});

export const exportSafetyData = async ({ db }, memberId) => ({
  blocks: await db
    .selectFrom('blocks')
    .select(['blockedId', 'createdAt'])
    .where('blockerId', '=', memberId)
    .execute(),
  reports: await db
    .selectFrom('reports')
    .select([
      'id',
      'targetType',
      'targetId',
      'reason',
      'note',
      'status',
      'createdAt',
    ])
    .where('reporterId', '=', memberId)
    .execute(),
});

/** Erases the notes that `reporterId` wrote. Her reports stay, without a reporter. */
export const eraseReportNotes = ({ db }, reporterId) =>
  db
    .updateTable('reports')
    .set({ note: '' })
    .where('reporterId', '=', reporterId)
    .execute();

/**
 * Erases the content of reviewed reports about `memberId`. With
 * `dismissOpenReports`, open ones are dismissed and erased too. Returns the
 * number that stay open.
 */
export const eraseReportsAbout = async (
  transaction,
  memberId,
  { dismissOpenReports },
) => {
  const { db } = transaction;
  const openReports = await db
    .selectFrom('reports')
    .select('id')
    .where('reportedMemberId', '=', memberId)
    .where('status', '=', REPORT_OPEN)
    .execute();
  if (dismissOpenReports) {
    await closeReports(transaction, {
      memberId,
      reportIds: openReports.map(report => report.id),
      status: REPORT_DISMISSED,
    });
  }
  await db
    .updateTable('reports')
    .set({ note: '', snapshot: EMPTY_SNAPSHOT })
    .where('reportedMemberId', '=', memberId)
    .where('status', '<>', REPORT_OPEN)
    .execute();
  return dismissOpenReports ? 0 : openReports.length;
};

import { DAY_MS } from '@amikina/rules/durations';
import { DELETED_MEMBER_NAME, STATUS_DELETED } from '@amikina/rules/profile';
import { RATE_LIMITED } from '@amikina/rules/refusals';
import { REPORT_OPEN } from '@amikina/rules/safety';
import { sql } from 'kysely';
import { isReportableMember } from '../../access/reports.js';
import { fetchPage } from '../../database/pagination.js';
import { runInTransaction } from '../../database/transaction.js';
import {
  createFieldRefusal,
  createNotFoundRefusal,
  Refusal,
} from '../../Refusal.js';
import { findReportTarget } from '../account/lifecycleHooks.js';
import { lockMembers } from '../members/actions.js';
import { refreshReportQueue } from './reportQueue.js';

const VERIFIED_DAILY_REPORT_LIMIT = 50;
const UNVERIFIED_DAILY_REPORT_LIMIT = 3;

const captureProfile = ({ db }, viewer, memberId) =>
  db
    .selectFrom('members')
    .select(['id as authorId', 'bio as text', 'photos'])
    .where('id', '=', memberId)
    .where(isReportableMember(viewer.id))
    .executeTakeFirst();

const selectOwnReports = ({ db }, reporterId) =>
  db
    .selectFrom('reports')
    .leftJoin('members', 'members.id', 'reports.reportedMemberId')
    .select([
      'reports.id',
      'reports.targetType',
      'reports.targetId',
      'reports.reason',
      'reports.note',
      'reports.status',
      'reports.createdAt',
      sql`case when members.status <> ${STATUS_DELETED} then snapshot ->> 'authorName' else ${DELETED_MEMBER_NAME} end`.as(
        'targetName',
      ),
    ])
    .where('reports.reporterId', '=', reporterId);

const assertBelowDailyLimit = async ({ db, clock }, viewer) => {
  const { reportCount } = await db
    .selectFrom('reports')
    .select(db.fn.countAll().as('reportCount'))
    .where('reporterId', '=', viewer.id)
    .where('createdAt', '>', new Date(clock.now() - DAY_MS))
    .executeTakeFirstOrThrow();
  if (
    reportCount >=
    (viewer.isVerified
      ? VERIFIED_DAILY_REPORT_LIMIT
      : UNVERIFIED_DAILY_REPORT_LIMIT)
  ) {
    throw new Refusal(RATE_LIMITED, {
      message:
        'You can’t send more reports today. You can still block her or contact support.',
    });
  }
};

const insertReport = async (
  { db, clock },
  { reporterId, author, content, input },
) => {
  const { title = null, text, photos } = content;
  const { id: reportId } = await db
    .insertInto('reports')
    .values({
      ...input,
      reporterId,
      reportedMemberId: author.id,
      snapshot: JSON.stringify({
        authorName: author.firstName,
        title,
        text,
        photos,
      }),
      status: REPORT_OPEN,
      createdAt: clock.now(),
    })
    .returning('id')
    .executeTakeFirstOrThrow();
  if (photos.length > 0) {
    await db
      .insertInto('reportPhotos')
      .values(photos.map(photo => ({ reportId, photoId: photo.id })))
      .execute();
  }
};

/** Files a report with a copy of its target. Repeating an open report returns it unchanged. */
export const createReport = (context, viewer, input) =>
  runInTransaction(context, async transaction => {
    const captureSnapshot =
      input.targetType === 'user'
        ? captureProfile
        : findReportTarget(input.targetType).captureSnapshot;
    const content = await captureSnapshot(transaction, viewer, input.targetId);
    if (!content?.authorId) {
      throw createNotFoundRefusal();
    }
    if (content.authorId === viewer.id) {
      throw createFieldRefusal('targetId', 'You can’t report yourself.');
    }
    const members = await lockMembers(transaction, [
      viewer.id,
      content.authorId,
    ]);
    const author = members.find(member => member.id === content.authorId);
    if (!author || author.status === STATUS_DELETED) {
      throw createNotFoundRefusal();
    }

    const openReportQuery = selectOwnReports(transaction, viewer.id)
      .where('reports.targetType', '=', input.targetType)
      .where('reports.targetId', '=', input.targetId)
      .where('reports.status', '=', REPORT_OPEN);
    const existingReport = await openReportQuery.executeTakeFirst();
    if (existingReport) {
      return existingReport;
    }
    await assertBelowDailyLimit(transaction, viewer);
    await insertReport(transaction, {
      reporterId: viewer.id,
      author,
      content,
      input,
    });
    await refreshReportQueue(transaction, author.id);
    return openReportQuery.executeTakeFirstOrThrow();
  });

export const listOwnReports = (context, reporterId, cursor) =>
  fetchPage(context, selectOwnReports(context, reporterId), {
    cursor,
    listName: 'own_reports',
    keys: ['reports.createdAt', 'reports.id'],
  });

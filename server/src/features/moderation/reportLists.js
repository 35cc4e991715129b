import { DELETED_MEMBER_NAME, STATUS_DELETED } from '@amikina/rules/profile';
import { REPORT_OPEN } from '@amikina/rules/safety';
import { sql } from 'kysely';
import { isReportedPhoto } from '../../access/photos.js';
import { fetchPage } from '../../database/pagination.js';
import { createNotFoundRefusal } from '../../Refusal.js';
import { readPhotoFile } from '../photos/files.js';
import {
  presentModeratedMember,
  selectModeratedMembers,
} from './memberLists.js';

export const GROUPS_PER_PAGE = 15;
export const MAX_REPORTS_PER_GROUP = 20;

const DELETED_MEMBER = {
  firstName: DELETED_MEMBER_NAME,
  status: STATUS_DELETED,
};

// Signed URLs stop working when a photo is removed, so a report's copy has its own route.
const presentReportedPhoto = photo => {
  const basePath = `/moderation/photos/${photo.id}`;
  return {
    ...photo,
    url: `${basePath}/full`,
    cardUrl: `${basePath}/card`,
    thumbnailUrl: `${basePath}/thumbnail`,
  };
};

const presentReport = ({
  snapshot,
  reporterName,
  reporterStatus,
  ...report
}) => ({
  ...report,
  content: { ...snapshot, photos: snapshot.photos.map(presentReportedPhoto) },
  reporter: reporterStatus
    ? { firstName: reporterName, status: reporterStatus }
    : DELETED_MEMBER,
});

const fetchOpenReports = ({ db }, memberIds) =>
  db
    .selectFrom('reportQueue')
    .crossJoinLateral(eb =>
      eb
        .selectFrom('reports')
        .selectAll('reports')
        .whereRef('reports.reportedMemberId', '=', 'reportQueue.memberId')
        .where('reports.status', '=', REPORT_OPEN)
        .orderBy('reports.createdAt')
        .limit(MAX_REPORTS_PER_GROUP)
        .as('report'),
    )
    .leftJoin('members as reporter', join =>
      join
        .onRef('reporter.id', '=', 'report.reporterId')
        .on('reporter.status', '<>', STATUS_DELETED),
    )
    .selectAll('report')
    .select([
      'reporter.firstName as reporterName',
      'reporter.status as reporterStatus',
    ])
    .where('reportQueue.memberId', '=', sql`any(${memberIds})`)
    .orderBy('report.createdAt')
    .orderBy('report.id')
    .execute();

/** Lists open reports by member: hidden profiles first, then the longest waiting. */
export const listReportGroups = async (context, cursor) => {
  const { items: groups, nextCursor } = await fetchPage(
    context,
    context.db
      .selectFrom('reportQueue')
      .select(['memberId', 'isHidden', 'reportCount']),
    {
      cursor,
      direction: 'asc',
      pageSize: GROUPS_PER_PAGE,
      listName: 'report_groups',
      keys: [sql`not is_hidden`, 'firstReportedAt', 'memberId'],
    },
  );
  const memberIds = groups.map(group => group.memberId);
  const [reports, members] = await Promise.all([
    fetchOpenReports(context, memberIds),
    selectModeratedMembers(context)
      .where('members.id', '=', sql`any(${memberIds})`)
      .where('members.status', '<>', STATUS_DELETED)
      .execute(),
  ]);

  const items = groups.map(({ memberId, isHidden, reportCount }) => {
    const member = members.find(({ id }) => id === memberId);
    return {
      isHidden,
      reportCount,
      member: member
        ? presentModeratedMember(context, member)
        : { ...DELETED_MEMBER, id: memberId, photos: [] },
      reports: reports
        .filter(report => report.reportedMemberId === memberId)
        .map(presentReport),
    };
  });
  return { items, nextCursor };
};

/** Returns the JPEG of a photo that an open report holds. No other photo is readable. */
export const readReportedPhoto = async (context, { id, size }) => {
  await context.db
    .selectFrom('photos')
    .select('id')
    .where('id', '=', id)
    .where(isReportedPhoto())
    .executeTakeFirstOrThrow(createNotFoundRefusal);
  return readPhotoFile(context, id, size);
};

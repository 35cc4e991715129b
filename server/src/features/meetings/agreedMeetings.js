import { MEETING_ACCEPTED } from '@amikina/rules/meetings';
import { sql } from 'kysely';
import {
  isVisibleMeeting,
  selectMeetingPeerId,
} from '../../access/meetings.js';
import { decodeCursor } from '../../database/cursors.js';
import { buildPage } from '../../database/pagination.js';
import { definePreparedQuery } from '../../database/preparedQuery.js';
import { getUtcOffsetMinutes } from '../../time/wallClock.js';
import { getCity } from '../cities/actions.js';
import {
  presentMemberSummary,
  selectMemberSummary,
} from '../members/replies.js';
import { presentMeeting } from './replies.js';

const LIST_NAME = 'agreed_meetings';
const PAGE_SIZE = 50;
const FIRST_PAGE_KEY = ['-infinity', '00000000-0000-0000-0000-000000000000'];

/** Query for the viewer's accepted meetings, each with its `peer`. */
export const selectAgreedMeetings = (db, viewerId) =>
  db
    .selectFrom('meetings')
    .selectAll('meetings')
    .select(selectMemberSummary(selectMeetingPeerId(viewerId)).as('peer'))
    .where('meetings.status', '=', sql.lit(MEETING_ACCEPTED))
    .where(isVisibleMeeting(viewerId));

const fetchUpcomingRows = definePreparedQuery(
  'upcoming_meetings',
  (db, param) =>
    selectAgreedMeetings(db, param('viewerId', 'uuid'))
      .where('meetings.expiresAt', '>', param('now', 'timestamptz'))
      .where(
        sql`(meetings.start_at, meetings.id)`,
        '>',
        sql`(${param('afterTime', 'timestamptz')}, ${param('afterId', 'uuid')})`,
      )
      .orderBy('meetings.startAt')
      .orderBy('meetings.id')
      .limit(sql.lit(PAGE_SIZE + 1)),
);

/**
 * One page of the viewer's agreed meetings that have not ended, soonest first.
 * `utcOffsetMinutes` gives the phone the current time in her search city.
 */
export const listAgreedMeetings = async (context, viewer, cursor) => {
  const now = context.clock.now();
  const [afterTime, afterId] = cursor
    ? decodeCursor(context, LIST_NAME, cursor)
    : FIRST_PAGE_KEY;
  const [rows, { timezone }] = await Promise.all([
    fetchUpcomingRows(context, {
      viewerId: viewer.id,
      now,
      afterTime,
      afterId,
    }),
    getCity(context, viewer.searchCityId),
  ]);
  const page = buildPage(context, rows, {
    listName: LIST_NAME,
    pageSize: PAGE_SIZE,
    getCursorValues: row => [row.startAt, row.id],
    presentRow: row => ({
      ...presentMeeting(row),
      peer: presentMemberSummary(context, row.peer),
    }),
  });
  return { ...page, utcOffsetMinutes: getUtcOffsetMinutes(now, timezone) };
};

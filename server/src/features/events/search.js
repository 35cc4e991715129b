/**
 * The list of events around a city. Each city in range contributes at most one
 * page of index entries, so a page's cost does not grow with the stored events.
 */
import { sql } from 'kysely';
import { isListedEvent } from '../../access/events.js';
import { decodeCursor } from '../../database/cursors.js';
import { buildPage, DEFAULT_PAGE_SIZE } from '../../database/pagination.js';
import { definePreparedQuery } from '../../database/preparedQuery.js';
import { getCity } from '../cities/actions.js';
import { selectCitiesInRange } from '../cities/distance.js';
import { selectVisibleEvents } from './queries.js';
import { getOccurrenceOn, getPastCutoff, listDayKeys } from './recurrence.js';
import { presentEvent } from './replies.js';
import { advanceSeries } from './schedule.js';

const MAX_UUID = 'ffffffff-ffff-ffff-ffff-ffffffffffff';

const takePage = query =>
  query
    .orderBy('sortKey')
    .orderBy('id')
    .limit(sql.lit(DEFAULT_PAGE_SIZE + 1));

// On one date the order is the time of day; otherwise it is the next occurrence.
const getSortKey = hasDate =>
  hasDate
    ? { column: 'events.startMinute', sqlType: 'integer' }
    : { column: 'events.startAt', sqlType: 'timestamptz' };

const selectCityPage = (db, param, { hasDate, hasCategory }) => {
  const { column, sqlType } = getSortKey(hasDate);
  return db
    .selectFrom('events')
    .select(['events.id', sql.ref(column).as('sortKey')])
    .whereRef('events.cityId', '=', 'area.id')
    .where(isListedEvent(param('viewerId', 'uuid')))
    .where(
      sql`(${sql.ref(column)}, events.id)`,
      '>',
      sql`(${param('afterKey', sqlType)}, ${param('afterId', 'uuid')})`,
    )
    .$if(hasCategory, query =>
      query.where('events.category', '=', param('category', 'text')),
    )
    .$if(hasDate, query =>
      query
        .whereRef('events.dayKey', '=', 'days.key')
        .where('events.startAt', '>', param('cutoff', 'timestamptz'))
        // Excludes a series whose current occurrence is after the date.
        .where('events.localStart', '<=', param('endOfDate', 'text')),
    )
    .$call(takePage);
};

const defineSearch = (name, filters) =>
  definePreparedQuery(name, (db, param) => {
    const area = selectCitiesInRange(
      param('cityId', 'integer'),
      param('radiusKm', 'integer'),
    );
    const page = db
      .selectFrom(area.as('area'))
      .$if(filters.hasDate, query =>
        query.crossJoin(
          sql`unnest(${param('dayKeys', 'text[]')})`.as(sql`days (key)`),
        ),
      )
      .crossJoinLateral(selectCityPage(db, param, filters).as('cityPage'))
      .select(['cityPage.id', 'cityPage.sortKey'])
      .$call(takePage);
    return selectVisibleEvents(db, param('viewerId', 'uuid'))
      .innerJoin(page.as('page'), 'page.id', 'events.id')
      .select('page.sortKey')
      .$call(takePage);
  });

const searchUpcoming = defineSearch('events_upcoming', {});
const searchUpcomingInCategory = defineSearch('events_upcoming_in_category', {
  hasCategory: true,
});
const searchOnDate = defineSearch('events_on_date', { hasDate: true });
const searchOnDateInCategory = defineSearch('events_on_date_in_category', {
  hasDate: true,
  hasCategory: true,
});

const chooseSearch = ({ date, category }) => {
  if (date) {
    return category ? searchOnDateInCategory : searchOnDate;
  }
  return category ? searchUpcomingInCategory : searchUpcoming;
};

const moveToDate = (row, date) =>
  row.localStart.startsWith(date)
    ? row
    : { ...row, ...getOccurrenceOn(row, date) };

/**
 * Lists the events within her radius of `cityId` (by default her search city),
 * soonest first. With `date`, each item shows its occurrence on that date.
 */
export const searchEvents = async (context, viewer, filters) => {
  const { cityId, date, category, cursor } = filters;
  const cutoff = getPastCutoff(context.clock.now());
  const listName = date ? 'events_on_date' : 'events_upcoming';
  const [afterKey, afterId] = cursor
    ? decodeCursor(context, listName, cursor)
    : [date ? -1 : cutoff, MAX_UUID];
  if (cityId) {
    await getCity(context, cityId);
  }
  await advanceSeries(context);

  const rows = await chooseSearch(filters)(context, {
    viewerId: viewer.id,
    cityId: cityId ?? viewer.searchCityId,
    radiusKm: viewer.radiusKm,
    category,
    cutoff,
    afterKey,
    afterId,
    ...(date && { dayKeys: listDayKeys(date), endOfDate: `${date}T23:59` }),
  });
  return buildPage(context, rows, {
    listName,
    getCursorValues: row => [row.sortKey, row.id],
    presentRow: row =>
      presentEvent(context, viewer, date ? moveToDate(row, date) : row),
  });
};

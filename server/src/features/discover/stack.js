import { expressionBuilder, sql } from 'kysely';
import { definePreparedQuery } from '../../database/preparedQuery.js';
import { presentCard } from './cards.js';
import {
  buildCardPage,
  getCursorValues,
  isAfterCursor,
  limitToPage,
  orderDescending,
  SEARCH_PAGE_SIZE,
  selectPageCards,
} from './paging.js';
import {
  getSearchValues,
  isNotExcluded,
  matchesFilters,
  withSearchArea,
} from './search.js';

const SORT_KEYS = {
  lastActiveOn: 'date',
  createdAt: 'timestamptz',
  memberId: 'uuid',
};

// These three affect speed only.
const BOUND_CITY_COUNT = 3;
const WIDE_RADIUS_KM = 100;
const RECENT_ROW_COUNT = 2000;

/** Subquery of the members of `cityIdColumn` who belong in the viewer's stack. */
export const selectCityCandidates = (param, cityIdColumn) =>
  expressionBuilder()
    .selectFrom('stackCandidates')
    .select(Object.keys(SORT_KEYS))
    .whereRef('stackCandidates.cityId', '=', cityIdColumn)
    .where(sql.ref('isDiscoverable'))
    .where(matchesFilters(param))
    .where(isNotExcluded());

const selectLowerBound = column =>
  sql`coalesce((select ${sql.ref(column)} from lower_bound), '-infinity')`;

/**
 * Merges the cities' index ranges, which are already in stack order. The last
 * row of a full page from the largest cities is a lower bound for the whole
 * page, so most other cities cost one index lookup that finds nothing.
 */
const fetchRowsByCity = definePreparedQuery('stack_by_city', (db, param) => {
  const selectPage = (cities, ...conditions) =>
    db
      .selectFrom(cities.as('city'))
      .crossJoinLateral(
        selectCityCandidates(param, 'city.id')
          .where(eb => eb.and([isAfterCursor(param, SORT_KEYS), ...conditions]))
          .$call(query => limitToPage(query, SORT_KEYS))
          .as('candidate'),
      )
      .selectAll('candidate')
      .$call(query => limitToPage(query, SORT_KEYS));

  const allCities = db.selectFrom('citiesInRange').select('id');
  const largestCities = allCities
    .orderBy('population', 'desc')
    .limit(sql.lit(BOUND_CITY_COUNT));
  const lowerBound = selectPage(largestCities)
    .offset(sql.lit(SEARCH_PAGE_SIZE))
    .limit(sql.lit(1));
  const page = selectPage(
    allCities,
    sql`(last_active_on, created_at) >= (${selectLowerBound('lastActiveOn')}, ${selectLowerBound('createdAt')})`,
  );

  return selectPageCards(
    withSearchArea(db, param).with('lowerBound', () => lowerBound),
    { param, page, sortKeys: SORT_KEYS },
  );
});

/** Filters the most recently active members of all cities. The result is a prefix of the page. */
const fetchRecentRows = definePreparedQuery('stack_recent', (db, param) => {
  const recentRows = orderDescending(
    db.selectFrom('stackCandidates'),
    Object.keys(SORT_KEYS),
  )
    .select([...Object.keys(SORT_KEYS), 'cityId', 'birthDate', 'isMum'])
    .where(sql.ref('isDiscoverable'))
    .where(isAfterCursor(param, SORT_KEYS))
    .limit(sql.lit(RECENT_ROW_COUNT));
  const page = db
    .selectFrom(recentRows.as('recent'))
    .select(Object.keys(SORT_KEYS))
    .where(matchesFilters(param))
    .where(isNotExcluded())
    // IS TRUE yields a hashed lookup instead of a join, which would lose the order.
    .where(sql`(city_id in (select id from cities_in_range)) is true`)
    .$call(query => limitToPage(query, SORT_KEYS));
  return selectPageCards(withSearchArea(db, param), {
    param,
    page,
    sortKeys: SORT_KEYS,
  });
});

// A wide radius has thousands of cities, but usually enough of the recent members.
const fetchStackRows = async (context, values) => {
  const recentRows =
    values.radiusKm >= WIDE_RADIUS_KM
      ? await fetchRecentRows(context, values)
      : [];
  return recentRows.length > SEARCH_PAGE_SIZE
    ? recentRows
    : fetchRowsByCity(context, values);
};

const recordActivity = definePreparedQuery('record_activity', (db, param) =>
  db
    .updateTable('stackCandidates')
    .set({ lastActiveOn: param('today', 'date') })
    .where('memberId', '=', param('viewerId', 'uuid'))
    .where('lastActiveOn', '<', param('today', 'date')),
);

/**
 * Lists the viewer's stack: the most recently active first, then the newest.
 * The app loads it whenever it is opened, so this also marks her active today.
 */
export const listStack = async (context, viewer, { cursor, mumsOnly }) => {
  const values = {
    ...getSearchValues(context, viewer, { mumsOnly }),
    ...getCursorValues(context, cursor, SORT_KEYS),
  };
  const [rows] = await Promise.all([
    fetchStackRows(context, values),
    recordActivity(context, values),
  ]);
  return buildCardPage(context, rows, SORT_KEYS, row =>
    presentCard(context, viewer, row),
  );
};

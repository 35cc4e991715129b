import { expressionBuilder, sql } from 'kysely';
import { buildPage, decodeCursor } from '../../database/pagination.js';
import { definePreparedQuery } from '../../database/preparedQuery.js';
import { selectCitiesInRange } from '../cities/distance.js';
import { presentCard, selectCardColumns } from './cards.js';
import {
  getSearchValues,
  isAfterCursor,
  isNotExcluded,
  matchesFilters,
  MAX_UUID,
  orderDescending,
  PAGE_ROW_LIMIT,
  SEARCH_PAGE_SIZE,
  withExcludedMembers,
} from './search.js';

const SORT_COLUMNS = ['lastActiveOn', 'createdAt', 'memberId'];
const CURSOR_TYPES = ['date', 'timestamptz', 'uuid'];
const FIRST_CURSOR_VALUES = ['infinity', 'infinity', MAX_UUID];

/** Subquery of the members of `cityIdColumn` who belong in the viewer's stack. */
export const selectCityCandidates = (param, cityIdColumn) =>
  expressionBuilder()
    .selectFrom('stackCandidates')
    .select(SORT_COLUMNS)
    .whereRef('stackCandidates.cityId', '=', cityIdColumn)
    .where(sql.ref('isDiscoverable'))
    .where(matchesFilters(param))
    .where(isNotExcluded());

/**
 * Merges the cities' index ranges, which are already in stack order. A page of
 * n rows can only come from the n cities whose first candidates rank highest,
 * so every other city costs one index entry, however many members it has.
 */
const fetchStackRows = definePreparedQuery('stack', (db, param) => {
  const cursorValues = SORT_COLUMNS.map((column, index) =>
    param(column, CURSOR_TYPES[index]),
  );
  const selectLeadingRows = (cities, rowsPerCity) =>
    db
      .selectFrom(cities.as('city'))
      .crossJoinLateral(
        selectCityCandidates(param, 'city.id')
          .where(isAfterCursor(SORT_COLUMNS, cursorValues))
          .$call(query => orderDescending(query, SORT_COLUMNS))
          .limit(rowsPerCity)
          .as('candidate'),
      )
      .select(['city.id', ...SORT_COLUMNS.map(column => `candidate.${column}`)])
      .$call(query => orderDescending(query, SORT_COLUMNS))
      .limit(PAGE_ROW_LIMIT);

  const centerCityId = param('centerCityId', 'integer');
  const citiesInRange = selectCitiesInRange(
    centerCityId,
    param('radiusKm', 'integer'),
    'memberCities',
  );
  const leadingCities = selectLeadingRows(citiesInRange, sql.lit(1));
  const pageColumns = SORT_COLUMNS.map(column => `page.${column}`);
  return withExcludedMembers(db, param)
    .selectFrom(selectLeadingRows(leadingCities, PAGE_ROW_LIMIT).as('page'))
    .innerJoin('members', 'members.id', 'page.memberId')
    .select(pageColumns)
    .$call(query => selectCardColumns(query, centerCityId))
    .$call(query => orderDescending(query, pageColumns));
});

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
  const [lastActiveOn, createdAt, memberId] = cursor
    ? decodeCursor(cursor, CURSOR_TYPES)
    : FIRST_CURSOR_VALUES;
  const values = getSearchValues(context, viewer, { mumsOnly });
  await recordActivity(context, values);
  const rows = await fetchStackRows(context, {
    ...values,
    lastActiveOn,
    createdAt,
    memberId,
  });
  return buildPage(rows, {
    pageSize: SEARCH_PAGE_SIZE,
    getCursorValues: row => SORT_COLUMNS.map(column => row[column]),
    presentRow: row => presentCard(context, viewer, row),
  });
};

/** What the stack, the suggestions and the alternatives have in common. */
import { toUtcDate } from '@amikina/rules/age';
import { expressionBuilder, sql } from 'kysely';
import { selectExcludedMemberIds } from '../../access/discovery.js';
import { getSkipCutoff } from './skips.js';

export const SEARCH_PAGE_SIZE = 20;

/** One row more than a page, which shows whether another page follows. */
export const PAGE_ROW_LIMIT = sql.lit(SEARCH_PAGE_SIZE + 1);

/** Sorts after every member id, for the cursor values of a first page. */
export const MAX_UUID = 'ffffffff-ffff-ffff-ffff-ffffffffffff';

const UNLIMITED_AGE = 999;

const eb = expressionBuilder();

/** Returns the prepared-query values for the viewer's search settings. */
export const getSearchValues = (context, viewer, { mumsOnly }) => ({
  viewerId: viewer.id,
  centerCityId: viewer.searchCityId,
  radiusKm: viewer.radiusKm,
  today: toUtcDate(context.clock.now()),
  skippedAfter: getSkipCutoff(context),
  minAge: viewer.minAge ?? 0,
  maxAge: viewer.maxAge ?? UNLIMITED_AGE,
  mumsOnly: Boolean(mumsOnly) && viewer.isMum,
});

/** Starts a query with the common table expression that `isNotExcluded` reads. */
export const withExcludedMembers = (db, param) =>
  db.with('excludedMembers', () =>
    selectExcludedMemberIds(
      param('viewerId', 'uuid'),
      param('skippedAfter', 'timestamptz'),
    ),
  );

export const isNotExcluded = () =>
  eb('memberId', 'not in', eb.selectFrom('excludedMembers').select('id'));

/** The age range and the Mums filter, as comparisons that a B-tree index evaluates. */
export const matchesFilters = param => {
  const getLatestBirthDate = age =>
    sql`(${param('today', 'date')} - make_interval(years => ${age}))::date`;
  return eb.and([
    eb('birthDate', '<=', getLatestBirthDate(param('minAge', 'integer'))),
    eb(
      'birthDate',
      '>',
      getLatestBirthDate(sql`${param('maxAge', 'integer')} + 1`),
    ),
    eb('isMum', '>=', param('mumsOnly', 'boolean')),
  ]);
};

/** Condition: the row's `columns` sort after the cursor's `values` in descending order. */
export const isAfterCursor = (columns, values) =>
  eb(eb.refTuple(...columns), '<', eb.tuple(...values));

export const orderDescending = (query, columns) =>
  columns.reduce((ordered, column) => ordered.orderBy(column, 'desc'), query);

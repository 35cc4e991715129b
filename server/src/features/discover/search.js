/** What the stack, the suggestions and the alternatives have in common. */
import { toUtcDate } from '@amikina/rules/age';
import { expressionBuilder, sql } from 'kysely';
import { selectExcludedMemberIds } from '../../access/discovery.js';
import { selectCitiesInRange } from '../cities/distance.js';
import { getSkipCutoff } from './skips.js';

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

/** Like `withExcludedMembers`, and adds `citiesInRange`. */
export const withSearchArea = (db, param) =>
  withExcludedMembers(db, param).with('citiesInRange', () =>
    selectCitiesInRange(
      param('centerCityId', 'integer'),
      param('radiusKm', 'integer'),
      'memberCities',
    )
      .clearSelect()
      .select(['nearby.id', 'nearby.population']),
  );

export const isNotExcluded = () =>
  eb('memberId', 'not in', eb.selectFrom('excludedMembers').select('id'));

/** The age range and the Mums filter, as comparisons that a B-tree index evaluates. */
export const matchesFilters = param => {
  // As a subquery it is computed once, not once for each city.
  const getLatestBirthDate = age =>
    sql`(select (${param('today', 'date')} - make_interval(years => ${age}))::date)`;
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

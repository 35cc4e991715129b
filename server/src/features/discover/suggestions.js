import { toInterestMask } from '@amikina/rules/interests';
import { sql } from 'kysely';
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

const SORT_COLUMNS = ['similarity', 'createdAt', 'memberId'];
const CURSOR_TYPES = ['float8', 'timestamptz', 'uuid'];
const FIRST_CURSOR_VALUES = ['infinity', 'infinity', MAX_UUID];

/** The number of candidates that yield the lower bound. It affects speed only. */
export const BOUND_ROW_COUNT = 1000;

/**
 * shared / (mine + hers). The Jaccard index is similarity / (1 - similarity),
 * so both have the same order and ties, and this needs only one bit count.
 */
const computeSimilarity = param =>
  sql`bit_count((interest_mask & ${param('interestMask', 'bigint')})::bit(64))::float8
    / (interest_count + ${param('interestCount', 'smallint')})`;

/**
 * Scores everyone in range, but sorts only those who can reach the page: the
 * last similarity on a full page of any subset is a lower bound for the page
 * of the whole set.
 */
const fetchSuggestionRows = definePreparedQuery('suggestions', (db, param) => {
  const centerCityId = param('centerCityId', 'integer');
  const cursorValues = SORT_COLUMNS.map((column, index) =>
    param(column, CURSOR_TYPES[index]),
  );
  const similarity = computeSimilarity(param);

  const selectCandidates = minSimilarity =>
    db
      .selectFrom(
        db
          .selectFrom('suggestionCandidates')
          .select([similarity.as('similarity'), 'createdAt', 'memberId'])
          .where('cityId', '=', sql`any(array(select id from cities_in_range))`)
          .where(matchesFilters(param))
          .where(similarity, '>=', minSimilarity)
          // The offset keeps the outer conditions out of the index scan.
          .offset(sql.lit(0))
          .as('scored'),
      )
      .select(SORT_COLUMNS)
      .where('similarity', '>', sql.lit(0))
      .where(isAfterCursor(SORT_COLUMNS, cursorValues))
      .where(isNotExcluded());

  const lowerBound = db
    .selectFrom(
      selectCandidates(sql.lit(0)).limit(sql.lit(BOUND_ROW_COUNT)).as('subset'),
    )
    .select('similarity')
    .orderBy('similarity', 'desc')
    .offset(sql.lit(SEARCH_PAGE_SIZE))
    .limit(sql.lit(1));
  const page = selectCandidates(sql`coalesce(${lowerBound}, 0)`)
    .$call(query => orderDescending(query, SORT_COLUMNS))
    .limit(PAGE_ROW_LIMIT);

  const pageColumns = SORT_COLUMNS.map(column => `page.${column}`);
  return withExcludedMembers(db, param)
    .with('citiesInRange', () =>
      selectCitiesInRange(
        centerCityId,
        param('radiusKm', 'integer'),
        'memberCities',
      ),
    )
    .selectFrom(page.as('page'))
    .innerJoin('members', 'members.id', 'page.memberId')
    .select(pageColumns)
    .$call(query => selectCardColumns(query, centerCityId))
    .$call(query => orderDescending(query, pageColumns));
});

const presentSuggestion = (context, viewer, row) => {
  const card = presentCard(context, viewer, row);
  const sharedCount = card.sharedInterests.length;
  const unionCount =
    viewer.interests.length + card.interests.length - sharedCount;
  return { ...card, score: sharedCount / unionCount };
};

/** Lists the members who share an interest with the viewer, by Jaccard index, then the newest. */
export const listSuggestions = async (
  context,
  viewer,
  { cursor, mumsOnly },
) => {
  const [similarity, createdAt, memberId] = cursor
    ? decodeCursor(cursor, CURSOR_TYPES)
    : FIRST_CURSOR_VALUES;
  if (viewer.interests.length === 0) {
    return { items: [], nextCursor: null };
  }
  const rows = await fetchSuggestionRows(context, {
    ...getSearchValues(context, viewer, { mumsOnly }),
    interestMask: BigInt.asIntN(
      64,
      BigInt(`0b${toInterestMask(viewer.interests)}`),
    ),
    interestCount: viewer.interests.length,
    similarity,
    createdAt,
    memberId,
  });
  return buildPage(rows, {
    pageSize: SEARCH_PAGE_SIZE,
    getCursorValues: row => SORT_COLUMNS.map(column => row[column]),
    presentRow: row => presentSuggestion(context, viewer, row),
  });
};

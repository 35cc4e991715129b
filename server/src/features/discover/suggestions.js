import { toInterestMask } from '@amikina/rules/interests';
import { sql } from 'kysely';
import { definePreparedQuery } from '../../database/preparedQuery.js';
import { presentCard } from './cards.js';
import {
  buildCardPage,
  getCursorValues,
  isAfterCursor,
  limitToPage,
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
  similarity: 'float8',
  createdAt: 'timestamptz',
  memberId: 'uuid',
};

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
      .selectAll()
      .where('similarity', '>', sql.lit(0))
      .where(isAfterCursor(param, SORT_KEYS))
      .where(isNotExcluded());

  const lowerBound = db
    .selectFrom(
      selectCandidates(sql.lit(0)).limit(sql.lit(BOUND_ROW_COUNT)).as('subset'),
    )
    .select('similarity')
    .orderBy('similarity', 'desc')
    .offset(sql.lit(SEARCH_PAGE_SIZE))
    .limit(sql.lit(1));
  const page = limitToPage(
    selectCandidates(sql`coalesce(${lowerBound}, 0)`),
    SORT_KEYS,
  );

  return selectPageCards(withSearchArea(db, param), {
    param,
    page,
    sortKeys: SORT_KEYS,
  });
});

const presentSuggestion = (context, viewer, row) => {
  const card = presentCard(context, viewer, row);
  const sharedCount = card.sharedInterests.length;
  const unionCount =
    viewer.interests.length + card.interests.length - sharedCount;
  return Object.assign(card, { score: sharedCount / unionCount });
};

/** Lists the members who share an interest with the viewer, by Jaccard index, then the newest. */
export const listSuggestions = async (
  context,
  viewer,
  { cursor, mumsOnly },
) => {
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
    ...getCursorValues(context, cursor, SORT_KEYS),
  });
  return buildCardPage(context, rows, SORT_KEYS, row =>
    presentSuggestion(context, viewer, row),
  );
};

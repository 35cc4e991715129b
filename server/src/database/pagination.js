import { sql } from 'kysely';
import { decodeCursor, encodeCursor } from './cursors.js';

export const DEFAULT_PAGE_SIZE = 30;

/**
 * Builds `{ items, nextCursor }` from up to `pageSize + 1` rows. Lists may share
 * a `listName` only if they have the same sort keys.
 */
export const buildPage = (
  context,
  rows,
  { listName, pageSize = DEFAULT_PAGE_SIZE, getCursorValues, presentRow },
) => ({
  items: rows.slice(0, pageSize).map(row => presentRow(row)),
  nextCursor:
    rows.length > pageSize
      ? encodeCursor(context, listName, getCursorValues(rows[pageSize - 1]))
      : null,
});

/**
 * Runs one keyset page of `query`. `keys` are the columns or expressions that
 * order the rows uniquely, all in one `direction`.
 */
export const fetchPage = async (
  context,
  query,
  {
    listName,
    keys,
    direction = 'desc',
    cursor,
    pageSize = DEFAULT_PAGE_SIZE,
    presentRow = row => row,
  },
) => {
  const keyExpressions = keys.map(key =>
    typeof key === 'string' ? sql.ref(key) : sql`(${key})`,
  );
  let pageQuery = query.limit(pageSize + 1);
  keyExpressions.forEach((expression, index) => {
    pageQuery = pageQuery
      .select(expression.as(`key${index}`))
      .orderBy(expression, direction);
  });
  if (cursor) {
    pageQuery = pageQuery.where(
      sql`(${sql.join(keyExpressions)})`,
      direction === 'desc' ? '<' : '>',
      sql`(${sql.join(decodeCursor(context, listName, cursor))})`,
    );
  }
  return buildPage(context, await pageQuery.execute(), {
    listName,
    pageSize,
    presentRow,
    getCursorValues: row => keys.map((_key, index) => row[`key${index}`]),
  });
};

import { isCalendarDate } from '@amikina/rules/age';
import { UUID_PATTERN } from '@amikina/rules/fields';
import { sql } from 'kysely';
import { createFieldRefusal } from '../Refusal.js';

export const DEFAULT_PAGE_SIZE = 30;

const TIME_PATTERN = /^T([01]\d|2[0-3]):[0-5]\d:[0-5]\d\.\d{3}Z$/;

const VALIDATORS_BY_SQL_TYPE = {
  boolean: text => text === 'true' || text === 'false',
  date: isCalendarDate,
  float8: text => /^-?\d{1,15}(\.\d{1,20})?$/.test(text),
  integer: text => /^-?\d{1,9}$/.test(text),
  timestamptz: text =>
    isCalendarDate(text.slice(0, 10)) && TIME_PATTERN.test(text.slice(10)),
  uuid: text => UUID_PATTERN.test(text),
};

export const encodeCursor = values =>
  Buffer.from(
    values
      .map(value => (value instanceof Date ? value.toISOString() : value))
      .join(),
  ).toString('base64url');

/** Returns the cursor's values as strings that are valid for `sqlTypes`. */
export const decodeCursor = (cursor, sqlTypes) => {
  const values = Buffer.from(cursor, 'base64url').toString().split(',');
  const isValid =
    values.length === sqlTypes.length &&
    values.every((value, index) =>
      VALIDATORS_BY_SQL_TYPE[sqlTypes[index]](value),
    );
  if (!isValid) {
    throw createFieldRefusal(
      'cursor',
      'This list has changed. Please reload it.',
    );
  }
  return values;
};

/** Builds `{ items, nextCursor }` from up to `pageSize + 1` rows. */
export const buildPage = (
  rows,
  { pageSize = DEFAULT_PAGE_SIZE, getCursorValues, presentRow },
) => ({
  items: rows.slice(0, pageSize).map(row => presentRow(row)),
  nextCursor:
    rows.length > pageSize
      ? encodeCursor(getCursorValues(rows[pageSize - 1]))
      : null,
});

/**
 * Runs one keyset page of `query`. `keys` are `[column or expression, sqlType]`
 * pairs that order the rows uniquely, all in one `direction`.
 */
export const fetchPage = async (
  query,
  {
    keys,
    direction = 'desc',
    cursor,
    pageSize = DEFAULT_PAGE_SIZE,
    presentRow,
  },
) => {
  const keyExpressions = keys.map(([key]) =>
    typeof key === 'string' ? sql.ref(key) : sql`(${key})`,
  );
  let pageQuery = query.limit(pageSize + 1);
  keyExpressions.forEach((expression, index) => {
    pageQuery = pageQuery
      .select(expression.as(`key${index}`))
      .orderBy(expression, direction);
  });
  if (cursor) {
    const values = decodeCursor(
      cursor,
      keys.map(([, sqlType]) => sqlType),
    );
    pageQuery = pageQuery.where(
      sql`(${sql.join(keyExpressions)})`,
      direction === 'desc' ? '<' : '>',
      sql`(${sql.join(values)})`,
    );
  }
  return buildPage(await pageQuery.execute(), {
    pageSize,
    presentRow,
    getCursorValues: row => keys.map((_key, index) => row[`key${index}`]),
  });
};

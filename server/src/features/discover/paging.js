/**
 * Keyset paging for the prepared searches. `sortKeys` maps each column of the
 * descending order to its SQL type.
 */
import { expressionBuilder, sql } from 'kysely';
import { decodeCursor } from '../../database/cursors.js';
import { buildPage } from '../../database/pagination.js';
import { selectCardColumns } from './cards.js';

export const SEARCH_PAGE_SIZE = 20;

// The first page starts after these, so that one statement serves every page.
const MAX_VALUES_BY_SQL_TYPE = {
  date: 'infinity',
  float8: 'infinity',
  timestamptz: 'infinity',
  uuid: 'ffffffff-ffff-ffff-ffff-ffffffffffff',
};

const eb = expressionBuilder();

export const orderDescending = (query, columns) =>
  columns.reduce((ordered, column) => ordered.orderBy(column, 'desc'), query);

const getListName = sortKeys => `cards_by_${Object.keys(sortKeys)}`;

/** Returns the prepared-query values that `isAfterCursor` reads. */
export const getCursorValues = (context, cursor, sortKeys) => {
  const values = cursor
    ? decodeCursor(context, getListName(sortKeys), cursor)
    : Object.values(sortKeys).map(sqlType => MAX_VALUES_BY_SQL_TYPE[sqlType]);
  return Object.fromEntries(
    Object.keys(sortKeys).map((column, index) => [column, values[index]]),
  );
};

export const isAfterCursor = (param, sortKeys) =>
  eb(
    eb.refTuple(...Object.keys(sortKeys)),
    '<',
    eb.tuple(
      ...Object.entries(sortKeys).map(([column, sqlType]) =>
        param(column, sqlType),
      ),
    ),
  );

/** Keeps one row more than a page, which shows whether another page follows. */
export const limitToPage = (query, sortKeys) =>
  orderDescending(query, Object.keys(sortKeys)).limit(
    sql.lit(SEARCH_PAGE_SIZE + 1),
  );

/** Joins the subquery `page`, which selects the sort keys, to its members' cards. */
export const selectPageCards = (db, { param, page, sortKeys }) => {
  const pageColumns = Object.keys(sortKeys).map(column => `page.${column}`);
  const query = db
    .selectFrom(page.as('page'))
    .innerJoin('members', 'members.id', 'page.memberId')
    .select(pageColumns);
  return selectCardColumns(
    orderDescending(query, pageColumns),
    param('centerCityId', 'integer'),
  );
};

export const buildCardPage = (context, rows, sortKeys, presentRow) =>
  buildPage(context, rows, {
    listName: getListName(sortKeys),
    pageSize: SEARCH_PAGE_SIZE,
    getCursorValues: row => Object.keys(sortKeys).map(column => row[column]),
    presentRow,
  });

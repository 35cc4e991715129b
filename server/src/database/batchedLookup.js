import DataLoader from 'dataloader';
import { sql } from 'kysely';
import { definePreparedQuery } from './preparedQuery.js';

const MAX_BATCH_SIZE = 200;

/**
 * Defines a lookup by UUID whose concurrent calls share one prepared query.
 * `buildQuery(db, id)` returns the query for one `id` expression. Nothing is
 * cached. Returns `(context, id) => Promise<row | undefined>`.
 */
export const defineBatchedLookup = (name, buildQuery) => {
  const fetchRows = definePreparedQuery(name, (db, param) =>
    db
      // The subquery hides the array's length, so that one plan serves all batches.
      .selectFrom(
        sql`unnest((select ${param('ids', 'uuid[]')}))`.as('lookupId'),
      )
      .crossJoinLateral(
        buildQuery(db, sql.ref('lookupId')).limit(sql.lit(1)).as('found'),
      )
      .select('lookupId')
      .selectAll('found'),
  );

  const createLoader = db =>
    new DataLoader(
      async ids => {
        const rows = await fetchRows({ db }, { ids });
        const rowsById = new Map(
          rows.map(({ lookupId, ...row }) => [lookupId, row]),
        );
        return ids.map(id => rowsById.get(id));
      },
      {
        cache: false,
        maxBatchSize: MAX_BATCH_SIZE,
        batchScheduleFn: setImmediate,
      },
    );

  const loadersByDatabase = new WeakMap();
  return ({ db }, id) => {
    if (!loadersByDatabase.has(db)) {
      loadersByDatabase.set(db, createLoader(db));
    }
    return loadersByDatabase.get(db).load(id);
  };
};

import DataLoader from 'dataloader';
import { sql } from 'kysely';
import { definePreparedQuery } from './preparedQuery.js';

const MAX_BATCH_SIZE = 200;

/**
 * Defines a lookup whose concurrent calls share one prepared query. A key holds
 * a UUID or null for each of `keyNames`. `buildQuery(db, key)` returns the query
 * for one key of expressions. Nothing is cached, so a caller may modify its row.
 * Returns `(context, key) => Promise<row | undefined>`.
 */
export const defineBatchedLookup = (name, keyNames, buildQuery) => {
  const fetchRows = definePreparedQuery(name, (db, param) => {
    // The subquery hides the array's length, so that one plan serves all batches.
    const arrays = keyNames.map(
      keyName => sql`(select ${param(keyName, 'uuid[]')})`,
    );
    const keys = sql`unnest(${sql.join(arrays)}) with ordinality`.as(
      sql`lookup (${sql.join(keyNames.map(sql.ref))}, lookup_number)`,
    );
    const key = Object.fromEntries(
      keyNames.map(keyName => [keyName, sql.ref(`lookup.${keyName}`)]),
    );
    return db
      .selectFrom(keys)
      .crossJoinLateral(buildQuery(db, key).limit(sql.lit(1)).as('found'))
      .selectAll('found')
      .select('lookupNumber');
  });

  const fetchBatch = async (db, keys) => {
    const values = Object.fromEntries(
      keyNames.map(keyName => [keyName, keys.map(key => key[keyName])]),
    );
    const results = keys.map(() => undefined);
    for (const row of await fetchRows({ db }, values)) {
      results[row.lookupNumber - 1] = row;
      delete row.lookupNumber;
    }
    return results;
  };

  const createLoader = db =>
    new DataLoader(keys => fetchBatch(db, keys), {
      cache: false,
      maxBatchSize: MAX_BATCH_SIZE,
      batchScheduleFn: setImmediate,
    });

  const loadersByDatabase = new WeakMap();
  return ({ db }, key) => {
    if (!loadersByDatabase.has(db)) {
      loadersByDatabase.set(db, createLoader(db));
    }
    return loadersByDatabase.get(db).load(key);
  };
};

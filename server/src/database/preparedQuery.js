import { sql } from 'kysely';

const statementNamesBySql = new Map();

class Placeholder {
  constructor(key) {
    this.key = key;
  }
}

const createPlaceholder = (key, type) =>
  sql`${new Placeholder(key)}::${sql.raw(type)}`;

export const findStatementName = sqlText => statementNamesBySql.get(sqlText);

/**
 * Defines a query that Kysely compiles once and PostgreSQL prepares once per
 * connection. `buildQuery(db, param)` returns the Kysely query, where
 * `param(key, sqlType)` stands for `values[key]`. Returns
 * `(context, values) => Promise<rows>`, which also works in a transaction.
 */
export const definePreparedQuery = (name, buildQuery) => {
  let compiledQuery;
  return async ({ db }, values) => {
    if (!compiledQuery) {
      compiledQuery = buildQuery(db, createPlaceholder).compile();
      statementNamesBySql.set(compiledQuery.sql, name);
    }
    const parameters = compiledQuery.parameters.map(parameter =>
      parameter instanceof Placeholder ? values[parameter.key] : parameter,
    );
    const { rows } = await db.executeQuery({ ...compiledQuery, parameters });
    return rows;
  };
};

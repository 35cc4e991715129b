/**
 * JSON Schema builders for `schema.response`. Fastify serializes only the
 * listed properties, and the OpenAPI document is generated from them.
 */
export const STRING = { type: 'string' };
export const INTEGER = { type: 'integer' };
export const NUMBER = { type: 'number' };
export const BOOLEAN = { type: 'boolean' };
export const INSTANT = { type: 'string', format: 'date-time' };

export const describeNullable = schema => ({ ...schema, nullable: true });
export const describeArray = items => ({ type: 'array', items });
export const describeObject = properties => ({ type: 'object', properties });
export const describePage = item =>
  describeObject({
    items: describeArray(item),
    nextCursor: describeNullable(STRING),
  });

/** The `schema.response` of a route that replies 204. */
export const NO_CONTENT = { 204: { type: 'null' } };

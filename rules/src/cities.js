import { defineObject, defineText } from './fields.js';

export const MAX_CITY_QUERY_LENGTH = 100;

export const cityQuerySchema = defineObject({
  q: defineText({ maxLength: MAX_CITY_QUERY_LENGTH }),
});

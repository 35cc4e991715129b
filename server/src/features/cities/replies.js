import { expressionBuilder, sql } from 'kysely';
import { jsonObjectFrom } from 'kysely/helpers/postgres';
import {
  describeNullable,
  describeObject,
  STRING,
} from '../../http/replySchemas.js';
import { getCountryName } from './countryNames.js';

export const cityReply = describeObject({
  id: STRING,
  name: STRING,
  region: describeNullable(STRING),
  country: STRING,
  timezone: STRING,
});

export const cityResultReply = describeObject({
  ...cityReply.properties,
  countryName: STRING,
});

export const presentCityResult = city => ({
  ...city,
  countryName: getCountryName(city.country),
});

/** The select list on `cities` that yields a `cityReply`. */
export const CITY_COLUMNS = [
  sql`cities.id::text`.as('id'),
  'cities.name',
  'cities.region',
  'cities.country',
  'cities.timezone',
];

/** An expression for the `cityReply` of the city whose id is in `idColumn`, or null. */
export const selectCity = idColumn =>
  jsonObjectFrom(
    expressionBuilder()
      .selectFrom('cities')
      .select(CITY_COLUMNS)
      .whereRef('cities.id', '=', idColumn),
  );

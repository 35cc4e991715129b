import { sql } from 'kysely';
import { definePreparedQuery } from '../../database/preparedQuery.js';
import { createFieldRefusal } from '../../Refusal.js';
import { listCountrySpellings } from './countryNames.js';
import { foldName } from './foldName.js';
import { CITY_COLUMNS } from './replies.js';

const RESULT_COUNT = 20;
const LARGEST_CITY_COUNT = 100;
// A city has many spellings, so more names are read than cities are returned.
const CANDIDATE_NAME_COUNT = 80;
// Prefixes up to this length have an index that is ordered by rank.
const INDEXED_PREFIX_LENGTH = 5;
const EXACT_MATCH_BONUS = 150;
// Shorter input is more often the start of a name than a whole one.
const MIN_EXACT_MATCH_LENGTH = 4;

const defineNameSearch = prefixLength =>
  definePreparedQuery(`city_search_${prefixLength}`, (db, param) => {
    const name = param('name', 'text');
    const selectTopNames = (condition, bonus) =>
      db
        .selectFrom('cityNames')
        .select(['cityId', sql`rank + ${sql.lit(bonus)}`.as('score')])
        .where(condition)
        .orderBy('rank', 'desc')
        .limit(sql.lit(CANDIDATE_NAME_COUNT));
    const prefixMatches = selectTopNames(
      prefixLength > INDEXED_PREFIX_LENGTH
        ? sql`name >= ${name} and name < ${name} || '~'`
        : sql`left(name, ${sql.lit(prefixLength)}) = ${name}`,
      0,
    );
    const exactMatches = selectTopNames(
      sql`name = ${name}`,
      prefixLength >= MIN_EXACT_MATCH_LENGTH
        ? EXACT_MATCH_BONUS
        : EXACT_MATCH_BONUS / 2,
    );
    return db
      .selectFrom(
        db
          .selectFrom(
            sql`(${prefixMatches} union all ${exactMatches})`.as('matches'),
          )
          .select(['cityId', sql`max(score)`.as('score')])
          .groupBy('cityId')
          .orderBy('score', 'desc')
          .limit(param('limit', 'integer'))
          .as('ranked'),
      )
      .innerJoin('cities', 'cities.id', 'ranked.cityId')
      .select(CITY_COLUMNS)
      .orderBy('ranked.score', 'desc')
      .orderBy('cities.population', 'desc');
  });

const nameSearches = Array.from(
  { length: INDEXED_PREFIX_LENGTH + 1 },
  (_item, index) => defineNameSearch(index + 1),
);

const fetchLargestCities = definePreparedQuery('largest_cities', db =>
  db
    .selectFrom('cities')
    .select(CITY_COLUMNS)
    .where('timezone', 'like', sql.lit('Europe/%'))
    .orderBy('population', 'desc')
    .limit(sql.lit(LARGEST_CITY_COUNT)),
);

const searchByName = async (context, text, limit) => {
  const name = foldName(text);
  return name
    ? nameSearches[Math.min(name.length, nameSearches.length) - 1](context, {
        name,
        limit,
      })
    : [];
};

const isInArea = (city, area) =>
  [city.region ?? '', ...listCountrySpellings(city.country)].some(name =>
    foldName(name).startsWith(foldName(area)),
  );

/**
 * Finds cities by the start of any of their names. A region or country may
 * follow, as in "Baden, Austria". An empty `query` gives Europe's largest.
 */
export const searchCities = async (context, query) => {
  if (!query) {
    return fetchLargestCities(context);
  }
  const cities = await searchByName(context, query, RESULT_COUNT);
  const [, name, area] =
    query.match(/^([^,]+),([^,]+)/) ?? query.match(/^(.+) (\S+)$/) ?? [];
  if (cities.length > 0 || !area) {
    return cities;
  }
  const candidates = await searchByName(context, name, CANDIDATE_NAME_COUNT);
  return candidates.filter(city => isInArea(city, area)).slice(0, RESULT_COUNT);
};

const fetchCityRows = definePreparedQuery('city', (db, param) =>
  db
    .selectFrom('cities')
    .select([...CITY_COLUMNS, 'lat', 'lon'])
    .where('cities.id', '=', param('cityId', 'integer')),
);

/** Returns the city with `lat` and `lon`, or throws `invalid` for `field`. */
export const getCity = async (context, cityId, field = 'cityId') => {
  const [city] = await fetchCityRows(context, { cityId });
  if (!city) {
    throw createFieldRefusal(field, 'Choose a city from the list.');
  }
  return city;
};

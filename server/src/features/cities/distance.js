import { expressionBuilder, sql } from 'kysely';

const EARTH_RADIUS_KM = 6371;
const KM_PER_LATITUDE_DEGREE = (Math.PI * EARTH_RADIUS_KM) / 180;

/** The haversine distance between two aliases of the `cities` table. */
export const computeDistanceKm = (fromAlias, toAlias) => {
  const [fromLat, fromLon, toLat, toLon] = [
    `${fromAlias}.lat`,
    `${fromAlias}.lon`,
    `${toAlias}.lat`,
    `${toAlias}.lon`,
  ].map(column => sql`radians(${sql.ref(column)})`);
  return sql`(${sql.lit(2 * EARTH_RADIUS_KM)} * asin(sqrt(least(1,
    sin((${toLat} - ${fromLat}) / 2) ^ 2 + cos(${fromLat}) * cos(${toLat}) * sin((${toLon} - ${fromLon}) / 2) ^ 2
  ))))`;
};

/**
 * Subquery of `{ id, distanceKm }` for the cities within `radiusKm` (inclusive)
 * of the city `centerCityId`. Both take values or expressions. `cityTable` may
 * name a subset of the cities that has `id`, `lat` and `lon`.
 */
export const selectCitiesInRange = (
  centerCityId,
  radiusKm,
  cityTable = 'cities',
) => {
  const distanceKm = computeDistanceKm('center', 'nearby');
  // The bounding box is 1% too large, so that only `distanceKm` decides.
  const latSpan = sql`(${radiusKm}::float8 * ${sql.lit(1.01 / KM_PER_LATITUDE_DEGREE)})`;
  const lonSpan = sql`(${latSpan} / cosd(least(abs(lat) + ${latSpan}, 89.9)))`;
  const eb = expressionBuilder();
  return eb
    .selectFrom(
      eb
        .selectFrom('cities')
        .select(['lat', 'lon', latSpan.as('latSpan'), lonSpan.as('lonSpan')])
        .where('cities.id', '=', centerCityId)
        // The limit makes PostgreSQL compute the spans once.
        .limit(sql.lit(1))
        .as('center'),
    )
    .innerJoin(`${cityTable} as nearby`, join =>
      join
        .on(
          sql`nearby.lat between center.lat - center.lat_span and center.lat + center.lat_span`,
        )
        // A box that crosses the antimeridian spans all longitudes.
        .on(
          sql`nearby.lon >= case when abs(center.lon) + center.lon_span > 180 then -180 else center.lon - center.lon_span end`,
        )
        .on(
          sql`nearby.lon <= case when abs(center.lon) + center.lon_span > 180 then 180 else center.lon + center.lon_span end`,
        ),
    )
    .select(['nearby.id', distanceKm.as('distanceKm')])
    .where(distanceKm, '<=', sql`${radiusKm}::float8`);
};

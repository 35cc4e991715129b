import { MAX_RADIUS_KM } from '@amikina/rules/perks';
import { MAX_COUNTED_MEMBERS, RADIUS_STEP_KM } from '@amikina/rules/discover';
import { sql } from 'kysely';
import { definePreparedQuery } from '../../database/preparedQuery.js';
import { selectCitiesInRange } from '../cities/distance.js';
import { selectCity } from '../cities/replies.js';
import { getSearchValues, withExcludedMembers } from './search.js';
import { selectCityCandidates } from './stack.js';

const MAX_CITY_COUNT = 3;

// The width of each ring beyond the radius. The last one covers the whole Earth.
const RING_WIDTHS_KM = [25, 150, 600, 21_000];

const fetchNearestCities = definePreparedQuery(
  'nearest_cities',
  (db, param) => {
    const citiesByDistance = db
      .selectFrom(
        selectCitiesInRange(
          param('centerCityId', 'integer'),
          param('outerKm', 'integer'),
          'memberCities',
        ).as('ring'),
      )
      .selectAll()
      .where('distanceKm', '>', param('innerKm', 'integer'))
      .orderBy('distanceKm');
    const candidateCount = db
      .selectFrom(
        selectCityCandidates(param, 'city.id')
          .limit(sql.lit(MAX_COUNTED_MEMBERS))
          .as('candidate'),
      )
      .select(db.fn.countAll().as('memberCount'));
    return withExcludedMembers(db, param)
      .selectFrom(citiesByDistance.as('city'))
      .crossJoinLateral(candidateCount.as('candidateCount'))
      .select([selectCity('city.id').as('city'), 'distanceKm', 'memberCount'])
      .where('memberCount', '>', sql.lit(0))
      .orderBy('distanceKm')
      .limit(sql.lit(MAX_CITY_COUNT));
  },
);

const listCitiesBeyondRadius = async (context, values) => {
  const cities = [];
  let innerKm = values.radiusKm;
  for (const widthKm of RING_WIDTHS_KM) {
    const outerKm = innerKm + widthKm;
    cities.push(
      ...(await fetchNearestCities(context, { ...values, innerKm, outerKm })),
    );
    if (cities.length >= MAX_CITY_COUNT) {
      break;
    }
    innerKm = outerKm;
  }
  return cities.slice(0, MAX_CITY_COUNT);
};

const hasUnfilteredCandidates = async (context, viewer, { mumsOnly }) => {
  if (!mumsOnly && viewer.minAge === null && viewer.maxAge === null) {
    return false;
  }
  const unfilteredViewer = { ...viewer, minAge: null, maxAge: null };
  const cities = await fetchNearestCities(context, {
    ...getSearchValues(context, unfilteredViewer, { mumsOnly: false }),
    // The inner bound is exclusive, and the centre's own distance is 0.
    innerKm: -1,
    outerKm: viewer.radiusKm,
  });
  return cities.length > 0;
};

const findWiderRadiusKm = nearestCity =>
  nearestCity && nearestCity.distanceKm <= MAX_RADIUS_KM
    ? Math.ceil(nearestCity.distanceKm / RADIUS_STEP_KM) * RADIUS_STEP_KM
    : null;

/**
 * Returns what would refill an empty stack: the nearest cities beyond the
 * radius that have candidates, the smallest radius that reaches one, and
 * whether turning off her age range and Mums filter would find any.
 */
export const findAlternatives = async (context, viewer, filters) => {
  const cities = await listCitiesBeyondRadius(
    context,
    getSearchValues(context, viewer, filters),
  );
  return {
    cities: cities.map(row => ({
      ...row,
      distanceKm: Math.round(row.distanceKm),
    })),
    widerRadiusKm: findWiderRadiusKm(cities[0]),
    hasMembersWithoutFilters: await hasUnfilteredCandidates(
      context,
      viewer,
      filters,
    ),
  };
};

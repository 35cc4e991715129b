/** Returns everything that decides which members she is shown. It keys the caches. */
export const describeSearch = (me, mumsOnly) => ({
  cityId: me.travelCityId ?? me.cityId,
  radiusKm: me.radiusKm,
  minAge: me.minAge,
  maxAge: me.maxAge,
  interests: me.interests,
  mumsOnly: mumsOnly && me.isMum,
});

export const hasAgeRange = ({ minAge, maxAge }) =>
  minAge !== null || maxAge !== null;

/** Returns the `travelCityId` that centres her search on `city`. */
export const toTravelCityId = (me, city) =>
  city.id === me.cityId ? null : city.id;

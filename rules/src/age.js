export const MIN_AGE = 18;
export const MAX_AGE = 120;

/** Returns the UTC calendar date of `instant` as YYYY-MM-DD. */
export const toUtcDate = instant => instant.toISOString().slice(0, 10);

/** Tells whether `text` is a YYYY-MM-DD date that exists. */
export const isCalendarDate = text => {
  const midnight = new Date(`${text}T00:00:00Z`);
  return (
    /^[1-9]\d{3}-\d\d-\d\d$/.test(text) &&
    !Number.isNaN(midnight.getTime()) &&
    toUtcDate(midnight) === text
  );
};

/**
 * Returns the completed years from `birthDate` (YYYY-MM-DD) to the UTC date of
 * `now`. In common years a 29 February birthday counts from 1 March.
 */
export const calculateAge = (birthDate, now) => {
  const today = toUtcDate(now);
  const yearCount = Number(today.slice(0, 4)) - Number(birthDate.slice(0, 4));
  return today.slice(5) < birthDate.slice(5) ? yearCount - 1 : yearCount;
};

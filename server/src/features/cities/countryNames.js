const ENGLISH_NAMES = new Intl.DisplayNames('en', { type: 'region' });
const GERMAN_NAMES = new Intl.DisplayNames('de', { type: 'region' });

/** The English name for an ISO 3166 `code`. Hermes has no Intl.DisplayNames. */
export const getCountryName = code => ENGLISH_NAMES.of(code);

/** The spellings of a country that a city search accepts. */
export const listCountrySpellings = code => [
  code,
  getCountryName(code),
  GERMAN_NAMES.of(code),
];

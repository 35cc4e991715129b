const OUTDOORS = 'Outdoors';
const SPORT = 'Sport and movement';
const FOOD = 'Food and drink';
const CULTURE = 'Culture';
const MAKING = 'Making things';
const GOING_OUT = 'Going out and games';
const LIFE = 'Life and learning';

export const INTEREST_GROUPS = [
  OUTDOORS,
  SPORT,
  FOOD,
  CULTURE,
  MAKING,
  GOING_OUT,
  LIFE,
];

// Rows are [key, label, Ionicons name, group]. A row's index is its bit in the
// stored 64-bit interest mask, so rows may only be appended.
const CATALOGUE_ROWS = [
  ['hiking', 'Hiking', 'trail-sign', OUTDOORS],
  ['walking', 'Walks', 'footsteps', OUTDOORS],
  ['cycling', 'Cycling', 'bicycle', OUTDOORS],
  ['camping', 'Camping', 'moon', OUTDOORS],
  ['gardening', 'Gardening', 'flower', OUTDOORS],
  ['nature', 'Nature', 'leaf', OUTDOORS],
  ['skiing', 'Skiing', 'snow', OUTDOORS],
  ['sailing', 'Sailing', 'boat', OUTDOORS],
  ['travel', 'Travel', 'airplane', OUTDOORS],
  ['yoga', 'Yoga', 'body', SPORT],
  ['pilates', 'Pilates', 'accessibility', SPORT],
  ['running', 'Running', 'walk', SPORT],
  ['fitness', 'Fitness', 'barbell', SPORT],
  ['swimming', 'Swimming', 'water', SPORT],
  ['climbing', 'Climbing', 'trending-up', SPORT],
  ['dancing', 'Dancing', 'musical-note', SPORT],
  ['tennis', 'Tennis', 'tennisball', SPORT],
  ['football', 'Football', 'football', SPORT],
  ['volleyball', 'Volleyball', 'basketball', SPORT],
  ['coffee', 'Coffee', 'cafe', FOOD],
  ['brunch', 'Brunch', 'egg', FOOD],
  ['cooking', 'Cooking', 'restaurant', FOOD],
  ['baking', 'Baking', 'pie-chart', FOOD],
  ['wine', 'Wine', 'wine', FOOD],
  ['restaurants', 'Eating out', 'pizza', FOOD],
  ['vegan', 'Vegan food', 'nutrition', FOOD],
  ['picnics', 'Picnics', 'basket', FOOD],
  ['books', 'Books', 'book', CULTURE],
  ['cinema', 'Cinema', 'film', CULTURE],
  ['theatre', 'Theatre', 'ticket', CULTURE],
  ['museums', 'Museums', 'business', CULTURE],
  ['art', 'Art', 'image', CULTURE],
  ['concerts', 'Concerts', 'musical-notes', CULTURE],
  ['history', 'History', 'hourglass', CULTURE],
  ['podcasts', 'Podcasts', 'headset', CULTURE],
  ['series', 'TV series', 'tv', CULTURE],
  ['photography', 'Photography', 'camera', MAKING],
  ['painting', 'Painting', 'color-palette', MAKING],
  ['writing', 'Writing', 'pencil', MAKING],
  ['pottery', 'Pottery', 'color-fill', MAKING],
  ['knitting', 'Knitting', 'infinite', MAKING],
  ['crafts', 'Crafts', 'cut', MAKING],
  ['singing', 'Singing', 'mic', MAKING],
  ['music', 'Making music', 'radio', MAKING],
  ['festivals', 'Festivals', 'sparkles', GOING_OUT],
  ['parties', 'Parties', 'balloon', GOING_OUT],
  ['comedy', 'Comedy', 'happy', GOING_OUT],
  ['boardgames', 'Board games', 'dice', GOING_OUT],
  ['gaming', 'Video games', 'game-controller', GOING_OUT],
  ['quizzes', 'Pub quizzes', 'help-circle', GOING_OUT],
  ['markets', 'Flea markets', 'storefront', GOING_OUT],
  ['fashion', 'Fashion', 'shirt', GOING_OUT],
  ['languages', 'Languages', 'language', LIFE],
  ['volunteering', 'Volunteering', 'people', LIFE],
  ['meditation', 'Meditation', 'sunny', LIFE],
  ['sustainability', 'Sustainability', 'earth', LIFE],
  ['dogs', 'Dogs', 'paw', LIFE],
  ['science', 'Science', 'flask', LIFE],
  ['technology', 'Technology', 'laptop', LIFE],
  ['business', 'Business', 'briefcase', LIFE],
];

export const INTEREST_CATALOGUE = CATALOGUE_ROWS.map(
  ([key, label, icon, group]) => ({ key, label, icon, group }),
);
export const INTEREST_KEYS = INTEREST_CATALOGUE.map(interest => interest.key);

/** Returns the catalogue entry, or undefined for a key from a newer release. */
export const findInterest = key =>
  INTEREST_CATALOGUE.find(interest => interest.key === key);

/** Encodes `keys` as a PostgreSQL bit(64) literal. */
export const toInterestMask = keys =>
  INTEREST_KEYS.map(key => (keys.includes(key) ? '1' : '0'))
    .join('')
    .padEnd(64, '0');

import { meetingPlaceField } from '@amikina/rules/meetings';

const MAX_SHARED_KINDS = 4;

const definePlaceKind = (label, icon, interests) => ({
  label,
  icon,
  interests: interests.split(' '),
});

const CAFE = definePlaceKind(
  'Café',
  'cafe',
  'coffee brunch baking languages travel writing',
);
const PARK = definePlaceKind(
  'Park',
  'leaf',
  'walking hiking running cycling nature picnics dogs',
);
const MUSEUM = definePlaceKind(
  'Museum',
  'business',
  'museums history science technology',
);

const PLACE_KINDS = [
  CAFE,
  PARK,
  MUSEUM,
  definePlaceKind('Climbing hall', 'trending-up', 'climbing'),
  definePlaceKind('Yoga studio', 'body', 'yoga pilates meditation'),
  definePlaceKind(
    'Sports centre',
    'barbell',
    'fitness tennis football volleyball',
  ),
  definePlaceKind('Swimming pool', 'water', 'swimming'),
  definePlaceKind('Dance class', 'musical-note', 'dancing'),
  definePlaceKind('Botanical garden', 'flower', 'gardening photography'),
  definePlaceKind('Restaurant', 'restaurant', 'restaurants vegan wine'),
  definePlaceKind(
    'Market',
    'storefront',
    'markets cooking fashion sustainability',
  ),
  definePlaceKind('Bookshop', 'book', 'books'),
  definePlaceKind('Gallery', 'image', 'art painting'),
  definePlaceKind('Cinema', 'film', 'cinema series'),
  definePlaceKind('Theatre', 'ticket', 'theatre comedy'),
  definePlaceKind(
    'Music venue',
    'musical-notes',
    'concerts festivals music singing',
  ),
  definePlaceKind('Craft workshop', 'cut', 'crafts pottery knitting'),
  definePlaceKind('Games café', 'dice', 'boardgames gaming'),
  definePlaceKind('Pub', 'beer', 'quizzes parties'),
];

/** Kinds of public place: those that fit `sharedInterests`, then general ones. */
export const listPlaceKinds = sharedInterests => {
  const sharedKinds = PLACE_KINDS.filter(kind =>
    kind.interests.some(interest => sharedInterests.includes(interest)),
  ).slice(0, MAX_SHARED_KINDS);
  return [...new Set([...sharedKinds, CAFE, PARK, MUSEUM])];
};

const foldText = text => text.toLowerCase().replace(/é/g, 'e');

/**
 * Gives "Luitpold (café)". The kind is left out when `name` already states it,
 * or when it would exceed the length limit.
 */
export const composePlace = (name, kindLabel) => {
  if (!kindLabel || foldText(name).includes(foldText(kindLabel))) {
    return name;
  }
  const place = `${name} (${kindLabel.toLowerCase()})`;
  return meetingPlaceField.isValidSync(place) ? place : name;
};

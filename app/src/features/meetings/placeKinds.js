import { meetingPlaceField } from '@amikina/rules/meetings';

const MAX_SHARED_KINDS = 4;

// Rows are [label, Ionicons name, space-separated interest keys].
const PLACE_KINDS = [
  ['Café', 'cafe', 'coffee brunch baking languages travel writing'],
  ['Park', 'leaf', 'walking hiking running cycling nature picnics dogs'],
  ['Museum', 'business', 'museums history science technology'],
  ['Climbing hall', 'trending-up', 'climbing'],
  ['Yoga studio', 'body', 'yoga pilates meditation'],
  ['Sports centre', 'barbell', 'fitness tennis football volleyball'],
  ['Swimming pool', 'water', 'swimming'],
  ['Dance class', 'musical-note', 'dancing'],
  ['Botanical garden', 'flower', 'gardening photography'],
  ['Restaurant', 'restaurant', 'restaurants vegan wine'],
  ['Market', 'storefront', 'markets cooking fashion sustainability'],
  ['Bookshop', 'book', 'books'],
  ['Gallery', 'image', 'art painting'],
  ['Cinema', 'film', 'cinema series'],
  ['Theatre', 'ticket', 'theatre comedy'],
  ['Music venue', 'musical-notes', 'concerts festivals music singing'],
  ['Craft workshop', 'cut', 'crafts pottery knitting'],
  ['Games café', 'dice', 'boardgames gaming'],
  ['Pub', 'beer', 'quizzes parties'],
].map(([label, icon, keys]) => ({ label, icon, interests: keys.split(' ') }));

const GENERAL_KINDS = PLACE_KINDS.filter(kind =>
  ['Café', 'Park', 'Museum'].includes(kind.label),
);

/** Kinds of public place: those that fit `sharedInterests`, then general ones. */
export const listPlaceKinds = sharedInterests => {
  const sharedKinds = PLACE_KINDS.filter(kind =>
    kind.interests.some(interest => sharedInterests.includes(interest)),
  ).slice(0, MAX_SHARED_KINDS);
  return [...new Set([...sharedKinds, ...GENERAL_KINDS])];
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

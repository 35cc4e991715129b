import { INTEREST_KEYS } from '@amikina/rules/interests';
import { createRandom } from '../createRandom.js';
import {
  CLOSING_LINES,
  FIRST_NAMES,
  MUM_LINES,
  OCCUPATIONS,
  SITUATIONS,
  STUDENT_OCCUPATIONS,
} from './bioLines.js';
import { INTEREST_LINES } from './interestLines.js';

/** The first town of each area is its centre; the last two lie beyond 25 km. */
export const AREAS = {
  munich: {
    country: 'DE',
    towns: [
      'Munich',
      'Dachau',
      'Germering',
      'Unterhaching',
      'Ismaning',
      'Starnberg',
      'Ottobrunn',
      'Freising',
      'Augsburg',
    ],
  },
  vienna: {
    country: 'AT',
    towns: [
      'Vienna',
      'Klosterneuburg',
      'Mödling',
      'Schwechat',
      'Korneuburg',
      'Wiener Neustadt',
      'Eisenstadt',
    ],
  },
  berlin: {
    country: 'DE',
    towns: [
      'Berlin',
      'Teltow',
      'Falkensee',
      'Hennigsdorf',
      'Potsdam',
      'Oranienburg',
    ],
  },
};

const AREA_CYCLE = ['munich', 'vienna', 'munich', 'berlin', 'munich'];

// Interests that tend to go together.
const INTEREST_CLUSTERS = [
  ['hiking', 'nature', 'camping', 'skiing', 'climbing', 'cycling', 'travel'],
  ['yoga', 'pilates', 'meditation', 'walking', 'vegan', 'coffee', 'swimming'],
  [
    'running',
    'fitness',
    'tennis',
    'volleyball',
    'football',
    'hiking',
    'brunch',
  ],
  ['cooking', 'baking', 'wine', 'restaurants', 'coffee', 'travel', 'picnics'],
  ['books', 'cinema', 'theatre', 'museums', 'history', 'writing', 'coffee'],
  ['art', 'photography', 'painting', 'pottery', 'markets', 'museums', 'travel'],
  [
    'concerts',
    'festivals',
    'dancing',
    'parties',
    'singing',
    'comedy',
    'brunch',
  ],
  [
    'boardgames',
    'quizzes',
    'series',
    'podcasts',
    'books',
    'cooking',
    'science',
  ],
  ['gardening', 'dogs', 'walking', 'knitting', 'volunteering', 'books', 'yoga'],
];

const AGE_RANGES = [
  [20, 27],
  [26, 33],
  [28, 36],
  [30, 40],
  [34, 46],
  [44, 64],
];
const MAX_STUDENT_AGE = 24;

function composeBio({ age, isMum, interests }, random) {
  const occupations =
    age <= MAX_STUDENT_AGE ? STUDENT_OCCUPATIONS : OCCUPATIONS;
  const hasIntroduction = random.pickBoolean(0.75);
  return [
    hasIntroduction &&
      `${random.pickOne(occupations)}, ${random.pickOne(SITUATIONS)}.`,
    isMum && random.pickOne(MUM_LINES),
    ...interests
      .slice(0, random.pickInteger(1, 2) + (hasIntroduction ? 0 : 1))
      .map(key => random.pickOne(INTEREST_LINES[key])),
    random.pickBoolean(0.55) && random.pickOne(CLOSING_LINES),
  ]
    .filter(Boolean)
    .join(' ');
}

function generateProfile(firstName, index) {
  const random = createRandom(firstName);
  const area = AREA_CYCLE[index % AREA_CYCLE.length];
  const [centre, ...nearbyTowns] = AREAS[area].towns;
  const age = random.pickInteger(...random.pickOne(AGE_RANGES));
  const isMum = age >= 28 && age <= 46 && random.pickBoolean(0.45);
  const interests = [
    ...new Set([
      ...random.pickSeveral(
        random.pickOne(INTEREST_CLUSTERS),
        random.pickInteger(3, 5),
      ),
      ...random.pickSeveral(INTEREST_KEYS, random.pickInteger(1, 3)),
    ]),
  ];

  return {
    firstName,
    email: `${firstName
      .normalize('NFD')
      .replace(/[^a-z-]/gi, '')
      .toLowerCase()}@example.com`,
    area,
    town: random.pickBoolean(0.65) ? centre : random.pickOne(nearbyTowns),
    age,
    isMum,
    interests,
    bio: composeBio({ age, isMum, interests }, random),
  };
}

/** Returns the same 200 invented profiles on every call. */
export const generateProfiles = () =>
  createRandom('names')
    .pickSeveral(FIRST_NAMES, FIRST_NAMES.length)
    .map(generateProfile);

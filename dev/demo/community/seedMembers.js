import { toUtcDate } from '@amikina/rules/age';
import { DAY_MS, MINUTE_MS } from '@amikina/rules/durations';
import { STATUS_ACTIVE, STATUS_PENDING } from '@amikina/rules/profile';
import { searchCities } from '../../../server/src/features/cities/actions.js';
import {
  createProfile,
  updateMember,
} from '../../../server/src/features/members/actions.js';
import { createRandom } from '../createRandom.js';
import { storeDemoPhotos } from '../pictures/demoPhotos.js';
import { PORTRAIT_SIZE, SCENE_NAMES } from '../pictures/drawPicture.js';
import { AREAS } from './generateProfiles.js';

const SCENE_BY_INTEREST = {
  hiking: 'mountains',
  skiing: 'mountains',
  climbing: 'mountains',
  swimming: 'lake',
  sailing: 'lake',
  coffee: 'cafe',
  brunch: 'cafe',
  books: 'books',
  travel: 'city',
  walking: 'park',
  yoga: 'park',
  concerts: 'concert',
  festivals: 'concert',
  museums: 'gallery',
  art: 'gallery',
};
const PHOTO_COUNTS = [1, 2, 2, 3, 3, 3, 4];
const SCENERY_PHOTO_INDEX = 2;

/** Returns the id of every town in AREAS, keyed by its name. */
export async function findTownIds(context) {
  const townIds = {};
  for (const { country, towns } of Object.values(AREAS)) {
    for (const town of towns) {
      const cities = await searchCities(context, town);
      townIds[town] = cities.find(city => city.country === country).id;
    }
  }
  return townIds;
}

function storePortraits(context, ownerId, profile, random) {
  const {
    firstName,
    age,
    interests,
    photoCount = random.pickOne(PHOTO_COUNTS),
  } = profile;
  const scenes = new Set([
    ...interests.map(key => SCENE_BY_INTEREST[key]).filter(Boolean),
    ...random.pickSeveral(SCENE_NAMES, photoCount),
  ]);
  const pictures = [...scenes].slice(0, photoCount).map((scene, index) => {
    const isScenery = profile.hasOnlyScenery || index === SCENERY_PHOTO_INDEX;
    return {
      ...PORTRAIT_SIZE,
      seed: `${firstName}:${index}`,
      scene,
      person: isScenery ? undefined : { seed: firstName, age },
    };
  });
  return storeDemoPhotos(context, ownerId, pictures);
}

/** Creates the account, photos and profile that `profile` describes. */
export async function seedMember(context, profile) {
  const {
    firstName,
    email,
    cityId,
    age,
    isMum = false,
    status = STATUS_ACTIVE,
  } = profile;
  const random = createRandom(email);
  const now = context.clock.now();
  const isPending = status === STATUS_PENDING;
  const createdAt = new Date(
    now - random.pickInteger(20, isPending ? 900 : 250_000) * MINUTE_MS,
  );
  const birthDate = toUtcDate(
    new Date(now - (age * 365.25 + random.pickInteger(10, 300)) * DAY_MS),
  );

  const { id } = await context.db
    .insertInto('accounts')
    .values({ email, createdAt })
    .returning('id')
    .executeTakeFirstOrThrow();
  const photoIds = await storePortraits(context, id, profile, random);
  await createProfile(context, id, { ...profile, isMum, birthDate, photoIds });
  await updateMember(context, id, {
    status,
    createdAt,
    verifiedAt: isPending ? null : createdAt,
  });
  return {
    id,
    firstName,
    email,
    cityId,
    isMum,
    area: profile.area,
    interests: profile.interests,
  };
}

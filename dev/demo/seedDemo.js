import { runInTransaction } from '../../server/src/database/transaction.js';
import { seedChat } from './chat.js';
import { generateProfiles } from './community/generateProfiles.js';
import { findTownIds, seedMember } from './community/seedMembers.js';
import { seedDiscover } from './discover.js';
import { seedEvents } from './events.js';
import { seedMeetings } from './meetings.js';
import { seedModeration } from './moderation.js';
import { seedMums } from './mums.js';
import { PERSONAS } from './personas.js';
import { storeDemoPhotos } from './pictures/demoPhotos.js';
import { LANDSCAPE_SIZE } from './pictures/drawPicture.js';
import { seedPurchases } from './purchases.js';

const FEATURE_SEEDERS = [
  seedPurchases,
  seedDiscover,
  seedChat,
  seedMeetings,
  seedEvents,
  seedMums,
  seedModeration,
];

// Bounds the wait for a pooled connection, which has a timeout.
const MEMBER_BATCH_SIZE = 20;

async function seedCommunity(context) {
  const townIds = await findTownIds(context);
  const personas = {};
  for (const [key, persona] of Object.entries(PERSONAS)) {
    personas[key] = await seedMember(context, {
      ...persona,
      area: 'munich',
      cityId: townIds.Munich,
      photoCount: 4,
    });
  }
  const members = [];
  const profiles = generateProfiles();
  while (profiles.length > 0) {
    const batch = profiles
      .splice(0, MEMBER_BATCH_SIZE)
      .map(profile =>
        seedMember(context, { ...profile, cityId: townIds[profile.town] }),
      );
    members.push(...(await Promise.all(batch)));
  }

  const availableMembers = new Set(members);
  let scenePhotoCount = 0;

  return {
    personas,
    members,
    cityIds: {
      munich: townIds.Munich,
      vienna: townIds.Vienna,
      berlin: townIds.Berlin,
    },

    /** Returns `count` members that no earlier call returned. */
    takeMembers(count, { area = 'munich', isMum } = {}) {
      const taken = [...availableMembers]
        .filter(
          member =>
            member.area === area &&
            (isMum === undefined || member.isMum === isMum),
        )
        .slice(0, count);
      if (taken.length < count) {
        throw new Error(
          `takeMembers: ${count} requested in ${area}, ${taken.length} available`,
        );
      }
      taken.forEach(member => availableMembers.delete(member));
      return taken;
    },

    /** Resolves to the id of an unattached upload. */
    async createScenePhoto(ownerId, scene) {
      const [photoId] = await storeDemoPhotos(context, ownerId, [
        { ...LANDSCAPE_SIZE, scene, seed: scenePhotoCount++ },
      ]);
      return photoId;
    },
  };
}

/** Seeds a database that has no members, in one transaction, and returns the community. */
export const seedDemo = context =>
  runInTransaction(context, async transaction => {
    if (
      await transaction.db
        .selectFrom('members')
        .select('id')
        .limit(1)
        .executeTakeFirst()
    ) {
      return undefined;
    }
    const demo = await seedCommunity(transaction);
    for (const seedFeature of FEATURE_SEEDERS) {
      await seedFeature(transaction, demo);
    }
    return demo;
  });

/** Factories take a server `context`, so that browser tests can use them too. */
import { randomUUID } from 'node:crypto';
import { STATUS_ACTIVE, STATUS_PENDING } from '@amikina/rules/profile';
import sharp from 'sharp';
import { ACCESS_ACCOUNT, loadViewer } from '../../src/access/viewer.js';
import {
  createProfile,
  updateMember,
} from '../../src/features/members/actions.js';
import { storePhoto } from '../../src/features/photos/actions.js';
import { startSession } from '../../src/features/sign-in/sessions.js';

export const CITY_IDS = {
  munich: '2867714',
  vienna: '2761369',
  berlin: '2950159',
  cologne: '2886242',
  losAngeles: '5368361',
};

export const createImage = ({
  width = 60,
  height = 80,
  background = '#d98fa3',
  channels = 3,
} = {}) => sharp({ create: { width, height, channels, background } });

/** Stores an unattached photo for `owner` and returns `{ id, width, height }`. */
export const createPhoto = async (context, owner) =>
  storePhoto(context, owner.id, await createImage().jpeg().toBuffer());

/** A signed-in account with no profile: `{ id, email, sessionId, accessToken, refreshToken }`. */
export const createAccount = async (
  context,
  { email = `${randomUUID()}@example.com`, phone } = {},
) => {
  const account = await context.db
    .insertInto('accounts')
    .values({
      ...(phone ? { phone } : { email }),
      createdAt: context.clock.now(),
    })
    .returning(['id', 'email', 'phone'])
    .executeTakeFirstOrThrow();
  return { ...account, ...(await startSession(context, account.id)) };
};

export const grantProduct = (context, member, product) =>
  context.db
    .insertInto('entitlements')
    .values({
      memberId: member.id,
      product,
      platform: 'ios',
      storeTransactionId: randomUUID(),
      purchasedAt: context.clock.now(),
    })
    .execute();

/**
 * A signed-in, verified member in Munich. Options beyond those named here are
 * written to the columns of `members`. `photoCount: 0` is the fastest.
 */
export const createMember = async (context, options = {}) => {
  const {
    email,
    phone,
    firstName = 'Lena',
    birthDate = '1994-06-15',
    cityId = CITY_IDS.munich,
    interests = ['hiking', 'coffee'],
    isMum = false,
    bio = '',
    photoCount = 1,
    products = [],
    status = STATUS_ACTIVE,
    ...columns
  } = options;
  const account = await createAccount(context, { email, phone });
  const photos = await Promise.all(
    Array.from({ length: photoCount }, () => createPhoto(context, account)),
  );
  const profile = {
    firstName,
    birthDate,
    cityId,
    interests,
    isMum,
    bio,
    photoIds: photos.map(photo => photo.id),
  };
  await createProfile(context, account.id, profile);
  await updateMember(context, account.id, {
    status,
    verifiedAt: status === STATUS_PENDING ? null : context.clock.now(),
    ...columns,
  });
  for (const product of products) {
    await grantProduct(context, account, product);
  }
  return { ...account, ...profile };
};

/** The `viewer` argument for calling an action as `member`. */
export const getViewer = (context, member) =>
  loadViewer(
    context,
    { memberId: member.id, sessionId: member.sessionId },
    ACCESS_ACCOUNT,
  );

/** A valid body for POST /me, with a new photo of `account`. */
export const buildProfileBody = async (context, account) => ({
  firstName: 'Mia',
  birthDate: '1997-03-15',
  cityId: CITY_IDS.munich,
  interests: ['yoga'],
  isMum: false,
  bio: 'New in town.',
  photoIds: [(await createPhoto(context, account)).id],
  confirmsWoman: true,
  acceptsRules: true,
});

import { randomUUID } from 'node:crypto';
import { buildEventInput } from '../support/eventFactories.js';
import { buildProfileBody, createImage } from '../support/memberFactories.js';
import { encodeUpload } from '../support/uploads.js';
import {
  defineRoute,
  IN_DIRECT_CHAT,
  IN_GROUP_CHAT,
  OPEN_PROFILE,
  OPEN_THREAD,
  OPEN_TO_ALL,
  OPEN_TO_VIEWER,
} from './probes.js';

const HOST_ONLY = { stranger: 'forbidden' };
// A block, suspension or deletion has cancelled the suggestion.
const ANSWERABLE = { ...IN_DIRECT_CHAT, otherHidden: 'conflict' };

const defineReport = (targetType, targetKey, expected) =>
  defineRoute(
    `POST /reports (${targetKey})`,
    'member',
    scenario => ({
      body: { targetType, targetId: scenario[targetKey].id, reason: 'spam' },
    }),
    expected,
  );

const reportSurfaces = [
  defineReport('user', 'candidate', { ...OPEN_PROFILE, blocking: 'ok' }),
  defineReport('user', 'friend', { otherDeleted: 'not_found' }),
  defineReport('message', 'friendMessage', {
    ...IN_DIRECT_CHAT,
    otherDeleted: 'not_found',
  }),
  defineReport('message', 'groupMessage', {
    ...OPEN_TO_ALL,
    ...IN_GROUP_CHAT,
    otherSuspended: 'ok',
  }),
  defineReport('event', 'friendEvent', OPEN_TO_ALL),
  defineReport('post', 'friendThread', {
    ...OPEN_TO_ALL,
    notMum: 'not_found',
    unverified: 'not_found',
  }),
];

const memberSurfaces = [
  defineRoute(
    'POST /skips',
    'member',
    ({ candidate }) => ({ body: { userId: candidate.id } }),
    OPEN_PROFILE,
  ),
  defineRoute('DELETE /skips/{id}', 'member', ({ candidate }) => ({
    id: candidate.id,
  })),
  defineRoute(
    'POST /cheers',
    'verified',
    ({ candidate }) => ({ body: { toUserId: candidate.id } }),
    OPEN_PROFILE,
  ),
  defineRoute(
    'POST /cheers/{id}/dismiss',
    'verified',
    ({ receivedCheer }) => ({ id: receivedCheer.id }),
    OPEN_TO_VIEWER,
  ),
  defineRoute(
    'POST /cheers/{id}/return',
    'verified',
    ({ receivedCheer }) => ({ id: receivedCheer.id }),
    OPEN_TO_VIEWER,
  ),
  defineRoute(
    'POST /meetings/{id}/accept',
    'verified',
    ({ suggestionToAccept }) => ({ id: suggestionToAccept.id }),
    ANSWERABLE,
  ),
  defineRoute(
    'POST /meetings/{id}/decline',
    'verified',
    ({ suggestionToDecline }) => ({ id: suggestionToDecline.id }),
    ANSWERABLE,
  ),
  defineRoute(
    'POST /meetings/{id}/cancel',
    'verified',
    ({ agreedMeeting }) => ({ id: agreedMeeting.id }),
    IN_DIRECT_CHAT,
  ),
];

const eventSurfaces = [
  defineRoute('POST /events', 'verified', ({ server }) => ({
    body: buildEventInput(server.context),
  })),
  defineRoute(
    'POST /events/{id}/join',
    'verified',
    ({ friendEvent }) => ({ id: friendEvent.id }),
    OPEN_TO_ALL,
  ),
  defineRoute(
    'POST /events/{id}/leave',
    'verified',
    ({ friendEvent }) => ({ id: friendEvent.id }),
    OPEN_TO_ALL,
  ),
  defineRoute(
    'PATCH /events/{id}',
    'verified',
    ({ ownEvent }) => ({ id: ownEvent.id, body: { title: 'Tea instead' } }),
    HOST_ONLY,
  ),
  defineRoute(
    'POST /events/{id}/invitations',
    'verified',
    ({ ownEvent, friend }) => ({
      id: ownEvent.id,
      body: { userId: friend.id },
    }),
    { ...OPEN_TO_ALL, ...HOST_ONLY },
  ),
  defineRoute(
    'POST /events/{id}/cancel',
    'verified',
    ({ ownEvent }) => ({ id: ownEvent.id }),
    HOST_ONLY,
  ),
  defineRoute(
    'POST /mum-posts',
    'verified',
    () => ({ body: { topic: 'Sleep', text: 'Any tips?' } }),
    { notMum: 'mums_only' },
  ),
  defineRoute(
    'POST /mum-posts/{id}/replies',
    'verified',
    ({ friendThread }) => ({
      id: friendThread.id,
      body: { text: 'Same here' },
    }),
    OPEN_THREAD,
  ),
];

const accountSurfaces = [
  defineRoute(
    'POST /blocks',
    'member',
    ({ candidate }) => ({ body: { userId: candidate.id } }),
    { ...OPEN_PROFILE, blocking: 'ok' },
  ),
  defineRoute('DELETE /blocks/{id}', 'member', ({ candidate }) => ({
    id: candidate.id,
  })),
  defineRoute('POST /photos', 'member', async () =>
    encodeUpload(await createImage().jpeg().toBuffer()),
  ),
  defineRoute('POST /me', 'member', async ({ server, actor }) => ({
    body: await buildProfileBody(server.context, actor),
  })),
  defineRoute('PATCH /me', 'member', () => ({ body: { bio: 'Hello' } })),
  defineRoute('PATCH /me/notification-settings', 'member', () => ({
    body: { cheers: false },
  })),
  defineRoute('PUT /me/push-token', 'member', () => ({
    body: { token: 'token', platform: 'ios' },
  })),
  defineRoute('DELETE /me/push-token', 'member'),
  defineRoute('POST /support-requests', 'member', () => ({
    body: { subject: 'Hello', body: 'An idea' },
  })),
  defineRoute(
    'POST /entitlements',
    'account',
    () => ({ body: { storeTransactionId: '1', platform: 'ios' } }),
    { otherwise: 'store_not_configured' },
  ),
  ...[
    'POST /auth/request',
    'POST /auth/verify',
    'POST /app-store/notifications',
    'POST /moderation/auth/request',
    'POST /moderation/auth/verify',
  ].map(name =>
    defineRoute(name, 'open', () => ({ body: {} }), { otherwise: 'invalid' }),
  ),
  defineRoute('POST /moderation/auth/sign-out', 'open'),
  defineRoute('POST /auth/refresh', 'account', ({ actor }) => ({
    body: { refreshToken: actor.refreshToken },
  })),
];

const moderatorSurfaces = [
  'GET /moderation/session',
  'GET /moderation/members/waiting',
  'GET /moderation/members/suspended',
  'GET /moderation/reports',
  'GET /moderation/support-requests',
  'GET /moderation/deletion-requests',
  'GET /moderation/decisions',
  'GET /moderation/photos/{id}/{size}',
  'POST /moderation/members/{id}/approve',
  'POST /moderation/members/{id}/suspend',
  'POST /moderation/members/{id}/lift',
  'POST /moderation/reports/{id}/action',
  'POST /moderation/reports/{id}/dismiss',
].map(name =>
  defineRoute(name, 'moderator', () => ({ id: randomUUID() }), {
    otherwise: 'unauthorized',
  }),
);

/** In the order in which they run, because each changes the scenario. */
export const WRITE_SURFACES = [
  ...reportSurfaces,
  ...memberSurfaces,
  ...eventSurfaces,
  ...accountSurfaces,
  ...moderatorSurfaces,
  defineRoute('POST /me/deletion', 'account', () => ({
    body: { confirm: 'DELETE' },
  })),
  defineRoute('POST /auth/sign-out (after deletion)', 'account', undefined, {
    otherwise: 'unauthorized',
  }),
];

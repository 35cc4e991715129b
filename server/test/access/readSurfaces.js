import {
  defineRoute,
  IN_DIRECT_CHAT,
  IN_GROUP_CHAT,
  OPEN_PROFILE,
  OPEN_THREAD,
  OPEN_TO_ALL,
  OPEN_TO_VIEWER,
  VISIBLE_TO_ALL,
  VISIBLE_TO_VIEWER,
} from './probes.js';

const DISCOVERABLE = { ...VISIBLE_TO_ALL, threeReporters: 'absent' };
const IN_STACK = { ...DISCOVERABLE, otherUnverified: 'absent' };
const IN_MUMS_CORNER = { ...VISIBLE_TO_ALL, notMum: 'mums_only' };
const LINK_OF_VIEWER = { deleted: 'unauthorized', signedOut: 'unauthorized' };

const discoverSurfaces = [
  defineRoute(
    'GET /discover',
    'member',
    ({ candidate }) => ({ marker: candidate.id }),
    IN_STACK,
  ),
  defineRoute(
    'GET /suggestions',
    'member',
    ({ candidate }) => ({ marker: candidate.id }),
    IN_STACK,
  ),
  defineRoute(
    'GET /discover/alternatives (count)',
    'member',
    () => ({ marker: '"memberCount":1' }),
    DISCOVERABLE,
  ),
  defineRoute(
    'GET /members/{id}',
    'member',
    ({ candidate }) => ({ id: candidate.id }),
    OPEN_PROFILE,
  ),
  defineRoute(
    'GET /photos/{id}/{size} (saved URL)',
    'open',
    ({ savedUrls }) => ({ url: savedUrls.photo }),
    { otherDeleted: 'not_found' },
  ),
  defineRoute(
    'GET /cheers/received',
    'member',
    ({ receivedCheer }) => ({ marker: receivedCheer.id }),
    VISIBLE_TO_VIEWER,
  ),
  defineRoute(
    'GET /cheers/received (count)',
    'member',
    () => ({ marker: '"count":1' }),
    VISIBLE_TO_VIEWER,
  ),
  defineRoute(
    'GET /cheers/sent',
    'member',
    ({ cheerRecipient }) => ({ marker: cheerRecipient.id }),
    VISIBLE_TO_VIEWER,
  ),
  defineRoute('GET /cheers/allowance', 'member'),
];

const chatSurfaces = [
  defineRoute(
    'GET /conversations (direct chat)',
    'member',
    ({ conversationId }) => ({ marker: conversationId }),
    { otherwise: 'present', stranger: 'absent', blocking: 'absent' },
  ),
  defineRoute(
    'GET /conversations (group preview)',
    'member',
    () => ({ marker: 'Group text' }),
    { ...VISIBLE_TO_VIEWER, notInChat: 'absent' },
  ),
  defineRoute(
    'GET /conversations (badge is zero)',
    'member',
    () => ({ marker: '"nextCursor":null,"unreadCount":0' }),
    { otherwise: 'absent', stranger: 'present', blocking: 'present' },
  ),
  defineRoute(
    'GET /conversations/new',
    'member',
    ({ newConversationId }) => ({ marker: newConversationId }),
    VISIBLE_TO_VIEWER,
  ),
  defineRoute(
    'GET /conversations/{id} (can message)',
    'member',
    ({ conversationId }) => ({
      id: conversationId,
      marker: '"canMessage":true',
    }),
    { ...VISIBLE_TO_ALL, ...IN_DIRECT_CHAT },
  ),
  defineRoute(
    'GET /conversations/{id}/messages (direct)',
    'member',
    ({ conversationId }) => ({ id: conversationId, marker: 'Direct text' }),
    { otherwise: 'present', ...IN_DIRECT_CHAT, otherDeleted: 'absent' },
  ),
  defineRoute(
    'GET /conversations/{id}/messages (group)',
    'member',
    ({ groupEvent }) => ({
      id: groupEvent.conversationId,
      marker: 'Group text',
    }),
    { ...VISIBLE_TO_ALL, ...IN_GROUP_CHAT, otherSuspended: 'present' },
  ),
  defineRoute(
    'GET /meetings',
    'member',
    ({ agreedMeeting }) => ({ marker: agreedMeeting.id }),
    VISIBLE_TO_VIEWER,
  ),
  defineRoute(
    'POST /meetings/{id}/calendar-link',
    'verified',
    ({ agreedMeeting }) => ({ id: agreedMeeting.id }),
    OPEN_TO_VIEWER,
  ),
  defineRoute(
    'GET /meetings/{id}/calendar.ics (saved URL)',
    'open',
    ({ savedUrls }) => ({ url: savedUrls.calendar }),
    {
      ...OPEN_TO_ALL,
      ...LINK_OF_VIEWER,
      suspended: 'suspended',
    },
  ),
];

const eventSurfaces = [
  defineRoute(
    'GET /events',
    'member',
    ({ friendEvent }) => ({ marker: friendEvent.id }),
    VISIBLE_TO_ALL,
  ),
  defineRoute(
    'GET /events (place)',
    'member',
    ({ groupEvent }) => ({ marker: groupEvent.place }),
    { otherwise: 'present', unverified: 'absent' },
  ),
  defineRoute(
    'GET /events/mine',
    'member',
    ({ groupEvent }) => ({ marker: groupEvent.id }),
    { otherwise: 'present', stranger: 'absent', notInChat: 'absent' },
  ),
  defineRoute(
    'GET /events/invitations',
    'member',
    ({ friendEvent }) => ({ marker: friendEvent.id }),
    VISIBLE_TO_VIEWER,
  ),
  defineRoute(
    'GET /events/{id}',
    'member',
    ({ friendEvent }) => ({ id: friendEvent.id }),
    OPEN_TO_ALL,
  ),
  defineRoute(
    'GET /events/{id} (participants)',
    'member',
    ({ groupEvent, groupPeer }) => ({
      id: groupEvent.id,
      marker: groupPeer.id,
    }),
    { ...VISIBLE_TO_ALL, unverified: 'absent' },
  ),
  defineRoute(
    'GET /events/{id}/friends',
    'verified',
    ({ ownEvent, friend }) => ({ id: ownEvent.id, marker: friend.id }),
    { ...VISIBLE_TO_ALL, stranger: 'forbidden' },
  ),
  defineRoute(
    'GET /members/{id}/events',
    'verified',
    ({ friend }) => ({ id: friend.id }),
    OPEN_TO_ALL,
  ),
  defineRoute(
    'GET /mum-posts',
    'verified',
    ({ friendThread }) => ({ marker: friendThread.id }),
    IN_MUMS_CORNER,
  ),
  defineRoute(
    'GET /mum-posts/{id}',
    'verified',
    ({ friendThread }) => ({ id: friendThread.id }),
    OPEN_THREAD,
  ),
  defineRoute(
    'GET /mum-posts/{id} (count)',
    'verified',
    ({ sharedThread }) => ({ id: sharedThread.id, marker: '"replyCount":1' }),
    { ...IN_MUMS_CORNER, otherDeleted: 'present' },
  ),
  defineRoute(
    'GET /mum-posts/{id}/replies',
    'verified',
    ({ sharedThread }) => ({ id: sharedThread.id, marker: 'Reply text' }),
    IN_MUMS_CORNER,
  ),
];

const accountSurfaces = [
  ...['GET /health', 'GET /ping', 'GET /meta', 'GET /cities'].map(name =>
    defineRoute(name, 'open'),
  ),
  ...['GET /me', 'POST /me/export-link'].map(name =>
    defineRoute(name, 'account'),
  ),
  defineRoute('GET /me/export', 'account', () => ({ marker: 'Direct text' }), {
    otherwise: 'absent',
  }),
  defineRoute(
    'GET /exports/download (saved URL)',
    'open',
    ({ savedUrls }) => ({ url: savedUrls.export }),
    LINK_OF_VIEWER,
  ),
  defineRoute('GET /me/notification-settings', 'member'),
  defineRoute(
    'GET /blocks',
    'member',
    ({ friend }) => ({ marker: friend.id }),
    { otherwise: 'absent', blocking: 'present' },
  ),
  defineRoute(
    'GET /reports',
    'member',
    ({ friend }) => ({ marker: friend.id }),
    { otherwise: 'absent' },
  ),
];

export const READ_SURFACES = [
  ...discoverSurfaces,
  ...chatSurfaces,
  ...eventSurfaces,
  ...accountSurfaces,
];

/** The valid requests and socket payloads that the fuzz test mutates. */
import { randomUUID } from 'node:crypto';
import { requestModeratorCode } from '../../src/features/moderation/sessions.js';
import { getSurfaceKey } from '../access/probes.js';
import { READ_SURFACES } from '../access/readSurfaces.js';
import { WRITE_SURFACES } from '../access/writeSurfaces.js';
import { buildFutureTime } from '../support/meetingFactories.js';
import {
  buildProfileBody,
  createAccount,
  createMember,
} from '../support/memberFactories.js';
import {
  createModerator,
  reportMember,
} from '../support/moderationFactories.js';
import { requestCode } from '../support/signInFlow.js';
import { extractCode } from '../support/standIns.js';

const createEmail = () => `${randomUUID()}@example.com`;

const createOther = ({ server }, options) =>
  createMember(server.context, { photoCount: 0, ...options });

const buildMemberDecision = (decision, status, body) => async scenario => ({
  url: `/moderation/members/${(await createOther(scenario, { status })).id}/${decision}`,
  body,
});

const buildReportDecision = decision => async scenario => {
  const report = await reportMember(
    scenario.server.context,
    await createOther(scenario),
    await createOther(scenario),
  );
  return { url: `/moderation/reports/${report.id}/${decision}` };
};

// For routes that the access matrix calls without valid input, or that work only once.
const REQUEST_BUILDERS = {
  'POST /auth/request': () => ({ body: { email: createEmail() } }),
  'POST /auth/request (phone)': () => ({
    body: { phone: '0176 12345678', country: 'DE' },
  }),
  async 'POST /auth/verify'({ server }) {
    const email = createEmail();
    return { body: { email, code: await requestCode(server, { email }) } };
  },
  'POST /auth/refresh': async ({ server }) => ({
    body: { refreshToken: (await createAccount(server.context)).refreshToken },
  }),
  'POST /auth/sign-out': async ({ server }) => ({
    member: await createAccount(server.context),
  }),
  async 'POST /me'({ server: { context } }) {
    const member = await createAccount(context);
    return { member, body: await buildProfileBody(context, member) };
  },
  'POST /me/deletion': async scenario => ({
    member: await createOther(scenario),
    body: { confirm: 'DELETE' },
  }),
  'POST /reports': async scenario => ({
    member: await createOther(scenario),
    body: {
      targetType: 'user',
      targetId: (await createOther(scenario)).id,
      reason: 'spam',
    },
  }),
  'POST /entitlements': ({ appStore }) => ({
    body: {
      platform: 'ios',
      storeTransactionId: appStore.addTransaction().transactionId,
    },
  }),
  'POST /app-store/notifications': async ({ appStore }) => ({
    body: {
      signedPayload: await appStore.signNotification(
        'REFUND',
        appStore.addTransaction(),
      ),
    },
  }),
  'POST /moderation/auth/request': ({ moderator }) => ({
    body: { email: moderator.email },
  }),
  async 'POST /moderation/auth/verify'({ server: { context } }) {
    const { email } = await createModerator(context);
    await requestModeratorCode(context, email);
    return {
      body: { email, code: extractCode(context.mailer.sentMails.at(-1)) },
    };
  },
  'POST /moderation/auth/sign-out': async ({ server }) => ({
    headers: (await createModerator(server.context)).headers,
  }),
  'GET /moderation/photos/{id}/{size}': async scenario => {
    const member = await createOther(scenario, { photoCount: 1 });
    await reportMember(scenario.server.context, scenario.viewer, member);
    return { url: `/moderation/photos/${member.photoIds[0]}/card` };
  },
  'POST /moderation/members/{id}/approve': buildMemberDecision(
    'approve',
    'pending_verification',
  ),
  'POST /moderation/members/{id}/suspend': buildMemberDecision(
    'suspend',
    'active',
    { reason: 'Spam' },
  ),
  'POST /moderation/members/{id}/lift': buildMemberDecision(
    'lift',
    'suspended',
  ),
  'POST /moderation/reports/{id}/action': buildReportDecision('action'),
  'POST /moderation/reports/{id}/dismiss': buildReportDecision('dismiss'),
};

const captureRequest = surface => async scenario => {
  let request;
  const sendRequest = (member, _method, url, body, headers) => {
    request = { member, url, body, headers };
    return { status: 200, body: {} };
  };
  await surface.probe({
    ...scenario,
    actor: scenario.viewer,
    server: { ...scenario.server, sendRequest },
  });
  return request;
};

/** Returns functions from a scenario to `{ member?, url?, body?, headers? }` for `routeKey`. */
export const listRequestBuilders = routeKey => {
  const builders = Object.entries(REQUEST_BUILDERS)
    .filter(([name]) => getSurfaceKey({ name }) === routeKey)
    .map(([, buildRequest]) => buildRequest);
  const surface = [...READ_SURFACES, ...WRITE_SURFACES].find(
    candidate => getSurfaceKey(candidate) === routeKey,
  );
  return builders.length > 0 ? builders : [captureRequest(surface)];
};

/** Functions from a scenario to a payload, by socket event. */
export const PAYLOAD_BUILDERS = {
  'message:send': [
    ({ conversationId }) => ({
      clientId: randomUUID(),
      conversationId,
      text: 'Hello',
    }),
    ({ server, conversationId }) => ({
      clientId: randomUUID(),
      conversationId,
      meetSuggestion: {
        dateTime: buildFutureTime(server.context, 3),
        otherDateTimes: [buildFutureTime(server.context, 4)],
        place: 'Café Luitpold',
      },
    }),
  ],
  'conversation:read': [({ conversationId }) => ({ conversationId, seq: 1 })],
  'conversation:typing': [({ conversationId }) => ({ conversationId })],
  'event:watch': [({ groupEvent }) => ({ eventId: groupEvent.id })],
};

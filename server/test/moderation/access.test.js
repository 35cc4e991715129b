import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { STATUS_PENDING } from '@amikina/rules/profile';
import {
  addModerator,
  removeModerator,
} from '../../src/features/moderation/moderators.js';
import {
  MODERATOR_SESSION_LIFETIME_MS,
  sweepModeratorSessions,
} from '../../src/features/moderation/sessions.js';
import { createMember } from '../support/memberFactories.js';
import { createModerator } from '../support/moderationFactories.js';
import { extractCode } from '../support/standIns.js';
import { startModerationServer } from './startModerationServer.js';

const PUBLIC_URL = 'https://amikina.test';

const { app, context, moderator, sendRequest, readMe } =
  await startModerationServer({ settings: { PUBLIC_URL } });

const postAnonymously = (path, body) => sendRequest(null, 'POST', path, body);
const findMail = email =>
  context.mailer.sentMails.findLast(mail => mail.to === email);
const readSession = headers =>
  sendRequest(null, 'GET', '/moderation/session', undefined, headers);

const requestCode = async (authPath, email) => {
  await postAnonymously(`${authPath}/request`, { email });
  return extractCode(findMail(email));
};

const createExpiredModerator = () =>
  createModerator({
    ...context,
    clock: {
      now: () => new Date(context.clock.now() - MODERATOR_SESSION_LIFETIME_MS),
    },
  });

const listGuardedRoutes = () =>
  Object.entries(app.swagger().paths)
    .filter(([path]) => /^\/moderation\/(?!auth\/)/.test(path))
    .flatMap(([path, operations]) =>
      Object.keys(operations).map(method => [
        method,
        path.replace('{id}', randomUUID()).replace('{size}', 'full'),
      ]),
    );

test('a mailed code gives a cookie that opens the console', async () => {
  await addModerator(context, 'ida@example.com');
  const code = await requestCode('/moderation/auth', 'ida@example.com');

  const { headers } = await postAnonymously('/moderation/auth/verify', {
    email: ' Ida@Example.COM ',
    code,
  });

  const [cookie] = headers['set-cookie'].split(';');
  assert.equal((await readSession({ cookie })).body.email, 'ida@example.com');
});

test('the cookie is HttpOnly, Secure and SameSite=Strict', async () => {
  const { email } = await createModerator(context);
  const code = await requestCode('/moderation/auth', email);

  const { headers } = await postAnonymously('/moderation/auth/verify', {
    email,
    code,
  });

  assert.match(headers['set-cookie'], /; HttpOnly; Secure; SameSite=Strict/);
});

test('an unknown address gets the replies of a moderator’s, and no mail', async () => {
  const attemptSignIn = async email => {
    const request = await postAnonymously('/moderation/auth/request', {
      email,
    });
    const code = findMail(email)?.text.includes('000000') ? '000001' : '000000';
    const verification = await postAnonymously('/moderation/auth/verify', {
      email,
      code,
    });
    return [
      request.status,
      request.body,
      verification.status,
      verification.body,
    ];
  };
  const { email } = await createModerator(context);

  assert.deepEqual(
    await attemptSignIn('nobody@example.com'),
    await attemptSignIn(email),
  );
  assert.equal(findMail('nobody@example.com'), undefined);
});

test('a member’s code does not sign in the moderator with the same address', async () => {
  const { email } = await createModerator(context);
  const code = await requestCode('/auth', email);

  const { status, headers } = await postAnonymously('/moderation/auth/verify', {
    email,
    code,
  });

  assert.equal(status, 400);
  assert.equal(headers['set-cookie'], undefined);
});

test('a member’s tokens open no moderation route', async () => {
  const member = await createMember(context, { email: moderator.email });
  const routes = listGuardedRoutes();
  assert.notEqual(routes.length, 0);

  for (const [method, path] of routes) {
    for (const token of [member.accessToken, member.refreshToken]) {
      const { status } = await sendRequest(member, method, path, undefined, {
        cookie: `amikina_moderator=${token}`,
      });
      assert.equal(status, 401, `${method} ${path}`);
    }
  }
});

test('a request without a cookie is refused', async () => {
  assert.equal((await readSession({})).status, 401);
});

test('the moderator’s cookie opens no member route', async () => {
  const { status } = await sendRequest(
    null,
    'GET',
    '/me',
    undefined,
    moderator.headers,
  );

  assert.equal(status, 401);
});

for (const [headers, expectedStatus] of [
  [{ origin: 'https://elsewhere.test' }, 403],
  [{ origin: 'null' }, 403],
  [{ 'sec-fetch-site': 'cross-site' }, 403],
  [{ 'sec-fetch-site': 'same-site' }, 403],
  [{ origin: PUBLIC_URL }, 204],
  [{ 'sec-fetch-site': 'same-origin' }, 204],
]) {
  test(`a decision with ${JSON.stringify(headers)} gives ${expectedStatus}`, async () => {
    const member = await createMember(context, { status: STATUS_PENDING });

    const { status } = await sendRequest(
      null,
      'POST',
      `/moderation/members/${member.id}/approve`,
      undefined,
      { ...moderator.headers, ...headers },
    );

    assert.equal(status, expectedStatus);
    assert.equal(
      (await readMe(member)).status === STATUS_PENDING,
      expectedStatus === 403,
    );
  });
}

test('signing out ends the session', async () => {
  const { headers } = await createModerator(context);

  await sendRequest(
    null,
    'POST',
    '/moderation/auth/sign-out',
    undefined,
    headers,
  );

  assert.equal((await readSession(headers)).status, 401);
});

test('removing a moderator ends her session', async () => {
  const { email, headers } = await createModerator(context);

  await removeModerator(context, email);

  assert.equal((await readSession(headers)).status, 401);
});

test('a session expires', async () => {
  const { headers } = await createExpiredModerator();

  assert.equal((await readSession(headers)).status, 401);
});

test('the sweep deletes expired sessions only', async () => {
  const expired = await createExpiredModerator();

  await sweepModeratorSessions(context);

  const sessions = await context.db
    .selectFrom('moderatorSessions')
    .select('moderatorEmail')
    .where('moderatorEmail', 'in', [expired.email, moderator.email])
    .execute();
  assert.deepEqual(sessions, [{ moderatorEmail: moderator.email }]);
});

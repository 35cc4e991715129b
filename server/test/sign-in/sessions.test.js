import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { DAY_MS, MINUTE_MS } from '@amikina/rules/durations';
import { signInSweepJob } from '../../src/features/sign-in/jobs.js';
import { createAccount, createMember } from '../support/memberFactories.js';
import { requestCode } from '../support/signInFlow.js';
import { startTestServer } from '../support/testServer.js';

const server = await startTestServer();
const { context } = server;
after(() => server.close());

const postRefresh = ({ refreshToken }) =>
  server.sendRequest(null, 'POST', '/auth/refresh', { refreshToken });
const getMeStatus = async ({ accessToken }) =>
  (
    await server.sendRequest(null, 'GET', '/me', undefined, {
      authorization: `Bearer ${accessToken}`,
    })
  ).status;
const listRows = table => context.db.selectFrom(table).selectAll().execute();

test('an access token expires after 15 minutes and a refresh replaces it', async () => {
  const member = await createMember(context);
  context.clock.advanceTime(14 * MINUTE_MS);
  assert.equal(await getMeStatus(member), 200);
  context.clock.advanceTime(MINUTE_MS);
  assert.equal(await getMeStatus(member), 401);
  assert.equal(await getMeStatus((await postRefresh(member)).body), 200);
});

test('a refresh whose reply was lost can be repeated', async () => {
  const member = await createMember(context);
  const lost = await postRefresh(member);
  context.clock.advanceTime(DAY_MS);
  const repeated = await postRefresh(member);
  assert.equal(repeated.body.refreshToken, lost.body.refreshToken);
  assert.equal((await postRefresh(repeated.body)).status, 200);
});

test('a token whose successor was used ends the sign-in', async () => {
  const member = await createMember(context);
  const latest = (await postRefresh((await postRefresh(member)).body)).body;
  assert.equal((await postRefresh(member)).status, 401);
  assert.equal((await postRefresh(latest)).status, 401);
  assert.equal(await getMeStatus(latest), 401);
});

test('sign-out invalidates both tokens', async () => {
  const member = await createMember(context);
  await server.sendRequest(member, 'POST', '/auth/sign-out');
  assert.equal(await getMeStatus(member), 401);
  assert.equal((await postRefresh(member)).status, 401);
});

test('refuses malformed tokens', async () => {
  assert.equal(await getMeStatus({ accessToken: 'a.b.c' }), 401);
  assert.equal((await postRefresh({ refreshToken: 'a.b' })).status, 401);
});

test('the sweep deletes old codes, idle sessions and abandoned accounts', async () => {
  const idleMember = await createMember(context);
  const abandoned = await createAccount(context);
  await requestCode(server, { email: 'old@example.com' });
  context.clock.advanceTime(181 * DAY_MS);
  const recent = await createAccount(context);
  await requestCode(server, { email: 'new@example.com' });

  await signInSweepJob.run(context);

  const accountIds = (await listRows('accounts')).map(account => account.id);
  assert.deepEqual(
    [idleMember, abandoned, recent].map(({ id }) => accountIds.includes(id)),
    [true, false, true],
  );
  assert.deepEqual(
    (await listRows('sessions')).map(session => session.id),
    [recent.sessionId],
  );
  assert.equal((await listRows('signInChallenges')).length, 1);
});

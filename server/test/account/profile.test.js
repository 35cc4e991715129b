import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { PREMIUM } from '@amikina/rules/perks';
import {
  buildProfileBody,
  CITY_IDS,
  createAccount,
  createMember,
  createPhoto,
} from '../support/memberFactories.js';
import { TEST_START_TIME } from '../support/standIns.js';
import { startTestServer } from '../support/testServer.js';

const server = await startTestServer();
const { context } = server;
after(() => server.close());

const postProfile = async overrides => {
  const account = await createAccount(context);
  const body = { ...(await buildProfileBody(context, account)), ...overrides };
  return (await server.sendRequest(account, 'POST', '/me', body)).body;
};
const patchProfile = async (member, changes) =>
  (await server.sendRequest(member, 'PATCH', '/me', changes)).body;

test('an account without a profile is told to create one', async () => {
  const { body } = await server.sendRequest(
    await createAccount(context),
    'GET',
    '/me',
  );
  assert.equal(body.error.code, 'profile_required');
});

test('a new profile is pending, whatever the request claims', async () => {
  assert.equal(
    (await postProfile({ status: 'active' })).status,
    'pending_verification',
  );
});

test('a new profile records both confirmations', async () => {
  const me = await postProfile();
  assert.deepEqual(
    [me.confirmedWomanAt, me.acceptedRulesVersion],
    [TEST_START_TIME, 1],
  );
});

test('a birth date is returned as the same calendar date', async () => {
  const me = await postProfile({ birthDate: '1997-03-15' });
  assert.deepEqual([me.birthDate, me.age], ['1997-03-15', 29]);
});

test('the age check follows the server clock', async t => {
  t.after(() => context.clock.setTime(TEST_START_TIME));
  context.clock.setTime('2026-02-28T23:00:00Z');
  assert.match(
    (await postProfile({ birthDate: '2008-02-29' })).error.fields.birthDate,
    /18 or older/,
  );
  context.clock.setTime('2026-03-01T00:00:00Z');
  assert.equal((await postProfile({ birthDate: '2008-02-29' })).age, 18);
});

test('names every invalid field', async () => {
  const { error } = await postProfile({
    firstName: '   ',
    birthDate: '2000-02-31',
    photoIds: [],
    interests: ['x'],
  });
  assert.deepEqual(Object.keys(error.fields).sort(), [
    'birthDate',
    'firstName',
    'interests',
    'photoIds',
  ]);
});

test('refuses an unknown city', async () => {
  assert.ok((await postProfile({ cityId: '1' })).error.fields.cityId);
});

test('refuses a photo of another account', async () => {
  const photo = await createPhoto(context, await createAccount(context));
  assert.ok(
    (await postProfile({ photoIds: [photo.id] })).error.fields.photoIds,
  );
});

test('keeps markup as typed and drops NUL', async () => {
  assert.equal((await postProfile({ bio: "<b>'; --\0" })).bio, "<b>'; --");
});

test('repeating POST /me gives the same profile', async () => {
  const account = await createAccount(context);
  const body = await buildProfileBody(context, account);
  const [first, second] = await Promise.all(
    [1, 2].map(() => server.sendRequest(account, 'POST', '/me', body)),
  );
  assert.equal(first.status, 200);
  assert.deepEqual(second.body, first.body);
});

test('reorders and adds photos', async () => {
  const member = await createMember(context, { photoCount: 2 });
  const photoIds = [
    (await createPhoto(context, member)).id,
    ...member.photoIds.toReversed(),
  ];
  assert.deepEqual(
    (await patchProfile(member, { photoIds })).photos.map(photo => photo.id),
    photoIds,
  );
});

test('stops serving a removed photo', async () => {
  const member = await createMember(context, { photoCount: 2 });
  const [kept, removed] = (await patchProfile(member, {})).photos;
  await patchProfile(member, { photoIds: [kept.id] });
  assert.equal(
    (await server.sendRequest(null, 'GET', removed.url)).status,
    404,
  );
});

test('sets and clears the travel city', async () => {
  const member = await createMember(context);
  assert.equal(
    (await patchProfile(member, { travelCityId: CITY_IDS.vienna })).travelCity
      .name,
    'Vienna',
  );
  assert.equal(
    (await patchProfile(member, { travelCityId: null })).travelCity,
    null,
  );
});

test('only Premium changes the radius', async () => {
  const premium = await createMember(context, { products: [PREMIUM] });
  assert.equal(
    (await patchProfile(await createMember(context), { radiusKm: 200 })).error
      .code,
    'premium_required',
  );
  assert.equal((await patchProfile(premium, { radiusKm: 200 })).radiusKm, 200);
  assert.ok(
    (await patchProfile(premium, { radiusKm: 201 })).error.fields.radiusKm,
  );
});

test('refuses an inverted age range', async () => {
  const member = await createMember(context, { minAge: 40 });
  assert.ok((await patchProfile(member, { maxAge: 30 })).error.fields.maxAge);
});

test('a support request is mailed to the operator as plain text', async () => {
  const member = await createMember(context);
  await server.sendRequest(member, 'POST', '/support-requests', {
    subject: 'Idea\r\nBcc: x@example.com',
    body: "<b>'; --",
  });
  await server.runJobs();
  const { text, ...headers } = context.mailer.sentMails.at(-1);
  assert.deepEqual(headers, {
    to: 'team@amikina.test',
    replyTo: member.email,
    subject: 'Amikina support: Idea Bcc: x@example.com',
  });
  assert.ok(text.endsWith("<b>'; --"));
});

test('the export link gives her data until she signs out', async () => {
  const member = await createMember(context);
  const { url } = (await server.sendRequest(member, 'POST', '/me/export-link'))
    .body;
  const { body } = await server.sendRequest(null, 'GET', url);
  assert.deepEqual(
    [body.profile.email, body.photoUrls.length],
    [member.email, 1],
  );
  await server.sendRequest(member, 'POST', '/auth/sign-out');
  assert.equal((await server.sendRequest(null, 'GET', url)).status, 401);
});

test('the export token is not an access token', async () => {
  const { url } = (
    await server.sendRequest(
      await createMember(context),
      'POST',
      '/me/export-link',
    )
  ).body;
  const authorization = `Bearer ${new URL(url).searchParams.get('token')}`;
  assert.equal(
    (await server.sendRequest(null, 'GET', '/me', undefined, { authorization }))
      .status,
    401,
  );
});

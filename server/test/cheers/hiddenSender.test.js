import assert from 'node:assert/strict';
import { after, before, beforeEach, test } from 'node:test';
import { CHEERS_UPDATED } from '@amikina/rules/cheers';
import { createBlur } from '../../src/features/cheers/blur.js';
import {
  createCheer,
  sendCheerAs,
  spendCheers,
} from '../support/cheerFactories.js';
import { insertMembers, TOWN_IDS } from '../support/discoverFactories.js';
import { createMember } from '../support/memberFactories.js';
import {
  collectPushes,
  createPushToken,
  createRecordingPushSender,
} from '../support/notificationFactories.js';
import { startTestServer } from '../support/testServer.js';
import { collectEvents } from '../support/testSocket.js';

let server;
let context;
let lena;

const requestBody = async (method, url, body) =>
  (await server.sendRequest(lena, method, url, body)).body;

/** Calls every GET route of the API that has no path parameter. */
const readAllRoutes = async () => {
  const bodiesByPath = {};
  for (const [path, operations] of Object.entries(server.app.swagger().paths)) {
    if (operations.get && !path.includes('{')) {
      const { status, body } = await server.sendRequest(lena, 'GET', path);
      assert.ok(status < 500, `GET ${path} replied ${status}`);
      bodiesByPath[path] = body;
    }
  }
  return bodiesByPath;
};

before(async () => {
  server = await startTestServer({ pushSender: createRecordingPushSender() });
  ({ context } = server);
});

beforeEach(async () => {
  await context.db.deleteFrom('members').execute();
  lena = await createMember(context);
});

after(() => server.close());

test('nothing that a free member receives identifies the sender', async () => {
  const sender = await createMember(context, {
    firstName: 'Zenobia',
    bio: 'Collects barometers',
    birthDate: '1971-11-23',
    cityId: TOWN_IDS.dachau,
    interests: ['pottery'],
  });
  // The age range keeps her out of the stack, where her profile is public.
  await requestBody('PATCH', '/me', { maxAge: 40 });
  await spendCheers(context, lena, 10);
  await createPushToken(context, lena);
  const socket = await server.connectSocket(lena);
  context.clock.setTime('2027-03-10T10:04:56.789Z');
  const cheer = await sendCheerAs(context, sender, lena);
  context.clock.setTime('2027-03-10T10:10:00.000Z');

  const received = {
    routes: await readAllRoutes(),
    refusal: await requestBody('POST', `/cheers/${cheer.id}/return`),
    dismissal: await requestBody('POST', `/cheers/${cheer.id}/dismiss`),
    pushes: await collectPushes(context, lena),
    updates: await collectEvents(socket, CHEERS_UPDATED),
    socketEvents: socket.receivedEvents,
  };

  assert.equal(received.routes['/cheers/received'].count, 1);
  assert.equal(received.routes['/me/export'].receivedCheers.length, 1);
  assert.equal(received.pushes.length, 1);
  assert.equal(received.updates.length, 2);
  const identifiers = [
    sender.id,
    sender.firstName,
    sender.email,
    sender.bio,
    sender.birthDate,
    `"${sender.cityId}"`,
    'Dachau',
    ...sender.interests,
    ...sender.photoIds,
    '10:04:56',
  ];
  const receivedText = JSON.stringify(received);
  assert.deepEqual(
    identifiers.filter(identifier => receivedText.includes(identifier)),
    [],
  );
});

test('receiving and dismissing a cheer change no other reply', async () => {
  const sender = await createMember(context);
  await spendCheers(context, lena, 10);
  const readOtherReplies = async () => ({
    ...(await readAllRoutes()),
    '/cheers/received': undefined,
    '/me/export': undefined,
    profile: await requestBody('GET', `/members/${sender.id}`),
    refusal: await requestBody('POST', '/cheers', { toUserId: sender.id }),
  });
  const expectedReplies = await readOtherReplies();
  assert.equal(expectedReplies['/discover'].items[0].id, sender.id);

  const cheer = await sendCheerAs(context, sender, lena);
  assert.deepEqual(await readOtherReplies(), expectedReplies);
  await requestBody('POST', `/cheers/${cheer.id}/dismiss`);
  assert.deepEqual(await readOtherReplies(), expectedReplies);
});

test('a hidden cheer has only its id, day and blur', async () => {
  const { id } = await createCheer(context, await createMember(context), lena);

  const { items } = await requestBody('GET', '/cheers/received');

  assert.deepEqual(items, [{ id, day: '2027-03-10', blur: items[0].blur }]);
  assert.match(items[0].blur.join(''), /^(#[\da-f]{6}){12}$/);
});

test('the cursor does not show when a cheer was sent', async () => {
  const senders = await insertMembers(context, Array(31).fill({}));
  await Promise.all(senders.map(sender => createCheer(context, sender, lena)));

  const { nextCursor } = await requestBody('GET', '/cheers/received');

  assert.doesNotMatch(
    Buffer.from(nextCursor, 'base64url').toString(),
    /2027-03-10/,
  );
});

test('two cheers with the same photo share no blur colour', () => {
  const colorGrid = Buffer.from(
    Array.from({ length: 36 }, (_, index) => index * 7),
  );

  const firstBlur = createBlur(context, 'first-cheer', colorGrid);
  const secondBlur = createBlur(context, 'second-cheer', colorGrid);

  assert.deepEqual(
    firstBlur.filter(color => secondBlur.includes(color)),
    [],
  );
});

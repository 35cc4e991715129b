import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';
import { PREMIUM } from '@amikina/rules/perks';
import { STATUS_PENDING } from '@amikina/rules/profile';
import { openDirectConversation } from '../../src/features/chat/actions.js';
import { createCheer } from '../support/cheerFactories.js';
import { CITY_IDS, createMember } from '../support/memberFactories.js';
import { startTestServer } from '../support/testServer.js';

let server;
let context;
let lena;

const getProfile = async (viewer, member) =>
  (await server.sendRequest(viewer, 'GET', `/members/${member.id}`)).body;

before(async () => {
  server = await startTestServer();
  ({ context } = server);
  lena = await createMember(context);
});

after(() => server.close());

test('holds no birth date, address or travel city', async () => {
  const mia = await createMember(context, { travelCityId: CITY_IDS.vienna });

  const profile = await getProfile(lena, mia);

  assert.equal(profile.age, 32);
  assert.doesNotMatch(JSON.stringify(profile), /1994-06-15|@|Vienna/);
});

test('shows a cheer to its sender and to a recipient with Premium', async () => {
  const sofia = await createMember(context, { products: [PREMIUM] });

  await createCheer(context, lena, sofia);

  assert.equal((await getProfile(lena, sofia)).relationship, 'cheer_sent');
  assert.equal((await getProfile(sofia, lena)).relationship, 'cheer_received');
});

test('offers the conversation with a friend', async () => {
  const mia = await createMember(context);
  const expectedId = await openDirectConversation(context, lena.id, mia.id);

  const { canMessage, conversationId } = await getProfile(lena, mia);

  assert.deepEqual([canMessage, conversationId], [true, expectedId]);
});

test('an unverified member is visible to herself only', async () => {
  const nora = await createMember(context, { status: STATUS_PENDING });

  assert.equal((await getProfile(nora, nora)).relationship, 'self');
  assert.equal((await getProfile(lena, nora)).error.code, 'not_found');
});

import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, before, beforeEach, describe, test } from 'node:test';
import { DAY_MS } from '@amikina/rules/durations';
import { STATUS_PENDING } from '@amikina/rules/profile';
import { openDirectConversation } from '../../src/features/chat/actions.js';
import { deleteExpiredSkips } from '../../src/features/discover/skips.js';
import { blockMember } from '../../src/features/safety/blocks.js';
import { createMembers } from '../support/cheerFactories.js';
import { createSkip, TOWN_IDS } from '../support/discoverFactories.js';
import { CITY_IDS, createMember } from '../support/memberFactories.js';
import { reportMember } from '../support/moderationFactories.js';
import { TEST_START_TIME } from '../support/standIns.js';
import { startTestServer } from '../support/testServer.js';

let server;
let context;
let lena;

const addMember = options =>
  createMember(context, { photoCount: 0, ...options });

const getBody = async (member, url) =>
  (await server.sendRequest(member, 'GET', url)).body;

const listIds = async (member, url = '/discover') =>
  (await getBody(member, url)).items.map(item => item.id);

before(async () => {
  server = await startTestServer();
  ({ context } = server);
});

beforeEach(async () => {
  await context.db.deleteFrom('members').execute();
  context.clock.setTime(TEST_START_TIME);
  lena = await addMember({ interests: ['hiking', 'coffee'] });
});

after(() => server.close());

describe('stack', () => {
  for (const [cityId, insideId, outsideId] of [
    [CITY_IDS.munich, TOWN_IDS.hallbergmoos, TOWN_IDS.forstinning],
    [CITY_IDS.vienna, TOWN_IDS.baden, TOWN_IDS.orth],
  ]) {
    test(`the radius around city ${cityId} ends at 25 km`, async () => {
      const viewer = await addMember({
        cityId: CITY_IDS.berlin,
        travelCityId: cityId,
      });
      await createSkip(context, viewer, lena);
      const inside = await addMember({ cityId: insideId });
      await addMember({ cityId: outsideId });

      assert.deepEqual(await listIds(viewer), [inside.id]);
      assert.deepEqual(await listIds(viewer, '/suggestions'), [inside.id]);
    });
  }

  test('a card has the distance and the shared interests', async () => {
    await addMember({ cityId: TOWN_IDS.dachau, interests: ['yoga', 'coffee'] });

    const [card] = (await getBody(lena, '/discover')).items;

    assert.equal(card.distanceKm, 17);
    assert.deepEqual(card.sharedInterests, ['coffee']);
  });

  test('loading the stack moves her ahead of newer members', async () => {
    const older = await addMember();
    context.clock.advanceTime(DAY_MS);
    const newer = await addMember();
    context.clock.advanceTime(DAY_MS);
    assert.deepEqual(await listIds(lena), [newer.id, older.id]);

    await listIds(older);

    assert.deepEqual(await listIds(lena), [older.id, newer.id]);
  });

  test('the third open report hides a member', async () => {
    const mia = await addMember();
    const reporters = await createMembers(context, 3, {
      cityId: CITY_IDS.berlin,
    });
    await reportMember(context, reporters[0], mia);
    await reportMember(context, reporters[1], mia);
    assert.deepEqual(await listIds(lena), [mia.id]);

    await reportMember(context, reporters[2], mia);

    assert.deepEqual(await listIds(lena), []);
    assert.deepEqual(await listIds(lena, '/suggestions'), []);
  });

  test('a chat with an erased member hides nobody else', async () => {
    const [friend, mia] = await createMembers(context, 2);
    await openDirectConversation(context, lena.id, friend.id);

    await context.db
      .deleteFrom('members')
      .where('id', '=', friend.id)
      .execute();

    assert.deepEqual(await listIds(lena), [mia.id]);
  });

  test('a stored radius has no effect without Premium', async () => {
    const viewer = await addMember({
      cityId: TOWN_IDS.augsburg,
      radiusKm: 200,
    });

    assert.deepEqual(await listIds(viewer), []);
  });

  test('a member born on 29 February enters an age range on 1 March', async () => {
    const viewer = await addMember({ minAge: 27, maxAge: 27 });
    const mia = await addMember({ birthDate: '2000-02-29' });

    context.clock.setTime('2027-02-28T23:59:00Z');
    assert.deepEqual(await listIds(viewer), []);
    context.clock.setTime('2027-03-01T00:00:00Z');
    assert.deepEqual(await listIds(viewer), [mia.id]);
  });

  test('a malformed cursor is refused by name', async () => {
    for (const path of ['/discover', '/suggestions']) {
      const { error } = await getBody(lena, `${path}?cursor=abc`);

      assert.deepEqual(Object.keys(error.fields), ['cursor']);
    }
  });
});

describe('suggestions', () => {
  test('each has its Jaccard index, and zero is excluded', async () => {
    await addMember({ interests: ['hiking', 'yoga', 'books'] });
    await addMember({ interests: ['coffee'] });
    await addMember({ interests: ['yoga'] });

    const { items } = await getBody(lena, '/suggestions');

    assert.deepEqual(
      items.map(item => item.score),
      [0.5, 0.25],
    );
  });

  test('edited interests count at once', async () => {
    const mia = await addMember({ interests: ['yoga'] });

    await server.sendRequest(mia, 'PATCH', '/me', { interests: ['coffee'] });

    assert.deepEqual(await listIds(lena, '/suggestions'), [mia.id]);
  });
});

describe('skips', () => {
  const postSkip = (member, userId) =>
    server.sendRequest(member, 'POST', '/skips', { userId });

  test('an unverified member can skip and undo', async () => {
    const nora = await addMember({ status: STATUS_PENDING });

    await postSkip(nora, lena.id);
    assert.deepEqual(await listIds(nora), []);
    await server.sendRequest(nora, 'DELETE', `/skips/${lena.id}`);
    assert.deepEqual(await listIds(nora), [lena.id]);
  });

  test('a skip that has expired can be renewed', async () => {
    const mia = await addMember();
    await postSkip(lena, mia.id);
    context.clock.advanceTime(31 * DAY_MS);

    await postSkip(lena, mia.id);

    assert.deepEqual(await listIds(lena), []);
  });

  test('a blocking member and a missing one give the same refusal', async () => {
    const mia = await addMember();
    await blockMember(context, mia.id, lena.id);

    const blocked = await postSkip(lena, mia.id);

    assert.equal(blocked.status, 404);
    assert.deepEqual(blocked.body, (await postSkip(lena, randomUUID())).body);
  });

  test('the sweep deletes only expired skips', async () => {
    const [mia, clara] = await createMembers(context, 2);
    await postSkip(lena, mia.id);
    context.clock.advanceTime(2 * DAY_MS);
    await postSkip(lena, clara.id);
    context.clock.advanceTime(29 * DAY_MS);

    await deleteExpiredSkips(context);

    assert.deepEqual(
      await context.db.selectFrom('skips').select('skippedUserId').execute(),
      [{ skippedUserId: clara.id }],
    );
  });
});

describe('alternatives', () => {
  const getAlternatives = member => getBody(member, '/discover/alternatives');

  test('lists the three nearest cities with members she has not seen', async () => {
    const skipped = await addMember({ cityId: TOWN_IDS.forstinning });
    await createSkip(context, lena, skipped);
    await createMembers(context, 2, { cityId: TOWN_IDS.augsburg });
    await addMember({ cityId: CITY_IDS.losAngeles });
    await addMember({ cityId: TOWN_IDS.reykjavik });
    await addMember({ cityId: CITY_IDS.vienna });

    const { cities } = await getAlternatives(lena);

    assert.deepEqual(
      cities.map(({ city, memberCount }) => [city.id, memberCount]),
      [
        [TOWN_IDS.augsburg, 2],
        [CITY_IDS.vienna, 1],
        [TOWN_IDS.reykjavik, 1],
      ],
    );
  });

  test('gives the smallest radius that finds someone', async () => {
    await addMember({ cityId: TOWN_IDS.forstinning });

    assert.equal((await getAlternatives(lena)).widerRadiusKm, 30);
  });

  test('gives no radius when nobody is within 200 km', async () => {
    await addMember({ cityId: CITY_IDS.vienna });

    assert.equal((await getAlternatives(lena)).widerRadiusKm, null);
  });

  test('tells whether her filters hide anyone', async () => {
    const viewer = await addMember({ minAge: 60 });
    assert.equal(
      (await getAlternatives(viewer)).hasMembersWithoutFilters,
      true,
    );

    await createSkip(context, viewer, lena);

    assert.equal(
      (await getAlternatives(viewer)).hasMembersWithoutFilters,
      false,
    );
  });
});

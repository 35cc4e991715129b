import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';
import { DAY_MS } from '@amikina/rules/durations';
import { INTEREST_KEYS } from '@amikina/rules/interests';
import { PREMIUM } from '@amikina/rules/perks';
import fc from 'fast-check';
import { openDirectConversation } from '../../src/features/chat/actions.js';
import { BOUND_ROW_COUNT } from '../../src/features/discover/suggestions.js';
import { updateMember } from '../../src/features/members/actions.js';
import { blockMember } from '../../src/features/safety/blocks.js';
import { createCheer } from '../support/cheerFactories.js';
import {
  createSkip,
  insertMembers,
  setLastActiveOn,
  TOWN_IDS,
} from '../support/discoverFactories.js';
import {
  queryPlainStack,
  queryPlainSuggestions,
} from '../support/discoverOracle.js';
import {
  CITY_IDS,
  createMember,
  getViewer,
} from '../support/memberFactories.js';
import { startTestServer } from '../support/testServer.js';

const SEED = 20270310;
const MEMBER_COUNT = 2 * BOUND_ROW_COUNT;
const RELATED_MEMBER_COUNT = 300;
const MAX_PAGE_COUNT = 4;
const ACTIVE_DAYS = ['2027-03-08', '2027-03-09', '2027-03-10'];

// The first and last keys cover both ends of the mask, including its sign bit.
const interestsArbitrary = fc.subarray(
  [...INTEREST_KEYS.slice(0, 7), ...INTEREST_KEYS.slice(-7)],
  { maxLength: 10 },
);

let server;
let viewer;

const getDaysAgo = dayCount =>
  new Date(server.context.clock.now() - dayCount * DAY_MS);

const RELATIONS = [
  (context, member) => blockMember(context, viewer.id, member.id),
  (context, member) => blockMember(context, member.id, viewer.id),
  (context, member) => createSkip(context, viewer, member, getDaysAgo(29)),
  (context, member) => createSkip(context, viewer, member, getDaysAgo(31)),
  (context, member) => createSkip(context, member, viewer),
  (context, member) => createCheer(context, viewer, member),
  (context, member) => createCheer(context, member, viewer),
  (context, member) =>
    createCheer(context, viewer, member, { status: 'dismissed' }),
  (context, member) => openDirectConversation(context, viewer.id, member.id),
  ...[
    { status: 'pending_verification' },
    { status: 'suspended' },
    { status: 'deleted' },
    { isHiddenByReports: true },
    { cityId: CITY_IDS.vienna },
    { travelCityId: CITY_IDS.vienna },
    { birthDate: '1960-01-01', isMum: true },
  ].map(
    columns => (context, member) => updateMember(context, member.id, columns),
  ),
];

const listTownIdsAroundMunich = async db => {
  const towns = await db
    .selectFrom('cities')
    .select('id')
    .where(eb => eb.between('lat', 47.8, 48.5))
    .where(eb => eb.between('lon', 11.1, 12.1))
    .orderBy('id')
    .execute();
  return towns.map(town => town.id);
};

// Few distinct dates produce ties, and birthdays on either side of today.
const createMemberArbitrary = townIds =>
  fc.record({
    id: fc.noBias(fc.uuid()),
    cityId: fc.oneof(fc.constant(CITY_IDS.munich), fc.constantFrom(...townIds)),
    interests: interestsArbitrary,
    isMum: fc.boolean(),
    birthDate: fc.constantFrom(
      '1987-03-10',
      '1987-03-11',
      '1996-02-29',
      '1997-03-10',
      '1997-03-11',
    ),
    createdAt: fc.integer({ min: 3, max: 40 }).map(getDaysAgo),
  });

before(async () => {
  server = await startTestServer();
  const { context } = server;
  viewer = await createMember(context, { products: [PREMIUM], photoCount: 0 });
  const townIds = await listTownIdsAroundMunich(context.db);
  const members = await insertMembers(
    context,
    fc.sample(createMemberArbitrary(townIds), {
      seed: SEED,
      numRuns: MEMBER_COUNT,
    }),
  );
  for (const [dayIndex, day] of ACTIVE_DAYS.entries()) {
    const activeMembers = members.filter((_, index) => index % 7 === dayIndex);
    await setLastActiveOn(context, activeMembers, day);
  }
  await Promise.all(
    members
      .slice(0, RELATED_MEMBER_COUNT)
      .map((member, index) =>
        RELATIONS[index % RELATIONS.length](context, member),
      ),
  );
});

after(() => server.close());

const searchArbitrary = fc.record({
  travelCityId: fc.constantFrom(null, TOWN_IDS.dachau, CITY_IDS.vienna),
  radiusKm: fc.constantFrom(5, 25, 40, 200),
  minAge: fc.constantFrom(null, null, 30, 31),
  maxAge: fc.constantFrom(null, null, 31, 39, 40),
  interests: interestsArbitrary,
  isMum: fc.boolean(),
  mumsOnly: fc.boolean(),
});

const listMemberIds = async (path, mumsOnly, maxPageCount) => {
  const ids = [];
  let cursor = '';
  for (let index = 0; index < maxPageCount && cursor !== null; index += 1) {
    const url = `${path}?mumsOnly=${mumsOnly}&cursor=${cursor}`;
    const { body } = await server.sendRequest(viewer, 'GET', url);
    ids.push(...body.items.map(item => item.id));
    cursor = body.nextCursor;
  }
  return { ids, isComplete: cursor === null };
};

for (const [path, queryOracle] of [
  ['/discover', queryPlainStack],
  ['/suggestions', queryPlainSuggestions],
]) {
  const assertEqualsOracle = async ({ mumsOnly, ...changes }, maxPageCount) => {
    const update = await server.sendRequest(viewer, 'PATCH', '/me', changes);
    assert.equal(update.status, 200);

    const { ids, isComplete } = await listMemberIds(
      path,
      mumsOnly,
      maxPageCount,
    );

    const expectedIds = await queryOracle(
      server.context,
      await getViewer(server.context, viewer),
      { mumsOnly, limit: isComplete ? null : ids.length },
    );
    assert.deepEqual(ids, expectedIds);
    return ids;
  };

  test(`${path} equals the plain query for any search`, () =>
    fc.assert(
      fc.asyncProperty(searchArbitrary, async search => {
        await assertEqualsOracle(search, MAX_PAGE_COUNT);
      }),
      { seed: SEED, numRuns: 25 },
    ));

  test(`${path} equals the plain query to its last page`, async () => {
    const widestSearch = {
      travelCityId: null,
      radiusKm: 200,
      minAge: null,
      maxAge: null,
      interests: INTEREST_KEYS.slice(0, 5),
      mumsOnly: false,
    };

    const ids = await assertEqualsOracle(widestSearch, Infinity);

    assert.ok(ids.length > BOUND_ROW_COUNT);
  });
}

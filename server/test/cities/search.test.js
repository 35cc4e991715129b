import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { selectCitiesInRange } from '../../src/features/cities/distance.js';
import { CITY_IDS } from '../support/memberFactories.js';
import { startTestServer } from '../support/testServer.js';

const server = await startTestServer();
after(() => server.close());

const searchCities = async query =>
  (
    await server.sendRequest(
      null,
      'GET',
      `/cities?q=${encodeURIComponent(query)}`,
    )
  ).body.items;

const listNamesInRange = async (cityId, radiusKm) => {
  const cities = await server.context.db
    .selectFrom(selectCitiesInRange(cityId, radiusKm).as('inRange'))
    .innerJoin('cities', 'cities.id', 'inRange.id')
    .select('name')
    .execute();
  return cities.map(city => city.name);
};

for (const [query, expected] of [
  ['München', 'Munich DE'],
  ['Mu\u0308nchen', 'Munich DE'],
  ['Muenchen', 'Munich DE'],
  [' munchen ', 'Munich DE'],
  ['Munich', 'Munich DE'],
  ['Mün', 'Munich DE'],
  ['Munich, Germany', 'Munich DE'],
  ['Wien', 'Vienna AT'],
  ['Giessen', 'Gießen DE'],
  ['Lodz', 'Łódź PL'],
  ['Köln', 'Köln DE'],
  ['be', 'Berlin DE'],
  ['Bern', 'Bern CH'],
  ['Ulm', 'Ulm DE'],
  ['St. Pölten', 'Sankt Pölten AT'],
  ['Frankfurt', 'Frankfurt am Main DE'],
  ['Baden, Austria', 'Baden AT'],
  ['Paris Texas', 'Paris US'],
  ['Київ', 'Kyiv UA'],
]) {
  test(`"${query}" finds ${expected} first`, async () => {
    const [city] = await searchCities(query);
    assert.equal(`${city.name} ${city.country}`, expected);
  });
}

test('a city has its GeoNames id, region and time zone', async () => {
  const [city] = await searchCities('Munich');
  assert.deepEqual(city, {
    id: CITY_IDS.munich,
    name: 'Munich',
    region: 'Bavaria',
    country: 'DE',
    countryName: 'Germany',
    timezone: 'Europe/Berlin',
  });
});

test('SQL wildcards match nothing', async () => {
  assert.deepEqual(await searchCities('%'), []);
  assert.deepEqual(await searchCities('__'), []);
});

test('an empty query lists the largest cities', async () => {
  const cities = await searchCities('');
  assert.ok(cities.some(city => city.id === CITY_IDS.berlin));
});

for (const [centerId, inside, outside] of [
  [CITY_IDS.munich, 'Hallbergmoos', 'Forstinning'],
  [CITY_IDS.vienna, 'Baden', 'Orth an der Donau'],
]) {
  test(`${inside} is within 25 km and ${outside} is not`, async () => {
    const names = await listNamesInRange(centerId, 25);
    assert.deepEqual(
      [names.includes(inside), names.includes(outside)],
      [true, false],
    );
    assert.ok((await listNamesInRange(centerId, 26)).includes(outside));
  });
}

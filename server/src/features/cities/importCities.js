import fs from 'node:fs';
import readline from 'node:readline';
import zlib from 'node:zlib';
import { sql } from 'kysely';
import { foldName } from './foldName.js';

const CITIES_FILE = new URL('../../../data/cities.ndjson.gz', import.meta.url);
const INSERT_BATCH_SIZE = 5000;

// A name's rank is 100 points per factor of ten in population, plus these.
const MAIN_NAME_BONUS = 100;
const EUROPE_BONUS = 150;

const AIRPORT_CODE = /^[A-Z]{3,4}$/;
const UMLAUT_SPELLINGS = { ä: 'ae', ö: 'oe', ü: 'ue' };

const listSpellings = name => [
  foldName(name),
  // Keeps "Sankt" and "Saint" whole, so that they match while half typed.
  foldName(name.replace(/[\s-]/g, '')),
  foldName(
    name.toLowerCase().replace(/[äöü]/g, umlaut => UMLAUT_SPELLINGS[umlaut]),
  ),
];

const toNameRows = city => {
  const rank =
    Math.round(100 * Math.log10(city.population)) +
    (city.timezone.startsWith('Europe/') ? EUROPE_BONUS : 0);
  const otherNames = city.otherNames.filter(name => !AIRPORT_CODE.test(name));
  const ranksByName = new Map([
    ...otherNames.flatMap(listSpellings).map(name => [name, rank]),
    ...listSpellings(city.name).map(name => [name, rank + MAIN_NAME_BONUS]),
  ]);
  ranksByName.delete('');
  return Array.from(ranksByName, ([name, nameRank]) => ({
    city_id: city.id,
    name,
    rank: nameRank,
  }));
};

const insertRows = (db, table, rows) =>
  sql`
    insert into ${sql.table(table)}
    select * from json_populate_recordset(null::${sql.table(table)}, ${JSON.stringify(rows)})
  `.execute(db);

async function* readCityBatches() {
  const input = fs.createReadStream(CITIES_FILE).pipe(zlib.createGunzip());
  let batch = [];
  for await (const line of readline.createInterface({ input })) {
    batch.push(JSON.parse(line));
    if (batch.length === INSERT_BATCH_SIZE) {
      yield batch;
      batch = [];
    }
  }
  yield batch;
}

/** Fills `cities` and `city_names` from the GeoNames extract. */
export const importCities = async db => {
  for await (const cities of readCityBatches()) {
    await insertRows(db, 'cities', cities);
    await insertRows(db, 'city_names', cities.flatMap(toNameRows));
  }
};

import assert from 'node:assert/strict';
import { test } from 'node:test';
import { CITY_IDS } from '../support/memberFactories.js';
import { setUpEventFixture } from './fixture.js';

const DACHAU_ID = '2939623';
const AUGSBURG_ID = '2954172';

const fixture = setUpEventFixture();
const { addEvent, addMember, listTitles, readBody, sendCommand } = fixture;

const addRegionalEvents = () =>
  Promise.all(
    [
      ['Dachau', DACHAU_ID, '2027-03-11T10:00'],
      ['Munich', CITY_IDS.munich, '2027-03-12T10:00'],
      ['Augsburg', AUGSBURG_ID, '2027-03-13T10:00'],
      ['Vienna', CITY_IDS.vienna, '2027-03-14T10:00'],
    ].map(([title, cityId, localStart]) =>
      addEvent({ title, cityId, localStart }),
    ),
  );

test('the list covers 25 km around her city, soonest first', async () => {
  await addRegionalEvents();
  assert.deepEqual(await listTitles(fixture.guest), ['Dachau', 'Munich']);
});

test('a premium radius widens the list', async () => {
  await addRegionalEvents();
  const member = await addMember({ products: ['premium'], radiusKm: 100 });
  assert.deepEqual(await listTitles(member), ['Dachau', 'Munich', 'Augsburg']);
});

test('her travel city is the default centre', async () => {
  await addRegionalEvents();
  const traveller = await addMember({ travelCityId: CITY_IDS.vienna });
  assert.deepEqual(await listTitles(traveller), ['Vienna']);
});

test('the city filter moves the centre', async () => {
  await addRegionalEvents();
  const url = `/events?cityId=${CITY_IDS.vienna}`;
  assert.deepEqual(await listTitles(fixture.guest, url), ['Vienna']);
});

for (const [query, expectedTitles] of [
  ['category=sports', ['Swim', 'Run']],
  ['date=2027-03-12', ['Run', 'Brunch']],
  ['date=2027-03-12&category=sports', ['Run']],
]) {
  test(`the filter ${query} narrows the list`, async () => {
    for (const [title, category, localStart] of [
      ['Swim', 'sports', '2027-03-11T23:30'],
      ['Run', 'sports', '2027-03-12T00:30'],
      ['Brunch', 'coffee', '2027-03-12T11:00'],
    ]) {
      await addEvent({ title, category, localStart });
    }
    assert.deepEqual(
      await listTitles(fixture.guest, `/events?${query}`),
      expectedTitles,
    );
  });
}

for (const [field, value] of [
  ['date', '2027-02-30'],
  ['category', 'dinner'],
  ['cityId', '1'],
  ['cursor', 'nonsense'],
]) {
  test(`an invalid ${field} filter is refused by name`, async () => {
    const body = await readBody(fixture.guest, `/events?${field}=${value}`);
    assert.deepEqual(Object.keys(body.error.fields), [field]);
  });
}

test('paging returns each event once when starts are equal', async () => {
  const events = await Promise.all(
    Array.from({ length: 33 }, (_, index) =>
      addEvent({
        cityId: index % 2 ? DACHAU_ID : CITY_IDS.munich,
        recurrence: index % 3 ? 'none' : 'weekly',
      }),
    ),
  );
  for (const url of ['/events?', '/events?date=2027-03-13&']) {
    const first = await readBody(fixture.guest, url);
    const second = await readBody(
      fixture.guest,
      `${url}cursor=${first.nextCursor}`,
    );
    assert.equal(second.nextCursor, null);
    assert.deepEqual(
      [...first.items, ...second.items].map(item => item.id),
      events.map(event => event.id).sort(),
    );
  }
});

test('a past event leaves every list', async () => {
  await addEvent();
  fixture.context.clock.setTime('2027-03-13T15:00:00Z');
  for (const url of ['/events', '/events?date=2027-03-13', '/events/mine']) {
    assert.deepEqual(await listTitles(fixture.host, url), []);
  }
});

test('a cancelled event is listed only among her own events', async () => {
  const { host, guest } = fixture;
  const event = await addEvent({ guests: [guest] });
  await sendCommand(host, event, 'cancel');
  assert.deepEqual(await listTitles(guest), []);
  assert.deepEqual(await listTitles(guest, `/members/${host.id}/events`), []);
  assert.deepEqual(await listTitles(guest, '/events/mine'), [event.title]);
});

test('a profile lists the upcoming events that she attends', async () => {
  const { guest, stranger } = fixture;
  await addEvent({ title: 'Joined', guests: [guest] });
  await addEvent({ title: 'Not joined' });
  const url = `/members/${guest.id}/events`;
  assert.deepEqual(await listTitles(stranger, url), ['Joined']);
});

test('an unverified member sees neither the place nor the participants', async () => {
  const event = await addEvent({ guests: [fixture.guest] });
  const newcomer = await addMember({ status: 'pending_verification' });
  const { items } = await readBody(newcomer, '/events');
  const detail = await fixture.readEvent(newcomer, event);
  assert.deepEqual(
    [items[0].place, detail.place, detail.participants],
    [null, null, null],
  );
});

test('an unverified member cannot list the events on a profile', async () => {
  const newcomer = await addMember({ status: 'pending_verification' });
  const body = await readBody(newcomer, `/members/${fixture.host.id}/events`);
  assert.equal(body.error.code, 'unverified');
});

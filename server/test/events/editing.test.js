import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { buildEventInput } from '../support/eventFactories.js';
import { CITY_IDS, createPhoto } from '../support/memberFactories.js';
import { setUpEventFixture } from './fixture.js';

const fixture = setUpEventFixture();
const { addEvent, addMember, editEvent, sendCommand, sendRequest } = fixture;

const postEvent = (overrides, member = fixture.host) =>
  sendRequest(
    member,
    'POST',
    '/events',
    buildEventInput(fixture.context, overrides),
  );

const fetchPhotoStatus = async photoUrl => {
  const { pathname, search } = new URL(photoUrl);
  return (await sendRequest(null, 'GET', pathname + search)).status;
};

test('the start is wall-clock time in the city of the event', async () => {
  const { body } = await postEvent({
    cityId: CITY_IDS.losAngeles,
    localStart: '2027-03-20T19:00',
  });
  assert.equal(body.timezone, 'America/Los_Angeles');
  assert.equal(body.startAt, '2027-03-21T02:00:00.000Z');
});

test('a new event is open, with its host as the only participant', async () => {
  const { body } = await postEvent({ capacity: 2 });
  assert.equal(body.status, 'open');
  assert.equal(body.role, 'host');
  assert.equal(body.participantCount, 1);
  assert.deepEqual(
    body.participants.map(member => member.id),
    [fixture.host.id],
  );
});

const INVALID_FIELDS = [
  ['a blank title', { title: '   ' }],
  ['a title of 2 characters', { title: ' ab ' }],
  ['a title of 81 characters', { title: 'a'.repeat(81) }],
  ['a description of 1001 characters', { description: 'a'.repeat(1001) }],
  ['an unknown category', { category: 'dinner' }],
  ['an unknown city', { cityId: '1' }],
  ['a blank place', { place: ' ' }],
  ['a place of 121 characters', { place: 'a'.repeat(121) }],
  ['a day that does not exist', { localStart: '2027-04-31T10:00' }],
  ['a start one minute ago', { localStart: '2027-03-10T10:59' }],
  ['a start in three years', { localStart: '2030-03-10T10:00' }],
  ['an unknown recurrence', { recurrence: 'daily' }],
  ['a capacity of 1', { capacity: 1 }],
  ['a capacity of 51', { capacity: 51 }],
  ['a fractional capacity', { capacity: 2.5 }],
];

for (const [name, fields] of INVALID_FIELDS) {
  test(`${name} is refused at its field, when creating and editing`, async () => {
    const responses = [
      await postEvent(fields),
      await editEvent(await addEvent(), fields),
    ];
    for (const { status, body } of responses) {
      assert.equal(status, 400);
      assert.deepEqual(Object.keys(body.error.fields), Object.keys(fields));
    }
  });
}

test('values at the upper limits are accepted, counted in code points', async () => {
  const { status } = await postEvent({
    title: '🌸'.repeat(80),
    description: '🌸'.repeat(1000),
    capacity: 50,
  });
  assert.equal(status, 200);
});

test('untidy input gives the same event as clean input', async () => {
  const { body } = await postEvent({
    title: "  <b>';   -- ",
    category: ' Coffee',
    capacity: ' ',
  });
  assert.deepEqual(
    [body.title, body.category, body.capacity],
    ["<b>'; --", 'coffee', null],
  );
});

test('an unverified member cannot host', async () => {
  const newcomer = await addMember({ status: 'pending_verification' });
  const { body } = await postEvent({}, newcomer);
  assert.equal(body.error.code, 'unverified');
});

test('only the host edits, cancels and invites', async () => {
  const { guest, stranger } = fixture;
  const event = await addEvent({ guests: [guest] });
  const responses = await Promise.all([
    editEvent(event, { title: 'Mine now' }, guest),
    sendCommand(guest, event, 'cancel'),
    sendCommand(guest, event, 'invitations', { userId: stranger.id }),
    sendRequest(guest, 'GET', `/events/${event.id}/friends`),
  ]);
  assert.deepEqual(
    responses.map(response => response.status),
    [403, 403, 403, 403],
  );
});

test('an edit keeps the fields that it leaves out', async () => {
  const event = await addEvent({ capacity: 5, recurrence: 'weekly' });
  const before = await fixture.readEvent(fixture.host, event);
  const { body } = await editEvent(event, { title: 'Tea instead' });
  assert.deepEqual(body, { ...before, title: 'Tea instead' });
});

test('the capacity cannot be edited below the attendance', async () => {
  const event = await addEvent({ guests: [fixture.guest, fixture.stranger] });
  const { body } = await editEvent(event, { capacity: 2 });
  assert.match(body.error.fields.capacity, /^3 women are already going/);
});

test('removing the capacity reopens a full event', async () => {
  const event = await addEvent({ capacity: 2, guests: [fixture.guest] });
  const { body } = await editEvent(event, { capacity: null });
  assert.equal(body.status, 'open');
});

test('an event that has begun can be edited with its start unchanged', async () => {
  const event = await addEvent({
    cityId: CITY_IDS.losAngeles,
    localStart: '2027-03-11T10:00',
  });
  fixture.context.clock.setTime('2027-03-11T23:59:00Z');
  const { body } = await editEvent(event, {
    localStart: event.localStart,
    place: 'Next door',
  });
  assert.equal(body.place, 'Next door');
});

test('a cancelled event cannot be edited', async () => {
  const event = await addEvent();
  await sendCommand(fixture.host, event, 'cancel');
  const { body } = await editEvent(event, { title: 'Back on' });
  assert.equal(body.error.code, 'event_cancelled');
});

test('an edit that repeats the photo id keeps the photo', async () => {
  const photo = await createPhoto(fixture.context, fixture.host);
  const event = await addEvent({ photoId: photo.id });
  const { body } = await editEvent(event, { title: 'Tea', photoId: photo.id });
  assert.equal(await fetchPhotoStatus(body.photoUrl), 200);
});

test('a replaced photo is no longer served', async () => {
  const { context, host } = fixture;
  const oldPhoto = await createPhoto(context, host);
  const newPhoto = await createPhoto(context, host);
  const event = await addEvent({ photoId: oldPhoto.id });
  const { body } = await editEvent(event, { photoId: newPhoto.id });
  assert.equal(body.photo.id, newPhoto.id);
  assert.equal(await fetchPhotoStatus(event.photoUrl), 404);
});

test('the upload of another member is refused as the photo', async () => {
  const photo = await createPhoto(fixture.context, fixture.stranger);
  const { body } = await postEvent({ photoId: photo.id });
  assert.deepEqual(Object.keys(body.error.fields), ['photoId']);
});

test('a repeated clientId stores one event', async () => {
  const photo = await createPhoto(fixture.context, fixture.host);
  const fields = { clientId: randomUUID(), photoId: photo.id };
  const [first, second] = await Promise.all([
    postEvent(fields),
    postEvent(fields),
  ]);
  assert.equal(second.body.id, first.body.id);
  assert.equal((await fixture.listTitles(fixture.host)).length, 1);
});

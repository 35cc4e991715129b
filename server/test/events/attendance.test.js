import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { openDirectConversation } from '../../src/features/chat/actions.js';
import { createMessage } from '../support/chatFactories.js';
import {
  collectPushes,
  createPushToken,
} from '../support/notificationFactories.js';
import { setUpEventFixture } from './fixture.js';

const fixture = setUpEventFixture();
const { addEvent, addMember, listTitles, readEvent, sendCommand } = fixture;

const inviteGuest = async event => {
  const { context, host, guest } = fixture;
  await openDirectConversation(context, host.id, guest.id);
  return sendCommand(host, event, 'invitations', { userId: guest.id });
};

test('the host counts toward the capacity', async () => {
  const event = await addEvent({ capacity: 2, guests: [fixture.guest] });
  const { body } = await sendCommand(fixture.stranger, event, 'join');
  assert.equal(event.status, 'full');
  assert.equal(body.error.code, 'event_full');
});

test('leaving reopens a full event', async () => {
  const event = await addEvent({ capacity: 2, guests: [fixture.guest] });
  const { body } = await sendCommand(fixture.guest, event, 'leave');
  assert.deepEqual([body.status, body.participantCount], ['open', 1]);
});

test('30 parallel joins for the last seat admit exactly one', async () => {
  const event = await addEvent({ capacity: 2 });
  const members = await Promise.all(
    Array.from({ length: 30 }, () => addMember()),
  );
  const responses = await Promise.all(
    members.map(member => sendCommand(member, event, 'join')),
  );
  assert.deepEqual(
    responses.map(({ body }) => body.role ?? body.error.code).sort(),
    [...Array(29).fill('event_full'), 'participant'],
  );
  assert.equal((await readEvent(fixture.host, event)).participants.length, 2);
});

test('a repeated join takes one seat, even the last one', async () => {
  const event = await addEvent({ capacity: 2 });
  const responses = await Promise.all(
    [1, 2, 3].map(() => sendCommand(fixture.guest, event, 'join')),
  );
  assert.deepEqual(
    responses.map(({ body }) => body.participantCount),
    [2, 2, 2],
  );
});

test('a repeated leave frees one seat', async () => {
  const event = await addEvent({ guests: [fixture.guest, fixture.stranger] });
  await sendCommand(fixture.guest, event, 'leave');
  const { body } = await sendCommand(fixture.guest, event, 'leave');
  assert.equal(body.participantCount, 2);
});

test('the host cannot leave', async () => {
  const { body } = await sendCommand(fixture.host, await addEvent(), 'leave');
  assert.equal(body.error.code, 'forbidden');
});

test('joining an unknown event gives 404', async () => {
  const unknown = { id: randomUUID() };
  assert.equal((await sendCommand(fixture.guest, unknown, 'join')).status, 404);
});

test('an unverified member cannot join', async () => {
  const newcomer = await addMember({ status: 'pending_verification' });
  const { body } = await sendCommand(newcomer, await addEvent(), 'join');
  assert.equal(body.error.code, 'unverified');
});

test('a cancelled event cannot be joined', async () => {
  const event = await addEvent();
  await sendCommand(fixture.host, event, 'cancel');
  const { body } = await sendCommand(fixture.guest, event, 'join');
  assert.equal(body.error.code, 'event_cancelled');
});

test('an event becomes past six hours after its start', async () => {
  const { context, guest } = fixture;
  const event = await addEvent({ localStart: '2027-03-13T10:00' });
  context.clock.setTime('2027-03-13T14:59:59Z');
  assert.equal((await readEvent(guest, event)).status, 'open');
  context.clock.setTime('2027-03-13T15:00:00Z');
  assert.equal((await readEvent(guest, event)).status, 'past');
});

test('a past event cannot be joined', async () => {
  const event = await addEvent();
  fixture.context.clock.setTime('2027-04-01T10:00:00Z');
  const { body } = await sendCommand(fixture.guest, event, 'join');
  assert.equal(body.error.code, 'event_past');
});

test('joining lets her write in the group chat under her name', async () => {
  const { context, guest } = fixture;
  const { body } = await sendCommand(guest, await addEvent(), 'join');
  const message = await createMessage(
    context,
    guest,
    body.conversationId,
    'Hi',
  );
  assert.equal(message.senderName, 'Sofia');
});

test('leaving takes her out of the group chat', async () => {
  const { context, guest } = fixture;
  const event = await addEvent({ guests: [guest] });
  const { body } = await sendCommand(guest, event, 'leave');
  assert.equal(body.conversationId, null);
  await assert.rejects(
    createMessage(context, guest, event.conversationId, 'Hi'),
    { code: 'not_found' },
  );
});

test('leaving clears the unread badge of the group chat', async () => {
  const { context, host, guest } = fixture;
  const readBadge = () => fixture.readBody(guest, '/conversations');
  const event = await addEvent({ guests: [guest] });
  await createMessage(context, host, event.conversationId, 'Hi');
  assert.equal((await readBadge()).unreadCount, 1);
  await sendCommand(guest, event, 'leave');
  assert.equal((await readBadge()).unreadCount, 0);
});

test('an invitation is listed, but holds no seat and opens no chat', async () => {
  const event = await addEvent();
  await inviteGuest(event);
  const { items } = await fixture.readBody(
    fixture.guest,
    '/events/invitations',
  );
  assert.deepEqual(
    items.map(item => [item.id, item.participantCount, item.conversationId]),
    [[event.id, 1, null]],
  );
});

test('a repeated invitation notifies once', async () => {
  await createPushToken(fixture.context, fixture.guest);
  const event = await addEvent();
  await inviteGuest(event);
  await inviteGuest(event);
  const pushes = await collectPushes(fixture.context, fixture.guest);
  assert.deepEqual(
    pushes.map(push => push.body),
    ['Lena has invited you for Saturday 13 March at 10:00.'],
  );
});

test('inviting a guest leaves her seat alone', async () => {
  const event = await addEvent({ guests: [fixture.guest] });
  await inviteGuest(event);
  assert.equal((await readEvent(fixture.guest, event)).role, 'participant');
});

for (const [actor, command] of [
  ['guest', 'join'],
  ['guest', 'leave'],
  ['host', 'cancel'],
]) {
  test(`${command} by the ${actor} removes the invitation`, async () => {
    const event = await addEvent();
    await inviteGuest(event);
    await sendCommand(fixture[actor], event, command);
    assert.deepEqual(
      await listTitles(fixture.guest, '/events/invitations'),
      [],
    );
  });
}

test('a member without a direct chat cannot be invited', async () => {
  const { host, stranger } = fixture;
  const { status } = await sendCommand(host, await addEvent(), 'invitations', {
    userId: stranger.id,
  });
  assert.equal(status, 404);
});

test('a friend who blocked the host cannot be invited', async () => {
  await fixture.blockMember(fixture.guest, fixture.host);
  assert.equal((await inviteGuest(await addEvent())).status, 404);
});

test('the friends list names her direct chats with their roles', async () => {
  const { context, host } = fixture;
  const event = await addEvent();
  const anna = await addMember({ firstName: 'anna' });
  await openDirectConversation(context, host.id, anna.id);
  await inviteGuest(event);
  const { items } = await fixture.readBody(host, `/events/${event.id}/friends`);
  assert.deepEqual(
    items.map(item => [item.firstName, item.role]),
    [
      ['anna', null],
      ['Sofia', 'invited'],
    ],
  );
});

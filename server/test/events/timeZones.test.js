import assert from 'node:assert/strict';
import { before, describe, test } from 'node:test';
import { MESSAGE_NEW } from '@amikina/rules/socketEvents';
import { createMessage } from '../support/chatFactories.js';
import {
  collectPushes,
  createPushToken,
} from '../support/notificationFactories.js';
import { collectEvents } from '../support/testSocket.js';
import { setUpEventFixture } from './fixture.js';

const fixture = setUpEventFixture();
const { addEvent, readBody } = fixture;

/** Returns the only event's `startAt` at each of `instants`, on which list and detail must agree. */
const readStartsAt = async (event, instants) => {
  const starts = [];
  for (const instant of instants) {
    fixture.context.clock.setTime(instant);
    const detail = await fixture.readEvent(fixture.guest, event);
    const { items } = await readBody(fixture.guest, '/events');
    assert.equal(items[0].startAt, detail.startAt);
    starts.push(detail.startAt);
  }
  return starts;
};

const listLocalStartsOn = async dates => {
  const pages = await Promise.all(
    dates.map(date => readBody(fixture.guest, `/events?date=${date}`)),
  );
  return pages.flatMap(page => page.items.map(item => item.localStart));
};

/** Returns on which of her surfaces `message` shows. */
const findMessageTraces = async (member, socket, message) => {
  const isMessage = candidate => candidate?.id === message.id;
  const url = `/conversations/${message.conversationId}`;
  const conversation = await readBody(member, url);
  return {
    live: (await collectEvents(socket, MESSAGE_NEW)).some(isMessage),
    text: (await readBody(member, `${url}/messages`)).items.some(isMessage),
    preview: isMessage(conversation.lastMessage),
    badge: conversation.unreadCount > 0,
    push: (await collectPushes(fixture.context, member)).length > 0,
  };
};

for (const serverZone of ['Europe/Berlin', 'America/Los_Angeles', 'UTC']) {
  describe(`with the server in ${serverZone}`, () => {
    before(() => {
      process.env.TZ = serverZone;
    });

    test('a weekly event keeps its wall-clock time when the clocks change', async () => {
      const event = await addEvent({
        recurrence: 'weekly',
        localStart: '2027-03-23T19:00',
      });
      assert.deepEqual(
        await readStartsAt(event, ['2027-03-23T23:59Z', '2027-03-24T00:00Z']),
        ['2027-03-23T18:00:00.000Z', '2027-03-30T17:00:00.000Z'],
      );
    });

    test('a monthly event on the 31st uses the last day of shorter months', async () => {
      fixture.context.clock.setTime('2027-01-10T10:00Z');
      const event = await addEvent({
        recurrence: 'monthly',
        localStart: '2027-01-31T19:00',
      });
      assert.deepEqual(
        await readStartsAt(event, ['2027-02-02', '2027-03-02', '2027-04-02']),
        [
          '2027-02-28T18:00:00.000Z',
          '2027-03-31T17:00:00.000Z',
          '2027-04-30T17:00:00.000Z',
        ],
      );
    });

    test('a skipped time moves forward once, and a doubled time takes the first', async () => {
      const event = await addEvent({
        recurrence: 'weekly',
        localStart: '2027-03-21T02:30',
      });
      assert.deepEqual(
        await readStartsAt(event, ['2027-03-25', '2027-04-01', '2027-10-28']),
        [
          '2027-03-28T01:30:00.000Z',
          '2027-04-04T00:30:00.000Z',
          '2027-10-31T00:30:00.000Z',
        ],
      );
    });

    test('the date filter finds a weekly event by any occurrence', async () => {
      await addEvent({ recurrence: 'weekly', localStart: '2027-03-23T00:30' });
      assert.deepEqual(
        await listLocalStartsOn([
          '2027-03-16',
          '2027-03-23',
          '2027-06-07',
          '2027-06-08',
        ]),
        ['2027-03-23T00:30', '2027-06-08T00:30'],
      );
    });

    test('the date filter finds a monthly event by any occurrence', async () => {
      await addEvent({ recurrence: 'monthly', localStart: '2027-03-31T23:30' });
      assert.deepEqual(
        await listLocalStartsOn([
          '2027-04-30',
          '2027-05-30',
          '2028-02-28',
          '2028-02-29',
        ]),
        ['2027-04-30T23:30', '2028-02-29T23:30'],
      );
    });

    test('a group message reaches everyone but the member who blocked its sender', async () => {
      const { context, server, host, guest, stranger: sender } = fixture;
      const event = await addEvent({ guests: [sender, guest] });
      await fixture.blockMember(guest, sender);
      await createPushToken(context, guest);
      await createPushToken(context, host);
      const guestSocket = await server.connectSocket(guest);
      const hostSocket = await server.connectSocket(host);

      const message = await createMessage(
        context,
        sender,
        event.conversationId,
        'See you there',
      );

      assert.deepEqual(await findMessageTraces(guest, guestSocket, message), {
        live: false,
        text: false,
        preview: false,
        badge: false,
        push: false,
      });
      assert.deepEqual(await findMessageTraces(host, hostSocket, message), {
        live: true,
        text: true,
        preview: true,
        badge: true,
        push: true,
      });
    });
  });
}

test('a series is never past, and stays full', async () => {
  const event = await addEvent({
    recurrence: 'weekly',
    capacity: 2,
    guests: [fixture.guest],
  });
  fixture.context.clock.setTime('2031-01-01T10:00Z');
  assert.equal((await fixture.readEvent(fixture.guest, event)).status, 'full');
});

test('editing the time in a short month keeps a series on the 31st', async () => {
  const event = await addEvent({
    recurrence: 'monthly',
    localStart: '2027-03-31T19:00',
  });
  fixture.context.clock.setTime('2027-04-10T10:00Z');
  await fixture.editEvent(event, { localStart: '2027-04-30T20:00' });
  assert.deepEqual(await readStartsAt(event, ['2027-04-11', '2027-05-11']), [
    '2027-04-30T18:00:00.000Z',
    '2027-05-31T18:00:00.000Z',
  ]);
});

test('a cancelled series stays on the occurrence that was next', async () => {
  const { context, host } = fixture;
  const event = await addEvent({ recurrence: 'weekly' });
  context.clock.setTime('2027-03-18T10:00Z');
  await fixture.sendCommand(host, event, 'cancel');
  context.clock.setTime('2027-05-01T10:00Z');
  const { status, localStart } = await fixture.readEvent(host, event);
  assert.deepEqual([status, localStart], ['cancelled', '2027-03-20T10:00']);
});

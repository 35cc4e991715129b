import assert from 'node:assert/strict';
import { test } from 'node:test';
import { EVENT_WATCH } from '@amikina/rules/events';
import { EVENT_UPDATED, MESSAGE_NEW } from '@amikina/rules/socketEvents';
import { CITY_IDS } from '../support/memberFactories.js';
import {
  collectPushes,
  createPushToken,
} from '../support/notificationFactories.js';
import { collectEvents } from '../support/testSocket.js';
import { setUpEventFixture } from './fixture.js';

const fixture = setUpEventFixture();
const { addEvent, editEvent, sendCommand } = fixture;

const cancelEvent = event => sendCommand(fixture.host, event, 'cancel');

const collectMails = async member => {
  await fixture.server.runJobs();
  return fixture.context.mailer.sentMails.filter(
    mail => mail.to === member.email,
  );
};

/** Runs `changeEvent(event)` and returns the texts that reach a guest on each channel. */
const collectNotices = async changeEvent => {
  const { context, server, guest } = fixture;
  const event = await addEvent({ guests: [guest] });
  await createPushToken(context, guest);
  const socket = await server.connectSocket(guest);
  await changeEvent(event);
  return {
    chat: (await collectEvents(socket, MESSAGE_NEW)).map(({ text }) => text),
    push: (await collectPushes(context, guest)).map(({ body }) => body),
    mail: (await collectMails(guest)).map(({ text }) => text.split('\n\n')[1]),
  };
};

const buildExpectedNotices = texts => ({
  chat: texts,
  push: texts,
  mail: texts,
});

for (const [changes, expectedTexts] of [
  [{ localStart: '2027-03-14T11:30' }, ['New time: Sunday 14 March at 11:30']],
  [
    { recurrence: 'weekly' },
    ['New time: Saturday 13 March at 10:00 (repeats weekly)'],
  ],
  [{ place: "<b>'; --" }, ["New place: <b>'; --, Munich"]],
  [{ cityId: CITY_IDS.vienna }, ['New place: Café Isarblick, Vienna']],
  [{ title: 'Tea', localStart: '2027-03-13T10:00' }, []],
]) {
  test(`an edited ${Object.keys(changes)[0]} sends ${expectedTexts.length} notice on each channel`, async () => {
    assert.deepEqual(
      await collectNotices(event => editEvent(event, changes)),
      buildExpectedNotices(expectedTexts),
    );
  });
}

test('a cancellation notifies once on each channel, even when repeated', async () => {
  assert.deepEqual(
    await collectNotices(event =>
      Promise.all([cancelEvent(event), cancelEvent(event)]),
    ),
    buildExpectedNotices([
      'This event has been cancelled. It was planned for Saturday 13 March at 10:00.',
    ]),
  );
});

test('the host gets no push or mail about her own cancellation', async () => {
  const { context, host, guest } = fixture;
  await createPushToken(context, host);
  await cancelEvent(await addEvent({ guests: [guest] }));
  assert.deepEqual(await collectPushes(context, host), []);
  assert.deepEqual(await collectMails(host), []);
});

test('event:updated tells a guest what changed', async () => {
  const { server, guest, stranger } = fixture;
  const event = await addEvent({ guests: [guest] });
  const socket = await server.connectSocket(guest);
  await editEvent(event, { title: 'Tea' });
  await sendCommand(stranger, event, 'join');
  await cancelEvent(event);
  assert.deepEqual(
    await collectEvents(socket, EVENT_UPDATED),
    [['title'], ['participants', 'participantCount', 'status'], ['status']].map(
      changes => ({ eventId: event.id, changes }),
    ),
  );
});

test('event:updated does not reveal that a blocked member joined', async () => {
  const { server, guest, stranger } = fixture;
  const event = await addEvent({ guests: [guest] });
  await fixture.blockMember(stranger, guest);
  const socket = await server.connectSocket(guest);
  await sendCommand(stranger, event, 'join');
  assert.deepEqual(await collectEvents(socket, EVENT_UPDATED), []);
});

const watchEvent = async (member, event) => {
  const socket = await fixture.server.connectSocket(member);
  const reply = await socket.emitWithAck(EVENT_WATCH, { eventId: event.id });
  return { socket, reply };
};

test('event:updated reaches a member who has the event open', async () => {
  const event = await addEvent();
  const { socket } = await watchEvent(fixture.stranger, event);
  await cancelEvent(event);
  assert.deepEqual(await collectEvents(socket, EVENT_UPDATED), [
    { eventId: event.id, changes: ['status'] },
  ]);
});

test('a watcher hears nothing once the host has blocked her', async () => {
  const { host, guest, stranger } = fixture;
  const event = await addEvent();
  const { socket } = await watchEvent(stranger, event);
  await fixture.blockMember(host, stranger);
  await sendCommand(guest, event, 'join');
  assert.deepEqual(await collectEvents(socket, EVENT_UPDATED), []);
});

test('a hidden event cannot be watched', async () => {
  await fixture.blockMember(fixture.host, fixture.stranger);
  const { reply } = await watchEvent(fixture.stranger, await addEvent());
  assert.equal(reply.error.code, 'not_found');
});

test('the group chat follows the title', async () => {
  const event = await addEvent();
  await editEvent(event, { title: 'Tea' });
  const url = `/conversations/${event.conversationId}`;
  assert.equal((await fixture.readBody(fixture.host, url)).title, 'Tea');
});

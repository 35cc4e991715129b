import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { DAY_MS } from '@amikina/rules/durations';
import { MESSAGE_NEW, MESSAGE_SEND } from '@amikina/rules/socketEvents';
import { createDirectChat, createGroupChat } from '../support/chatFactories.js';
import { createSuggestion } from '../support/meetingFactories.js';
import { CITY_IDS } from '../support/memberFactories.js';
import {
  collectPushes,
  createPushToken,
} from '../support/notificationFactories.js';
import { collectEvents } from '../support/testSocket.js';
import { startMeetingServer } from './meetingServer.js';

const server = await startMeetingServer();
const { context } = server;

const buildPayload = (conversationId, overrides) => ({
  clientId: randomUUID(),
  conversationId,
  meetSuggestion: {
    dateTime: '2027-03-13T10:00',
    place: 'Café Luitpold',
    ...overrides,
  },
});

const sendPayload = async (member, payload) =>
  (await server.connectSocket(member)).emitWithAck(MESSAGE_SEND, payload);

const sendSuggestion = async overrides => {
  const { lena, conversationId } = await createDirectChat(context);
  return sendPayload(lena, buildPayload(conversationId, overrides));
};

test('the other member receives the card with its message', async () => {
  const { lena, sofia, conversationId } = await createDirectChat(context);
  const sofiaSocket = await server.connectSocket(sofia);
  const { message } = await sendPayload(lena, buildPayload(conversationId));
  const { id } = message.meetSuggestion;
  const time = {
    dateTime: '2027-03-13T09:00:00.000Z',
    localDateTime: '2027-03-13T10:00',
  };
  assert.deepEqual(message.meetSuggestion, {
    id,
    threadId: id,
    conversationId,
    version: 1,
    status: 'proposed',
    place: 'Café Luitpold',
    timezone: 'Europe/Berlin',
    ...time,
    options: [time],
    wasAgreed: false,
    isFirstMeeting: true,
  });
  assert.deepEqual(await collectEvents(sofiaSocket, MESSAGE_NEW), [message]);
});

test('a time is read in the zone of the proposer’s travel city', async () => {
  const { lena, conversationId } = await createDirectChat(context, {
    travelCityId: CITY_IDS.losAngeles,
  });
  const { message } = await sendPayload(lena, buildPayload(conversationId));
  assert.equal(message.meetSuggestion.timezone, 'America/Los_Angeles');
  assert.equal(message.meetSuggestion.dateTime, '2027-03-13T18:00:00.000Z');
});

test('an instant in UTC is converted to wall-clock time', async () => {
  const { message } = await sendSuggestion({
    dateTime: '2027-03-13T09:00:00.000Z',
  });
  assert.equal(message.meetSuggestion.localDateTime, '2027-03-13T10:00');
});

test('options are sorted, and two that resolve to one instant are merged', async () => {
  const { message } = await sendSuggestion({
    dateTime: '2027-03-28T02:30',
    otherDateTimes: ['2027-03-28T03:30', '2027-03-13T10:00'],
  });
  assert.deepEqual(
    message.meetSuggestion.options.map(option => option.localDateTime),
    ['2027-03-13T10:00', '2027-03-28T03:30'],
  );
});

const INVALID_SUGGESTIONS = [
  ['a time that has passed', { dateTime: '2027-03-10T10:59' }, /has passed/],
  [
    'another time that has passed',
    { otherDateTimes: ['2027-03-09T10:00'] },
    /has passed/,
  ],
  ['a time two years ahead', { dateTime: '2029-03-10T10:00' }, /next year/],
  ['a day that does not exist', { dateTime: '2027-04-31T10:00' }, /exist/],
  ['an hour that does not exist', { dateTime: '2027-04-01T24:00' }, /exist/],
  ['a missing time', { dateTime: undefined }, /Choose a day/],
  ['a null among the other times', { otherDateTimes: [null] }, /Choose a day/],
  [
    'four times',
    {
      otherDateTimes: [
        '2027-03-14T10:00',
        '2027-03-15T10:00',
        '2027-03-16T10:00',
      ],
    },
    /at most 3/,
  ],
  ['a blank place', { place: ' \u200b ' }, /Say where/],
  ['an over-long place', { place: 'a'.repeat(121) }, /at most 120/],
];

for (const [name, overrides, expectedMessage] of INVALID_SUGGESTIONS) {
  test(`a suggestion with ${name} is refused`, async () => {
    const { error } = await sendSuggestion(overrides);
    assert.equal(error.code, 'invalid');
    assert.match(error.message, expectedMessage);
  });
}

test('a suggestion with a photo is refused', async () => {
  const { lena, conversationId } = await createDirectChat(context);
  const { error } = await sendPayload(lena, {
    ...buildPayload(conversationId),
    photoId: randomUUID(),
  });
  assert.match(error.fields.photoId, /its own message/);
});

test('a suggestion in a group chat is refused', async () => {
  const { lena, sofia } = await createDirectChat(context);
  const groupId = await createGroupChat(context, [lena, sofia]);
  const { error } = await sendPayload(lena, buildPayload(groupId));
  assert.match(error.message, /one-to-one/);
});

test('a blocked member cannot suggest a meeting', async () => {
  const { lena, sofia, conversationId } = await createDirectChat(context);
  await server.sendRequest(sofia, 'POST', '/blocks', { userId: lena.id });
  const { error } = await sendPayload(lena, buildPayload(conversationId));
  assert.equal(error.code, 'blocked');
});

test('concurrent resends give one message and one push', async () => {
  const { lena, sofia, conversationId } = await createDirectChat(context);
  await createPushToken(context, sofia);
  const socket = await server.connectSocket(lena);
  const payload = buildPayload(conversationId);
  const replies = await Promise.all(
    Array.from({ length: 3 }, () => socket.emitWithAck(MESSAGE_SEND, payload)),
  );
  assert.equal(new Set(replies.map(reply => reply.message.id)).size, 1);
  const pushes = await collectPushes(context, sofia);
  assert.deepEqual(
    pushes.map(({ kind, title, body }) => ({ kind, title, body })),
    [{ kind: 'meetings', title: 'Lena', body: 'Suggested a meeting' }],
  );
});

test('a resend after the time has passed returns the first message', async () => {
  const { lena, conversationId } = await createDirectChat(context);
  const payload = buildPayload(conversationId);
  const firstReply = await sendPayload(lena, payload);
  context.clock.advanceTime(5 * DAY_MS);
  assert.deepEqual(await sendPayload(lena, payload), firstReply);
});

test('a counter-suggestion replaces the open suggestion', async () => {
  const { lena, sofia, conversationId, meeting } =
    await server.createChatWithSuggestion();
  await createSuggestion(context, sofia, conversationId, {
    replacesId: meeting.id,
  });
  assert.equal((await server.readCard(lena, meeting)).status, 'replaced');
});

test('simultaneous counter-suggestions leave one open', async () => {
  const { lena, sofia, conversationId, meeting } =
    await server.createChatWithSuggestion();
  await Promise.all(
    [lena, sofia].map(member =>
      createSuggestion(context, member, conversationId, {
        replacesId: meeting.id,
      }),
    ),
  );
  const messages = await server.listMessages(lena, conversationId);
  assert.deepEqual(
    messages.map(message => message.meetSuggestion.status),
    ['proposed', 'replaced', 'replaced'],
  );
});

test('a counter to a withdrawn suggestion is still delivered', async () => {
  const { lena, sofia, conversationId, meeting } =
    await server.createChatWithSuggestion();
  await server.postAction(lena, meeting, 'cancel');
  const counter = await createSuggestion(context, sofia, conversationId, {
    replacesId: meeting.id,
  });
  assert.equal((await server.readCard(lena, counter)).status, 'proposed');
});

test('a suggestion of another chat cannot be replaced', async () => {
  const { meeting } = await server.createChatWithSuggestion();
  const { error } = await sendSuggestion({ replacesId: meeting.id });
  assert.equal(error.code, 'not_found');
});

test('a meeting is a first one until an agreed meeting has taken place', async () => {
  const { lena, conversationId } = await server.createChatWithMeeting();
  const earlier = await createSuggestion(context, lena, conversationId);
  context.clock.advanceTime(4 * DAY_MS);
  const later = await createSuggestion(context, lena, conversationId);
  assert.deepEqual(
    [earlier.isFirstMeeting, later.isFirstMeeting],
    [true, false],
  );
});

test('a counter to a meeting that has taken place starts a new thread', async () => {
  const { lena, conversationId, meeting } =
    await server.createChatWithMeeting();
  context.clock.advanceTime(4 * DAY_MS);
  const counter = await createSuggestion(context, lena, conversationId, {
    replacesId: meeting.id,
  });
  assert.equal(counter.threadId, counter.id);
});

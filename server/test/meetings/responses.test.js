import assert from 'node:assert/strict';
import { test } from 'node:test';
import { MESSAGE_UPDATED } from '@amikina/rules/chat';
import { encodeCursor } from '../../src/database/cursors.js';
import { meetingExpiryJob } from '../../src/features/meetings/jobs.js';
import {
  createAgreedMeeting,
  createSuggestion,
} from '../support/meetingFactories.js';
import { CITY_IDS, createMember } from '../support/memberFactories.js';
import {
  collectPushes,
  createPushToken,
} from '../support/notificationFactories.js';
import { collectEvents } from '../support/testSocket.js';
import { startMeetingServer } from './meetingServer.js';

const server = await startMeetingServer();
const { context, postAction, readCard, listMeetings } = server;

const RACE_ROUND_COUNT = 12;
const TWO_OPTIONS = {
  dateTime: '2027-03-13T10:00',
  otherDateTimes: ['2027-03-14T15:00'],
};

const listStartTimes = async member =>
  (await listMeetings(member)).map(meeting => meeting.localDateTime);

const createChatWithChangeRequest = async () => {
  const chat = await server.createChatWithMeeting();
  const change = await createSuggestion(
    context,
    chat.sofia,
    chat.conversationId,
    {
      dateTime: '2027-03-14T15:00',
      replacesId: chat.meeting.id,
    },
  );
  return { ...chat, change };
};

test('accepting lists the chosen time for both members', async () => {
  const { lena, sofia, meeting } =
    await server.createChatWithSuggestion(TWO_OPTIONS);
  const { body } = await postAction(sofia, meeting, 'accept', {
    optionIndex: 1,
  });
  assert.equal(body.localDateTime, '2027-03-14T15:00');
  for (const [member, peer] of [
    [lena, sofia],
    [sofia, lena],
  ]) {
    assert.deepEqual(await listMeetings(member), [
      {
        ...body,
        peer: { id: peer.id, firstName: peer.firstName, photo: null },
      },
    ]);
  }
});

test('accepting one of several times needs a valid optionIndex', async () => {
  const { sofia, meeting } = await server.createChatWithSuggestion(TWO_OPTIONS);
  for (const requestBody of [{}, { optionIndex: 2 }]) {
    const { body } = await postAction(sofia, meeting, 'accept', requestBody);
    assert.match(body.error.fields.optionIndex, /Choose one/);
  }
});

test('an option that has passed cannot be accepted while a later one can', async () => {
  const { sofia, meeting } = await server.createChatWithSuggestion(TWO_OPTIONS);
  context.clock.setTime('2027-03-13T12:00Z');
  const passed = await postAction(sofia, meeting, 'accept', { optionIndex: 0 });
  const later = await postAction(sofia, meeting, 'accept', { optionIndex: 1 });
  assert.deepEqual([passed.status, later.status], [400, 200]);
});

for (const [action, expectedText] of [
  ['accept', 'Sofia said yes to Saturday 13 March at 10:00.'],
  ['decline', 'Sofia can’t make it this time.'],
]) {
  test(`the proposer cannot ${action} her own suggestion`, async () => {
    const { lena, meeting } = await server.createChatWithSuggestion();
    assert.equal((await postAction(lena, meeting, action)).status, 403);
  });

  test(`a repeated ${action} succeeds and notifies once`, async () => {
    const { lena, sofia, meeting } = await server.createChatWithSuggestion();
    await createPushToken(context, lena);
    const first = await postAction(sofia, meeting, action);
    assert.deepEqual(
      (await postAction(sofia, meeting, action)).body,
      first.body,
    );
    const pushes = await collectPushes(context, lena);
    assert.deepEqual(
      pushes.map(push => push.body),
      [expectedText],
    );
  });
}

test('a third member gets not_found from every action', async () => {
  const { meeting } = await server.createChatWithMeeting();
  const stranger = await createMember(context, { photoCount: 0 });
  for (const action of ['accept', 'decline', 'cancel', 'calendar-link']) {
    assert.equal((await postAction(stranger, meeting, action)).status, 404);
  }
});

test('a declined suggestion cannot be accepted', async () => {
  const { sofia, meeting } = await server.createChatWithSuggestion();
  await postAction(sofia, meeting, 'decline');
  assert.equal(
    (await postAction(sofia, meeting, 'accept')).body.error.code,
    'conflict',
  );
});

for (const role of ['lena', 'sofia']) {
  test(`${role} can cancel the agreed meeting`, async () => {
    const chat = await server.createChatWithMeeting();
    await postAction(chat[role], chat.meeting, 'cancel');
    assert.deepEqual(await listMeetings(chat.lena), []);
    assert.deepEqual(await listMeetings(chat.sofia), []);
  });
}

test('a cancellation is noted in the chat and e-mailed to the other member', async () => {
  const place = `<b>'; --`;
  const { lena, sofia, conversationId, meeting } =
    await server.createChatWithMeeting({ place });
  await postAction(sofia, meeting, 'cancel');
  const expectedText =
    'Sofia cancelled the meeting on Saturday 13 March at 10:00.';
  const [notice] = await server.listMessages(lena, conversationId);
  const [mail] = await server.collectMails(lena);
  assert.equal(notice.text, expectedText);
  assert.ok(mail.text.startsWith(`${expectedText}\nPlace: ${place}\n`));
  assert.deepEqual(await server.collectMails(sofia), []);
});

test('a notice names the time zone when a participant is in another one', async () => {
  const { lena, sofia, conversationId, meeting } =
    await server.createChatWithSuggestion();
  await server.sendRequest(sofia, 'PATCH', '/me', {
    cityId: CITY_IDS.losAngeles,
  });
  await postAction(sofia, meeting, 'accept');
  const [notice] = await server.listMessages(lena, conversationId);
  assert.match(notice.text, /at 10:00 \(Berlin time\)/);
});

test('accepting and cancelling at the same instant leaves both with the same state', async () => {
  const { lena, sofia, conversationId } =
    await server.createChatWithSuggestion();
  const sockets = await Promise.all([lena, sofia].map(server.connectSocket));
  for (let round = 0; round < RACE_ROUND_COUNT; round += 1) {
    const meeting = await createSuggestion(context, lena, conversationId);
    const requests = [
      [sofia, 'accept'],
      [lena, 'cancel'],
    ];
    const responses = await Promise.all(
      (round % 2 ? requests.toReversed() : requests).map(([member, action]) =>
        postAction(member, meeting, action),
      ),
    );
    assert.ok(
      responses.every(({ status }) => status === 200 || status === 409),
    );

    const storedCard = await readCard(lena, meeting);
    assert.equal(storedCard.status, 'cancelled');
    for (const socket of sockets) {
      const [latestMessage] = (await collectEvents(socket, MESSAGE_UPDATED))
        .filter(message => message.meetSuggestion.id === meeting.id)
        .sort((first, second) => second.version - first.version);
      assert.deepEqual(latestMessage.meetSuggestion, storedCard);
    }
  }
  assert.deepEqual(await listMeetings(lena), []);
  assert.deepEqual(await listMeetings(sofia), []);
});

test('two phones that accept different times agree on one', async () => {
  const { sofia, meeting } = await server.createChatWithSuggestion(TWO_OPTIONS);
  const responses = await Promise.all(
    [0, 1].map(optionIndex =>
      postAction(sofia, meeting, 'accept', { optionIndex }),
    ),
  );
  assert.deepEqual(responses.map(({ status }) => status).sort(), [200, 409]);
});

test('an agreed meeting stands when a change is declined', async () => {
  const { lena, change } = await createChatWithChangeRequest();
  await postAction(lena, change, 'decline');
  assert.deepEqual(await listStartTimes(lena), ['2027-03-13T10:00']);
});

test('accepting a change moves the meeting and e-mails its proposer', async () => {
  const { lena, sofia, meeting, change } = await createChatWithChangeRequest();
  await postAction(lena, change, 'accept');
  assert.deepEqual(await listStartTimes(sofia), ['2027-03-14T15:00']);
  assert.equal((await readCard(sofia, meeting)).status, 'replaced');
  const [mail] = await server.collectMails(sofia);
  assert.match(
    mail.text,
    /Now: Sunday 14 March at 15:00.*\nBefore: Saturday 13 March at 10:00/,
  );
});

test('a suggestion expires when its last option has passed', async () => {
  const { lena, meeting } = await server.createChatWithSuggestion(TWO_OPTIONS);
  for (const [now, expectedStatus] of [
    ['2027-03-14T13:59Z', 'proposed'],
    ['2027-03-14T14:00Z', 'expired'],
  ]) {
    context.clock.setTime(now);
    await meetingExpiryJob.run(context);
    assert.equal((await readCard(lena, meeting)).status, expectedStatus);
  }
});

test('the list is ordered by start and keeps a meeting until it ends', async () => {
  const { lena, sofia, conversationId } = await server.createChatWithMeeting();
  await createAgreedMeeting(context, {
    proposer: sofia,
    invitee: lena,
    conversationId,
    dateTime: '2027-03-11T18:00',
  });
  context.clock.setTime('2027-03-11T18:59Z');
  assert.deepEqual(await listStartTimes(lena), [
    '2027-03-11T18:00',
    '2027-03-13T10:00',
  ]);
  context.clock.setTime('2027-03-11T19:00Z');
  assert.deepEqual(await listStartTimes(lena), ['2027-03-13T10:00']);
});

test('a cursor continues after the meeting that it names', async () => {
  const { lena, sofia, conversationId } = await server.createChatWithMeeting();
  await createAgreedMeeting(context, {
    proposer: sofia,
    invitee: lena,
    conversationId,
  });
  const [first, second] = await listMeetings(lena);
  const cursor = encodeCursor(context, 'agreed_meetings', [
    first.dateTime,
    first.id,
  ]);
  const { body } = await server.sendRequest(
    lena,
    'GET',
    `/meetings?cursor=${cursor}`,
  );
  assert.deepEqual(body.items, [second]);
});

test('the list gives the UTC offset of her search city', async () => {
  const member = await createMember(context, {
    photoCount: 0,
    travelCityId: CITY_IDS.losAngeles,
  });
  const { body } = await server.sendRequest(member, 'GET', '/meetings');
  assert.equal(body.utcOffsetMinutes, -480);
});

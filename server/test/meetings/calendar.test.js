import assert from 'node:assert/strict';
import { test } from 'node:test';
import { HOUR_MS } from '@amikina/rules/durations';
import ICAL from 'ical.js';
import { createAgreedMeeting } from '../support/meetingFactories.js';
import { startMeetingServer } from './meetingServer.js';

const server = await startMeetingServer();
const { context, postAction, sendRequest } = server;

const MAX_LINE_BYTES = 75;

const createLink = async (member, meeting) =>
  new URL((await postAction(member, meeting, 'calendar-link')).body.url);

const openLink = url => sendRequest(null, 'GET', url.pathname + url.search);

const downloadFile = async (member, meeting) =>
  String((await openLink(await createLink(member, meeting))).body);

const parseEvent = file =>
  new ICAL.Event(
    ICAL.Component.fromString(file).getFirstSubcomponent('vevent'),
  );

test('the file holds the meeting in UTC and names the other member', async () => {
  const { lena, meeting } = await server.createChatWithMeeting();
  const { headers, body } = await openLink(await createLink(lena, meeting));
  const event = parseEvent(String(body));
  assert.equal(headers['content-type'], 'text/calendar; charset=utf-8');
  assert.deepEqual(
    [event.summary, String(event.startDate), String(event.endDate)],
    ['Meeting Sofia', '2027-03-13T09:00:00Z', '2027-03-13T11:00:00Z'],
  );
});

for (const place of [
  `<b>'; --`,
  'Café "A\\n", Hof; END:VEVENT',
  '🌸'.repeat(120),
]) {
  test(`the place ${place.slice(0, 12)} is read back as typed`, async () => {
    const { sofia, meeting } = await server.createChatWithMeeting({ place });
    const file = await downloadFile(sofia, meeting);
    assert.equal(parseEvent(file).location, place);
    assert.ok(
      file
        .split('\r\n')
        .every(line => Buffer.byteLength(line) <= MAX_LINE_BYTES),
    );
  });
}

test('a moved meeting keeps its UID and raises its SEQUENCE', async () => {
  const { lena, sofia, conversationId, meeting } =
    await server.createChatWithMeeting();
  const originalEvent = parseEvent(await downloadFile(lena, meeting));
  const movedMeeting = await createAgreedMeeting(context, {
    proposer: sofia,
    invitee: lena,
    conversationId,
    dateTime: '2027-03-14T15:00',
    replacesId: meeting.id,
  });
  const movedEvent = parseEvent(await downloadFile(lena, movedMeeting));
  assert.equal(movedEvent.uid, originalEvent.uid);
  assert.ok(movedEvent.sequence > originalEvent.sequence);
});

test('a suggestion that is not accepted has no calendar link', async () => {
  const { lena, meeting } = await server.createChatWithSuggestion();
  assert.equal((await postAction(lena, meeting, 'calendar-link')).status, 404);
});

test('a link expires', async () => {
  const { lena, meeting } = await server.createChatWithMeeting();
  const url = await createLink(lena, meeting);
  context.clock.advanceTime(HOUR_MS);
  assert.equal((await openLink(url)).status, 401);
});

test('a link stops working when the meeting is cancelled', async () => {
  const { lena, sofia, meeting } = await server.createChatWithMeeting();
  const url = await createLink(lena, meeting);
  await postAction(sofia, meeting, 'cancel');
  assert.equal((await openLink(url)).status, 404);
});

test('the token of a link does not open the meeting of other members', async () => {
  const { lena, meeting } = await server.createChatWithMeeting();
  const other = await server.createChatWithMeeting();
  const url = await createLink(lena, meeting);
  url.pathname = `/meetings/${other.meeting.id}/calendar.ics`;
  assert.equal((await openLink(url)).status, 404);
});

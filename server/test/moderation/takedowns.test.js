import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createDirectChat, createMessage } from '../support/chatFactories.js';
import { createHostedEvent } from '../support/eventFactories.js';
import { createMember } from '../support/memberFactories.js';
import { createMumThread } from '../support/mumFactories.js';
import { startModerationServer } from './startModerationServer.js';

const { context, sendRequest, runJobs, listItems, postDecision } =
  await startModerationServer();

const reportContent = async (reporter, targetType, { id: targetId }) =>
  (
    await sendRequest(reporter, 'POST', '/reports', {
      targetType,
      targetId,
      reason: 'spam',
    })
  ).body;

const actionReport = report => postDecision(`/reports/${report.id}/action`);
const deleteAccount = member =>
  sendRequest(member, 'POST', '/me/deletion', { confirm: 'DELETE' });

const createReportedMessage = async () => {
  const { lena, sofia, conversationId } = await createDirectChat(context);
  const message = await createMessage(
    context,
    sofia,
    conversationId,
    'Buy my course',
  );
  const report = await reportContent(lena, 'message', message);
  return { reporter: lena, author: sofia, conversationId, report };
};

const createAttendedEvent = async () => {
  const host = await createMember(context);
  const guest = await createMember(context);
  const event = await createHostedEvent(context, host, { guests: [guest] });
  return { host, guest, event };
};

const readEventStatus = async (member, event) =>
  (await sendRequest(member, 'GET', `/events/${event.id}`)).body.status;

test('an actioned message is hidden', async () => {
  const { reporter, conversationId, report } = await createReportedMessage();

  await actionReport(report);

  const { status, body } = await sendRequest(
    reporter,
    'GET',
    `/conversations/${conversationId}/messages`,
  );
  assert.equal(status, 200);
  assert.doesNotMatch(JSON.stringify(body), /Buy my course/);
});

test('an actioned post is hidden', async () => {
  const author = await createMember(context, { isMum: true });
  const reader = await createMember(context, { isMum: true });
  const thread = await createMumThread(context, author);

  await actionReport(await reportContent(reader, 'post', thread));

  assert.deepEqual(
    (await sendRequest(reader, 'GET', '/mum-posts')).body.items,
    [],
  );
});

test('an actioned event is cancelled', async () => {
  const { guest, event } = await createAttendedEvent();

  await actionReport(await reportContent(guest, 'event', event));

  assert.equal(await readEventStatus(guest, event), 'cancelled');
});

test('a second report on content that is already down can be actioned', async () => {
  const { guest, event } = await createAttendedEvent();
  const secondReport = await reportContent(
    await createMember(context),
    'event',
    event,
  );
  await actionReport(await reportContent(guest, 'event', event));

  assert.equal((await actionReport(secondReport)).status, 204);
});

test('a host’s event stays cancelled after her suspension is lifted', async () => {
  const { host, guest, event } = await createAttendedEvent();

  await postDecision(`/members/${host.id}/suspend`, { reason: 'Spam.' });
  await postDecision(`/members/${host.id}/lift`);

  assert.equal(await readEventStatus(guest, event), 'cancelled');
});

test('a report about an erased member can still be read and actioned', async () => {
  const { author, report } = await createReportedMessage();
  await deleteAccount(author);
  await runJobs();

  const group = (await listItems('/reports')).find(
    ({ member }) => member.id === author.id,
  );

  assert.equal(group.member.firstName, 'Deleted member');
  assert.equal(group.reports[0].content.text, 'Buy my course');
  assert.equal((await actionReport(report)).status, 204);
});

test('a reporter who deleted her account is not named', async () => {
  const { author, reporter } = await createReportedMessage();
  await deleteAccount(reporter);

  const group = (await listItems('/reports')).find(
    ({ member }) => member.id === author.id,
  );

  assert.equal(group.reports[0].reporter.firstName, 'Deleted member');
});

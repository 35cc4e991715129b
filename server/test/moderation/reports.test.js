import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import {
  STATUS_ACTIVE,
  STATUS_PENDING,
  STATUS_SUSPENDED,
} from '@amikina/rules/profile';
import { HIDING_REPORTER_COUNT } from '@amikina/rules/safety';
import {
  GROUPS_PER_PAGE,
  MAX_REPORTS_PER_GROUP,
} from '../../src/features/moderation/reportLists.js';
import { createMember, createPhoto } from '../support/memberFactories.js';
import { reportMember } from '../support/moderationFactories.js';
import { startModerationServer } from './startModerationServer.js';

const {
  context,
  moderator,
  sendRequest,
  sendAsModerator,
  listItems,
  postDecision,
  readMe,
} = await startModerationServer();

/** Returns a member with `reports` from `reporterCount` distinct members. */
const createReportedMember = async (reporterCount = 1) => {
  const member = await createMember(context, { bio: 'Buy my course' });
  const reports = [];
  for (let index = 0; index < reporterCount; index += 1) {
    const reporter = await createMember(context, { photoCount: 0 });
    reports.push({
      ...(await reportMember(context, reporter, member)),
      reporter,
    });
    context.clock.advanceTime(1);
  }
  return { ...member, reports };
};

const findGroup = async member =>
  (await listItems('/reports')).find(group => group.member.id === member.id);

const readReportStatus = async ({ reporter }) =>
  (await sendRequest(reporter, 'GET', '/reports')).body.items[0].status;

test('hidden profiles come first, then the longest waiting, across pages', async () => {
  const expectedIds = [];
  for (let index = 0; index < GROUPS_PER_PAGE; index += 1) {
    expectedIds.push((await createReportedMember()).id);
  }
  expectedIds.unshift((await createReportedMember(HIDING_REPORTER_COUNT)).id);

  const listedIds = (await listItems('/reports')).map(group => group.member.id);

  assert.deepEqual(
    listedIds.filter(id => expectedIds.includes(id)),
    expectedIds,
  );
});

test('a group holds her oldest reports and counts all of them', async () => {
  const member = await createReportedMember(MAX_REPORTS_PER_GROUP + 1);

  const { reports, reportCount } = await findGroup(member);

  assert.deepEqual(
    reports.map(({ id }) => id),
    member.reports.slice(0, -1).map(({ id }) => id),
  );
  assert.equal(reportCount, MAX_REPORTS_PER_GROUP + 1);
});

test('a report shows whether its reporter is verified', async () => {
  const member = await createReportedMember();
  await reportMember(
    context,
    await createMember(context, { status: STATUS_PENDING }),
    member,
  );

  const { reports } = await findGroup(member);

  assert.deepEqual(
    reports.map(({ reporter }) => reporter.status),
    [STATUS_ACTIVE, STATUS_PENDING],
  );
});

test('a report shows the text as it was when reported', async () => {
  const member = await createReportedMember();

  await sendRequest(member, 'PATCH', '/me', { bio: 'Harmless' });

  assert.equal(
    (await findGroup(member)).reports[0].content.text,
    'Buy my course',
  );
});

test('a reported photo stays readable after she removes it', async () => {
  const member = await createReportedMember();
  const replacement = await createPhoto(context, member);
  await sendRequest(member, 'PATCH', '/me', { photoIds: [replacement.id] });
  const [photo] = (await findGroup(member)).reports[0].content.photos;

  const { status, headers } = await sendRequest(
    null,
    'GET',
    photo.url,
    undefined,
    moderator.headers,
  );

  assert.equal(status, 200);
  assert.equal(headers['content-type'], 'image/jpeg');
});

test('a moderator cannot read a photo that no open report holds', async () => {
  const photo = await createPhoto(context, await createMember(context));

  assert.equal(
    (await sendAsModerator('GET', `/photos/${photo.id}/full`)).status,
    404,
  );
});

for (const [verb, expectedStatus, expectedType] of [
  ['action', 'actioned', 'action_report'],
  ['dismiss', 'dismissed', 'dismiss_report'],
]) {
  test(`${verb} closes the report and leaves the member active`, async () => {
    const member = await createReportedMember();
    const [report] = member.reports;

    await postDecision(`/reports/${report.id}/${verb}`);

    assert.equal(await readReportStatus(report), expectedStatus);
    assert.equal(await findGroup(member), undefined);
    assert.equal((await readMe(member)).status, STATUS_ACTIVE);
  });

  test(`${verb} records who decided`, async () => {
    const { reports } = await createReportedMember();

    await postDecision(`/reports/${reports[0].id}/${verb}`);

    const [{ type, moderatorEmail }] = await listItems('/decisions');
    assert.deepEqual([type, moderatorEmail], [expectedType, moderator.email]);
  });
}

test('reviewing one of three reports ends the hiding', async () => {
  const member = await createReportedMember(HIDING_REPORTER_COUNT);

  await postDecision(`/reports/${member.reports[0].id}/dismiss`);

  assert.equal((await findGroup(member)).isHidden, false);
});

test('of two simultaneous reviews, one is refused as stale', async () => {
  const { reports } = await createReportedMember();

  const replies = await Promise.all(
    ['action', 'dismiss'].map(verb =>
      postDecision(`/reports/${reports[0].id}/${verb}`),
    ),
  );

  assert.deepEqual(replies.map(({ status }) => status).sort(), [204, 409]);
});

test('reviewing a missing report gives 404', async () => {
  assert.equal(
    (await postDecision(`/reports/${randomUUID()}/action`)).status,
    404,
  );
});

const suspendForReport = (member, report) =>
  postDecision(`/members/${member.id}/suspend`, {
    reason: 'Spam.',
    reportId: report.id,
  });

test('suspending for a report actions it', async () => {
  const member = await createReportedMember();
  const [report] = member.reports;

  await suspendForReport(member, report);

  assert.equal(await readReportStatus(report), 'actioned');
  assert.equal((await readMe(member)).status, STATUS_SUSPENDED);
});

test('suspending for a report that was dismissed meanwhile changes nothing', async () => {
  const member = await createReportedMember();
  const [report] = member.reports;
  await postDecision(`/reports/${report.id}/dismiss`);

  const { body } = await suspendForReport(member, report);

  assert.equal(body.error.code, 'stale_decision');
  assert.equal((await readMe(member)).status, STATUS_ACTIVE);
});

test('suspending for a report about another member gives 404', async () => {
  const { reports } = await createReportedMember();

  assert.equal(
    (await suspendForReport(await createMember(context), reports[0])).status,
    404,
  );
});

import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import {
  STATUS_ACTIVE,
  STATUS_DELETED,
  STATUS_PENDING,
  STATUS_SUSPENDED,
} from '@amikina/rules/profile';
import { ME_UPDATED } from '@amikina/rules/socketEvents';
import { DEFAULT_PAGE_SIZE } from '../../src/database/pagination.js';
import { createMember, createPhoto } from '../support/memberFactories.js';
import { collectEvents } from '../support/testSocket.js';
import { startModerationServer } from './startModerationServer.js';

const server = await startModerationServer();
const { context, moderator, sendRequest, listItems, postDecision, readMe } =
  server;

const createApplicant = options =>
  createMember(context, { status: STATUS_PENDING, ...options });
const approveMember = (member, body) =>
  postDecision(`/members/${member.id}/approve`, body);
const suspendMember = (member, body) =>
  postDecision(`/members/${member.id}/suspend`, { reason: 'Spam.', ...body });
const liftSuspension = (member, body) =>
  postDecision(`/members/${member.id}/lift`, body);
const findListedMember = async (path, member) =>
  (await listItems(path)).find(({ id }) => id === member.id);

const readLastMail = async member => {
  await server.runJobs();
  return context.mailer.sentMails.findLast(mail => mail.to === member.email);
};

test('waiting members are listed oldest first, across pages', async () => {
  const expectedIds = [];
  for (let index = 0; index <= DEFAULT_PAGE_SIZE; index += 1) {
    const createdAt = new Date(context.clock.now() - index);
    expectedIds.unshift(
      (await createApplicant({ createdAt, photoCount: 0 })).id,
    );
  }

  const listedIds = (await listItems('/members/waiting')).map(({ id }) => id);

  assert.deepEqual(
    listedIds.filter(id => expectedIds.includes(id)),
    expectedIds,
  );
});

test('the session counts the waiting members', async () => {
  await createApplicant();

  const { body } = await server.sendAsModerator('GET', '/session');

  assert.equal(
    body.counts.waitingMembers,
    (await listItems('/members/waiting')).length,
  );
});

test('a waiting member is shown without her address or birth date', async () => {
  const member = await createApplicant();

  const listed = await findListedMember('/members/waiting', member);

  assert.equal(listed.photos.length, 1);
  assert.doesNotMatch(
    JSON.stringify(listed),
    new RegExp(`${member.email}|${member.birthDate}`),
  );
});

test('approval verifies her and tells her phone', async () => {
  const member = await createApplicant();
  const socket = await server.connectSocket(member);

  await approveMember(member);

  assert.equal((await readMe(member)).status, STATUS_ACTIVE);
  assert.equal((await collectEvents(socket, ME_UPDATED)).length, 1);
});

test('approval is mailed to her', async () => {
  const member = await createApplicant();

  await approveMember(member);

  assert.match((await readLastMail(member)).subject, /is verified/);
});

test('a member who signs in by phone gets the decision by SMS', async () => {
  const member = await createApplicant({ phone: '+4917612345678' });

  await approveMember(member);

  await server.runJobs();
  const sms = context.smsSender.sentMessages.find(
    ({ to }) => to === member.phone,
  );
  assert.match(sms.text, /is verified/);
});

test('her name and the reason stay plain text in the mail', async () => {
  const text = "<b>'; --";
  const member = await createMember(context, { firstName: text });

  await suspendMember(member, { reason: text });

  const mail = await readLastMail(member);
  assert.equal(mail.html, undefined);
  assert.ok(mail.text.includes(`Hello ${text},`));
  assert.ok(mail.text.includes(`\n${text}\n`));
});

test('a suspended member reads the reason', async () => {
  const member = await createMember(context);

  await suspendMember(member, { reason: ' No advertising. ' });

  const me = await readMe(member);
  assert.equal(me.status, STATUS_SUSPENDED);
  assert.equal(me.suspensionReason, 'No advertising.');
});

test('suspension refuses her next request', async () => {
  const member = await createMember(context);

  await suspendMember(member);

  const { body } = await sendRequest(member, 'PATCH', '/me', { bio: 'Hello' });
  assert.equal(body.error.code, 'suspended');
});

test('suspension tells her phone, then closes its socket for good', async () => {
  const member = await createMember(context);
  const socket = await server.connectSocket(member);

  await suspendMember(member);

  assert.equal(await socket.disconnection, 'io server disconnect');
  assert.equal(socket.receivedEvents[0].event, ME_UPDATED);
  await assert.rejects(
    server.connectSocket(member),
    error => error.data.code === 'suspended',
  );
});

test('a suspension needs a reason', async () => {
  const { body } = await suspendMember(await createMember(context), {
    reason: '   ',
  });

  assert.deepEqual(Object.keys(body.error.fields), ['reason']);
});

test('a suspended member is listed with her reason and address', async () => {
  const member = await createMember(context);

  await suspendMember(member);

  const listed = await findListedMember('/members/suspended', member);
  assert.equal(listed.suspensionReason, 'Spam.');
  assert.equal(listed.address, member.email);
});

for (const status of [STATUS_ACTIVE, STATUS_PENDING]) {
  test(`lifting a suspension restores the status ${status}`, async () => {
    const member = await createMember(context, { status });
    await suspendMember(member);

    await liftSuspension(member);

    const me = await readMe(member);
    assert.equal(me.status, status);
    assert.equal(me.suspensionReason, null);
  });
}

test('of two simultaneous decisions, one is refused as stale', async () => {
  const member = await createApplicant();
  const { statusVersion } = await findListedMember('/members/waiting', member);

  const replies = await Promise.all([
    approveMember(member, { statusVersion }),
    suspendMember(member, { statusVersion }),
  ]);

  assert.deepEqual(replies.map(({ status }) => status).sort(), [204, 409]);
});

test('a stale refusal does not undo an approval', async () => {
  const member = await createApplicant();
  const { statusVersion } = await findListedMember('/members/waiting', member);
  await approveMember(member);

  const { body } = await suspendMember(member, { statusVersion });

  assert.equal(body.error.code, 'stale_decision');
  assert.equal((await readMe(member)).status, STATUS_ACTIVE);
});

test('an approval does not undo a refusal', async () => {
  const member = await createApplicant();
  await suspendMember(member);

  assert.equal((await approveMember(member)).body.error.code, 'stale_decision');
});

test('a stale lift does not end a later suspension', async () => {
  const member = await createMember(context);
  await suspendMember(member);
  const { statusVersion } = await findListedMember(
    '/members/suspended',
    member,
  );
  await liftSuspension(member);
  await suspendMember(member);

  const { body } = await liftSuspension(member, { statusVersion });

  assert.equal(body.error.code, 'stale_decision');
});

test('approval is refused when she changed her photos after they were shown', async () => {
  const member = await createApplicant();
  const { profileDigest } = await findListedMember('/members/waiting', member);
  const photo = await createPhoto(context, member);
  await sendRequest(member, 'PATCH', '/me', { photoIds: [photo.id] });

  const { body } = await approveMember(member, { profileDigest });

  assert.equal(body.error.code, 'profile_changed');
});

test('a decision about a missing or deleted member gives 404', async () => {
  const deletedMember = await createMember(context, { status: STATUS_DELETED });

  for (const decide of [approveMember, suspendMember, liftSuspension]) {
    assert.equal((await decide(deletedMember)).status, 404);
    assert.equal((await decide({ id: randomUUID() })).status, 404);
  }
});

test('each decision records who made it', async () => {
  const member = await createApplicant({ firstName: 'Zoë' });
  await suspendMember(member);
  await liftSuspension(member);
  await approveMember(member);
  await suspendMember(member);

  const decisions = (await listItems('/decisions')).filter(
    ({ firstName }) => firstName === 'Zoë',
  );

  assert.deepEqual(
    decisions.map(({ type, moderatorEmail }) => [type, moderatorEmail]),
    ['suspend', 'approve', 'lift', 'refuse'].map(type => [
      type,
      moderator.email,
    ]),
  );
});

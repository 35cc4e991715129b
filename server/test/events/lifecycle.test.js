import assert from 'node:assert/strict';
import { test } from 'node:test';
import { runInTransaction } from '../../src/database/transaction.js';
import { eventLifecycle } from '../../src/features/events/lifecycle.js';
import { updateMember } from '../../src/features/members/actions.js';
import { setUpEventFixture } from './fixture.js';

const fixture = setUpEventFixture();
const { addEvent, blockMember, listTitles, readEvent, sendCommand } = fixture;

const withdrawMember = (member, status) =>
  runInTransaction(fixture.context, async transaction => {
    await updateMember(transaction, member.id, { status });
    await eventLifecycle.withdrawMember(transaction, member.id, status);
  });

for (const [blocker, blocked] of [
  ['host', 'guest'],
  ['guest', 'host'],
]) {
  test(`a block by the ${blocker} hides the event from the guest`, async () => {
    const { guest, stranger } = fixture;
    const event = await addEvent({ guests: [guest, stranger] });
    await blockMember(fixture[blocker], fixture[blocked]);
    for (const url of [
      '/events',
      '/events?date=2027-03-13',
      '/events/mine',
      `/members/${stranger.id}/events`,
    ]) {
      assert.deepEqual(await listTitles(guest, url), []);
    }
    assert.equal((await readEvent(guest, event)).error.code, 'not_found');
    assert.equal((await sendCommand(guest, event, 'join')).status, 404);
  });

  test(`a block by the ${blocker} frees the seat of the guest`, async () => {
    const event = await addEvent({ capacity: 2, guests: [fixture.guest] });
    await blockMember(fixture[blocker], fixture[blocked]);
    assert.equal((await readEvent(fixture.host, event)).status, 'open');
  });
}

test('a join that races with a block leaves no seat taken', async () => {
  const { host, guest } = fixture;
  const event = await addEvent();
  await Promise.all([
    sendCommand(guest, event, 'join'),
    blockMember(host, guest),
  ]);
  assert.equal((await readEvent(host, event)).participantCount, 1);
});

test('two guests with a block keep their seats but do not see each other', async () => {
  const { host, guest, stranger } = fixture;
  const event = await addEvent({ guests: [guest, stranger] });
  await blockMember(guest, stranger);
  for (const member of [guest, stranger]) {
    const { participants } = await readEvent(member, event);
    assert.deepEqual(
      participants.map(participant => participant.id),
      [host.id, member.id],
    );
  }
});

test('the events on a blocked profile give 404', async () => {
  const { guest, stranger } = fixture;
  await blockMember(guest, stranger);
  const body = await fixture.readBody(stranger, `/members/${guest.id}/events`);
  assert.equal(body.error.code, 'not_found');
});

for (const status of ['suspended', 'deleted']) {
  test(`the event of a ${status} host is cancelled for guests and hidden from others`, async () => {
    const { host, guest, stranger } = fixture;
    const event = await addEvent({ guests: [guest] });
    await withdrawMember(host, status);
    assert.equal((await readEvent(guest, event)).status, 'cancelled');
    assert.equal((await readEvent(stranger, event)).error.code, 'not_found');
  });

  test(`the seat of a ${status} guest is freed`, async () => {
    const event = await addEvent({ capacity: 2, guests: [fixture.guest] });
    await withdrawMember(fixture.guest, status);
    assert.equal((await readEvent(fixture.host, event)).status, 'open');
  });
}

test('a guest can leave the event of a deleted host', async () => {
  const event = await addEvent({ guests: [fixture.guest] });
  await withdrawMember(fixture.host, 'deleted');
  assert.equal((await sendCommand(fixture.guest, event, 'leave')).status, 204);
  assert.deepEqual(await listTitles(fixture.guest, '/events/mine'), []);
});

test('erasure removes the name and text of the host from her event', async () => {
  const { context, host, guest } = fixture;
  const event = await addEvent({ guests: [guest] });
  await withdrawMember(host, 'deleted');
  await runInTransaction(context, transaction =>
    eventLifecycle.eraseData(transaction, host.id),
  );
  await context.db.deleteFrom('accounts').where('id', '=', host.id).execute();
  const erased = await readEvent(guest, event);
  assert.deepEqual(
    [erased.host.firstName, erased.title, erased.description, erased.place],
    ['Deleted member', 'Deleted event', '', ''],
  );
});

test('a report keeps a copy of the event as it was', async () => {
  const event = await addEvent();
  const { body } = await fixture.sendRequest(
    fixture.guest,
    'POST',
    '/reports',
    {
      targetType: 'event',
      targetId: event.id,
      reason: 'spam',
    },
  );
  await fixture.editEvent(event, { title: 'Harmless' });
  const { snapshot } = await fixture.context.db
    .selectFrom('reports')
    .select('snapshot')
    .where('id', '=', body.id)
    .executeTakeFirstOrThrow();
  assert.deepEqual(snapshot, {
    authorName: 'Lena',
    title: 'Coffee by the river',
    text: 'A slow start to the day.\n\nPlace: Café Isarblick',
    photos: [],
  });
});

test('taking an event down cancels it', async () => {
  const event = await addEvent({ guests: [fixture.guest] });
  await runInTransaction(fixture.context, transaction =>
    eventLifecycle.reportTargets.event.removeContent(transaction, event.id),
  );
  assert.equal((await readEvent(fixture.guest, event)).status, 'cancelled');
});

test('her export holds the events she hosts and her participations', async () => {
  const { context, host, guest } = fixture;
  const event = await addEvent({ guests: [guest] });
  const hostData = await eventLifecycle.exportData(context, host.id);
  const guestData = await eventLifecycle.exportData(context, guest.id);
  assert.equal(hostData.hostedEvents[0].place, event.place);
  assert.deepEqual(guestData, {
    hostedEvents: [],
    participations: [
      {
        eventId: event.id,
        role: 'participant',
        createdAt: context.clock.now(),
      },
    ],
  });
});

/**
 * Each scenario acts as new members until the servers acknowledge, and then
 * asserts that the database holds exactly what was acknowledged.
 */
import assert from 'node:assert/strict';
import { randomInt, randomUUID } from 'node:crypto';
import { createDirectChat } from '../../support/chatFactories.js';
import { createHostedEvent } from '../../support/eventFactories.js';
import { createAccount, createMember } from '../../support/memberFactories.js';
import { createRetryingClient } from './retryingClient.js';
import { waitUntil } from './waitUntil.js';

const LOOPS_PER_SCENARIO = 2;
const MAX_ROUNDS_PER_LOOP = 2000;
const ROUNDS_PER_STEP = 3;

const createMembers = (context, length) =>
  Promise.all(
    Array.from({ length }, () => createMember(context, { photoCount: 0 })),
  );

const listRows = ({ db }, table, filter) =>
  db
    .selectFrom(table)
    .selectAll()
    .where(eb => eb.and(filter))
    .execute();

const sendMessages = async (context, client) => {
  const { lena, conversationId } = await createDirectChat(context);
  const clientIds = Array.from({ length: 8 }, () => randomUUID());
  const acks = await client.sendMessages(lena, conversationId, clientIds);
  const rows = await listRows(context, 'messages', { conversationId });
  assert.deepEqual(
    rows
      .toSorted((left, right) => left.seq - right.seq)
      .map(row => [row.seq, row.id]),
    acks.map((ack, index) => [index + 1, ack.message?.id]),
  );
};

const exchangeCheers = async (context, client) => {
  const members = await createMembers(context, 2);
  await Promise.all(
    [members, members.toReversed()].map(([sender, recipient]) =>
      client.sendRequest(sender, 'POST', '/cheers', { toUserId: recipient.id }),
    ),
  );
  for (const member of members) {
    const allowance = await client.sendRequest(
      member,
      'GET',
      '/cheers/allowance',
    );
    assert.equal(allowance.body.cheersLeft, 9);
    const chats = await listRows(context, 'conversationMembers', {
      memberId: member.id,
    });
    assert.equal(chats.length, 1);
  }
};

const competeForSeats = async (context, client) => {
  const [host, ...guests] = await createMembers(context, 5);
  const { id: eventId } = await createHostedEvent(context, host, {
    capacity: 3,
  });
  const replies = await Promise.all(
    guests.map(guest =>
      client.sendRequest(guest, 'POST', `/events/${eventId}/join`),
    ),
  );
  const admittedGuests = guests.filter(
    (_guest, index) => replies[index].status === 200,
  );
  const seats = await listRows(context, 'participations', {
    eventId,
    role: 'participant',
  });
  assert.equal(seats.length, 2);
  assert.deepEqual(
    new Set(seats.map(seat => seat.memberId)),
    new Set(admittedGuests.map(guest => guest.id)),
  );
};

const claimPurchase = async (context, client) => {
  const [member] = await createMembers(context, 1);
  const { status } = await client.sendRequest(member, 'POST', '/entitlements', {
    platform: 'ios',
    storeTransactionId: String(randomInt(2 ** 47)),
  });
  assert.equal(status, 200);
  const entitlements = await listRows(context, 'entitlements', {
    memberId: member.id,
  });
  assert.equal(entitlements.length, 1);
};

const requestDeletion = async (context, client) => {
  const [member] = await createMembers(context, 1);
  await client.sendRequest(member, 'POST', '/me/deletion', {
    confirm: 'DELETE',
  });
  const requests = await listRows(context, 'deletionRequests', {
    memberId: member.id,
  });
  assert.equal(requests.length, 1);
};

// Only a refused refresh signs a phone out.
const refreshTokens = async (context, client) => {
  let { refreshToken } = await createAccount(context);
  for (let count = 0; count < 3; count += 1) {
    const { status, body } = await client.sendRequest(
      null,
      'POST',
      '/auth/refresh',
      { refreshToken },
    );
    assert.equal(status, 200);
    refreshToken = body.refreshToken;
  }
};

const SCENARIOS = [
  sendMessages,
  exchangeCheers,
  competeForSeats,
  claimPurchase,
  requestDeletion,
  refreshTokens,
];

/**
 * Runs every scenario in loops before, during and after `injectFault({
 * waitForProgress, waitForFailures })`, and rejects if one of them fails.
 */
export const runUnderLoad = async ({ context, servers }, injectFault) => {
  const client = createRetryingClient(servers);
  const loops = SCENARIOS.flatMap(scenario =>
    Array.from({ length: LOOPS_PER_SCENARIO }, () => ({
      scenario,
      roundCount: 0,
    })),
  );
  let isStopped = false;

  const runLoop = async loop => {
    while (!isStopped && loop.roundCount < MAX_ROUNDS_PER_LOOP) {
      await loop.scenario(context, client);
      loop.roundCount += 1;
    }
  };

  const waitForProgress = () => {
    const targets = loops.map(loop => loop.roundCount + ROUNDS_PER_STEP);
    return waitUntil(
      'every scenario makes progress',
      () =>
        isStopped ||
        loops.every((loop, index) => loop.roundCount >= targets[index]),
    );
  };

  const waitForFailures = count => {
    const target = client.getFailureCount() + count;
    return waitUntil(
      `${count} attempts fail`,
      () => isStopped || client.getFailureCount() >= target,
    );
  };

  const runFault = async () => {
    await waitForProgress();
    await injectFault({ waitForProgress, waitForFailures });
    await waitForProgress();
  };

  const tasks = [runFault(), ...loops.map(runLoop)];
  await Promise.race(tasks).finally(async () => {
    isStopped = true;
    await Promise.allSettled(tasks);
  });
  await Promise.all(tasks);
  servers.forEach(server => server.assertRunning());
  return { failureCount: client.getFailureCount() };
};

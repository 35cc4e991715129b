import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, before, beforeEach, describe, test } from 'node:test';
import { CHEERS_UPDATED, FRIEND_NEW } from '@amikina/rules/cheers';
import { SECOND_MS } from '@amikina/rules/durations';
import { derivePerks, PREMIUM } from '@amikina/rules/perks';
import { STATUS_PENDING, STATUS_SUSPENDED } from '@amikina/rules/profile';
import { sendCheer } from '../../src/features/cheers/actions.js';
import { cheerLifecycle } from '../../src/features/cheers/lifecycle.js';
import { blockMember } from '../../src/features/safety/blocks.js';
import {
  countSentCheers,
  createCheer,
  createMembers,
  spendCheers,
} from '../support/cheerFactories.js';
import { insertMembers } from '../support/discoverFactories.js';
import { createMember, grantProduct } from '../support/memberFactories.js';
import { TEST_START_TIME } from '../support/standIns.js';
import { startTestServer } from '../support/testServer.js';
import { collectEvents } from '../support/testSocket.js';

let server;
let context;
let lena;
let mia;

const getBody = async (member, url) =>
  (await server.sendRequest(member, 'GET', url)).body;

const postCheer = async (sender, recipient) =>
  (
    await server.sendRequest(sender, 'POST', '/cheers', {
      toUserId: recipient.id,
    })
  ).body;

const answerCheer = async (member, cheer, answer) =>
  (await server.sendRequest(member, 'POST', `/cheers/${cheer.id}/${answer}`))
    .body;

before(async () => {
  server = await startTestServer();
  ({ context } = server);
});

beforeEach(async () => {
  context.clock.setTime(TEST_START_TIME);
  [lena, mia] = await createMembers(context, 2);
});

after(() => server.close());

describe('sending', () => {
  test('a repeated cheer returns the first and costs nothing', async () => {
    const first = await postCheer(lena, mia);

    assert.equal(first.cheersLeft, 9);
    assert.deepEqual(await postCheer(lena, mia), first);
  });

  test('a mutual cheer returns both and opens their conversation', async () => {
    await postCheer(lena, mia);

    const { status, conversationId } = await postCheer(mia, lena);

    const [lenasCheer] = (await getBody(lena, '/cheers/sent')).items;
    assert.ok(conversationId);
    assert.deepEqual(
      [status, lenasCheer.status, lenasCheer.conversationId],
      ['returned', 'returned', conversationId],
    );
  });

  test('the first sender is told once that her cheer was returned', async () => {
    const socket = await server.connectSocket(lena);
    const cheer = await postCheer(lena, mia);

    const { conversationId } = await answerCheer(mia, cheer, 'return');
    await answerCheer(mia, cheer, 'return');

    assert.deepEqual(await collectEvents(socket, FRIEND_NEW), [
      {
        conversationId,
        member: { id: mia.id, firstName: mia.firstName, photo: null },
      },
    ]);
  });

  test('an unverified member cannot cheer', async () => {
    const nora = await createMember(context, { status: STATUS_PENDING });

    assert.equal((await postCheer(nora, mia)).error.code, 'unverified');
  });

  test('she cannot cheer herself', async () => {
    assert.equal((await postCheer(lena, lena)).error.code, 'invalid');
  });

  test('hidden and missing members give the same refusal', async () => {
    await blockMember(context, mia.id, lena.id);
    const vera = await createMember(context, { status: STATUS_SUSPENDED });

    const missing = await postCheer(lena, { id: randomUUID() });

    assert.equal(missing.error.code, 'not_found');
    assert.deepEqual(await postCheer(lena, mia), missing);
    assert.deepEqual(await postCheer(lena, vera), missing);
  });
});

describe('daily cap', () => {
  test('ends at midnight UTC', async () => {
    await spendCheers(context, lena, 10);
    const { resetsAt } = await getBody(lena, '/cheers/allowance');
    assert.equal(resetsAt, '2027-03-11T00:00:00.000Z');

    context.clock.setTime('2027-03-10T23:59:59.999Z');
    assert.equal((await postCheer(lena, mia)).error.code, 'daily_cap');
    context.clock.setTime(resetsAt);
    assert.equal((await postCheer(lena, mia)).cheersLeft, 9);
  });

  test('refuses a cheer back, and the received cheer waits', async () => {
    const cheer = await createCheer(context, mia, lena);
    await spendCheers(context, lena, 10);

    const { error } = await answerCheer(lena, cheer, 'return');

    assert.equal(error.code, 'daily_cap');
    assert.equal((await getBody(lena, '/cheers/received')).count, 1);
  });

  test('does not refuse a repeat of the tenth cheer', async () => {
    await spendCheers(context, lena, 9);
    const tenth = await postCheer(lena, mia);

    assert.equal((await postCheer(lena, mia)).id, tenth.id);
  });

  test('does not apply with Premium', async () => {
    await spendCheers(context, lena, 10);
    await grantProduct(context, lena, PREMIUM);

    assert.equal((await postCheer(lena, mia)).cheersLeft, null);
    assert.equal(await countSentCheers(context, lena), 11);
  });
});

describe('receiving', () => {
  test('Premium shows the sender', async () => {
    await grantProduct(context, lena, PREMIUM);
    await createCheer(context, mia, lena);

    const [cheer] = (await getBody(lena, '/cheers/received')).items;

    assert.deepEqual([cheer.fromUserId, cheer.member.id], [mia.id, mia.id]);
  });

  test('pages list every cheer, newest first', async () => {
    const expectedIds = [];
    for (const sender of await insertMembers(context, Array(35).fill({}))) {
      context.clock.advanceTime(SECOND_MS);
      expectedIds.unshift((await createCheer(context, sender, lena)).id);
    }

    const first = await getBody(lena, '/cheers/received');
    const second = await getBody(
      lena,
      `/cheers/received?cursor=${first.nextCursor}`,
    );

    assert.equal(first.count, 35);
    assert.deepEqual(
      [...first.items, ...second.items].map(cheer => cheer.id),
      expectedIds,
    );
  });

  test('a dismissal is invisible to the sender', async () => {
    const cheer = await postCheer(mia, lena);
    const socket = await server.connectSocket(mia);
    const readSendersView = async () => [
      await postCheer(mia, lena),
      await getBody(mia, '/cheers/sent'),
      await getBody(mia, `/members/${lena.id}`),
      await cheerLifecycle.exportData(context, mia.id),
      await collectEvents(socket, CHEERS_UPDATED),
    ];
    const expectedView = await readSendersView();

    const { status } = await answerCheer(lena, cheer, 'dismiss');

    assert.equal(status, 'dismissed');
    assert.deepEqual(await readSendersView(), expectedView);
  });

  test('cheering after a dismissal returns both cheers', async () => {
    await answerCheer(lena, await postCheer(mia, lena), 'dismiss');

    await postCheer(lena, mia);

    const [miasCheer] = (await getBody(mia, '/cheers/sent')).items;
    assert.equal(miasCheer.status, 'returned');
  });

  test('a returned cheer cannot be dismissed', async () => {
    const cheer = await postCheer(mia, lena);
    await answerCheer(lena, cheer, 'return');

    assert.equal(
      (await answerCheer(lena, cheer, 'dismiss')).status,
      'returned',
    );
  });

  test('only the recipient can answer', async () => {
    const cheer = await postCheer(mia, lena);

    for (const answer of ['return', 'dismiss']) {
      const { error } = await answerCheer(mia, cheer, answer);
      assert.equal(error.code, 'not_found');
    }
  });

  test('a block hides the cheer from both lists and the count', async () => {
    await postCheer(mia, lena);

    await blockMember(context, lena.id, mia.id);

    assert.equal((await getBody(lena, '/cheers/received')).count, 0);
    assert.deepEqual((await getBody(mia, '/cheers/sent')).items, []);
  });

  test('the recipient is told to reload when the sender is withdrawn', async () => {
    await createCheer(context, mia, lena);
    const socket = await server.connectSocket(lena);

    await cheerLifecycle.withdrawMember(context, mia.id);

    assert.deepEqual(await collectEvents(socket, CHEERS_UPDATED), [{}]);
  });
});

describe('concurrency', () => {
  test('50 parallel cheers store exactly 10', async () => {
    const recipients = await insertMembers(context, Array(50).fill({}));

    const replies = await Promise.all(
      recipients.map(recipient => postCheer(lena, recipient)),
    );

    const refusals = replies.filter(reply => reply.error?.code === 'daily_cap');
    assert.equal(refusals.length, 40);
    assert.equal(await countSentCheers(context, lena), 10);
  });

  test('300 pairs who cheer at the same instant get one conversation each', async () => {
    const pairCount = 300;
    const firsts = await insertMembers(context, Array(pairCount).fill({}));
    const seconds = await insertMembers(context, Array(pairCount).fill({}));
    const cheerAs = (sender, recipient) =>
      sendCheer(
        context,
        { id: sender.id, perks: derivePerks([]) },
        recipient.id,
      );

    for (const [index, first] of firsts.entries()) {
      const second = seconds[index];
      await Promise.all([cheerAs(first, second), cheerAs(second, first)]);
    }

    const memberIds = [...firsts, ...seconds].map(member => member.id);
    const memberships = await context.db
      .selectFrom('conversationMembers')
      .select('memberId')
      .where('memberId', 'in', memberIds)
      .execute();
    assert.deepEqual(
      memberships.map(row => row.memberId).sort(),
      memberIds.sort(),
    );
  });
});

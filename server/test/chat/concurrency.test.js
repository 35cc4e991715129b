import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, before, test } from 'node:test';
import { runInTransaction } from '../../src/database/transaction.js';
import { openDirectConversation } from '../../src/features/chat/actions.js';
import {
  createDirectChat,
  createGroupChat,
  createMessage,
} from '../support/chatFactories.js';
import { createMember } from '../support/memberFactories.js';
import { startTestServer } from '../support/testServer.js';

let server;
let context;
before(async () => {
  server = await startTestServer();
  ({ context } = server);
});
after(() => server.close());

test('a refused message does not affect those sent at the same instant', async () => {
  const [first, second, third] = await Promise.all(
    [1, 2, 3].map(() => createDirectChat(context)),
  );

  const results = await Promise.allSettled([
    createMessage(context, first.lena, first.conversationId, 'First'),
    createMessage(context, first.lena, second.conversationId, 'Stranger'),
    createMessage(context, third.sofia, third.conversationId, 'Third'),
  ]);

  assert.deepEqual(
    results.map(
      ({ value, reason }) =>
        reason?.code ?? `${value.senderName}: ${value.text}`,
    ),
    ['Lena: First', 'not_found', 'Sofia: Third'],
  );
});

test('a locked chat delays only its own message', async () => {
  const locked = await createDirectChat(context);
  const other = await createDirectChat(context);
  let delayedSend;

  await runInTransaction(context, async transaction => {
    await createMessage(
      transaction,
      locked.sofia,
      locked.conversationId,
      'Holds the lock',
    );
    delayedSend = createMessage(
      context,
      locked.lena,
      locked.conversationId,
      'Waits',
    );
    await createMessage(context, other.lena, other.conversationId, 'Passes');
  });

  assert.equal((await delayedSend).seq, 2);
});

test('one client id sent to two chats at the same instant is stored once', async () => {
  const { lena, conversationId } = await createDirectChat(context);
  const conversationIds = [
    conversationId,
    await createGroupChat(context, [lena]),
  ];
  const clientId = randomUUID();

  const messages = await Promise.all(
    conversationIds.map(id =>
      createMessage(context, lena, id, 'Once', { clientId }),
    ),
  );

  assert.deepEqual(messages[0], messages[1]);
});

test('opening a direct chat from both sides at once gives one chat', async () => {
  const first = await createMember(context, { photoCount: 0 });
  const second = await createMember(context, { photoCount: 0 });

  const ids = await Promise.all([
    openDirectConversation(context, first.id, second.id),
    openDirectConversation(context, second.id, first.id),
  ]);

  assert.equal(ids[0], ids[1]);
});

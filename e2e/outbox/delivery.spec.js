import { expect, test } from '@playwright/test';
import fc from 'fast-check';
import {
  createDirectChat,
  createGroupChat,
} from '../../server/test/support/chatFactories.js';
import { startRestartableServer } from './restartableServer.js';
import { createSimulatedPhone } from './simulatedPhone.js';

const SEED = Number(process.env.OUTBOX_SEED ?? 20270310);
const RUN_COUNT = Number(process.env.OUTBOX_RUNS ?? 8);

const writeStep = fc.record({
  conversationIndex: fc.nat(1),
  hasPhoto: fc.constantFrom(false, false, false, true),
});

// A fault strikes at once, while a message is in flight, or between its ack and the next write.
const buildFaultStep = (...faults) =>
  fc.record({
    moment: fc.constantFrom(null, 'waitForSend', 'waitForAck'),
    fault: fc.constantFrom(...faults),
  });

const scenario = fc.array(
  fc.oneof(
    { weight: 10, arbitrary: writeStep },
    {
      weight: 7,
      arbitrary: buildFaultStep(
        'dropLink',
        'loseNextSend',
        'loseNextAck',
        'restartApp',
      ),
    },
    { weight: 1, arbitrary: buildFaultStep('restartServer') },
  ),
  { minLength: 15, maxLength: 25 },
);

const readStoredMessages = async ({ db }, conversationId) => {
  const rows = await db
    .selectFrom('messages')
    .select(['text', 'photo'])
    .where('conversationId', '=', conversationId)
    .orderBy('seq')
    .execute();
  return rows.map(({ text, photo }) => ({ text, hasPhoto: photo !== null }));
};

/** Runs `steps` and returns the messages written in each conversation. */
async function runSteps(steps, { server, phone, conversationIds }) {
  const faults = { ...phone, restartServer: server.restart };
  const writtenMessages = conversationIds.map(() => []);
  for (const [index, step] of steps.entries()) {
    if (step.fault) {
      await phone[step.moment]?.();
      await faults[step.fault]();
    } else {
      const { conversationIndex, hasPhoto } = step;
      const text = `Step ${index}`;
      writtenMessages[conversationIndex].push({ text, hasPhoto });
      await phone.writeMessage(conversationIds[conversationIndex], {
        text,
        localPhoto: hasPhoto ? { uri: 'photo.jpg' } : null,
      });
    }
  }
  return writtenMessages;
}

let server;
test.beforeAll(async () => {
  server = await startRestartableServer();
});
test.afterAll(() => server.close());

test('every message arrives once and in order through dropped links, lost acks and restarts', async () => {
  const { context } = server;
  const property = fc.asyncProperty(scenario, async steps => {
    const { lena, conversationId } = await createDirectChat(context);
    const conversationIds = [
      conversationId,
      await createGroupChat(context, [lena]),
    ];
    const phone = createSimulatedPhone({
      serverUrl: server.url,
      accessToken: server.createToken(lena),
    });
    try {
      const writtenMessages = await runSteps(steps, {
        server,
        phone,
        conversationIds,
      });
      await phone.waitForEmptyQueue();

      const storedMessages = await Promise.all(
        conversationIds.map(id => readStoredMessages(context, id)),
      );
      expect(phone.listEntries()).toEqual([]);
      expect(storedMessages).toEqual(writtenMessages);
      expect(phone.errors).toEqual([]);
    } finally {
      phone.close();
    }
  });

  await fc.assert(property, {
    seed: SEED,
    numRuns: RUN_COUNT,
    endOnFailure: true,
  });
});

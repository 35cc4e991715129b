import { expressionBuilder } from 'kysely';
import { canWriteInConversation } from '../../access/conversations.js';
import { isLiveSession } from '../../access/viewer.js';
import { defineMessageAppend } from './appendMessages.js';
import { createBatcher } from './createBatcher.js';
import { selectSentMessage } from './messageQueries.js';

const MAX_BATCH_SIZE = 250;

// Fewer than the smallest pool, so that a burst of messages leaves connections for the API.
const MAX_CONCURRENT_BATCHES = 3;

const eb = expressionBuilder();
const senderId = eb.ref('drafts.senderId');

const condition = eb.and([
  isLiveSession(eb.ref('drafts.sessionId')),
  canWriteInConversation(senderId),
  eb.not(
    eb.exists(
      selectSentMessage(eb, senderId, eb.ref('drafts.clientId')).select(
        'messages.id',
      ),
    ),
  ),
]);

const appendAlone = defineMessageAppend('send_message', { condition });

// Waiting for one lock would delay the whole batch, and could deadlock with another.
const appendBatch = defineMessageAppend('send_messages', {
  condition,
  skipsLocked: true,
});

const batchersByContext = new WeakMap();

const getBatcher = context => {
  if (!batchersByContext.has(context)) {
    const runBatch = drafts =>
      appendBatch(context, drafts).catch(err => {
        context.log.warn(
          { err },
          'Message batch failed; retrying its messages singly',
        );
        return [];
      });
    batchersByContext.set(
      context,
      createBatcher({
        runBatch,
        getKey: draft => draft.conversationId,
        maxBatchSize: MAX_BATCH_SIZE,
        maxConcurrency: MAX_CONCURRENT_BATCHES,
      }),
    );
  }
  return batchersByContext.get(context);
};

/**
 * Stores a member's `draft` if she may send it and its client id is new.
 * Outside a transaction, concurrent drafts share one statement and one commit;
 * a draft that its batch left out gets a statement of its own.
 */
export const storeDraft = async (context, draft) => {
  const delivery = context.db.isTransaction
    ? undefined
    : await getBatcher(context)(draft);
  return delivery ?? (await appendAlone(context, [draft]))[0];
};

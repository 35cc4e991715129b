import { createHash } from 'node:crypto';
import { HOUR_MS, MINUTE_MS, SECOND_MS } from '@amikina/rules/durations';
import { PURCHASE_PENDING, STORE_UNAVAILABLE } from '@amikina/rules/purchases';
import { queueJob } from '../../jobs/queue.js';
import { Refusal } from '../../Refusal.js';
import { verifyAndGrant } from './entitlements.js';

// With these values the retries span about eleven days.
const MAX_RETRY_DELAY_MS = 6 * HOUR_MS;
export const MAX_RETRY_COUNT = 50;

const RETRYABLE_CODES = [PURCHASE_PENDING.code, STORE_UNAVAILABLE.code];

const queueRetry = (context, { memberId, claim, retryCount }, refusal) => {
  const backoffMs = MINUTE_MS * 2 ** retryCount;
  const retryAfterMs = (refusal.retryAfterSeconds ?? 0) * SECOND_MS;
  return queueJob(
    context,
    claimRetryJob,
    { memberId, claim, retryCount: retryCount + 1 },
    {
      delayMs: Math.min(Math.max(backoffMs, retryAfterMs), MAX_RETRY_DELAY_MS),
      // A purchase token can exceed the 512 characters of a job key.
      key: createHash('sha256')
        .update(`${memberId}:${claim.platform}:${claim.storeTransactionId}`)
        .digest('hex'),
    },
  );
};

/**
 * Grants `claim` or throws a Refusal. After a store outage or a pending
 * payment the server also retries by itself, so the purchase is granted and
 * acknowledged even if the app stays closed.
 */
export const attemptClaim = async (context, attempt) => {
  try {
    await verifyAndGrant(context, attempt.memberId, attempt.claim);
  } catch (error) {
    if (error instanceof Refusal && error.cause) {
      context.log.warn({ err: error.cause }, 'Purchase verification failed');
    }
    if (
      RETRYABLE_CODES.includes(error.code) &&
      attempt.retryCount < MAX_RETRY_COUNT
    ) {
      await queueRetry(context, attempt, error);
    }
    throw error;
  }
};

export const claimRetryJob = {
  name: 'retry_purchase_claim',
  async run(context, attempt) {
    try {
      await attemptClaim(context, attempt);
    } catch (error) {
      if (!(error instanceof Refusal)) {
        throw error;
      }
    }
  },
};

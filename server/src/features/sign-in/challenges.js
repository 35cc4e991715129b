/**
 * One-time codes. A `recipient` is `{ purpose, email }` or `{ purpose, phone }`;
 * a code is valid only for the purpose that it was issued for.
 */
import { randomInt } from 'node:crypto';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@amikina/rules/durations';
import { RATE_LIMITED } from '@amikina/rules/refusals';
import {
  SIGN_IN_CODE_LENGTH,
  SIGN_IN_CODE_LIFETIME_MINUTES,
} from '@amikina/rules/signIn';
import { formatDistanceStrict } from 'date-fns/formatDistanceStrict';
import { sql } from 'kysely';
import { runInTransaction } from '../../database/transaction.js';
import { createFieldRefusal, Refusal } from '../../Refusal.js';
import { computeSignature, isValidSignature } from '../../signatures.js';

const CODE_LIFETIME_MS = SIGN_IN_CODE_LIFETIME_MINUTES * MINUTE_MS;
const MAX_ATTEMPTS_PER_CODE = 5;
const RESEND_DELAY_MS = MINUTE_MS;

// An address may have this many failures outstanding; one expires per interval.
const MAX_OUTSTANDING_FAILURES = 15;
const FAILURE_EXPIRY_INTERVAL_MS = 30 * MINUTE_MS;

const EMAIL_SEND_LIMITS = [
  { maxCount: 10, windowMs: HOUR_MS },
  { maxCount: 30, windowMs: DAY_MS },
];
const SMS_SEND_LIMITS = [
  { maxCount: 5, windowMs: HOUR_MS },
  { maxCount: 10, windowMs: DAY_MS },
];

const hashAddress = (context, { purpose, email, phone }) =>
  computeSignature(context, 'address', `${purpose}:${email ?? phone}`);

const updateChallenge = ({ db }, addressHash, changes) =>
  db
    .updateTable('signInChallenges')
    .set(changes)
    .where('addressHash', '=', addressHash)
    .execute();

const createDelayRefusal = (reason, delayMs) =>
  new Refusal(RATE_LIMITED, {
    message: `${reason} Please try again in ${formatDistanceStrict(0, delayMs, { roundingMethod: 'ceil' })}.`,
    retryAfterSeconds: Math.ceil(delayMs / 1000),
  });

const hasUsableCode = (challenge, now) =>
  challenge.codeHash !== null &&
  challenge.attemptCount < MAX_ATTEMPTS_PER_CODE &&
  now - challenge.sendTimes.at(-1) < CODE_LIFETIME_MS;

const assertSendAllowed = (sendTimes, limits, now) => {
  for (const { maxCount, windowMs } of limits) {
    const delayMs =
      sendTimes.length < maxCount
        ? 0
        : windowMs - (now - sendTimes.at(-maxCount));
    if (delayMs > 0) {
      throw createDelayRefusal(
        'We have sent you several codes already.',
        delayMs,
      );
    }
  }
};

/**
 * Returns `{ code, resendAfterSeconds }`. `code` is undefined while a usable
 * code is younger than the resend delay; that code stays valid.
 */
export const issueCode = (context, recipient) =>
  runInTransaction(context, async transaction => {
    const now = context.clock.now();
    const addressHash = hashAddress(context, recipient);
    // The no-op update locks an existing row.
    const challenge = await transaction.db
      .insertInto('signInChallenges')
      .values({ addressHash, failuresExpireAt: now })
      .onConflict(conflict =>
        conflict.column('addressHash').doUpdateSet({ addressHash }),
      )
      .returningAll()
      .executeTakeFirstOrThrow();

    const remainingDelayMs = hasUsableCode(challenge, now)
      ? RESEND_DELAY_MS - (now - challenge.sendTimes.at(-1))
      : 0;
    if (remainingDelayMs > 0) {
      return { resendAfterSeconds: Math.ceil(remainingDelayMs / 1000) };
    }
    assertSendAllowed(
      challenge.sendTimes,
      recipient.email ? EMAIL_SEND_LIMITS : SMS_SEND_LIMITS,
      now,
    );

    const code = String(randomInt(10 ** SIGN_IN_CODE_LENGTH)).padStart(
      SIGN_IN_CODE_LENGTH,
      '0',
    );
    await updateChallenge(transaction, addressHash, {
      codeHash: computeSignature(context, 'code', addressHash + code),
      attemptCount: 0,
      sendTimes: [
        ...challenge.sendTimes.filter(sentAt => now - sentAt < DAY_MS),
        now,
      ],
    });
    return { code, resendAfterSeconds: RESEND_DELAY_MS / 1000 };
  });

/** Undoes `issueCode` after a failed delivery, so that an outage uses up no sends. */
export const revokeCode = (context, recipient) =>
  updateChallenge(context, hashAddress(context, recipient), {
    codeHash: null,
    sendTimes: sql`send_times[:cardinality(send_times) - 1]`,
  });

const recordAttempt = async (transaction, addressHash, code) => {
  const now = transaction.clock.now();
  const challenge = await transaction.db
    .selectFrom('signInChallenges')
    .selectAll()
    .where('addressHash', '=', addressHash)
    .forUpdate()
    .executeTakeFirst();
  if (!challenge || !hasUsableCode(challenge, now)) {
    return createFieldRefusal(
      'code',
      'That code is no longer valid. Please ask for a new one.',
    );
  }
  const lockoutMs =
    challenge.failuresExpireAt -
    now -
    (MAX_OUTSTANDING_FAILURES - 1) * FAILURE_EXPIRY_INTERVAL_MS;
  if (lockoutMs > 0) {
    return createDelayRefusal(
      'There have been too many wrong codes.',
      lockoutMs,
    );
  }
  if (
    isValidSignature(
      transaction,
      'code',
      addressHash + code,
      challenge.codeHash,
    )
  ) {
    await updateChallenge(transaction, addressHash, { codeHash: null });
    return undefined;
  }
  await updateChallenge(transaction, addressHash, {
    attemptCount: challenge.attemptCount + 1,
    failuresExpireAt: new Date(
      Math.max(challenge.failuresExpireAt, now) + FAILURE_EXPIRY_INTERVAL_MS,
    ),
  });
  return createFieldRefusal(
    'code',
    'That code isn’t right. Please check it and try again.',
  );
};

/** Consumes `code` or throws a Refusal. Call it outside a transaction, so that a failure is committed. */
export const redeemCode = async (context, recipient, code) => {
  const refusal = await runInTransaction(context, transaction =>
    recordAttempt(transaction, hashAddress(context, recipient), code),
  );
  if (refusal) {
    throw refusal;
  }
};

export const sweepChallenges = async ({ db, clock }) => {
  const dayAgo = new Date(clock.now() - DAY_MS);
  await db
    .deleteFrom('signInChallenges')
    .where('failuresExpireAt', '<', clock.now())
    .where(sql`${dayAgo} > all(send_times)`)
    .execute();
  await db
    .deleteFrom('smsDailyCounts')
    .where('day', '<', sql`${dayAgo}::timestamptz::date`)
    .execute();
};

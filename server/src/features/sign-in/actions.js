import { DAY_MS } from '@amikina/rules/durations';
import { parseSubscriberNumber } from '@amikina/rules/signInAddress';
import { runInTransaction } from '../../database/transaction.js';
import { createFieldRefusal } from '../../Refusal.js';
import { redeemCode } from './challenges.js';
import { sendCode } from './codeDelivery.js';
import { endAllSessions, startSession } from './sessions.js';

const CODE_PURPOSE = 'member';
const ABANDONED_ACCOUNT_TIMEOUT_MS = 30 * DAY_MS;

const resolveAddress = ({ config, smsSender }, { email, phone, country }) => {
  if (email) {
    return { email };
  }
  if (!smsSender) {
    throw createFieldRefusal(
      'phone',
      'Sign-in by phone isn’t available. Please use your e-mail address.',
    );
  }
  const parsed = parseSubscriberNumber(phone, country);
  if (!config.SMS_COUNTRIES.includes(parsed.country)) {
    throw createFieldRefusal(
      'phone',
      'We can’t send text messages to that country. Please use your e-mail address.',
    );
  }
  return { phone: parsed.number };
};

export const requestSignInCode = (context, input) =>
  sendCode(context, {
    purpose: CODE_PURPOSE,
    ...resolveAddress(context, input),
  });

/** Redeems the code, creates the account on first use, and returns its tokens. */
export const verifySignInCode = async (context, input) => {
  const address = resolveAddress(context, input);
  await redeemCode(context, { purpose: CODE_PURPOSE, ...address }, input.code);
  return runInTransaction(context, async transaction => {
    const account = await transaction.db
      .insertInto('accounts')
      .values({ ...address, createdAt: context.clock.now() })
      .onConflict(conflict =>
        conflict.columns(Object.keys(address)).doUpdateSet(address),
      )
      .returning('id')
      .executeTakeFirstOrThrow();
    return startSession(transaction, account.id);
  });
};

/** Ends the account's sessions and frees its address for a new account. */
export const closeAccount = async (context, accountId) => {
  await context.db
    .updateTable('accounts')
    .set({ email: null, phone: null })
    .where('id', '=', accountId)
    .execute();
  await endAllSessions(context, accountId);
};

/** Deletes the account and, by cascade, every row that belongs to it. */
export const deleteAccount = ({ db }, accountId) =>
  db.deleteFrom('accounts').where('id', '=', accountId).execute();

/** Deletes accounts that never finished onboarding and are no longer used. */
export const sweepAbandonedAccounts = ({ db, clock }) => {
  const cutoff = new Date(clock.now() - ABANDONED_ACCOUNT_TIMEOUT_MS);
  return db
    .deleteFrom('accounts')
    .where('createdAt', '<', cutoff)
    .where(({ not, exists, selectFrom }) =>
      not(
        exists(
          selectFrom('members')
            .select('id')
            .whereRef('members.id', '=', 'accounts.id'),
        ),
      ),
    )
    .where(({ not, exists, selectFrom }) =>
      not(
        exists(
          selectFrom('sessions')
            .select('id')
            .whereRef('accountId', '=', 'accounts.id')
            .where('refreshedAt', '>', cutoff),
        ),
      ),
    )
    .execute();
};

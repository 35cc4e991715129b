import { toUtcDate } from '@amikina/rules/age';
import { RATE_LIMITED, UNAVAILABLE } from '@amikina/rules/refusals';
import { SIGN_IN_CODE_LIFETIME_MINUTES } from '@amikina/rules/signIn';
import { sql } from 'kysely';
import { runInTransaction } from '../../database/transaction.js';
import { Refusal } from '../../Refusal.js';
import { issueCode, revokeCode } from './challenges.js';

const countSms = async ({ db, clock, config }) => {
  const { sentCount } = await db
    .insertInto('smsDailyCounts')
    .values({ day: toUtcDate(clock.now()), sentCount: 1 })
    .onConflict(conflict =>
      conflict
        .column('day')
        .doUpdateSet({ sentCount: sql`sms_daily_counts.sent_count + 1` }),
    )
    .returning('sentCount')
    .executeTakeFirstOrThrow();
  if (sentCount > config.SMS_DAILY_LIMIT) {
    throw new Refusal(RATE_LIMITED, {
      message:
        'We can’t send any more text messages today. Please use e-mail or try again tomorrow.',
    });
  }
};

const deliverCode = ({ mailer, smsSender }, { email, phone }, code) => {
  const text = `Your Amikina code is ${code}. It is valid for ${SIGN_IN_CODE_LIFETIME_MINUTES} minutes.`;
  if (phone) {
    return smsSender.sendSms({ to: phone, text });
  }
  return mailer.sendMail({
    to: email,
    subject: 'Your Amikina sign-in code',
    text: `${text}\n\nPlease don’t share it with anyone. If you didn’t ask for a code, you can ignore this e-mail.`,
  });
};

/**
 * Issues a code to `recipient` and returns `{ resendAfterSeconds }`. It is sent
 * directly, because a job would store the code in plain text.
 */
export const sendCode = async (context, recipient) => {
  const { code, resendAfterSeconds } = await runInTransaction(
    context,
    async transaction => {
      const issued = await issueCode(transaction, recipient);
      if (issued.code && recipient.phone) {
        await countSms(transaction);
      }
      return issued;
    },
  );
  if (code) {
    try {
      await deliverCode(context, recipient, code);
    } catch (cause) {
      await revokeCode(context, recipient);
      throw new Refusal(UNAVAILABLE, {
        message: 'We couldn’t send your code. Please try again in a moment.',
        cause,
      });
    }
  }
  return { resendAfterSeconds };
};

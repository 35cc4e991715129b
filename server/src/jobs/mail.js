import { queueJob } from './queue.js';

export const memberMailJob = {
  name: 'send_member_mail',
  async run({ db, mailer, smsSender }, { memberId, subject, text, smsText }) {
    const account = await db
      .selectFrom('accounts')
      .select(['email', 'phone'])
      .where('id', '=', memberId)
      .executeTakeFirst();
    if (account?.email) {
      await mailer.sendMail({ to: account.email, subject, text });
    } else if (account?.phone && smsText) {
      await smsSender?.sendSms({ to: account.phone, text: smsText });
    }
  },
};

/**
 * Queues the plain-text mail `{ subject, text, smsText? }`. A member who signs
 * in by phone gets `smsText`, or nothing when it is absent.
 */
export const queueMemberMail = (context, memberId, mail) =>
  queueJob(context, memberMailJob, { memberId, ...mail });

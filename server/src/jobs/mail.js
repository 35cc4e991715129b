/** A mail's text is stored in `pending_mails`, not in its job, so that erasure can reach it. */
import { DAY_MS } from '@amikina/rules/durations';
import { runInTransaction } from '../database/transaction.js';
import { queueJob } from './queue.js';

// Longer than the job's 25 attempts take.
const UNDELIVERED_MAIL_RETENTION_MS = 7 * DAY_MS;

const ANONYMOUS_MAIL = {
  subject: 'One of your plans on Amikina has changed',
  text: 'A meeting or event of yours has changed or been cancelled. Please open Amikina and look at your chats before you set off.',
};

const sendPendingMail = async ({ db, mailer, smsSender }, { mailId }) => {
  const mail = await db
    .selectFrom('pendingMails')
    .innerJoin('accounts', 'accounts.id', 'pendingMails.recipientId')
    .select(['email', 'phone', 'subject', 'text', 'smsText'])
    .where('pendingMails.id', '=', mailId)
    .executeTakeFirst();
  if (mail?.email) {
    await mailer.sendMail({
      to: mail.email,
      subject: mail.subject,
      text: mail.text,
    });
  } else if (mail?.phone && mail.smsText) {
    await smsSender?.sendSms({ to: mail.phone, text: mail.smsText });
  }
  await db.deleteFrom('pendingMails').where('id', '=', mailId).execute();
};

export const memberMailJob = { name: 'send_member_mail', run: sendPendingMail };

export const mailSweepJob = {
  name: 'sweep_undelivered_mails',
  schedule: '47 3 * * *',
  run: ({ db, clock }) =>
    db
      .deleteFrom('pendingMails')
      .where(
        'createdAt',
        '<',
        new Date(clock.now() - UNDELIVERED_MAIL_RETENTION_MS),
      )
      .execute(),
};

/**
 * Queues the plain-text mail `{ subject, text, smsText?, actorId? }`. A member
 * who signs in by phone gets `smsText`, or nothing when it is absent. `actorId`
 * is the other member whose name or words the mail contains.
 */
export const queueMemberMail = (context, recipientId, mail) =>
  runInTransaction(context, async transaction => {
    const { id: mailId } = await transaction.db
      .insertInto('pendingMails')
      .values({ ...mail, recipientId, createdAt: context.clock.now() })
      .returning('id')
      .executeTakeFirstOrThrow();
    await queueJob(transaction, memberMailJob, { mailId });
  });

/** Replaces the unsent mails that mention `actorId` with a neutral notice. */
export const anonymizePendingMails = ({ db }, actorId) =>
  db
    .updateTable('pendingMails')
    .set(ANONYMOUS_MAIL)
    .where('actorId', '=', actorId)
    .execute();

import { runInTransaction } from '../../database/transaction.js';
import { queueJob } from '../../jobs/queue.js';

export const supportMailJob = {
  name: 'send_support_mail',
  async run({ db, config, mailer }, { supportRequestId }) {
    const request = await db
      .selectFrom('supportRequests')
      .innerJoin('members', 'members.id', 'supportRequests.memberId')
      .innerJoin('accounts', 'accounts.id', 'members.id')
      .select(['subject', 'body', 'memberId', 'firstName', 'email', 'phone'])
      .where('supportRequests.id', '=', supportRequestId)
      .executeTakeFirst();
    if (request) {
      await mailer.sendMail({
        to: config.OPERATOR_EMAIL,
        replyTo: request.email ?? undefined,
        subject: `Amikina support: ${request.subject}`,
        text: `From: ${request.firstName} (${request.email ?? request.phone})\nMember id: ${request.memberId}\n\n${request.body}`,
      });
    }
  },
};

export const createSupportRequest = (context, memberId, { subject, body }) =>
  runInTransaction(context, async transaction => {
    const request = await transaction.db
      .insertInto('supportRequests')
      .values({ memberId, subject, body, createdAt: context.clock.now() })
      .returning(['id', 'subject', 'body', 'createdAt'])
      .executeTakeFirstOrThrow();
    await queueJob(transaction, supportMailJob, {
      supportRequestId: request.id,
    });
    return request;
  });

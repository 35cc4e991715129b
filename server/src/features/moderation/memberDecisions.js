import {
  DECISION_APPROVE,
  DECISION_LIFT,
  DECISION_REFUSE,
  DECISION_SUSPEND,
  PROFILE_CHANGED,
  STALE_DECISION,
} from '@amikina/rules/moderation';
import {
  STATUS_ACTIVE,
  STATUS_DELETED,
  STATUS_PENDING,
  STATUS_SUSPENDED,
} from '@amikina/rules/profile';
import { runInTransaction } from '../../database/transaction.js';
import { queueMemberMail } from '../../jobs/mail.js';
import { disconnectRoom, getMemberRoom } from '../../realtime/rooms.js';
import { createNotFoundRefusal, Refusal } from '../../Refusal.js';
import { runLifecycleHooks } from '../account/lifecycleHooks.js';
import { lockMembers, updateMember } from '../members/actions.js';
import { recordDecision } from './decisionLog.js';
import {
  composeApprovalMail,
  composeLiftMail,
  composeSuspensionMail,
} from './decisionMails.js';
import { selectModeratedMembers } from './memberLists.js';
import { actionReport } from './reportDecisions.js';

/** Locks and returns the member, or throws when the decision is stale. */
const lockForDecision = async (
  transaction,
  { memberId, statusVersion },
  allowedStatuses,
) => {
  await lockMembers(transaction, [memberId]);
  // A separate statement, so that it sees a decision committed during the wait for the lock.
  const member = await selectModeratedMembers(transaction)
    .where('members.id', '=', memberId)
    .where('members.status', '<>', STATUS_DELETED)
    .executeTakeFirstOrThrow(createNotFoundRefusal);
  const hasOtherVersion =
    statusVersion !== undefined && statusVersion !== member.statusVersion;
  if (hasOtherVersion || !allowedStatuses.includes(member.status)) {
    throw new Refusal(STALE_DECISION);
  }
  return member;
};

export const approveMember = (context, moderator, decision) =>
  runInTransaction(context, async transaction => {
    const { memberId, profileDigest } = decision;
    const member = await lockForDecision(transaction, decision, [
      STATUS_PENDING,
    ]);
    if (profileDigest && profileDigest !== member.profileDigest) {
      throw new Refusal(PROFILE_CHANGED);
    }
    await updateMember(transaction, memberId, {
      status: STATUS_ACTIVE,
      verifiedAt: context.clock.now(),
    });
    await recordDecision(transaction, moderator, {
      type: DECISION_APPROVE,
      memberId,
    });
    await queueMemberMail(transaction, memberId, composeApprovalMail(member));
  });

/** Suspends a verified member or refuses a waiting one. With `reportId`, also actions that report. */
export const suspendMember = (context, moderator, decision) =>
  runInTransaction(context, async transaction => {
    const { memberId, reason, reportId } = decision;
    const member = await lockForDecision(transaction, decision, [
      STATUS_PENDING,
      STATUS_ACTIVE,
    ]);
    if (reportId) {
      await actionReport(transaction, moderator, { reportId, memberId });
    }
    await updateMember(transaction, memberId, {
      status: STATUS_SUSPENDED,
      suspensionReason: reason,
    });
    disconnectRoom(transaction, getMemberRoom(memberId));
    await runLifecycleHooks(
      'withdrawMember',
      transaction,
      memberId,
      STATUS_SUSPENDED,
    );
    await recordDecision(transaction, moderator, {
      type: member.verifiedAt ? DECISION_SUSPEND : DECISION_REFUSE,
      memberId,
      reason,
    });
    await queueMemberMail(
      transaction,
      memberId,
      composeSuspensionMail(member, {
        reason,
        operatorEmail: context.config.OPERATOR_EMAIL,
      }),
    );
  });

/** A member who was never verified returns to the waiting list. */
export const liftSuspension = (context, moderator, decision) =>
  runInTransaction(context, async transaction => {
    const { memberId } = decision;
    const member = await lockForDecision(transaction, decision, [
      STATUS_SUSPENDED,
    ]);
    await updateMember(transaction, memberId, {
      status: member.verifiedAt ? STATUS_ACTIVE : STATUS_PENDING,
      suspensionReason: null,
    });
    await recordDecision(transaction, moderator, {
      type: DECISION_LIFT,
      memberId,
    });
    await queueMemberMail(transaction, memberId, composeLiftMail(member));
  });

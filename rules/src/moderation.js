import { defineId, defineInteger, defineObject, defineText } from './fields.js';
import { defineRefusal } from './refusals.js';

export const MAX_SUSPENSION_REASON_LENGTH = 500;

/** The console's queue badges count up to this value. */
export const MAX_QUEUE_COUNT = 100;

export const DECISION_APPROVE = 'approve';
export const DECISION_REFUSE = 'refuse';
export const DECISION_SUSPEND = 'suspend';
export const DECISION_LIFT = 'lift';
export const DECISION_ACTION_REPORT = 'action_report';
export const DECISION_DISMISS_REPORT = 'dismiss_report';

export const STALE_DECISION = defineRefusal(
  'stale_decision',
  409,
  'This has been decided in the meantime, so nothing was changed.',
);
export const PROFILE_CHANGED = defineRefusal(
  'profile_changed',
  409,
  'She has just changed her profile. Please take another look.',
);

/**
 * `statusVersion` is the value that the moderator was shown. When it is given,
 * the decision is refused if another one has been made since.
 */
export const statusDecisionSchema = defineObject({
  statusVersion: defineInteger({ min: 0, max: 1_000_000 }),
});

/** `profileDigest` likewise ties an approval to the profile that was shown. */
export const approvalSchema = statusDecisionSchema.shape({
  profileDigest: defineText({ maxLength: 64 }),
});

/** `reportId` names a report about her that is actioned in the same step. */
export const suspensionSchema = statusDecisionSchema.shape({
  reportId: defineId(),
  reason: defineText({
    maxLength: MAX_SUSPENSION_REASON_LENGTH,
    isMultiline: true,
  }).required('Give a reason. She will read it.'),
});

import { defineEnum, defineId, defineObject, defineText } from './fields.js';

export const REPORT_TARGET_TYPES = ['user', 'message', 'event', 'post'];

export const REPORT_REASON_LABELS = {
  flirting: 'Flirting or chatting up',
  harassment: 'Harassment',
  fake_profile: 'Fake profile',
  spam: 'Spam',
  other: 'Something else',
};

export const REPORT_OPEN = 'open';
export const REPORT_ACTIONED = 'actioned';
export const REPORT_DISMISSED = 'dismissed';

export const MAX_REPORT_NOTE_LENGTH = 1000;

/** Open reports from this many distinct members hide a profile from Discover. */
export const HIDING_REPORTER_COUNT = 3;

export const blockSchema = defineObject({
  userId: defineId().required('Choose a member to block.'),
});

export const reportSchema = defineObject({
  targetType: defineEnum(REPORT_TARGET_TYPES).required(
    'Choose what to report.',
  ),
  targetId: defineId().required('Choose what to report.'),
  reason: defineEnum(
    Object.keys(REPORT_REASON_LABELS),
    'Choose a reason.',
  ).required('Choose a reason.'),
  note: defineText({
    maxLength: MAX_REPORT_NOTE_LENGTH,
    isMultiline: true,
  }).default(''),
});

import { defineObject, defineString, defineText } from './fields.js';

export const DELETION_CONFIRMATION = 'DELETE';
export const MAX_SUPPORT_SUBJECT_LENGTH = 120;
export const MAX_SUPPORT_BODY_LENGTH = 4000;

const CONFIRMATION_MESSAGE = `Type ${DELETION_CONFIRMATION} in capital letters to confirm.`;

export const deletionSchema = defineObject({
  confirm: defineString(CONFIRMATION_MESSAGE)
    .required(CONFIRMATION_MESSAGE)
    .oneOf([DELETION_CONFIRMATION], CONFIRMATION_MESSAGE),
});

export const supportRequestSchema = defineObject({
  subject: defineText({ maxLength: MAX_SUPPORT_SUBJECT_LENGTH }).required(
    'Enter a subject.',
  ),
  body: defineText({
    maxLength: MAX_SUPPORT_BODY_LENGTH,
    isMultiline: true,
  }).required('Write your message.'),
});

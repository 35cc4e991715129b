import { defineObject, defineString, defineText } from './fields.js';
import { normalizeLine } from './text.js';

export const SIGN_IN_CODE_LENGTH = 6;
export const SIGN_IN_CODE_LIFETIME_MINUTES = 10;

const MAX_EMAIL_LENGTH = 254;
const EMAIL_PATTERN =
  /^[^\s@<>()[\],;:"\\]+@([^\s@<>()[\],;:"\\./]+\.)+[^\s@<>()[\],;:"\\./]{2,}$/;
const EMAIL_MESSAGE = 'Enter an e-mail address such as lena@example.com.';
const CODE_MESSAGE = `Enter the ${SIGN_IN_CODE_LENGTH} digits we sent you.`;

// Zero-width and text-direction marks, which copied text often carries.
const FORMAT_MARKS = /[\u200b-\u200f\u202a-\u202e\u2060-\u2069]/g;

/** Removes format marks and maps full-width forms to their ASCII equivalents. */
export const normalizePastedText = text =>
  normalizeLine(text.normalize('NFKC').replace(FORMAT_MARKS, ''));

export const normalizeCode = text =>
  normalizePastedText(text).replace(/[\s-]/g, '');

export const emailField = defineString(EMAIL_MESSAGE, text =>
  normalizePastedText(text).toLowerCase(),
)
  .max(MAX_EMAIL_LENGTH, EMAIL_MESSAGE)
  .matches(EMAIL_PATTERN, EMAIL_MESSAGE);

export const codeField = defineString(CODE_MESSAGE, normalizeCode)
  .required(CODE_MESSAGE)
  .matches(new RegExp(`^\\d{${SIGN_IN_CODE_LENGTH}}$`), CODE_MESSAGE);

export const emailRequestSchema = defineObject({
  email: emailField.required(EMAIL_MESSAGE),
});
export const emailVerificationSchema = emailRequestSchema.shape({
  code: codeField,
});

export const refreshSchema = defineObject({
  refreshToken: defineText({ maxLength: 200 }).required(
    'A refresh token is required.',
  ),
});

import { parsePhoneNumberFromString } from 'libphonenumber-js/max';
import { defineObject, defineString } from './fields.js';
import { codeField, emailField, normalizePastedText } from './signIn.js';

const SUBSCRIBER_NUMBER_TYPES = [
  'MOBILE',
  'FIXED_LINE',
  'FIXED_LINE_OR_MOBILE',
];
const PHONE_MESSAGE = 'Enter a mobile number that can receive text messages.';
const COUNTRY_MESSAGE =
  'Choose a country, or start the number with + and its country code.';

/**
 * Parses `phone` as dialled in `country` (ISO 3166-1 alpha-2, optional for
 * international numbers). Returns libphonenumber's PhoneNumber, or undefined
 * unless it is a valid mobile or fixed-line number.
 */
export const parseSubscriberNumber = (phone, country) => {
  const parsed = parsePhoneNumberFromString(phone.replace(/^00/, '+'), country);
  return SUBSCRIBER_NUMBER_TYPES.includes(parsed?.getType())
    ? parsed
    : undefined;
};

const validatePhone = (phone, { parent, createError }) => {
  const country =
    typeof parent.country === 'string' ? parent.country : undefined;
  if (phone === undefined || parseSubscriberNumber(phone, country)) {
    return true;
  }
  const isAmbiguous = !country && !/^(\+|00)/.test(phone);
  return createError({
    message: isAmbiguous ? COUNTRY_MESSAGE : PHONE_MESSAGE,
  });
};

/** The body of POST /auth/request: `email`, or `phone` with an optional `country`. */
export const codeRequestSchema = defineObject({
  email: emailField,
  phone: defineString(PHONE_MESSAGE, normalizePastedText).test(
    'subscriberNumber',
    validatePhone,
  ),
  country: defineString(COUNTRY_MESSAGE, text =>
    text.trim().toUpperCase(),
  ).matches(/^[A-Z]{2}$/, COUNTRY_MESSAGE),
}).test(
  'oneAddress',
  ({ email, phone }, { createError }) =>
    (email === undefined) !== (phone === undefined) ||
    createError({
      path: 'email',
      message: 'Enter either an e-mail address or a phone number.',
    }),
);

export const codeVerificationSchema = codeRequestSchema.shape({
  code: codeField,
});

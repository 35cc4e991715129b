/**
 * Builders for the yup schemas that the forms and the server share. They
 * replace yup's lenient casts, and no message contains the rejected value.
 */
import { array, boolean, number, object, string } from 'yup';
import { isCalendarDate } from './age.js';
import { countCharacters, normalizeLine, normalizeText } from './text.js';

export const UUID_PATTERN = /^[\da-f]{8}(-[\da-f]{4}){3}-[\da-f]{12}$/;
const MAX_CURSOR_LENGTH = 400;

const isRecord = value =>
  typeof value === 'object' && value !== null && !Array.isArray(value);

const pickKnownFields = (record, schema) => {
  const knownFields = {};
  for (const key of Object.keys(record)) {
    if (Object.hasOwn(schema.fields, key)) {
      knownFields[key] = record[key];
    }
  }
  return knownFields;
};

/** An object schema that drops keys outside its fields. */
export const defineObject = fields =>
  object(fields)
    .default(undefined)
    .transform((value, _original, schema) =>
      isRecord(value) ? pickKnownFields(value, schema) : value,
    )
    .typeError('This must be a set of named fields.');

/** A string passed through `normalize`. Other types fail with `message`. */
export const defineString = (message, normalize = normalizeLine) =>
  string()
    .transform((_value, original) =>
      typeof original === 'string' ? normalize(original) : original,
    )
    .typeError(message)
    .nonNullable(message);

/** Free text. `minLength` applies to non-empty text; add `.required()` to refuse empty text. */
export const defineText = ({ minLength, maxLength, isMultiline = false }) => {
  const schema = defineString(
    'Enter this as text.',
    isMultiline ? normalizeText : normalizeLine,
  ).test({
    name: 'max',
    params: { max: maxLength },
    message: `Use at most ${maxLength} characters.`,
    test: value => !value || countCharacters(value) <= maxLength,
  });
  return minLength
    ? schema.test({
        name: 'min',
        params: { min: minLength },
        message: `Use at least ${minLength} characters.`,
        test: value => !value || countCharacters(value) >= minLength,
      })
    : schema;
};

export const defineId = (message = 'This is not a valid id.') =>
  defineString(message, text => text.trim().toLowerCase()).matches(
    UUID_PATTERN,
    message,
  );

/** A GeoNames id, given as a string or a number. */
export const defineCityId = (message = 'Choose a city from the list.') =>
  string()
    .transform(value => (typeof value === 'string' ? value.trim() : value))
    .typeError(message)
    .nonNullable(message)
    .matches(/^[1-9]\d{0,8}$/, message);

/** One of the lower-case `values`, in any letter case. */
export const defineEnum = (
  values,
  message = `Choose one of: ${values.join(', ')}.`,
) =>
  defineString(message, text => text.trim().toLowerCase()).oneOf(
    values,
    message,
  );

export const defineInteger = ({ min, max }) => {
  const message = `Enter a whole number from ${min} to ${max}.`;
  return number()
    .transform((value, original) =>
      typeof original === 'string' && /^\s*-?\d+\s*$/.test(original)
        ? value
        : original,
    )
    .typeError(message)
    .nonNullable(message)
    .integer(message)
    .min(min, message)
    .max(max, message);
};

export const defineBoolean = (message = 'This must be true or false.') =>
  boolean().typeError(message).nonNullable(message);

/** A YYYY-MM-DD string with no time zone. */
export const defineCalendarDate = (
  message = 'Enter a day that exists, as YYYY-MM-DD.',
) =>
  defineString(message).test({
    name: 'calendarDate',
    message,
    skipAbsent: true,
    test: isCalendarDate,
  });

/** An array of `itemSchema` values with duplicates removed. */
export const defineSet = itemSchema =>
  array(itemSchema)
    .transform(value =>
      Array.isArray(value)
        ? [
            ...new Set(
              value.map(item => itemSchema.cast(item, { assert: false })),
            ),
          ]
        : value,
    )
    .typeError('This must be a list.')
    .nonNullable('This must be a list.');

export const idParamsSchema = defineObject({ id: defineId().required() });

/** The query string of a paged list. Extend it with `.shape()`. */
export const pageQuerySchema = defineObject({
  cursor: defineText({ maxLength: MAX_CURSOR_LENGTH }),
});

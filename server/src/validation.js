import { INVALID, TOO_LARGE } from '@amikina/rules/refusals';
import { ValidationError } from 'yup';
import { Refusal } from './Refusal.js';

export const MAX_PAYLOAD_BYTES = 64 * 1024;
export const MAX_NESTING_DEPTH = 8;
export const MAX_COLLECTION_SIZE = 200;

const assertSafeStructure = (value, depth) => {
  if (typeof value !== 'object' || value === null) {
    return;
  }
  if (depth > MAX_NESTING_DEPTH) {
    throw new Refusal(TOO_LARGE, {
      message: `The request is nested more than ${MAX_NESTING_DEPTH} levels deep.`,
    });
  }
  // yup's casts convert a value to a string, which throws for such an object.
  if (Object.hasOwn(value, 'toString')) {
    throw new Refusal(INVALID, { message: 'No field is named "toString".' });
  }
  const children = Object.values(value);
  if (children.length > MAX_COLLECTION_SIZE) {
    throw new Refusal(TOO_LARGE, {
      message: `The request has more than ${MAX_COLLECTION_SIZE} entries in one list.`,
    });
  }
  children.forEach(child => assertSafeStructure(child, depth + 1));
};

const toInvalidRefusal = validationError => {
  const fields = {};
  for (const { path, message } of validationError.inner) {
    if (path) {
      // An array item's error is reported at the array's field.
      fields[path.replace(/\[\d+\]$/, '')] ??= message;
    }
  }
  return new Refusal(INVALID, { message: validationError.errors[0], fields });
};

/** Returns `input` cast by the yup `schema`, or throws a Refusal. */
export const validateInput = (schema, input, clock) => {
  assertSafeStructure(input, 1);
  try {
    return schema.validateSync(input ?? {}, {
      abortEarly: false,
      disableStackTrace: true,
      context: { now: clock.now() },
    });
  } catch (error) {
    throw ValidationError.isError(error) ? toInvalidRefusal(error) : error;
  }
};

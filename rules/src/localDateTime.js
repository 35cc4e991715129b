import { isCalendarDate } from './age.js';
import { defineString } from './fields.js';
import { normalizeLine } from './text.js';

const TIME_SUFFIX_PATTERN = /^T([01]\d|2[0-3]):[0-5]\d$/;

/** Accepts a space in place of the T, and zero seconds. */
export const normalizeDateTime = text =>
  normalizeLine(text)
    .replace(' ', 'T')
    .replace(/(T\d\d:\d\d):00(\.0+)?$/, '$1');

export const isLocalDateTime = text =>
  isCalendarDate(text.slice(0, 10)) && TIME_SUFFIX_PATTERN.test(text.slice(10));

/** A wall-clock time, YYYY-MM-DDTHH:mm, with no time zone. */
export const defineLocalDateTime = (
  message = 'Enter a day and time that exist, as YYYY-MM-DDTHH:mm.',
) =>
  defineString(message, normalizeDateTime).test({
    name: 'localDateTime',
    message,
    skipAbsent: true,
    test: isLocalDateTime,
  });

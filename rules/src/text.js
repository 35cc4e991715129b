// Control characters other than tab and line feed, and unpaired surrogates.
// PostgreSQL rejects NUL in text and unpaired surrogates in JSON.
// eslint-disable-next-line no-control-regex
const UNSTORABLE_CHARACTERS = /[\0-\x08\x0b-\x1f\x7f\ud800-\udfff]/gu;
const SURROGATE_PAIRS = /[\ud800-\udbff][\udc00-\udfff]/g;
const IRREGULAR_WHITESPACE = /\s{2,}|[^\S ]/g;
const INVISIBLE_TEXT = /^[\s\u00ad\u200b-\u200f\u2060\u2800\u3164]*$/;

/** Returns `text` in NFC, trimmed, with LF line ends. Blank text becomes ''. */
export const normalizeText = text => {
  const normalized = text
    .replace(/\r\n?/g, '\n')
    .replace(UNSTORABLE_CHARACTERS, '')
    .normalize('NFC')
    .trim();
  return INVISIBLE_TEXT.test(normalized) ? '' : normalized;
};

/** Replaces each whitespace run with one space. */
export const collapseWhitespace = text =>
  text.replace(IRREGULAR_WHITESPACE, ' ');

/** Like `normalizeText`, on one line. */
export const normalizeLine = text => collapseWhitespace(normalizeText(text));

/** Counts code points, which is the unit of every length limit. */
export const countCharacters = text =>
  text.length - (text.match(SURROGATE_PAIRS)?.length ?? 0);

/** Shortens `text` to at most `maxLength` code points, ending in an ellipsis. */
export const truncateText = (text, maxLength) => {
  const characters = Array.from(text);
  return characters.length > maxLength
    ? `${characters.slice(0, maxLength - 1).join('')}…`
    : text;
};

/** Returns the first code point of `name` in upper case. */
export const getInitial = name =>
  (Array.from(normalizeLine(name))[0] ?? '').toUpperCase();

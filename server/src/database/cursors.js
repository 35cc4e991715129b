/**
 * A cursor holds a row's sort keys, which can be private, such as the day a
 * member was last active. It is encrypted with AES key wrap (RFC 5649), which
 * also rejects a changed cursor and gives the same text for the same row.
 */
import { createCipheriv, createDecipheriv } from 'node:crypto';
import { createFieldRefusal } from '../Refusal.js';
import { computeSignature } from '../signatures.js';

const ALGORITHM = 'id-aes256-wrap-pad';
const INITIAL_VALUE = Buffer.from('a65959a6', 'hex');

const deriveKey = (context, listName) =>
  Buffer.from(computeSignature(context, 'cursor', listName), 'base64url');

export const encodeCursor = (context, listName, values) =>
  createCipheriv(ALGORITHM, deriveKey(context, listName), INITIAL_VALUE)
    .update(JSON.stringify(values))
    .toString('base64url');

/** Returns the `values` of a cursor that was issued for `listName`, with dates as ISO strings. */
export const decodeCursor = (context, listName, cursor) => {
  try {
    return JSON.parse(
      createDecipheriv(
        ALGORITHM,
        deriveKey(context, listName),
        INITIAL_VALUE,
      ).update(cursor, 'base64url'),
    );
  } catch {
    throw createFieldRefusal(
      'cursor',
      'This list has changed. Please reload it.',
    );
  }
};

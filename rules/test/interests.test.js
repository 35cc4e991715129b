import assert from 'node:assert/strict';
import { createHash } from 'node:crypto';
import { test } from 'node:test';
import { INTEREST_KEYS, toInterestMask } from '../src/interests.js';

test('the catalogue fits the 64-bit mask', () => {
  assert.equal(toInterestMask(INTEREST_KEYS).length, 64);
});

test('the keys that stored masks refer to keep their indexes', () => {
  const digest = createHash('sha256')
    .update(INTEREST_KEYS.slice(0, 60).join())
    .digest('hex');
  assert.equal(digest.slice(0, 16), 'b9197fe4bebf2f90');
});

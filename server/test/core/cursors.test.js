import assert from 'node:assert/strict';
import { test } from 'node:test';
import { decodeCursor, encodeCursor } from '../../src/database/cursors.js';
import { TEST_SETTINGS } from '../support/testSettings.js';

const context = { config: TEST_SETTINGS };
const values = ['2027-03-10', 1 / 3, true];
const cursor = encodeCursor(context, 'cards', values);

test('a cursor returns its values unchanged', () => {
  assert.deepEqual(decodeCursor(context, 'cards', cursor), values);
});

test('a cursor does not show its values', () => {
  assert.ok(!Buffer.from(cursor, 'base64url').includes('2027'));
});

test('the same row gives the same cursor', () => {
  assert.equal(encodeCursor(context, 'cards', values), cursor);
});

for (const [description, rejectedCursor] of [
  ['of another list', encodeCursor(context, 'blocks', values)],
  ['with changed characters', `AAAAAAAA${cursor.slice(8)}`],
  ['that is cut off', cursor.slice(0, -4)],
  ['that is not base64url', '%'],
]) {
  test(`a cursor ${description} is refused`, () => {
    assert.throws(() => decodeCursor(context, 'cards', rejectedCursor), {
      message: 'This list has changed. Please reload it.',
    });
  });
}

import assert from 'node:assert/strict';
import { test } from 'node:test';
import { defineLocalDateTime } from '../src/localDateTime.js';

const schema = defineLocalDateTime();

for (const input of [
  '2027-03-23 19:00',
  '2027-03-23T19:00:00',
  ' 2027-03-23  19:00:00.000 ',
]) {
  test(`reads "${input}" as a wall-clock time`, () => {
    assert.equal(schema.validateSync(input), '2027-03-23T19:00');
  });
}

for (const input of [
  '2027-03-23T19:00:00Z',
  '2027-02-30T19:00',
  '03/04/2027 19:00',
]) {
  test(`the refusal of "${input}" names the format`, () => {
    assert.throws(() => schema.validateSync(input), /YYYY-MM-DDTHH:mm/);
  });
}

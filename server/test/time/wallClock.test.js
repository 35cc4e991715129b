import assert from 'node:assert/strict';
import { test } from 'node:test';
import { MINUTE_MS } from '@amikina/rules/durations';
import fc from 'fast-check';
import {
  formatLocalDateTime,
  toInstant,
  toLocalDateTime,
} from '../../src/time/wallClock.js';

const HOST_TIMEZONES = ['UTC', 'Europe/Berlin', 'America/Los_Angeles'];

const CONVERSIONS = [
  ['standard time', '2027-03-23T19:00', 'Europe/Berlin', '2027-03-23T18:00'],
  ['summer time', '2027-03-30T19:00', 'Europe/Berlin', '2027-03-30T17:00'],
  ['a skipped time', '2027-03-28T02:30', 'Europe/Berlin', '2027-03-28T01:30'],
  [
    'the time after a gap',
    '2027-03-28T03:00',
    'Europe/Berlin',
    '2027-03-28T01:00',
  ],
  ['a repeated time', '2027-10-31T02:30', 'Europe/Berlin', '2027-10-31T00:30'],
  [
    'a repeated time west of UTC',
    '2027-11-07T01:30',
    'America/Los_Angeles',
    '2027-11-07T08:30',
  ],
  [
    'a quarter-hour offset',
    '2027-03-13T10:00',
    'Asia/Kathmandu',
    '2027-03-13T04:15',
  ],
  [
    'a negative half-hour offset',
    '2027-01-13T10:00',
    'America/St_Johns',
    '2027-01-13T13:30',
  ],
];

for (const [name, localDateTime, timezone, expectedUtc] of CONVERSIONS) {
  test(`toInstant resolves ${name} on any host`, () => {
    for (const hostTimezone of HOST_TIMEZONES) {
      process.env.TZ = hostTimezone;
      assert.deepEqual(
        toInstant(localDateTime, timezone),
        new Date(`${expectedUtc}Z`),
      );
    }
  });
}

test('every existing wall-clock time survives a round trip', () => {
  const minutes = fc.integer({
    min: Date.parse('2027-01-01') / MINUTE_MS,
    max: Date.parse('2030-01-01') / MINUTE_MS,
  });
  const timezones = fc.constantFrom(...Intl.supportedValuesOf('timeZone'));
  fc.assert(
    fc.property(minutes, timezones, (minute, timezone) => {
      const localDateTime = toLocalDateTime(minute * MINUTE_MS, timezone);
      assert.equal(
        toLocalDateTime(toInstant(localDateTime, timezone), timezone),
        localDateTime,
      );
    }),
    { seed: 1, numRuns: 500 },
  );
});

test('formatLocalDateTime keeps a time that the host skips', () => {
  process.env.TZ = 'Europe/Berlin';
  assert.equal(
    formatLocalDateTime('2027-03-28T02:30'),
    'Sunday 28 March at 02:30',
  );
});

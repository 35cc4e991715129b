import assert from 'node:assert/strict';
import { test } from 'node:test';
import { toUtcDate } from '@amikina/rules/age';
import { DAY_MS } from '@amikina/rules/durations';
import fc from 'fast-check';
import {
  findCurrentOccurrence,
  getDayKey,
  getOccurrenceOn,
  getPastCutoff,
  listDayKeys,
} from '../../src/features/events/recurrence.js';

const instantArbitrary = fc.date({
  min: new Date('2027-01-01'),
  max: new Date('2029-01-01'),
  noInvalidDate: true,
});

const scheduleArbitrary = fc.record({
  recurrence: fc.constantFrom('weekly', 'monthly'),
  timezone: fc.constantFrom(
    'Europe/Berlin',
    'America/Santiago',
    'Australia/Lord_Howe',
    'Pacific/Kiritimati',
  ),
  firstLocalStart: instantArbitrary.map(date =>
    date.toISOString().slice(0, 16),
  ),
});

/** Finds the current occurrence by trying the date filter on one day after another. */
const scanForOccurrence = (schedule, now) => {
  const firstDate = schedule.firstLocalStart.slice(0, 10);
  const dayKey = getDayKey(schedule.recurrence, firstDate);
  const startMs = Math.max(Date.parse(firstDate), now - 3 * DAY_MS);
  for (let dayMs = startMs; ; dayMs += DAY_MS) {
    const date = toUtcDate(new Date(dayMs));
    if (listDayKeys(date).includes(dayKey)) {
      const occurrence = getOccurrenceOn(schedule, date);
      if (occurrence.startAt > getPastCutoff(now)) {
        return occurrence;
      }
    }
  }
};

test('the current occurrence is the first one that the date filter finds', () => {
  fc.assert(
    fc.property(scheduleArbitrary, instantArbitrary, (schedule, now) => {
      assert.deepEqual(
        findCurrentOccurrence(schedule, now),
        scanForOccurrence(schedule, now),
      );
    }),
    { seed: 6, numRuns: 400 },
  );
});

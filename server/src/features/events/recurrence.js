/**
 * A schedule is `{ recurrence, timezone, firstLocalStart }`, and an occurrence
 * is `{ startAt, localStart }`. Occurrences are counted from the first date, so
 * a short month or a clock change never shifts the later ones.
 */
import { toUtcDate } from '@amikina/rules/age';
import { DAY_MS } from '@amikina/rules/durations';
import {
  EVENT_DURATION_MS,
  RECURRENCE_MONTHLY,
  RECURRENCE_NONE,
  RECURRENCE_WEEKLY,
} from '@amikina/rules/events';
import { tz } from '@date-fns/tz';
import { addMonths } from 'date-fns/addMonths';
import { addWeeks } from 'date-fns/addWeeks';
import { differenceInCalendarMonths } from 'date-fns/differenceInCalendarMonths';
import { differenceInWeeks } from 'date-fns/differenceInWeeks';
import { toInstant, toLocalDateTime } from '../../time/wallClock.js';

const IN_UTC = { in: tz('UTC') };
const MAX_DAY_OF_MONTH = 31;

const PERIODS = {
  [RECURRENCE_WEEKLY]: { add: addWeeks, count: differenceInWeeks },
  [RECURRENCE_MONTHLY]: { add: addMonths, count: differenceInCalendarMonths },
};

const toUtcNoon = localDate => new Date(`${localDate.slice(0, 10)}T12:00Z`);

/** Occurrences that start at or before the returned instant are over. */
export const getPastCutoff = now => new Date(now - EVENT_DURATION_MS);

/** Returns the occurrence of `schedule` on `date` (YYYY-MM-DD). */
export const getOccurrenceOn = ({ firstLocalStart, timezone }, date) => {
  const startAt = toInstant(date + firstLocalStart.slice(10), timezone);
  return { startAt, localStart: toLocalDateTime(startAt, timezone) };
};

/** Returns the first occurrence of the recurring `schedule` that is not over at `now`. */
export const findCurrentOccurrence = (schedule, now) => {
  const { add, count } = PERIODS[schedule.recurrence];
  const firstDate = toUtcNoon(schedule.firstLocalStart);
  const getOccurrence = index =>
    getOccurrenceOn(schedule, toUtcDate(add(firstDate, index, IN_UTC)));

  const cutoff = getPastCutoff(now);
  const cutoffDate = toUtcNoon(toLocalDateTime(cutoff, schedule.timezone));
  const index = Math.max(0, count(cutoffDate, firstDate, IN_UTC));
  const occurrence = getOccurrence(index);
  return occurrence.startAt > cutoff ? occurrence : getOccurrence(index + 1);
};

/** Returns the `event` row with its stored occurrence advanced if that one is over. */
export const resolveOccurrence = (event, now) =>
  event.recurrence !== RECURRENCE_NONE &&
  !event.isCancelled &&
  event.startAt <= getPastCutoff(now)
    ? { ...event, ...findCurrentOccurrence(event, now) }
    : event;

const toMonthlyKey = dayOfMonth => `${RECURRENCE_MONTHLY}:${dayOfMonth}`;

/** Returns the indexed key of the days that a schedule from `firstDate` falls on. */
export const getDayKey = (recurrence, firstDate) => {
  const date = toUtcNoon(firstDate);
  switch (recurrence) {
    case RECURRENCE_WEEKLY:
      return `${RECURRENCE_WEEKLY}:${date.getUTCDay()}`;
    case RECURRENCE_MONTHLY:
      return toMonthlyKey(date.getUTCDate());
    default:
      return toUtcDate(date);
  }
};

/** Returns the day keys of every schedule that can fall on `date` (YYYY-MM-DD). */
export const listDayKeys = date => {
  const noon = toUtcNoon(date);
  const isLastOfMonth = new Date(noon.getTime() + DAY_MS).getUTCDate() === 1;
  const lastDay = isLastOfMonth ? MAX_DAY_OF_MONTH : noon.getUTCDate();
  const keys = [date, getDayKey(RECURRENCE_WEEKLY, date)];
  for (let day = noon.getUTCDate(); day <= lastDay; day += 1) {
    keys.push(toMonthlyKey(day));
  }
  return keys;
};

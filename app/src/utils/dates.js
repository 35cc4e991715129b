import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';

// Each function takes a Date, an ISO instant (shown in the phone's time zone)
// or a wall-clock string 'YYYY-MM-DD[THH:mm]' (shown as written).

const RELATIVE_DAY_NAMES = { '-1': 'Yesterday', 0: 'Today', 1: 'Tomorrow' };
const WALL_CLOCK_PATTERN = /^\d{4}-\d{2}-\d{2}T(\d{2}:\d{2})$/;
const DAYS_PER_WEEK = 7;

const toDate = value => (typeof value === 'string' ? parseISO(value) : value);

const isSameYear = (date, now) => date.getFullYear() === now.getFullYear();

export const toCalendarDate = value => format(toDate(value), 'yyyy-MM-dd');

// A wall-clock time is not parsed: it may not exist in the phone's time zone.
export const formatTime = value =>
  WALL_CLOCK_PATTERN.exec(value)?.[1] ?? format(toDate(value), 'HH:mm');

export const formatDate = value => format(toDate(value), 'd MMMM yyyy');

export const formatDay = (value, now) => {
  const date = toDate(value);
  return (
    RELATIVE_DAY_NAMES[differenceInCalendarDays(date, now)] ??
    format(date, isSameYear(date, now) ? 'EEE d MMM' : 'EEE d MMM yyyy')
  );
};

export const formatDayAndTime = (value, now) =>
  `${formatDay(value, now)}, ${formatTime(value)}`;

/** The shortest unambiguous label for a past instant in a list row. */
export const formatListTime = (value, now) => {
  const date = toDate(value);
  const ageInDays = differenceInCalendarDays(now, date);
  if (ageInDays <= 0) {
    return formatTime(date);
  }
  if (ageInDays === 1) {
    return 'Yesterday';
  }
  if (ageInDays < DAYS_PER_WEEK) {
    return format(date, 'EEE');
  }
  return format(date, isSameYear(date, now) ? 'd MMM' : 'd MMM yyyy');
};

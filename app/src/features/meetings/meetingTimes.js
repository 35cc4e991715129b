/**
 * A meeting and each of its options hold an instant, `dateTime`, and the
 * wall-clock time in the meeting's zone, `localDateTime`.
 */
import { MINUTE_MS } from '@amikina/rules/durations';
import { formatTimezone, MEETING_DURATION_MS } from '@amikina/rules/meetings';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { formatDay, formatTime } from '../../utils/dates';

/** Returns `instant` as YYYY-MM-DDTHH:mm at the UTC offset `offsetMs`. */
export const toWallClock = (instant, offsetMs) =>
  new Date(instant.getTime() + offsetMs).toISOString().slice(0, 16);

export const getPhoneOffsetMs = instant =>
  -instant.getTimezoneOffset() * MINUTE_MS;

const getOffsetMs = ({ dateTime, localDateTime }) =>
  Date.parse(`${localDateTime}:00Z`) - Date.parse(dateTime);

export const getSearchTimezone = me => (me.travelCity ?? me.city).timezone;

export const hasStarted = ({ dateTime }, now) =>
  Date.parse(dateTime) <= now.getTime();

export const hasEnded = ({ dateTime }, now) =>
  Date.parse(dateTime) + MEETING_DURATION_MS <= now.getTime();

/** The name of the meeting's zone, or null when her phone and search city share it. */
export const getZoneLabel = (meeting, me) => {
  const isSameZone =
    meeting.timezone === getSearchTimezone(me) &&
    getOffsetMs(meeting) === getPhoneOffsetMs(new Date(meeting.dateTime));
  return isSameZone ? null : formatTimezone(meeting.timezone);
};

/** "Today" and "Tomorrow" refer to the meeting's zone. */
export const formatOptionDay = (option, now) =>
  formatDay(
    option.localDateTime,
    parseISO(toWallClock(now, getOffsetMs(option))),
  );

const appendZoneLabel = (text, meeting, me) => {
  const zoneLabel = getZoneLabel(meeting, me);
  return zoneLabel ? `${text} (${zoneLabel})` : text;
};

/** Formats `option` as "Tomorrow, 10:00". */
export const formatOption = (option, now) =>
  `${formatOptionDay(option, now)}, ${formatTime(option.localDateTime)}`;

export const formatRelativeStart = (meeting, me, now) =>
  appendZoneLabel(formatOption(meeting, now), meeting, me);

/** Formats the start as "Saturday 13 March at 10:00", for text that is read later. */
export const formatAbsoluteStart = (meeting, me) => {
  const day = format(parseISO(meeting.localDateTime), 'EEEE d MMMM');
  return appendZoneLabel(
    `${day} at ${formatTime(meeting.localDateTime)}`,
    meeting,
    me,
  );
};

/**
 * Converts between instants and wall-clock times (YYYY-MM-DDTHH:mm) in an IANA
 * time zone. No result depends on the host's time zone.
 */
import { DAY_MS, MINUTE_MS } from '@amikina/rules/durations';
import { tz, tzOffset } from '@date-fns/tz';
import { format } from 'date-fns/format';

/** Returns the minutes by which `timezone` is ahead of UTC at `instant`. */
export const getUtcOffsetMinutes = (instant, timezone) =>
  tzOffset(timezone, new Date(instant));

const getUtcOffsetMs = (instant, timezone) =>
  getUtcOffsetMinutes(instant, timezone) * MINUTE_MS;

export const toLocalDateTime = (instant, timezone) =>
  new Date(new Date(instant).getTime() + getUtcOffsetMs(instant, timezone))
    .toISOString()
    .slice(0, 16);

/**
 * Returns the Date at which clocks in `timezone` show `localDateTime`. A time
 * that a transition skips moves forward by the gap, and a repeated time
 * resolves to its first occurrence.
 */
export const toInstant = (localDateTime, timezone) => {
  const localMs = Date.parse(`${localDateTime}Z`);
  const candidates = [localMs - DAY_MS, localMs + DAY_MS].map(
    probeMs => new Date(localMs - getUtcOffsetMs(probeMs, timezone)),
  );
  return (
    candidates.find(
      candidate => toLocalDateTime(candidate, timezone) === localDateTime,
    ) ?? candidates[0]
  );
};

/** Formats `localDateTime` as "Saturday 13 March at 10:00". */
export const formatLocalDateTime = localDateTime =>
  format(`${localDateTime}Z`, "EEEE d MMMM 'at' HH:mm", { in: tz('UTC') });

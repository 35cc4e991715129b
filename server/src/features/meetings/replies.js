import {
  BOOLEAN,
  describeArray,
  describeObject,
  INSTANT,
  INTEGER,
  STRING,
} from '../../http/replySchemas.js';
import { toLocalDateTime } from '../../time/wallClock.js';

const TIME_PROPERTIES = { dateTime: INSTANT, localDateTime: STRING };

export const meetingReply = describeObject({
  id: STRING,
  threadId: STRING,
  conversationId: STRING,
  version: INTEGER,
  status: STRING,
  place: STRING,
  timezone: STRING,
  ...TIME_PROPERTIES,
  options: describeArray(describeObject(TIME_PROPERTIES)),
  wasAgreed: BOOLEAN,
  isFirstMeeting: BOOLEAN,
});

/**
 * The card that a message carries as `meetSuggestion`. It names no member, so
 * it serves both readers. After acceptance the agreed time is the only option.
 */
export const presentMeeting = row => {
  const options = (row.startAt ? [row.startAt] : row.optionTimes).map(
    instant => ({
      dateTime: instant.toISOString(),
      localDateTime: toLocalDateTime(instant, row.timezone),
    }),
  );
  return {
    id: row.id,
    threadId: row.threadId,
    conversationId: row.conversationId,
    version: row.version,
    status: row.status,
    place: row.place,
    timezone: row.timezone,
    ...options[0],
    options,
    wasAgreed: Boolean(row.startAt),
    isFirstMeeting: row.isFirstMeeting,
  };
};

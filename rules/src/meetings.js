import { HOUR_MS } from './durations.js';
import {
  defineId,
  defineInteger,
  defineObject,
  defineSet,
  defineString,
  defineText,
} from './fields.js';
import { isLocalDateTime, normalizeDateTime } from './localDateTime.js';

export const MEETING_PROPOSED = 'proposed';
export const MEETING_ACCEPTED = 'accepted';
export const MEETING_DECLINED = 'declined';
export const MEETING_REPLACED = 'replaced';
export const MEETING_CANCELLED = 'cancelled';
export const MEETING_EXPIRED = 'expired';

/** Socket event without payload: the reply of GET /meetings has changed. */
export const MEETINGS_UPDATED = 'meetings:updated';

export const MAX_MEETING_PLACE_LENGTH = 120;
export const MAX_MEETING_OPTIONS = 3;
export const MAX_MEETING_LEAD_DAYS = 365;

/** The length of a calendar entry. A meeting stays listed until it ends. */
export const MEETING_DURATION_MS = 2 * HOUR_MS;

export const MISSING_TIME_MESSAGE = 'Choose a day and a time.';
export const PASSED_TIME_MESSAGE = 'That time has passed. Choose a later one.';

const INVALID_TIME_MESSAGE =
  'Enter a day and time that exist, as YYYY-MM-DDTHH:mm.';
const UTC_SUFFIX_PATTERN = /(:[0-5]\d(\.\d{3})?)?Z$/;

/** Wall-clock time in the proposer's search city, or an ISO 8601 instant in UTC. */
const meetingTimeField = defineString(INVALID_TIME_MESSAGE, normalizeDateTime)
  .required(MISSING_TIME_MESSAGE)
  .test({
    name: 'meetingTime',
    message: INVALID_TIME_MESSAGE,
    skipAbsent: true,
    test: text => isLocalDateTime(text.replace(UTC_SUFFIX_PATTERN, '')),
  });

export const meetingPlaceField = defineText({
  maxLength: MAX_MEETING_PLACE_LENGTH,
}).required('Say where to meet.');

export const meetSuggestionSchema = defineObject({
  dateTime: meetingTimeField,
  otherDateTimes: defineSet(meetingTimeField)
    .max(
      MAX_MEETING_OPTIONS - 1,
      `Offer at most ${MAX_MEETING_OPTIONS} times in all.`,
    )
    .default([]),
  place: meetingPlaceField,
  replacesId: defineId().nullable(),
});

export const acceptMeetingSchema = defineObject({
  optionIndex: defineInteger({ min: 0, max: MAX_MEETING_OPTIONS - 1 }),
});

/** Turns 'America/New_York' into "New York time". */
export const formatTimezone = timezone =>
  `${timezone.split('/').pop().replace(/_/g, ' ')} time`;

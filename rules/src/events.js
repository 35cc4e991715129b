import { DAY_MS, HOUR_MS } from './durations.js';
import {
  defineCalendarDate,
  defineCityId,
  defineEnum,
  defineId,
  defineInteger,
  defineObject,
  defineText,
  pageQuerySchema,
} from './fields.js';
import { defineLocalDateTime, isLocalDateTime } from './localDateTime.js';
import { defineRefusal } from './refusals.js';

export const EVENT_CATEGORIES = {
  culture: { label: 'Culture', icon: 'color-palette' },
  party: { label: 'Party', icon: 'musical-notes' },
  sports: { label: 'Sports', icon: 'bicycle' },
  travel: { label: 'Travel', icon: 'airplane' },
  coffee: { label: 'Coffee', icon: 'cafe' },
  mums: { label: 'Mums', icon: 'balloon' },
  other: { label: 'Other', icon: 'sparkles' },
};

export const RECURRENCE_NONE = 'none';
export const RECURRENCE_WEEKLY = 'weekly';
export const RECURRENCE_MONTHLY = 'monthly';

export const EVENT_STATUS_OPEN = 'open';
export const EVENT_STATUS_FULL = 'full';
export const EVENT_STATUS_CANCELLED = 'cancelled';
export const EVENT_STATUS_PAST = 'past';

export const ROLE_HOST = 'host';
export const ROLE_PARTICIPANT = 'participant';
export const ROLE_INVITED = 'invited';

/** The roles that hold a seat and belong to the event's chat. */
export const ATTENDING_ROLES = [ROLE_HOST, ROLE_PARTICIPANT];

export const MIN_TITLE_LENGTH = 3;
export const MAX_TITLE_LENGTH = 80;
export const MAX_DESCRIPTION_LENGTH = 1000;
export const MAX_EVENT_PLACE_LENGTH = 120;
export const MIN_CAPACITY = 2;
export const MAX_CAPACITY = 50;

/** An occurrence stays current for this long after it starts. */
export const EVENT_DURATION_MS = 6 * HOUR_MS;

const MAX_LEAD_TIME_MS = 731 * DAY_MS;
const MIN_UTC_OFFSET_MS = -12 * HOUR_MS;

export const PAST_START_MESSAGE = 'Choose a time that hasn’t passed yet.';
const START_MESSAGE = 'Choose a day and a time.';
const TITLE_MESSAGE = 'Give your event a title.';
const PLACE_MESSAGE = 'Say where you’ll meet.';
const CATEGORY_MESSAGE = 'Choose a category.';

export const EVENT_CANCELLED = defineRefusal(
  'event_cancelled',
  409,
  'This event has been cancelled.',
);
export const EVENT_PAST = defineRefusal(
  'event_past',
  409,
  'This event is over.',
);

export const isUpcomingEvent = ({ status }) =>
  status === EVENT_STATUS_OPEN || status === EVENT_STATUS_FULL;

// `leadTimeMs` reads the wall-clock time as UTC, since only the server converts
// between time zones. The server then checks the exact instant.
const defineLeadTimeTest = (name, message, isAllowed) => ({
  name,
  message,
  skipAbsent: true,
  test: (localStart, { options }) =>
    !isLocalDateTime(localStart) ||
    isAllowed(Date.parse(`${localStart}:00Z`) - options.context.now),
});

const eventFields = {
  title: defineText({
    minLength: MIN_TITLE_LENGTH,
    maxLength: MAX_TITLE_LENGTH,
  }).notOneOf([''], TITLE_MESSAGE),
  description: defineText({
    maxLength: MAX_DESCRIPTION_LENGTH,
    isMultiline: true,
  }),
  category: defineEnum(Object.keys(EVENT_CATEGORIES), CATEGORY_MESSAGE),
  cityId: defineCityId(),
  place: defineText({ maxLength: MAX_EVENT_PLACE_LENGTH }).notOneOf(
    [''],
    PLACE_MESSAGE,
  ),
  localStart: defineLocalDateTime(START_MESSAGE)
    .test(
      defineLeadTimeTest(
        'minStart',
        PAST_START_MESSAGE,
        leadTimeMs => leadTimeMs > MIN_UTC_OFFSET_MS - EVENT_DURATION_MS,
      ),
    )
    .test(
      defineLeadTimeTest(
        'maxStart',
        'Choose a day in the next two years.',
        leadTimeMs => leadTimeMs <= MAX_LEAD_TIME_MS,
      ),
    ),
  recurrence: defineEnum([
    RECURRENCE_NONE,
    RECURRENCE_WEEKLY,
    RECURRENCE_MONTHLY,
  ]),
  capacity: defineInteger({ min: MIN_CAPACITY, max: MAX_CAPACITY })
    .transform(value =>
      typeof value === 'string' && value.trim() === '' ? null : value,
    )
    .nullable(),
  photoId: defineId().nullable(),
};

/** The body of POST /events. Validate it with the yup context `{ now: Date }`. */
export const newEventSchema = defineObject({
  clientId: defineId(),
  title: eventFields.title.required(TITLE_MESSAGE),
  description: eventFields.description.default(''),
  category: eventFields.category.required(CATEGORY_MESSAGE),
  cityId: eventFields.cityId.required('Choose a city.'),
  place: eventFields.place.required(PLACE_MESSAGE),
  localStart: eventFields.localStart.required(START_MESSAGE),
  recurrence: eventFields.recurrence.default(RECURRENCE_NONE),
  capacity: eventFields.capacity.default(null),
  photoId: eventFields.photoId.default(null),
});

/** The body of PATCH /events/:id. Validate it with the yup context `{ now: Date }`. */
export const eventChangesSchema = defineObject(eventFields);

/** The query string of GET /events. */
export const eventFiltersSchema = pageQuerySchema.shape({
  cityId: defineCityId(),
  date: defineCalendarDate(),
  category: eventFields.category,
});

export const invitationSchema = defineObject({
  userId: defineId().required('Choose a friend to invite.'),
});

/** Socket event from the phone: send her `event:updated` for the event she has open. */
export const EVENT_WATCH = 'event:watch';

export const eventWatchSchema = defineObject({
  eventId: defineId().required('Choose an event.'),
});

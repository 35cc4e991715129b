import { newEventSchema } from '@amikina/rules/events';
import { toUtcDate } from '@amikina/rules/age';
import { DAY_MS } from '@amikina/rules/durations';
import { createEvent } from '../../src/features/events/actions.js';
import { joinEvent } from '../../src/features/events/attendance.js';
import { getEvent } from '../../src/features/events/queries.js';
import { CITY_IDS, getViewer } from './memberFactories.js';

/** A valid body for POST /events: in Munich, three days from now at 10:00. */
export const buildEventInput = ({ clock }, overrides) => ({
  title: 'Coffee by the river',
  description: 'A slow start to the day.',
  category: 'coffee',
  cityId: CITY_IDS.munich,
  place: 'Café Isarblick',
  localStart: `${toUtcDate(new Date(clock.now().getTime() + 3 * DAY_MS))}T10:00`,
  ...overrides,
});

/** Creates an event that `guests` have joined, and returns it as `host` sees it. */
export const createHostedEvent = async (
  context,
  host,
  { guests = [], ...overrides } = {},
) => {
  const viewer = await getViewer(context, host);
  const input = newEventSchema.cast(buildEventInput(context, overrides));
  const eventId = await createEvent(context, viewer, input);
  for (const guest of guests) {
    await joinEvent(context, await getViewer(context, guest), eventId);
  }
  return getEvent(context, viewer, eventId);
};

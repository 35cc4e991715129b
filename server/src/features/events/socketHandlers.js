import { EVENT_WATCH, eventWatchSchema } from '@amikina/rules/events';
import { watchEvent } from './watchers.js';

export const eventSocketHandlers = [
  {
    event: EVENT_WATCH,
    schema: eventWatchSchema,
    rateLimit: { name: 'event_watches', maxCount: 120, windowSeconds: 60 },
    handle: (context, viewer, { eventId }) =>
      watchEvent(context, viewer, eventId),
  },
];

import { isUpcomingEvent } from '@amikina/rules/events';

const STATUS_BADGES = {
  full: { label: 'Full', tone: 'notice' },
  cancelled: { label: 'Cancelled', tone: 'danger', icon: 'close-circle' },
  past: { label: 'Past', tone: 'neutral' },
};

export const ROLE_BADGES = {
  host: { label: 'Hosting', tone: 'good', icon: 'star' },
  participant: { label: 'Going', tone: 'good', icon: 'checkmark-circle' },
  invited: { label: 'Invited', tone: 'blush', icon: 'mail' },
};

/** Returns the `Badge` props for the event's status and her role in it. */
export const listEventBadges = event =>
  [
    STATUS_BADGES[event.status],
    isUpcomingEvent(event) && ROLE_BADGES[event.role],
  ].filter(Boolean);

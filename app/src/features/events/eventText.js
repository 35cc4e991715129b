import {
  isUpcomingEvent,
  RECURRENCE_MONTHLY,
  RECURRENCE_WEEKLY,
} from '@amikina/rules/events';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { formatCount } from '../../utils/text';

export const RECURRENCE_LABELS = {
  none: 'Once',
  weekly: 'Weekly',
  monthly: 'Monthly',
};

export const joinParts = (parts, separator = ' · ') =>
  parts.filter(Boolean).join(separator);

/** Formats the day of a wall-clock time with a date-fns `pattern`. */
export const formatLocalDay = (localDateTime, pattern) =>
  format(parseISO(localDateTime.slice(0, 10)), pattern);

export const formatRecurrence = ({ recurrence, firstLocalStart }) => {
  switch (recurrence) {
    case RECURRENCE_WEEKLY:
      return `Every ${formatLocalDay(firstLocalStart, 'EEEE')}`;
    case RECURRENCE_MONTHLY:
      return `Monthly on the ${formatLocalDay(firstLocalStart, 'do')}`;
    default:
      return null;
  }
};

export const formatAttendance = event => {
  const count = joinParts([event.participantCount, event.capacity], ' of ');
  return `${count} ${isUpcomingEvent(event) ? 'going' : 'joined'}`;
};

export const formatFreePlaces = event => {
  if (!isUpcomingEvent(event)) {
    return null;
  }
  if (!event.capacity) {
    return 'Room for everyone';
  }
  const freeCount = event.capacity - event.participantCount;
  return freeCount === 0
    ? 'No places left'
    : `${formatCount(freeCount, 'place', 'places')} left`;
};

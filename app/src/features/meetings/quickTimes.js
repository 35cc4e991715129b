import { addDays } from 'date-fns/addDays';
import { format } from 'date-fns/format';
import { isFriday } from 'date-fns/isFriday';
import { isWeekend } from 'date-fns/isWeekend';
import { parseISO } from 'date-fns/parseISO';
import { toCalendarDate } from '../../utils/dates';

const DAYS_PER_WEEK = 7;

const MORNING = { partOfDay: 'morning', time: '10:00', icon: 'partly-sunny' };
const AFTERNOON = { partOfDay: 'afternoon', time: '15:00', icon: 'sunny' };
const EVENING = { partOfDay: 'evening', time: '18:30', icon: 'moon' };

const getDayName = (day, dayOffset) => {
  if (dayOffset === 1) {
    return 'Tomorrow';
  }
  return format(day, dayOffset === DAYS_PER_WEEK ? "'Next' EEEE" : 'EEEE');
};

const listSlots = (day, dayOffset) => [
  ...(isWeekend(day) ? [MORNING, AFTERNOON] : []),
  ...(dayOffset === 1 || isFriday(day) ? [EVENING] : []),
];

/** Typical free times in the seven days after `today` (YYYY-MM-DD), soonest first. */
export const listQuickTimes = today =>
  Array.from({ length: DAYS_PER_WEEK }, (_item, index) => index + 1).flatMap(
    dayOffset => {
      const day = addDays(parseISO(today), dayOffset);
      return listSlots(day, dayOffset).map(slot => ({
        ...slot,
        date: toCalendarDate(day),
        dayName: getDayName(day, dayOffset),
      }));
    },
  );

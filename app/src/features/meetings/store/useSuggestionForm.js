import { MINUTE_MS } from '@amikina/rules/durations';
import {
  meetingPlaceField,
  MISSING_TIME_MESSAGE,
  PASSED_TIME_MESSAGE,
} from '@amikina/rules/meetings';
import { array, object, string } from 'yup';
import { useServices } from '../../../store/runtimeContext';
import { useAppForm } from '../../../utils/useAppForm';
import { getPhoneOffsetMs, toWallClock } from '../meetingTimes';
import { composePlace } from '../placeKinds';
import { useAgreedMeetingsState } from './agreedMeetings';

export const BLANK_TIME = { date: '', time: '' };

export const isBlankTime = ({ date, time }) => !date && !time;

export const buildFormValues = (place = '') => ({
  times: [BLANK_TIME],
  placeKind: '',
  place,
});

const listEnteredTimes = times => times.filter(row => !isBlankTime(row));

const toLocalDateTime = ({ date, time }) => `${date}T${time}`;

const findTimesError = (times, localNow) => {
  const rows = listEnteredTimes(times);
  if (rows.length === 0 || rows.some(row => !row.date || !row.time)) {
    return MISSING_TIME_MESSAGE;
  }
  return rows.some(row => toLocalDateTime(row) <= localNow)
    ? PASSED_TIME_MESSAGE
    : undefined;
};

const formSchema = object({
  times: array().test((times, { options, createError }) => {
    const message = findTimesError(times, options.context.getLocalNow());
    return message ? createError({ message }) : true;
  }),
  placeKind: string(),
  place: meetingPlaceField,
});

/**
 * The form of a suggestion. Its times are wall-clock times in her search city:
 * `today` is the date there, and `hasPhoneOffset` says that her phone's clock agrees.
 */
export const useSuggestionForm = onSubmit => {
  const { clock } = useServices();
  const cityOffsetMinutes = useAgreedMeetingsState(
    state => state.extra.utcOffsetMinutes,
  );
  const phoneOffsetMs = getPhoneOffsetMs(clock.now());
  const offsetMs =
    cityOffsetMinutes === undefined
      ? phoneOffsetMs
      : cityOffsetMinutes * MINUTE_MS;
  const getLocalNow = () => toWallClock(clock.now(), offsetMs);

  const form = useAppForm({
    schema: formSchema,
    context: { getLocalNow },
    defaultValues: buildFormValues(),
    onSubmit: ({ times, place, placeKind }) => {
      const [dateTime, ...otherDateTimes] = [
        ...new Set(listEnteredTimes(times).map(toLocalDateTime)),
      ].sort();
      return onSubmit({
        dateTime,
        otherDateTimes,
        place: composePlace(place, placeKind),
      });
    },
  });

  return {
    ...form,
    today: getLocalNow().slice(0, 10),
    hasPhoneOffset: offsetMs === phoneOffsetMs,
  };
};

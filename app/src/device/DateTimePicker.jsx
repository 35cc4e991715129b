import { clamp } from 'date-fns/clamp';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { useCallback, useState } from 'react';
import { StyleSheet } from 'react-native';
import PickerModal from 'react-native-modal-datetime-picker';
import { Text } from 'react-native-paper';

const VALUE_FORMATS = { date: 'yyyy-MM-dd', time: 'HH:mm' };

// Android blocks dates before 1970 unless it is given both bounds.
const EARLIEST_DATE = '1900-01-01';
const LATEST_DATE = '2100-12-31';

// A day without a clock change, so that every time of day exists.
const TIME_REFERENCE_DATE = '2025-01-15';
const DEFAULT_TIME = '12:00';

const parseLocalDateTime = (date, time) => parseISO(`${date}T${time}`);

const getPickerDates = ({ mode, value, minimum, maximum }) => {
  if (mode === 'time') {
    return {
      date: parseLocalDateTime(TIME_REFERENCE_DATE, value || DEFAULT_TIME),
    };
  }
  const start = parseLocalDateTime(minimum ?? EARLIEST_DATE, '00:00');
  const end = parseLocalDateTime(maximum ?? LATEST_DATE, '23:59');
  const date = value ? parseLocalDateTime(value, DEFAULT_TIME) : new Date();
  return {
    // iOS confirms an untouched `date` even when it is out of bounds.
    date: clamp(date, { start, end }),
    minimumDate: start,
    maximumDate: end,
  };
};

const OpenPicker = props => {
  const { mode, title, onConfirm, onCancel } = props;
  // Android reopens its dialog whenever `date` changes while it is visible.
  const [pickerDates] = useState(() => getPickerDates(props));

  const renderHeader = useCallback(
    () => (
      <Text role="heading" variant="titleMedium" style={styles.title}>
        {title}
      </Text>
    ),
    [title],
  );

  return (
    <PickerModal
      {...pickerDates}
      isVisible
      is24Hour
      locale="en_GB"
      mode={mode}
      customHeaderIOS={renderHeader}
      onConfirm={date => onConfirm(format(date, VALUE_FORMATS[mode]))}
      onCancel={onCancel}
    />
  );
};

/**
 * `value` and the argument of `onConfirm` are 'YYYY-MM-DD' in date mode and
 * 'HH:mm' in time mode. `minimum` and `maximum` apply to date mode only.
 */
export const DateTimePicker = ({ isVisible, ...props }) =>
  isVisible ? <OpenPicker key={props.mode} {...props} /> : null;

const styles = StyleSheet.create({
  title: { paddingTop: 16, paddingHorizontal: 16, textAlign: 'center' },
});

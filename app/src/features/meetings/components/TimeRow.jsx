import { MAX_MEETING_LEAD_DAYS } from '@amikina/rules/meetings';
import { addDays } from 'date-fns/addDays';
import { parseISO } from 'date-fns/parseISO';
import { useState } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { Icon, Text, Touchable } from '../../../components/common';
import {
  MIN_TOUCH_SIZE,
  palette,
  radii,
  spacing,
} from '../../../constants/theme';
import { useServices } from '../../../store/runtimeContext';
import { formatDay, toCalendarDate } from '../../../utils/dates';

export const TIME_ROW_HEIGHT = 52;

const BORDER_WIDTH = 1;
const INITIAL_TIME = '18:00';

const PickerCell = ({
  label,
  placeholder,
  icon,
  valueText,
  onChange,
  style,
  ...pickerProps
}) => {
  const { DateTimePicker } = useServices();
  const [isPicking, setIsPicking] = useState(false);

  const handlePress = () => {
    Keyboard.dismiss();
    setIsPicking(true);
  };

  const handleConfirm = value => {
    setIsPicking(false);
    onChange(value);
  };

  return (
    <>
      <Touchable
        label={valueText ? `${label}, ${valueText}` : label}
        onPress={handlePress}
        style={[styles.cell, style]}
      >
        <Icon name={icon} size={18} />
        <Text
          weight={valueText ? 'semibold' : 'regular'}
          color={valueText ? 'ink' : 'inkFaint'}
          style={styles.value}
        >
          {valueText || placeholder}
        </Text>
      </Touchable>
      <DateTimePicker
        isVisible={isPicking}
        title={placeholder}
        onConfirm={handleConfirm}
        onCancel={() => setIsPicking(false)}
        {...pickerProps}
      />
    </>
  );
};

/** The pickers of one offered time, `{ date, time }`. `position` starts at 1. */
export const TimeRow = ({ position, value, today, onChange, onRemove }) => {
  const todayDate = parseISO(today);
  return (
    <View style={styles.row}>
      <PickerCell
        mode="date"
        label={`Day ${position}`}
        placeholder="Day"
        icon="calendar-outline"
        value={value.date || today}
        valueText={value.date && formatDay(value.date, todayDate)}
        minimum={today}
        maximum={toCalendarDate(addDays(todayDate, MAX_MEETING_LEAD_DAYS))}
        onChange={date => onChange({ ...value, date })}
        style={styles.dayCell}
      />
      <PickerCell
        mode="time"
        label={`Time ${position}`}
        placeholder="Time"
        icon="time-outline"
        value={value.time || INITIAL_TIME}
        valueText={value.time}
        onChange={time => onChange({ ...value, time })}
      />
      <View style={styles.removeSlot}>
        {onRemove && (
          <Touchable
            label={`Remove time ${position}`}
            onPress={onRemove}
            style={styles.remove}
          >
            <Icon name="close-circle" size={20} color="inkFaint" />
          </Touchable>
        )}
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    borderWidth: BORDER_WIDTH,
    borderColor: palette.outline,
    borderRadius: radii.control,
  },
  cell: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: TIME_ROW_HEIGHT - 2 * BORDER_WIDTH,
    paddingLeft: spacing.md,
  },
  dayCell: { flexGrow: 1, flexShrink: 1 },
  value: { flexShrink: 1 },
  removeSlot: { width: MIN_TOUCH_SIZE, marginLeft: 'auto' },
  remove: { alignItems: 'center', justifyContent: 'center' },
});

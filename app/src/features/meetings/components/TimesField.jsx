import { MAX_MEETING_OPTIONS } from '@amikina/rules/meetings';
import { useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../components/common';
import { spacing } from '../../../constants/theme';
import { listQuickTimes } from '../quickTimes';
import { BLANK_TIME, isBlankTime } from '../store/useSuggestionForm';
import { ChoiceRail } from './ChoiceRail';
import { QuickTimeTile } from './QuickTimeTile';
import { TIME_ROW_HEIGHT, TimeRow } from './TimeRow';

/** Quick times above the rows of pickers. A quick time fills a row, which she can then adjust. */
export const TimesField = ({ control, today }) => {
  const { field } = useController({ control, name: 'times' });
  const rows = field.value;
  const enteredRows = rows.filter(row => !isBlankTime(row));
  const hasBlankRow = enteredRows.length < rows.length;
  const isFull = enteredRows.length === MAX_MEETING_OPTIONS;

  const replaceRow = (rowIndex, newRow) =>
    field.onChange(
      rows.map((row, index) => (index === rowIndex ? newRow : row)),
    );

  const removeRow = rowIndex =>
    field.onChange(
      rows.length === 1
        ? [BLANK_TIME]
        : rows.filter((_row, index) => index !== rowIndex),
    );

  const renderQuickTime = quickTime => {
    const { date, time } = quickTime;
    const rowIndex = rows.findIndex(
      row => row.date === date && row.time === time,
    );
    const isSelected = rowIndex !== -1;
    return (
      <QuickTimeTile
        key={`${date}T${time}`}
        quickTime={quickTime}
        isSelected={isSelected}
        isDisabled={isFull && !isSelected}
        onPress={() =>
          isSelected
            ? removeRow(rowIndex)
            : field.onChange([...enteredRows, { date, time }])
        }
      />
    );
  };

  return (
    <>
      <ChoiceRail>{listQuickTimes(today).map(renderQuickTime)}</ChoiceRail>
      <View style={styles.rows}>
        {rows.map((row, index) => (
          <TimeRow
            key={index}
            position={index + 1}
            value={row}
            today={today}
            onChange={newRow => replaceRow(index, newRow)}
            onRemove={
              enteredRows.length > 0 ? () => removeRow(index) : undefined
            }
          />
        ))}
        {!hasBlankRow && !isFull && (
          <Button
            tone="text"
            icon="add"
            label="Add another time"
            onPress={() => field.onChange([...rows, BLANK_TIME])}
            style={styles.addButton}
          />
        )}
      </View>
    </>
  );
};

const styles = StyleSheet.create({
  // Reserved, so that adding a row does not move the quick times under her finger.
  rows: {
    gap: spacing.sm,
    minHeight:
      MAX_MEETING_OPTIONS * (TIME_ROW_HEIGHT + spacing.sm) - spacing.sm,
  },
  addButton: { alignSelf: 'flex-start' },
});

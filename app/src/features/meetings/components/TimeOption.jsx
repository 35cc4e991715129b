import { StyleSheet, View } from 'react-native';
import { Button, Text } from '../../../components/common';
import { palette, radii, spacing } from '../../../constants/theme';

/** One offered time. With `onAccept` it has the button that accepts it. */
export const TimeOption = ({ day, time, hasPassed, isBusy, onAccept }) => {
  const canAccept = Boolean(onAccept) && !hasPassed;
  return (
    <View style={styles.option}>
      <Text color={hasPassed ? 'inkFaint' : 'ink'} style={styles.text}>
        <Text weight="bold" color={hasPassed ? 'inkFaint' : 'ink'}>
          {day}
        </Text>
        {`, ${time}${hasPassed ? ' (passed)' : ''}`}
      </Text>
      {canAccept && (
        <Button
          isCompact
          label="Accept"
          accessibilityLabel={`Accept ${day}, ${time}`}
          isBusy={isBusy}
          onPress={onAccept}
        />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  option: {
    flexDirection: 'row',
    alignItems: 'center',
    padding: spacing.xs,
    borderRadius: radii.control,
    backgroundColor: palette.well,
  },
  text: {
    flex: 1,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
  },
});

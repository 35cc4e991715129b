import { StyleSheet } from 'react-native';
import { Icon, Text, Touchable } from '../../../components/common';
import { palette, radii, spacing } from '../../../constants/theme';

export const QuickTimeTile = ({ quickTime, isSelected, ...touchableProps }) => {
  const { dayName, partOfDay, icon } = quickTime;
  return (
    <Touchable
      role="checkbox"
      label={`${dayName} ${partOfDay}`}
      aria-checked={isSelected}
      style={[styles.tile, isSelected && styles.selected]}
      {...touchableProps}
    >
      <Icon name={isSelected ? 'checkmark-circle' : icon} size={20} />
      <Text
        variant="small"
        weight="bold"
        color={isSelected ? 'accentStrong' : 'ink'}
      >
        {dayName}
      </Text>
      <Text variant="caption" color={isSelected ? 'accentStrong' : 'inkSoft'}>
        {partOfDay}
      </Text>
    </Touchable>
  );
};

const styles = StyleSheet.create({
  tile: {
    minWidth: 84,
    alignItems: 'center',
    padding: spacing.sm,
    borderWidth: 1.5,
    borderColor: palette.outline,
    borderRadius: radii.control,
  },
  selected: { borderColor: palette.accent, backgroundColor: palette.blush },
});

import { StyleSheet, View } from 'react-native';
import { palette, radii, spacing } from '../../constants/theme';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const SELECTED_COLORS = { filter: 'accentStrong', picking: 'onAccent' };

/** A checkbox drawn as a pill, or a plain label when it has no `onPress`. */
export const Chip = ({
  label,
  icon,
  tone = 'filter',
  isSelected,
  onPress,
  style,
  ...touchableProps
}) => {
  const chipStyle = [styles.chip, isSelected && selectedStyles[tone], style];
  const content = (
    <>
      {icon && (
        <Icon
          name={icon}
          size={16}
          color={isSelected ? SELECTED_COLORS[tone] : 'accent'}
        />
      )}
      <Text
        variant="small"
        weight="semibold"
        color={isSelected ? SELECTED_COLORS[tone] : 'ink'}
        style={styles.label}
      >
        {label}
      </Text>
    </>
  );

  if (!onPress) {
    return <View style={chipStyle}>{content}</View>;
  }
  return (
    <Touchable
      label={label}
      role={isSelected === undefined ? 'button' : 'checkbox'}
      aria-checked={isSelected}
      onPress={onPress}
      style={chipStyle}
      {...touchableProps}
    >
      {content}
    </Touchable>
  );
};

export const ChipGroup = ({ style, ...viewProps }) => (
  <View style={[styles.group, style]} {...viewProps} />
);

const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    maxWidth: '100%',
    paddingHorizontal: 14,
    paddingVertical: 6,
    borderWidth: 1.5,
    borderColor: palette.outline,
    borderRadius: radii.full,
    backgroundColor: palette.page,
  },
  label: { flexShrink: 1 },
  group: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
});

const selectedStyles = StyleSheet.create({
  filter: { borderColor: palette.accent, backgroundColor: palette.blush },
  picking: {
    borderColor: palette.accentStrong,
    backgroundColor: palette.accentStrong,
  },
});

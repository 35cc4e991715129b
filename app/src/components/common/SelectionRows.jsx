import { StyleSheet, View } from 'react-native';
import { palette, radii, spacing } from '../../constants/theme';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

export const ChoiceRow = ({
  label,
  hint,
  isSelected = false,
  style,
  ...touchableProps
}) => (
  <Touchable
    role="radio"
    label={hint ? `${label}, ${hint}` : label}
    aria-checked={isSelected}
    style={[styles.choice, isSelected && styles.selected, style]}
    {...touchableProps}
  >
    <View style={styles.text}>
      <Text weight="semibold" color={isSelected ? 'onAccent' : 'ink'}>
        {label}
      </Text>
      {Boolean(hint) && (
        <Text variant="small" color={isSelected ? 'onAccent' : 'inkFaint'}>
          {hint}
        </Text>
      )}
    </View>
    {isSelected && <Icon name="checkmark" size={22} color="onAccent" />}
  </Touchable>
);

export const TickRow = ({
  label,
  isChecked,
  onChange,
  style,
  ...touchableProps
}) => (
  <Touchable
    role="checkbox"
    label={label}
    aria-checked={isChecked}
    onPress={() => onChange(!isChecked)}
    style={[styles.tickRow, style]}
    {...touchableProps}
  >
    <View style={[styles.tickBox, isChecked && styles.selected]}>
      {isChecked && <Icon name="checkmark" size={16} color="onAccent" />}
    </View>
    <Text weight="semibold" style={styles.text}>
      {label}
    </Text>
  </Touchable>
);

const styles = StyleSheet.create({
  choice: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: 52,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderWidth: 1,
    borderColor: palette.outline,
    borderRadius: radii.control,
    backgroundColor: palette.page,
  },
  selected: {
    borderColor: palette.accentStrong,
    backgroundColor: palette.accentStrong,
  },
  text: { flex: 1 },
  tickRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  tickBox: {
    width: 24,
    height: 24,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderColor: palette.outlineStrong,
    borderRadius: 6,
    backgroundColor: palette.page,
  },
});

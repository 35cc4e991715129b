import { Keyboard, StyleSheet, View } from 'react-native';
import { palette, radii, spacing } from '../../constants/theme';
import { FieldError } from './FieldError';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** Looks like a text field, and opens a picker instead of the keyboard. */
export const PickerField = ({
  label,
  valueText,
  icon,
  hint,
  error,
  onPress,
  style,
}) => {
  const handlePress = () => {
    Keyboard.dismiss();
    onPress();
  };

  return (
    <View style={[styles.container, style]}>
      <Touchable
        label={valueText ? `${label}, ${valueText}` : label}
        onPress={handlePress}
        style={[styles.field, Boolean(error) && styles.invalid]}
      >
        {Boolean(valueText) && (
          <Text
            variant="caption"
            color={error ? 'danger' : 'inkFaint'}
            maxFontSizeMultiplier={1.3}
            style={styles.notch}
          >
            {label}
          </Text>
        )}
        <Text color={valueText ? 'ink' : 'inkFaint'} style={styles.value}>
          {valueText || label}
        </Text>
        <Icon name={icon} size={20} />
      </Touchable>
      <FieldError message={error} style={styles.message} />
      {Boolean(hint && !error) && (
        <Text variant="caption" color="inkFaint" style={styles.message}>
          {hint}
        </Text>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  container: { gap: spacing.sm, paddingTop: 6 },
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: 56,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderWidth: 1,
    borderColor: palette.outline,
    borderRadius: radii.control,
    backgroundColor: palette.page,
  },
  invalid: { borderWidth: 2, borderColor: palette.danger },
  notch: {
    position: 'absolute',
    top: -9,
    left: spacing.md,
    paddingHorizontal: spacing.xs,
    backgroundColor: palette.page,
  },
  value: { flex: 1 },
  message: { paddingHorizontal: spacing.xs },
});

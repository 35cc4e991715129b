import { Pressable, StyleSheet, View } from 'react-native';
import { Switch } from 'react-native-paper';
import { palette, radii, spacing } from '../../constants/theme';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const RowContent = ({ icon, label, hint, isDanger }) => (
  <>
    {icon && (
      <View style={[styles.iconTile, isDanger && styles.dangerTile]}>
        <Icon name={icon} size={18} color={isDanger ? 'danger' : 'accent'} />
      </View>
    )}
    <View style={styles.text}>
      <Text weight="semibold" color={isDanger ? 'danger' : 'ink'}>
        {label}
      </Text>
      {Boolean(hint) && (
        <Text variant="small" color="inkFaint">
          {hint}
        </Text>
      )}
    </View>
  </>
);

export const SettingRow = ({
  icon,
  label,
  hint,
  value,
  isDanger,
  trailingIcon = 'chevron-forward',
  onPress,
  style,
  ...touchableProps
}) => (
  <Touchable
    label={value ? `${label}, ${value}` : label}
    accessibilityHint={hint}
    onPress={() => onPress()}
    style={[styles.row, style]}
    {...touchableProps}
  >
    <RowContent
      icon={icon}
      label={label}
      hint={value ?? hint}
      isDanger={isDanger}
    />
    {trailingIcon && <Icon name={trailingIcon} size={18} color="inkFaint" />}
  </Touchable>
);

/** The whole row toggles; screen readers see the labelled switch inside it. */
export const SwitchRow = ({
  icon,
  label,
  hint,
  value,
  isDisabled = false,
  onChange,
  style,
}) => (
  <View style={[styles.row, style]}>
    <Pressable
      accessible={false}
      tabIndex={-1}
      hitSlop={spacing.md}
      disabled={isDisabled}
      onPress={() => onChange(!value)}
      style={styles.switchLabel}
    >
      <RowContent icon={icon} label={label} hint={hint} />
    </Pressable>
    <Switch
      accessibilityLabel={label}
      value={value}
      disabled={isDisabled}
      onValueChange={onChange}
    />
  </View>
);

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 14,
    minHeight: 60,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  iconTile: {
    width: 36,
    height: 36,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.tile,
    backgroundColor: palette.blush,
  },
  dangerTile: { backgroundColor: palette.dangerSoft },
  text: { flex: 1 },
  switchLabel: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: 14 },
});

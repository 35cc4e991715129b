import { Pressable, StyleSheet } from 'react-native';
import { MIN_TOUCH_SIZE } from '../../constants/theme';

/** The base of every control: labelled, at least 44 pt, dimmed while pressed. */
export const Touchable = ({
  label,
  role = 'button',
  isDisabled = false,
  style,
  ...pressableProps
}) => {
  if (!label) {
    throw new Error('Touchable requires a non-empty `label` prop.');
  }
  return (
    <Pressable
      role={role}
      aria-label={label}
      disabled={isDisabled}
      style={({ pressed }) => [
        styles.target,
        style,
        pressed && styles.pressed,
        isDisabled && styles.disabled,
      ]}
      {...pressableProps}
    />
  );
};

const styles = StyleSheet.create({
  target: { minWidth: MIN_TOUCH_SIZE, minHeight: MIN_TOUCH_SIZE },
  pressed: { opacity: 0.75 },
  disabled: { opacity: 0.45 },
});

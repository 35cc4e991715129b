import { normalizeCode, SIGN_IN_CODE_LENGTH } from '@amikina/rules/signIn';
import { StyleSheet, TextInput, View } from 'react-native';
import { Text } from '../../../components/common';
import { palette, radii, spacing } from '../../../constants/theme';

const extractDigits = text =>
  normalizeCode(text).replace(/\D/g, '').slice(0, SIGN_IN_CODE_LENGTH);

/** One invisible input over drawn boxes, so that paste and autofill work. */
export const CodeBoxes = ({ value, hasError, onChange }) => (
  <View>
    <View aria-hidden style={styles.boxes}>
      {Array.from({ length: SIGN_IN_CODE_LENGTH }, (_, index) => (
        <View
          key={index}
          style={[
            styles.box,
            hasError && styles.invalid,
            index === value.length && styles.next,
            index < value.length && styles.filled,
          ]}
        >
          <Text variant="heading" color="onAccent">
            {value[index]}
          </Text>
        </View>
      ))}
    </View>
    <TextInput
      aria-label="Sign-in code"
      autoFocus
      autoComplete="one-time-code"
      caretHidden
      inputMode="numeric"
      selectionColor={palette.transparent}
      value={value}
      onChangeText={text => onChange(extractDigits(text))}
      style={styles.input}
    />
  </View>
);

const styles = StyleSheet.create({
  boxes: { flexDirection: 'row', gap: spacing.sm },
  box: {
    flex: 1,
    minHeight: 58,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1.5,
    borderColor: palette.outline,
    borderRadius: radii.tile,
  },
  invalid: { borderColor: palette.danger },
  next: { borderWidth: 2, borderColor: palette.accent },
  filled: {
    borderColor: palette.accentStrong,
    backgroundColor: palette.accentStrong,
  },
  // iOS delivers no touches to a view whose opacity is 0.01 or less.
  input: {
    position: 'absolute',
    inset: 0,
    opacity: 0.02,
    color: palette.transparent,
  },
});

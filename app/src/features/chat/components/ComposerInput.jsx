import { countCharacters, normalizeText } from '@amikina/rules/text';
import { StyleSheet, TextInput, View } from 'react-native';
import { FieldError, IconDisc, Text } from '../../../components/common';
import { palette, spacing, typography } from '../../../constants/theme';

const COUNTER_THRESHOLD_FRACTION = 0.9;
const INPUT_HEIGHT = 46;

/** A growing input with a send button. Text past `maxLength` is kept, but cannot be sent. */
export const ComposerInput = ({
  label,
  sendLabel = 'Send',
  value,
  maxLength,
  canSend,
  onSend,
  ...inputProps
}) => {
  const length = countCharacters(normalizeText(value));
  const isTooLong = length > maxLength;
  const isReady = canSend && !isTooLong;

  return (
    <View>
      <View style={styles.inputRow}>
        <TextInput
          multiline
          aria-label={label}
          placeholderTextColor={palette.inkFaint}
          cursorColor={palette.accent}
          maxFontSizeMultiplier={2}
          value={value}
          style={[styles.input, isTooLong && styles.invalidInput]}
          {...inputProps}
        />
        <IconDisc
          icon="arrow-up"
          label={sendLabel}
          tone="blush"
          color={isReady ? 'onAccent' : 'accent'}
          size={INPUT_HEIGHT}
          isDisabled={!isReady}
          onPress={() => onSend()}
          style={isReady && styles.readySend}
        />
      </View>
      {length > maxLength * COUNTER_THRESHOLD_FRACTION && (
        <View style={styles.lengthRow}>
          <View style={styles.lengthError}>
            {isTooLong && (
              <FieldError message={`Use at most ${maxLength} characters.`} />
            )}
          </View>
          <Text variant="caption" color={isTooLong ? 'danger' : 'inkFaint'}>
            {length}/{maxLength}
          </Text>
        </View>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  inputRow: { flexDirection: 'row', alignItems: 'flex-end', gap: spacing.sm },
  input: {
    ...typography.body,
    flex: 1,
    lineHeight: 22,
    minHeight: INPUT_HEIGHT,
    maxHeight: 134,
    paddingHorizontal: spacing.lg,
    paddingTop: 11,
    paddingBottom: 11,
    borderWidth: 1,
    borderColor: palette.outline,
    borderRadius: INPUT_HEIGHT / 2,
    backgroundColor: palette.well,
    color: palette.ink,
  },
  invalidInput: { borderColor: palette.danger },
  readySend: { backgroundColor: palette.accentStrong },
  lengthRow: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingTop: spacing.xs,
  },
  lengthError: { flex: 1 },
});

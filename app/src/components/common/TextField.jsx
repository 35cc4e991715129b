import { countCharacters, normalizeText } from '@amikina/rules/text';
import { useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { TextInput } from 'react-native-paper';
import { radii, spacing } from '../../constants/theme';
import { FieldError } from './FieldError';
import { Text } from './Text';

const CharacterCount = ({ text, maxCount }) => {
  const count = countCharacters(normalizeText(text));
  return (
    <Text variant="caption" color={count > maxCount ? 'danger' : 'inkFaint'}>
      {`${count} / ${maxCount}`}
    </Text>
  );
};

/** `maxCount` shows a counter but never truncates, so pasted text is not lost. */
export const TextField = ({
  label,
  value,
  error,
  hint,
  maxCount,
  style,
  ...inputProps
}) => (
  <View style={style}>
    <TextInput
      mode="outlined"
      label={label}
      aria-label={label}
      value={value}
      error={Boolean(error)}
      maxFontSizeMultiplier={2}
      style={!inputProps.multiline && styles.singleLine}
      outlineStyle={styles.outline}
      contentStyle={inputProps.multiline && styles.multiline}
      {...inputProps}
    />
    {Boolean(error || hint || maxCount) && (
      <View style={styles.footer}>
        <View style={styles.message}>
          <FieldError message={error} />
          {Boolean(hint && !error) && (
            <Text variant="caption" color="inkFaint">
              {hint}
            </Text>
          )}
        </View>
        {Boolean(maxCount) && (
          <CharacterCount text={value ?? ''} maxCount={maxCount} />
        )}
      </View>
    )}
  </View>
);

export const FormTextField = ({ control, name, ...fieldProps }) => {
  const { field, fieldState } = useController({ control, name });
  return (
    <TextField
      ref={field.ref}
      value={String(field.value ?? '')}
      error={fieldState.error?.message}
      onChangeText={field.onChange}
      onBlur={field.onBlur}
      {...fieldProps}
    />
  );
};

const styles = StyleSheet.create({
  outline: { borderRadius: radii.control },
  singleLine: { height: 54 },
  multiline: { minHeight: 120 },
  footer: {
    flexDirection: 'row',
    gap: spacing.md,
    paddingHorizontal: spacing.xs,
    paddingTop: spacing.sm,
  },
  message: { flex: 1 },
});

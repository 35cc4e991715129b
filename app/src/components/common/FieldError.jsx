import { useFormState } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../constants/theme';
import { useAnnouncement } from '../../utils/useAnnouncement';
import { Icon } from './Icon';
import { Text } from './Text';

export const FieldError = ({ message, style }) => {
  useAnnouncement(message);
  if (!message) {
    return null;
  }
  return (
    <View accessible role="alert" style={[styles.error, style]}>
      <Icon name="alert-circle" size={16} color="danger" style={styles.icon} />
      <Text variant="small" color="danger" style={styles.message}>
        {message}
      </Text>
    </View>
  );
};

/**
 * Shows a `useAppForm` submit failure that belongs to no field. With
 * `summarizesFields` it also points to field errors, which a long form may
 * have scrolled out of view.
 */
export const FormError = ({ control, summarizesFields, style }) => {
  const { errors, isSubmitted } = useFormState({ control });
  const { root, ...fieldErrors } = errors;
  const showsSummary =
    summarizesFields && isSubmitted && Object.keys(fieldErrors).length > 0;
  return (
    <FieldError
      message={
        showsSummary ? 'Please check the marked fields.' : root?.submit?.message
      }
      style={style}
    />
  );
};

const styles = StyleSheet.create({
  error: { flexDirection: 'row', gap: spacing.xs },
  icon: { marginTop: 1 },
  message: { flexShrink: 1 },
});

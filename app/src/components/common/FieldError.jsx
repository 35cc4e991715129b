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

/** Shows a `useAppForm` submit failure that belongs to no field. */
export const FormError = ({ control, style }) => {
  const { errors } = useFormState({ control });
  return <FieldError message={errors.root?.submit?.message} style={style} />;
};

const styles = StyleSheet.create({
  error: { flexDirection: 'row', gap: spacing.xs },
  icon: { marginTop: 1 },
  message: { flexShrink: 1 },
});

import { newReplySchema } from '@amikina/rules/mums';
import { useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import {
  FormError,
  IconDisc,
  TextField,
  UnsavedChangesGuard,
} from '../../../components/common';
import { spacing } from '../../../constants/theme';
import { useIsOffline } from '../../../store/runtimeContext';
import { useAppForm } from '../../../utils/useAppForm';

/** The text stays in the field until `onSubmit({ text })` has resolved. */
export const ReplyComposer = ({ onSubmit }) => {
  const isOffline = useIsOffline();
  const { control, formState, reset, submit } = useAppForm({
    schema: newReplySchema,
    defaultValues: { text: '' },
    onSubmit: async values => {
      await onSubmit(values);
      reset();
    },
  });
  const { field, fieldState } = useController({ control, name: 'text' });

  return (
    <>
      <FormError control={control} />
      <View style={styles.row}>
        <TextField
          multiline
          aria-label="Your reply"
          placeholder="Write a reply"
          value={field.value}
          error={fieldState.error?.message}
          readOnly={formState.isSubmitting}
          onChangeText={field.onChange}
          style={styles.field}
          contentStyle={styles.input}
        />
        <IconDisc
          icon="arrow-up"
          label="Send reply"
          tone="accent"
          isDisabled={isOffline || formState.isSubmitting || !field.value.trim()}
          onPress={submit}
        />
      </View>
      <UnsavedChangesGuard control={control} />
    </>
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-end', gap: spacing.sm },
  field: { flex: 1 },
  input: { maxHeight: 134 },
});

import { MAX_POST_LENGTH, newReplySchema } from '@amikina/rules/mums';
import { normalizeText } from '@amikina/rules/text';
import { useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { FormError, UnsavedChangesGuard } from '../../../components/common';
import { palette, spacing } from '../../../constants/theme';
import { useIsOffline } from '../../../store/runtimeContext';
import { useAppForm } from '../../../utils/useAppForm';
import { ComposerInput } from '../../chat/components/ComposerInput';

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
  const { field } = useController({ control, name: 'text' });
  const hasText = normalizeText(field.value) !== '';

  return (
    <View style={styles.composer}>
      <FormError control={control} />
      <ComposerInput
        label="Your reply"
        placeholder="Write a reply"
        sendLabel="Send reply"
        value={field.value}
        maxLength={MAX_POST_LENGTH}
        readOnly={formState.isSubmitting}
        canSend={hasText && !isOffline && !formState.isSubmitting}
        onChangeText={field.onChange}
        onSend={submit}
      />
      <UnsavedChangesGuard control={control} />
    </View>
  );
};

const styles = StyleSheet.create({
  composer: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderTopWidth: 1,
    borderTopColor: palette.hairline,
  },
});

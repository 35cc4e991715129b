import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';
import { useFormState } from 'react-hook-form';
import { ConfirmDialog } from './ConfirmDialog';

/** Asks before leaving a screen whose form has changes that were not submitted. */
export const UnsavedChangesGuard = ({ control, onDiscard }) => {
  const navigation = useNavigation();
  const { isDirty, isSubmitting } = useFormState({ control });
  const [blockedAction, setBlockedAction] = useState(null);

  usePreventRemove(isDirty && !isSubmitting, ({ data }) =>
    setBlockedAction(data.action),
  );

  const handleDiscard = () => {
    setBlockedAction(null);
    onDiscard?.();
    navigation.dispatch(blockedAction);
  };

  return (
    <ConfirmDialog
      isVisible={blockedAction !== null}
      isDanger
      title="Discard your changes?"
      message="What you’ve entered hasn’t been saved."
      confirmLabel="Discard"
      cancelLabel="Keep editing"
      onConfirm={handleDiscard}
      onCancel={() => setBlockedAction(null)}
    />
  );
};

import {
  MAX_REPORT_NOTE_LENGTH,
  REPORT_REASON_LABELS,
  reportSchema,
} from '@amikina/rules/safety';
import { useEffect, useRef, useState } from 'react';
import { useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import {
  Button,
  ChoiceRow,
  EmptyState,
  FieldError,
  FormError,
  FormTextField,
  Sheet,
  Text,
} from '../../../components/common';
import { spacing } from '../../../constants/theme';
import { sendReport } from '../../../services/safetyApi';
import { useSession } from '../../../store/sessionContext';
import { useAppForm } from '../../../utils/useAppForm';
import { useBlockMember } from '../store/useBlockMember';

const formSchema = reportSchema.pick(['reason', 'note']);
const EMPTY_VALUES = { reason: null, note: '' };

const ReasonField = ({ control }) => {
  const { field } = useController({ control, name: 'reason' });
  return (
    <View role="radiogroup" aria-label="Reason" style={styles.reasons}>
      {Object.entries(REPORT_REASON_LABELS).map(([reason, label]) => (
        <ChoiceRow
          key={reason}
          label={label}
          isSelected={field.value === reason}
          onPress={() => field.onChange(reason)}
        />
      ))}
    </View>
  );
};

const describeTarget = (targetType, member) =>
  targetType === 'user'
    ? (member?.firstName ?? 'this member')
    : `this ${targetType}`;

/**
 * Reports a profile, message, event or post. With `member` (`{ id, firstName }`)
 * it then offers to block her. An unsent report is kept when the sheet is
 * closed, until it is opened for another target.
 */
export const ReportSheet = ({
  isVisible,
  targetType,
  targetId,
  member,
  onClose,
  onBlocked,
}) => {
  const { client } = useSession();
  const [isSent, setIsSent] = useState(false);
  const draftTargetIdRef = useRef(null);

  const { control, formState, reset, submit } = useAppForm({
    schema: formSchema,
    defaultValues: EMPTY_VALUES,
    onSubmit: async values => {
      await sendReport(client, { ...values, targetType, targetId });
      draftTargetIdRef.current = null;
      setIsSent(true);
    },
  });

  const block = useBlockMember(member, () => {
    onClose();
    onBlocked?.();
  });

  useEffect(() => {
    if (isVisible && draftTargetIdRef.current !== targetId) {
      draftTargetIdRef.current = targetId;
      reset(EMPTY_VALUES);
      setIsSent(false);
    }
  }, [isVisible, targetId, reset]);

  if (isSent) {
    return (
      <Sheet
        isVisible={isVisible}
        title="Report sent"
        onClose={onClose}
        footer={
          <>
            {Boolean(member?.id) && (
              <Button
                label={`Block ${member.firstName} too`}
                icon="ban"
                tone="secondary"
                isBusy={block.isBusy}
                onPress={block.run}
              />
            )}
            <Button label="Done" onPress={onClose} />
          </>
        }
      >
        <EmptyState
          icon="shield-checkmark"
          title="Thank you for telling us"
          hint="A moderator will look into it. You can follow it under Me, in My reports."
          style={styles.confirmation}
        />
      </Sheet>
    );
  }

  return (
    <Sheet
      isVisible={isVisible}
      title={`Report ${describeTarget(targetType, member)}`}
      onClose={onClose}
      footer={
        <>
          <FieldError message={formState.errors.reason?.message} />
          <FormError control={control} />
          <Button
            label="Send report"
            isBusy={formState.isSubmitting}
            onPress={submit}
          />
        </>
      }
    >
      <Text variant="small" color="inkSoft">
        Only our moderators see this. She won’t find out who reported her.
      </Text>
      <ReasonField control={control} />
      <FormTextField
        control={control}
        name="note"
        label="What happened? (optional)"
        multiline
        maxCount={MAX_REPORT_NOTE_LENGTH}
      />
    </Sheet>
  );
};

const styles = StyleSheet.create({
  reasons: { gap: spacing.sm },
  confirmation: { paddingVertical: spacing.sm },
});

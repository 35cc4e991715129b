import { DELETION_CONFIRMATION, deletionSchema } from '@amikina/rules/account';
import { StyleSheet, View } from 'react-native';
import {
  BarHeader,
  FormTextField,
  Icon,
  ScrollScreen,
  SubmitButton,
  Text,
} from '../../../components/common';
import { spacing } from '../../../constants/theme';
import { requestDeletion } from '../../../services/accountApi';
import { useSignInStore } from '../../../store/runtimeContext';
import { useSession } from '../../../store/sessionContext';
import { useAppForm } from '../../../utils/useAppForm';

const CONSEQUENCES = [
  {
    icon: 'eye-off-outline',
    text: 'Your profile is hidden at once, and you’re signed out everywhere.',
  },
  {
    icon: 'trash-outline',
    text: 'Your photos, messages and personal data are erased within 30 days.',
  },
  {
    icon: 'calendar-outline',
    text: 'Your meetings and the events you host are cancelled.',
  },
];

export const DeleteAccountScreen = () => {
  const { client, showToast } = useSession();
  const endSession = useSignInStore(state => state.endSession);
  const { control, submit } = useAppForm({
    schema: deletionSchema,
    defaultValues: { confirm: '' },
    onSubmit: async ({ confirm }) => {
      await requestDeletion(client, confirm);
      await endSession();
      showToast('Your account is deleted. Take care.');
    },
  });

  return (
    <ScrollScreen
      header={<BarHeader title="Delete my account" />}
      footer={
        <SubmitButton
          control={control}
          label="Delete for good"
          tone="danger"
          icon="trash"
          onPress={submit}
        />
      }
    >
      <Text isHeading variant="heading">
        This can’t be undone
      </Text>
      {CONSEQUENCES.map(({ icon, text }) => (
        <View key={icon} style={styles.consequence}>
          <Icon name={icon} size={22} color="inkSoft" />
          <Text color="inkSoft" style={styles.text}>
            {text}
          </Text>
        </View>
      ))}
      <FormTextField
        control={control}
        name="confirm"
        label={`Type ${DELETION_CONFIRMATION} to confirm`}
        autoCapitalize="characters"
        autoCorrect={false}
        returnKeyType="done"
      />
    </ScrollScreen>
  );
};

const styles = StyleSheet.create({
  consequence: { flexDirection: 'row', gap: spacing.md },
  text: { flex: 1 },
});

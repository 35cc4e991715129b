import {
  MAX_SUPPORT_BODY_LENGTH,
  supportRequestSchema,
} from '@amikina/rules/account';
import {
  BarHeader,
  FormTextField,
  ScrollScreen,
  SubmitButton,
  Text,
  UnsavedChangesGuard,
} from '../../../components/common';
import { sendSupportRequest } from '../../../services/accountApi';
import { useMe } from '../../../store/meStore';
import { useSession } from '../../../store/sessionContext';
import { useAppForm } from '../../../utils/useAppForm';

export const ContactSupportScreen = ({ navigation }) => {
  const { client, showToast } = useSession();
  const { email, phone } = useMe();
  const { control, setFocus, submit } = useAppForm({
    schema: supportRequestSchema,
    defaultValues: { subject: '', body: '' },
    onSubmit: async request => {
      await sendSupportRequest(client, request);
      showToast('Thank you. We’ve got your message.');
      if (navigation.isFocused()) {
        navigation.goBack();
      }
    },
  });

  return (
    <ScrollScreen
      header={<BarHeader title="Contact support" />}
      footer={
        <SubmitButton control={control} label="Send message" onPress={submit} />
      }
    >
      <Text color="inkSoft">{`Have a question or an idea? Write to us, and we’ll answer at ${email ?? phone}.`}</Text>
      <FormTextField
        control={control}
        name="subject"
        label="Subject"
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus('body')}
      />
      <FormTextField
        control={control}
        name="body"
        label="Message"
        multiline
        maxCount={MAX_SUPPORT_BODY_LENGTH}
      />
      <UnsavedChangesGuard control={control} />
    </ScrollScreen>
  );
};

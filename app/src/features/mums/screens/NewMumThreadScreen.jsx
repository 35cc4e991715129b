import {
  MAX_POST_LENGTH,
  MAX_TOPIC_LENGTH,
  newThreadSchema,
} from '@amikina/rules/mums';
import {
  BarHeader,
  FormTextField,
  ScrollScreen,
  SubmitButton,
  Text,
  UnsavedChangesGuard,
} from '../../../components/common';
import { createThread } from '../../../services/mumsApi';
import { useIsOffline } from '../../../store/runtimeContext';
import { useSession } from '../../../store/sessionContext';
import { useAppForm } from '../../../utils/useAppForm';
import { useIdempotentSend } from '../../../utils/useIdempotentSend';

export const NewMumThreadScreen = ({ navigation }) => {
  const { client } = useSession();
  const isOffline = useIsOffline();
  const sendOnce = useIdempotentSend();

  const { control, submit } = useAppForm({
    schema: newThreadSchema,
    defaultValues: { topic: '', text: '' },
    onSubmit: async fields => {
      const thread = await sendOnce(fields, body => createThread(client, body));
      if (navigation.isFocused()) {
        navigation.replace('MumThread', { postId: thread.id });
      }
    },
  });

  return (
    <ScrollScreen
      header={<BarHeader title="New topic" />}
      footer={
        <SubmitButton
          control={control}
          label="Post"

          isDisabled={isOffline}
          onPress={submit}
        />
      }
    >
      <Text color="inkSoft">
        Every verified mum on Amikina can read this, so leave out anything that
        identifies your children.
      </Text>
      <FormTextField
        control={control}
        name="topic"
        label="Topic"
        maxCount={MAX_TOPIC_LENGTH}
      />
      <FormTextField
        control={control}
        name="text"
        label="Your post"
        multiline
        maxCount={MAX_POST_LENGTH}
      />
      <UnsavedChangesGuard control={control} />
    </ScrollScreen>
  );
};

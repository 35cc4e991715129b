import { useNavigation } from '@react-navigation/native';
import {
  Button,
  FormError,
  PageIntro,
  ScrollScreen,
  StepHeader,
} from '../../../components/common';
import { spacing } from '../../../constants/theme';
import { requestCode } from '../../../services/signInApi';
import { useRuntime } from '../../../store/runtimeContext';
import { useAppForm } from '../../../utils/useAppForm';

/** A form whose values are a sign-in address. Submitting it sends a code there. */
export const useAddressForm = (schema, defaultValues) => {
  const navigation = useNavigation();
  const { publicClient } = useRuntime();
  return useAppForm({
    schema,
    defaultValues,
    onSubmit: async address => {
      const { resendAfterSeconds } = await requestCode(publicClient, address);
      navigation.navigate('Code', { ...address, resendAfterSeconds });
    },
  });
};

export const AddressForm = ({ form, title, text, children }) => (
  <ScrollScreen
    gutter={spacing.xxxl}
    header={<StepHeader />}
    footer={
      <Button
        label="Send me a code"
        isBusy={form.formState.isSubmitting}
        onPress={form.submit}
      />
    }
  >
    <PageIntro title={title} text={text} />
    {children}
    <FormError control={form.control} />
  </ScrollScreen>
);

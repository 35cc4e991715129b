import { defineObject } from '@amikina/rules/fields';
import {
  codeField,
  SIGN_IN_CODE_LENGTH,
  SIGN_IN_CODE_LIFETIME_MINUTES,
} from '@amikina/rules/signIn';
import { useController } from 'react-hook-form';
import {
  FieldError,
  FormError,
  LoadingState,
  PageIntro,
  ScrollScreen,
  StepHeader,
} from '../../../components/common';
import { spacing } from '../../../constants/theme';
import { requestCode, verifyCode } from '../../../services/signInApi';
import { useRuntime, useSignInStore } from '../../../store/runtimeContext';
import { useAppForm } from '../../../utils/useAppForm';
import { CodeBoxes } from '../components/CodeBoxes';
import { ResendButton } from '../components/ResendButton';

const codeSchema = defineObject({ code: codeField });

export const CodeScreen = ({ route }) => {
  const { resendAfterSeconds, ...address } = route.params;
  const { publicClient, showToast } = useRuntime();
  const signIn = useSignInStore(state => state.signIn);

  const form = useAppForm({
    schema: codeSchema,
    defaultValues: { code: '' },
    reValidateMode: 'onSubmit',
    onSubmit: async ({ code }) => {
      try {
        await signIn(await verifyCode(publicClient, address, code));
      } catch (error) {
        // Emptied for the next attempt, which a paste would otherwise append to.
        form.setValue('code', '');
        throw error;
      }
    },
  });
  const { field, fieldState } = useController({
    control: form.control,
    name: 'code',
  });

  const handleChange = code => {
    if (form.formState.isSubmitting) {
      return;
    }
    form.clearErrors();
    field.onChange(code);
    if (code.length === SIGN_IN_CODE_LENGTH) {
      form.submit();
    }
  };

  const handleResend = async () => {
    const reply = await requestCode(publicClient, address);
    form.reset();
    showToast('We’ve sent you a new code.');
    return reply.resendAfterSeconds;
  };

  return (
    <ScrollScreen
      gutter={spacing.xxxl}
      header={<StepHeader />}
      footer={
        <ResendButton
          initialDelaySeconds={resendAfterSeconds}
          onResend={handleResend}
        />
      }
    >
      <PageIntro
        title="Enter your code"
        text={`We’ve sent it to ${address.email ?? address.phone}. It works for ${SIGN_IN_CODE_LIFETIME_MINUTES} minutes.`}
      />
      <CodeBoxes
        value={field.value}
        hasError={fieldState.invalid}
        onChange={handleChange}
      />
      <FieldError message={fieldState.error?.message} />
      <FormError control={form.control} />
      {form.formState.isSubmitting && <LoadingState />}
    </ScrollScreen>
  );
};

import { emailRequestSchema } from '@amikina/rules/signIn';
import { FormTextField } from '../../../components/common';
import { AddressForm, useAddressForm } from '../components/AddressForm';

export const EmailAddressScreen = () => {
  const form = useAddressForm(emailRequestSchema, { email: '' });
  return (
    <AddressForm
      form={form}
      title="Your e-mail"
      text="We’ll send you a code to sign in. Other members never see your address."
    >
      <FormTextField
        control={form.control}
        name="email"
        label="E-mail address"
        autoFocus
        autoCapitalize="none"
        autoComplete="email"
        autoCorrect={false}
        inputMode="email"
        returnKeyType="send"
        onSubmitEditing={form.submit}
      />
    </AddressForm>
  );
};

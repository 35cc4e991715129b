import { defineObject, defineText } from '@amikina/rules/fields';
import {
  codeField,
  emailRequestSchema,
  SIGN_IN_CODE_LIFETIME_MINUTES,
} from '@amikina/rules/signIn';
import { useState } from 'react';
import { client } from './client.js';
import { Field } from './Field.jsx';
import { Form } from './Form.jsx';

const codeSchema = defineObject({ code: codeField });

const METHODS = {
  email: {
    schema: emailRequestSchema,
    switchLabel: 'Use my e-mail address',
    fieldProps: {
      label: 'E-mail address',
      inputMode: 'email',
      autoComplete: 'email',
    },
  },
  phone: {
    // The server parses the number.
    schema: defineObject({
      phone: defineText({ maxLength: 40 }).required('Enter your phone number.'),
    }),
    switchLabel: 'Use my phone number',
    fieldProps: {
      label: 'Phone number',
      hint: 'Start with your country code, such as +49.',
      type: 'tel',
      autoComplete: 'tel',
    },
  },
};

/** Asks for an address, then for its code. `onSignedIn` gets the reply of `${authPath}/verify`. */
export const CodeSignIn = ({
  authPath,
  methods,
  describeDelivery,
  onSignedIn,
}) => {
  const [method, setMethod] = useState(methods[0]);
  const [addresses, setAddresses] = useState({ email: '', phone: '' });
  const [isCodeSent, setIsCodeSent] = useState(false);
  const otherMethod = methods.find(name => name !== method);
  const address = { [method]: addresses[method] };

  const handleAddressSubmit = async values => {
    await client.post(`${authPath}/request`, values);
    setAddresses({ ...addresses, ...values });
    setIsCodeSent(true);
  };

  const handleCodeSubmit = async ({ code }) =>
    onSignedIn(await client.post(`${authPath}/verify`, { ...address, code }));

  return isCodeSent ? (
    <Form
      key="code"
      schema={codeSchema}
      defaultValues={{ code: '' }}
      submitLabel="Continue"
      secondaryAction={{
        label: 'Get a new code',
        onClick: () => setIsCodeSent(false),
      }}
      onSubmit={handleCodeSubmit}
    >
      <p className="soft">{describeDelivery(addresses[method])}</p>
      <Field
        name="code"
        label="Code"
        hint={`It works for ${SIGN_IN_CODE_LIFETIME_MINUTES} minutes.`}
        inputMode="numeric"
        autoComplete="one-time-code"
        autoFocus
      />
    </Form>
  ) : (
    <Form
      key={method}
      schema={METHODS[method].schema}
      defaultValues={address}
      submitLabel="Send me a code"
      secondaryAction={
        otherMethod && {
          label: METHODS[otherMethod].switchLabel,
          onClick: () => setMethod(otherMethod),
        }
      }
      onSubmit={handleAddressSubmit}
    >
      <Field name={method} {...METHODS[method].fieldProps} autoFocus />
    </Form>
  );
};

import { defineObject, defineString } from '@amikina/rules/fields';
import { useState } from 'react';
import { useController } from 'react-hook-form';
import {
  ChoiceRow,
  FormTextField,
  PickerField,
  Sheet,
} from '../../../components/common';
import { useMeta } from '../../../store/metaStore';
import { AddressForm, useAddressForm } from '../components/AddressForm';

const PHONE_MESSAGE = 'Enter your mobile number.';

// The server validates the number: the numbering plans are too large to bundle.
const numberFormSchema = defineObject({
  country: defineString('Choose a country.'),
  phone: defineString(PHONE_MESSAGE).required(PHONE_MESSAGE),
});

const describeCountry = country => `${country.name} (+${country.callingCode})`;

const CountryField = ({ control, countries }) => {
  const { field, fieldState } = useController({ control, name: 'country' });
  const [isPicking, setIsPicking] = useState(false);
  const selectedCountry = countries.find(
    country => country.code === field.value,
  );

  const handleSelect = country => {
    field.onChange(country.code);
    setIsPicking(false);
  };

  return (
    <>
      <PickerField
        label="Country"
        icon="chevron-down"
        valueText={selectedCountry && describeCountry(selectedCountry)}
        error={fieldState.error?.message}
        onPress={() => setIsPicking(true)}
      />
      <Sheet
        isVisible={isPicking}
        title="Country"
        onClose={() => setIsPicking(false)}
      >
        {countries.map(country => (
          <ChoiceRow
            key={country.code}
            label={describeCountry(country)}
            isSelected={country === selectedCountry}
            onPress={() => handleSelect(country)}
          />
        ))}
      </Sheet>
    </>
  );
};

export const PhoneNumberScreen = () => {
  const { smsCountries } = useMeta();
  const form = useAddressForm(numberFormSchema, {
    country: smsCountries[0]?.code,
    phone: '',
  });
  return (
    <AddressForm
      form={form}
      title="Your number"
      text="We’ll text you a code to sign in. Other members never see your number."
    >
      <CountryField control={form.control} countries={smsCountries} />
      <FormTextField
        control={form.control}
        name="phone"
        label="Mobile number"
        autoFocus
        autoComplete="tel"
        inputMode="tel"
        onSubmitEditing={form.submit}
      />
    </AddressForm>
  );
};

import { MAX_AGE } from '@amikina/rules/age';
import { MAX_BIO_LENGTH } from '@amikina/rules/profile';
import { subYears } from 'date-fns/subYears';
import { useController } from 'react-hook-form';
import {
  FormDateTimeField,
  FormTextField,
  GroupedCard,
  SwitchRow,
} from '../../../components/common';
import { useServices } from '../../../store/runtimeContext';
import { toCalendarDate } from '../../../utils/dates';

// The age at which the empty birth date picker opens.
const INITIAL_PICKER_AGE = 30;

export const FirstNameField = ({ control }) => (
  <FormTextField
    control={control}
    name="firstName"
    label="First name"
    autoCapitalize="words"
    autoComplete="given-name"
    autoCorrect={false}
    returnKeyType="done"
  />
);

export const BirthDateField = ({ control }) => {
  const now = useServices().clock.now();
  return (
    <FormDateTimeField
      control={control}
      name="birthDate"
      label="Date of birth"
      hint="Others see only your age."
      initialValue={toCalendarDate(subYears(now, INITIAL_PICKER_AGE))}
      minimum={toCalendarDate(subYears(now, MAX_AGE))}
      maximum={toCalendarDate(now)}
    />
  );
};

export const BioField = ({ control }) => (
  <FormTextField
    control={control}
    name="bio"
    label="About you"
    hint="What would you do with a new friend?"
    multiline
    maxCount={MAX_BIO_LENGTH}
  />
);

export const MumField = ({ control }) => {
  const { field } = useController({ control, name: 'isMum' });
  return (
    <GroupedCard>
      <SwitchRow
        label="I am a mum"
        hint="Meet other mums and join the Mums corner."
        value={field.value}
        onChange={field.onChange}
      />
    </GroupedCard>
  );
};

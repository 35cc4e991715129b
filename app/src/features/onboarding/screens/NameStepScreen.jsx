import { Button, PageIntro } from '../../../components/common';
import {
  BirthDateField,
  FirstNameField,
} from '../../me/components/ProfileFields';
import { OnboardingStep } from '../components/OnboardingStep';
import { useDraftForm } from '../store/useDraftForm';

export const NameStepScreen = ({ navigation }) => {
  const { control, submit } = useDraftForm(['firstName', 'birthDate'], () =>
    navigation.navigate('CityStep'),
  );
  return (
    <OnboardingStep footer={<Button label="Continue" onPress={submit} />}>
      <PageIntro
        title="Hello there"
        text="What should your new friends call you?"
      />
      <FirstNameField control={control} />
      <BirthDateField control={control} />
    </OnboardingStep>
  );
};

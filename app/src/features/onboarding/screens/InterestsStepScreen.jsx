import { MAX_INTEREST_COUNT } from '@amikina/rules/profile';
import { Button, PageIntro } from '../../../components/common';
import {
  InterestCount,
  InterestPicker,
} from '../../me/components/InterestPicker';
import { MumField } from '../../me/components/ProfileFields';
import { OnboardingStep } from '../components/OnboardingStep';
import { useDraftForm } from '../store/useDraftForm';

export const InterestsStepScreen = ({ navigation }) => {
  const { control, submit } = useDraftForm(['interests', 'isMum'], () =>
    navigation.navigate('PhotosStep'),
  );
  return (
    <OnboardingStep
      footer={
        <>
          <InterestCount control={control} />
          <Button label="Continue" onPress={submit} />
        </>
      }
    >
      <PageIntro
        title="Your interests"
        text={`Choose up to ${MAX_INTEREST_COUNT}, and we’ll suggest women who share them.`}
      />
      <MumField control={control} />
      <InterestPicker control={control} />
    </OnboardingStep>
  );
};

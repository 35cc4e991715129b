import { useWatch } from 'react-hook-form';
import { Button, PageIntro, SubmitButton } from '../../../components/common';
import { PhotosField } from '../../me/components/PhotosField';
import { BioField } from '../../me/components/ProfileFields';
import { OnboardingStep } from '../components/OnboardingStep';
import { useDraftStore } from '../store/draftStore';
import { useDraftForm } from '../store/useDraftForm';

/** Skipping postpones the photos: the last step returns here with `isLastStep`. */
export const PhotosStepScreen = ({ navigation, route }) => {
  const isLastStep = Boolean(route.params?.isLastStep);
  const submitDraft = useDraftStore(state => state.submitDraft);
  const openNextStep = () => navigation.navigate('NotificationsStep');
  const { control, submit, trigger } = useDraftForm(
    ['photos', 'bio'],
    isLastStep ? submitDraft : openNextStep,
  );
  const hasPhotos = useWatch({ control, name: 'photos' }).length > 0;

  const handleSkip = async () => {
    if (await trigger('bio', { shouldFocus: true })) {
      openNextStep();
    }
  };

  return (
    <OnboardingStep
      headerAction={
        !isLastStep &&
        !hasPhotos && <Button label="Skip" tone="text" onPress={handleSkip} />
      }
      footer={
        <SubmitButton
          control={control}
          label={isLastStep ? 'Finish' : 'Continue'}
          onPress={submit}
        />
      }
    >
      <PageIntro
        title={isLastStep ? 'One last thing' : 'Your photos'}
        text="Add at least one clear photo of your face, so that our team can verify you."
      />
      <PhotosField control={control} />
      <BioField control={control} />
    </OnboardingStep>
  );
};

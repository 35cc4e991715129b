import { useController } from 'react-hook-form';
import {
  Button,
  CitySearch,
  FieldError,
  PageIntro,
} from '../../../components/common';
import { useIsKeyboardVisible } from '../../../utils/useIsKeyboardVisible';
import { OnboardingStep } from '../components/OnboardingStep';
import { useDraftForm } from '../store/useDraftForm';

export const CityStepScreen = ({ navigation }) => {
  const { control, submit } = useDraftForm(['city'], () =>
    navigation.navigate('InterestsStep'),
  );
  const { field, fieldState } = useController({ control, name: 'city' });
  // On a small phone the results need all the height above the keyboard.
  const isTyping = useIsKeyboardVisible();

  return (
    <OnboardingStep
      footer={
        !isTyping && (
          <>
            <FieldError message={fieldState.error?.message} />
            <Button
              label={
                field.value ? `Continue with ${field.value.name}` : 'Continue'
              }
              onPress={submit}
            />
          </>
        )
      }
    >
      {!isTyping && (
        <PageIntro
          title="Where’s home?"
          text="We’ll show you women nearby, without ever using your phone’s location."
        />
      )}
      <CitySearch
        suggestsLargest={false}
        selectedId={field.value?.id}
        onSelect={field.onChange}
      />
    </OnboardingStep>
  );
};

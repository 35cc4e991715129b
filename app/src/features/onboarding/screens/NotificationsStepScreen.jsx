import { StyleSheet } from 'react-native';
import { Button, PageIntro } from '../../../components/common';
import { useServices } from '../../../store/runtimeContext';
import { useAction } from '../../../utils/useAction';
import { OnboardingStep } from '../components/OnboardingStep';
import { useDraftStore } from '../store/draftStore';

export const NotificationsStepScreen = ({ navigation }) => {
  const { notifier } = useServices();
  const { draft, submitDraft } = useDraftStore();

  const finish = useAction(async ({ shouldRequestPermission }) => {
    if (shouldRequestPermission) {
      await notifier.requestPermission();
    }
    if (draft.photos.length === 0) {
      navigation.popTo('PhotosStep', { isLastStep: true });
    } else {
      await submitDraft();
    }
  });

  return (
    <OnboardingStep
      contentStyle={styles.content}
      footer={
        <>
          <Button
            label="Turn on notifications"
            isBusy={finish.isBusy}
            onPress={() => finish.run({ shouldRequestPermission: true })}
          />
          <Button
            label="Not now"
            tone="text"
            isDisabled={finish.isBusy}
            onPress={() => finish.run({ shouldRequestPermission: false })}
          />
        </>
      }
    >
      <PageIntro
        icon="notifications"
        title="Don’t miss a hello"
        text="Hear about cheers and messages, and get a reminder before you meet. You can change this under Me."
      />
    </OnboardingStep>
  );
};

const styles = StyleSheet.create({
  content: { justifyContent: 'center' },
});

import {
  useIsFocused,
  useNavigation,
  useRoute,
} from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { ScrollScreen, StepHeader } from '../../../components/common';
import { spacing } from '../../../constants/theme';
import { useBackButton } from '../../../utils/useBackButton';
import { SignOutDialog } from '../../me/components/SignOutDialog';
import { STEP_NAMES, useDraftStore } from '../store/draftStore';

/** The frame of a step. Going back from the first one offers to sign out. */
export const OnboardingStep = ({ headerAction, children, ...screenProps }) => {
  const navigation = useNavigation();
  const { name } = useRoute();
  const isFocused = useIsFocused();
  const setStepName = useDraftStore(state => state.setStepName);
  const [isSigningOut, setIsSigningOut] = useState(false);
  const stepIndex = STEP_NAMES.indexOf(name);

  useEffect(() => {
    if (isFocused) {
      setStepName(name);
    }
  }, [isFocused, name, setStepName]);

  // After a restart the earlier steps are not on the stack; `popTo` adds them.
  const handleBack = () =>
    stepIndex === 0
      ? setIsSigningOut(true)
      : navigation.popTo(STEP_NAMES[stepIndex - 1]);

  useBackButton(isFocused && stepIndex > 0, handleBack);

  return (
    <ScrollScreen
      gutter={spacing.xxxl}
      header={
        <StepHeader
          progress={(stepIndex + 1) / STEP_NAMES.length}
          right={headerAction}
          onBack={handleBack}
        />
      }
      {...screenProps}
    >
      {children}
      <SignOutDialog
        isVisible={isSigningOut}
        message="What you’ve entered so far will be lost."
        onClose={() => setIsSigningOut(false)}
      />
    </ScrollScreen>
  );
};

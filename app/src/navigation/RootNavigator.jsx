import { NavigationContainer } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { Portal } from 'react-native-paper';
import { FailureScreen } from '../components/ErrorBoundary';
import { LaunchScreen } from '../components/LaunchScreen';
import { navigationTheme } from '../constants/libraryThemes';
import { AccountLoadingScreen } from '../features/me/screens/AccountLoadingScreen';
import { OnboardingNavigator } from '../features/onboarding/OnboardingNavigator';
import { SuspensionNavigator } from '../features/safety/SuspensionNavigator';
import { SignInNavigator } from '../features/sign-in/SignInNavigator';
import { selectStage, useMeStore } from '../store/meStore';
import { useRuntime, useSignInStore } from '../store/runtimeContext';
import { SessionContext } from '../store/sessionContext';
import { useIsHiddenByModal } from '../utils/useModalLayer';
import { MemberNavigator } from './MemberNavigator';

const STAGE_COMPONENTS = {
  signedOut: SignInNavigator,
  loading: AccountLoadingScreen,
  onboarding: OnboardingNavigator,
  suspended: SuspensionNavigator,
  member: MemberNavigator,
};

const ScreenLayer = ({ children }) => (
  <View
    aria-hidden={useIsHiddenByModal()}
    collapsable={false}
    style={styles.layer}
  >
    {children}
  </View>
);

// The portal host is inside both providers, so sheets can use navigation and the session.
const Stage = ({ name }) => {
  const { navigator } = useRuntime();
  const StageComponent = STAGE_COMPONENTS[name];
  return (
    <NavigationContainer
      key={name}
      ref={navigator.containerRef}
      theme={navigationTheme}
      documentTitle={{ enabled: false }}
      onReady={navigator.openPendingLink}
    >
      <Portal.Host>
        <ScreenLayer>
          <StageComponent />
        </ScreenLayer>
      </Portal.Host>
    </NavigationContainer>
  );
};

const SignedInStage = () => <Stage name={useMeStore(selectStage)} />;

export const RootNavigator = () => {
  const { status, session, restore } = useSignInStore();

  if (status === 'loading') {
    return <LaunchScreen />;
  }
  if (status === 'unavailable') {
    return <FailureScreen onRetry={restore} />;
  }
  return session ? (
    <SessionContext value={session}>
      <SignedInStage />
    </SessionContext>
  ) : (
    <Stage name="signedOut" />
  );
};

const styles = StyleSheet.create({
  layer: { flex: 1 },
});

import { ErrorState, Screen } from '../../../components/common';
import { LaunchScreen } from '../../../components/LaunchScreen';
import { useMeStore } from '../../../store/meStore';
import { SignOutButton } from '../components/SignOutButton';

/** Shown while she is signed in and her account has never been read on this phone. */
export const AccountLoadingScreen = () => {
  const { error, refresh } = useMeStore();
  return error ? (
    <Screen footer={<SignOutButton />}>
      <ErrorState error={error} onRetry={refresh} />
    </Screen>
  ) : (
    <LaunchScreen />
  );
};

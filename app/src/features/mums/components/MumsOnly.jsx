import { MUMS_ONLY } from '@amikina/rules/mums';
import { BarHeader, EmptyState, Screen } from '../../../components/common';
import { useIsVerified, useMe } from '../../../store/meStore';

/** Renders `children` for a verified mum, and otherwise a screen that says why not. */
export const MumsOnly = ({ children }) => {
  const { isMum } = useMe();
  const isVerified = useIsVerified();
  if (isMum && isVerified) {
    return children;
  }
  return (
    <Screen header={<BarHeader title="Mums corner" />}>
      <EmptyState
        icon="lock-closed"
        title={isMum ? 'This opens once you’re verified' : 'Just for mums'}
        hint={
          isMum
            ? 'Mums talk about their families here, so only verified members can read along.'
            : MUMS_ONLY.message
        }
      />
    </Screen>
  );
};

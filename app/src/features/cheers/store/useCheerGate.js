import { UNVERIFIED } from '@amikina/rules/refusals';
import { useIsVerified, useMeStore } from '../../../store/meStore';
import { useIsOffline, useToast } from '../../../store/runtimeContext';
import { formatCount } from '../../../utils/text';
import { useStoredAllowance } from './cheerLists';
import { useCheerStore } from './cheerStore';

const OFFLINE_MESSAGE = 'You can cheer again once you’re back online.';

const describeAllowance = (isUnlimited, cheersLeft) => {
  if (isUnlimited) {
    return 'Unlimited cheers';
  }
  if (cheersLeft === null) {
    return '';
  }
  return cheersLeft === 0
    ? 'No cheers left today'
    : `${formatCount(cheersLeft, 'cheer', 'cheers')} left today`;
};

/**
 * Tells whether she can cheer now. `guardCheer(action)` calls `action` if so,
 * and otherwise shows her the reason.
 */
export const useCheerGate = () => {
  const showToast = useToast();
  const isOffline = useIsOffline();
  const isVerified = useIsVerified();
  const isUnlimited = useMeStore(state => state.me.perks.hasUnlimitedCheers);
  const storedCount = useStoredAllowance().data?.cheersLeft ?? null;
  const pendingCount = useCheerStore(state => state.pendingCount);
  const setCapSheetVisible = useCheerStore(state => state.setCapSheetVisible);

  const cheersLeft =
    isUnlimited || storedCount === null
      ? null
      : Math.max(0, storedCount - pendingCount);

  const guardCheer = action => {
    if (isOffline) {
      return showToast(OFFLINE_MESSAGE);
    }
    if (!isVerified) {
      return showToast(UNVERIFIED.message);
    }
    return cheersLeft === 0 ? setCapSheetVisible(true) : action();
  };

  return {
    canCheer: !isOffline && isVerified && cheersLeft !== 0,
    allowanceText: isVerified ? describeAllowance(isUnlimited, cheersLeft) : '',
    guardCheer,
  };
};

import {
  CHEER_CREATED,
  CHEERS_UPDATED,
  FRIEND_NEW,
} from '@amikina/rules/cheers';
import { DAY_MS, MINUTE_MS } from '@amikina/rules/durations';
import { shallow } from 'zustand/shallow';
import { useMeStore } from '../../../store/meStore';
import { refreshCheerLists, useStoredAllowance } from './cheerLists';
import { useCheerStore } from './cheerStore';

// On any other screen she may be typing or paying, so a toast is shown instead.
const INTERRUPTIBLE_ROUTES = ['Discover', 'Cheers'];

const announceNewFriend = (session, friendship) => {
  const { conversationId, member } = friendship;
  if (INTERRUPTIBLE_ROUTES.includes(session.getCurrentRoute()?.name)) {
    useCheerStore.getStore(session).getState().showNewFriend(friendship);
    return;
  }
  session.showToast(`${member.firstName} cheered you back`, {
    action: {
      label: 'Say hello',
      onPress: () => session.navigate('Conversation', { conversationId }),
    },
  });
};

/** Reloads the allowance when its day ends. Returns the function that stops this. */
const scheduleAllowanceReset = (session, allowanceStore) => {
  let timer;
  const unsubscribe = allowanceStore.subscribe(({ data, refresh }) => {
    clearTimeout(timer);
    if (data) {
      const delayMs = new Date(data.resetsAt) - session.services.clock.now();
      // The bounds apply when the phone's clock differs from the server's.
      timer = setTimeout(
        refresh,
        Math.min(Math.max(delayMs, MINUTE_MS), DAY_MS),
      );
    }
  });
  return () => {
    unsubscribe();
    clearTimeout(timer);
  };
};

/** Keeps the cheers and the allowance current. Returns the function that stops this. */
export const startCheerSync = session => {
  const { socket } = session;
  const cheerStore = useCheerStore.getStore(session);
  const allowanceStore = useStoredAllowance.getStore(session);

  const handleCheerCreated = ({ memberId }) => {
    cheerStore.getState().markCheered(memberId);
    refreshCheerLists(session);
    // The reply to a request in flight carries the allowance.
    if (cheerStore.getState().pendingCount === 0) {
      allowanceStore.getState().refresh();
    }
  };

  const handleMeChange = ({ me }, previous) => {
    if (!shallow(me?.perks, previous.me?.perks)) {
      cheerStore.getState().setCapSheetVisible(false);
      refreshCheerLists(session);
      allowanceStore.getState().refresh();
    }
  };

  const cleanups = [
    socket.on(CHEERS_UPDATED, () => refreshCheerLists(session)),
    socket.on(CHEER_CREATED, handleCheerCreated),
    socket.on(FRIEND_NEW, friendship => announceNewFriend(session, friendship)),
    session.onMemberHidden(cheerStore.getState().purgeMember),
    useMeStore.getStore(session).subscribe(handleMeChange),
    scheduleAllowanceReset(session, allowanceStore),
  ];
  return () => cleanups.forEach(cleanup => cleanup());
};

import { useMeStore } from '../../../store/meStore';
import { useCheerStore } from '../../cheers/store/cheerStore';
import { useDeckStore } from './deckStore';

/** Loads the deck and keeps it current. Returns the function that stops this. */
export const startDeckSync = session => {
  const { refresh, syncSearch, removeMembers } = useDeckStore
    .getStore(session)
    .getState();

  if (!syncSearch()) {
    refresh();
  }

  const cleanups = [
    useMeStore.getStore(session).subscribe(({ me }) => me && syncSearch()),
    useCheerStore
      .getStore(session)
      .subscribe(({ cheeredIds }) => removeMembers(cheeredIds)),
    session.onMemberHidden(memberId => removeMembers([memberId])),
    session.onReconnect(refresh),
  ];
  return () => cleanups.forEach(cleanup => cleanup());
};

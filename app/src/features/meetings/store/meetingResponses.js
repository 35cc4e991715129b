import { MEETING_CANCELLED } from '@amikina/rules/meetings';
import { defineStore } from '../../../store/defineStore';
import { useSession } from '../../../store/sessionContext';
import { useAction } from '../../../utils/useAction';
import {
  getAgreedMeetingsStore,
  refreshAgreedMeetings,
} from './agreedMeetings';

/** The cards that her own requests returned, by meeting id. */
const useReturnedCards = defineStore(() => () => ({}));

/** The newest known version of `card`: a reply can arrive while the socket is down. */
export const useLatestCard = card => {
  const returnedCard = useReturnedCards(cards => cards[card.id]);
  return returnedCard?.version > card.version ? returnedCard : card;
};

/** A `useAction` for `sendRequest(client, meetingId, ...args)`, which returns the new card. */
export const useMeetingResponse = (meetingId, sendRequest) => {
  const session = useSession();
  return useAction(async (...args) => {
    const card = await sendRequest(session.client, meetingId, ...args);
    useReturnedCards.getStore(session).setState({ [card.id]: card });
    if (card.status === MEETING_CANCELLED) {
      getAgreedMeetingsStore(session)
        .getState()
        .updateItems(items => items.filter(item => item.id !== card.id));
    } else {
      refreshAgreedMeetings(session);
    }
  });
};

import { useNavigation } from '@react-navigation/native';
import { useSession } from '../../../store/sessionContext';
import { useAction } from '../../../utils/useAction';
import { storeEvent, useEvent } from './eventQueries';

/** A `useAction` for the detail screen that sends `request(client, eventId)`. */
export const useEventCommand = (eventId, request, successMessage) => {
  const session = useSession();
  const navigation = useNavigation();

  return useAction(async () => {
    const event = await request(session.client, eventId).catch(error => {
      // A refusal means that the screen is stale: the event is full, over or gone.
      useEvent.refreshAll(session);
      throw error;
    });
    if (event) {
      storeEvent(session, event);
    } else if (navigation.isFocused()) {
      navigation.goBack();
    }
    session.showToast(successMessage);
  });
};

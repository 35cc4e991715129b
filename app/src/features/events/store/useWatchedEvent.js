import { EVENT_WATCH } from '@amikina/rules/events';
import { useEffect } from 'react';
import { useSession } from '../../../store/sessionContext';
import { useEvent } from './eventQueries';

/** Like `useEvent`, and asks for `event:updated` even if she has not joined. */
export const useWatchedEvent = eventId => {
  const { socket } = useSession();

  useEffect(() => {
    const watchEvent = () => socket.emit(EVENT_WATCH, { eventId });
    watchEvent();
    return socket.onConnect(watchEvent);
  }, [socket, eventId]);

  return useEvent(eventId);
};

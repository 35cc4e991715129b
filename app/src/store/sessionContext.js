import { createContext, useContext, useEffect, useEffectEvent } from 'react';

export const SessionContext = createContext(null);

/** The current sign-in (see `openSession`), or null when signed out. */
export const useSession = () => useContext(SessionContext);

export const useSocketEvent = (event, listener) => {
  const { socket } = useSession();
  const handleEvent = useEffectEvent(listener);

  useEffect(
    () => socket.on(event, payload => handleEvent(payload)),
    [socket, event],
  );
};

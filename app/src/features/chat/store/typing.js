import { CONVERSATION_TYPING } from '@amikina/rules/chat';
import { MESSAGE_NEW } from '@amikina/rules/socketEvents';
import { useEffect, useRef, useState } from 'react';
import { useSession, useSocketEvent } from '../../../store/sessionContext';

const TYPING_SIGNAL_INTERVAL_MS = 3000;
export const TYPING_HINT_TIMEOUT_MS = 5000;

/** Returns a throttled function that tells the others that she is typing. */
export const useTypingSignal = conversationId => {
  const { socket, services } = useSession();
  const lastSignalMsRef = useRef(0);

  return () => {
    const nowMs = services.clock.now().getTime();
    if (nowMs - lastSignalMsRef.current >= TYPING_SIGNAL_INTERVAL_MS) {
      lastSignalMsRef.current = nowMs;
      socket.emit(CONVERSATION_TYPING, { conversationId });
    }
  };
};

/** The first name of the member who typed last, until she sends or pauses. */
export const useTypingName = conversationId => {
  const [typist, setTypist] = useState(null);

  useSocketEvent(CONVERSATION_TYPING, signal => {
    if (signal.conversationId === conversationId) {
      setTypist(signal);
    }
  });

  useSocketEvent(MESSAGE_NEW, message => {
    if (
      message.conversationId === conversationId &&
      message.senderId === typist?.memberId
    ) {
      setTypist(null);
    }
  });

  useEffect(() => {
    const timer =
      typist && setTimeout(() => setTypist(null), TYPING_HINT_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [typist]);

  return typist?.firstName;
};

import {
  CONVERSATION_REMOVED,
  CONVERSATION_UPDATED,
  MESSAGE_UPDATED,
} from '@amikina/rules/chat';
import { CONVERSATION_READ, MESSAGE_NEW } from '@amikina/rules/socketEvents';
import { applyMessageToInbox, applyReadToInbox, refreshInbox } from './inbox';
import { getThread } from './thread';

export const receiveMessage = (session, message) => {
  getThread(session, message.conversationId).receiveMessage(message);
  applyMessageToInbox(session, message);
};

/** `readMark` is `{ conversationId, memberId, seq }`. */
export const receiveReadMark = (session, readMark) => {
  getThread(session, readMark.conversationId).receiveReadMark(readMark);
  if (readMark.memberId === session.accountId) {
    applyReadToInbox(session, readMark);
  }
};

/** Keeps the inbox and the threads in step with the socket. Returns the unsubscribe functions. */
export const subscribeToChatEvents = session => {
  const { socket } = session;
  const handleMessage = message => receiveMessage(session, message);
  // The 404 for a removed conversation drops its cached thread.
  const handleConversationChange = ({ conversationId }) => {
    refreshInbox(session);
    getThread(session, conversationId).refresh();
  };
  return [
    socket.on(MESSAGE_NEW, handleMessage),
    socket.on(MESSAGE_UPDATED, handleMessage),
    socket.on(CONVERSATION_READ, mark => receiveReadMark(session, mark)),
    socket.on(CONVERSATION_UPDATED, handleConversationChange),
    socket.on(CONVERSATION_REMOVED, handleConversationChange),
  ];
};

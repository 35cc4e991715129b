import { ConversationScreen } from './screens/ConversationScreen';
import { InboxScreen } from './screens/InboxScreen';
import { useUnreadTotal } from './store/inbox';
import { subscribeToChatEvents } from './store/liveUpdates';
import { useReadMarkStore } from './store/readMarks';
import { getOutbox, startOutbox } from './store/sessionOutbox';

const startChat = session => {
  const { sendUnsentMarks } = useReadMarkStore.getStore(session).getState();
  const cleanups = [
    ...subscribeToChatEvents(session),
    session.socket.onConnect(sendUnsentMarks),
    startOutbox(session),
  ];
  return () => cleanups.forEach(cleanup => cleanup());
};

export const chatFeature = {
  tab: { name: 'Chats', component: InboxScreen, useBadgeCount: useUnreadTotal },
  screens: [{ name: 'Conversation', component: ConversationScreen }],
  start: startChat,
  countUnsentMessages: session =>
    getOutbox(session).store.getState().entries.length,
};

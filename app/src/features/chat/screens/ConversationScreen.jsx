import {
  BarHeader,
  ErrorState,
  LoadingState,
  Screen,
} from '../../../components/common';
import { useSession } from '../../../store/sessionContext';
import { BlockDialog } from '../../safety/components/BlockDialog';
import { ReportSheet } from '../../safety/components/ReportSheet';
import { ConversationBody } from '../components/ConversationBody';
import { ConversationHeader } from '../components/ConversationHeader';
import { useInboxConversation } from '../store/inbox';
import { useThread } from '../store/thread';
import { useOverlay } from '../useOverlay';

export const ConversationScreen = ({ route }) => {
  const { conversationId } = route.params;
  const { navigate } = useSession();
  const thread = useThread(conversationId);
  const inboxConversation = useInboxConversation(conversationId);
  const reportSheet = useOverlay();
  const blockDialog = useOverlay();

  // With the inbox's copy she can write before the thread has loaded, or offline.
  const isRefused = thread.error !== null && !thread.error.isTransient;
  const conversation =
    thread.conversation ?? (isRefused ? undefined : inboxConversation);

  const handleBlocked = () => {
    if (!conversation?.eventId) {
      navigate('Chats');
    }
  };

  const header = conversation ? (
    <ConversationHeader
      conversation={conversation}
      onReport={reportSheet.open}
      onBlock={blockDialog.open}
    />
  ) : (
    <BarHeader title="Chat" />
  );

  const placeholder = thread.error ? (
    <ErrorState error={thread.error} onRetry={thread.refresh} />
  ) : (
    <LoadingState />
  );

  return (
    <Screen header={header}>
      {conversation ? (
        <ConversationBody
          key={conversationId}
          thread={thread}
          conversation={conversation}
          onReport={reportSheet.open}
        />
      ) : (
        placeholder
      )}
      {reportSheet.value && (
        <ReportSheet
          {...reportSheet.value}
          isVisible={reportSheet.isVisible}
          onBlocked={handleBlocked}
          onClose={reportSheet.close}
        />
      )}
      <BlockDialog
        isVisible={blockDialog.isVisible}
        member={blockDialog.value}
        onBlocked={handleBlocked}
        onClose={blockDialog.close}
      />
    </Screen>
  );
};

import { summarizeMessage } from '@amikina/rules/chat';
import { MESSAGE_NEW } from '@amikina/rules/socketEvents';
import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';
import { AccessibilityInfo, ScrollView, StyleSheet } from 'react-native';
import {
  EmptyState,
  ErrorState,
  LoadingState,
  PhotoViewer,
} from '../../../components/common';
import { useSession, useSocketEvent } from '../../../store/sessionContext';
import { MeetingSheet } from '../../meetings/components/MeetingSheet';
import { PinnedMeeting } from '../../meetings/components/PinnedMeeting';
import { useMarkAsRead } from '../store/readMarks';
import { useOutbox } from '../store/sessionOutbox';
import { useTimeline } from '../store/useTimeline';
import { useOverlay } from '../useOverlay';
import { ClosedChatNotice } from './ClosedChatNotice';
import { Composer } from './Composer';
import { MessageList } from './MessageList';
import { MessageMenu } from './MessageMenu';
import { Openers } from './Openers';

const useIncomingAnnouncements = conversationId => {
  const { accountId } = useSession();
  const isFocused = useIsFocused();
  useSocketEvent(MESSAGE_NEW, message => {
    if (
      isFocused &&
      message.conversationId === conversationId &&
      message.senderId !== accountId
    ) {
      AccessibilityInfo.announceForAccessibility(summarizeMessage(message));
    }
  });
};

const ThreadPlaceholder = ({ thread, conversation }) => {
  if (thread.hasData && conversation.peer && conversation.canMessage) {
    return <Openers conversation={conversation} />;
  }
  return (
    <ScrollView contentContainerStyle={styles.placeholder}>
      {thread.hasData && (
        <EmptyState
          icon="chatbubbles"
          title="No messages yet"
          hint={!conversation.peer && 'Everyone who joins can write here.'}
        />
      )}
      {!thread.hasData &&
        (thread.error ? (
          <ErrorState error={thread.error} onRetry={thread.refresh} />
        ) : (
          <LoadingState />
        ))}
    </ScrollView>
  );
};

export const ConversationBody = ({ thread, conversation, onReport }) => {
  const { enqueueMessage } = useOutbox();
  const rows = useTimeline(thread, conversation);
  const [sendCount, setSendCount] = useState(0);
  const messageMenu = useOverlay();
  const photoViewer = useOverlay();
  const meetingSheet = useOverlay();

  useMarkAsRead(thread);
  useIncomingAnnouncements(conversation.id);

  const handleSend = content => {
    enqueueMessage(conversation.id, content);
    setSendCount(count => count + 1);
  };

  const handleSuggest = meetSuggestion => {
    meetingSheet.close();
    handleSend({ meetSuggestion });
  };

  return (
    <>
      {conversation.peer && (
        <PinnedMeeting
          conversation={conversation}
          onSuggestAnother={meetingSheet.open}
        />
      )}
      {rows.length > 0 ? (
        <MessageList
          thread={thread}
          rows={rows}
          sendCount={sendCount}
          conversation={conversation}
          onOpenMenu={messageMenu.open}
          onOpenPhoto={photoViewer.open}
          onSuggestAnother={meetingSheet.open}
        />
      ) : (
        <ThreadPlaceholder thread={thread} conversation={conversation} />
      )}
      {conversation.canMessage ? (
        <Composer
          conversationId={conversation.id}
          onSend={handleSend}
          onSuggestMeeting={conversation.peer && meetingSheet.open}
        />
      ) : (
        <ClosedChatNotice
          peer={conversation.peer}
          messages={thread.messages}
          onReport={onReport}
        />
      )}
      {conversation.peer && (
        <MeetingSheet
          isVisible={meetingSheet.isVisible}
          conversation={conversation}
          replacedSuggestion={meetingSheet.value}
          onSubmit={handleSuggest}
          onClose={meetingSheet.close}
        />
      )}
      {messageMenu.value && (
        <MessageMenu
          isVisible={messageMenu.isVisible}
          message={messageMenu.value}
          onOpenPhoto={photoViewer.open}
          onReport={onReport}
          onClose={messageMenu.close}
        />
      )}
      <PhotoViewer
        photos={[photoViewer.value]}
        index={photoViewer.isVisible ? 0 : null}
        onClose={photoViewer.close}
      />
    </>
  );
};

const styles = StyleSheet.create({
  placeholder: { flexGrow: 1 },
});

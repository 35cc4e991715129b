import {
  KIND_MESSAGE,
  STATE_FAILED,
  summarizeMessage,
} from '@amikina/rules/chat';
import { truncateText } from '@amikina/rules/text';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { CountBadge, Text, Touchable } from '../../../components/common';
import { palette, spacing } from '../../../constants/theme';
import { useSession } from '../../../store/sessionContext';
import { formatListTime } from '../../../utils/dates';
import { useDraft } from '../store/drafts';
import { useOutboxEntries } from '../store/sessionOutbox';
import { ConversationAvatar } from './ConversationAvatar';

const MAX_PREVIEW_LENGTH = 100;

const summarizeUnsent = content =>
  summarizeMessage({ ...content, photo: content.localPhoto });

const getSenderPrefix = ({ peer, lastMessage }, ownId) => {
  if (lastMessage.kind !== KIND_MESSAGE || lastMessage.isRemoved) {
    return '';
  }
  if (lastMessage.senderId === ownId) {
    return 'You: ';
  }
  return peer ? '' : `${lastMessage.senderName}: `;
};

/** Returns `{ prefix, prefixColor?, text }`: what needs her attention comes first. */
const buildPreview = ({ conversation, entries, draft, ownId }) => {
  const failedEntry = entries.find(entry => entry.state === STATE_FAILED);
  const draftText = summarizeUnsent(draft).trim();
  if (failedEntry) {
    const text = summarizeUnsent(failedEntry);
    return { prefix: 'Not sent: ', prefixColor: 'danger', text };
  }
  if (entries.length > 0) {
    return { prefix: 'Sending: ', text: summarizeUnsent(entries.at(-1)) };
  }
  if (draftText && conversation.canMessage && conversation.unreadCount === 0) {
    return { prefix: 'Draft: ', prefixColor: 'accentStrong', text: draftText };
  }
  if (!conversation.lastMessage) {
    return { prefix: '', text: 'No messages yet' };
  }
  return {
    prefix: getSenderPrefix(conversation, ownId),
    text: summarizeMessage(conversation.lastMessage),
  };
};

export const ConversationRow = memo(({ conversation }) => {
  const { id: conversationId, title, unreadCount } = conversation;
  const { accountId: ownId, services, navigate } = useSession();
  const entries = useOutboxEntries(conversationId);
  const draft = useDraft(conversationId);

  const preview = buildPreview({ conversation, entries, draft, ownId });
  const previewText = truncateText(preview.text, MAX_PREVIEW_LENGTH);
  const time = formatListTime(conversation.lastMessageAt, services.clock.now());
  const isUnread = unreadCount > 0;
  const label = [
    title,
    isUnread && `${unreadCount} unread`,
    preview.prefix + previewText,
    time,
  ];

  return (
    <Touchable
      label={label.filter(Boolean).join(', ')}
      onPress={() => navigate('Conversation', { conversationId })}
      style={styles.row}
    >
      <ConversationAvatar conversation={conversation} />
      <View style={styles.content}>
        <View style={styles.line}>
          <Text weight="bold" numberOfLines={1} style={styles.fill}>
            {title}
          </Text>
          <Text
            variant="caption"
            weight={isUnread ? 'bold' : 'regular'}
            color={isUnread ? 'accentStrong' : 'inkFaint'}
          >
            {time}
          </Text>
        </View>
        <View style={styles.line}>
          <Text
            variant="small"
            weight={isUnread ? 'semibold' : 'regular'}
            color={isUnread ? 'ink' : 'inkFaint'}
            numberOfLines={1}
            style={styles.fill}
          >
            {preview.prefixColor ? (
              <Text variant="small" weight="bold" color={preview.prefixColor}>
                {preview.prefix}
              </Text>
            ) : (
              preview.prefix
            )}
            {previewText}
          </Text>
          <CountBadge count={unreadCount} />
        </View>
      </View>
    </Touchable>
  );
});

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.lg,
    paddingHorizontal: spacing.xxl,
  },
  content: {
    flex: 1,
    justifyContent: 'center',
    gap: 2,
    minHeight: 80,
    paddingVertical: spacing.md,
    borderBottomWidth: 1,
    borderBottomColor: palette.hairline,
  },
  line: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  fill: { flex: 1 },
});

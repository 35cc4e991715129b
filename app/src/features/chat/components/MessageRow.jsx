import { KIND_MESSAGE } from '@amikina/rules/chat';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { LabelledRule, Text } from '../../../components/common';
import { palette, radii, spacing } from '../../../constants/theme';
import { useServices } from '../../../store/runtimeContext';
import { formatDay } from '../../../utils/dates';
import { MeetingCard } from '../../meetings/components/MeetingCard';
import { ROW_GROUP_HEADER, ROW_NOTICE } from '../timeline';
import { MessageBubble, RemovedBubble } from './MessageBubble';
import { MessageStatus } from './MessageStatus';

const MemberMessage = ({
  message,
  conversation,
  isOwn,
  startsGroup,
  hasStatus,
  deliveryState,
  onSuggestAnother,
  onOpenPhoto,
  onOpenMenu,
}) => (
  <View style={[styles.message, isOwn && styles.own]}>
    {message.isRemoved && <RemovedBubble message={message} />}
    {Boolean(message.text || message.photo) && (
      <MessageBubble
        message={message}
        isOwn={isOwn}
        startsGroup={startsGroup}
        onOpenPhoto={onOpenPhoto}
        onOpenMenu={onOpenMenu}
      />
    )}
    {message.meetSuggestion && (
      <MeetingCard
        message={message}
        isOwn={isOwn}
        conversation={conversation}
        onLongPress={() => onOpenMenu(message)}
        onSuggestAnother={() => onSuggestAnother(message.meetSuggestion)}
      />
    )}
    {hasStatus && (
      <MessageStatus message={message} deliveryState={deliveryState} />
    )}
  </View>
);

const GroupHeader = ({
  message,
  conversation,
  isOwn,
  startsDay,
  isFirstUnread,
}) => {
  const { clock } = useServices();
  const namesSender =
    message.kind === KIND_MESSAGE && !isOwn && !conversation.peer;
  return (
    <View style={styles.groupHeader}>
      {startsDay && (
        <LabelledRule
          label={formatDay(message.createdAt, clock.now())}
          style={styles.separator}
        />
      )}
      {isFirstUnread && (
        <Text
          variant="caption"
          weight="bold"
          color="accentStrong"
          align="center"
          style={styles.unreadMarker}
        >
          New messages
        </Text>
      )}
      {namesSender && (
        <Text
          variant="caption"
          weight="bold"
          color="inkSoft"
          numberOfLines={1}
          style={styles.sender}
        >
          {message.senderName}
        </Text>
      )}
    </View>
  );
};

const Notice = ({ message }) => (
  <Text variant="caption" color="inkSoft" align="center" style={styles.notice}>
    {message.text}
  </Text>
);

const COMPONENTS_BY_ROW_TYPE = {
  [ROW_GROUP_HEADER]: GroupHeader,
  [ROW_NOTICE]: Notice,
};

/** One row of `buildTimeline`. */
export const MessageRow = memo(({ type, ...rowProps }) => {
  const RowComponent = COMPONENTS_BY_ROW_TYPE[type] ?? MemberMessage;
  return <RowComponent {...rowProps} />;
});

const styles = StyleSheet.create({
  message: { alignItems: 'flex-start', gap: 2, paddingTop: 3 },
  own: { alignItems: 'flex-end' },
  groupHeader: { paddingTop: spacing.xs },
  sender: { paddingHorizontal: spacing.xs },
  separator: { paddingVertical: spacing.sm },
  unreadMarker: {
    marginVertical: 6,
    paddingVertical: spacing.xs,
    borderRadius: radii.badge,
    overflow: 'hidden',
    backgroundColor: palette.blush,
  },
  notice: {
    alignSelf: 'center',
    maxWidth: '90%',
    marginVertical: 3,
    paddingHorizontal: spacing.md,
    paddingVertical: 6,
    borderRadius: radii.tile,
    overflow: 'hidden',
    backgroundColor: palette.well,
  },
});

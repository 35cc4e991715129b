import { STATE_FAILED, STATE_QUEUED, STATE_SENT } from '@amikina/rules/chat';
import { StyleSheet, View } from 'react-native';
import { Button, Icon, Text } from '../../../components/common';
import { spacing } from '../../../constants/theme';
import { formatTime } from '../../../utils/dates';
import { useAnnouncement } from '../../../utils/useAnnouncement';
import { useOutbox } from '../store/sessionOutbox';
import { STATE_READ } from '../timeline';

const MARKS_BY_STATE = {
  [STATE_QUEUED]: { label: 'Sending', icon: 'time-outline', color: 'inkFaint' },
  [STATE_SENT]: { label: 'Sent', icon: 'checkmark', color: 'inkFaint' },
  [STATE_READ]: {
    label: 'Read',
    icon: 'checkmark-done',
    color: 'accentStrong',
  },
};

const FailedStatus = ({ message: { clientId, failureReason } }) => {
  const { retryEntry, removeEntry } = useOutbox();
  const explanation = `Not sent. ${failureReason}`;
  useAnnouncement(explanation);

  return (
    <View style={styles.failure}>
      <View style={styles.line}>
        <Icon name="alert-circle" size={14} color="danger" />
        <Text variant="caption" color="danger" style={styles.reason}>
          {explanation}
        </Text>
      </View>
      <View style={styles.actions}>
        <Button
          isCompact
          label="Delete"
          tone="text"
          onPress={() => removeEntry(clientId)}
        />
        <Button
          isCompact
          label="Retry"
          icon="refresh"
          tone="secondary"
          onPress={() => retryEntry(clientId)}
        />
      </View>
    </View>
  );
};

/** `deliveryState` is null for a received message. */
export const MessageStatus = ({ message, deliveryState }) => {
  if (deliveryState === STATE_FAILED) {
    return <FailedStatus message={message} />;
  }
  const mark = MARKS_BY_STATE[deliveryState];
  return (
    <View style={styles.line}>
      <Text variant="caption" color="inkFaint">
        {formatTime(message.createdAt)}
      </Text>
      {mark && (
        <>
          <Icon name={mark.icon} size={14} color={mark.color} />
          <Text variant="caption" color={mark.color}>
            {mark.label}
          </Text>
        </>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    maxWidth: '100%',
    paddingHorizontal: spacing.xs,
    paddingVertical: 2,
  },
  failure: { alignItems: 'flex-end', gap: spacing.xs, maxWidth: '90%' },
  reason: { flexShrink: 1 },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    marginBottom: spacing.sm,
  },
});

import { KIND_MESSAGE } from '@amikina/rules/chat';
import { BLOCKED } from '@amikina/rules/refusals';
import { StyleSheet, View } from 'react-native';
import { Button, Text } from '../../../components/common';
import { palette, spacing } from '../../../constants/theme';
import { toMessageReport } from './MessageMenu';

/** Stands in for the composer. The wording is the same for a block, a suspension and a deletion. */
export const ClosedChatNotice = ({ peer, messages, onReport }) => {
  const lastReceived = messages.findLast(
    message =>
      message.kind === KIND_MESSAGE &&
      message.senderId === peer?.id &&
      !message.isRemoved,
  );
  const report = lastReceived
    ? toMessageReport(lastReceived)
    : { targetType: 'user', targetId: peer?.id, member: peer };

  return (
    <View style={styles.notice}>
      <Text variant="small" color="inkSoft" style={styles.text}>
        {BLOCKED.message}
      </Text>
      {Boolean(peer?.id) && (
        <Button
          isCompact
          label="Report"
          tone="secondary"
          onPress={() => onReport(report)}
        />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.md,
    padding: spacing.lg,
    borderTopWidth: 1,
    borderTopColor: palette.hairline,
  },
  text: { flexShrink: 1 },
});

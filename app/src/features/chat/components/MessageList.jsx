import { isUnreadFor } from '@amikina/rules/chat';
import { FlashList } from '@shopify/flash-list';
import { useEffect, useRef, useState } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { Button, CountBadge, IconDisc } from '../../../components/common';
import { MIN_TOUCH_SIZE, palette, spacing } from '../../../constants/theme';
import { useSession } from '../../../store/sessionContext';
import { MessageRow } from './MessageRow';

const JUMP_BUTTON_DISTANCE = 300;

// With more unread messages than fit on screen, the chat opens at the first.
const MAX_UNREAD_ROWS_AT_BOTTOM = 9;

const SCROLL_ANCHORING = {
  startRenderingFromBottom: true,
  autoscrollToBottomThreshold: 0.2,
  animateAutoScrollToBottom: false,
};

const getRowKey = row => row.key;
const getRowType = row => row.type;

/**
 * The row index at which the list starts, or undefined for the bottom. It is
 * decided anew when catching up brings an unread marker, unless she has scrolled up.
 */
const useStartIndex = (rows, isScrolledUp) => {
  const [start, setStart] = useState({});
  const markerIndex = rows.findIndex(row => row.isFirstUnread);
  const markerKey = rows[markerIndex]?.key;
  if (markerKey !== start.markerKey) {
    const startsAtMarker =
      markerKey &&
      !isScrolledUp &&
      rows.length - markerIndex > MAX_UNREAD_ROWS_AT_BOTTOM;
    setStart({ markerKey, index: startsAtMarker ? markerIndex : start.index });
  }
  return start.index;
};

// Its height is constant, so the messages do not move when loading starts or ends.
const OlderMessagesHeader = ({ thread }) => (
  <View style={styles.header}>
    {thread.isLoadingOlder && (
      <ActivityIndicator
        aria-label="Loading older messages"
        color={palette.accent}
      />
    )}
    {thread.olderError && (
      <Button
        isCompact
        label="Load older messages"
        tone="text"
        onPress={thread.loadOlder}
      />
    )}
  </View>
);

/** Scrolls to the newest row whenever `sendCount` grows. `rowProps` go to every row. */
export const MessageList = ({ thread, rows, sendCount, ...rowProps }) => {
  const { accountId } = useSession();
  const listRef = useRef(null);
  // The newest seq when she scrolled up, or null while she is at the bottom.
  const [seqWhenScrolledUp, setSeqWhenScrolledUp] = useState(null);
  const startIndex = useStartIndex(rows, seqWhenScrolledUp !== null);

  useEffect(() => {
    if (sendCount > 0) {
      listRef.current.scrollToEnd({ animated: false });
    }
  }, [sendCount]);

  const handleScroll = ({ nativeEvent }) => {
    const { contentSize, contentOffset, layoutMeasurement } = nativeEvent;
    const distanceToEnd =
      contentSize.height - contentOffset.y - layoutMeasurement.height;
    setSeqWhenScrolledUp(seq =>
      distanceToEnd > JUMP_BUTTON_DISTANCE ? (seq ?? thread.syncedSeq) : null,
    );
  };

  const missedCount = thread.messages.filter(
    message =>
      message.seq > (seqWhenScrolledUp ?? Infinity) &&
      isUnreadFor(message, accountId),
  ).length;

  const renderRow = ({ item: { key, ...row } }) => (
    <MessageRow {...row} {...rowProps} />
  );

  return (
    <View style={styles.fill}>
      <FlashList
        key={startIndex}
        ref={listRef}
        data={rows}
        renderItem={renderRow}
        keyExtractor={getRowKey}
        getItemType={getRowType}
        initialScrollIndex={startIndex}
        maintainVisibleContentPosition={SCROLL_ANCHORING}
        onStartReached={thread.loadOlder}
        onStartReachedThreshold={1}
        onScroll={handleScroll}
        keyboardShouldPersistTaps="handled"
        ListHeaderComponent={<OlderMessagesHeader thread={thread} />}
        contentContainerStyle={styles.content}
      />
      {seqWhenScrolledUp !== null && (
        <View style={styles.jump}>
          <IconDisc
            icon="chevron-down"
            label={
              missedCount > 0
                ? `Jump to latest, ${missedCount} new`
                : 'Jump to latest'
            }
            size={MIN_TOUCH_SIZE}
            onPress={() => listRef.current.scrollToEnd({ animated: false })}
          />
          <CountBadge count={missedCount} style={styles.jumpBadge} />
        </View>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  fill: { flex: 1 },
  content: { paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
  header: { minHeight: MIN_TOUCH_SIZE, justifyContent: 'center' },
  jump: { position: 'absolute', right: spacing.lg, bottom: spacing.lg },
  jumpBadge: {
    position: 'absolute',
    top: -spacing.sm,
    right: -spacing.xs,
    pointerEvents: 'none',
  },
});

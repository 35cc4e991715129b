import { useState } from 'react';
import { FlatList, StyleSheet, useWindowDimensions, View } from 'react-native';
import { Avatar, Text, Touchable } from '../../../components/common';
import { palette, radii, spacing } from '../../../constants/theme';
import { useSession } from '../../../store/sessionContext';
import { useUpcomingMeetings } from '../store/agreedMeetings';
import { MeetingDetailSheet } from './MeetingDetailSheet';
import { MeetingSummary, useMeetingLabel } from './MeetingSummary';

const GUTTER = spacing.xxl;

const MeetingTile = ({ meeting, width }) => {
  const { navigate } = useSession();
  const [isDetailVisible, setIsDetailVisible] = useState(false);
  const { peer, conversationId } = meeting;
  return (
    <>
      <Touchable
        label={useMeetingLabel(meeting)}
        onPress={() => setIsDetailVisible(true)}
        style={[styles.tile, { width }]}
      >
        <MeetingSummary
          meeting={meeting}
          title={`With ${peer.firstName}`}
          isCompact
        />
        <Avatar photo={peer.photo} name={peer.firstName} size={44} />
      </Touchable>
      <MeetingDetailSheet
        isVisible={isDetailVisible}
        meeting={meeting}
        onOpenChat={() => navigate('Conversation', { conversationId })}
        onClose={() => setIsDetailVisible(false)}
      />
    </>
  );
};

/** Her agreed meetings as a horizontal list, or nothing. */
export const AgreedMeetings = () => {
  const { meetings, loadMore } = useUpcomingMeetings();
  const fullWidth = useWindowDimensions().width - 2 * GUTTER;
  // A narrower tile lets the next one show at the edge.
  const tileWidth = meetings.length > 1 ? fullWidth - spacing.md : fullWidth;

  if (meetings.length === 0) {
    return null;
  }
  return (
    <View style={styles.section}>
      <Text isHeading variant="subheading" style={styles.title}>
        Coming up
      </Text>
      <FlatList
        horizontal
        data={meetings}
        renderItem={({ item }) => (
          <MeetingTile meeting={item} width={tileWidth} />
        )}
        snapToInterval={tileWidth + spacing.md}
        decelerationRate="fast"
        showsHorizontalScrollIndicator={false}
        onEndReached={loadMore}
        contentContainerStyle={styles.list}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  section: { gap: spacing.md, paddingBottom: spacing.xl },
  title: { paddingHorizontal: GUTTER },
  list: { gap: spacing.md, paddingHorizontal: GUTTER },
  tile: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    padding: spacing.md,
    borderRadius: radii.card,
    backgroundColor: palette.blush,
  },
});

import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconTile, Touchable } from '../../../components/common';
import { MIN_TOUCH_SIZE, palette, spacing } from '../../../constants/theme';
import { useUpcomingMeetings } from '../store/agreedMeetings';
import {
  CALENDAR_LABEL,
  SHARE_LABEL,
  useMeetingSharing,
} from '../store/useMeetingSharing';
import { MeetingDetailSheet } from './MeetingDetailSheet';
import { MeetingSummary, useMeetingLabel } from './MeetingSummary';

const MeetingBar = ({ meeting, onSuggestAnother }) => {
  const [isDetailVisible, setIsDetailVisible] = useState(false);
  const { addToCalendar, shareDetails } = useMeetingSharing(meeting);
  return (
    <View style={styles.bar}>
      <Touchable
        label={useMeetingLabel(meeting)}
        onPress={() => setIsDetailVisible(true)}
        style={styles.summary}
      >
        <MeetingSummary meeting={meeting} isCompact />
      </Touchable>
      <IconTile
        icon="calendar-outline"
        label={CALENDAR_LABEL}
        size={MIN_TOUCH_SIZE}
        isDisabled={addToCalendar.isBusy}
        onPress={addToCalendar.run}
      />
      <IconTile
        icon="share-social-outline"
        label={SHARE_LABEL}
        size={MIN_TOUCH_SIZE}
        onPress={shareDetails.run}
      />
      <MeetingDetailSheet
        isVisible={isDetailVisible}
        meeting={meeting}
        onSuggestAnother={onSuggestAnother}
        onClose={() => setIsDetailVisible(false)}
      />
    </View>
  );
};

/** The next agreed meeting of `conversation`, or nothing. */
export const PinnedMeeting = ({ conversation, onSuggestAnother }) => {
  const meeting = useUpcomingMeetings().meetings.find(
    ({ conversationId }) => conversationId === conversation.id,
  );
  return meeting ? (
    <MeetingBar
      key={meeting.id}
      meeting={meeting}
      onSuggestAnother={onSuggestAnother}
    />
  ) : null;
};

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    backgroundColor: palette.blush,
  },
  summary: { flex: 1 },
});

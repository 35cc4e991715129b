import { StyleSheet, View } from 'react-native';
import { Text } from '../../../components/common';
import { spacing } from '../../../constants/theme';
import { useMe } from '../../../store/meStore';
import { formatRelativeStart } from '../meetingTimes';
import { useCurrentTime } from '../store/useCurrentTime';
import { DateTile } from './DateTile';

const useStartText = meeting =>
  formatRelativeStart(meeting, useMe(), useCurrentTime());

/** The accessible name of a control that opens `meeting`. */
export const useMeetingLabel = meeting =>
  `Meeting with ${meeting.peer.firstName}, ${useStartText(meeting)}, ${meeting.place}`;

/** The time and place of an agreed meeting, for a blush surface. */
export const MeetingSummary = ({ meeting, title, isCompact = false }) => (
  <View style={styles.summary}>
    <DateTile localDateTime={meeting.localDateTime} />
    <View style={styles.text}>
      {Boolean(title) && (
        <Text
          variant="small"
          weight="bold"
          color="accentStrong"
          numberOfLines={1}
        >
          {title}
        </Text>
      )}
      <Text weight="bold">{useStartText(meeting)}</Text>
      <Text
        variant="small"
        color="inkSoft"
        numberOfLines={isCompact ? 1 : undefined}
      >
        {meeting.place}
      </Text>
    </View>
  </View>
);

const styles = StyleSheet.create({
  summary: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
  },
  text: { flex: 1 },
});

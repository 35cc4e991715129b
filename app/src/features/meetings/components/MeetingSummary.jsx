import { StyleSheet, View } from 'react-native';
import { DateTile, Text } from '../../../components/common';
import { spacing } from '../../../constants/theme';
import { useMe } from '../../../store/meStore';
import {
  formatOption,
  formatRelativeStart,
  getZoneLabel,
} from '../meetingTimes';
import { useCurrentTime } from '../store/useCurrentTime';

/** The accessible name of a control that opens `meeting`. */
export const useMeetingLabel = meeting => {
  const start = formatRelativeStart(meeting, useMe(), useCurrentTime());
  return `Meeting with ${meeting.peer.firstName}, ${start}, ${meeting.place}`;
};

/** The time and place of an agreed meeting, for a blush surface. */
export const MeetingSummary = ({ meeting, title, isCompact = false }) => {
  const zoneLabel = getZoneLabel(meeting, useMe());
  const now = useCurrentTime();
  return (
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
        <Text weight="bold">{formatOption(meeting, now)}</Text>
        {zoneLabel && (
          <Text variant="caption" weight="bold">
            {zoneLabel}
          </Text>
        )}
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
};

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

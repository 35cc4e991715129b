import { EVENT_CATEGORIES, RECURRENCE_NONE } from '@amikina/rules/events';
import { StyleSheet, View } from 'react-native';
import {
  Avatar,
  Badge,
  Card,
  DateTile,
  Photo,
  Text,
  Touchable,
} from '../../../components/common';
import { palette, radii, spacing } from '../../../constants/theme';
import { useSession } from '../../../store/sessionContext';
import { formatDayAndTime } from '../../../utils/dates';
import { listEventBadges } from '../eventBadges';
import { formatAttendance, joinParts, RECURRENCE_LABELS } from '../eventText';
import { seedEventDetail } from '../store/eventQueries';

/** Opens the event. `isCompact` leaves out its photo. */
export const EventCard = ({ event, isCompact, style }) => {
  const session = useSession();
  const badges = listEventBadges(event);
  const category = EVENT_CATEGORIES[event.category];
  const attendance = formatAttendance(event);
  const location = joinParts([event.place, event.city.name], ', ');
  const schedule = joinParts([
    formatDayAndTime(event.localStart, session.services.clock.now()),
    event.recurrence !== RECURRENCE_NONE && RECURRENCE_LABELS[event.recurrence],
  ]);
  const label = [
    event.title,
    schedule,
    location,
    `hosted by ${event.host.firstName}`,
    attendance,
    ...badges.map(badge => badge.label),
  ].join(', ');

  const handlePress = () => {
    seedEventDetail(session, event);
    session.navigate('EventDetail', { eventId: event.id });
  };

  return (
    <Touchable label={label} onPress={handlePress} style={style}>
      <Card style={styles.card}>
        {event.photo && !isCompact && (
          <Photo photo={event.photo} style={styles.photo} />
        )}
        <View style={styles.summary}>
          <DateTile localDateTime={event.localStart} style={styles.dateTile} />
          <View style={styles.fill}>
            <Text variant="small" weight="bold" color="accentStrong">
              {schedule}
            </Text>
            <Text weight="bold" numberOfLines={2}>
              {event.title}
            </Text>
            <Text variant="small" color="inkSoft" numberOfLines={1}>
              {location}
            </Text>
          </View>
        </View>
        <View style={styles.footer}>
          <Avatar
            photo={event.host.photo}
            name={event.host.firstName}
            size={26}
          />
          <Text
            variant="small"
            weight="semibold"
            numberOfLines={1}
            style={styles.hostName}
          >
            {event.host.firstName}
          </Text>
          <Text variant="small" color="inkFaint" style={styles.attendance}>
            {`· ${attendance}`}
          </Text>
          {badges.map(badge => (
            <Badge key={badge.label} {...badge} />
          ))}
          {badges.length === 0 && <Badge tone="neutral" {...category} />}
        </View>
      </Card>
    </Touchable>
  );
};

const styles = StyleSheet.create({
  card: { gap: spacing.md, padding: spacing.md },
  photo: { aspectRatio: 2.2, borderRadius: radii.tile },
  summary: { flexDirection: 'row', gap: spacing.md },
  dateTile: { alignSelf: 'center', backgroundColor: palette.blush },
  fill: { flex: 1 },
  footer: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.sm,
  },
  hostName: { maxWidth: '30%' },
  attendance: { flexGrow: 1, marginLeft: -spacing.xs },
});

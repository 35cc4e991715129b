import { EVENT_CATEGORIES } from '@amikina/rules/events';
import { StyleSheet, View } from 'react-native';
import { Badge, IconDisc, Text } from '../../../components/common';
import { spacing } from '../../../constants/theme';
import { useMe } from '../../../store/meStore';
import { formatTime } from '../../../utils/dates';
import { listEventBadges } from '../eventBadges';
import {
  formatAttendance,
  formatFreePlaces,
  formatLocalDay,
  formatRecurrence,
  joinParts,
} from '../eventText';
import { HostRow } from './EventPeople';

const Fact = ({ icon, title, detail }) => (
  <View accessible style={styles.fact}>
    <IconDisc icon={icon} tone="blush" size={44} />
    <View style={styles.factText}>
      <Text selectable weight="bold">
        {title}
      </Text>
      {Boolean(detail) && (
        <Text variant="small" color="inkSoft">
          {detail}
        </Text>
      )}
    </View>
  </View>
);

const PlaceFact = ({ event: { place, city } }) =>
  place ? (
    <Fact icon="location" title={place} detail={city.name} />
  ) : (
    <Fact
      icon="location"
      title={city.name}
      detail={place === null && 'The exact place opens once you’re verified.'}
    />
  );

/** The title, status, time, place, attendance and host of an event. */
export const EventOverview = ({ event }) => {
  const isAwayFromHome = useMe().city.timezone !== event.timezone;
  const time = formatTime(event.localStart);

  return (
    <View style={styles.overview}>
      <View style={styles.badges}>
        <Badge tone="neutral" {...EVENT_CATEGORIES[event.category]} />
        {listEventBadges(event).map(badge => (
          <Badge key={badge.label} {...badge} />
        ))}
      </View>
      <Text isHeading variant="heading">
        {event.title}
      </Text>
      <Fact
        icon="calendar"
        title={formatLocalDay(event.localStart, 'EEEE d MMMM yyyy')}
        detail={joinParts([
          isAwayFromHome ? `${time} local time` : time,
          formatRecurrence(event),
        ])}
      />
      <PlaceFact event={event} />
      <Fact
        icon="people"
        title={formatAttendance(event)}
        detail={formatFreePlaces(event)}
      />
      <HostRow host={event.host} />
    </View>
  );
};

const styles = StyleSheet.create({
  overview: { gap: spacing.md },
  badges: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  fact: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  factText: { flex: 1 },
});

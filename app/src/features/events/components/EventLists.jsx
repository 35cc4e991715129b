import { EVENT_CATEGORIES } from '@amikina/rules/events';
import { StyleSheet, View } from 'react-native';
import { CachedList, EmptyState, Section } from '../../../components/common';
import { spacing } from '../../../constants/theme';
import { useMe } from '../../../store/meStore';
import { useServices } from '../../../store/runtimeContext';
import { formatDay } from '../../../utils/dates';
import { joinParts } from '../eventText';
import {
  useInvitations,
  useNearbyEvents,
  useOwnEvents,
} from '../store/eventQueries';
import { EventCard } from './EventCard';
import { EventCardStack } from './EventCardStack';

const renderEvent = ({ item }) => (
  <EventCard event={item} style={styles.card} />
);

const getCardType = event => (event.photo ? 'photo' : 'plain');

/**
 * Her invitations, then the heading `title` over the other events of `list`.
 * With `isFiltered`, an invitation shows only where it matches the filter.
 */
const EventList = ({ list, icon, title, empty, isFiltered }) => {
  const invitations = useInvitations();
  const invitedIds = isFiltered ? [] : invitations.items.map(({ id }) => id);
  const events = list.items.filter(({ id }) => !invitedIds.includes(id));
  const hasOnlyInvitations = events.length === 0 && list.items.length > 0;
  return (
    <CachedList
      list={list}
      data={events}
      renderItem={renderEvent}
      getItemType={getCardType}
      empty={hasOnlyInvitations ? null : empty}
      ListHeaderComponent={
        <View style={styles.header}>
          {invitedIds.length > 0 && (
            <Section icon="mail" title="Invitations">
              <EventCardStack list={invitations} />
            </Section>
          )}
          {!hasOnlyInvitations && <Section icon={icon} title={title} />}
        </View>
      }
    />
  );
};

/** `createAction` holds the props of the button that creates an event. */
export const NearbyEventList = ({ city, date, category, createAction }) => {
  const { radiusKm } = useMe();
  const now = useServices().clock.now();
  const list = useNearbyEvents({ cityId: city.id, date, category });
  const title = joinParts([
    `Within ${radiusKm} km of ${city.name}`,
    date && formatDay(date, now),
    EVENT_CATEGORIES[category]?.label,
  ]);

  return (
    <EventList
      // Other filters start at the top of the list.
      key={title}
      list={list}
      icon="location"
      title={title}
      isFiltered={Boolean(date || category)}
      empty={
        <EmptyState
          icon="calendar"
          title="No events here yet — create one"
          hint={
            date || category
              ? 'Or try another day or category.'
              : 'A walk or a coffee is enough to bring women together.'
          }
          action={createAction}
        />
      }
    />
  );
};

export const OwnEventList = ({ createAction }) => (
  <EventList
    list={useOwnEvents()}
    icon="calendar"
    title="Coming up"
    empty={
      <EmptyState
        icon="calendar"
        title="Nothing planned yet"
        hint="Events that you join or host appear here."
        action={createAction}
      />
    }
  />
);

const styles = StyleSheet.create({
  header: { gap: spacing.xl, paddingTop: spacing.sm },
  card: { marginTop: spacing.md },
});

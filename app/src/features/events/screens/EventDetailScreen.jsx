import {
  EVENT_CATEGORIES,
  EVENT_STATUS_CANCELLED,
} from '@amikina/rules/events';
import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, View } from 'react-native';
import {
  Banner,
  BarHeader,
  IconDisc,
  Photo,
  ResourceView,
  ScrollScreen,
  Section,
  Text,
} from '../../../components/common';
import { palette, radii, spacing } from '../../../constants/theme';
import { EventActions } from '../components/EventActions';
import { EventMenu } from '../components/EventMenu';
import { EventOverview } from '../components/EventOverview';
import { Participants } from '../components/EventPeople';
import { useWatchedEvent } from '../store/useWatchedEvent';

const Cover = ({ event }) =>
  event.photo ? (
    <Photo photo={event.photo} size="full" style={styles.photo} />
  ) : (
    <LinearGradient
      colors={[palette.blushEdge, palette.lilac]}
      start={[0, 0]}
      end={[1, 1]}
      style={styles.plainCover}
    >
      <IconDisc icon={EVENT_CATEGORIES[event.category].icon} size={64} />
    </LinearGradient>
  );

const EventBody = ({ event }) => (
  <>
    <Cover event={event} />
    <View style={styles.panel}>
      {event.status === EVENT_STATUS_CANCELLED && (
        <Banner
          icon="close-circle"
          tone="danger"
          text="This event is no longer taking place."
        />
      )}
      <EventOverview event={event} />
      {Boolean(event.description) && (
        <Section icon="information-circle" title="About">
          <Text selectable color="inkSoft">
            {event.description}
          </Text>
        </Section>
      )}
      <Participants event={event} />
    </View>
  </>
);

export const EventDetailScreen = ({ route }) => {
  const resource = useWatchedEvent(route.params.eventId);
  const event = resource.data;

  return (
    <ScrollScreen
      gutter={0}
      gap={0}
      contentStyle={styles.content}
      header={
        <BarHeader title="Event" right={event && <EventMenu event={event} />} />
      }
      footer={event && <EventActions event={event} />}
    >
      <ResourceView resource={resource}>
        {data => <EventBody event={data} />}
      </ResourceView>
    </ScrollScreen>
  );
};

const styles = StyleSheet.create({
  content: { paddingTop: 0 },
  photo: { aspectRatio: 1.7 },
  plainCover: {
    alignItems: 'center',
    paddingTop: spacing.xxl,
    paddingBottom: spacing.xxl + radii.sheet,
  },
  panel: {
    gap: spacing.xxl,
    marginTop: -radii.sheet,
    paddingHorizontal: spacing.xxl,
    paddingTop: spacing.xxl,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: palette.page,
  },
});

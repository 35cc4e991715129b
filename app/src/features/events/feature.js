import { EventDetailScreen } from './screens/EventDetailScreen';
import { EventFormScreen } from './screens/EventFormScreen';
import { EventsScreen } from './screens/EventsScreen';
import { InviteFriendsScreen } from './screens/InviteFriendsScreen';
import { startEventSync, useInvitationCount } from './store/eventQueries';

export const eventsFeature = {
  tab: {
    name: 'Events',
    component: EventsScreen,
    useBadgeCount: useInvitationCount,
  },
  screens: [
    { name: 'EventDetail', component: EventDetailScreen },
    { name: 'EventForm', component: EventFormScreen },
    { name: 'InviteFriends', component: InviteFriendsScreen },
  ],
  start: startEventSync,
};

import { DailyCapSheet } from './components/DailyCapSheet';
import { CheersScreen } from './screens/CheersScreen';
import { NewFriendScreen } from './screens/NewFriendScreen';
import { useReceivedCheers } from './store/cheerLists';
import { startCheerSync } from './store/cheerSync';

const useBadgeCount = () => useReceivedCheers().extra.count ?? 0;

export const cheersFeature = {
  tab: { name: 'Cheers', component: CheersScreen, useBadgeCount },
  screens: [
    {
      name: 'NewFriend',
      component: NewFriendScreen,
      options: { animation: 'fade' },
    },
  ],
  Overlay: DailyCapSheet,
  start: startCheerSync,
};

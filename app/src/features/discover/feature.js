import { DeckScreen } from './screens/DeckScreen';
import { MemberDetailScreen } from './screens/MemberDetailScreen';
import { startDeckSync } from './store/deckSync';

export const discoverFeature = {
  tab: { name: 'Discover', component: DeckScreen },
  screens: [{ name: 'MemberDetail', component: MemberDetailScreen }],
  start: startDeckSync,
};

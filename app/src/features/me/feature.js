import { MeScreen } from './screens/MeScreen';

export const meFeature = { tab: { name: 'Me', component: MeScreen } };

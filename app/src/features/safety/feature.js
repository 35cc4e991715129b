import { BlockedMembersScreen } from './screens/BlockedMembersScreen';
import { MyReportsScreen } from './screens/MyReportsScreen';

export const safetyFeature = {
  screens: [
    { name: 'BlockedMembers', component: BlockedMembersScreen },
    { name: 'MyReports', component: MyReportsScreen },
  ],
};

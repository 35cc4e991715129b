import { AboutScreen } from './screens/AboutScreen';
import { CommunityRulesScreen } from './screens/CommunityRulesScreen';
import { ContactSupportScreen } from './screens/ContactSupportScreen';
import { DeleteAccountScreen } from './screens/DeleteAccountScreen';
import { EditMeScreen } from './screens/EditMeScreen';
import { MeScreen } from './screens/MeScreen';

export const meFeature = {
  tab: { name: 'Me', component: MeScreen },
  screens: [
    { name: 'EditMe', component: EditMeScreen },
    { name: 'CommunityRules', component: CommunityRulesScreen },
    { name: 'ContactSupport', component: ContactSupportScreen },
    { name: 'About', component: AboutScreen },
    { name: 'DeleteAccount', component: DeleteAccountScreen },
  ],
};

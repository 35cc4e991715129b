import { Banner, BarHeader, ScrollScreen } from '../../../components/common';
import { HouseRules } from '../../sign-in/components/HouseRules';

export const CommunityRulesScreen = () => (
  <ScrollScreen header={<BarHeader title="Community rules" />}>
    <HouseRules />
    <Banner
      tone="blush"
      icon="flag"
      text="If someone breaks a rule, please report her. She won’t find out who did."
    />
  </ScrollScreen>
);

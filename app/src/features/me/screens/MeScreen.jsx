import { useState } from 'react';
import {
  GroupedCard,
  ScrollScreen,
  SettingRow,
  TabHeader,
  Text,
  VerificationBanner,
} from '../../../components/common';
import { spacing } from '../../../constants/theme';
import { useMe } from '../../../store/meStore';
import { useServices } from '../../../store/runtimeContext';
import { SearchAreaSheet } from '../../discover/components/SearchAreaSheet';
import { PremiumCard } from '../../shop/components/PremiumCard';
import { useShopEntry } from '../../shop/useShopEntry';
import {
  CrashReportsRow,
  DeleteAccountRow,
  DownloadDataRow,
} from '../components/DataRows';
import { OwnProfileCard } from '../components/OwnProfileCard';
import { SignOutButton } from '../components/SignOutButton';

export const MeScreen = ({ navigation }) => {
  const me = useMe();
  const { crashReporter } = useServices();
  const { openShop } = useShopEntry();
  const [isSearchAreaVisible, setIsSearchAreaVisible] = useState(false);
  const linkTo = screen => () => navigation.navigate(screen);

  return (
    <ScrollScreen
      tone="well"
      gutter={spacing.lg}
      header={<TabHeader title="Me" />}
      contentStyle={{ paddingTop: spacing.xs }}
    >
      <VerificationBanner />
      <OwnProfileCard onEdit={linkTo('EditMe')} />
      <PremiumCard />
      <GroupedCard title="Settings">
        <SettingRow
          icon="airplane"
          label="Travel city"
          value={me.travelCity?.name ?? 'Not set'}
          onPress={() => setIsSearchAreaVisible(true)}
        />
        <SettingRow
          icon="notifications"
          label="Notifications"
          onPress={linkTo('NotificationSettings')}
        />
        <SettingRow icon="bag-handle" label="Shop" onPress={openShop} />
      </GroupedCard>
      <GroupedCard title="Safety and help">
        <SettingRow
          icon="ban"
          label="Blocked members"
          onPress={linkTo('BlockedMembers')}
        />
        <SettingRow
          icon="flag"
          label="My reports"
          onPress={linkTo('MyReports')}
        />
        <SettingRow
          icon="people"
          label="Community rules"
          onPress={linkTo('CommunityRules')}
        />
        <SettingRow
          icon="mail"
          label="Contact support"
          onPress={linkTo('ContactSupport')}
        />
        <SettingRow
          icon="information-circle"
          label="About, privacy and terms"
          onPress={linkTo('About')}
        />
      </GroupedCard>
      <GroupedCard title="Your data">
        {crashReporter.isAvailable !== false && <CrashReportsRow />}
        <DownloadDataRow />
        <DeleteAccountRow />
      </GroupedCard>
      <SignOutButton />
      <Text
        variant="caption"
        color="inkFaint"
        align="center"
      >{`Signed in as ${me.email ?? me.phone}`}</Text>
      <SearchAreaSheet
        isVisible={isSearchAreaVisible}
        onClose={() => setIsSearchAreaVisible(false)}
      />
    </ScrollScreen>
  );
};

import { StyleSheet, View } from 'react-native';
import { Logo } from '../../../assets/Logo';
import {
  BarHeader,
  GroupedCard,
  ScrollScreen,
  SettingRow,
  Text,
} from '../../../components/common';
import { palette, spacing } from '../../../constants/theme';
import { useServices } from '../../../store/runtimeContext';
import { useAction } from '../../../utils/useAction';
import { useLegalPages } from '../../sign-in/components/LegalLinks';

const CREDIT_PAGES = [
  {
    label: 'City data from GeoNames',
    hint: 'Adapted under the CC BY 4.0 licence',
    icon: 'earth',
    url: 'https://www.geonames.org',
  },
];

const LinkGroup = ({ title, pages }) => {
  const openUrl = useAction(useServices().system.openUrl);
  return (
    <GroupedCard title={title}>
      {pages.map(({ url, ...rowProps }) => (
        <SettingRow
          key={rowProps.label}
          role="link"
          trailingIcon="open-outline"
          onPress={() => openUrl.run(url)}
          {...rowProps}
        />
      ))}
    </GroupedCard>
  );
};

export const AboutScreen = () => {
  const legalPages = useLegalPages();
  return (
    <ScrollScreen
      tone="well"
      gutter={spacing.lg}
      header={<BarHeader title="About" />}
    >
      <View style={styles.brand}>
        <Logo size={72} color={palette.accent} />
        <Text variant="heading">Amikina</Text>
        <Text color="inkSoft" align="center">
          Friendship between women. No subscription, and we never ask for your
          phone’s location.
        </Text>
      </View>
      {legalPages.length > 0 && <LinkGroup title="Legal" pages={legalPages} />}
      <LinkGroup title="Credits" pages={CREDIT_PAGES} />
    </ScrollScreen>
  );
};

const styles = StyleSheet.create({
  brand: { alignItems: 'center', gap: spacing.sm, padding: spacing.lg },
});

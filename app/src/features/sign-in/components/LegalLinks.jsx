import { StyleSheet, View } from 'react-native';
import { Text, Touchable } from '../../../components/common';
import { spacing } from '../../../constants/theme';
import { useMeta } from '../../../store/metaStore';
import { useServices } from '../../../store/runtimeContext';
import { useAction } from '../../../utils/useAction';

/** The operator's legal pages, as `[{ label, icon, url }]`. */
export const useLegalPages = () => {
  const meta = useMeta();
  return [
    {
      label: 'Privacy policy',
      icon: 'lock-closed',
      url: meta?.privacyPolicyUrl,
    },
    { label: 'Terms of use', icon: 'document-text', url: meta?.termsUrl },
  ].filter(page => page.url);
};

export const ExternalLink = ({ label, url }) => {
  const openUrl = useAction(useServices().system.openUrl);
  return (
    <Touchable
      role="link"
      label={label}
      onPress={() => openUrl.run(url)}
      style={styles.link}
    >
      <Text
        variant="small"
        weight="semibold"
        color="accentStrong"
        align="center"
      >
        {label}
      </Text>
    </Touchable>
  );
};

export const LegalLinks = () => (
  <View style={styles.links}>
    {useLegalPages().map(({ label, url }) => (
      <ExternalLink key={label} label={label} url={url} />
    ))}
  </View>
);

const styles = StyleSheet.create({
  links: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: spacing.xxl,
  },
  link: { justifyContent: 'center' },
});

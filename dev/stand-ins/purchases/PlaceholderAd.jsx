import { StyleSheet, View } from 'react-native';
import { Badge, Text } from '../../../app/src/components/common';
import { palette, radii, spacing } from '../../../app/src/constants/theme';

export const PlaceholderAd = () => (
  <View style={styles.ad}>
    <Badge label="Ad" tone="notice" style={styles.badge} />
    <Text variant="small" color="inkSoft" numberOfLines={1} style={styles.text}>
      Sample banner
    </Text>
  </View>
);

const styles = StyleSheet.create({
  ad: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    borderRadius: radii.tile,
    backgroundColor: palette.well,
  },
  badge: { alignSelf: 'center' },
  text: { flex: 1 },
});

import { LinearGradient } from 'expo-linear-gradient';
import { ScrollView, StyleSheet } from 'react-native';
import { palette, spacing } from '../../../constants/theme';

const WASH_COLORS = [palette.blush, palette.page, palette.lilac, palette.page];
const WASH_LOCATIONS = [0, 0.45, 0.85, 1];

export const ShopPage = ({ children }) => (
  <LinearGradient
    colors={WASH_COLORS}
    locations={WASH_LOCATIONS}
    style={styles.page}
  >
    <ScrollView tabIndex={0} contentContainerStyle={styles.content}>
      {children}
    </ScrollView>
  </LinearGradient>
);

const styles = StyleSheet.create({
  page: { flex: 1 },
  content: {
    flexGrow: 1,
    gap: spacing.lg,
    paddingHorizontal: spacing.xxl,
    paddingTop: spacing.xl,
    paddingBottom: spacing.lg,
  },
});

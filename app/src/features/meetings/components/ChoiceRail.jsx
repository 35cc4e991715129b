import { ScrollView, StyleSheet } from 'react-native';
import { spacing } from '../../../constants/theme';

/** A horizontal row of choices that scrolls past the sheet's gutters. */
export const ChoiceRail = ({ children }) => (
  <ScrollView
    horizontal
    keyboardShouldPersistTaps="handled"
    showsHorizontalScrollIndicator={false}
    style={styles.rail}
    contentContainerStyle={styles.content}
  >
    {children}
  </ScrollView>
);

const styles = StyleSheet.create({
  rail: { flexGrow: 0, marginHorizontal: -spacing.xxl },
  content: { gap: spacing.sm, paddingHorizontal: spacing.xxl },
});

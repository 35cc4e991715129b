import { StyleSheet, View } from 'react-native';
import { palette, spacing } from '../../constants/theme';
import { Text } from './Text';

export const LabelledRule = ({ label, color = 'inkFaint', style }) => (
  <View style={[styles.rule, style]}>
    <View style={styles.line} />
    <Text variant="caption" color={color} align="center" style={styles.label}>
      {label}
    </Text>
    <View style={styles.line} />
  </View>
);

const styles = StyleSheet.create({
  rule: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  line: { flex: 1, height: 1, backgroundColor: palette.outline },
  label: { flexShrink: 1 },
});

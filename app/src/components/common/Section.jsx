import { StyleSheet, View } from 'react-native';
import { spacing } from '../../constants/theme';
import { Icon } from './Icon';
import { Text } from './Text';

export const Section = ({ icon, title, style, children }) => (
  <View style={[styles.section, style]}>
    <View style={styles.heading}>
      <Icon name={icon} size={18} />
      <Text isHeading weight="bold" style={styles.title}>
        {title}
      </Text>
    </View>
    {children}
  </View>
);

const styles = StyleSheet.create({
  section: { gap: spacing.md },
  heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  title: { flex: 1 },
});

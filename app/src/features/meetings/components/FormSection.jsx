import { StyleSheet, View } from 'react-native';
import { Text } from '../../../components/common';
import { spacing } from '../../../constants/theme';

export const FormSection = ({ title, hint, children }) => (
  <View style={styles.section}>
    <View>
      <Text isHeading weight="bold">
        {title}
      </Text>
      <Text variant="small" color="inkSoft">
        {hint}
      </Text>
    </View>
    {children}
  </View>
);

const styles = StyleSheet.create({
  section: { gap: spacing.sm },
});

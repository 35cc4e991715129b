import { StyleSheet, View } from 'react-native';
import { Text } from '../../../components/common';

/** One line in which a long name is truncated and the age stays visible. */
export const NameAndAge = ({ member, ...textProps }) => (
  <View style={styles.line}>
    <Text numberOfLines={1} style={styles.name} {...textProps}>
      {member.firstName}
    </Text>
    <Text style={styles.age} {...textProps}>{`, ${member.age}`}</Text>
  </View>
);

const styles = StyleSheet.create({
  line: { flexDirection: 'row' },
  name: { flexShrink: 1 },
  age: { flexShrink: 0 },
});

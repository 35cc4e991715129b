import { StyleSheet, View } from 'react-native';
import { Icon, Text } from '../../../components/common';
import { spacing } from '../../../constants/theme';

export const MeetingNote = ({ icon, iconColor = 'inkFaint', text }) => (
  <View style={styles.note}>
    <Icon name={icon} size={16} color={iconColor} />
    <Text variant="caption" color="inkSoft" style={styles.text}>
      {text}
    </Text>
  </View>
);

export const SafetyNote = () => (
  <MeetingNote
    icon="shield-checkmark"
    iconColor="good"
    text="First time? Meet in public and tell a friend."
  />
);

const styles = StyleSheet.create({
  note: { flexDirection: 'row', gap: spacing.sm },
  text: { flex: 1 },
});

import { StyleSheet, View } from 'react-native';
import { IconDisc, Text } from '../../../components/common';
import { palette, spacing } from '../../../constants/theme';

export const CardHeader = ({ icon, title, detail, isMuted = false }) => (
  <View style={styles.header}>
    <IconDisc
      icon={icon}
      tone="blush"
      color={isMuted ? 'inkFaint' : 'accent'}
      size={36}
      style={isMuted && styles.mutedDisc}
    />
    <View style={styles.text}>
      <Text
        variant="small"
        weight="bold"
        color={isMuted ? 'inkSoft' : 'accentStrong'}
      >
        {title}
      </Text>
      <Text
        variant={isMuted ? 'small' : 'body'}
        weight={isMuted ? 'regular' : 'bold'}
        color={isMuted ? 'inkFaint' : 'ink'}
      >
        {detail}
      </Text>
    </View>
  </View>
);

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  mutedDisc: { backgroundColor: palette.bubble },
  text: { flex: 1 },
});

import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, View } from 'react-native';
import { Avatar, Text } from '../../../components/common';
import { gradients, palette, spacing } from '../../../constants/theme';
import { useMe } from '../../../store/meStore';

const PORTRAIT_DIAMETER = 36;

export const AgreementHeader = ({ peer }) => {
  const me = useMe();
  return (
    <LinearGradient
      colors={gradients.brand}
      start={[0, 0]}
      end={[1, 0]}
      style={styles.header}
    >
      <Text variant="subheading" color="onAccent" style={styles.title}>
        It’s a plan!
      </Text>
      <View style={styles.avatars}>
        <Avatar
          photo={me.photos[0]}
          name={me.firstName}
          size={PORTRAIT_DIAMETER}
          style={styles.avatar}
        />
        <Avatar
          photo={peer.photo}
          name={peer.firstName}
          size={PORTRAIT_DIAMETER}
          style={[styles.avatar, styles.overlapping]}
        />
      </View>
    </LinearGradient>
  );
};

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
  },
  title: { flex: 1 },
  avatars: { flexDirection: 'row' },
  avatar: { borderWidth: 2, borderColor: palette.page },
  overlapping: { marginLeft: -spacing.sm },
});

import { useNavigation } from '@react-navigation/native';
import { LinearGradient } from 'expo-linear-gradient';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import {
  Badge,
  Icon,
  Photo,
  Text,
  Touchable,
} from '../../../components/common';
import {
  gradients,
  palette,
  radii,
  shadows,
  spacing,
} from '../../../constants/theme';
import { useServices } from '../../../store/runtimeContext';
import { formatDay, toCalendarDate } from '../../../utils/dates';
import { BlurredPortrait } from './BlurredPortrait';

// `day` is a UTC date, which can be ahead of the phone's date.
const formatCheerDay = ({ createdAt, day }, now) =>
  formatDay(createdAt ?? (day > toCalendarDate(now) ? now : day), now);

const TileCaption = ({ dayText, title, subtitle }) => (
  <>
    <Badge label={dayText} tone="scrim" style={styles.day} />
    <LinearGradient colors={gradients.photoFade} style={styles.caption}>
      <Text weight="bold" color="onAccent" numberOfLines={2}>
        {title}
      </Text>
      <Text variant="caption" color="onAccent" numberOfLines={2}>
        {subtitle}
      </Text>
    </LinearGradient>
  </>
);

/** One half, or the whole, of a tile's foot. */
export const TileAction = ({
  icon,
  color = 'accent',
  text,
  isBusy,
  ...touchableProps
}) => (
  <Touchable aria-busy={isBusy} style={styles.action} {...touchableProps}>
    {isBusy ? (
      <ActivityIndicator aria-hidden color={palette[color]} />
    ) : (
      <Icon name={icon} size={text ? 18 : 26} color={color} />
    )}
    {Boolean(text) && (
      <Text
        variant="small"
        weight="bold"
        color="accentStrong"
        style={styles.footText}
      >
        {text}
      </Text>
    )}
  </Touchable>
);

export const TileStatus = ({ icon, text }) => (
  <View style={styles.action}>
    <Icon name={icon} size={18} color="inkFaint" />
    <Text
      variant="small"
      weight="semibold"
      color="inkFaint"
      style={styles.footText}
    >
      {text}
    </Text>
  </View>
);

/** A cheer in the grid. `children` form its foot. */
export const CheerTile = ({ cheer, children }) => {
  const navigation = useNavigation();
  const { member } = cheer;
  const dayText = formatCheerDay(cheer, useServices().clock.now());

  return (
    <View style={styles.tile}>
      {member ? (
        <Touchable
          label={`${member.firstName}, ${member.age}, ${member.city.name}, ${dayText}`}
          onPress={() =>
            navigation.navigate('MemberDetail', { memberId: member.id })
          }
          style={styles.picture}
        >
          <Photo photo={member.photo} style={StyleSheet.absoluteFill} />
          <TileCaption
            dayText={dayText}
            title={member.firstName}
            subtitle={`${member.age} · ${member.city.name}`}
          />
        </Touchable>
      ) : (
        <View accessible style={styles.picture}>
          <BlurredPortrait cheer={cheer} />
          <TileCaption
            dayText={dayText}
            title="Someone new"
            subtitle="Cheer back to meet her"
          />
        </View>
      )}
      <View style={styles.foot}>{children}</View>
    </View>
  );
};

const styles = StyleSheet.create({
  tile: {
    flex: 1,
    margin: spacing.sm,
    borderRadius: radii.photo,
    overflow: 'hidden',
    backgroundColor: palette.page,
    ...shadows.floating,
  },
  picture: { flexGrow: 1, minHeight: 200, justifyContent: 'space-between' },
  day: { margin: spacing.md, borderRadius: radii.full },
  caption: { padding: spacing.md, paddingTop: 56 },
  foot: { flexDirection: 'row', gap: 1, backgroundColor: palette.hairline },
  action: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    minHeight: 52,
    paddingHorizontal: spacing.sm,
    backgroundColor: palette.page,
  },
  footText: { flexShrink: 1 },
});

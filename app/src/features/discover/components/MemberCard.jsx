import { LinearGradient } from 'expo-linear-gradient';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Badge, Photo, Text } from '../../../components/common';
import { palette, radii, spacing } from '../../../constants/theme';
import { formatDistance, listInterests } from '../memberText';
import { NameAndAge } from './NameAndAge';

// A face is usually in the upper part of a portrait.
const FACE_POSITION = { top: '35%', left: '50%' };
const FADE_COLORS = [palette.transparent, palette.scrimStrong];
const FOOT_COLORS = [palette.scrimStrong, palette.scrimDeep];

const InterestBadges = ({ member, maxCount }) => {
  const interests = listInterests(member);
  const hiddenCount = interests.length - maxCount;
  return interests.length === 0 ? null : (
    <View style={styles.badges}>
      {interests.slice(0, maxCount).map(({ key, label, icon, isShared }) => (
        <Badge
          key={key}
          label={label}
          icon={icon}
          tone="accent"
          style={!isShared && styles.unsharedBadge}
        />
      ))}
      {hiddenCount > 0 && (
        <Badge
          label={`+${hiddenCount}`}
          tone="accent"
          style={styles.unsharedBadge}
        />
      )}
    </View>
  );
};

export const MemberCard = memo(({ member, isCompact }) => {
  const sharedCount = member.sharedInterests.length;
  return (
    <View style={styles.card}>
      <Photo
        photo={member.photos[0]}
        contentPosition={FACE_POSITION}
        style={StyleSheet.absoluteFill}
      />
      <View
        style={[styles.badges, styles.head, isCompact && styles.compactHead]}
      >
        <Badge
          label={formatDistance(member.distanceKm)}
          icon="location"
          tone="scrim"
        />
        {member.isMum && <Badge label="Mum" icon="people" tone="scrim" />}
        {sharedCount > 0 && !isCompact && (
          <Badge
            label={`${sharedCount} in common`}
            icon="sparkles"
            style={styles.sharedCount}
          />
        )}
      </View>
      <View>
        <LinearGradient
          colors={FADE_COLORS}
          style={isCompact ? styles.compactFade : styles.fade}
        />
        <LinearGradient
          colors={FOOT_COLORS}
          style={[styles.foot, isCompact && styles.compactFoot]}
        >
          <View>
            <NameAndAge
              member={member}
              variant={isCompact ? 'subheading' : 'title'}
              color="onAccent"
            />
            <Text
              variant="small"
              weight="semibold"
              color="onAccent"
              numberOfLines={1}
            >
              {member.city.name}
            </Text>
          </View>
          <InterestBadges member={member} maxCount={isCompact ? 2 : 3} />
          {Boolean(member.bio) && (
            <Text
              variant="small"
              color="onAccent"
              numberOfLines={isCompact ? 1 : 2}
            >
              {member.bio}
            </Text>
          )}
        </LinearGradient>
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  card: {
    flex: 1,
    justifyContent: 'space-between',
    borderRadius: radii.card,
    overflow: 'hidden',
    backgroundColor: palette.well,
  },
  head: { padding: spacing.lg },
  sharedCount: { marginLeft: 'auto' },
  fade: { height: 56 },
  compactFade: { height: spacing.lg },
  foot: { gap: spacing.sm, padding: spacing.xl, paddingTop: 0 },
  compactHead: { padding: spacing.sm },
  compactFoot: {
    gap: spacing.xs,
    padding: spacing.md,
    paddingBottom: spacing.sm,
  },
  badges: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  unsharedBadge: { backgroundColor: palette.frost },
});

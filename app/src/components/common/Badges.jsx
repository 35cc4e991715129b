import { StyleSheet, View } from 'react-native';
import { palette, radii, spacing } from '../../constants/theme';
import { Icon } from './Icon';
import { Text } from './Text';
import { TONE_COLORS } from './toneColors';

const MAX_SHOWN_COUNT = 99;

export const Badge = ({ label, icon, tone = 'blush', style }) => {
  const { background, content } = TONE_COLORS[tone];
  return (
    <View
      style={[styles.badge, { backgroundColor: palette[background] }, style]}
    >
      {icon && <Icon name={icon} size={13} color={content} />}
      <Text
        variant="caption"
        weight="bold"
        color={content}
        style={styles.label}
      >
        {label}
      </Text>
    </View>
  );
};

export const CountBadge = ({ count, style }) =>
  count > 0 ? (
    <View style={[styles.count, style]}>
      <Text
        variant="caption"
        weight="bold"
        color="onAccent"
        maxFontSizeMultiplier={1.3}
      >
        {count > MAX_SHOWN_COUNT ? `${MAX_SHOWN_COUNT}+` : count}
      </Text>
    </View>
  ) : null;

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'flex-start',
    gap: spacing.xs,
    maxWidth: '100%',
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radii.badge,
  },
  label: { flexShrink: 1 },
  count: {
    minWidth: 22,
    minHeight: 22,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 5,
    borderRadius: radii.full,
    backgroundColor: palette.accentStrong,
  },
});

import { StyleSheet, View } from 'react-native';
import { palette, radii, spacing } from '../../constants/theme';
import { useIsVerified } from '../../store/meStore';
import { useIsOffline } from '../../store/runtimeContext';
import { Icon } from './Icon';
import { Text } from './Text';
import { TONE_COLORS } from './toneColors';
import { Touchable } from './Touchable';

const VERIFICATION_TEXT =
  'We’re checking your profile. You can cheer and chat once you’re verified.';

export const Banner = ({ icon, text, tone = 'notice', action, style }) => {
  const { background, content } = TONE_COLORS[tone];
  return (
    <View
      style={[styles.banner, { backgroundColor: palette[background] }, style]}
    >
      {icon && <Icon name={icon} size={18} color={content} />}
      <Text
        variant="small"
        weight="semibold"
        color={content}
        style={styles.text}
      >
        {text}
      </Text>
      {action && (
        <Touchable
          label={action.label}
          onPress={() => action.onPress()}
          style={styles.action}
        >
          <Text
            variant="small"
            weight="bold"
            color={content}
            style={styles.actionLabel}
          >
            {action.label}
          </Text>
        </Touchable>
      )}
    </View>
  );
};

export const VerificationBanner = ({ text = VERIFICATION_TEXT, style }) =>
  useIsVerified() ? null : (
    <Banner icon="time-outline" text={text} style={style} />
  );

export const OfflineBanner = () =>
  useIsOffline() ? (
    <View style={styles.offline}>
      <Icon name="cloud-offline-outline" size={16} color="notice" />
      <Text variant="small" weight="bold" color="notice">
        Offline
      </Text>
    </View>
  ) : null;

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    borderRadius: radii.tile,
  },
  text: { flex: 1, paddingVertical: spacing.sm },
  action: { justifyContent: 'center', alignItems: 'flex-end', maxWidth: '40%' },
  actionLabel: { textDecorationLine: 'underline' },
  offline: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    padding: spacing.xs,
    backgroundColor: palette.noticeSoft,
  },
});

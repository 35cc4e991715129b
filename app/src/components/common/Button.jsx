import { LinearGradient } from 'expo-linear-gradient';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import {
  gradients,
  MIN_TOUCH_SIZE,
  palette,
  radii,
  spacing,
} from '../../constants/theme';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const CONTENT_COLORS = {
  primary: 'onAccent',
  secondary: 'accentStrong',
  outline: 'accentStrong',
  headline: 'onAccent',
  danger: 'onAccent',
  text: 'accentStrong',
};

export const Button = ({
  label,
  accessibilityLabel = label,
  tone = 'primary',
  icon,
  isBusy = false,
  isCompact = tone === 'text',
  onPress,
  style,
  ...touchableProps
}) => {
  const color = CONTENT_COLORS[tone];
  return (
    <Touchable
      label={accessibilityLabel}
      aria-busy={isBusy}
      onPress={isBusy ? undefined : () => onPress()}
      style={[
        styles.button,
        isCompact && styles.compact,
        toneStyles[tone],
        style,
      ]}
      {...touchableProps}
    >
      {tone === 'headline' && (
        <LinearGradient
          colors={gradients.brand}
          start={[0, 0]}
          end={[1, 0]}
          style={StyleSheet.absoluteFill}
        />
      )}
      <View style={[styles.content, isBusy && styles.hidden]}>
        {icon && <Icon name={icon} size={isCompact ? 18 : 22} color={color} />}
        <Text
          variant={isCompact ? 'body' : 'subheading'}
          weight="bold"
          color={color}
          align="center"
          style={styles.label}
        >
          {label}
        </Text>
      </View>
      {isBusy && (
        <ActivityIndicator
          aria-hidden
          color={palette[color]}
          style={StyleSheet.absoluteFill}
        />
      )}
    </Touchable>
  );
};

const styles = StyleSheet.create({
  button: {
    minHeight: 56,
    justifyContent: 'center',
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radii.control,
    overflow: 'hidden',
  },
  compact: { minHeight: MIN_TOUCH_SIZE, borderRadius: radii.tile },
  content: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
  },
  label: { flexShrink: 1 },
  hidden: { opacity: 0 },
});

const toneStyles = StyleSheet.create({
  primary: { backgroundColor: palette.accentStrong },
  secondary: { backgroundColor: palette.blush },
  outline: {
    backgroundColor: palette.page,
    borderWidth: 1,
    borderColor: palette.outline,
  },
  headline: { backgroundColor: palette.accentStrong },
  danger: { backgroundColor: palette.danger },
  text: { paddingHorizontal: spacing.sm },
});

import { useIsFocused, useNavigation } from '@react-navigation/native';
import { LinearGradient } from 'expo-linear-gradient';
import { StatusBar, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { MIN_TOUCH_SIZE, palette, spacing } from '../../constants/theme';
import { IconTile } from './IconButtons';
import { ProgressBar } from './ProgressBar';
import { Text } from './Text';

// Keeps the light status bar legible over any photo, and over scrolled content.
const STATUS_BAR_SCRIM = [
  palette.scrim,
  palette.scrimLight,
  palette.transparent,
];

const BackTile = ({ onBack, ...tileProps }) => {
  const navigation = useNavigation();
  return (
    <IconTile
      icon="chevron-back"
      label="Back"
      onPress={onBack ?? (() => navigation.goBack())}
      {...tileProps}
    />
  );
};

export const StepHeader = ({ onBack, progress, right }) => (
  <View style={styles.step}>
    <BackTile onBack={onBack} />
    <View style={styles.middle}>
      {progress !== undefined && (
        <ProgressBar progress={progress} label="Progress" />
      )}
    </View>
    {right}
  </View>
);

export const TabHeader = ({ title, subtitle, left, right, isCentered }) => {
  const align = isCentered ? 'center' : undefined;
  return (
    <View style={styles.tab}>
      {left}
      <View style={styles.middle}>
        <Text isHeading variant="title" align={align} numberOfLines={1}>
          {title}
        </Text>
        {Boolean(subtitle) && (
          <Text
            variant="small"
            color="inkFaint"
            align={align}
            numberOfLines={2}
          >
            {subtitle}
          </Text>
        )}
      </View>
      {right}
    </View>
  );
};

/** `children` replace the centred title. */
export const BarHeader = ({ title, right, onBack, children }) => (
  <View style={styles.bar}>
    <BackTile tone="well" size={MIN_TOUCH_SIZE} onBack={onBack} />
    <View style={styles.middle}>
      {children ?? (
        <Text isHeading variant="subheading" align="center" numberOfLines={2}>
          {title}
        </Text>
      )}
    </View>
    <View style={styles.barAction}>{right}</View>
  </View>
);

/** Floats over a full-bleed photo, so it must follow the photo in the tree. */
export const PhotoHeader = ({ right, onBack }) => {
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  return (
    <>
      {isFocused && <StatusBar barStyle="light-content" />}
      <LinearGradient
        colors={STATUS_BAR_SCRIM}
        style={[styles.statusBarScrim, { height: insets.top + spacing.md }]}
      />
      <View style={[styles.photo, { top: insets.top + spacing.md }]}>
        <BackTile tone="scrim" size={MIN_TOUCH_SIZE} onBack={onBack} />
        {right}
      </View>
    </>
  );
};

const styles = StyleSheet.create({
  middle: { flex: 1 },
  step: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xl,
    paddingHorizontal: spacing.xxxl,
    paddingTop: spacing.lg,
    paddingBottom: spacing.sm,
  },
  tab: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: 72,
    paddingHorizontal: spacing.xxl,
    paddingVertical: spacing.sm,
  },
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderBottomWidth: 1,
    borderBottomColor: palette.hairline,
    backgroundColor: palette.page,
  },
  barAction: { minWidth: MIN_TOUCH_SIZE, alignItems: 'flex-end' },
  statusBarScrim: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    pointerEvents: 'none',
  },
  photo: {
    position: 'absolute',
    left: spacing.lg,
    right: spacing.lg,
    flexDirection: 'row',
    justifyContent: 'space-between',
    pointerEvents: 'box-none',
  },
});

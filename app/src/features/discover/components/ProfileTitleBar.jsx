import { StyleSheet } from 'react-native';
import Animated, { clamp, useAnimatedStyle } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Text } from '../../../components/common';
import { MIN_TOUCH_SIZE, palette, spacing } from '../../../constants/theme';

const BAR_HEIGHT = MIN_TOUCH_SIZE + 2 * spacing.md;
const FADE_DISTANCE = 60;

/** Fades in behind the header's buttons as the photo of `photoHeight` scrolls away. */
export const ProfileTitleBar = ({ title, scrollOffset, photoHeight }) => {
  const paddingTop = useSafeAreaInsets().top;
  const height = paddingTop + BAR_HEIGHT;
  const fadeStart = photoHeight - height - FADE_DISTANCE;
  const animatedStyle = useAnimatedStyle(() => ({
    opacity: clamp((scrollOffset.get() - fadeStart) / FADE_DISTANCE, 0, 1),
  }));

  return (
    <Animated.View
      aria-hidden
      style={[styles.bar, { height, paddingTop }, animatedStyle]}
    >
      <Text variant="subheading" align="center" numberOfLines={1}>
        {title}
      </Text>
    </Animated.View>
  );
};

const styles = StyleSheet.create({
  bar: {
    position: 'absolute',
    top: 0,
    width: '100%',
    justifyContent: 'center',
    paddingHorizontal: MIN_TOUCH_SIZE + spacing.xxl,
    borderBottomWidth: 1,
    borderBottomColor: palette.hairline,
    backgroundColor: palette.page,
  },
});

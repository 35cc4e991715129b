import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSpring,
} from 'react-native-reanimated';
import { IconDisc, Photo } from '../../../components/common';
import { palette, radii, shadows } from '../../../constants/theme';

const ASPECT_RATIO = 1 / 1.45;
const LEAN_DEGREES = 8;
const ENTRANCE_SPRING = { duration: 600, dampingRatio: 0.7 };

/** `side` is -1 for the lower left portrait and 1 for the upper right one. */
const Portrait = ({ photo, side, width, entrance }) => {
  const animatedStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: side * width * (2 - 1.6 * entrance.get()) },
      { translateY: -side * width * 0.16 },
      { rotate: `${side * LEAN_DEGREES * entrance.get()}deg` },
    ],
  }));
  return (
    <Animated.View style={[styles.portrait, { width }, animatedStyle]}>
      <Photo photo={photo} style={styles.photo} />
    </Animated.View>
  );
};

/** Two leaning portraits that spring in from either side. */
export const PortraitPair = ({ ownPhoto, friendPhoto }) => {
  const entrance = useSharedValue(0);
  const [width, setWidth] = useState(0);

  useEffect(() => entrance.set(withSpring(1, ENTRANCE_SPRING)), [entrance]);

  const emblemStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: width * 0.65 }, { scale: entrance.get() }],
  }));

  const handleLayout = ({ nativeEvent: { layout } }) =>
    setWidth(Math.min(layout.width * 0.48, layout.height * 0.5));

  return (
    <View aria-hidden style={styles.pair} onLayout={handleLayout}>
      <Portrait
        photo={friendPhoto}
        side={1}
        width={width}
        entrance={entrance}
      />
      <Portrait photo={ownPhoto} side={-1} width={width} entrance={entrance} />
      <Animated.View style={emblemStyle}>
        <IconDisc icon="wave" size={64} />
      </Animated.View>
    </View>
  );
};

const styles = StyleSheet.create({
  pair: {
    flexGrow: 1,
    minHeight: 200,
    maxHeight: 400,
    alignItems: 'center',
    justifyContent: 'center',
  },
  portrait: {
    position: 'absolute',
    aspectRatio: ASPECT_RATIO,
    padding: 4,
    borderRadius: radii.photo,
    backgroundColor: palette.page,
    ...shadows.floating,
  },
  photo: { flex: 1, borderRadius: radii.photo - 4 },
});

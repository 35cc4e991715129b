import { useEffect } from 'react';
import { useWindowDimensions } from 'react-native';
import { Gesture } from 'react-native-gesture-handler';
import {
  Easing,
  interpolate,
  useAnimatedStyle,
  useDerivedValue,
  useSharedValue,
  withSpring,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

const TAP_DISTANCE = 10;
const DECISION_WIDTH_FRACTION = 0.3;
const MIN_FLICK_DISTANCE = 40;
const MIN_FLICK_VELOCITY = 700;
const MAX_TILT_DEGREES = 15;
const EXIT_WIDTH_FACTOR = 1.5;
const EXIT_TIMING = { duration: 240, easing: Easing.out(Easing.quad) };
const RETURN_SPRING = { duration: 300, dampingRatio: 0.8 };

/** Returns 1 or -1 for a drag or flick to the right or left, and 0 for no decision. */
const getSwipeDirection = (translationX, velocityX, width) => {
  'worklet';
  const direction = Math.sign(translationX);
  const distance = Math.abs(translationX);
  const outwardVelocity = velocityX * direction;
  const isFlick =
    distance >= MIN_FLICK_DISTANCE && outwardVelocity >= MIN_FLICK_VELOCITY;
  // A flick back towards the centre cancels a long drag.
  const isDrag =
    distance >= width * DECISION_WIDTH_FRACTION &&
    outwardVelocity > -MIN_FLICK_VELOCITY;
  return isFlick || isDrag ? direction : 0;
};

/**
 * Moves one card on the UI thread. `dragProgress` is shared by all cards: the
 * top card writes it and the card behind grows with it. Returns the card's
 * `gesture`, its `animatedStyle`, and `lean`, which is ±1 at a decision.
 */
export const useSwipeMotion = ({
  isTop,
  entryDirection,
  exitDirection,
  allowedDirections,
  dragProgress,
  onSwipe,
  onTap,
  onExited,
}) => {
  const { width } = useWindowDimensions();
  const isBehind = !isTop && !exitDirection;
  const touchStartX = useSharedValue(0);
  const offsetX = useSharedValue(entryDirection * width);
  const offsetY = useSharedValue(0);
  const growth = useSharedValue(isBehind ? 0 : 1);
  const lean = useDerivedValue(
    () => offsetX.get() / (width * DECISION_WIDTH_FRACTION),
  );

  useEffect(() => {
    if (exitDirection) {
      offsetX.set(
        withTiming(exitDirection * width * EXIT_WIDTH_FACTOR, EXIT_TIMING),
      );
      const timer = setTimeout(onExited, EXIT_TIMING.duration);
      return () => clearTimeout(timer);
    }
    offsetX.set(withSpring(0, RETURN_SPRING));
    offsetY.set(withSpring(0, RETURN_SPRING));
    return undefined;
  }, [exitDirection, offsetX, offsetY, onExited, width]);

  useEffect(() => {
    if (isTop) {
      growth.set(Math.max(growth.get(), dragProgress.get()));
      growth.set(withTiming(1, EXIT_TIMING));
      dragProgress.set(0);
    }
  }, [isTop, growth, dragProgress]);

  const pan = Gesture.Pan()
    .enabled(isTop)
    .activeOffsetX([-TAP_DISTANCE, TAP_DISTANCE])
    // The event's translationX leaves out the distance moved before activation.
    .onBegin(({ absoluteX }) => touchStartX.set(absoluteX))
    .onUpdate(({ absoluteX, translationY }) => {
      offsetX.set(absoluteX - touchStartX.get());
      offsetY.set(translationY);
      dragProgress.set(Math.min(1, Math.abs(offsetX.get()) / (width / 2)));
    })
    .onEnd(({ absoluteX, velocityX }, isReleased) => {
      const direction = isReleased
        ? getSwipeDirection(absoluteX - touchStartX.get(), velocityX, width)
        : 0;
      if (allowedDirections.includes(direction)) {
        offsetX.set(
          withTiming(direction * width * EXIT_WIDTH_FACTOR, EXIT_TIMING),
        );
      } else {
        offsetX.set(withSpring(0, RETURN_SPRING));
        offsetY.set(withSpring(0, RETURN_SPRING));
        dragProgress.set(withTiming(0, EXIT_TIMING));
      }
      if (direction !== 0) {
        scheduleOnRN(onSwipe, direction);
      }
    });

  const tap = Gesture.Tap()
    .enabled(isTop)
    .maxDistance(TAP_DISTANCE)
    .onStart(() => scheduleOnRN(onTap));

  const animatedStyle = useAnimatedStyle(() => {
    const progress = isBehind ? dragProgress.get() : growth.get();
    return {
      opacity: interpolate(progress, [0, 1], [0.85, 1]),
      transform: [
        { translateX: offsetX.get() },
        { translateY: offsetY.get() },
        { rotate: `${(offsetX.get() / width) * MAX_TILT_DEGREES}deg` },
        { scale: interpolate(progress, [0, 1], [0.94, 1]) },
      ],
    };
  });

  return { gesture: Gesture.Exclusive(pan, tap), animatedStyle, lean };
};

import { useCallback } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, { clamp, useAnimatedStyle } from 'react-native-reanimated';
import { IconDisc } from '../../../components/common';
import { radii, shadows } from '../../../constants/theme';
import { describeMember } from '../memberText';
import { DIRECTION_CHEER, DIRECTION_SKIP } from '../store/deckStore';
import { MemberCard } from './MemberCard';
import { useSwipeMotion } from './useSwipeMotion';

const ACCESSIBILITY_ACTIONS = [{ name: 'activate' }];

const DecisionMark = ({ lean, direction, ...discProps }) => {
  const animatedStyle = useAnimatedStyle(() => {
    const progress = clamp(lean.get() * direction, 0, 1);
    return { opacity: progress, transform: [{ scale: 0.7 + 0.4 * progress }] };
  });
  return (
    <Animated.View style={[styles.mark, animatedStyle]}>
      <IconDisc size={108} {...discProps} />
    </Animated.View>
  );
};

export const DraggableCard = ({
  member,
  isCompact,
  onExited,
  ...motionOptions
}) => {
  const { isTop, onTap } = motionOptions;
  const { gesture, animatedStyle, lean } = useSwipeMotion({
    ...motionOptions,
    onExited: useCallback(() => onExited(member.id), [onExited, member.id]),
  });

  return (
    <GestureDetector gesture={gesture}>
      <Animated.View
        accessible={isTop}
        aria-hidden={!isTop}
        role={isTop ? 'button' : undefined}
        aria-label={describeMember(member)}
        accessibilityHint="Opens her profile"
        accessibilityActions={ACCESSIBILITY_ACTIONS}
        onAccessibilityAction={onTap}
        onAccessibilityTap={onTap}
        style={[styles.card, !isTop && styles.inert, animatedStyle]}
      >
        <MemberCard member={member} isCompact={isCompact} />
        <View style={styles.marks}>
          <DecisionMark lean={lean} direction={DIRECTION_CHEER} icon="wave" />
          <DecisionMark
            lean={lean}
            direction={DIRECTION_SKIP}
            icon="close"
            color="skip"
          />
        </View>
      </Animated.View>
    </GestureDetector>
  );
};

const styles = StyleSheet.create({
  card: {
    position: 'absolute',
    inset: 0,
    borderRadius: radii.card,
    ...shadows.card,
  },
  inert: { pointerEvents: 'none' },
  marks: {
    position: 'absolute',
    inset: 0,
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'none',
  },
  mark: { position: 'absolute' },
});

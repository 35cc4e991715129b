import { useRef, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Carousel } from 'react-native-reanimated-carousel';
import {
  CafeScene,
  FriendshipScene,
  WomenOnlyScene,
} from '../../../assets/illustrations/scenes';
import { Text, Touchable } from '../../../components/common';
import { palette, radii, spacing, typography } from '../../../constants/theme';

const SLIDES = [
  {
    Scene: WomenOnlyScene,
    title: 'Women only',
    text: 'Find friends nearby or wherever you travel. Our team checks every profile.',
  },
  {
    Scene: FriendshipScene,
    title: 'Strictly platonic',
    text: 'No flirting, no chatting up. Just women who enjoy the same things as you.',
  },
  {
    Scene: CafeScene,
    title: 'Meet in real life',
    text: 'Send a cheer, say hello, and make a plan for a coffee, a walk or a concert.',
  },
];

const SLIDE_ASPECT_RATIO = 0.85;
const MIN_SLIDE_HEIGHT = 160;
const MAX_WIDTH_SHARE = 0.74;
// The height of everything else on the screen.
const RESERVED_HEIGHT = 364;

const renderSlide = ({ item: { Scene } }) => (
  <View style={styles.slide}>
    <Scene />
  </View>
);

export const IntroSlides = () => {
  const { width, height } = useWindowDimensions();
  const carouselRef = useRef(null);
  const [currentIndex, setCurrentIndex] = useState(0);
  const slideHeight = Math.min(
    Math.max(height - RESERVED_HEIGHT, MIN_SLIDE_HEIGHT),
    (width * MAX_WIDTH_SHARE) / SLIDE_ASPECT_RATIO,
  );

  return (
    <View>
      <Carousel
        ref={carouselRef}
        loop
        data={SLIDES}
        renderItem={renderSlide}
        layout={{
          type: 'parallax',
          scale: 1,
          adjacentScale: 0.84,
          offset: width - slideHeight * SLIDE_ASPECT_RATIO,
        }}
        onSnapToItem={setCurrentIndex}
        style={{ width, height: slideHeight }}
      />
      <View style={styles.copy}>
        <Text variant="title" color="accent" align="center">
          {SLIDES[currentIndex].title}
        </Text>
        <Text color="inkSoft" align="center" style={styles.text}>
          {SLIDES[currentIndex].text}
        </Text>
      </View>
      <View role="tablist" style={styles.dots}>
        {SLIDES.map(({ title }, index) => (
          <Touchable
            key={title}
            role="tab"
            label={title}
            aria-selected={index === currentIndex}
            onPress={() =>
              carouselRef.current.scrollTo({ index, animated: true })
            }
            style={styles.dotTarget}
          >
            <View
              style={[styles.dot, index === currentIndex && styles.currentDot]}
            />
          </Touchable>
        ))}
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  slide: {
    alignSelf: 'center',
    height: '100%',
    aspectRatio: SLIDE_ASPECT_RATIO,
    borderRadius: radii.photo,
    overflow: 'hidden',
  },
  copy: {
    gap: spacing.sm,
    paddingHorizontal: spacing.xxxl,
    paddingTop: spacing.xxl,
  },
  text: { minHeight: typography.body.lineHeight * 2 },
  dots: { flexDirection: 'row', justifyContent: 'center' },
  dotTarget: { alignItems: 'center', justifyContent: 'center' },
  dot: {
    width: 8,
    height: 8,
    borderRadius: radii.full,
    backgroundColor: palette.blushEdge,
  },
  currentDot: { width: 24, backgroundColor: palette.accent },
});

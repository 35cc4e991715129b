import { LinearGradient } from 'expo-linear-gradient';
import { useState } from 'react';
import {
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import { Photo, Touchable } from '../../../components/common';
import { palette, radii, spacing } from '../../../constants/theme';

const TOP_SHADE_COLORS = [palette.scrimLight, palette.transparent];

export const PhotoPager = ({ photos, height, onOpen }) => {
  const { width } = useWindowDimensions();
  const [currentIndex, setCurrentIndex] = useState(0);

  return (
    <View style={[styles.pager, { height }]}>
      <ScrollView
        horizontal
        pagingEnabled
        bounces={false}
        showsHorizontalScrollIndicator={false}
        scrollEventThrottle={32}
        onScroll={event =>
          setCurrentIndex(Math.round(event.nativeEvent.contentOffset.x / width))
        }
      >
        {photos.map((photo, index) => (
          <Touchable
            key={photo.id}
            label={`Open photo ${index + 1} of ${photos.length}`}
            onPress={() => onOpen(index)}
            style={{ width, height }}
          >
            <Photo photo={photo} style={StyleSheet.absoluteFill} />
          </Touchable>
        ))}
      </ScrollView>
      <LinearGradient colors={TOP_SHADE_COLORS} style={styles.shade} />
      {photos.length > 1 && (
        <View style={styles.dots}>
          {photos.map((photo, index) => (
            <View
              key={photo.id}
              style={[styles.dot, index === currentIndex && styles.currentDot]}
            />
          ))}
        </View>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  pager: { backgroundColor: palette.well },
  shade: {
    position: 'absolute',
    top: 0,
    width: '100%',
    height: 120,
    pointerEvents: 'none',
  },
  dots: {
    position: 'absolute',
    // Above the panel's overlap and the discs on its edge.
    bottom: 78,
    alignSelf: 'center',
    flexDirection: 'row',
    gap: 6,
    padding: spacing.xs,
    borderRadius: radii.full,
    backgroundColor: palette.scrimLight,
    pointerEvents: 'none',
  },
  dot: {
    width: 6,
    height: 6,
    borderRadius: radii.full,
    opacity: 0.6,
    backgroundColor: palette.onAccent,
  },
  currentDot: { width: spacing.xl, opacity: 1 },
});

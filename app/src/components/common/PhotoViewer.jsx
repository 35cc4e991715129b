import { useRef, useState } from 'react';
import {
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import { palette, radii, spacing } from '../../constants/theme';
import { FullScreenLayer } from './FullScreenLayer';
import { Photo } from './Photo';
import { Touchable } from './Touchable';

const OpenPhotoViewer = ({ photos, initialIndex, onClose }) => {
  const { width } = useWindowDimensions();
  const pagerRef = useRef(null);
  const [currentIndex, setCurrentIndex] = useState(initialIndex);
  const hasSeveral = photos.length > 1;

  const describePhoto = index =>
    hasSeveral ? `Photo ${index + 1} of ${photos.length}` : 'Photo';
  const scrollToPhoto = index =>
    pagerRef.current.scrollTo({ x: index * width, animated: false });

  return (
    <FullScreenLayer title={describePhoto(currentIndex)} onClose={onClose}>
      <ScrollView
        ref={pagerRef}
        horizontal
        pagingEnabled
        tabIndex={0}
        bounces={false}
        showsHorizontalScrollIndicator={false}
        scrollEventThrottle={32}
        onContentSizeChange={() => scrollToPhoto(currentIndex)}
        onScroll={event =>
          setCurrentIndex(Math.round(event.nativeEvent.contentOffset.x / width))
        }
      >
        {photos.map((photo, index) => (
          <Photo
            key={photo.id ?? photo.uri}
            photo={photo}
            size="full"
            contentFit="contain"
            label={describePhoto(index)}
            style={[styles.photo, { width }]}
          />
        ))}
      </ScrollView>
      {hasSeveral && (
        <View role="tablist" style={styles.strip}>
          {photos.map((photo, index) => (
            <Touchable
              key={photo.id ?? photo.uri}
              role="tab"
              label={`Show photo ${index + 1}`}
              aria-selected={index === currentIndex}
              onPress={() => scrollToPhoto(index)}
              style={[
                styles.thumbnail,
                index !== currentIndex && styles.inactive,
              ]}
            >
              <Photo
                photo={photo}
                size="thumbnail"
                style={StyleSheet.absoluteFill}
              />
            </Touchable>
          ))}
        </View>
      )}
    </FullScreenLayer>
  );
};

/** Opens on `photos[index]`, and is closed while `index` is null. */
export const PhotoViewer = ({ photos, index = null, onClose }) =>
  index === null ? null : (
    <OpenPhotoViewer photos={photos} initialIndex={index} onClose={onClose} />
  );

const styles = StyleSheet.create({
  photo: { height: '100%', backgroundColor: palette.page },
  strip: {
    flexDirection: 'row',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.lg,
  },
  thumbnail: {
    flex: 1,
    maxWidth: 64,
    aspectRatio: 1,
    borderRadius: radii.tile,
    overflow: 'hidden',
  },
  inactive: { opacity: 0.5 },
});

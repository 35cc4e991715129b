import { Image } from 'expo-image';
import { StyleSheet } from 'react-native';
import { palette } from '../../constants/theme';

const URL_FIELDS = { full: 'url', card: 'cardUrl', thumbnail: 'thumbnailUrl' };

const toImageSource = (photo, size) => {
  const url = photo[URL_FIELDS[size]] ?? photo.url;
  // The query string holds a signature that changes; the path identifies the image.
  return url ? { uri: url, cacheKey: url.split('?')[0] } : { uri: photo.uri };
};

/** Loads `photos` into the image cache. Unlike `Image.prefetch`, it honours `cacheKey`. */
export const prefetchPhotos = (photos, size = 'card') =>
  Promise.allSettled(
    photos.map(async photo => {
      const image = await Image.loadAsync(toImageSource(photo, size));
      image.release();
    }),
  );

/** Shows a server photo or a local `{ uri }`. Without a `label` it is decorative. */
export const Photo = ({
  photo,
  size = 'card',
  label = '',
  style,
  ...imageProps
}) => {
  const source = photo ? toImageSource(photo, size) : null;
  return (
    <Image
      source={source}
      recyclingKey={source?.cacheKey ?? source?.uri}
      cachePolicy="memory-disk"
      contentFit="cover"
      draggable={false}
      accessible={Boolean(label)}
      accessibilityLabel={label}
      style={[styles.photo, style]}
      {...imageProps}
    />
  );
};

const styles = StyleSheet.create({
  photo: { backgroundColor: palette.well },
});

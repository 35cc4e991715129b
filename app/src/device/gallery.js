import { launchImageLibrary } from 'react-native-image-picker';

const getStatus = ({ didCancel, errorCode }, photos) => {
  if (didCancel) {
    return 'cancelled';
  }
  if (errorCode === 'permission') {
    return 'denied';
  }
  return photos.length > 0 ? 'picked' : 'failed';
};

const pickPhotos = async ({ limit }) => {
  // The picker reads a selectionLimit of 0 as unlimited.
  if (limit < 1) {
    return { status: 'cancelled', photos: [] };
  }
  const response = await launchImageLibrary({
    mediaType: 'photo',
    selectionLimit: limit,
    assetRepresentationMode: 'compatible',
  });
  // Android's fallback document picker does not enforce selectionLimit.
  const photos = (response.assets ?? [])
    .filter(asset => asset?.uri)
    .slice(0, limit)
    .map(({ uri, width, height }) => ({ uri, width, height }));
  return { status: getStatus(response, photos), photos };
};

export const gallery = { pickPhotos };

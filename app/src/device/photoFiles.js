import { MAX_PHOTO_EDGE_PIXELS } from '@amikina/rules/photos';
import ImageResizer from '@bam.tech/react-native-image-resizer';
import { Directory, File, Paths } from 'expo-file-system';
import { Image } from 'expo-image';

// On a scale of 0-100. At MAX_PHOTO_EDGE_PIXELS this stays below
// MAX_PHOTO_BYTES even for random noise.
const JPEG_QUALITY = 80;
const ROTATION_DEGREES = 0;
const DEFAULT_OUTPUT_PATH = null;
const KEEP_METADATA = false;

const getPhotoDirectory = () => new Directory(Paths.document, 'uploads');

// An iOS update moves the app's container, so only the file name of a stored
// `photo.uri` is stable.
const getPhotoFile = photo =>
  new File(getPhotoDirectory(), Paths.basename(photo.uri));

const deleteIfExists = entry => {
  if (entry.exists) {
    entry.delete();
  }
};

const resizePhoto = async photo => {
  const resized = await ImageResizer.createResizedImage(
    photo.uri,
    MAX_PHOTO_EDGE_PIXELS,
    MAX_PHOTO_EDGE_PIXELS,
    'JPEG',
    JPEG_QUALITY,
    ROTATION_DEGREES,
    DEFAULT_OUTPUT_PATH,
    KEEP_METADATA,
    { mode: 'contain', onlyScaleDown: true },
  );

  // The resizer writes to the cache, which the system may empty at any time.
  getPhotoDirectory().create({ idempotent: true });
  const file = getPhotoFile(resized);
  await new File(resized.uri).move(file);

  const { width, height, size } = resized;
  return { uri: file.uri, width, height, size };
};

const createUploadPart = async photo => {
  const file = getPhotoFile(photo);
  // Uploading a missing file fails as a network error, which callers retry.
  if (!file.exists) {
    throw new Error(`The photo file ${file.name} does not exist.`);
  }
  return { uri: file.uri, name: 'photo.jpg', type: 'image/jpeg' };
};

const deletePhoto = async photo => deleteIfExists(getPhotoFile(photo));

const clearPhotos = async () => {
  deleteIfExists(getPhotoDirectory());
  await Promise.all([Image.clearMemoryCache(), Image.clearDiskCache()]);
};

export const photoFiles = {
  resizePhoto,
  createUploadPart,
  deletePhoto,
  clearPhotos,
};

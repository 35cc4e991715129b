import { PHOTO_SIZES } from './encodePhoto.js';

const getFileKey = (photoId, size) => `${photoId}-${size}.jpg`;

/** `jpegs` is in the order of PHOTO_SIZES. */
export const writePhotoFiles = ({ photoStore }, photoId, jpegs) =>
  Promise.all(
    PHOTO_SIZES.map((size, index) =>
      photoStore.writeFile(getFileKey(photoId, size), jpegs[index]),
    ),
  );

/** Reads one JPEG with no access check. */
export const readPhotoFile = ({ photoStore }, photoId, size) =>
  photoStore.readFile(getFileKey(photoId, size));

export const deletePhotoFiles = ({ photoStore }, photoId) =>
  Promise.all(
    PHOTO_SIZES.map(size => photoStore.deleteFile(getFileKey(photoId, size))),
  );

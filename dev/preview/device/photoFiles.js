const MAX_EDGE_PX = 1600;
const JPEG_QUALITY = 0.85;

export const getSamplePhotoUrl = index =>
  `${location.origin}/dev/sample-photos/${index}`;

const readBlob = async uri => (await fetch(uri)).blob();

export async function loadPhoto(uri) {
  const { width, height } = await createImageBitmap(await readBlob(uri));
  return { uri, width, height };
}

// The result is a data URL, so it survives a restart as a file would.
async function resizePhoto(photo) {
  const bitmap = await createImageBitmap(await readBlob(photo.uri));
  const scale = Math.min(
    1,
    MAX_EDGE_PX / Math.max(bitmap.width, bitmap.height),
  );
  const width = Math.round(bitmap.width * scale);
  const height = Math.round(bitmap.height * scale);

  const canvas = Object.assign(document.createElement('canvas'), {
    width,
    height,
  });
  const context = canvas.getContext('2d');
  context.fillStyle = 'white';
  context.fillRect(0, 0, width, height);
  context.drawImage(bitmap, 0, 0, width, height);

  // The fragment makes each result unique, as a file's path is.
  const uri = `${canvas.toDataURL('image/jpeg', JPEG_QUALITY)}#${crypto.randomUUID()}`;
  return { uri, width, height, size: (await readBlob(uri)).size };
}

export const photoFiles = {
  resizePhoto,
  createUploadPart: async photo =>
    new File([await readBlob(photo.uri)], 'photo.jpg', { type: 'image/jpeg' }),
  // A data URL has no file to delete.
  deletePhoto: async () => {},
  clearPhotos: async () => {},
};

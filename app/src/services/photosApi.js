const UPLOAD_TIMEOUT_MS = 120_000;

/** Uploads a resized local photo. `onProgress` receives a fraction from 0 to 1. */
export const uploadPhoto = async (
  { client, services },
  localPhoto,
  { onProgress, signal } = {},
) => {
  const body = new FormData();
  body.append('file', await services.photoFiles.createUploadPart(localPhoto));
  return client.post('/photos', body, {
    // Without it, axios labels the body URL-encoded, which Android rejects.
    headers: { 'Content-Type': 'multipart/form-data' },
    timeout: UPLOAD_TIMEOUT_MS,
    signal,
    onUploadProgress: event => onProgress?.(event.progress ?? 0),
  });
};

import { uploadPhoto } from '../../../services/photosApi';
import { defineStore } from '../../../store/defineStore';

/**
 * Uploads a form's photos as soon as they are picked. A photo is either a server
 * photo (with an `id`) or a local file (with a `uri`). `uploads` maps a local
 * `uri` to `{ status: 'uploading' | 'uploaded' | 'failed', progress }`.
 */
export const usePhotoUploadStore = defineStore(session => (set, get) => {
  const photoIdPromises = new Map();

  const setUpload = (photo, status, progress = 0) =>
    set(state => ({
      uploads: { ...state.uploads, [photo.uri]: { status, progress } },
    }));

  const uploadOnce = async photo => {
    setUpload(photo, 'uploading');
    try {
      const { id } = await uploadPhoto(session, photo, {
        onProgress: progress => setUpload(photo, 'uploading', progress),
      });
      setUpload(photo, 'uploaded', 1);
      return id;
    } catch (error) {
      photoIdPromises.delete(photo.uri);
      setUpload(photo, 'failed');
      throw error;
    }
  };

  const resolvePhotoId = photo => {
    if (!photo.id && !photoIdPromises.has(photo.uri)) {
      photoIdPromises.set(photo.uri, uploadOnce(photo));
    }
    return photo.id ?? photoIdPromises.get(photo.uri);
  };

  return {
    uploads: {},

    startUploads: async photos => {
      const results = await Promise.allSettled(photos.map(resolvePhotoId));
      const failure = results.find(result => result.status === 'rejected');
      if (failure) {
        session.showToast(session.describeError(failure.reason));
      }
    },

    discardPhoto: photo => {
      if (!photo.id) {
        photoIdPromises.delete(photo.uri);
        session.services.photoFiles
          .deletePhoto(photo)
          .catch(session.reportError);
      }
    },

    /** Finishes or retries the uploads of `photos`, then calls `save(photoIds)`. */
    saveWithPhotos: async (photos, save) => {
      try {
        await save(await Promise.all(photos.map(resolvePhotoId)));
      } catch (error) {
        // The server deletes uploads that stay unattached; the next save repeats them.
        if (error.fields?.photoIds || error.fields?.photoId) {
          photoIdPromises.clear();
        }
        throw error;
      }
      photos.forEach(get().discardPhoto);
    },
  };
});

import { nativeFileSystem, nativeImage, nativeResizer } from './nativeSide';
import { File, Paths } from 'expo-file-system';
import { photoFiles } from '../../src/device/photoFiles';

const SOURCE = { uri: 'file:///tmp/IMG_1.HEIC', width: 4032, height: 3024 };

describe('photoFiles', () => {
  let photo;

  beforeEach(async () => {
    nativeFileSystem.__resetMockFileSystem();
    nativeResizer.createResizedImage.mockImplementation(async () => {
      const file = new File(Paths.cache, 'resized.jpg');
      file.create();
      return { uri: file.uri, width: 1600, height: 1200, size: 400_000 };
    });
    photo = await photoFiles.resizePhoto(SOURCE);
  });

  test('scales down to a 1600 px JPEG without metadata', () => {
    const [
      uri,
      width,
      height,
      format,
      quality,
      mode,
      onlyScaleDown,
      ,
      ,
      keepMeta,
    ] = nativeResizer.createResizedImage.mock.lastCall;
    expect({
      uri,
      width,
      height,
      format,
      quality,
      mode,
      onlyScaleDown,
      keepMeta,
    }).toEqual({
      uri: SOURCE.uri,
      width: 1600,
      height: 1600,
      format: 'JPEG',
      quality: 80,
      mode: 'contain',
      onlyScaleDown: true,
      keepMeta: false,
    });
  });

  test('moves the resized photo out of the cache', () => {
    expect(photo).toEqual({
      uri: `${Paths.document.uri}uploads/resized.jpg`,
      width: 1600,
      height: 1200,
      size: 400_000,
    });
    expect(Paths.cache.list()).toEqual([]);
  });

  test("uploads a photo stored before the app's container moved", async () => {
    const stored = { uri: 'file:///old/Documents/uploads/resized.jpg' };
    expect(await photoFiles.createUploadPart(stored)).toEqual({
      uri: photo.uri,
      name: 'photo.jpg',
      type: 'image/jpeg',
    });
  });

  test('rejects the upload of a deleted photo', async () => {
    await photoFiles.deletePhoto(photo);
    await expect(photoFiles.createUploadPart(photo)).rejects.toThrow(
      'does not exist',
    );
  });

  test('accepts a second deletion of the same photo', async () => {
    await photoFiles.deletePhoto(photo);
    await expect(photoFiles.deletePhoto(photo)).resolves.toBeUndefined();
  });

  test('clears the stored photos and both image caches', async () => {
    await photoFiles.clearPhotos();
    expect(new File(photo.uri).exists).toBe(false);
    expect(nativeImage.clearDiskCache).toHaveBeenCalled();
    expect(nativeImage.clearMemoryCache).toHaveBeenCalled();
  });
});

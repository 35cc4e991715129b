import { nativeImagePicker } from './nativeSide';
import { gallery } from '../../src/device/gallery';

const PHOTO = { uri: 'file:///tmp/a.jpg', width: 4032, height: 3024 };

const respondWith = response =>
  nativeImagePicker.launchImageLibrary.mockImplementation((_, callback) =>
    callback(response),
  );

describe('gallery', () => {
  test('returns at most `limit` photos', async () => {
    const asset = { ...PHOTO, type: 'image/jpg', fileName: 'IMG_1.HEIC' };
    respondWith({ assets: [asset, asset, asset] });
    expect(await gallery.pickPhotos({ limit: 2 })).toEqual({
      status: 'picked',
      photos: [PHOTO, PHOTO],
    });
  });

  test('asks for compatible photos without library access', async () => {
    respondWith({ didCancel: true });
    await gallery.pickPhotos({ limit: 4 });
    expect(nativeImagePicker.launchImageLibrary.mock.lastCall[0]).toMatchObject(
      {
        assetRepresentationMode: 'compatible',
        includeExtra: false,
        mediaType: 'photo',
        selectionLimit: 4,
      },
    );
  });

  test('does not open the picker with a limit of 0', async () => {
    await gallery.pickPhotos({ limit: 0 });
    expect(nativeImagePicker.launchImageLibrary).not.toHaveBeenCalled();
  });

  test.each([
    [{ didCancel: true }, 'cancelled'],
    [{ errorCode: 'permission' }, 'denied'],
    [{ errorCode: 'others' }, 'failed'],
    [{ assets: [null] }, 'failed'],
  ])('maps the response %j to %s', async (response, status) => {
    respondWith(response);
    expect(await gallery.pickPhotos({ limit: 1 })).toEqual({
      status,
      photos: [],
    });
  });
});

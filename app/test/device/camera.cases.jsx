import { flushPromises, nativeCamera } from './nativeSide';
import { act, renderAsync } from '@testing-library/react-native';
import { createRef } from 'react';
import { PermissionsAndroid, Platform } from 'react-native';
import { camera } from '../../src/device/camera';

// Metro loads the package's src/, whose lazy `import()` Jest cannot run.
jest.mock('react-native-camera-kit', () => ({
  Camera: require('react').lazy(async () =>
    require('react-native-camera-kit/src/Camera.ios'),
  ),
}));

const renderViewfinder = async props => {
  await renderAsync(<camera.Viewfinder facing="front" {...props} />);
  await act(flushPromises);
};

describe('camera', () => {
  afterEach(() => {
    Platform.OS = 'ios';
  });

  test.each([
    [true, 0],
    [false, 1],
    [-1, 1],
  ])(
    'on iOS, the authorization %j calls onDenied %i times',
    async (result, callCount) => {
      nativeCamera.requestDeviceCameraAuthorization.mockResolvedValue(result);
      const onDenied = jest.fn();
      await renderViewfinder({ onDenied });
      expect(onDenied).toHaveBeenCalledTimes(callCount);
    },
  );

  test.each([
    ['granted', true],
    ['denied', false],
    ['never_ask_again', false],
  ])('on Android, the permission result %s is %s', async (result, expected) => {
    Platform.OS = 'android';
    jest.spyOn(PermissionsAndroid, 'request').mockResolvedValue(result);
    expect(await camera.requestPermission()).toBe(expected);
  });

  test("on Android, does not call the library's authorization method", async () => {
    Platform.OS = 'android';
    await renderViewfinder();
    expect(
      nativeCamera.requestDeviceCameraAuthorization,
    ).not.toHaveBeenCalled();
  });

  test('captures a photo', async () => {
    const photo = { uri: 'file:///tmp/a.jpg', width: 3024, height: 4032 };
    nativeCamera.requestDeviceCameraAuthorization.mockResolvedValue(true);
    nativeCamera.capture.mockResolvedValue({ ...photo, name: 'a.jpg' });
    const ref = createRef();
    await renderViewfinder({ ref });
    expect(await ref.current.capture()).toEqual(photo);
  });
});

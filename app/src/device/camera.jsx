import {
  Suspense,
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useRef,
} from 'react';
import { PermissionsAndroid, Platform, View } from 'react-native';
import { Camera } from 'react-native-camera-kit';

/**
 * Android needs the permission before the camera mounts. On iOS only a mounted
 * camera can ask, so a denial arrives through the Viewfinder's `onDenied`.
 */
const requestPermission = async () => {
  if (Platform.OS === 'ios') {
    return true;
  }
  const result = await PermissionsAndroid.request(
    PermissionsAndroid.PERMISSIONS.CAMERA,
  );
  return result === PermissionsAndroid.RESULTS.GRANTED;
};

const CameraView = ({ ref, facing, style, onDenied }) => {
  const cameraRef = useRef(null);

  const handleAuthorization = useEffectEvent(isGranted => {
    // The library also resolves to -1 (undetermined), which is truthy.
    if (isGranted !== true) {
      onDenied();
    }
  });

  useEffect(() => {
    // The authorization methods throw on Android.
    if (Platform.OS === 'ios') {
      cameraRef.current
        .requestDeviceCameraAuthorization()
        .then(isGranted => handleAuthorization(isGranted));
    }
  }, []);

  useImperativeHandle(ref, () => ({
    capture: async () => {
      const { uri, width, height } = await cameraRef.current.capture();
      return { uri, width, height };
    },
  }));

  return (
    <Camera
      ref={cameraRef}
      cameraType={facing}
      resizeMode="cover"
      scanBarcode={false}
      style={style}
    />
  );
};

// The library exports Camera through React.lazy.
const Viewfinder = props => (
  <Suspense fallback={<View style={props.style} />}>
    <CameraView {...props} />
  </Suspense>
);

export const camera = { requestPermission, Viewfinder };

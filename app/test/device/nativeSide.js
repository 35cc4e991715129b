// Registers the native side of each device library, so that the adapters run
// against the libraries' real JavaScript. Import it before any adapter.
import { NativeModules } from 'react-native';

const mockMethods = (...names) =>
  Object.fromEntries(names.map(name => [name, jest.fn()]));

const EVENT_METHODS = ['addListener', 'removeListeners'];

export const nativeKeychain = mockMethods(
  'getGenericPasswordForOptions',
  'resetGenericPasswordForOptions',
  'setGenericPasswordForOptions',
);
export const nativeImagePicker = mockMethods('launchImageLibrary');
export const nativeResizer = mockMethods('createResizedImage');
export const nativeImage = mockMethods('clearDiskCache', 'clearMemoryCache');
export const nativeClipboard = mockMethods('setStringAsync');
export const nativeCrypto = mockMethods('randomUUID');
export const nativeCamera = mockMethods(
  'capture',
  'requestDeviceCameraAuthorization',
);
export const nativeNetInfo = mockMethods(
  ...EVENT_METHODS,
  'configure',
  'getCurrentState',
);
export const nativeNotifee = mockMethods(
  ...EVENT_METHODS,
  'cancelAllNotifications',
  'cancelAllNotificationsWithIds',
  'createChannel',
  'createTriggerNotification',
  'displayNotification',
  'getInitialNotification',
  'getNotificationSettings',
  'getTriggerNotificationIds',
  'getTriggerNotifications',
  'requestPermission',
);
export const nativeFirebaseApp = mockMethods(...EVENT_METHODS, 'getConstants');
export const nativeCrashlytics = mockMethods(
  'deleteUnsentReports',
  'getConstants',
  'recordErrorPromise',
  'setCrashlyticsCollectionEnabled',
);

const reactNativeModules = {
  ImagePicker: nativeImagePicker,
  ImageResizer: nativeResizer,
  NativeRNFBTurboApp: nativeFirebaseApp,
  NativeRNFBTurboCrashlytics: nativeCrashlytics,
  NotifeeApiModule: nativeNotifee,
  RNCameraKitModule: nativeCamera,
  RNCNetInfo: nativeNetInfo,
  RNKeychainManager: nativeKeychain,
};
Object.assign(NativeModules, reactNativeModules);

// The package ships this in-memory file system but does not export it.
export const nativeFileSystem = jest.requireActual(
  '../../../node_modules/expo-file-system/mocks/FileSystem',
);
Object.assign(globalThis.expo.modules, {
  ExpoClipboard: nativeClipboard,
  ExpoCrypto: nativeCrypto,
  ExpoCryptoAES: { EncryptionKey: class {}, SealedData: class {} },
  ExpoImage: nativeImage,
  FileSystem: nativeFileSystem,
});

/**
 * Empties the module registry, as a new launch does, and returns React Native
 * for `platform`. For libraries that keep state or read Platform.OS on import.
 */
export const relaunchApp = platform => {
  jest.resetModules();
  const reactNative = require('react-native');
  reactNative.Platform.OS = platform;
  Object.assign(reactNative.NativeModules, reactNativeModules);
  return reactNative;
};

export const flushPromises = () => jest.advanceTimersByTimeAsync(0);

beforeEach(() => {
  [...Object.values(reactNativeModules), nativeImage]
    .flatMap(Object.values)
    .forEach(method => method.mockReset());
});

import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { createCamera } from './camera.jsx';
import { DateTimePicker } from './DateTimePicker.jsx';
import { createGallery } from './gallery.jsx';
import { createNetworkServices } from './network.js';
import { createNotifier } from './notifier.js';
import { photoFiles } from './photoFiles.js';

const createTokenVault = device => ({
  readTokens: async () => device.getState().tokens,
  writeTokens: async tokens => device.setState({ tokens }),
  clearTokens: async () => device.setState({ tokens: null }),
});

const createCrashReporter = device => ({
  isEnabled: () => device.getState().isCrashReportingEnabled,
  setEnabled: async isCrashReportingEnabled =>
    device.setState({ isCrashReportingEnabled }),
  // Surfaces as an uncaught error, which fails a browser test.
  recordError: error => window.reportError(error),
});

function createSystem(device) {
  const { recordSystemCall } = device.getState();
  return {
    shareText: async text => recordSystemCall('shareText', text),
    copyText: async text => recordSystemCall('copyText', text),
    openSettings: async () => recordSystemCall('openSettings', null),
    async openUrl(url) {
      recordSystemCall('openUrl', url);
      if (new URL(url).origin === location.origin) {
        window.open(url, '_blank');
      }
    },
  };
}

/** Browser stand-ins for the adapters in app/src/device. */
export function createBrowserServices(device, deviceId) {
  const storagePrefix = `${deviceId}-${device.getState().installCount}`;
  return {
    serverUrl: location.origin,
    ...createNetworkServices(device),
    clock: { now: () => new Date() },
    createUuid: () => crypto.randomUUID(),
    createStorage: name => createAsyncStorage(`${storagePrefix}-${name}`),
    tokenVault: createTokenVault(device),
    gallery: createGallery(device),
    camera: createCamera(device),
    photoFiles,
    DateTimePicker,
    notifier: createNotifier(device),
    crashReporter: createCrashReporter(device),
    system: createSystem(device),
  };
}

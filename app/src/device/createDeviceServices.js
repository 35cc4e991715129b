import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';
import { io } from 'socket.io-client';
import { camera } from './camera';
import { createCrashReporter } from './crashReporter';
import { DateTimePicker } from './DateTimePicker';
import { gallery } from './gallery';
import { createNetwork } from './network';
import { createNotifier } from './notifier';
import { photoFiles } from './photoFiles';
import { system } from './system';
import { createTokenVault } from './tokenVault';

/** Builds the `services` prop of `<App>` for a phone. Call once per launch. */
export const createDeviceServices = configuredServerUrl => {
  const serverUrl = configuredServerUrl.replace(/\/$/, '');
  return {
    serverUrl,
    crashReporter: createCrashReporter(),
    clock: { now: () => new Date() },
    createSocket: io,
    createStorage: createAsyncStorage,
    createUuid: randomUUID,
    tokenVault: createTokenVault(createAsyncStorage('installation')),
    network: createNetwork(serverUrl),
    notifier: createNotifier(),
    camera,
    gallery,
    photoFiles,
    system,
    DateTimePicker,
  };
};

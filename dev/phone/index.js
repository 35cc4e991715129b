import 'expo';
import { Platform } from 'react-native';
import { createDeviceServices } from '../../app/src/device/createDeviceServices.js';
import { registerApp } from '../../app/src/device/registerApp.jsx';
import { createAppStandIns } from '../stand-ins/createAppStandIns.js';

const services = createDeviceServices(
  process.env.EXPO_PUBLIC_DEV_SERVER_URL ?? 'http://localhost:5173',
);

registerApp({
  ...services,
  ...createAppStandIns(services, { deviceId: Platform.OS }),
});

import 'expo';
import { Platform } from 'react-native';
import { createDeviceServices } from '../../app/src/device/createDeviceServices.js';
import { registerApp } from '../../app/src/device/registerApp.jsx';
import { createAppStandIns } from '../stand-ins/createAppStandIns.js';

// The address of `npm run dev`. Android reaches it through `adb reverse`.
const services = createDeviceServices('http://localhost:5173');

registerApp({
  ...services,
  ...createAppStandIns(services, { deviceId: Platform.OS }),
});

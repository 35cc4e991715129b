import 'expo';
import { createDeviceServices } from './src/device/createDeviceServices';
import { registerApp } from './src/device/registerApp';

// Babel inlines the variable. Both native release builds require an HTTPS URL.
registerApp(createDeviceServices(process.env.EXPO_PUBLIC_SERVER_URL));

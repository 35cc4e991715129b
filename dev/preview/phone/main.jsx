import ioniconsFont from '@react-native-vector-icons/ionicons/fonts/Ionicons.ttf';
import materialIconsFont from '@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf';
import { loadAsync } from 'expo-font';
import { AppRegistry, TextInput } from 'react-native';
import { App } from '../../../app/App.jsx';
import { createAppStandIns } from '../../stand-ins/createAppStandIns.js';
import { createBrowserServices } from '../device/createBrowserServices.js';
import { createDeviceStore } from '../device/createDeviceStore.js';

// The bottom sheet's input calls this on blur; react-native-web has only the older name.
TextInput.State.currentlyFocusedInput = TextInput.State.currentlyFocusedField;

const deviceId =
  new URLSearchParams(location.search).get('device') ?? 'phone-1';
const device = createDeviceStore(deviceId);
const browserServices = createBrowserServices(device, deviceId);
const services = {
  ...browserServices,
  ...createAppStandIns(browserServices, { deviceId }),
};

// The panel and the browser tests control the phone through this object.
window.previewPhone = {
  deviceId,
  device,
  services,
  restartApp: () => location.reload(),
};
window.frameElement?.dispatchEvent(new Event('phoneready'));

// A phone links the icon fonts at build time.
await loadAsync({
  Ionicons: ioniconsFont,
  MaterialDesignIcons: materialIconsFont,
});

AppRegistry.registerComponent('Amikina', () => App);
AppRegistry.runApplication('Amikina', {
  rootTag: document.getElementById('root'),
  initialProps: { services },
});

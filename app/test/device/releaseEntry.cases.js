import { nativeClipboard, nativeCrypto, nativeFirebaseApp } from './nativeSide';
import { AppRegistry, Linking, Share } from 'react-native';

describe('release entry', () => {
  let componentName;
  let services;

  beforeAll(() => {
    process.env.EXPO_PUBLIC_SERVER_URL = 'https://amikina.example/';
    nativeFirebaseApp.getConstants.mockReturnValue({
      NATIVE_FIREBASE_APPS: [],
    });
    const registerComponent = jest.spyOn(AppRegistry, 'registerComponent');
    require('../../index');
    const [name, getRootComponent] = registerComponent.mock.lastCall;
    const renderRoot = getRootComponent();
    componentName = name;
    services = renderRoot().props.services;
  });

  test('registers the component that the native projects start', () => {
    expect(componentName).toBe('Amikina');
  });

  test('uses the configured server URL without a trailing slash', () => {
    expect(services.serverUrl).toBe('https://amikina.example');
  });

  test("creates UUIDs with the platform's generator", () => {
    nativeCrypto.randomUUID.mockReturnValue('native-uuid');
    expect(services.createUuid()).toBe('native-uuid');
  });

  test('copies text to the clipboard', async () => {
    await services.system.copyText('Café Luitpold');
    expect(nativeClipboard.setStringAsync.mock.lastCall[0]).toBe(
      'Café Luitpold',
    );
  });

  test('shares text through the share sheet', async () => {
    const share = jest.spyOn(Share, 'share').mockResolvedValue({});
    await services.system.shareText('Café Luitpold');
    expect(share).toHaveBeenCalledWith({ message: 'Café Luitpold' });
  });

  test('opens a URL outside the app', async () => {
    await services.system.openUrl('https://amikina.example/privacy');
    expect(Linking.openURL).toHaveBeenCalledWith(
      'https://amikina.example/privacy',
    );
  });

  test("opens the app's system settings", async () => {
    await services.system.openSettings();
    expect(Linking.openSettings).toHaveBeenCalled();
  });
});

import { flushPromises, nativeNetInfo, relaunchApp } from './nativeSide';

const SERVER_URL = 'https://amikina.example';
const CONNECTED = { type: 'wifi', isConnected: true };
const DISCONNECTED = { type: 'none', isConnected: false };

describe('network', () => {
  let reactNative;
  let listener;

  const subscribe = async nativeState => {
    nativeNetInfo.getCurrentState.mockResolvedValue(nativeState);
    const { createNetwork } = require('../../src/device/network');
    const unsubscribe = createNetwork(SERVER_URL).subscribe(listener);
    await flushPromises();
    return unsubscribe;
  };

  const emitState = async state => {
    reactNative.DeviceEventEmitter.emit(
      'netInfo.networkStatusDidChange',
      state,
    );
    await flushPromises();
  };

  beforeEach(() => {
    reactNative = relaunchApp('ios');
    listener = jest.fn();
    globalThis.fetch = jest.fn(async () => ({ status: 204 }));
  });

  test("probes only the app's own server", async () => {
    await subscribe(CONNECTED);
    const requests = fetch.mock.calls.map(
      ([url, { method }]) => `${method} ${url}`,
    );
    expect([...new Set(requests)]).toEqual([`HEAD ${SERVER_URL}/ping`]);
  });

  test('reports online when the server answers', async () => {
    await subscribe(CONNECTED);
    expect(listener).toHaveBeenLastCalledWith(true);
  });

  test('reports offline when the server is unreachable', async () => {
    fetch.mockRejectedValue(new TypeError('Network request failed'));
    await subscribe(CONNECTED);
    expect(listener).toHaveBeenLastCalledWith(false);
  });

  test('reports offline when the connection drops', async () => {
    await subscribe(CONNECTED);
    await emitState(DISCONNECTED);
    expect(listener).toHaveBeenLastCalledWith(false);
  });

  test('reports nothing while reachability is unknown', async () => {
    fetch.mockReturnValue(new Promise(() => {}));
    await subscribe(CONNECTED);
    expect(listener).not.toHaveBeenCalled();
  });

  test('reports nothing while the connection is unknown', async () => {
    await subscribe({ type: 'unknown', isConnected: null });
    expect(listener).not.toHaveBeenCalled();
  });

  test('reports a change that iOS missed in the background', async () => {
    await subscribe(DISCONNECTED);
    nativeNetInfo.getCurrentState.mockResolvedValue(CONNECTED);
    const [, onAppStateChange] =
      reactNative.AppState.addEventListener.mock.lastCall;
    onAppStateChange('active');
    await flushPromises();
    expect(listener).toHaveBeenLastCalledWith(true);
  });

  test('stops reporting after unsubscribe', async () => {
    const unsubscribe = await subscribe(CONNECTED);
    unsubscribe();
    await emitState(DISCONNECTED);
    expect(listener).not.toHaveBeenCalledWith(false);
  });
});

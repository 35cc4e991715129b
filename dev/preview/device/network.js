import axios, { AxiosError } from 'axios';
import { io, WebSocket as WebSocketTransport } from 'socket.io-client';

const sendRequest = axios.getAdapter('xhr');

/** Returns the three services that the device's offline switch disconnects. */
export function createNetworkServices(device) {
  const isConnected = () => navigator.onLine && !device.getState().isOffline;

  function subscribe(listener) {
    const notifyListener = () => listener(isConnected());
    const unsubscribe = device.subscribe((state, previousState) => {
      if (state.isOffline !== previousState.isOffline) {
        notifyListener();
      }
    });
    window.addEventListener('online', notifyListener);
    window.addEventListener('offline', notifyListener);
    // NetInfo also reports the current state to each new subscriber.
    queueMicrotask(notifyListener);
    return () => {
      unsubscribe();
      window.removeEventListener('online', notifyListener);
      window.removeEventListener('offline', notifyListener);
    };
  }

  async function httpAdapter(config) {
    if (!isConnected()) {
      throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
    }
    return sendRequest(config);
  }

  class SwitchedTransport extends WebSocketTransport {
    doOpen() {
      this.unsubscribe = subscribe(isOnline => {
        if (!isOnline) {
          this.onError('The device is offline');
        }
      });
      if (isConnected()) {
        super.doOpen();
      }
    }

    onClose(details) {
      this.unsubscribe();
      super.onClose(details);
    }
  }

  return {
    network: { subscribe },
    httpAdapter,
    createSocket: (url, options) =>
      io(url, { ...options, transports: [SwitchedTransport] }),
  };
}

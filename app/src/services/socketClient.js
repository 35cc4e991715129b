import { UNAUTHORIZED } from '@amikina/rules/refusals';

const INITIAL_RETRY_DELAY_MS = 1000;
const MAX_RETRY_DELAY_MS = 30_000;

/**
 * One sign-in's Socket.IO connection. Socket.IO reconnects by itself after a
 * transport failure, but not after the server refuses or closes the
 * connection; those two cases are handled here. `onRefused` receives the
 * refusal code.
 */
export const createSocketClient = ({ services, credentials, onRefused }) => {
  let isEnabled = false;
  let presentedToken = null;
  let refusalCount = 0;
  let retryTimer;

  const socket = services.createSocket(services.serverUrl, {
    autoConnect: false,
    forceNew: true,
    transports: ['websocket'],
    auth: sendAuth => {
      presentedToken = credentials.getAccessToken();
      sendAuth({ token: presentedToken });
    },
  });

  const connectIfEnabled = () => {
    clearTimeout(retryTimer);
    if (isEnabled && !socket.connected) {
      // Disconnecting first cancels Socket.IO's own backoff delay.
      socket.disconnect();
      socket.connect();
    }
  };

  const scheduleConnect = () => {
    clearTimeout(retryTimer);
    if (isEnabled) {
      retryTimer = setTimeout(
        connectIfEnabled,
        Math.min(
          INITIAL_RETRY_DELAY_MS * 2 ** refusalCount,
          MAX_RETRY_DELAY_MS,
        ),
      );
    }
  };

  socket.on('connect', () => {
    refusalCount = 0;
  });

  socket.on('connect_error', error => {
    if (socket.active) {
      return;
    }
    refusalCount += 1;
    const code = error.data?.code;
    if (code === UNAUTHORIZED.code) {
      const reconnect = refusalCount === 1 ? connectIfEnabled : scheduleConnect;
      credentials.refresh(presentedToken).then(reconnect, scheduleConnect);
    } else {
      onRefused(code);
      scheduleConnect();
    }
  });

  socket.on('disconnect', reason => {
    if (reason === 'io server disconnect') {
      // Deferred until Socket.IO has finished closing the connection.
      retryTimer = setTimeout(connectIfEnabled, 0);
    }
  });

  const subscribe = (event, listener) => {
    socket.on(event, listener);
    return () => {
      socket.off(event, listener);
    };
  };

  return {
    on: subscribe,
    onConnect: listener => subscribe('connect', listener),
    onDisconnect: listener => subscribe('disconnect', listener),
    isConnected: () => socket.connected,

    /** Returns false, and buffers nothing, while disconnected. */
    emit: (event, payload) => {
      if (!socket.connected) {
        return false;
      }
      socket.emit(event, payload);
      return true;
    },

    connect: () => {
      isEnabled = true;
      connectIfEnabled();
    },

    disconnect: () => {
      isEnabled = false;
      clearTimeout(retryTimer);
      socket.disconnect();
    },
  };
};

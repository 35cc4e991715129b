import {
  STATUS_ACTIVE,
  STATUS_PENDING,
  STATUS_SUSPENDED,
} from '@amikina/rules/profile';
import { SUSPENDED, UNVERIFIED } from '@amikina/rules/refusals';
import { ME_UPDATED, MEMBER_HIDDEN } from '@amikina/rules/socketEvents';
import { createStore } from 'zustand';
import { createBoundedCache } from '../services/boundedCache';
import { createCredentials } from '../services/credentials';
import { createHttpClient } from '../services/httpClient';
import { openStorage } from '../services/preloadedStorage';
import { createSocketClient } from '../services/socketClient';
import { createSignal } from '../utils/createSignal';
import { getMe, selectStage, useMeStore } from './meStore';

export const MEMBER_STORAGE_NAME = 'member';
export const CACHE_STORAGE_NAME = 'cache';

// A refusal with one of these codes implies the account status beside it.
const STATUS_BY_REFUSAL_CODE = {
  [SUSPENDED.code]: STATUS_SUSPENDED,
  [UNVERIFIED.code]: STATUS_PENDING,
};

const subscribeToOnline = (connection, listener) =>
  connection.subscribe((state, previous) => {
    if (previous.isOffline && !state.isOffline) {
      listener();
    }
  });

// The server withholds data from an unverified member, so approval makes the caches stale.
const subscribeToApproval = (session, listener) =>
  useMeStore.getStore(session).subscribe((state, previous) => {
    if (
      previous.me?.status === STATUS_PENDING &&
      state.me?.status === STATUS_ACTIVE
    ) {
      listener();
    }
  });

/**
 * Starts the features. The socket is open in the foreground, and in the
 * background until the queued messages are sent.
 */
const startMemberWork = (session, features) => {
  const { socket, sendState } = session;
  const syncSocket = () =>
    session.isForeground() || sendState.getState().hasQueuedMessages
      ? socket.connect()
      : socket.disconnect();
  const syncSocketInBackground = () => {
    if (!session.isForeground()) {
      syncSocket();
    }
  };
  // A socket on a lost network reports itself connected until its ping times out.
  const restartSocketOnNetworkLoss = (state, previous) => {
    if (previous.hasNetwork && !state.hasNetwork) {
      socket.disconnect();
      syncSocket();
    }
  };
  const cleanups = [
    ...features.map(feature => feature.start?.(session)),
    session.onForegroundChange(syncSocket),
    sendState.subscribe(syncSocketInBackground),
    subscribeToOnline(session.connection, syncSocket),
    session.connection.subscribe(restartSocketOnNetworkLoss),
    socket.disconnect,
  ];
  syncSocket();
  return () => cleanups.forEach(cleanup => cleanup?.());
};

/** Runs the member work only while she has a profile and is not suspended. */
const superviseMemberWork = (session, features) => {
  const meStore = useMeStore.getStore(session);
  let isRunning = false;
  let stopWork;

  const setRunning = shouldRun => {
    if (shouldRun !== isRunning) {
      isRunning = shouldRun;
      stopWork?.();
      stopWork = shouldRun ? startMemberWork(session, features) : undefined;
    }
  };
  const handleMeChange = state => setRunning(selectStage(state) === 'member');

  const unsubscribe = meStore.subscribe(handleMeChange);
  handleMeChange(meStore.getState());
  return () => {
    unsubscribe();
    setRunning(false);
  };
};

/**
 * Opens everything that belongs to one sign-in: its HTTP client, socket and
 * storage. Stores are keyed by the returned object (see `defineStore`).
 * `onRefused` is called when the server ends the sign-in.
 */
export const openSession = async (runtime, tokens, onRefused) => {
  const { services, connection, appState, navigator, reportError } = runtime;
  const [storage, cacheStorage] = await Promise.all(
    [MEMBER_STORAGE_NAME, CACHE_STORAGE_NAME].map(name =>
      openStorage(services.createStorage(name), tokens.accountId),
    ),
  );
  const cache = createBoundedCache(cacheStorage, reportError);
  const reconnected = createSignal();
  const memberHidden = createSignal();

  const refreshMe = () => useMeStore.getStore(session).getState().refresh();

  const handleRefusal = code => {
    const impliedStatus = STATUS_BY_REFUSAL_CODE[code];
    if (impliedStatus && impliedStatus !== getMe(session)?.status) {
      refreshMe();
    }
  };

  const credentials = createCredentials({
    initialTokens: tokens,
    publicClient: runtime.publicClient,
    tokenVault: services.tokenVault,
    onRefused,
    onVaultError: reportError,
  });
  const client = createHttpClient({
    services,
    credentials,
    onError: error => {
      connection.getState().handleRequestError(error);
      handleRefusal(error.code);
    },
  });
  const socket = createSocketClient({
    services,
    credentials,
    onRefused: handleRefusal,
  });
  const cleanups = [];

  const session = {
    accountId: tokens.accountId,
    services,
    client,
    socket,
    storage,
    cache,
    connection,
    sendState: createStore(() => ({ hasQueuedMessages: false })),
    showToast: runtime.showToast,
    describeError: runtime.describeError,
    reportError,
    navigate: navigator.navigate,
    getCurrentRoute: navigator.getCurrentRoute,
    isForeground: () => appState.getState().isForeground,
    onForegroundChange: listener =>
      appState.subscribe(state => listener(state.isForeground)),

    /** Fires whenever the app may have missed changes and should catch up. */
    onReconnect: reconnected.subscribe,
    onMemberHidden: memberHidden.subscribe,

    /** Purges a blocked or deleted member from every cache. */
    hideMember: memberId => {
      cache.removeWhere((_key, value) => value.includes(`"${memberId}"`));
      memberHidden.emit(memberId);
    },

    start: () => {
      cleanups.push(
        socket.on(ME_UPDATED, refreshMe),
        socket.on(MEMBER_HIDDEN, ({ memberId }) =>
          session.hideMember(memberId),
        ),
        socket.onConnect(reconnected.emit),
        subscribeToOnline(connection, reconnected.emit),
        subscribeToApproval(session, reconnected.emit),
        session.onForegroundChange(
          isForeground => isForeground && reconnected.emit(),
        ),
        reconnected.subscribe(refreshMe),
        superviseMemberWork(session, runtime.features),
      );
      return refreshMe();
    },

    close: () => {
      cleanups.splice(0).forEach(cleanup => cleanup());
      credentials.close();
      storage.close();
      cache.close();
    },
  };
  return session;
};

import { AppState } from 'react-native';
import { createStore } from 'zustand';
import { createNavigator } from '../navigation/navigator';
import { ApiError } from '../services/ApiError';
import { createHttpClient } from '../services/httpClient';
import { createConnectionStore } from './connectionStore';
import { createMetaStore } from './metaStore';
import { createSignInStore } from './signInStore';

const UNEXPECTED_ERROR_MESSAGE = 'Something went wrong. Please try again.';

// iOS reports 'inactive' under a system prompt, while the app is still visible.
const isForegroundState = state => state !== 'background';

/** Creates the state that outlives a sign-in. Nothing runs until `start`. */
export const createRuntime = (services, features) => {
  const connection = createConnectionStore(services);
  const appState = createStore(() => ({
    isForeground: isForegroundState(AppState.currentState),
  }));
  const toastStore = createStore(() => ({ toast: null }));
  let toastCount = 0;
  const publicClient = createHttpClient({
    services,
    onError: connection.getState().handleRequestError,
  });

  // An ApiError is an expected outcome, and its message may quote user input.
  const reportError = error => {
    if (!(error instanceof ApiError)) {
      services.crashReporter.recordError(error);
    }
  };

  const handleAppStateChange = state => {
    const isForeground = isForegroundState(state);
    if (isForeground !== appState.getState().isForeground) {
      appState.setState({ isForeground });
    }
    if (isForeground) {
      connection.getState().retryNow();
    }
  };

  const runtime = {
    services,
    features,
    connection,
    appState,
    toastStore,
    modalStore: createStore(() => ({ openCount: 0 })),
    publicClient,
    metaStore: createMetaStore(publicClient),
    navigator: createNavigator(),
    reportError,

    showToast: (text, { action } = {}) => {
      toastCount += 1;
      toastStore.setState({ toast: { id: toastCount, text, action } });
    },

    /** Returns text fit to show for `error`, and reports it if it is unexpected. */
    describeError: error => {
      reportError(error);
      return error instanceof ApiError
        ? error.message
        : UNEXPECTED_ERROR_MESSAGE;
    },
  };
  const signInStore = createSignInStore(runtime);

  const start = () => {
    const abortController = new AbortController();
    const stopMonitoring = connection.getState().startMonitoring();
    const subscription = AppState.addEventListener(
      'change',
      handleAppStateChange,
    );
    signInStore.getState().restore(abortController.signal);
    return () => {
      abortController.abort();
      signInStore.getState().session?.close();
      subscription.remove();
      stopMonitoring();
    };
  };

  return { ...runtime, signInStore, start };
};

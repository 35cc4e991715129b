import NetInfo from '@react-native-community/netinfo';
import { AppState, Platform } from 'react-native';

// iOS does not report changes that happen while the app is in the background.
const refreshInForeground = appState => {
  if (Platform.OS === 'ios' && appState === 'active') {
    NetInfo.refresh();
  }
};

const subscribe = listener => {
  const removeListener = NetInfo.addEventListener(state => {
    // Both fields are null while unknown; the last reported value then stands.
    const isOnline = state.isConnected && state.isInternetReachable;
    if (typeof isOnline === 'boolean') {
      listener(isOnline);
    }
  });
  const subscription = AppState.addEventListener('change', refreshInForeground);

  return () => {
    removeListener();
    subscription.remove();
  };
};

/**
 * Call once, before any other use of NetInfo: `configure` drops existing
 * listeners, and the default `reachabilityUrl` is a Google host.
 */
export const createNetwork = serverUrl => {
  NetInfo.configure({
    reachabilityUrl: `${serverUrl}/ping`,
    useNativeReachability: false,
  });
  return { subscribe };
};

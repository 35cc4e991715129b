import { createStore } from 'zustand';
import { createHttpClient } from '../services/httpClient';

export const INITIAL_PROBE_DELAY_MS = 2000;
const MAX_PROBE_DELAY_MS = 15_000;

/**
 * Tracks whether the server is usable. The app goes offline when the phone has
 * no network or a request ends in an outage, and back online only when the
 * health check succeeds, so one failing route cannot cause a refresh loop.
 */
export const createConnectionStore = services => {
  const probeClient = createHttpClient({ services });
  let hasNetwork = true;
  let isMonitoring = false;
  let probeTimer;

  return createStore((set, get) => {
    const scheduleProbe = delay => {
      clearTimeout(probeTimer);
      if (hasNetwork && isMonitoring) {
        const nextDelay = Math.min(delay * 2, MAX_PROBE_DELAY_MS);
        probeTimer = setTimeout(() => probeServer(nextDelay), delay);
      }
    };

    const probeServer = retryDelay =>
      probeClient.get('/health').then(
        () => set({ isOffline: !hasNetwork }),
        () => scheduleProbe(retryDelay),
      );

    const handleNetworkChange = isConnected => {
      hasNetwork = isConnected !== false;
      if (hasNetwork) {
        get().retryNow();
      } else {
        clearTimeout(probeTimer);
        set({ isOffline: true });
      }
    };

    return {
      isOffline: false,

      handleRequestError: error => {
        if (error.isOutage && !get().isOffline) {
          set({ isOffline: true });
          scheduleProbe(INITIAL_PROBE_DELAY_MS);
        }
      },

      retryNow: () => {
        if (get().isOffline) {
          clearTimeout(probeTimer);
          probeServer(INITIAL_PROBE_DELAY_MS);
        }
      },

      startMonitoring: () => {
        isMonitoring = true;
        const unsubscribe = services.network.subscribe(handleNetworkChange);
        return () => {
          isMonitoring = false;
          clearTimeout(probeTimer);
          unsubscribe();
        };
      },
    };
  });
};

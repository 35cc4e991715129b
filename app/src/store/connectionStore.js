import { createStore } from 'zustand';
import { createHttpClient } from '../services/httpClient';

export const INITIAL_PROBE_DELAY_MS = 2000;
const MAX_PROBE_DELAY_MS = 15_000;

// An outage that recurs within this time of a recovery continues the backoff.
const STABLE_PERIOD_MS = 30_000;

/**
 * Tracks whether the server is usable. The app goes offline when the phone has
 * no network or a request ends in an outage, and back online only when the
 * health check succeeds, so one failing route cannot cause a refresh loop.
 */
export const createConnectionStore = services => {
  const probeClient = createHttpClient({ services });
  let isMonitoring = false;
  let probeDelayMs = INITIAL_PROBE_DELAY_MS;
  let recoveredAt = 0;
  let probeTimer;

  return createStore((set, get) => {
    const scheduleProbe = () => {
      clearTimeout(probeTimer);
      if (get().hasNetwork && isMonitoring) {
        probeTimer = setTimeout(probeServer, probeDelayMs);
        probeDelayMs = Math.min(probeDelayMs * 2, MAX_PROBE_DELAY_MS);
      }
    };

    const handleHealthy = () => {
      recoveredAt = services.clock.now();
      set({ isOffline: !get().hasNetwork });
    };

    const probeServer = () =>
      probeClient.get('/health').then(handleHealthy, scheduleProbe);

    const handleNetworkChange = isConnected => {
      if (isConnected === false) {
        clearTimeout(probeTimer);
        probeDelayMs = INITIAL_PROBE_DELAY_MS;
        set({ hasNetwork: false, isOffline: true });
      } else {
        set({ hasNetwork: true });
        get().retryNow();
      }
    };

    return {
      isOffline: false,
      hasNetwork: true,

      handleRequestError: error => {
        if (!error.isOutage || get().isOffline) {
          return;
        }
        if (services.clock.now() - recoveredAt > STABLE_PERIOD_MS) {
          probeDelayMs = INITIAL_PROBE_DELAY_MS;
        }
        set({ isOffline: true });
        scheduleProbe();
      },

      retryNow: () => {
        if (get().isOffline) {
          clearTimeout(probeTimer);
          probeServer();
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

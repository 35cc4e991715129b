import { useEffect } from 'react';
import { createStore, useStore } from 'zustand';
import { getMeta } from '../services/signInApi';
import { useIsOffline, useRuntime } from './runtimeContext';

/** The server's public settings: sign-in methods, operator address, legal links. */
export const createMetaStore = publicClient =>
  createStore((set, get) => ({
    meta: null,

    loadMeta: async () => {
      const meta = get().meta ?? (await getMeta(publicClient));
      set({ meta });
      return meta;
    },
  }));

/** Returns null until loaded. A failed load is repeated when the app is back online. */
export const useMeta = () => {
  const { metaStore, reportError } = useRuntime();
  const isOffline = useIsOffline();

  useEffect(() => {
    if (!isOffline) {
      metaStore.getState().loadMeta().catch(reportError);
    }
  }, [metaStore, reportError, isOffline]);

  return useStore(metaStore, state => state.meta);
};

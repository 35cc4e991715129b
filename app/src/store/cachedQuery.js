import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useEffect, useMemo } from 'react';
import { createStore, useStore } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import { memoizePerSession } from './defineStore';
import { createRequestSequence } from './requestSequence';
import { useSession } from './sessionContext';

// Increment when a cached response changes shape; older entries are discarded.
const CACHE_VERSION = 1;
const MAX_UNMOUNTED_STORES = 30;

const isAccessLost = error => error.status === 403 || error.status === 404;

const createQueryState = (definition, session, key) => (set, get) => {
  const requests = createRequestSequence();

  const toFailedState = error =>
    isAccessLost(error)
      ? { ...definition.emptyState, hasData: false, error }
      : { error };

  const refresh = async () => {
    const requestId = requests.start();
    if (!get().hasData && !get().error) {
      set({ isLoading: true });
    }
    const state = await definition
      .fetchState(session.client, key, get())
      .then(data => ({ ...data, hasData: true, error: null }), toFailedState);
    if (requests.settle(requestId)) {
      set({ ...state, isLoading: false });
    }
  };

  // A response that is already in flight predates the change and would undo it.
  const applyLocalChange = change => {
    set(change);
    if (requests.hasPending()) {
      requests.invalidatePending();
      refresh();
    }
  };

  return {
    ...definition.emptyState,
    hasData: false,
    isLoading: true,
    error: null,
    refresh,
    refreshIfIdle: () => (requests.hasPending() ? undefined : refresh()),
    clear: () => {
      requests.invalidatePending();
      set({
        ...definition.emptyState,
        hasData: false,
        isLoading: false,
        error: null,
      });
    },
    ...definition.createActions({ session, key, set, get, applyLocalChange }),
  };
};

const createQueryStore = (definition, session, key, cacheKey) =>
  createStore(
    persist(createQueryState(definition, session, key), {
      name: cacheKey,
      version: CACHE_VERSION,
      storage: createJSONStorage(() => session.cache),
      migrate: () => null,
      partialize: state =>
        state.hasData ? definition.selectPersisted(state) : null,
      merge: (persisted, state) =>
        persisted
          ? { ...state, ...persisted, hasData: true, isLoading: false }
          : state,
    }),
  );

/** One session's stores for a definition, one for each key. */
const createRegistry = (definition, session) => {
  const cacheKeyPrefix = `${definition.name}:`;
  const entries = new Map();

  // The store without a key is never evicted: features hold references to it.
  const evictUnmounted = () =>
    [...entries]
      .filter(([, entry]) => entry.isKeyed && entry.mountCount === 0)
      .slice(0, -MAX_UNMOUNTED_STORES)
      .forEach(([cacheKey]) => entries.delete(cacheKey));

  const getEntry = serializedKey => {
    const cacheKey = cacheKeyPrefix + serializedKey;
    if (!entries.has(cacheKey)) {
      evictUnmounted();
      const key = JSON.parse(serializedKey) ?? undefined;
      entries.set(cacheKey, {
        store: createQueryStore(definition, session, key, cacheKey),
        isKeyed: key !== undefined,
        mountCount: 0,
      });
    }
    return entries.get(cacheKey);
  };

  const refreshAll = () =>
    Promise.all(
      [...entries.values()]
        .filter(entry => entry.mountCount > 0)
        .map(entry => entry.store.getState().refresh()),
    );

  const clearAll = () => {
    entries.forEach(entry => entry.store.getState().clear());
    session.cache.removeWhere(cacheKey => cacheKey.startsWith(cacheKeyPrefix));
  };

  session.onReconnect(refreshAll);
  session.onMemberHidden(memberId => {
    entries.forEach(entry => entry.store.getState().purgeMember(memberId));
    refreshAll();
  });

  return { getEntry, refreshAll, clearAll };
};

const serializeKey = key => JSON.stringify(key ?? null);

/**
 * The stale-while-revalidate core of `defineCachedList` and
 * `defineCachedResource`. Data is kept after a transient failure and dropped
 * after a 403 or 404. `definition` holds:
 * - `name`: the cache key's prefix;
 * - `emptyState`: the data fields before the first response;
 * - `fetchState(client, key, state)`: resolves to new data fields;
 * - `selectPersisted(state)`: the data fields to cache;
 * - `createActions(store)`: further actions, including `purgeMember`.
 */
export const defineCachedQuery = definition => {
  const getRegistry = memoizePerSession(session =>
    createRegistry(definition, session),
  );

  const useCachedQuery = (key, { isEnabled = true } = {}) => {
    const session = useSession();
    const serializedKey = serializeKey(key);
    const entry = useMemo(
      () => getRegistry(session).getEntry(serializedKey),
      [session, serializedKey],
    );

    useEffect(() => {
      if (!isEnabled) {
        return undefined;
      }
      entry.mountCount += 1;
      return () => {
        entry.mountCount -= 1;
      };
    }, [entry, isEnabled]);

    useFocusEffect(
      useCallback(() => {
        if (isEnabled) {
          entry.store.getState().refreshIfIdle();
        }
      }, [entry, isEnabled]),
    );

    return useStore(entry.store);
  };

  return Object.assign(useCachedQuery, {
    getStore: (session, key) =>
      getRegistry(session).getEntry(serializeKey(key)).store,
    refreshAll: session => getRegistry(session).refreshAll(),
    clearAll: session => getRegistry(session).clearAll(),
  });
};
